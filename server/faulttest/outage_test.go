package faulttest

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
)

func TestRedisIsStoppedAndRestartedUnderLoad(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.startInstance()
	d.startInstance()
	l := startLoad(d)

	d.redis.stop(syscall.SIGKILL)
	l.waitForProgress()
	d.redis.start(t)

	l.stopAndVerify()
	assert.Zero(t, l.countFailedSenders())
}

func TestRedisIsFlushedUnderLoad(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.startInstance()
	d.startInstance()
	l := startLoad(d)

	require.NoError(t, d.redis.client.FlushAll(t.Context()).Err())

	l.stopAndVerify()
	assert.Zero(t, l.countFailedSenders())
}

func TestDeadlineIsAppliedAfterItsTaskWasFlushed(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.startInstance()
	league := d.api.CreateLeague()
	league.Member.StartSession(league)
	replicas := startReplicas(t, league, league.Owner, league.Member)
	waitUntil(t, "the task is scheduled", func() bool { return d.redis.client.ZCard(t.Context(), "asynq:{sweatproof}:scheduled").Val() > 0 })
	connection := d.connectToDatabase()

	require.NoError(t, d.redis.client.FlushAll(t.Context()).Err())
	_, err := connection.Exec(t.Context(), "UPDATE sessions SET request_window_ends_at = started_at, due_at = started_at")
	require.NoError(t, err)

	waitUntil(t, "the session is unchallenged", func() bool { return d.countRows(connection, "sessions WHERE state = 'unchallenged'") == 1 })
	assertReplicasEqualFreshSnapshots(t, replicas)
}

func TestInstancesStartWithoutRedisAndUseItOnceItIsUp(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.redis.stop(syscall.SIGKILL)
	first, second := d.runServer("serve"), d.runServer("serve")
	d.addInstance(first)
	d.addInstance(second)
	d.api.NewAnonymousClient().Get("/health/ready").RequireSuccess()
	l := startLoad(d)

	d.redis.start(t)

	const channel = "sweatproof:deliveries"
	waitUntil(t, "both instances have subscribed", func() bool { return d.redis.client.PubSubNumSub(t.Context(), channel).Val()[channel] == 2 })
	l.stopAndVerify()
	assert.Contains(t, first.getOutput(), "connect to REDIS_URL")
}

func TestPostgreSQLIsRestartedUnderLoad(t *testing.T) {
	t.Parallel()
	for mode, signal := range map[string]syscall.Signal{"shutdown": fastShutdown, "crash": immediateShutdown} {
		t.Run(mode, func(t *testing.T) {
			t.Parallel()
			postgres := startPrivatePostgres(t)
			d := newDeployment(t, postgres)
			d.startInstance()
			d.startInstance()
			l := startLoad(d)

			postgres.stop(signal)
			waitUntil(t, "every member has met the outage", func() bool { return l.countFailedSenders() == len(l.senders) })
			require.NoError(t, postgres.start())

			l.stopAndVerify()
		})
	}
}

func TestInstanceWithoutPostgreSQLIsLiveButNotReady(t *testing.T) {
	t.Parallel()
	postgres := startPrivatePostgres(t)
	d := newDeployment(t, postgres)
	d.startInstance()
	client := d.api.CreateUser("Maya")

	postgres.stop(fastShutdown)

	client.Get("/health/live").RequireSuccess()
	client.Get("/health/ready").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	client.Get("/me").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	require.NoError(t, postgres.start())
	client.Get("/health/ready").RequireSuccess()
}
