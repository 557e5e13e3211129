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
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
)

const (
	// One transaction covers maxBatchLeagues leagues and maxBatchEvents events of each.
	maxBatchLeagues = 25
	maxBatchEvents  = 200
	// maxChatBurst bounds the chat notifications of one recipient and league in one batch.
	maxChatBurst = 10
)

// DispatchLeague is DispatchLeagues for one league.
func (s *Service) DispatchLeague(ctx context.Context, leagueID uuid.UUID) error {
	return s.DispatchLeagues(ctx, []uuid.UUID{leagueID})
}

// DispatchLeagues notifies of the leagues' events after their cursors. It never
// waits on the push service.
func (s *Service) DispatchLeagues(ctx context.Context, leagueIDs []uuid.UUID) (err error) {
	for chunk := range slices.Chunk(leagueIDs, maxBatchLeagues) {
		err = errors.Join(err, s.dispatchChunk(ctx, chunk))
	}
	return err
}

func (s *Service) dispatchChunk(ctx context.Context, leagueIDs []uuid.UUID) error {
	for len(leagueIDs) > 0 {
		var step cursorStep
		err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
			step, err = s.advanceCursors(db, leagueIDs)
			return err
		})
		if err != nil {
			return err
		}
		for _, item := range step.notifications {
			s.sendFrame(item.recipientIDs, api.NotificationFrame{Type: api.NotificationFrameTypeNotification, Notification: item.notification})
		}
		for _, batch := range step.batches {
			s.enqueueBatch(batch)
		}
		leagueIDs = step.unfinishedLeagueIDs
	}
	return nil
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
	notifications       []addressed
	batches             []preparedBatch
	unfinishedLeagueIDs []uuid.UUID
}

// advanceCursors stores the pushes in the transaction that moves the cursors past
// their events, so a crash cannot lose them.
func (s *Service) advanceCursors(db *gorm.DB, leagueIDs []uuid.UUID) (step cursorStep, err error) {
	rows, events, err := lockPendingEvents(db, leagueIDs)
	if err != nil || len(events) == 0 {
		return step, err
	}
	now := model.ReadClock(s.clock)
	if step.notifications, err = addressLeagueEvents(db, rows, events, now); err != nil {
		return step, err
	}
	step.notifications = limitChatBursts(step.notifications)
	if step.batches, err = s.createBatches(db, step.notifications, now); err != nil {
		return step, err
	}
	var lastEvents []model.LeagueEvent
	for leagueID, leagueEvents := range lo.GroupBy(events, getEventLeagueID) {
		lastEvents = append(lastEvents, lo.LastOrEmpty(leagueEvents))
		if len(leagueEvents) == maxBatchEvents {
			step.unfinishedLeagueIDs = append(step.unfinishedLeagueIDs, leagueID)
		}
	}
	return step, db.Exec(`UPDATE notification_cursors SET sequence = latest.sequence
		FROM unnest(?::uuid[], ?::bigint[]) AS latest (id, sequence) WHERE league_id = id`,
		database.ToColumn(lastEvents, getEventLeagueID),
		database.ToColumn(lastEvents, func(entry model.LeagueEvent) int64 { return entry.Sequence })).Error
}

func getEventLeagueID(entry model.LeagueEvent) uuid.UUID {
	return entry.LeagueID
}

// lockPendingEvents locks the cursors of the leagues that still exist, in id order,
// and returns those leagues with the first events after their cursors.
func lockPendingEvents(db *gorm.DB, leagueIDs []uuid.UUID) (rows []model.League, events []model.LeagueEvent, err error) {
	// A league's key is locked before its cursor, as a deletion's cascade does.
	err = db.Clauses(clause.Locking{Strength: "KEY SHARE"}).Order("id").Find(&rows, "id = ANY (?)", database.ToArray(leagueIDs)).Error
	if err != nil {
		return nil, nil, err
	}
	ids := database.ToColumn(rows, func(row model.League) uuid.UUID { return row.ID })
	err = db.Exec(`INSERT INTO notification_cursors (league_id, sequence) SELECT unnest(?::uuid[]), 0
		ON CONFLICT (league_id) DO UPDATE SET sequence = notification_cursors.sequence`, ids).Error
	if err != nil {
		return nil, nil, err
	}
	err = db.Raw(`SELECT pending.* FROM notification_cursors AS cursors, LATERAL (
			SELECT * FROM league_events WHERE league_id = cursors.league_id AND sequence > cursors.sequence
			ORDER BY sequence LIMIT ?) AS pending
		WHERE cursors.league_id = ANY (?) ORDER BY pending.league_id, pending.sequence`, maxBatchEvents, ids).Scan(&events).Error
	return rows, events, err
}

func addressLeagueEvents(db *gorm.DB, rows []model.League, events []model.LeagueEvent, now time.Time) ([]addressed, error) {
	leagues, err := access.LoadLeagues(db, rows)
	if err != nil {
		return nil, err
	}
	return addressEvents(db, leagues, events, now)
}

// limitChatBursts keeps each recipient's newest chat notifications of each league.
func limitChatBursts(notifications []addressed) []addressed {
	type reader struct{ leagueID, userID uuid.UUID }
	countsByReader := map[reader]int{}
	for index, item := range slices.Backward(notifications) {
		if item.notification.Channel == api.NotificationChannelChat {
			notifications[index].recipientIDs = lo.Filter(item.recipientIDs, func(userID uuid.UUID, _ int) bool {
				key := reader{item.notification.LeagueID, userID}
				countsByReader[key]++
				return countsByReader[key] <= maxChatBurst
			})
		}
	}
	return slices.DeleteFunc(notifications, func(item addressed) bool { return len(item.recipientIDs) == 0 })
}
