// Package push delivers notifications to devices.
package push

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
)

// Message is one notification for one device.
type Message struct {
	DeviceToken  string           `json:"deviceToken"`
	UserID       uuid.UUID        `json:"userId"`
	Notification api.Notification `json:"notification"`
	BadgeCount   int              `json:"badgeCount"`
	// ExpiresAt is when the push service stops trying to reach the device.
	ExpiresAt time.Time `json:"expiresAt"`
}

// Sender delivers messages, from several goroutines at once. Any failure other
// than ErrRejected and UnregisteredError is temporary.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// ErrRejected marks a message that would fail again if it were repeated.
var ErrRejected = errors.New("the push service rejected the message")

// UnregisteredError reports a device token that is no longer valid.
type UnregisteredError struct {
	Since time.Time
}

func (e *UnregisteredError) Error() string {
	return fmt.Sprintf("the device token has been invalid since %s", e.Since.Format(time.RFC3339))
}
