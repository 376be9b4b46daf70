package apitest

import (
	"context"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/database"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// DisconnectDatabase cuts every connection to the test's database, and refuses new ones until
// ReconnectDatabase is called.
func (s *Server) DisconnectDatabase() {
	s.t.Helper()
	s.administerDatabase(func(ctx context.Context, connection *pgx.Conn, name string) {
		_, err := connection.Exec(ctx, "ALTER DATABASE "+pgx.Identifier{name}.Sanitize()+" ALLOW_CONNECTIONS false")
		require.NoError(s.t, err)
		_, err = connection.Exec(ctx, "SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
			name, waitTimeout.Milliseconds())
		require.NoError(s.t, err)
	})
}

// ReconnectDatabase ends the outage and waits until the server reports that it is ready.
func (s *Server) ReconnectDatabase() {
	s.t.Helper()
	s.administerDatabase(func(ctx context.Context, connection *pgx.Conn, name string) {
		_, err := connection.Exec(ctx, "ALTER DATABASE "+pgx.Identifier{name}.Sanitize()+" ALLOW_CONNECTIONS true")
		require.NoError(s.t, err)
	})
	s.WaitUntil("the server is ready", func() bool { return s.NewClient().Get("/readyz").Status == http.StatusOK })
}

// WaitUntil polls condition, and stops the test if it stays false.
func (s *Server) WaitUntil(description string, condition func() bool) {
	s.t.Helper()
	timeout := time.After(waitTimeout)
	for !condition() {
		select {
		case <-time.After(pollInterval):
		case <-timeout:
			require.FailNow(s.t, "timeout waiting until "+description)
		}
	}
}

func (s *Server) administerDatabase(action func(ctx context.Context, connection *pgx.Conn, name string)) {
	s.t.Helper()
	databaseURL, err := url.Parse(s.Environment["DATABASE_URL"])
	require.NoError(s.t, err)
	name := strings.TrimPrefix(databaseURL.Path, "/")
	databaseURL.Path = "/postgres"
	connection, err := database.Connect(s.t.Context(), databaseURL.String())
	require.NoError(s.t, err)
	defer func() { _ = connection.Close(s.t.Context()) }()
	action(s.t.Context(), connection, name)
}
