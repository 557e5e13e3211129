package outbox_test

import (
	"context"
	"errors"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/outbox"
)

const queue outbox.Queue[string] = "test"

func TestFailingJobBacksOffToAnHourAndIsGivenUp(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	require.NoError(t, queue.Add(server.DB, "payload"))
	attemptCount := 0
	runAfter := func(delay time.Duration) {
		server.Clock.Advance(delay)
		_ = queue.RunDueJobs(t.Context(), server.DB, server.Clock.Now, func(context.Context, string) error {
			attemptCount++
			return errors.New("refused")
		})
	}
	runAfter(0)

	for index, minutes := range []time.Duration{1, 2, 4, 8, 16, 32, 60, 60} {
		runAfter(minutes*time.Minute - time.Second)
		require.Equal(t, index+1, attemptCount)
		runAfter(time.Second)
		require.Equal(t, index+2, attemptCount)
	}
	for range 170 {
		runAfter(time.Hour)
	}

	assert.Equal(t, 175, attemptCount)
	assert.NotContains(t, server.DumpTables(), "payload")
}

func TestFailingJobDoesNotDelayTheNext(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	require.NoError(t, errors.Join(queue.Add(server.DB, "failing"), queue.Add(server.DB, "next")))
	var attempted []string

	err := queue.RunDueJobs(t.Context(), server.DB, server.Clock.Now, func(_ context.Context, payload string) error {
		attempted = append(attempted, payload)
		return lo.Ternary(payload == "failing", errors.New("refused"), nil)
	})

	assert.EqualError(t, err, "attempt 1 of 175: refused")
	assert.Equal(t, []string{"failing", "next"}, attempted)
}

func TestConcurrentWorkersRunEachJobOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for index := range 30 {
		require.NoError(t, queue.Add(server.DB, strconv.Itoa(index)))
	}
	var runCount atomic.Int32
	var workers sync.WaitGroup

	for range 4 {
		workers.Go(func() {
			assert.NoError(t, queue.RunDueJobs(t.Context(), server.DB, server.Clock.Now, func(context.Context, string) error {
				runCount.Add(1)
				return nil
			}))
		})
	}
	workers.Wait()

	assert.EqualValues(t, 30, runCount.Load())
}
