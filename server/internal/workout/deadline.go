package workout

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

// ApplyDueTransitions brings a locked league's sessions up to write.Now. Every
// write that depends on sessions calls it first, so no result depends on a job.
func ApplyDueTransitions(write *event.LeagueWrite) error {
	var sessions []*model.Session
	err := QuerySessions(write.DB).Where("sessions.league_id = ? AND due_at <= ?", write.League.ID, write.Now).
		Order("due_at").Find(&sessions).Error
	if err != nil {
		return err
	}
	for _, session := range sessions {
		var last transition
		for next, isDue := advance(session, write.Now); isDue; next, isDue = advance(session, write.Now) {
			write.AppendAt(next.dueAt, next.eventType, nil, next.refID)
			last = next
		}
		if err := storeState(write, session); err != nil {
			return err
		}
		if session.IsCounted() {
			if err := announceMetGoals(write, session.WeekKey, last.dueAt); err != nil {
				return err
			}
		}
	}
	return nil
}

// SettleLeague applies the due transitions of one league.
func (s *Service) SettleLeague(ctx context.Context, leagueID uuid.UUID) error {
	err := s.Log.Write(ctx, func(tx *event.Transaction) error {
		write, err := tx.LockLeague(leagueID)
		if err != nil {
			return err
		}
		return ApplyDueTransitions(write)
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil // The league was deleted.
	}
	return err
}

// SettleLeaguesOf applies the due transitions of every league of userID. It
// precedes each read of sessions, and each start, which an overdue session in
// another league would otherwise block.
func (s *Service) SettleLeaguesOf(ctx context.Context, userID uuid.UUID) error {
	return s.settleLeagues(ctx, s.DB.Where("league_id IN (?)", access.SelectLeagueIDs(s.DB, userID)))
}

// SettleAllLeagues applies every due transition.
func (s *Service) SettleAllLeagues(ctx context.Context) error {
	return s.settleLeagues(ctx, s.DB)
}

func (s *Service) settleLeagues(ctx context.Context, sessionFilter *gorm.DB) error {
	var leagueIDs []uuid.UUID
	err := sessionFilter.WithContext(ctx).Model(&model.Session{}).
		Where("due_at <= ?", s.Clock.Now()).Distinct().Pluck("league_id", &leagueIDs).Error
	for _, leagueID := range leagueIDs {
		err = errors.Join(err, s.SettleLeague(ctx, leagueID))
	}
	return err
}

// AbandonSessions ends the sessions of a member who is leaving the league. An
// active one becomes missed, and no late upload can revive a missed one.
func AbandonSessions(write *event.LeagueWrite, userID uuid.UUID) error {
	if err := ApplyDueTransitions(write); err != nil {
		return err
	}
	var sessions []*model.Session
	err := write.DB.Where("user_id = ? AND league_id = ? AND NOT abandoned", userID, write.League.ID).
		Where("state IN ('open', 'requested', 'missed') AND started_at >= ?",
			write.Now.Add(-requestWindow-selfieWindow-uploadGracePeriod)).Find(&sessions).Error
	if err != nil {
		return err
	}
	for _, session := range sessions {
		if err := abandon(write, session); err != nil {
			return err
		}
	}
	return nil
}

// AbandonReviews ends the sessions of userID that await review, before that
// user's selfies are deleted.
func AbandonReviews(write *event.LeagueWrite, userID uuid.UUID) error {
	if err := ApplyDueTransitions(write); err != nil {
		return err
	}
	var sessions []*model.Session
	err := write.DB.Where(model.Session{UserID: userID, LeagueID: write.League.ID, State: api.SessionStateSubmitted}).
		Find(&sessions).Error
	for _, session := range sessions {
		err = errors.Join(err, abandon(write, session))
	}
	return err
}

func abandon(write *event.LeagueWrite, session *model.Session) error {
	if session.State != api.SessionStateMissed {
		write.AppendAt(write.Now, model.EventSessionMissed, nil, session.ID)
	}
	finish(session, api.SessionStateMissed)
	session.Abandoned = true
	return storeState(write, session)
}
