package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/errgroup"
)

const (
	shutdownTimeout    = 20 * time.Second
	metricsReadTimeout = 10 * time.Second
)

// Run serves the API and the metrics and schedules the jobs, until ctx is cancelled or one of them fails.
func (a *App) Run(ctx context.Context) error {
	settings := a.options.Config
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	a.options.Logger.Info("listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Serve(ctx, listener) })
	group.Go(func() error { return a.JobRunner.Schedule(ctx, a.Jobs) })
	if settings.MetricsAddr != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	return group.Wait()
}

// Serve answers requests and delivers live events until ctx is cancelled. It then lets the running
// requests finish, publishes their events and closes the sockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	eventsCtx, stopEvents := context.WithCancel(context.WithoutCancel(ctx))
	var events sync.WaitGroup
	defer events.Wait()
	defer stopEvents()

	isListening := make(chan struct{})
	events.Go(func() { a.Publisher.Run(eventsCtx) })
	events.Go(func() { a.Hub.Listen(eventsCtx, sync.OnceFunc(func() { close(isListening) })) })
	select {
	case <-isListening:
	case <-ctx.Done():
		return listener.Close()
	}

	served := make(chan error, 1)
	go func() { served <- a.Router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-served:
		return err
	case <-ctx.Done():
	}
	shutdownError := a.Router.ShutdownWithTimeout(shutdownTimeout)
	// Shutdown misses a listener that Fiber has not started to serve yet.
	_ = listener.Close()
	return errors.Join(shutdownError, <-served)
}

func (a *App) serveMetrics(ctx context.Context) error {
	server := &http.Server{Addr: a.options.Config.MetricsAddr, Handler: a.Metrics.NewHandler(), ReadTimeout: metricsReadTimeout}
	defer context.AfterFunc(ctx, func() { _ = server.Close() })()
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	return nil
}
