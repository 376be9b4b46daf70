// Command dev is the development entry point of the server. It runs the production code with a
// local mailbox, fake identity providers, test logins and a seeded database.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/internal/app"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/identity"
	"perambo.app/server/internal/mail/mailtest"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":             "postgres://localhost:5432/perambo_dev",
	"DATABASE_MAX_CONNECTIONS": "6",
	"HTTP_ADDR":                "127.0.0.1:8080",
	"PUBLIC_URL":               "http://localhost:8080",
	"SECRET_KEY":               "a-secret-key-for-development-only",
	"LOG_LEVEL":                "warn",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string) (err error) {
	mailbox, err := mailtest.Start()
	if err != nil {
		return err
	}
	defer mailbox.Close()
	settings, err := loadConfig(environment, mailbox)
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.Database.URL); err != nil {
		return err
	}

	options := app.Options{
		Config:     settings,
		Clock:      clock.System{},
		Logger:     slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Providers:  identity.Providers{Google: fakeGoogle{}, Apple: fakeApple{}},
		Middleware: []fiber.Handler{newPreviewCORS()},
	}
	server, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	if err := server.Initialize(ctx); err != nil {
		return err
	}
	if err := seedDatabase(ctx, options); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}
	registerRoutes(server, mailbox)
	return server.Run(ctx)
}

// loadConfig fills in what environment leaves empty. Mail always goes to the mailbox.
func loadConfig(environment map[string]string, mailbox *mailtest.Mailbox) (config.Config, error) {
	merged := maps.Clone(defaultEnvironment)
	for name, value := range environment {
		if value != "" && !strings.HasPrefix(name, "SMTP_") {
			merged[name] = value
		}
	}
	maps.Copy(merged, mailbox.GetEnvironment())
	return config.Load(merged)
}
