package view

import (
	"context"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

// GetUser returns the viewer's own account.
func (r *Reader) GetUser(ctx context.Context, viewerID uuid.UUID) (api.User, error) {
	return readSnapshot(ctx, r, viewerID, func(s *snapshot) (api.User, error) {
		var user model.User
		if err := s.db.Take(&user, "id = ?", viewerID).Error; err != nil {
			return api.User{}, err
		}
		blockedIDs := []uuid.UUID{}
		err := s.db.Model(&model.Block{}).Where("blocker_id = ?", viewerID).Pluck("blocked_id", &blockedIDs).Error
		return api.User{
			ID:                   user.ID,
			DisplayName:          user.DisplayName,
			AvatarURL:            formatAvatarURL(user.AvatarImageID),
			CreatedAt:            user.CreatedAt,
			LastSeenIntroVersion: user.LastSeenIntroVersion,
			WorkoutNotif:         user.WorkoutNotif,
			BlockedIds:           blockedIDs,
			VisibilityVersion:    user.VisibilityVersion,
		}, err
	})
}

// RenderPerson gives a name and an avatar only to a current member of league.
func RenderPerson(league access.League, userID uuid.UUID) api.Person {
	switch member := league.GetMember(userID); {
	case member.Deleted:
		return api.Person{ID: userID, Status: api.PersonStatusDeleted}
	case !member.IsActive():
		return api.Person{ID: userID, Status: api.PersonStatusFormer}
	default:
		return api.Person{
			ID:          userID,
			Status:      api.PersonStatusActive,
			DisplayName: &member.DisplayName,
			AvatarURL:   formatAvatarURL(member.AvatarImageID),
		}
	}
}

// RenderImage describes a stored image.
func RenderImage(image model.Image) api.Image {
	url := formatImageURL(image.ID)
	return api.Image{ID: image.ID, URL: url, ThumbnailURL: url + "?thumbnail=true", Width: image.Width, Height: image.Height}
}

func formatAvatarURL(imageID *uuid.UUID) *string {
	if imageID == nil {
		return nil
	}
	return new(formatImageURL(*imageID))
}

func formatImageURL(imageID uuid.UUID) string {
	return "/images/" + imageID.String()
}
