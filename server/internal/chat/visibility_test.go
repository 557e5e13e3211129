package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// testEachConcealment runs check for each way in which the member's message
// becomes invisible to the owner. expectedState is what a quote of it then shows.
func testEachConcealment(t *testing.T, check func(t *testing.T, league apptest.League, message api.Message, expectedState api.QuoteState)) {
	t.Parallel()
	for _, concealment := range []struct {
		name    string
		state   api.QuoteState
		conceal func(league apptest.League, message api.Message)
	}{
		{"blocked", api.QuoteStateHidden, func(league apptest.League, _ api.Message) { league.Owner.Block(league.Member) }},
		{"reported", api.QuoteStateHidden, func(league apptest.League, message api.Message) {
			league.Owner.Report(league, api.ReportTargetTypeMessage, message.ID)
		}},
		{"hidden by a moderator", api.QuoteStateDeleted, func(league apptest.League, _ api.Message) {
			require.NoError(t, league.Server.DB.Exec("UPDATE messages SET hidden = true").Error)
		}},
	} {
		t.Run(concealment.name, func(t *testing.T) {
			league := apptest.NewServer(t).CreateLeague()
			message := league.Member.SendMessage(league, "rude")
			concealment.conceal(league, message)
			check(t, league, message, concealment.state)
		})
	}
}

func TestInvisibleMessageLeavesTheListAndTheUnreadCount(t *testing.T) {
	testEachConcealment(t, func(t *testing.T, league apptest.League, _ api.Message, _ api.QuoteState) {
		page := league.Owner.GetMessagePage(league, "")

		assert.Empty(t, page.Messages)
		assert.Zero(t, page.ReadState.UnreadCount)
	})
}

func TestInvisibleMessageIsAHiddenEventInCatchUp(t *testing.T) {
	testEachConcealment(t, func(t *testing.T, league apptest.League, message api.Message, _ api.QuoteState) {
		expected := apptest.Frame{Type: "event.hidden", LeagueID: league.ID, Sequence: message.Sequence}

		assert.Equal(t, []apptest.Frame{expected}, league.Owner.ListEvents(league, message.Sequence-1))
	})
}

func TestInvisibleMessageIsQuotedWithoutContent(t *testing.T) {
	testEachConcealment(t, func(t *testing.T, league apptest.League, message api.Message, expectedState api.QuoteState) {
		socket := league.Owner.OpenSocket()

		league.AddMember("Noor").SendReply(league, message, "really?")

		expected := &api.Quote{ID: message.ID, State: expectedState}
		assert.Equal(t, expected, socket.WaitForFrame("message.new").Message.ReplyTo)
		assert.Equal(t, expected, league.Owner.ListMessages(league)[0].ReplyTo)
	})
}

func TestInvisibleMessageTakesNoReaction(t *testing.T) {
	testEachConcealment(t, func(_ *testing.T, league apptest.League, message api.Message, _ api.QuoteState) {
		league.Owner.AddReaction(message, "👍").RequireNotFound()
	})
}

func TestBlockedSendersMessageIsHiddenFromTheBlockerAlone(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	bystander := league.AddMember("Noor")
	league.Owner.Block(league.Member)
	blockerSocket, bystanderSocket := league.Owner.OpenSocket(), bystander.OpenSocket()

	league.Member.SendMessage(league, "rude")

	assert.Equal(t, []string{"event.hidden"}, apptest.ListTypes(blockerSocket.DrainFrames()))
	assert.Equal(t, []string{"message.new"}, apptest.ListTypes(bystanderSocket.DrainFrames()))
}

func TestReportHidesAQuoteFromTheReporterAlone(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Member.SendMessage(league, "rude")
	league.Owner.Report(league, api.ReportTargetTypeMessage, message.ID)
	socket := league.Member.OpenSocket()

	league.Member.SendReply(league, message, "again")

	assert.Equal(t, api.QuoteStateVisible, socket.WaitForFrame("message.new").Message.ReplyTo.State)
}

func TestBlockedUserStillSeesTheBlocker(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.Block(league.Member)
	socket := league.Member.OpenSocket()

	message := league.Owner.SendMessage(league, "hello")

	assert.Equal(t, message, socket.WaitForFrame("message.new").Message)
}

func TestBlockedUsersReactionsAreHiddenFromTheBlocker(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")
	league.Owner.Block(league.Member)
	socket := league.Owner.OpenSocket()

	league.Member.AddReaction(message, "🤡").RequireSuccess()
	league.Owner.AddReaction(message, "🔥").RequireSuccess()

	frames := socket.DrainFrames()
	require.Equal(t, []string{"event.hidden", "reaction.changed"}, apptest.ListTypes(frames))
	assert.Equal(t, api.Reactions{"🔥": {league.Owner.ID}}, frames[1].Reactions)
	assert.Equal(t, frames[1].Reactions, league.Owner.ListMessages(league)[0].Reactions)
}

func TestFormerMembersMessagesStay(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Member.SendMessage(league, "bye")

	league.Member.Leave(league)

	assert.Equal(t, []api.Message{message}, league.Owner.ListMessages(league))
}

func TestFormerMemberLosesTheChat(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Member.SendMessage(league, "bye")

	league.Member.Leave(league)

	league.Member.Get(league.FormatPath("/messages")).RequireNotFound()
	league.Member.PostMessage(league, api.MessageInput{ClientID: message.ClientID, Text: "bye"}).RequireNotFound()
	league.Member.Put(league.FormatPath("/read"), api.ReadInput{Sequence: 1}).RequireNotFound()
	assert.Empty(t, apptest.Decode[api.ReadStateList](league.Member.Get("/me/read-states")).ReadStates)
}
