package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func TestWorkoutEventsAreTheSameLiveAndInCatchUp(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Member.OpenSocket()

	selfie := league.CreateSelfie()
	league.Owner.CreateComment(selfie, "Strong")
	league.Owner.ReviewSelfie(selfie, api.ReviewInputDecisionApprove).RequireSuccess()

	frames := socket.DrainFrames()
	assert.Equal(t, []string{"session.started", "request.created", "selfie.submitted", "comment.created", "selfie.approved"},
		apptest.ListTypes(frames))
	assert.Equal(t, frames, league.Member.ListEvents(league, socket.Heartbeat.Sequences[league.ID]))
}

func TestRequestEventNamesTheRequest(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Member.OpenSocket()

	request := league.Owner.RequestSelfie(league.Member.StartSession(league))

	assert.Equal(t, request.ID, socket.WaitForFrame("request.created").RefID)
}

func TestDeadlineIsDeliveredWithoutARequest(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	session := league.Member.StartSession(league)
	socket := league.Owner.OpenSocket()

	league.Server.SetTime(session.RequestWindowEndsAt)

	assert.Equal(t, session.ID, socket.WaitForFrame("session.unchallenged").RefID)
}

func TestCatchUpAppliesDueTransitionsFirst(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	session := league.Member.StartSession(league)
	lastSequence := league.Owner.GetDashboard(league).Sequence

	league.Server.SetTime(session.RequestWindowEndsAt)

	assert.Equal(t, []string{"session.unchallenged"}, apptest.ListTypes(league.Owner.ListEvents(league, lastSequence)))
}

func TestBlockedUsersRequestAndCommentAreHiddenEvents(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	blocker := league.AddMember("Noor")
	blocker.Block(league.Owner)
	socket := blocker.OpenSocket()

	league.Owner.CreateComment(league.CreateSelfie(), "Strong")

	frames := socket.DrainFrames()
	assert.Equal(t, []string{"session.started", "event.hidden", "selfie.submitted", "event.hidden"}, apptest.ListTypes(frames))
	assert.Equal(t, frames, blocker.ListEvents(league, socket.Heartbeat.Sequences[league.ID]))
}

func TestBlockChangesOnlyTheBlockersVisibilityVersion(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	blockerSocket, blockedSocket := league.Owner.OpenSocket(), league.Member.OpenSocket()

	league.Owner.Block(league.Member)

	expected := apptest.Frame{Type: "visibility.changed", VisibilityVersion: blockerSocket.Heartbeat.VisibilityVersion + 1}
	assert.Equal(t, []apptest.Frame{expected}, blockerSocket.DrainFrames())
	assert.Empty(t, blockedSocket.DrainFrames())
}

func TestRemovedMemberGetsNoFurtherEvent(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Member.OpenSocket()

	league.RemoveMember(league.Member)
	league.Owner.SendMessage(league, "members only")

	assert.Equal(t, []string{"visibility.changed"}, apptest.ListTypes(socket.DrainFrames()))
}

func TestOpenSocketGetsALeaguesEventsFromTheJoinOn(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	newcomer := league.Server.CreateUser("Noor")
	socket := newcomer.OpenSocket()

	league.Owner.SendMessage(league, "before")
	newcomer.Join(league)
	league.Owner.SendMessage(league, "after")

	assert.Equal(t, []string{"visibility.changed", "member.joined", "message.new"}, apptest.ListTypes(socket.DrainFrames()))
}

func TestCatchUpCarriesDeletionsAndReactions(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	first, second := league.Owner.SendMessage(league, "m1"), league.Owner.SendMessage(league, "m2")

	league.Owner.DeleteMessage(first).RequireSuccess()
	league.Owner.AddReaction(second, "🔥").RequireSuccess()

	assert.Equal(t, []apptest.Frame{
		{Type: "message.deleted", LeagueID: league.ID, Sequence: second.Sequence + 1, MessageID: first.ID},
		{
			Type: "reaction.changed", LeagueID: league.ID, Sequence: second.Sequence + 2, MessageID: second.ID,
			Reactions: api.Reactions{"🔥": {league.Owner.ID}},
		},
	}, league.Member.ListEvents(league, second.Sequence))
}

func TestCatchUpPageTellsThatMoreEventsFollow(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "latest")

	page := apptest.Decode[api.EventPage](league.Member.Get(league.FormatPath("/events?after=0&limit=1")))

	require.Len(t, page.Events, 1)
	assert.Equal(t, message.Sequence, page.Sequence)
}
