package faulttest

import (
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func TestOneOfTwoInstancesIsKilledUnderLoad(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	killed := d.startInstance()
	d.startInstance()
	l := startLoad(d)

	killed.stop(syscall.SIGKILL)

	l.stopAndVerify()
	assert.Equal(t, 2, l.countFailedSenders(), "only the killed instance's members notice")
}

func TestInstanceIsKilledBetweenCommitAndPublish(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	ownersInstance := d.startInstance()
	d.startInstance()
	league := d.api.CreateLeague()
	replicas := startReplicas(t, league, league.Owner, league.Member)
	league.Owner.SendMessage(league, "before")
	assertReplicasEqualFreshSnapshots(t, replicas)
	require.NoError(t, d.redis.client.Do(t.Context(), "CLIENT", "PAUSE", waitTimeout.Milliseconds(), "WRITE").Err())
	input := apptest.NewMessageInput("unpublished")
	committed := league.Owner.CreateMessage(league, input)
	waitUntil(t, "the publish is blocked", func() bool { return d.redis.hasBlockedPublish(t) })

	ownersInstance.stop(syscall.SIGKILL)
	require.NoError(t, d.redis.client.Do(t.Context(), "CLIENT", "UNPAUSE").Err())

	assert.Equal(t, committed, league.Owner.CreateMessage(league, input))
	league.Owner.SendMessage(league, "after")
	assertReplicasEqualFreshSnapshots(t, replicas)
	assert.Equal(t, []string{"before", "unpublished", "after"}, apptest.ListTexts(replicas[1].getState().Messages))
}

func TestServerIsDownAcrossADeadline(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	server := d.startInstanceAt(apptest.StartTime)
	league := d.api.CreateLeague()
	request := league.Owner.RequestSelfie(league.Member.StartSession(league))
	replicas := startReplicas(t, league, league.Owner, league.Member)

	server.stop(syscall.SIGKILL)
	d.startInstanceAt(request.DeadlineAt.Add(time.Hour))

	assertReplicasEqualFreshSnapshots(t, replicas)
	assert.Equal(t, api.SessionStateMissed, replicas[1].getState().Dashboard.Days[0].Sessions[0].State)
	var missedAt []time.Time
	require.NoError(t, d.connectToDatabase().
		QueryRow(t.Context(), "SELECT array_agg(created_at) FROM league_events WHERE type = 'session.missed'").Scan(&missedAt))
	require.Len(t, missedAt, 1)
	assert.WithinDuration(t, request.DeadlineAt, missedAt[0], 0)
}

func TestServerIsDownAcrossAWeekBoundary(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	weekEndsAt := time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)
	server := d.startInstanceAt(weekEndsAt.Add(-10 * time.Minute))
	league := d.api.CreateLeague()
	league.Owner.Patch(league.FormatPath(""), api.LeagueUpdate{WeeklyGoal: new(1)}).RequireSuccess()
	session := league.Member.StartSession(league)
	replicas := startReplicas(t, league, league.Owner, league.Member)

	server.stop(syscall.SIGKILL)
	d.startInstanceAt(weekEndsAt.Add(8 * time.Hour))

	assertReplicasEqualFreshSnapshots(t, replicas)
	previousWeek := apptest.Decode[api.WeekResults](league.Member.Get(league.FormatPath("/weeks/" + session.WeekKey)))
	assert.Equal(t, api.Progress{Count: 1, Goal: 1, GoalMet: true}, previousWeek.Progress)
	dashboard := replicas[1].getState().Dashboard
	assert.Equal(t, api.Progress{Goal: 1}, dashboard.Progress)
	assert.Equal(t, 1, dashboard.Streak)
	assert.Equal(t, 1, d.countRows(d.connectToDatabase(), "league_events WHERE type = 'goal.met'"))
}
