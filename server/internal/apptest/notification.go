package apptest

import (
	"encoding/hex"
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
)

// RegisterDevice registers a new device token and returns it.
func (c *Client) RegisterDevice() string {
	c.Server.t.Helper()
	id := uuid.New()
	token := hex.EncodeToString(id[:])
	c.Put("/me/device", api.DeviceInput{Token: token}).RequireSuccess()
	return token
}

// PollNotifications returns the client's notifications from since on.
func (c *Client) PollNotifications(since time.Time) api.NotificationList {
	c.Server.t.Helper()
	return Decode[api.NotificationList](c.Get("/me/notifications?since=" + since.UTC().Format(time.RFC3339Nano)))
}

// ListNotifications returns all of the client's notifications that still matter.
func (c *Client) ListNotifications() []api.Notification {
	c.Server.t.Helper()
	return c.PollNotifications(StartTime).Notifications
}

// SetChatAlertMode changes the client's mode in league.
func (c *Client) SetChatAlertMode(league League, mode api.ChatAlertMode) {
	c.Server.t.Helper()
	c.Patch(league.FormatPath("/membership"), api.MembershipUpdate{ChatAlertMode: mode}).RequireSuccess()
}
