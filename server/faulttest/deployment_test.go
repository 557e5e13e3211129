package faulttest

import (
	"context"
	"io"
	"log"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/apptest"
)

// deployment is a load balancer over server processes that share a database,
// a Redis server and an image directory.
type deployment struct {
	// api creates clients that call the load balancer.
	api            *apptest.Server
	environment    map[string]string
	redis          *redisServer
	imageDirectory string
	t              *testing.T

	mutex        sync.Mutex
	instances    []*instance
	indexByToken map[string]int
}

type instance struct {
	*process
	address string
}

// newDeployment has an empty database and no instance yet.
func newDeployment(t *testing.T, postgres *postgresCluster) *deployment {
	d := &deployment{redis: startRedis(t), imageDirectory: createTestDirectory(t), t: t, indexByToken: map[string]int{}}
	balancer := httptest.NewServer(&httputil.ReverseProxy{
		Rewrite:      d.routeRequest,
		Transport:    &http.Transport{DisableKeepAlives: true, ExpectContinueTimeout: waitTimeout},
		ErrorLog:     log.New(io.Discard, "", 0),
		ErrorHandler: func(http.ResponseWriter, *http.Request, error) { panic(http.ErrAbortHandler) },
	})
	t.Cleanup(balancer.Close)
	issuer := apptest.NewIssuer(t)
	d.api = apptest.NewRemoteServer(t, balancer.URL, issuer, time.Now())
	d.environment = lo.Assign(apptest.NewBaseEnvironment(issuer.URL), map[string]string{
		"DATABASE_URL": postgres.createDatabase(t),
		"REDIS_URL":    "unix://" + d.redis.socketPath,
		"STORAGE_URL":  "file://" + d.imageDirectory,
		"GORACE":       "atexit_sleep_ms=0",
	})
	return d
}

// routeRequest assigns users to the running instances in turn, and keeps each on theirs.
func (d *deployment) routeRequest(request *httputil.ProxyRequest) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	token := request.In.Header.Get("Authorization")
	if token != "" && !lo.HasKey(d.indexByToken, token) {
		d.indexByToken[token] = len(d.indexByToken)
	}
	if running := lo.Filter(d.instances, func(i *instance, _ int) bool { return i.isRunning() }); len(running) > 0 {
		request.Out.URL.Scheme, request.Out.URL.Host = "http", running[d.indexByToken[token]%len(running)].address
	}
}

// startInstance runs the production binary.
func (d *deployment) startInstance() *instance {
	return d.addInstance(d.runServer("serve"))
}

// startInstanceAt runs a server whose clock stands at now.
func (d *deployment) startInstanceAt(now time.Time) *instance {
	d.api.Clock.Advance(d.api.Clock.Until(now))
	command := exec.CommandContext(context.Background(), lo.Must(os.Executable()))
	command.Env = []string{fixedTimeVariable + "=" + now.Format(time.RFC3339Nano)}
	return d.addInstance(d.runCommand(command))
}

func (d *deployment) runServer(subcommand string) *process {
	return d.runCommand(newUnprivilegedCommand(serverBinaryPath, subcommand))
}

func (d *deployment) runCommand(command *exec.Cmd) *process {
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	started, err := startProcess(command)
	require.NoError(d.t, err)
	d.t.Cleanup(func() {
		started.stop(syscall.SIGKILL)
		output := started.getOutput()
		assert.False(d.t, strings.Contains(output, "DATA RACE"), "the server has a data race")
		assert.False(d.t, strings.Contains(output, `"status":500`), "the server answered 500")
		if d.t.Failed() {
			problems := lo.Reject(strings.Split(output, "\n"), func(line string, _ int) bool { return strings.Contains(line, `"level":"INFO"`) })
			d.t.Log(strings.Join(problems, "\n"))
		}
	})
	return started
}

// addInstance waits until server listens, and puts it behind the load balancer.
func (d *deployment) addInstance(server *process) *instance {
	added := &instance{process: server, address: d.waitForAddress(server, "LISTEN_ADDRESS")}
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.instances = append(d.instances, added)
	return added
}

func (d *deployment) waitForAddress(server *process, variable string) string {
	pattern := regexp.MustCompile(`"variable":"` + variable + `","address":"(.+?)"`)
	require.NoError(d.t, server.waitUntilReady(func() bool { return pattern.MatchString(server.getOutput()) }))
	return pattern.FindStringSubmatch(server.getOutput())[1]
}

func (d *deployment) connectToDatabase() *pgx.Conn {
	connection, err := pgx.Connect(d.t.Context(), d.environment["DATABASE_URL"])
	require.NoError(d.t, err)
	d.t.Cleanup(func() { assert.NoError(d.t, connection.Close(context.Background())) })
	return connection
}

// countRows takes the text of a query after FROM. Unlike a request, it applies no due transition.
func (d *deployment) countRows(connection *pgx.Conn, source string) (rowCount int) {
	require.NoError(d.t, connection.QueryRow(d.t.Context(), "SELECT count(*) FROM "+source).Scan(&rowCount))
	return rowCount
}

// countImageFiles counts an image and its thumbnail as two.
func (d *deployment) countImageFiles() int {
	return len(lo.Must(filepath.Glob(filepath.Join(d.imageDirectory, "*.jpg"))))
}
