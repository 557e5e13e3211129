package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

func TestDeletedTextIsInNoResponse(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	original := league.Owner.SendMessage(league, "door 4821")
	reply := league.Member.SendReply(league, original, "thanks")

	league.Owner.DeleteMessage(original).RequireSuccess()

	for _, response := range []apptest.Response{
		league.Member.Get(league.FormatPath("/messages")),
		league.Member.Get(league.FormatPath("/events?after=0")),
		league.Member.PostMessage(league, api.MessageInput{ClientID: reply.ClientID, Text: "thanks"}),
		league.Owner.PostMessage(league, api.MessageInput{ClientID: original.ClientID, Text: "door 4821"}),
	} {
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), " 4821")
	}
}

func TestQuoteOfADeletedMessageHasNoContent(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	original := league.Owner.SendMessage(league, "door 4821")
	league.Member.SendReply(league, original, "before the deletion")
	league.Owner.DeleteMessage(original).RequireSuccess()

	lateReply := league.Member.SendReply(league, original, "after the deletion")

	expected := &api.Quote{ID: original.ID, State: api.QuoteStateDeleted}
	assert.Equal(t, expected, league.Member.ListMessages(league)[0].ReplyTo)
	assert.Equal(t, expected, lateReply.ReplyTo)
}

func TestDeletionErasesTheContentFromTheDatabase(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMention(league, league.Member.ID, "door 4821")
	league.Member.AddReaction(message, "👍").RequireSuccess()

	league.Owner.DeleteMessage(message).RequireSuccess()

	var stored model.Message
	var reactions []model.Reaction
	require.NoError(t, league.Server.DB.Take(&stored).Error)
	require.NoError(t, league.Server.DB.Find(&reactions).Error)
	assert.Empty(t, stored.Text)
	assert.Empty(t, stored.Mentions)
	assert.Empty(t, reactions)
}

func TestDeletionErasesTheImage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendImage(league)

	league.Owner.DeleteMessage(message).RequireSuccess()
	league.Server.RunDueWork()

	league.Owner.Get(message.Image.URL).RequireNotFound()
	assert.Empty(t, league.Server.ListImageFiles())
}

func TestOnlyTheSenderMayDelete(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Member.SendMessage(league, "mine")

	league.Owner.DeleteMessage(message).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)

	assert.Len(t, league.Owner.ListMessages(league), 1)
}

func TestRepeatedDeletionIsDeliveredOnce(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "oops")
	socket := league.Member.OpenSocket()

	league.Owner.DeleteMessage(message).RequireSuccess()
	league.Owner.DeleteMessage(message).RequireSuccess()

	expected := apptest.Frame{Type: "message.deleted", LeagueID: league.ID, Sequence: message.Sequence + 1, MessageID: message.ID}
	assert.Equal(t, []apptest.Frame{expected}, socket.DrainFrames())
}
