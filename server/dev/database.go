package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"perambo.app/server/internal/database"
)

// SQLSTATE codes.
const (
	stateUnknownDatabase = "3D000"
	stateUndefinedTable  = "42P01"
)

// prepareDatabase creates the database if it is absent. It refuses one that has users but not the
// seed, before anything is migrated, because the test logins would open real accounts.
func prepareDatabase(ctx context.Context, databaseURL string) error {
	connection, err := database.Connect(ctx, databaseURL)
	if hasState(err, stateUnknownDatabase) {
		return createDatabase(ctx, databaseURL)
	}
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()

	var hasUsers, hasSeed bool
	err = connection.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM users WHERE email IS NOT NULL), to_regclass($1) IS NOT NULL`, seedMarkerTable,
	).Scan(&hasUsers, &hasSeed)
	if err != nil && !hasState(err, stateUndefinedTable) {
		return fmt.Errorf("inspect the database of DATABASE_URL: %w", err)
	}
	if hasUsers && !hasSeed {
		return fmt.Errorf("database %q (DATABASE_URL) holds users but not the development seed; name an empty or absent database",
			connection.Config().Database)
	}
	return nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	maintenanceURL, err := url.Parse(databaseURL)
	if err != nil {
		return err
	}
	maintenanceURL.Path = "/postgres"
	connection, err := database.Connect(ctx, maintenanceURL.String())
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{target.Database}.Sanitize()); err != nil {
		return fmt.Errorf("create database %q (DATABASE_URL): %w", target.Database, err)
	}
	return nil
}

func hasState(err error, state string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == state
}
