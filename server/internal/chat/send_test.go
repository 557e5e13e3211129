package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/requestbody"
)

func TestReceiptEventAndPageHoldTheSameMessage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	original := league.Member.SendMention(league, league.Owner.ID, "where are you?")
	socket := league.Member.OpenSocket()

	sent := league.Owner.CreateMessage(league, api.MessageInput{
		Text:      "here, @",
		ImageID:   new(league.Owner.UploadChatImage(league).ID),
		ReplyToID: &original.ID,
		Mentions:  &[]api.Mention{{UserID: league.Member.ID, Offset: 6}},
	})

	assert.Equal(t, sent, socket.WaitForFrame("message.new").Message)
	assert.Equal(t, sent, league.Member.ListEvents(league, original.Sequence)[0].Message)
	assert.Equal(t, []api.Message{original, sent}, league.Member.ListMessages(league))
}

func TestFrameIsAcknowledgedWithTheStoredMessage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Owner.OpenSocket()
	input := apptest.NewMessageInput("6 am?")

	socket.WriteMessage(league, input)

	receipt := socket.WaitForFrame("message.acknowledged").Receipt
	assert.Equal(t, input.ClientID, receipt.ClientID)
	assert.Equal(t, []api.Message{*receipt.Message}, league.Member.ListMessages(league))
}

func TestResendAfterALostAcknowledgementCreatesOneMessage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	recipient, dropped := league.Member.OpenSocket(), league.Owner.OpenSocket()
	input := apptest.NewMessageInput("once")
	dropped.WriteMessage(league, input)
	delivered := recipient.WaitForFrame("message.new").Message
	dropped.Close()

	reconnected := league.Owner.OpenSocket()
	reconnected.WriteMessage(league, input)

	assert.Equal(t, &delivered, reconnected.WaitForFrame("message.acknowledged").Receipt.Message)
	assert.Empty(t, recipient.DrainFrames())
	assert.Len(t, league.Member.ListMessages(league), 1)
}

func TestConcurrentRepeatsCreateOneMessage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	input := apptest.NewMessageInput("once")

	responses := apptest.SendConcurrently(12, func(int) apptest.Response { return league.Owner.PostMessage(league, input) })

	messages := league.Member.ListMessages(league)
	require.Len(t, messages, 1)
	for _, response := range responses {
		assert.Equal(t, &messages[0], apptest.Decode[api.MessageReceipt](response).Message)
	}
}

func TestRepeatedClientIDTakesPrecedenceOverValidation(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	first := league.Owner.SendMessage(league, "first")

	repeated := league.Owner.CreateMessage(league, api.MessageInput{ClientID: first.ClientID, Text: " "})

	assert.Equal(t, first, repeated)
}

func TestRepeatDoesNotRecreateADeletedMessage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	input := apptest.NewMessageInput("oops")
	league.Owner.DeleteMessage(league.Owner.CreateMessage(league, input)).RequireSuccess()

	receipt := apptest.Decode[api.MessageReceipt](league.Owner.PostMessage(league, input))

	assert.Equal(t, api.MessageReceipt{ClientID: input.ClientID}, receipt)
	assert.Empty(t, league.Member.ListMessages(league))
}

func TestClientIDIsScopedToItsSender(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	clientID := uuid.New()

	league.Owner.CreateMessage(league, api.MessageInput{ClientID: clientID, Text: "from Maya"})
	league.Member.CreateMessage(league, api.MessageInput{ClientID: clientID, Text: "from Jonas"})

	assert.Equal(t, []string{"from Maya", "from Jonas"}, apptest.ListTexts(league.Owner.ListMessages(league)))
}

func TestTextIsStoredTrimmedAndOtherwiseUnchanged(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	texts := []string{strings.Repeat("💪", 2000), "two\n\nlines", `<b>'); DROP TABLE messages; -- ? $1 @name \u0000`}

	for _, text := range texts {
		league.Owner.SendMessage(league, " \n"+text+"\u00a0\t")
	}

	assert.Equal(t, texts, apptest.ListTexts(league.Member.ListMessages(league)))
}

func TestInvalidTextIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	for text, expectedCode := range map[string]api.ErrorCode{
		strings.Repeat("a", 2001): api.ErrorCodeTextTooLong,
		"":                        api.ErrorCodeTextBlank,
		" \n\u3000":               api.ErrorCodeTextBlank,
		"a\x00b":                  api.ErrorCodeInvalidRequest,
	} {
		league.Owner.PostMessage(league, apptest.NewMessageInput(text)).RequireError(http.StatusBadRequest, expectedCode)
	}

	assert.Empty(t, league.Member.ListMessages(league))
}

func TestReplyQuotesTheOriginal(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	original := league.Owner.SendMention(league, league.Member.ID, "gym?")

	reply := league.Member.SendReply(league, original, "yes")

	assert.Equal(t, &api.Quote{
		ID:       original.ID,
		State:    api.QuoteStateVisible,
		SenderID: &league.Owner.ID,
		Text:     new("@ gym?"),
		Mentions: &original.Mentions,
		HasImage: new(false),
	}, reply.ReplyTo)
}

func TestReplyToAnotherLeagueIsRefusedLikeAMissingMessage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	foreign := league.Owner.SendMessage(league.Owner.CreateLeague(apptest.NewLeagueInput()), "secret")
	postReply := func(replyToID uuid.UUID) apptest.Response {
		return league.Owner.PostMessage(league, api.MessageInput{ClientID: uuid.New(), Text: "hi", ReplyToID: &replyToID})
	}

	response := postReply(foreign.ID)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Equal(t, postReply(uuid.New()).Body, response.Body)
}

func TestChatIsMissingToANonMember(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendImage(league)
	stranger := league.Server.CreateUser("Eve")

	stranger.Get(league.FormatPath("/messages")).RequireNotFound()
	stranger.Get(league.FormatPath("/events?after=0")).RequireNotFound()
	stranger.Get(message.Image.URL).RequireNotFound()
	stranger.PostMessage(league, apptest.NewMessageInput("hi")).RequireNotFound()
	stranger.Post(league.FormatPath("/images"), requestbody.Form{Image: apptest.EncodeJPEG(8, 8)}).RequireNotFound()
	stranger.Put(league.FormatPath("/read"), api.ReadInput{Sequence: 1}).RequireNotFound()
	stranger.DeleteMessage(message).RequireNotFound()
	stranger.AddReaction(message, "👍").RequireNotFound()
	stranger.RemoveReaction(message, "👍").RequireNotFound()
}
