// Package app assembles the server from its packages and runs it. The production and development
// entry points and the API tests all start here.
package app

import (
	"context"
	"errors"
	"io"
	"log/slog"

	"github.com/gofiber/fiber/v3"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/httpapi"
	"perambo.app/server/internal/identity"
	"perambo.app/server/internal/jobs"
	"perambo.app/server/internal/metrics"
	"perambo.app/server/internal/realtime"
)

// Options are what an entry point hands in.
type Options struct {
	Config    config.Config
	Clock     clock.Clock
	Logger    *slog.Logger
	Providers identity.Providers
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// App is one server instance.
type App struct {
	httpapi.Services
	Router    *fiber.App
	Publisher *realtime.Publisher
	Metrics   *metrics.Metrics
	JobRunner *jobs.Runner
	Jobs      []jobs.Job

	options Options
	// closers are the resources besides the database that Close releases.
	closers []io.Closer
}

// New connects to the database and builds the services and the router. The caller must call Close.
func New(ctx context.Context, options Options) (*App, error) {
	db, err := database.Open(ctx, options.Config.Database, options.Clock)
	if err != nil {
		return nil, err
	}
	app := &App{options: options, Services: httpapi.Services{DB: db, Clock: options.Clock, PublicURL: options.Config.PublicURL}}
	if err := app.wire(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close releases the database pool and the other resources.
func (a *App) Close() error {
	failures := []error{database.Close(a.DB)}
	for _, closer := range a.closers {
		failures = append(failures, closer.Close())
	}
	return errors.Join(failures...)
}
