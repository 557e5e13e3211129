package view

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/week"
	"sweatproof/server/internal/workout"
)

// GetWeekResults returns the standings of the current week or of a past one.
func (r *Reader) GetWeekResults(ctx context.Context, leagueID, viewerID uuid.UUID, weekKey string) (api.WeekResults, error) {
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.WeekResults, error) {
		league, err := s.findLeague(leagueID)
		if err != nil {
			return api.WeekResults{}, err
		}
		bounds, err := s.findWeek(league, weekKey)
		if err != nil {
			return api.WeekResults{}, err
		}
		history, err := workout.LoadHistory(s.db, league, s.now, workout.HistoryScope{WeekKey: weekKey})
		if err != nil {
			return api.WeekResults{}, err
		}
		return s.loadWeekResults(league, history, bounds)
	})
}

// findWeek resolves the key of the current week or of a past week of league.
func (s *snapshot) findWeek(league access.League, weekKey string) (week.Bounds, error) {
	bounds, exists := league.ParseWeekKey(weekKey)
	if !exists || bounds.StartsAt.After(s.now) || !bounds.EndsAt.After(league.CreatedAt) {
		return week.Bounds{}, apperror.ErrNotFound
	}
	return bounds, nil
}

func (s *snapshot) renderWeek(league access.League, bounds week.Bounds) api.Week {
	rendered := api.Week{
		Key:       bounds.Key,
		StartsAt:  bounds.StartsAt,
		EndsAt:    bounds.EndsAt,
		FirstDate: types.Date{Time: bounds.GetDate(0)},
		LastDate:  types.Date{Time: bounds.GetDate(week.DayCount - 1)},
	}
	if bounds.StartsAt.After(league.CreatedAt) {
		rendered.PreviousKey = new(bounds.AddWeeks(-1).Key)
	}
	if !bounds.EndsAt.After(s.now) {
		rendered.NextKey = new(bounds.AddWeeks(1).Key)
	}
	return rendered
}

func (s *snapshot) countDaysLeft(bounds week.Bounds) int {
	return week.DayCount - bounds.FindDayIndex(s.now)
}

func (s *snapshot) loadWeekResults(league access.League, history *workout.History, bounds week.Bounds) (api.WeekResults, error) {
	var sessions []model.Session
	err := s.querySessions().Where("sessions.league_id = ? AND week_key = ? AND sessions.user_id = ?", league.ID, bounds.Key, s.viewerID).
		Order("started_at").Find(&sessions).Error
	return api.WeekResults{
		Week:      s.renderWeek(league, bounds),
		Progress:  history.GetProgress(s.viewerID, bounds.Key),
		Days:      s.renderDays(bounds, sessions),
		Standings: renderStandings(league, history, bounds),
	}, err
}

// renderStandings ranks the current members who had joined by the end of a week.
func renderStandings(league access.League, history *workout.History, bounds week.Bounds) []api.Standing {
	standings := lo.FilterMap(league.ListActiveMembers(), func(member access.Member, _ int) (api.Standing, bool) {
		return api.Standing{
			Member:   RenderPerson(league, member.UserID),
			Progress: history.GetProgress(member.UserID, bounds.Key),
			Streak:   history.CalculateTotals(member.UserID).CurrentStreak,
		}, history.HadJoined(member.UserID, bounds)
	})
	slices.SortStableFunc(standings, func(first, second api.Standing) int {
		return cmp.Or(
			cmp.Compare(second.Progress.Count, first.Progress.Count),
			cmp.Compare(second.Progress.PendingCount, first.Progress.PendingCount),
		)
	})
	return standings
}

func (s *snapshot) renderAwayWeeks(league access.League, history *workout.History) []api.AwayWeek {
	return lo.Map(workout.ListMarkableWeeks(league.League, s.now), func(bounds week.Bounds, _ int) api.AwayWeek {
		return api.AwayWeek{Week: s.renderWeek(league, bounds), Away: history.GetProgress(s.viewerID, bounds.Key).Away}
	})
}

func (s *snapshot) renderDays(bounds week.Bounds, sessions []model.Session) []api.Day {
	sessionsByDay := lo.GroupBy(sessions, func(session model.Session) int { return bounds.FindDayIndex(session.StartedAt) })
	return lo.Times(week.DayCount, func(dayIndex int) api.Day {
		return api.Day{
			Date:     types.Date{Time: bounds.GetDate(dayIndex)},
			IsToday:  dayIndex == bounds.FindDayIndex(s.now),
			Sessions: s.renderSessions(sessionsByDay[dayIndex]),
		}
	})
}
