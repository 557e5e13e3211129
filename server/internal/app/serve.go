package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	headerTimeout = 10 * time.Second
	// bodyTimeout admits a selfie over a poor connection.
	bodyTimeout     = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// ListenAndServe is Serve on the configured address.
func (a *App) ListenAndServe(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	a.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return a.Serve(ctx, listener)
}

// Serve runs the HTTP server and the workers until ctx is canceled. It lets the
// requests in progress finish and then stops the workers.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       bodyTimeout,
		WriteTimeout:      bodyTimeout + time.Minute,
		IdleTimeout:       idleTimeout,
	}
	group, ctx := errgroup.WithContext(ctx)
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()
	for _, runWorker := range a.workers {
		group.Go(func() error { return runWorker(workerContext) })
	}
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		defer stopWorkers()
		shutdownContext, cancel := context.WithTimeout(workerContext, shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}
