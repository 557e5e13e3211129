// Package app wires the server together, for production, development and tests alike.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"sweatproof/server/internal/account"
	"sweatproof/server/internal/config"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/httpapi"
	"sweatproof/server/internal/jobs"
	"sweatproof/server/internal/league"
	"sweatproof/server/internal/mail"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/push"
	"sweatproof/server/internal/ratelimit"
	"sweatproof/server/internal/realtime"
	"sweatproof/server/internal/view"
	"sweatproof/server/internal/workout"
)

// Dependencies are the parts that development and tests replace.
type Dependencies struct {
	Clock  clockwork.Clock
	Logger *slog.Logger
	// PushSender and MailSender default to the senders that the Config describes.
	PushSender push.Sender
	MailSender mail.Sender
}

// App is one instance of the server.
type App struct {
	Dependencies
	Config config.Config
	DB     *gorm.DB
	// Engine holds every route. An entry point may add more before Serve.
	Engine *gin.Engine
	Jobs   *jobs.Runner
	// Metrics is served on Config.MetricsAddress.
	Metrics *prometheus.Registry

	redis    *redis.Client
	log      *event.Log
	limiter  *ratelimit.WriteLimiter
	images   *media.Store
	accounts *account.Service
	leagues  *league.Service
	workouts *workout.Service
	reader   *view.Reader
	hub      *realtime.Hub
	handlers httpapi.Handlers
	// workers run beside the HTTP server until their context is canceled.
	workers []func(ctx context.Context) error
	closers []func() error
}

// New connects to PostgreSQL and the image storage, applies pending migrations,
// and builds the routes. It succeeds while Redis is down; see PingRedis.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	a := &App{Dependencies: dependencies, Config: cfg, Metrics: prometheus.NewRegistry()}
	steps := []func(context.Context) error{
		a.connect, a.wireCore, a.wireWorkouts, a.wireRealtime, a.wireNotifications, a.wirePrivacy, a.wireOperations,
	}
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return nil, errors.Join(err, a.Close())
		}
	}
	return a, nil
}

// ServeHTTP makes the App an http.Handler.
func (a *App) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	a.Engine.ServeHTTP(writer, request)
}

// PingRedis fails if Redis is unreachable.
func (a *App) PingRedis(ctx context.Context) error {
	if err := a.redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to REDIS_URL: %w", err)
	}
	return nil
}

// Close releases the connections that New opened.
func (a *App) Close() error {
	var failures []error
	for _, closeResource := range a.closers {
		failures = append(failures, closeResource())
	}
	return errors.Join(failures...)
}

func (a *App) connect(ctx context.Context) (err error) {
	if a.DB, err = database.Open(a.Config.DatabaseURL, a.Config.DatabaseConnections); err != nil {
		return err
	}
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	a.closers = append(a.closers, pool.Close)
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}

	redisOptions, err := redis.ParseURL(a.Config.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	a.redis = redis.NewClient(redisOptions)
	a.closers = append(a.closers, a.redis.Close)

	bucket, err := media.OpenBucket(ctx, a.Config.StorageURL)
	if err != nil {
		return fmt.Errorf("open STORAGE_URL: %w", err)
	}
	a.closers = append(a.closers, bucket.Close)
	a.images = media.NewStore(a.DB, bucket, a.Clock)
	return nil
}

func (a *App) wireCore(context.Context) (err error) {
	a.log = event.NewLog(a.DB, a.Clock)
	a.limiter = ratelimit.NewWriteLimiter(a.Clock)
	a.workouts = &workout.Service{DB: a.DB, Clock: a.Clock, Log: a.log, Images: a.images}
	a.leagues = &league.Service{DB: a.DB, Clock: a.Clock, Log: a.log}
	a.accounts = &account.Service{
		DB:          a.DB,
		Clock:       a.Clock,
		Log:         a.log,
		Images:      a.images,
		TokenSecret: []byte(a.Config.TokenSecret),
		Providers:   account.NewProviders(a.Config.Providers),
	}
	a.reader = &view.Reader{DB: a.DB, Clock: a.Clock, Workouts: a.workouts, PublicURL: a.Config.PublicURL}

	a.Jobs = jobs.NewRunner(a.redis, a.Config.RedisNamespace, a.Logger)
	a.workers = append(a.workers, a.Jobs.Run)
	a.Jobs.AddScan("file deletions", a.images.DeleteDueFiles)
	a.Jobs.AddScan("invite failures", a.leagues.DeleteExpiredInviteFailures)
	a.Jobs.AddScan("expired sign-ins", a.accounts.RevokeExpiredAuthSessions)

	a.handlers.AccountHandlers = httpapi.AccountHandlers{Config: a.Config, Accounts: a.accounts, Reader: a.reader}
	a.handlers.LeagueHandlers = httpapi.LeagueHandlers{Leagues: a.leagues, Reader: a.reader}
	a.handlers.ImageHandlers = httpapi.ImageHandlers{Images: a.images}
	if a.Engine, err = httpapi.NewEngine(a.Logger, a.Clock, a.Metrics, a.Config.TrustedProxies); err != nil {
		return err
	}
	return httpapi.RegisterOperations(a.Engine, &a.handlers, a.accounts, a.limiter)
}
