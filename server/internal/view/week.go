package view

import (
	"cmp"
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

// loadWeekResults ranks the current members by their count in one week.
func (s *snapshot) loadWeekResults(league access.League, bounds week.Bounds, goal int) (api.WeekResults, error) {
	var sessions []model.Session
	err := s.querySessions().Where("sessions.league_id = ? AND week_key = ?", league.ID, bounds.Key).
		Order("started_at").Find(&sessions).Error
	if err != nil {
		return api.WeekResults{}, err
	}
	sessionsByUser := lo.GroupBy(sessions, func(session model.Session) uuid.UUID { return session.UserID })
	standings := lo.Map(league.ListActiveMembers(), func(member access.Member, _ int) api.Standing {
		return api.Standing{
			Member:   RenderPerson(league, member.UserID),
			Progress: workout.CalculateProgress(sessionsByUser[member.UserID], goal),
		}
	})
	slices.SortStableFunc(standings, func(first, second api.Standing) int {
		return cmp.Or(
			cmp.Compare(second.Progress.Count, first.Progress.Count),
			cmp.Compare(second.Progress.PendingCount, first.Progress.PendingCount),
		)
	})
	return api.WeekResults{
		Week:      s.renderWeek(league, bounds),
		Progress:  workout.CalculateProgress(sessionsByUser[s.viewerID], goal),
		Days:      s.renderDays(bounds, sessionsByUser[s.viewerID]),
		Standings: standings,
	}, nil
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
