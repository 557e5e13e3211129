package model

import (
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
)

// Message is a chat message. A deleted message keeps its row, without content,
// so that a repeated send does not create it again.
type Message struct {
	ID       uuid.UUID
	LeagueID uuid.UUID
	// Sequence is that of the message's "message.new" event.
	Sequence  int64
	SenderID  uuid.UUID
	ClientID  uuid.UUID
	Text      string
	ImageID   *uuid.UUID
	ReplyToID *uuid.UUID
	Mentions  []api.Mention `gorm:"serializer:json"`
	Deleted   bool
	// Hidden is set by a moderator.
	Hidden    bool
	CreatedAt time.Time
}

// Reaction is one user's emoji on a message.
type Reaction struct {
	MessageID uuid.UUID `gorm:"primaryKey"`
	Emoji     string    `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// MessageDetails is a message with all that is needed to render it for any viewer.
type MessageDetails struct {
	Message
	ReporterIDs IDList
	Image       *Image `gorm:"-"`
	// Reactions are oldest first.
	Reactions []Reaction `gorm:"-"`
	// ReplyTo holds only Message and ReporterIDs.
	ReplyTo *MessageDetails `gorm:"-"`
}
