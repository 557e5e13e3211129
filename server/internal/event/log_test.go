package event_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

func newLog(league apptest.League) *event.Log {
	return event.NewLog(league.Server.DB, league.Server.Clock)
}

// sendDuringChange has the member's send wait for the league's lock while change commits.
func sendDuringChange(t *testing.T, league apptest.League, change func(write *event.LeagueWrite) error) apptest.Response {
	response := make(chan apptest.Response, 1)
	require.NoError(t, newLog(league).WriteLeague(t.Context(), league.ID, league.Owner.ID, func(write *event.LeagueWrite) error {
		go func() { response <- league.Member.PostMessage(league, apptest.NewMessageInput("late")) }()
		require.Eventually(t, func() bool {
			var isWaiting bool
			err := write.DB.Raw("SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))").
				Scan(&isWaiting).Error
			return err == nil && isWaiting
		}, 20*time.Second, 5*time.Millisecond)
		return change(write)
	}))
	return <-response
}

func TestMemberRemovedDuringTheLockWaitCannotSend(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	response := sendDuringChange(t, league, func(write *event.LeagueWrite) error {
		return write.DB.Exec("UPDATE memberships SET status = 'removed' WHERE user_id = ?", league.Member.ID).Error
	})

	response.RequireNotFound()
	assert.Empty(t, league.Owner.ListMessages(league))
}

func TestBlockDuringTheLockWaitHidesTheMessage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Owner.OpenSocket()

	sendDuringChange(t, league, func(write *event.LeagueWrite) error {
		return write.DB.Create(&model.Block{BlockerID: league.Owner.ID, BlockedID: league.Member.ID}).Error
	}).RequireSuccess()

	assert.Equal(t, []string{"event.hidden"}, apptest.ListTypes(socket.DrainFrames()))
}

func TestUserLockDoesNotBlockTheForeignKeyCheckOfASend(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Member.OpenSocket()

	require.NoError(t, newLog(league).Write(t.Context(), func(tx *event.Transaction) error {
		_, err := tx.LockUser(league.Member.ID)
		socket.WriteMessage(league, apptest.NewMessageInput("while locked"))
		assert.Equal(t, "while locked", socket.WaitForFrame("message.new").Message.Text)
		return err
	}))
}

func TestSendsRacingAccountDeletionDoNotDeadlock(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	responses := apptest.SendConcurrently(20, func(index int) apptest.Response {
		if index == 10 {
			return league.Member.Delete("/me")
		}
		return league.Member.PostMessage(league, apptest.NewMessageInput("racing"))
	})

	statuses := apptest.CountStatuses(responses)
	assert.Zero(t, statuses[http.StatusInternalServerError])
	assert.Len(t, league.Owner.ListMessages(league), statuses[http.StatusCreated])
}

func TestConcurrentSendsGetConsecutiveSequences(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	clients := []*apptest.Client{league.Owner, league.Member}
	lastSequence := league.Owner.GetDashboard(league).Sequence

	apptest.SendConcurrently(40, func(index int) apptest.Response {
		return clients[index%2].PostMessage(league, apptest.NewMessageInput("go"))
	})

	sequences := lo.Map(league.Owner.ListEvents(league, lastSequence), func(frame apptest.Frame, _ int) int64 { return frame.Message.Sequence })
	assert.Equal(t, lo.RangeFrom(lastSequence+1, 40), sequences)
}

func TestPageAgreesWithItsSequenceDuringSends(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.SendMessage(league, "first")

	responses := apptest.SendConcurrently(80, func(index int) apptest.Response {
		if index%2 == 0 {
			return league.Member.Get(league.FormatPath("/messages"))
		}
		return league.Owner.PostMessage(league, apptest.NewMessageInput("go"))
	})

	for index := 0; index < len(responses); index += 2 {
		page := apptest.Decode[api.MessagePage](responses[index])
		assert.Equal(t, page.Sequence, lo.LastOrEmpty(page.Messages).Sequence)
		assert.Equal(t, len(page.Messages), page.ReadState.UnreadCount)
	}
}

func TestFailedWriteReachesNeitherTheLogNorTheListeners(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	lastSequence := league.Owner.GetDashboard(league).Sequence
	log, commitCount, failure := newLog(league), 0, errors.New("refused")
	log.AddListener(func(context.Context, event.Commit) { commitCount++ })

	err := log.WriteLeague(t.Context(), league.ID, league.Owner.ID, func(write *event.LeagueWrite) error {
		write.Append(model.EventLeagueUpdated, league.Owner.ID, league.ID)
		return failure
	})

	require.ErrorIs(t, err, failure)
	assert.Zero(t, commitCount)
	assert.Empty(t, league.Owner.ListEvents(league, lastSequence))
}
