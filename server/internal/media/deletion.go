package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/gcerrors"
)

const deletionBatchSize = 1000

// fileDeletion queues the files of an image that has no row.
type fileDeletion struct {
	ImageID uuid.UUID `gorm:"primaryKey"`
	DueAt   time.Time
}

// DeleteDueFiles deletes one batch of queued files. Several instances may run it at once.
func (s *Store) DeleteDueFiles(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var deletions []fileDeletion
	if err := db.Where("due_at <= ?", s.clock.Now()).Limit(deletionBatchSize).Find(&deletions).Error; err != nil {
		return err
	}
	for _, deletion := range deletions {
		for _, isThumbnail := range []bool{false, true} {
			key := getKey(deletion.ImageID, isThumbnail)
			if err := s.bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
				return fmt.Errorf("delete file %s: %w", key, err)
			}
		}
		if err := db.Delete(&deletion).Error; err != nil {
			return err
		}
	}
	return nil
}
