package notification

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

const (
	// chatInterval bounds the cost of a busy chat to one dispatch per league and interval.
	chatInterval = time.Second
	// chatSlotCount spreads the leagues over the interval, so that their dispatches
	// do not delay live messages in one burst.
	chatSlotCount = 20
)

// Scheduler decides when a league is dispatched: at once after a workout event,
// and at the next interval after a chat message.
type Scheduler struct {
	Service *Service
	// EnqueueTask arranges a call of Service.DispatchLeague. It must not block.
	EnqueueTask func(leagueID uuid.UUID)

	chatLeagueIDsBySlot [chatSlotCount]sync.Map
}

// HandleCommit is an event.Listener.
func (s *Scheduler) HandleCommit(_ context.Context, commit event.Commit) {
	for _, changed := range commit.Leagues {
		if slices.ContainsFunc(changed.Events, isWorkoutEvent) {
			s.EnqueueTask(changed.League.ID)
		} else if slices.ContainsFunc(changed.Events, isChatEvent) {
			s.findSlot(changed.League.ID).Store(changed.League.ID, struct{}{})
		}
	}
}

func (s *Scheduler) findSlot(leagueID uuid.UUID) *sync.Map {
	return &s.chatLeagueIDsBySlot[model.FindPartition(leagueID, chatSlotCount)]
}

// Run dispatches the leagues with new chat messages until ctx is canceled.
func (s *Scheduler) Run(ctx context.Context) error {
	ticker := time.NewTicker(chatInterval / chatSlotCount)
	defer ticker.Stop()
	for slotIndex := 0; ; slotIndex = (slotIndex + 1) % chatSlotCount {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		}
		slot := &s.chatLeagueIDsBySlot[slotIndex]
		var leagueIDs []uuid.UUID
		for leagueID := range slot.Range {
			slot.Delete(leagueID)
			leagueIDs = append(leagueIDs, leagueID.(uuid.UUID))
		}
		if err := s.Service.DispatchLeagues(ctx, leagueIDs); err != nil && ctx.Err() == nil {
			s.Service.logger.ErrorContext(ctx, "dispatching chat notifications failed", "error", err)
		}
	}
}

// DispatchPendingLeagues is the scan that makes up for lost tasks and failed
// dispatches. It leaves a league that is waiting for its slot to Run.
func (s *Scheduler) DispatchPendingLeagues(ctx context.Context) error {
	leagueIDs, err := s.Service.ListPendingLeagues(ctx)
	leagueIDs = slices.DeleteFunc(leagueIDs, func(leagueID uuid.UUID) bool {
		_, isWaiting := s.findSlot(leagueID).Load(leagueID)
		return isWaiting
	})
	return errors.Join(err, s.Service.DispatchLeagues(ctx, leagueIDs))
}
