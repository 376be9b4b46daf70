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
	{name: "admin delete", parameters: []string{"EMAIL"}, summary: "Delete the account of a user who asked for it", run: deleteAccount},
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
