package main

import (
	"context"
	"errors"
	"log/slog"

	"perambo.app/server/internal/app"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/identity"
)

func serve(ctx context.Context, call invocation) (err error) {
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
	if err := server.Initialize(ctx); err != nil {
		return err
	}
	return server.Run(ctx)
}
