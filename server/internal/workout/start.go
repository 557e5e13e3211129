package workout

import (
	"context"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

var errSessionActive = apperror.New(api.ErrorCodeSessionActive, "the user already has an open or requested session")

// Start opens a session and returns its id.
func (s *Service) Start(ctx context.Context, leagueID, userID uuid.UUID, input api.SessionInput) (uuid.UUID, error) {
	if err := s.SettleLeaguesOf(ctx, userID); err != nil {
		return uuid.Nil, err
	}
	var sessionID uuid.UUID
	err := s.Log.WriteLeague(ctx, leagueID, userID, func(write *event.LeagueWrite) error {
		session, err := database.FindOptional[model.Session](
			write.DB.Where("user_id = ? AND league_id = ? AND client_id = ?", userID, leagueID, input.ClientID))
		if err == nil && session == nil {
			session, err = createSession(write, userID, input)
		}
		if err != nil {
			return err
		}
		sessionID = session.ID
		return nil
	})
	return sessionID, err
}

func createSession(write *event.LeagueWrite, userID uuid.UUID, input api.SessionInput) (*model.Session, error) {
	if err := ApplyDueTransitions(write); err != nil {
		return nil, err
	}
	if err := advanceCheckpoint(write); err != nil {
		return nil, err
	}
	weekKey := write.League.FindWeek(write.Now).Key
	var weekSessions []model.Session
	err := write.DB.Where(model.Session{LeagueID: write.League.ID, WeekKey: weekKey, UserID: userID}).Find(&weekSessions).Error
	if err != nil {
		return nil, err
	}
	// The unique index, not this check, refuses a second active session, because
	// that one may be in a league which this transaction has not locked.
	progress := CalculateProgress(weekSessions, write.League.WeeklyGoal)
	if FindStartBlocker(write.League.League, progress, false) != nil {
		return nil, apperror.New(api.ErrorCodeGoalMet, "the weekly goal of %d is met and allowExtra is false", progress.Goal)
	}

	windowEndsAt := write.Now.Add(requestWindow)
	session := &model.Session{
		ID:                  model.NewID(),
		LeagueID:            write.League.ID,
		UserID:              userID,
		ClientID:            input.ClientID,
		Kind:                input.Kind,
		State:               api.SessionStateOpen,
		WeekKey:             weekKey,
		IsExtra:             progress.GoalMet,
		StartedAt:           write.Now,
		RequestWindowEndsAt: windowEndsAt,
		DueAt:               &windowEndsAt,
	}
	err = write.DB.Create(session).Error
	if database.ViolatesConstraint(err, "sessions_one_active_per_user") {
		return nil, errSessionActive
	}
	write.Append(model.EventSessionStarted, userID, session.ID)
	write.AddDeadline(windowEndsAt)
	return session, err
}
