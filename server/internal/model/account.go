package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. A deleted account keeps its row, without personal data,
// because messages and sessions refer to it.
type User struct {
	ID                   uuid.UUID
	DisplayName          string
	AvatarImageID        *uuid.UUID
	LastSeenIntroVersion string
	WorkoutNotif         bool
	VisibilityVersion    int64
	Suspended            bool
	Deleted              bool
	CreatedAt            time.Time
}

// Identity links a sign-in provider's subject to a user.
type Identity struct {
	ProviderID string `gorm:"primaryKey"`
	Subject    string `gorm:"primaryKey"`
	UserID     uuid.UUID
	AppleGrant *AppleGrant `gorm:"serializer:json"`
}

// AppleGrant is the authorization that account deletion revokes at Apple.
type AppleGrant struct {
	ProviderID   string `json:"providerId"`
	ClientID     string `json:"clientId"`
	RefreshToken string `json:"refreshToken"`
}

// AuthSession is one sign-in on one device. Deleting it revokes its tokens.
type AuthSession struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Block hides the blocked user's content from the blocker.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
}
