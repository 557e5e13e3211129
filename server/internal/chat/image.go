package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/model"
)

const (
	unattachedImageLifetime = 24 * time.Hour
	imageDeletionBatchSize  = 1000
)

// unattachedImage marks an upload that no message has claimed yet.
type unattachedImage struct {
	ImageID   uuid.UUID `gorm:"primaryKey"`
	ExpiresAt time.Time
}

// UploadImage stores an image that the user may then attach to one message of the league.
func (s *Service) UploadImage(ctx context.Context, leagueID, userID uuid.UUID, data []byte) (model.Image, error) {
	// The first check spares the image processing; the one under the lock decides.
	if _, err := access.FindLeague(s.DB.WithContext(ctx), leagueID, userID); err != nil {
		return model.Image{}, err
	}
	var saved model.Image
	upload := media.Upload{Data: data, Purpose: model.ImageChat, OwnerID: userID, LeagueID: &leagueID}
	err := s.Images.Save(ctx, upload, func(image model.Image) error {
		saved = image
		return s.Log.Write(ctx, func(tx *event.Transaction) error {
			if _, err := tx.LockActor(userID); err != nil {
				return err
			}
			write, err := tx.LockLeagueAsMember(leagueID, userID)
			if err != nil {
				return err
			}
			if err := media.Register(tx.DB, image); err != nil {
				return err
			}
			return tx.DB.Create(&unattachedImage{ImageID: image.ID, ExpiresAt: write.Now.Add(unattachedImageLifetime)}).Error
		})
	})
	return saved, err
}

// DeleteExpiredImages deletes one batch of the uploads that were never attached.
// It skips an image that a send is claiming at this moment.
func (s *Service) DeleteExpiredImages(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(`DELETE FROM images WHERE id IN (
		SELECT id FROM unattached_images JOIN images ON id = image_id
		WHERE expires_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED)`, s.Clock.Now(), imageDeletionBatchSize).Error
}

func claimImage(write *event.LeagueWrite, imageID, senderID uuid.UUID) (*model.Image, error) {
	var image model.Image
	result := write.DB.Raw(`DELETE FROM unattached_images USING images
		WHERE image_id = id AND id = ? AND owner_id = ? AND league_id = ? RETURNING images.*`,
		imageID, senderID, write.League.ID).Scan(&image)
	if result.Error == nil && result.RowsAffected == 0 {
		return nil, apperror.New(api.ErrorCodeInvalidImage, "imageId is not an unattached upload of the sender in this league")
	}
	return &image, result.Error
}
