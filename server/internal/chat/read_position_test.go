package chat_test

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func TestMarkReadReturnsThePositionAndTheRemainingCount(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	first := league.Owner.SendMessage(league, "m1")
	league.Server.Clock.Advance(time.Minute)
	second := league.Owner.SendMessage(league, "m2")

	state := league.Member.MarkRead(league, first.Sequence)

	assert.Equal(t, api.ReadState{
		LeagueID:          league.ID,
		LastReadSequence:  first.Sequence,
		LastReadMessageAt: &first.CreatedAt,
		UnreadCount:       1,
		Sequence:          second.Sequence,
	}, state)
}

func TestReadPositionOnlyMovesForward(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	first, second := league.Owner.SendMessage(league, "m1"), league.Owner.SendMessage(league, "m2")
	expected := league.Member.MarkRead(league, second.Sequence)

	assert.Equal(t, expected, league.Member.MarkRead(league, first.Sequence))
}

func TestReadPositionDoesNotCoverFutureMessages(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Member.MarkRead(league, math.MaxInt64)

	league.Owner.SendMessage(league, "later")

	assert.Equal(t, 1, league.Member.GetUnreadCount(league))
}

func TestDeletedMessageLeavesTheUnreadCount(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.SendMessage(league, "m1")

	league.Owner.DeleteMessage(league.Owner.SendMessage(league, "m2")).RequireSuccess()

	assert.Equal(t, 1, league.Member.GetUnreadCount(league))
}

func TestReadingClearsTheCountOnAllOfTheReadersDevices(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	first := league.Owner.SendMessage(league, "m1")
	league.Owner.DeleteMessage(league.Owner.SendMessage(league, "m2")).RequireSuccess()
	phone, tablet := league.Member.OpenSocket(), league.Member.OpenSocket()

	state := league.Member.MarkRead(league, first.Sequence)

	assert.Zero(t, state.UnreadCount)
	assert.Equal(t, state, phone.WaitForFrame("read.updated").ReadState)
	assert.Equal(t, state, tablet.WaitForFrame("read.updated").ReadState)
}

func TestReadPositionIsNotSentToOtherMembers(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "m1")
	socket := league.Owner.OpenSocket()

	league.Member.MarkRead(league, message.Sequence)

	assert.Empty(t, socket.DrainFrames())
}

func TestOwnMessagesAreNotUnread(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.SendMessage(league, "mine")

	assert.Zero(t, league.Owner.GetUnreadCount(league))
}

func TestMessagesFromBeforeJoiningAreListedButNotUnread(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.SendMessage(league, "before")

	newcomer := league.AddMember("Noor")

	assert.Len(t, newcomer.ListMessages(league), 1)
	assert.Zero(t, newcomer.GetUnreadCount(league))
}

func TestUnreadCountStopsAt100(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.InsertMessages(league.Owner.ID, 101)

	assert.Equal(t, 100, league.Member.GetUnreadCount(league))
}

func TestUnreadCountsAreKeptPerLeague(t *testing.T) {
	t.Parallel()
	first := apptest.NewServer(t).CreateLeague()
	second := first.Owner.CreateLeague(apptest.NewLeagueInput())
	first.Member.Join(second)
	first.InsertMessages(first.Owner.ID, 2)
	second.InsertMessages(first.Owner.ID, 3)

	states := apptest.Decode[api.ReadStateList](first.Member.Get("/me/read-states")).ReadStates

	require.Len(t, states, 2)
	assert.Equal(t, map[any]int{first.ID: 2, second.ID: 3},
		map[any]int{states[0].LeagueID: states[0].UnreadCount, states[1].LeagueID: states[1].UnreadCount})
}
