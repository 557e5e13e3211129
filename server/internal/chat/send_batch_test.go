package chat_test

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/chat"
	"sweatproof/server/internal/event"
)

type plannedSend struct {
	leagueID uuid.UUID
	senderID uuid.UUID
	input    api.MessageInput
}

type batchOutcome struct {
	sent        []chat.SentMessage
	errs        []error
	commitCount int
}

func planSend(league apptest.League, text string) plannedSend {
	return plannedSend{league.ID, league.Owner.ID, apptest.NewMessageInput(text)}
}

// createLeagueInQueueOf returns another league whose sends share batches with those of league.
func createLeagueInQueueOf(league apptest.League) apptest.League {
	for {
		if other := league.Server.CreateLeague(); chat.GetQueueIndex(other.ID) == chat.GetQueueIndex(league.ID) {
			return other
		}
	}
}

// sendTogether queues sends, in order, while the commit of the message "first" is being delivered.
func sendTogether(t *testing.T, league apptest.League, sends ...plannedSend) batchOutcome {
	service := &chat.Service{DB: league.Server.DB, Log: event.NewLog(league.Server.DB, league.Server.Clock)}
	outcome := batchOutcome{sent: make([]chat.SentMessage, len(sends)), errs: make([]error, len(sends))}
	var commitCount atomic.Int64
	var group sync.WaitGroup
	service.Log.AddListener(func(context.Context, event.Commit) {
		if commitCount.Add(1) > 1 {
			return
		}
		for index, planned := range sends {
			group.Go(func() {
				outcome.sent[index], outcome.errs[index] = service.SendMessage(t.Context(), planned.leagueID, planned.senderID, planned.input)
			})
			assert.Eventually(t, func() bool { return service.CountWaitingSends(league.ID) > index }, 20*time.Second, time.Millisecond)
		}
	})
	_, err := service.SendMessage(t.Context(), league.ID, league.Owner.ID, apptest.NewMessageInput("first"))
	require.NoError(t, err)
	group.Wait()
	outcome.commitCount = int(commitCount.Load()) - 1
	return outcome
}

func listStoredTexts(league apptest.League) []string {
	return apptest.ListTexts(league.Owner.ListMessages(league))
}

func TestWaitingSendsOfTwoLeaguesShareOneCommit(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	other := createLeagueInQueueOf(league)

	outcome := sendTogether(t, league, planSend(league, "a"), planSend(other, "b"), planSend(league, "c"))

	assert.Equal(t, 1, outcome.commitCount)
	assert.Equal(t, []string{"first", "a", "c"}, listStoredTexts(league))
	assert.Equal(t, []string{"b"}, listStoredTexts(other))
}

func TestMemberOfAnotherLeagueInTheBatchCannotSend(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	other := createLeagueInQueueOf(league)
	foreign := planSend(league, "foreign")
	foreign.senderID = other.Owner.ID

	outcome := sendTogether(t, league, planSend(other, "own"), foreign)

	assert.Equal(t, []error{nil, apperror.ErrNotFound}, outcome.errs)
	assert.Equal(t, []string{"first"}, listStoredTexts(league))
}

func TestRefusedSendLeavesNoGapInItsBatch(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	outcome := sendTogether(t, league, planSend(league, "a"), planSend(league, " "), planSend(league, "b"))

	assert.Equal(t, api.ErrorCodeTextBlank, apperror.Classify(outcome.errs[1]).Code)
	assert.Equal(t, outcome.sent[0].Message.Sequence+1, outcome.sent[2].Message.Sequence)
}

func TestDatabaseErrorFailsOnlyItsOwnSend(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	require.NoError(t, league.Server.DB.Exec("ALTER TABLE messages ADD CONSTRAINT test_check CHECK (text <> 'invalid')").Error)

	outcome := sendTogether(t, league, planSend(league, "valid"), planSend(league, "invalid"))

	require.NoError(t, outcome.errs[0])
	require.ErrorContains(t, outcome.errs[1], "test_check")
	assert.Equal(t, []string{"first", "valid"}, listStoredTexts(league))
}

func TestRepeatInOneBatchCreatesOneMessage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	repeated := planSend(league, "once")

	outcome := sendTogether(t, league, repeated, repeated)

	assert.Equal(t, 1, outcome.commitCount)
	assert.Equal(t, outcome.sent[0].Message.ID, outcome.sent[1].Message.ID)
	assert.Equal(t, []string{"first", "once"}, listStoredTexts(league))
}

func TestLockedLeagueDoesNotDelayTheRestOfItsBatch(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	locked := createLeagueInQueueOf(league)
	lockHolder := league.Server.DB.Begin()
	require.NoError(t, lockHolder.Exec("SELECT FROM leagues WHERE id = ? FOR NO KEY UPDATE", locked.ID).Error)
	go func() {
		defer lockHolder.Rollback()
		assert.Eventually(t, func() bool {
			return lockHolder.Exec("SELECT FROM messages WHERE text = 'prompt'").RowsAffected == 1
		}, 20*time.Second, 5*time.Millisecond)
	}()

	outcome := sendTogether(t, league, planSend(locked, "delayed"), planSend(league, "prompt"))

	assert.Equal(t, 2, outcome.commitCount)
	assert.Equal(t, []string{"delayed"}, listStoredTexts(locked))
}
