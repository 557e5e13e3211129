package workout_test

import (
	"context"
	"net"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/app"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

// startInstanceWithoutScan serves the same data with its own clock and task
// queue, so that only a task can apply a transition that no request has read.
func startInstanceWithoutScan(t *testing.T, server *apptest.Server) (*apptest.Server, *asynq.Inspector) {
	instance, cfg, dependencies := *server, server.Config, server.Dependencies
	instance.Clock = clockwork.NewFakeClockAt(server.Clock.Now())
	dependencies.Clock = instance.Clock
	cfg.RedisNamespace += "-tasks"
	instance.App = lo.Must(app.New(t.Context(), cfg, dependencies))
	instance.Jobs.AddScan("due sessions", func(context.Context) error { return nil })

	listener := lo.Must(new(net.ListenConfig).Listen(t.Context(), "tcp", cfg.ListenAddress))
	instance.URL = "http://" + listener.Addr().String()
	inspector := asynq.NewInspector(lo.Must(asynq.ParseRedisURI(cfg.RedisURL)))
	stopped := make(chan error, 1)
	go func() { stopped <- instance.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		assert.NoError(t, <-stopped)
		assert.NoError(t, instance.Close())
		assert.NoError(t, inspector.DeleteQueue(cfg.RedisNamespace, true))
		assert.NoError(t, inspector.Close())
	})
	return &instance, inspector
}

func TestTaskAppliesADeadlineWithoutAScanOrARead(t *testing.T) {
	league := createLeague(t, 3)
	instance, inspector := startInstanceWithoutScan(t, league.Server)
	queue := instance.Config.RedisNamespace
	member := &apptest.Client{Token: league.Member.Token, Server: instance}

	beforeStart := time.Now()
	session := member.StartSession(league)
	var task *asynq.TaskInfo
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		tasks, err := inspector.ListScheduledTasks(queue)
		require.NoError(t, err)
		task, _ = lo.Find(tasks, func(task *asynq.TaskInfo) bool { return task.Type == "workout:settle" })
		require.NotNil(t, task)
	}, pollTimeout, pollInterval)
	assert.WithinRange(t, task.NextProcessAt, beforeStart.Add(30*time.Minute), time.Now().Add(30*time.Minute+time.Second))

	instance.SetTime(session.RequestWindowEndsAt)
	require.NoError(t, inspector.RunTask(queue, task.ID))

	assert.Eventually(t, func() bool {
		return len(listEvents(t, league, model.EventSessionUnchallenged)) == 1
	}, pollTimeout, pollInterval)
}
