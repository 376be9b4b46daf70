// Command perambo is the production entry point of the Perambo server.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	_ "time/tzdata" // Campaigns name IANA time zones, which a minimal container image lacks.

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database"
)

// invocation is what a command receives.
type invocation struct {
	// arguments has one value for each of the command's parameters.
	arguments   []string
	environment map[string]string
	output      io.Writer
}

type command struct {
	name       string
	parameters []string
	summary    string
	run        func(context.Context, invocation) error
}

var commands = []command{
	{name: "serve", summary: "Migrate the database, then serve the API", run: serve},
	{name: "migrate", summary: "Apply the pending migrations", run: migrate},
	{name: "admin grant", parameters: []string{"EMAIL"}, summary: "Make a user an admin, creating the user if absent", run: grantAdmin},
	{name: "places import", parameters: []string{"FILE"}, summary: "Add the places of a GeoNames dump (.txt or .zip)", run: importPlaces},
	{name: "ledger verify", summary: "Check every balance and stock count against its records", run: verifyLedger},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	for _, candidate := range commands {
		words := strings.Fields(candidate.name)
		if len(arguments) == len(words)+len(candidate.parameters) && slices.Equal(arguments[:len(words)], words) {
			return candidate.run(ctx, invocation{arguments: arguments[len(words):], environment: environment, output: output})
		}
	}
	return errors.New(formatUsage())
}

func formatUsage() string {
	lines := []string{"Usage:"}
	for _, listed := range commands {
		lines = append(lines, fmt.Sprintf("  perambo %-20s %s", listed.name+" "+strings.Join(listed.parameters, " "), listed.summary))
	}
	return strings.Join(lines, "\n")
}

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
