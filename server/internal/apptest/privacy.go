package apptest

import (
	"fmt"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/requestbody"
)

// GetMe returns the client's own account.
func (c *Client) GetMe() api.User {
	c.Server.t.Helper()
	return Decode[api.User](c.Get("/me"))
}

// SetAvatar uploads a small avatar and returns its URL.
func (c *Client) SetAvatar() string {
	c.Server.t.Helper()
	return *Decode[api.User](c.Put("/me/avatar", requestbody.Form{Image: EncodeJPEG(16, 16)})).AvatarURL
}

// Leave leaves league.
func (c *Client) Leave(league League) {
	c.Server.t.Helper()
	c.Post(league.FormatPath("/leave"), nil).RequireSuccess()
}

// RemoveMember has the owner remove member.
func (l League) RemoveMember(member *Client) {
	l.Server.t.Helper()
	l.Owner.Delete(l.FormatPath(fmt.Sprintf("/members/%s", member.ID))).RequireSuccess()
}

// Block blocks other.
func (c *Client) Block(other *Client) {
	c.Server.t.Helper()
	c.Put(fmt.Sprintf("/me/blocks/%s", other.ID), nil).RequireSuccess()
}

// Report reports an item or a member of league as spam.
func (c *Client) Report(league League, targetType api.ReportTargetType, targetID uuid.UUID) {
	c.Server.t.Helper()
	input := api.ReportInput{LeagueID: league.ID, TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonSpam}
	c.Post("/reports", input).RequireSuccess()
}

// DeleteAccount deletes the client's account.
func (c *Client) DeleteAccount() {
	c.Server.t.Helper()
	c.Delete("/me").RequireSuccess()
}
