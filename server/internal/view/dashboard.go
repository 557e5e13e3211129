package view

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/workout"
)

// tasks are the pending sessions that concern the viewer.
type tasks struct {
	activeSession  *api.Session
	openSessions   []api.Session
	pendingReviews []api.Selfie
}

// GetDashboard returns everything that the League screen shows.
func (r *Reader) GetDashboard(ctx context.Context, leagueID, viewerID uuid.UUID) (api.Dashboard, error) {
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.Dashboard, error) {
		league, err := s.findLeague(leagueID)
		if err != nil {
			return api.Dashboard{}, err
		}
		history, err := workout.LoadHistory(s.db, league, s.now, workout.HistoryScope{})
		if err != nil {
			return api.Dashboard{}, err
		}
		bounds := league.FindWeek(s.now)
		results, err := s.loadWeekResults(league, history, bounds)
		if err != nil {
			return api.Dashboard{}, err
		}
		recap, err := s.loadRecap(league, history)
		if err != nil {
			return api.Dashboard{}, err
		}
		tasks, err := s.loadTasks([]uuid.UUID{leagueID})
		if err != nil {
			return api.Dashboard{}, err
		}
		blocker := workout.FindStartBlocker(league.League, results.Progress, tasks.activeSession != nil)
		return api.Dashboard{
			League:             s.renderLeague(league),
			Week:               results.Week,
			DaysLeft:           s.countDaysLeft(bounds),
			Progress:           results.Progress,
			Streak:             history.CalculateTotals(viewerID).CurrentStreak,
			Days:               results.Days,
			Standings:          results.Standings,
			CanStart:           blocker == nil,
			StartBlockedReason: blocker,
			ActiveSession:      tasks.activeSession,
			OpenSessions:       tasks.openSessions,
			PendingReviews:     tasks.pendingReviews,
			Recap:              recap,
			AwayWeeks:          s.renderAwayWeeks(league, history),
			Sequence:           league.LastSequence,
		}, nil
	})
}

// GetHome returns the viewer's leagues and what needs the viewer in all of them.
func (r *Reader) GetHome(ctx context.Context, viewerID uuid.UUID) (api.Home, error) {
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.Home, error) {
		leagues, err := s.listLeagues()
		if err != nil {
			return api.Home{}, err
		}
		summaries, err := s.loadSummaries(leagues)
		if err != nil {
			return api.Home{}, err
		}
		tasks, err := s.loadTasks(lo.Keys(s.leagues))
		return api.Home{
			Leagues:        summaries,
			ActiveSession:  tasks.activeSession,
			OpenSessions:   tasks.openSessions,
			PendingReviews: tasks.pendingReviews,
		}, err
	})
}

func (s *snapshot) loadSummaries(leagues []access.League) ([]api.LeagueSummary, error) {
	histories, err := workout.LoadHistories(s.db, leagues, s.now, workout.HistoryScope{UserID: &s.viewerID})
	if err != nil {
		return nil, err
	}
	return lo.Map(leagues, func(league access.League, _ int) api.LeagueSummary {
		bounds := league.FindWeek(s.now)
		return api.LeagueSummary{
			League:   s.renderLeague(league),
			Week:     s.renderWeek(league, bounds),
			DaysLeft: s.countDaysLeft(bounds),
			Progress: histories[league.ID].GetProgress(s.viewerID, bounds.Key),
			Sequence: league.LastSequence,
		}
	}), nil
}

// loadTasks covers the given leagues, and the viewer's active session in any league.
func (s *snapshot) loadTasks(leagueIDs []uuid.UUID) (tasks, error) {
	var sessions []model.Session
	err := s.querySessions().
		Where("sessions.league_id IN ? AND due_at IS NOT NULL", leagueIDs).
		Or("sessions.user_id = ? AND state IN ('open', 'requested')", s.viewerID).
		Order("started_at").Find(&sessions).Error
	if err != nil {
		return tasks{}, err
	}
	loaded := tasks{openSessions: []api.Session{}}
	var submitted []model.Session
	for _, session := range sessions {
		if _, err := s.findLeague(session.LeagueID); err != nil {
			return tasks{}, err
		}
		switch {
		case session.IsActive() && session.UserID == s.viewerID:
			loaded.activeSession = new(s.renderSession(session))
		case session.IsActive():
			loaded.openSessions = append(loaded.openSessions, s.renderSession(session))
		case session.Selfie != nil:
			submitted = append(submitted, session)
		}
	}
	selfies, err := s.renderSelfies(submitted)
	loaded.pendingReviews = lo.Filter(selfies, func(selfie api.Selfie, _ int) bool { return selfie.CanReview })
	return loaded, err
}
