// Package databasetest gives each test its own migrated PostgreSQL database, on the server that
// DATABASE_URL names (default: localhost:5432).
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database"
	"perambo.app/server/migrations"
)

// These bounds keep a test run inside PostgreSQL's default limit of 100 connections.
const (
	maxConnectionsPerDatabase = 4
	maxDatabasesPerProcess    = 4
)

var databaseSemaphore = make(chan struct{}, maxDatabasesPerProcess)

// New returns a pool on a new database that is dropped when the test passes.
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

	created := pgtestdb.Custom(t, loadServerConfig(t), migrator{})
	return config.Database{URL: created.URL(), MaxConnections: maxConnectionsPerDatabase}
}

// Open returns a pool that is closed when the test ends.
func Open(t testing.TB, settings config.Database, timeSource clock.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), settings, timeSource)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func loadServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres")
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(t, err, "DATABASE_URL")
	resolved, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err, "DATABASE_URL")

	// pgtestdb concatenates these values into a URL without escaping them.
	password := strings.ReplaceAll(url.QueryEscape(resolved.Password), "+", "%20")
	return pgtestdb.Config{
		DriverName: "pgx",
		Host:       strings.TrimSuffix(parsedURL.Host, ":"+parsedURL.Port()),
		Port:       strconv.Itoa(int(resolved.Port)),
		User:       resolved.User,
		Password:   password,
		// The database that DATABASE_URL names may not exist yet.
		Database:                  "postgres",
		Options:                   parsedURL.RawQuery,
		TestRole:                  &pgtestdb.Role{Username: resolved.User, Password: password},
		ForceTerminateConnections: true,
	}
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.MigratePool(ctx, pool)
}
