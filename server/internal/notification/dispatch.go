package notification

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

const (
	maxBatchEvents = 200
	// maxChatBurst bounds the chat notifications of one recipient in one batch.
	maxChatBurst = 10
)

// DispatchLeague notifies of the league's events after its cursor. It never
// waits on the push service.
func (s *Service) DispatchLeague(ctx context.Context, leagueID uuid.UUID) error {
	for {
		var step cursorStep
		err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
			step, err = s.advanceCursor(db, leagueID)
			return err
		})
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil // The league was deleted.
		}
		if err != nil {
			return err
		}
		for _, item := range step.notifications {
			s.sendFrame(item.recipientIDs, api.NotificationFrame{Type: api.NotificationFrameTypeNotification, Notification: item.notification})
		}
		s.enqueueBatch(step.pushes)
		if step.eventCount < maxBatchEvents {
			return nil
		}
	}
}

// ListPendingLeagues returns the leagues that have events after their cursor.
func (s *Service) ListPendingLeagues(ctx context.Context) ([]uuid.UUID, error) {
	var leagueIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&model.League{}).
		Joins("LEFT JOIN notification_cursors ON league_id = leagues.id").
		Where("last_sequence > coalesce(sequence, 0)").Pluck("id", &leagueIDs).Error
	return leagueIDs, err
}

type cursorStep struct {
	eventCount    int
	notifications []addressed
	pushes        preparedBatch
}

// advanceCursor stores the pushes in the transaction that moves the cursor past
// their events, so a crash cannot lose them.
func (s *Service) advanceCursor(db *gorm.DB, leagueID uuid.UUID) (step cursorStep, err error) {
	// The league's key is locked before the cursor, as a deletion's cascade does.
	var row model.League
	if err := db.Clauses(clause.Locking{Strength: "KEY SHARE"}).Take(&row, "id = ?", leagueID).Error; err != nil {
		return step, err
	}
	var cursor int64
	err = db.Raw(`INSERT INTO notification_cursors (league_id, sequence) VALUES (?, 0)
		ON CONFLICT (league_id) DO UPDATE SET sequence = notification_cursors.sequence
		RETURNING sequence`, leagueID).Scan(&cursor).Error
	if err != nil {
		return step, err
	}
	var events []model.LeagueEvent
	err = db.Where("league_id = ? AND sequence > ?", leagueID, cursor).Order("sequence").Limit(maxBatchEvents).Find(&events).Error
	if err != nil || len(events) == 0 {
		return step, err
	}
	step.eventCount = len(events)

	now := model.ReadClock(s.clock)
	if step.notifications, err = addressLeagueEvents(db, row, events, now); err != nil {
		return step, err
	}
	step.notifications = limitChatBursts(step.notifications)
	if step.pushes, err = s.createBatch(db, leagueID, step.notifications, now); err != nil {
		return step, err
	}
	return step, db.Exec("UPDATE notification_cursors SET sequence = ? WHERE league_id = ?",
		events[len(events)-1].Sequence, leagueID).Error
}

func addressLeagueEvents(db *gorm.DB, row model.League, events []model.LeagueEvent, now time.Time) ([]addressed, error) {
	league, err := access.LoadMembers(db, row)
	if err != nil {
		return nil, err
	}
	return addressEvents(db, []access.League{league}, events, now)
}

// limitChatBursts keeps each recipient's newest chat notifications.
func limitChatBursts(notifications []addressed) []addressed {
	countsByRecipient := map[uuid.UUID]int{}
	for index, item := range slices.Backward(notifications) {
		if item.notification.Channel == api.NotificationChannelChat {
			notifications[index].recipientIDs = lo.Filter(item.recipientIDs, func(userID uuid.UUID, _ int) bool {
				countsByRecipient[userID]++
				return countsByRecipient[userID] <= maxChatBurst
			})
		}
	}
	return slices.DeleteFunc(notifications, func(item addressed) bool { return len(item.recipientIDs) == 0 })
}
