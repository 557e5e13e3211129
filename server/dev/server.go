package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"time"

	"sweatproof/server/dev/issuer"
	"sweatproof/server/dev/mailbox"
	"sweatproof/server/dev/pushlog"
	"sweatproof/server/dev/seed"
	"sweatproof/server/internal/app"
	"sweatproof/server/internal/model"
)

type devServer struct {
	app        *app.App
	clock      *adjustableClock
	issuer     *issuer.Issuer
	listener   net.Listener
	sentMail   mailbox.Mailbox
	sentPushes pushlog.Log
}

// newDevServer starts the issuer and prepares the App and its data.
func newDevServer(ctx context.Context, s settings) (*devServer, error) {
	listener, serverURL, err := listen(ctx, s.Host, s.Port)
	if err != nil {
		return nil, fmt.Errorf("listen on PORT: %w", err)
	}
	issuerListener, issuerURL, err := listen(ctx, s.Host, s.IssuerPort)
	if err != nil {
		return nil, fmt.Errorf("listen on ISSUER_PORT: %w", err)
	}
	server := &devServer{issuer: issuer.New(issuerURL), listener: listener}
	go func() { _ = http.Serve(issuerListener, server.issuer) }()

	cfg, err := s.loadConfig(serverURL, issuerURL)
	if err != nil {
		return nil, err
	}
	if err := createData(ctx, s); err != nil {
		return nil, err
	}
	if server.clock, err = loadClock(filepath.Join(s.dataDirectory, "clock-offset")); err != nil {
		return nil, err
	}
	dependencies := app.Dependencies{
		Clock:      server.clock,
		MailSender: &server.sentMail,
		PushSender: &server.sentPushes,
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	if server.app, err = app.New(ctx, cfg, dependencies); err != nil {
		return nil, err
	}
	if err := server.app.PingRedis(ctx); err != nil {
		return nil, err
	}
	server.registerRoutes(server.app.Engine.Group("/dev"))

	if !s.StartTime.IsZero() {
		server.clock.SetTime(s.StartTime)
	}
	if s.Seed {
		// A seed that Ctrl-C interrupted would never be completed.
		err = server.seedEmptyDatabase(context.WithoutCancel(ctx), s.TimeZone)
	}
	return server, err
}

func (s *devServer) serve(ctx context.Context) error {
	// dev/start.ts and the Playwright fixtures wait for this line.
	fmt.Println("Listening on", s.app.Config.PublicURL)
	return s.app.Serve(ctx, s.listener)
}

func (s *devServer) seedEmptyDatabase(ctx context.Context, timeZone string) error {
	var userCount int64
	if err := s.app.DB.WithContext(ctx).Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return fmt.Errorf("load DEV_TIME_ZONE: %w", err)
	}
	fmt.Println("Seeding the database")
	offset := s.clock.offset.Load()
	defer s.clock.offset.Store(offset)
	target := seed.Target{Handler: s.app, SetTime: s.clock.SetTime, CreateSignInInput: s.createSignInInput}
	if err := seed.Run(ctx, target, s.clock.Now().In(location)); err != nil {
		return fmt.Errorf("seed (run `go -C server run ./dev drop` before retrying): %w", err)
	}
	return nil
}

// listen accepts other machines only when host is not localhost, because anyone
// who reaches these ports can sign in as anyone.
func listen(ctx context.Context, host string, port int) (listener net.Listener, publicURL string, err error) {
	bindHost := ""
	if host == "localhost" {
		bindHost = "127.0.0.1"
	}
	listener, err = new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(bindHost, strconv.Itoa(port)))
	if err != nil {
		return nil, "", err
	}
	return listener, "http://" + net.JoinHostPort(host, strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)), nil
}
