package main

import (
	"context"
	"errors"
	"log/slog"

	"gorm.io/gorm"

	"perambo.app/server/internal/app"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/identity"
)

// withDatabase runs action on the migrated database, for commands that need only DATABASE_URL.
func withDatabase(ctx context.Context, environment map[string]string, action func(*gorm.DB) error) (err error) {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings, clock.System{})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	return action(db)
}

// withApp runs action on the assembled server, for commands that need its whole configuration.
func withApp(ctx context.Context, call invocation, action func(*app.App) error) (err error) {
	settings, err := config.Load(call.environment)
	if err != nil {
		return err
	}
	providers, err := identity.NewProviders(settings, clock.System{})
	if err != nil {
		return err
	}
	server, err := app.New(ctx, app.Options{
		Config:    settings,
		Clock:     clock.System{},
		Logger:    slog.New(slog.NewJSONHandler(call.output, &slog.HandlerOptions{Level: settings.LogLevel})),
		Providers: providers,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	return action(server)
}
