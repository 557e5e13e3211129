// Package faulttest kills and restarts the server, PostgreSQL and Redis while
// clients are connected. It starts its own processes and uses no running service.
package faulttest

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/exec"
	"path/filepath"
	"runtime/debug"
	"slices"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/app"
	"sweatproof/server/internal/config"
)

const (
	// waitTimeout covers a heartbeat interval on a slow machine.
	waitTimeout  = 90 * time.Second
	pollInterval = 20 * time.Millisecond
	// fixedTimeVariable turns the test binary into a server whose clock stands still.
	fixedTimeVariable = "FAULTTEST_FIXED_TIME"
)

var (
	serverBinaryPath string
	// sharedPostgres serves the tests that do not stop PostgreSQL.
	sharedPostgres *postgresCluster
)

func TestMain(m *testing.M) {
	var err error
	if fixedTime := os.Getenv(fixedTimeVariable); fixedTime != "" {
		err = serveAtFixedTime(lo.Must(time.Parse(time.RFC3339Nano, fixedTime)))
	} else {
		err = runTests(m)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) error {
	directory, err := createDirectory()
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	serverBinaryPath = filepath.Join(directory, "sweatproof")
	if err := buildServer(); err != nil {
		return err
	}
	if sharedPostgres, err = createPostgresCluster(directory); err != nil {
		return err
	}
	defer sharedPostgres.stop(immediateShutdown)
	m.Run()
	return nil
}

// buildServer uses the race detector if this binary does, which also reuses its compiled packages.
func buildServer() error {
	hasRaceDetector := slices.Contains(lo.Must(debug.ReadBuildInfo()).Settings, debug.BuildSetting{Key: "-race", Value: "true"})
	build := exec.CommandContext(context.Background(), "go", "build", fmt.Sprint("-race=", hasRaceDetector),
		"-buildvcs=false", "-ldflags=-w", "-o", serverBinaryPath, "../cmd/sweatproof")
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build the server: %w\n%s", err, output)
	}
	return os.Chmod(serverBinaryPath, 0o755)
}

func serveAtFixedTime(now time.Time) error {
	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies := app.Dependencies{Clock: clockwork.NewFakeClockAt(now), Logger: slog.New(slog.NewJSONHandler(os.Stderr, nil))}
	server, err := app.New(context.Background(), cfg, dependencies)
	if err != nil {
		return err
	}
	return errors.Join(server.ListenAndServe(context.Background()), server.Close())
}

// pollUntil reports whether condition became true within waitTimeout.
func pollUntil(condition func() bool) bool {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for deadline := time.Now().Add(waitTimeout); time.Now().Before(deadline); <-ticker.C {
		if condition() {
			return true
		}
	}
	return false
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.True(t, pollUntil(condition), "timeout while waiting until %s", description)
}
