package apptest

import (
	"fmt"
	"net/url"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/requestbody"
)

// NewMessageInput describes a text message with a new client id.
func NewMessageInput(text string) api.MessageInput {
	return api.MessageInput{ClientID: uuid.New(), Text: text}
}

// PostMessage sends input to league over REST.
func (c *Client) PostMessage(league League, input api.MessageInput) Response {
	c.Server.t.Helper()
	return c.Post(league.FormatPath("/messages"), input)
}

// CreateMessage is PostMessage that must succeed. It supplies a missing client id.
func (c *Client) CreateMessage(league League, input api.MessageInput) api.Message {
	c.Server.t.Helper()
	input.ClientID = lo.CoalesceOrEmpty(input.ClientID, uuid.New())
	return *Decode[api.MessageReceipt](c.PostMessage(league, input)).Message
}

// SendMessage sends a text message to league.
func (c *Client) SendMessage(league League, text string) api.Message {
	c.Server.t.Helper()
	return c.CreateMessage(league, api.MessageInput{Text: text})
}

// SendReply answers original with a text message.
func (c *Client) SendReply(league League, original api.Message, text string) api.Message {
	c.Server.t.Helper()
	return c.CreateMessage(league, api.MessageInput{Text: text, ReplyToID: &original.ID})
}

// SendMention sends a message that starts with a mention of userID.
func (c *Client) SendMention(league League, userID uuid.UUID, text string) api.Message {
	c.Server.t.Helper()
	return c.CreateMessage(league, api.MessageInput{Text: "@ " + text, Mentions: &[]api.Mention{{UserID: userID}}})
}

// UploadChatImage uploads a small photo to league without attaching it.
func (c *Client) UploadChatImage(league League) api.Image {
	c.Server.t.Helper()
	return Decode[api.Image](c.Post(league.FormatPath("/images"), requestbody.Form{Image: EncodeJPEG(32, 24)}))
}

// SendImage sends a message with a small photo and no text.
func (c *Client) SendImage(league League) api.Message {
	c.Server.t.Helper()
	return c.CreateMessage(league, api.MessageInput{ImageID: new(c.UploadChatImage(league).ID)})
}

// DeleteMessage asks for the deletion of message.
func (c *Client) DeleteMessage(message api.Message) Response {
	c.Server.t.Helper()
	return c.Delete(fmt.Sprintf("/messages/%s", message.ID))
}

// AddReaction reacts to message with emoji.
func (c *Client) AddReaction(message api.Message, emoji string) Response {
	c.Server.t.Helper()
	return c.Put(formatReactionPath(message, emoji), nil)
}

// RemoveReaction takes emoji off message.
func (c *Client) RemoveReaction(message api.Message, emoji string) Response {
	c.Server.t.Helper()
	return c.Delete(formatReactionPath(message, emoji))
}

// GetMessagePage returns the page of league's messages that query, such as "before=7", selects.
func (c *Client) GetMessagePage(league League, query string) api.MessagePage {
	c.Server.t.Helper()
	return Decode[api.MessagePage](c.Get(league.FormatPath("/messages?" + query)))
}

// ListMessages returns up to 100 of league's latest messages, oldest first.
func (c *Client) ListMessages(league League) []api.Message {
	c.Server.t.Helper()
	return c.GetMessagePage(league, "limit=100").Messages
}

// MarkRead moves the client's read position in league to sequence.
func (c *Client) MarkRead(league League, sequence int64) api.ReadState {
	c.Server.t.Helper()
	return Decode[api.ReadState](c.Put(league.FormatPath("/read"), api.ReadInput{Sequence: sequence}))
}

// GetUnreadCount returns the client's unread count in league.
func (c *Client) GetUnreadCount(league League) int {
	c.Server.t.Helper()
	states := Decode[api.ReadStateList](c.Get("/me/read-states")).ReadStates
	return lo.Must(lo.Find(states, func(state api.ReadState) bool { return state.LeagueID == league.ID })).UnreadCount
}

// ListEvents returns up to 100 of league's events that follow afterSequence.
func (c *Client) ListEvents(league League, afterSequence int64) []Frame {
	c.Server.t.Helper()
	return Decode[struct{ Events []Frame }](c.Get(league.FormatPath(fmt.Sprintf("/events?limit=100&after=%d", afterSequence)))).Events
}

// InsertMessages stores count messages of senderID with their events, directly
// in the database. Their texts are "m1", "m2" and so on.
func (l League) InsertMessages(senderID uuid.UUID, count int) {
	l.Server.t.Helper()
	require.NoError(l.Server.t, l.Server.DB.Exec(`WITH league AS (
			UPDATE leagues SET last_sequence = last_sequence + @count WHERE id = @league RETURNING id, last_sequence
		), inserted AS (
			INSERT INTO messages (id, league_id, sequence, sender_id, client_id, text, mentions, deleted, hidden, created_at)
			SELECT gen_random_uuid(), id, last_sequence - @count + number, @sender, gen_random_uuid(), 'm' || number, '[]', false, false, @now
			FROM league, generate_series(1, CAST(@count AS bigint)) AS number RETURNING *
		) INSERT INTO league_events (league_id, sequence, type, actor_id, ref_id, created_at)
		SELECT league_id, sequence, 'message.new', sender_id, id, created_at FROM inserted`,
		map[string]any{"league": l.ID, "sender": senderID, "count": count, "now": l.Server.Clock.Now()}).Error)
}

// ListTexts returns the text of each message.
func ListTexts(messages []api.Message) []string {
	return lo.Map(messages, func(message api.Message, _ int) string { return message.Text })
}

func formatReactionPath(message api.Message, emoji string) string {
	return fmt.Sprintf("/messages/%s/reactions/%s", message.ID, url.PathEscape(emoji))
}
