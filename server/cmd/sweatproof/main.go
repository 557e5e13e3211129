// Command sweatproof is the production server.
//
//	sweatproof serve     apply pending migrations, then serve the API
//	sweatproof migrate   apply pending migrations and exit
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	redislogging "github.com/redis/go-redis/v9/logging"
	_ "gocloud.dev/blob/s3blob" // Registers s3:// for STORAGE_URL.

	"sweatproof/server/internal/app"
	"sweatproof/server/internal/config"
	"sweatproof/server/internal/database"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	slog.SetDefault(logger)
	// go-redis would print a line of plain text for every failed connection attempt.
	redislogging.Disable()
	if err := runCommand(os.Args[1:], logger); err != nil {
		logger.Error("exiting", "error", err)
		os.Exit(1)
	}
}

func runCommand(args []string, logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// With the default handlers restored, a second signal ends a shutdown at once.
	context.AfterFunc(ctx, stop)
	switch {
	case slices.Equal(args, []string{"serve"}):
		return serveAPI(ctx, logger)
	case slices.Equal(args, []string{"migrate"}):
		return migrateDatabase(ctx)
	default:
		return errors.New("usage: sweatproof serve | sweatproof migrate")
	}
}

func serveAPI(ctx context.Context, logger *slog.Logger) error {
	cfg, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	server, err := app.New(ctx, cfg, app.Dependencies{Clock: clockwork.NewRealClock(), Logger: logger})
	if err != nil {
		return err
	}
	// Refusing to start would turn a Redis outage into an API outage at the next deployment.
	if err := server.PingRedis(ctx); err != nil {
		logger.WarnContext(ctx, "starting without Redis", "error", err)
	}
	return errors.Join(server.ListenAndServe(ctx), server.Close())
}

func migrateDatabase(ctx context.Context) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	db, err := database.Open(databaseURL, 2)
	if err != nil {
		return err
	}
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, pool), pool.Close())
}
