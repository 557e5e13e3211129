package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/text"
)

const (
	maxDisplayNameLength  = 30
	maxIntroVersionLength = 32
)

// UpdateProfile changes the fields that are present in update.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update api.UserUpdate) error {
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		user, err := tx.LockActor(userID)
		if err != nil {
			return err
		}
		previousName := user.DisplayName
		if update.DisplayName != nil {
			if user.DisplayName, err = text.CleanName("displayName", *update.DisplayName, maxDisplayNameLength); err != nil {
				return err
			}
		}
		introVersion := lo.FromPtrOr(update.LastSeenIntroVersion, user.LastSeenIntroVersion)
		if user.LastSeenIntroVersion, err = text.CleanOptional("lastSeenIntroVersion", introVersion, maxIntroVersionLength); err != nil {
			return err
		}
		user.WorkoutNotif = lo.FromPtrOr(update.WorkoutNotif, user.WorkoutNotif)
		err = tx.DB.Select("DisplayName", "LastSeenIntroVersion", "WorkoutNotif").Updates(&user).Error
		if err != nil || user.DisplayName == previousName {
			return err
		}
		return announceProfileChange(tx, userID)
	})
}

// SetAvatar replaces the user's avatar with an uploaded image.
func (s *Service) SetAvatar(ctx context.Context, userID uuid.UUID, data []byte) error {
	upload := media.Upload{Data: data, Purpose: model.ImageAvatar, OwnerID: userID}
	return s.Images.Save(ctx, upload, func(image model.Image) error { return s.replaceAvatar(ctx, userID, &image) })
}

// DeleteAvatar removes the user's avatar and its files.
func (s *Service) DeleteAvatar(ctx context.Context, userID uuid.UUID) error {
	return s.replaceAvatar(ctx, userID, nil)
}

func (s *Service) replaceAvatar(ctx context.Context, userID uuid.UUID, image *model.Image) error {
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		user, err := tx.LockActor(userID)
		if err != nil {
			return err
		}
		if err := tx.DB.Delete(&model.Image{}, "id = ?", user.AvatarImageID).Error; err != nil {
			return err
		}
		if image != nil {
			if err := media.Register(tx.DB, *image); err != nil {
				return err
			}
			if err := tx.DB.Model(&user).Update("avatar_image_id", image.ID).Error; err != nil {
				return err
			}
		}
		return announceProfileChange(tx, userID)
	})
}

func announceProfileChange(tx *event.Transaction, userID uuid.UUID) error {
	writes, err := tx.LockLeagues(access.SelectLeagueIDs(tx.DB, userID))
	for _, write := range writes {
		write.Append(model.EventMemberUpdated, userID, userID)
	}
	return err
}
