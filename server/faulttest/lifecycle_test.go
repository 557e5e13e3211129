package faulttest

import (
	"io/fs"
	"net"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/internal/apptest"
	"sweatproof/server/migrations"
)

func TestServerRefusesToStartWithAShortSecret(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.environment["TOKEN_SECRET"] = "short"

	server := d.runServer("serve")

	assert.Equal(t, 1, server.waitForExit())
	assert.Contains(t, server.getOutput(), "TOKEN_SECRET")
}

func TestServerRefusesToStartWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.environment["DATABASE_URL"] = "postgres://maya:hunter2@/sweatproof?host=" + createTestDirectory(t)

	server := d.runServer("serve")

	assert.Equal(t, 1, server.waitForExit())
	assert.Contains(t, server.getOutput(), "DATABASE_URL")
	assert.NotContains(t, server.getOutput(), "hunter2")
}

func TestInstancesThatStartTogetherMigrateOnce(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	// An uncommitted table of the same name blocks the first migration until the second instance waits.
	blocker := lo.Must(d.connectToDatabase().Begin(t.Context()))
	lo.Must(blocker.Exec(t.Context(), "CREATE TABLE users ()"))
	connection := d.connectToDatabase()
	const activity = "pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid() AND "

	first, second := d.runServer("serve"), d.runServer("serve")
	waitUntil(t, "one instance migrates and the other waits", func() bool {
		return d.countRows(connection, activity+"wait_event_type = 'Lock'") == 1 &&
			d.countRows(connection, activity+"query LIKE '%pg_try_advisory_lock%'") >= 1
	})
	lo.Must0(blocker.Rollback(t.Context()))

	d.addInstance(first)
	d.addInstance(second)
	assert.Len(t, lo.Must(fs.Glob(migrations.Files, "*.sql")), d.countRows(connection, "goose_db_version WHERE version_id > 0"))
}

func TestMigrateCommandNeedsOnlyTheDatabase(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.environment = lo.PickByKeys(d.environment, []string{"DATABASE_URL"})

	assert.Zero(t, d.runServer("migrate").waitForExit())

	assert.Zero(t, d.countRows(d.connectToDatabase(), "messages"))
}

func TestShutdownFinishesARequestBeforeItClosesTheSockets(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	server := d.startInstance()
	check := startSelfieCheck(d)
	socket := check.league.Owner.OpenSocket()
	finishUpload := check.startUpload()

	server.sendSignal(syscall.SIGTERM)
	waitUntil(t, "the server refuses connections", func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.address)
		return err != nil || connection.Close() != nil
	})
	response := lo.Must(finishUpload())

	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForClose())
	assert.Zero(t, server.waitForExit())
	d.startInstance()
	check.assertOneSelfie(response)
}

func TestInstanceIsReplacedUnderLoad(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	replaced := d.startInstance()
	l := startLoad(d)

	d.startInstance()
	replaced.sendSignal(syscall.SIGTERM)

	assert.Zero(t, replaced.waitForExit())
	l.stopAndVerify()
}

func TestMetricsAreServedOnTheirOwnAddressOnly(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, sharedPostgres)
	d.environment["METRICS_ADDRESS"] = "127.0.0.1:0"
	metricsURL := "http://" + d.waitForAddress(d.startInstance().process, "METRICS_ADDRESS")

	response := apptest.NewRemoteServer(t, metricsURL, nil, time.Now()).NewAnonymousClient().Get("/metrics")

	assert.Contains(t, string(response.Body), "\nsweatproof_redis_up 1\n")
	d.api.NewAnonymousClient().Get("/metrics").RequireNotFound()
}
