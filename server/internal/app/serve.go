package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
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
	listener, err := a.listen(ctx, "LISTEN_ADDRESS", a.Config.ListenAddress)
	if err != nil {
		return err
	}
	return a.Serve(ctx, listener)
}

// Serve runs the HTTP server and the workers until ctx is canceled. It lets the
// requests in progress finish and then stops the workers.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	for _, runWorker := range a.workers {
		group.Go(func() error { return runWorker(workerContext) })
	}
	group.Go(func() error {
		defer stopWorkers()
		return a.serveHandler(ctx, listener, a)
	})
	return group.Wait()
}

func (a *App) serveMetrics(ctx context.Context) error {
	listener, err := a.listen(ctx, "METRICS_ADDRESS", a.Config.MetricsAddress)
	if err != nil {
		return err
	}
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
	return a.serveHandler(ctx, listener, routes)
}

func (a *App) listen(ctx context.Context, variable, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on %s: %w", variable, err)
	}
	a.Logger.InfoContext(ctx, "listening", "variable", variable, "address", listener.Addr().String())
	return listener, nil
}

// serveHandler returns once ctx is canceled and the requests in progress have
// finished, or have been cut off after shutdownTimeout.
func (a *App) serveHandler(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       bodyTimeout,
		WriteTimeout:      bodyTimeout + time.Minute,
		IdleTimeout:       idleTimeout,
	}
	served := make(chan error, 1)
	go func() { served <- server.Serve(listener) }()
	select {
	case err := <-served:
		return err
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownContext)
	if errors.Is(err, context.DeadlineExceeded) {
		a.Logger.WarnContext(ctx, "closing unfinished requests", "timeout", shutdownTimeout.String())
		err = server.Close()
	}
	if serveErr := <-served; !errors.Is(serveErr, http.ErrServerClosed) {
		return errors.Join(err, serveErr)
	}
	return err
}
