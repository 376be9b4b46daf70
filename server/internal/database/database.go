// Package database connects to PostgreSQL, migrates it and classifies its errors.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
)

const (
	connectTimeout        = 5 * time.Second
	maxConnectionLifetime = time.Hour
)

// Open returns a bounded connection pool after checking that PostgreSQL answers. GORM fills
// CreatedAt and UpdatedAt from timeSource.
func Open(ctx context.Context, settings config.Database, timeSource clock.Clock) (*gorm.DB, error) {
	connectionConfig, err := parseURL(settings.URL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimesInUTC))
	pool.SetMaxOpenConns(settings.MaxConnections)
	// With fewer idle than open connections, a busy pool keeps reconnecting and loses its prepared statements.
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, newConnectError(connectionConfig, err)
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		TranslateError:         true,
		NowFunc:                timeSource.Now,
		// Errors are logged once, by the request or job that they fail. GORM's log would hold user data.
		Logger: logger.Discard,
	})
}

// Connect opens one connection outside the pool, for LISTEN and for statements on other databases.
func Connect(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return nil, newConnectError(connectionConfig, err)
	}
	return connection, nil
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	return connectionConfig, nil
}

func newConnectError(connectionConfig *pgx.ConnConfig, cause error) error {
	return fmt.Errorf("connect to PostgreSQL at %s:%d (DATABASE_URL): %w", connectionConfig.Host, connectionConfig.Port, cause)
}

// scanTimesInUTC makes responses independent of the host's time zone.
func scanTimesInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
