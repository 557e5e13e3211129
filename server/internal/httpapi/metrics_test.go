package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/apptest"
)

func scrapeMetrics(t *testing.T, server *apptest.Server) string {
	recorder := httptest.NewRecorder()
	promhttp.HandlerFor(server.Metrics, promhttp.HandlerOpts{}).
		ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))
	require.Equal(t, http.StatusOK, recorder.Code, recorder.Body.String())
	return recorder.Body.String()
}

func TestRequestsAreCountedByRoutePattern(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Member.SendMessage(league, "Hi")
	league.Member.Get("/first")
	league.Member.Send("PURGE", "/second", nil)

	metrics := scrapeMetrics(t, league.Server)
	assert.Contains(t, metrics, `request_duration_seconds_count{route="POST /leagues/:leagueId/messages",status="201"} 1`+"\n")
	assert.Contains(t, metrics, `request_duration_seconds_count{route="unmatched",status="404"} 2`+"\n")
}

func TestEventsAreCountedByType(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Member.SendMessage(league, "Hi")
	league.Owner.SendMessage(league, "Hello")

	assert.Contains(t, scrapeMetrics(t, league.Server), `sweatproof_events_total{type="message.new"} 2`+"\n")
}

func TestOpenSocketsAreCounted(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.OpenSocket()
	league.Member.OpenSocket()

	assert.Contains(t, scrapeMetrics(t, league.Server), "\nsweatproof_open_sockets 2\n")
}

func TestWorkThatNoScanCompletesIsReportedAsDue(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	require.NoError(t, server.DB.Exec(`INSERT INTO outbox_jobs (id, kind, payload, attempt_count, due_at)
		VALUES (gen_random_uuid(), 'unknown', '{}', 0, 'epoch'), (gen_random_uuid(), 'unknown', '{}', 0, 'infinity')`).Error)

	metrics := scrapeMetrics(t, server)
	assert.Contains(t, metrics, `sweatproof_due_rows{table="outbox_jobs"} 1`+"\n")
	assert.NotRegexp(t, `sweatproof_due_rows\S+ NaN`, metrics)
}

func TestRedisOutageShowsInTheMetricsAndNotInReadiness(t *testing.T) {
	t.Parallel()
	proxy := apptest.NewRedisProxy(t)
	server := apptest.NewServer(t, proxy.Option)

	proxy.Disconnect()
	defer proxy.Resume()

	assert.Contains(t, scrapeMetrics(t, server), "\nsweatproof_redis_up 0\n")
	server.NewAnonymousClient().Get("/health/ready").RequireSuccess()
}
