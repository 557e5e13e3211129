package model

import (
	"time"

	"github.com/google/uuid"
)

// ImagePurpose decides an image's stored size and who may download it.
type ImagePurpose string

// The values of ImagePurpose.
const (
	ImageAvatar ImagePurpose = "avatar"
	ImageSelfie ImagePurpose = "selfie"
	ImageChat   ImagePurpose = "chat"
)

// Image describes a stored JPEG and its thumbnail. A database trigger queues
// both files for deletion when the row is deleted.
type Image struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	// LeagueID is nil for an avatar.
	LeagueID  *uuid.UUID
	Purpose   ImagePurpose
	Width     int
	Height    int
	CreatedAt time.Time
}
