package notification_test

import (
	"bytes"
	"context"
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/app"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/push"
)

func TestEveryRouteCarriesTheSameNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.Member.OpenSocket()

	f.requestSelfie()

	frame := socket.WaitForFrame("notification")
	assert.Equal(t, []api.Notification{frame.Notification}, f.Member.ListNotifications())
	assert.Equal(t, frame.Notification.ID, f.listPushed(f.Member)[0].ID)
}

func TestSocketsAreNotifiedWithoutAPushService(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Member.RegisterDevice()
	socket := league.Member.OpenSocket()

	league.Owner.SendMessage(league, "Hello")

	assert.Equal(t, "Hello", socket.WaitForFrame("notification").Notification.Body)
}

func TestAMissingKeyIsLoggedOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	var output bytes.Buffer

	instance, err := app.New(t.Context(), server.Config, app.Dependencies{Clock: server.Clock, Logger: slog.New(slog.NewTextHandler(&output, nil))})

	require.NoError(t, err)
	require.NoError(t, instance.Close())
	assert.Equal(t, 1, strings.Count(output.String(), "APNS_KEY_FILE is not set"))
}

func TestTwoInstancesPushEachMessageOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	servers := []*apptest.Server{f.Server, f.Server.NewInstance()}

	apptest.SendConcurrently(10, func(index int) apptest.Response {
		server := servers[index%2]
		response := f.Owner.UseInstance(server).PostMessage(f.League, apptest.NewMessageInput("Hello"))
		assert.NoError(t, server.Jobs.RunScans(t.Context()))
		return response
	})

	pushed := f.listPushed(f.Member)
	assert.Len(t, pushed, 10)
	assert.Len(t, lo.UniqMap(pushed, func(item api.Notification, _ int) string { return item.ID }), 10)
}

func TestAChatBurstAlertsForItsNewestMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.InsertMessages(f.Owner.ID, 15)

	assert.Equal(t, strings.Fields("m6 m7 m8 m9 m10 m11 m12 m13 m14 m15"), listBodies(f.listPushed(f.Member)))
}

func TestOnlyWhatStillMattersGoesOutAfterASenderOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.failSends(errUnavailable)
	f.Member.MarkRead(f.League, f.Owner.SendMessage(f.League, "read").Sequence)
	deleted := f.Owner.SendMessage(f.League, "deleted")
	f.Owner.SendMessage(f.League, "kept")
	f.requestSelfie()
	require.Empty(t, f.listPushed(f.Member))
	f.Owner.DeleteMessage(deleted).RequireSuccess()

	f.failSends(nil)
	f.advanceClock(2 * time.Minute)

	assert.ElementsMatch(t, []string{"kept", "Send a selfie within 13 minutes so your workout counts in Dawn Patrol."},
		listBodies(f.listPushed(f.Member)))
}

func TestRetriesBackOffAndEndAtTheDeadline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var attemptCount atomic.Int32
	f.interceptSends(func(context.Context, push.Message) error {
		attemptCount.Add(1)
		return errUnavailable
	})
	f.Owner.StartSession(f.League)
	var attemptCounts []int32

	for _, seconds := range []time.Duration{4, 1, 9, 1, 1800, 3600} {
		f.advanceClock(seconds * time.Second)
		f.waitUntilIdle()
		attemptCounts = append(attemptCounts, attemptCount.Load())
	}

	assert.Equal(t, []int32{1, 2, 2, 3, 3, 3}, attemptCounts)
}

func TestARejectedPushIsNotRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.failSends(push.ErrRejected)
	f.Owner.SendMessage(f.League, "Hello")
	f.waitUntilIdle()

	f.failSends(nil)
	f.advanceClock(time.Hour)

	assert.Empty(t, f.listPushed(f.Member))
}

func TestARetryGoesOnlyToTheDeviceThatFailed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.interceptSends(func(_ context.Context, message push.Message) error {
		return lo.Ternary(message.DeviceToken == f.memberToken, errUnavailable, nil)
	})
	f.AddMember("Sam").SendMessage(f.League, "Hello")
	require.Len(t, f.listPushed(f.Owner), 1)

	f.failSends(nil)
	f.advanceClock(time.Minute)

	assert.Len(t, f.listPushed(f.Member), 1)
	assert.Len(t, f.listPushed(f.Owner), 1)
}

// hangFirstSend blocks the next send until the server stops, and returns once it has begun.
func (f *fixture) hangFirstSend() {
	started := make(chan struct{})
	var hasStarted atomic.Bool
	f.interceptSends(func(ctx context.Context, _ push.Message) error {
		if !hasStarted.Swap(true) {
			close(started)
			<-ctx.Done()
		}
		return ctx.Err()
	})
	f.Owner.SendMessage(f.League, "first")
	<-started
}

func (f *fixture) waitForPush(expectedBody string) {
	require.Eventually(f.t, func() bool {
		return lo.SomeBy(f.log.ListMessages(), func(message push.Message) bool { return message.Notification.Body == expectedBody })
	}, waitTimeout, waitInterval)
}

func TestAHangingSendDoesNotStallTheLeague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.hangFirstSend()

	f.Owner.SendMessage(f.League, "second")

	f.waitForPush("second")
}

func TestAnUnfinishedBatchIsSentWhenItsLeaseEnds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.hangFirstSend()

	f.Server.Clock.Advance(time.Minute)

	f.waitForPush("first")
}

func TestNotificationsGoOutWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	proxy := apptest.NewRedisProxy(t)
	f := newFixture(t, proxy.Option)
	socket := f.Member.OpenSocket()
	proxy.Disconnect()

	f.requestSelfie()

	socket.WaitForFrame("request.created")
	f.waitForPush(socket.WaitForFrame("notification").Notification.Body)
}
