// Package apptest runs the whole server for tests, on real PostgreSQL and Redis
// with a fake clock, and checks every response against openapi.yaml.
package apptest

import (
	"context"
	"log/slog"
	"net"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/app"
	"sweatproof/server/internal/config"
)

// StartTime is the fake clock's first reading, a Monday.
var StartTime = time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)

// Server is a running instance with its own data.
type Server struct {
	*app.App
	URL    string
	Clock  *clockwork.FakeClock
	Issuer *Issuer

	t testing.TB
}

// Setup is what an Option may change before the server starts.
type Setup struct {
	Environment  map[string]string
	Dependencies app.Dependencies
	Issuer       *Issuer
}

// Option customizes a server.
type Option func(setup *Setup)

// NewServer starts a server, with its workers, that stops after the test.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	clock := clockwork.NewFakeClockAt(StartTime)
	issuer := NewIssuer(t)
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	setup := Setup{
		Environment:  NewEnvironment(t, issuer.URL),
		Dependencies: app.Dependencies{Clock: clock, Logger: logger},
		Issuer:       issuer,
	}
	for _, option := range options {
		option(&setup)
	}
	cfg, err := config.Load(setup.Environment)
	require.NoError(t, err)
	server := &Server{Clock: clock, Issuer: issuer, t: t}
	server.start(cfg, setup.Dependencies)
	return server
}

// NewRemoteServer creates clients of a server in another process. It has no
// App, and its Clock does not affect that process.
func NewRemoteServer(t testing.TB, serverURL string, issuer *Issuer, now time.Time) *Server {
	return &Server{URL: serverURL, Clock: clockwork.NewFakeClockAt(now), Issuer: issuer, t: t}
}

// NewInstance starts a second instance over the same data, Redis namespace and clock.
func (s *Server) NewInstance() *Server {
	s.t.Helper()
	instance := *s
	instance.start(s.Config, s.Dependencies)
	return &instance
}

// RunDueWork does at once what the periodic scans would do next.
func (s *Server) RunDueWork() {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunScans(s.t.Context()))
}

// SetTime moves the clock forward to instant.
func (s *Server) SetTime(instant time.Time) {
	s.Clock.Advance(s.Clock.Until(instant))
}

// ListImageFiles returns the names of the stored JPEG files.
func (s *Server) ListImageFiles() []string {
	s.t.Helper()
	entries, err := os.ReadDir(strings.TrimPrefix(s.Config.StorageURL, "file://"))
	require.NoError(s.t, err)
	return lo.FilterMap(entries, func(entry os.DirEntry, _ int) (string, bool) {
		return entry.Name(), strings.HasSuffix(entry.Name(), ".jpg")
	})
}

func (s *Server) start(cfg config.Config, dependencies app.Dependencies) {
	t := s.t
	t.Helper()
	application, err := app.New(t.Context(), cfg, dependencies)
	require.NoError(t, err)
	require.NoError(t, application.PingRedis(t.Context()))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", cfg.ListenAddress)
	require.NoError(t, err)
	s.App, s.URL = application, "http://"+listener.Addr().String()

	ctx, stop := context.WithCancel(context.Background())
	stopped := make(chan error, 1)
	go func() { stopped <- application.Serve(ctx, listener) }()
	t.Cleanup(func() {
		stop()
		require.NoError(t, <-stopped)
		require.NoError(t, application.Close())
	})
}
