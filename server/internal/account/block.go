package account

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

// Block hides a current or former member of one of the blocker's leagues. It
// appends no event, which would reveal the blocker.
func (s *Service) Block(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return apperror.New(api.ErrorCodeInvalidRequest, "userId must not be the caller's own id")
	}
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		if _, err := tx.LockActor(blockerID); err != nil {
			return err
		}
		// With the leagues locked, every later write in them sees the block.
		writes, err := tx.LockLeagues(access.SelectLeagueIDs(tx.DB, blockerID))
		if err != nil {
			return err
		}
		if !slices.ContainsFunc(writes, func(write *event.LeagueWrite) bool { return write.League.HasJoined(blockedID) }) {
			return apperror.ErrNotFound
		}
		block := model.Block{BlockerID: blockerID, BlockedID: blockedID}
		return announceBlockChange(tx, blockerID, tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&block))
	})
}

// Unblock removes a block, if there is one.
func (s *Service) Unblock(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		if _, err := tx.LockActor(blockerID); err != nil {
			return err
		}
		return announceBlockChange(tx, blockerID, tx.DB.Delete(&model.Block{}, "blocker_id = ? AND blocked_id = ?", blockerID, blockedID))
	})
}

func announceBlockChange(tx *event.Transaction, blockerID uuid.UUID, result *gorm.DB) error {
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return tx.IncrementVisibilityVersion(blockerID)
}
