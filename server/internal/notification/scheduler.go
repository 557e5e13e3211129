package notification

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"sweatproof/server/internal/event"
)

// chatInterval bounds the cost of a busy chat to one task per league and interval.
const chatInterval = time.Second

// Scheduler decides when a league is dispatched: at once after a workout event,
// and at the next interval after a chat message.
type Scheduler struct {
	Service *Service
	// EnqueueTask arranges a call of Service.DispatchLeague. It must not block.
	EnqueueTask func(leagueID uuid.UUID)

	chatLeagueIDs sync.Map
}

// HandleCommit is an event.Listener.
func (s *Scheduler) HandleCommit(_ context.Context, commit event.Commit) {
	for _, changed := range commit.Leagues {
		if slices.ContainsFunc(changed.Events, isWorkoutEvent) {
			s.EnqueueTask(changed.League.ID)
		} else if slices.ContainsFunc(changed.Events, isChatEvent) {
			s.chatLeagueIDs.Store(changed.League.ID, struct{}{})
		}
	}
}

// Run enqueues the leagues with new chat messages until ctx is canceled.
func (s *Scheduler) Run(ctx context.Context) error {
	ticker := time.NewTicker(chatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		}
		for leagueID := range s.chatLeagueIDs.Range {
			s.chatLeagueIDs.Delete(leagueID)
			s.EnqueueTask(leagueID.(uuid.UUID))
		}
	}
}

// DispatchPendingLeagues is the scan that makes up for lost tasks.
func (s *Scheduler) DispatchPendingLeagues(ctx context.Context) error {
	leagueIDs, err := s.Service.ListPendingLeagues(ctx)
	for _, leagueID := range leagueIDs {
		s.chatLeagueIDs.Delete(leagueID)
		err = errors.Join(err, s.Service.DispatchLeague(ctx, leagueID))
	}
	return err
}
