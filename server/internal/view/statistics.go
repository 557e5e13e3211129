package view

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/cursor"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/workout"
)

const chartWeekCount = 12

// Profile selects a member in one league or, without LeagueID, the viewer in all
// of their current leagues.
type Profile struct {
	UserID   uuid.UUID
	LeagueID *uuid.UUID
}

// GetStatistics returns a member's totals and recent weeks. Over several leagues,
// each streak is the longest of any league.
func (r *Reader) GetStatistics(ctx context.Context, profile Profile, viewerID uuid.UUID) (api.Statistics, error) {
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.Statistics, error) {
		leagues, err := s.listProfileLeagues(profile)
		if err != nil {
			return api.Statistics{}, err
		}
		var user model.User
		if err := s.db.Take(&user, "id = ?", profile.UserID).Error; err != nil {
			return api.Statistics{}, err
		}
		scope := workout.HistoryScope{UserID: &user.ID, PastWeekCount: chartWeekCount - 1}
		histories, err := workout.LoadHistories(s.db, leagues, s.now, scope)
		if err != nil {
			return api.Statistics{}, err
		}
		statistics := api.Statistics{
			Person: api.Person{
				ID:          user.ID,
				Status:      api.PersonStatusActive,
				DisplayName: &user.DisplayName,
				AvatarURL:   formatAvatarURL(user.AvatarImageID),
			},
			Since:   user.CreatedAt,
			Leagues: []api.LeagueStatistics{},
		}
		if profile.LeagueID != nil {
			statistics.Since = histories[*profile.LeagueID].GetFirstJoinTime(user.ID)
		}
		for _, league := range leagues {
			totals := histories[league.ID].CalculateTotals(user.ID)
			statistics.CountedWorkouts += totals.CountedWorkouts
			statistics.SelfiesRequested += totals.SelfiesRequested
			statistics.SelfiesOnTime += totals.SelfiesOnTime
			statistics.CurrentStreak = max(statistics.CurrentStreak, totals.CurrentStreak)
			statistics.BestStreak = max(statistics.BestStreak, totals.BestStreak)
			statistics.Leagues = append(statistics.Leagues, api.LeagueStatistics{
				LeagueID:      league.ID,
				LeagueName:    league.Name,
				CurrentStreak: totals.CurrentStreak,
				BestStreak:    totals.BestStreak,
				Weeks:         s.renderChartWeeks(league, histories[league.ID], user.ID),
			})
		}
		return statistics, nil
	})
}

// ListUserSelfies returns a page of a member's selfies, newest first.
func (r *Reader) ListUserSelfies(ctx context.Context, profile Profile, viewerID uuid.UUID, page Page) (api.SelfiePage, error) {
	before, err := cursor.Decode[uuid.UUID](page.Cursor)
	if err != nil {
		return api.SelfiePage{}, err
	}
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.SelfiePage, error) {
		if _, err := s.listProfileLeagues(profile); err != nil {
			return api.SelfiePage{}, err
		}
		query := s.querySessions().Where(`"Selfie".user_id = ? AND sessions.league_id IN ?`, profile.UserID, lo.Keys(s.leagues))
		if before != nil {
			query = query.Where(`("Selfie".uploaded_at, "Selfie".id) < (?, ?)`, before.Time, before.Key)
		}
		var sessions []model.Session
		if err := query.Order(`"Selfie".uploaded_at DESC, "Selfie".id DESC`).Limit(page.Limit + 1).Find(&sessions).Error; err != nil {
			return api.SelfiePage{}, err
		}
		sessions, nextCursor, err := cursor.CutPage(sessions, page.Limit, func(session model.Session) cursor.Position[uuid.UUID] {
			return cursor.Position[uuid.UUID]{Time: session.Selfie.UploadedAt, Key: session.Selfie.ID}
		})
		if err != nil {
			return api.SelfiePage{}, err
		}
		selfies, err := s.renderSelfies(sessions)
		return api.SelfiePage{Selfies: selfies, NextCursor: nextCursor}, err
	})
}

// listProfileLeagues fails with not_found unless both the viewer and the
// profile's user are current members of the profile's league.
func (s *snapshot) listProfileLeagues(profile Profile) ([]access.League, error) {
	if profile.LeagueID == nil {
		if profile.UserID != s.viewerID {
			return nil, apperror.New(api.ErrorCodeInvalidRequest, "leagueId is required when userId is not the viewer")
		}
		return s.listLeagues()
	}
	league, err := s.findLeague(*profile.LeagueID)
	if err == nil && !league.GetMember(profile.UserID).IsActive() {
		return nil, apperror.ErrNotFound
	}
	return []access.League{league}, err
}

// renderChartWeeks omits the weeks before the member's first join.
func (s *snapshot) renderChartWeeks(league access.League, history *workout.History, userID uuid.UUID) []api.WeekCount {
	currentWeek := league.FindWeek(s.now)
	return lo.FilterMap(lo.RangeFrom(1-chartWeekCount, chartWeekCount), func(weekOffset, _ int) (api.WeekCount, bool) {
		bounds := currentWeek.AddWeeks(weekOffset)
		progress := history.GetProgress(userID, bounds.Key)
		count := api.WeekCount{Week: s.renderWeek(league, bounds), Count: progress.Count, Goal: progress.Goal, Away: progress.Away}
		return count, history.HadJoined(userID, bounds)
	})
}
