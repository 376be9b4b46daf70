package main

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database/databasetest"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

func TestAdminGrantCreatesAnAdminOnce(t *testing.T) {
	t.Parallel()
	settings := databasetest.Create(t)
	environment := map[string]string{"DATABASE_URL": settings.URL}

	require.NoError(t, run(t.Context(), []string{"admin", "grant", "Ana@Fans.test"}, environment, io.Discard))
	require.NoError(t, run(t.Context(), []string{"admin", "grant", "ana@fans.test"}, environment, io.Discard))

	var users []model.User
	require.NoError(t, databasetest.Open(t, settings, clock.System{}).Find(&users, "email IS NOT NULL").Error)
	require.Len(t, users, 1)
	assert.Equal(t, "ana@fans.test", *users[0].Email)
	assert.Equal(t, model.RoleAdmin, users[0].Role)
}

func TestAdminDeleteSignsTheUserOutOfARunningServer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUserWithEmail(model.RolePlayer, "ana@fans.test")
	socket := player.OpenSocket()

	require.NoError(t, run(t.Context(), []string{"admin", "delete", "Ana@Fans.test"}, server.Environment, io.Discard))

	player.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestAdminDeleteNamesAnUnknownAddress(t *testing.T) {
	t.Parallel()

	err := run(t.Context(), []string{"admin", "delete", "ana@fans.test"}, apitest.NewServer(t).Environment, io.Discard)

	assert.EqualError(t, err, `no account has EMAIL "ana@fans.test"`)
}
