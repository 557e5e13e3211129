package notification

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/internal/model"
	"sweatproof/server/internal/push"
)

const (
	// leaseDuration is how long a batch stays with an instance that may have crashed.
	leaseDuration     = time.Minute
	maxClaimedBatches = 100
)

// target is one event for one device.
type target struct {
	Sequence      int64     `json:"sequence"`
	AuthSessionID uuid.UUID `json:"authSessionId"`
}

// pushBatch is the durable record of pushes that are still to be sent.
type pushBatch struct {
	ID           uuid.UUID
	LeagueID     uuid.UUID
	Targets      []target `gorm:"serializer:json"`
	FailureCount int
	// Leased is set while an instance is sending the batch, and DueAt is then the
	// end of the lease.
	Leased bool
	DueAt  time.Time
}

type preparedPush struct {
	target  target
	message push.Message
}

// preparedBatch is a leased batch with its content.
type preparedBatch struct {
	row    pushBatch
	pushes []preparedPush
}

// createBatches stores and leases the pushes of notifications, in one batch per league.
func (s *Service) createBatches(db *gorm.DB, notifications []addressed, now time.Time) ([]preparedBatch, error) {
	if s.sender == nil {
		return nil, nil
	}
	pushes, err := preparePushes(db, notifications)
	if err != nil || len(pushes) == 0 {
		return nil, err
	}
	pushesByLeague := lo.GroupBy(pushes, func(prepared preparedPush) uuid.UUID { return prepared.message.Notification.LeagueID })
	batches := lo.MapToSlice(pushesByLeague, func(leagueID uuid.UUID, pushes []preparedPush) preparedBatch {
		row := pushBatch{ID: model.NewID(), LeagueID: leagueID, Targets: listTargets(pushes), Leased: true, DueAt: now.Add(leaseDuration)}
		return preparedBatch{row: row, pushes: pushes}
	})
	return batches, db.Create(lo.Map(batches, func(batch preparedBatch, _ int) pushBatch { return batch.row })).Error
}

func listTargets(pushes []preparedPush) []target {
	return lo.Map(pushes, func(prepared preparedPush, _ int) target { return prepared.target })
}

func preparePushes(db *gorm.DB, notifications []addressed) ([]preparedPush, error) {
	if len(notifications) == 0 {
		return nil, nil
	}
	userIDs := lo.Uniq(lo.FlatMap(notifications, func(item addressed, _ int) []uuid.UUID { return item.recipientIDs }))
	devices, err := listDevices(db, userIDs)
	if err != nil || len(devices) == 0 {
		return nil, err
	}
	badgeCounts, err := countBadges(db, lo.Map(devices, func(row device, _ int) uuid.UUID { return row.UserID }))
	if err != nil {
		return nil, err
	}
	devicesByUser := lo.GroupBy(devices, func(row device) uuid.UUID { return row.UserID })
	var pushes []preparedPush
	for _, item := range notifications {
		notification := item.notification
		for _, userID := range item.recipientIDs {
			for _, row := range devicesByUser[userID] {
				pushes = append(pushes, preparedPush{
					target: target{Sequence: notification.Sequence, AuthSessionID: row.AuthSessionID},
					message: push.Message{
						DeviceToken:  row.Token,
						UserID:       userID,
						Notification: notification,
						BadgeCount:   badgeCounts[userID],
						ExpiresAt:    lo.FromPtrOr(notification.ExpiresAt, notification.CreatedAt.Add(maxAge)),
					},
				})
			}
		}
	}
	return pushes, nil
}

// RetryPushes leases the batches that are due and queues what still matters of them.
func (s *Service) RetryPushes(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), model.ReadClock(s.clock)
	var rows []pushBatch
	// Newest first, so that the backlog of an outage does not delay a deadline.
	err := db.Raw(`UPDATE push_batches SET leased = true, due_at = ? WHERE id IN (
			SELECT id FROM push_batches WHERE due_at <= ? ORDER BY id DESC LIMIT ? FOR UPDATE SKIP LOCKED)
		RETURNING *`, now.Add(leaseDuration), now, min(maxClaimedBatches, cap(s.queue)-len(s.queue))).Scan(&rows).Error
	for _, row := range rows {
		pushes, prepareErr := prepareRetry(db, row, now)
		switch {
		case errors.Is(prepareErr, gorm.ErrRecordNotFound):
			// The league was deleted, and the batch with it.
		case prepareErr != nil:
			err = errors.Join(err, prepareErr)
		case len(pushes) == 0:
			err = errors.Join(err, db.Delete(&row).Error)
		default:
			s.enqueueBatch(preparedBatch{row: row, pushes: pushes})
		}
	}
	return err
}

func prepareRetry(db *gorm.DB, row pushBatch, now time.Time) ([]preparedPush, error) {
	var league model.League
	if err := db.Take(&league, "id = ?", row.LeagueID).Error; err != nil {
		return nil, err
	}
	sequences := lo.UniqMap(row.Targets, func(item target, _ int) int64 { return item.Sequence })
	var events []model.LeagueEvent
	if err := db.Order("sequence").Find(&events, "league_id = ? AND sequence IN ?", row.LeagueID, sequences).Error; err != nil {
		return nil, err
	}
	notifications, err := addressLeagueEvents(db, []model.League{league}, events, now)
	if err != nil {
		return nil, err
	}
	pushes, err := preparePushes(db, notifications)
	targets := lo.Keyify(row.Targets)
	return lo.Filter(pushes, func(prepared preparedPush, _ int) bool { return lo.HasKey(targets, prepared.target) }), err
}
