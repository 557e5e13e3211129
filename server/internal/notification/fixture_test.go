package notification_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/dev/pushlog"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/push"
)

const (
	waitTimeout  = 30 * time.Second
	waitInterval = 5 * time.Millisecond
)

var errUnavailable = errors.New("push service is unavailable")

// fixture is a league whose owner (Maya) and member (Jonas) each have a device.
type fixture struct {
	apptest.League
	ownerToken  string
	memberToken string

	t         *testing.T
	log       pushlog.Log
	intercept atomic.Pointer[func(context.Context, push.Message) error]
}

func newFixture(t *testing.T, options ...apptest.Option) *fixture {
	t.Helper()
	f := &fixture{t: t}
	f.failSends(nil)
	useSender := func(setup *apptest.Setup) { setup.Dependencies.PushSender = f }
	f.League = apptest.NewServer(t, append(options, useSender)...).CreateLeague()
	f.ownerToken, f.memberToken = f.Owner.RegisterDevice(), f.Member.RegisterDevice()
	return f
}

func (f *fixture) Send(ctx context.Context, message push.Message) error {
	if err := (*f.intercept.Load())(ctx, message); err != nil {
		return err
	}
	return f.log.Send(ctx, message)
}

// interceptSends records a later message only if intercept returns nil for it.
func (f *fixture) interceptSends(intercept func(context.Context, push.Message) error) {
	f.intercept.Store(&intercept)
}

// failSends makes every later send return err, which may be nil.
func (f *fixture) failSends(err error) {
	f.interceptSends(func(context.Context, push.Message) error { return err })
}

// waitUntilIdle returns once every event has been dispatched and every due push attempted.
func (f *fixture) waitUntilIdle() {
	f.t.Helper()
	require.Eventually(f.t, func() bool {
		var isIdle bool
		err := errors.Join(f.Server.Jobs.RunScans(f.t.Context()), f.Server.DB.Raw(`SELECT
			NOT EXISTS (SELECT FROM push_batches WHERE leased OR due_at <= ?) AND
			NOT EXISTS (SELECT FROM leagues LEFT JOIN notification_cursors ON league_id = id
				WHERE sequence IS DISTINCT FROM last_sequence)`, f.Server.Clock.Now()).Scan(&isIdle).Error)
		return err == nil && isIdle
	}, waitTimeout, waitInterval)
}

// advanceClock lets the pushes that are due finish first, so that none outlives its lease.
func (f *fixture) advanceClock(duration time.Duration) {
	f.t.Helper()
	f.waitUntilIdle()
	f.Server.Clock.Advance(duration)
}

// listPushes returns what has been sent to client once the server is idle.
func (f *fixture) listPushes(client *apptest.Client) []push.Message {
	f.t.Helper()
	f.waitUntilIdle()
	return lo.Filter(f.log.ListMessages(), func(message push.Message, _ int) bool { return message.UserID == client.ID })
}

func (f *fixture) listPushed(client *apptest.Client) []api.Notification {
	f.t.Helper()
	return lo.Map(f.listPushes(client), func(message push.Message, _ int) api.Notification { return message.Notification })
}

func (f *fixture) listPushedTokens(client *apptest.Client) []string {
	f.t.Helper()
	return lo.Map(f.listPushes(client), func(message push.Message, _ int) string { return message.DeviceToken })
}

// requestSelfie has the owner ask for the selfie of the member's new workout.
func (f *fixture) requestSelfie() api.SelfieRequest {
	f.t.Helper()
	return f.Owner.RequestSelfie(f.Member.StartSession(f.League))
}

func listTypes(notifications []api.Notification) []api.NotificationType {
	return lo.Map(notifications, func(item api.Notification, _ int) api.NotificationType { return item.Type })
}

func listBodies(notifications []api.Notification) []string {
	return lo.Map(notifications, func(item api.Notification, _ int) string { return item.Body })
}
