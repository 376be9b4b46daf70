// Package databasetest gives each test its own migrated PostgreSQL database, on the server that
// DATABASE_URL names (default: localhost:5432). The role needs only CREATEDB.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database"
)

// These bounds keep a test run inside PostgreSQL's default limit of 100 connections.
const (
	maxConnectionsPerDatabase = 4
	maxDatabasesPerProcess    = 4
)

var databaseSemaphore = make(chan struct{}, maxDatabasesPerProcess)

// New returns a pool on a new database that is dropped when the test ends.
//
// It waits while other tests hold the maximum number of databases, so a test must create only one,
// and its subtests must not call t.Parallel.
func New(t testing.TB, timeSource clock.Clock) *gorm.DB {
	t.Helper()
	return Open(t, Create(t), timeSource)
}

// Create is New without the pool: it returns the settings of the new database.
func Create(t testing.TB) config.Database {
	t.Helper()
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })

	template, err := getTemplateName()
	require.NoError(t, err)
	name := "perambo_test_" + strings.ToLower(rand.Text())
	// No test crashes PostgreSQL, so commits need not wait for the disk.
	require.NoError(t, executeStatements(t.Context(),
		"CREATE DATABASE "+name+" TEMPLATE "+template, "ALTER DATABASE "+name+" SET synchronous_commit = off"))
	t.Cleanup(func() {
		// DROP DATABASE WITH (FORCE) needs a superuser whenever autovacuum is connected.
		require.NoError(t, executeStatements(context.WithoutCancel(t.Context()),
			"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE usename = current_user AND datname = '"+name+"'",
			"DROP DATABASE "+name))
	})
	databaseURL, err := buildURL(name)
	require.NoError(t, err)
	return config.Database{URL: databaseURL, MaxConnections: maxConnectionsPerDatabase}
}

// Open returns a pool that is closed when the test ends.
func Open(t testing.TB, settings config.Database, timeSource clock.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), settings, timeSource)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// buildURL returns DATABASE_URL with name as its database.
func buildURL(name string) (string, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	if err != nil {
		return "", fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	serverURL.Path = "/" + name
	return serverURL.String(), nil
}

// connectToServer uses the maintenance database, because the one of DATABASE_URL may not exist yet.
func connectToServer(ctx context.Context) (*pgx.Conn, error) {
	databaseURL, err := buildURL("postgres")
	if err != nil {
		return nil, err
	}
	return database.Connect(ctx, databaseURL)
}

func executeStatements(ctx context.Context, statements ...string) error {
	connection, err := connectToServer(ctx)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return fmt.Errorf("%s: %w", statement, err)
		}
	}
	return nil
}
