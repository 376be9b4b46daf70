package main

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/app"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/model"
)

func seedServer(t *testing.T, server *apitest.Server) {
	t.Helper()
	settings, err := config.Load(server.Environment)
	require.NoError(t, err)
	require.NoError(t, seedDatabase(t.Context(), app.Options{Config: settings, Clock: server.Clock, Logger: slog.New(slog.DiscardHandler)}))
}

func TestSeededPlayerCanClaimAPrizeInTheLiveCampaign(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seedServer(t, server)
	player := server.NewUserWithEmail(model.RolePlayer, playerLogin.Email)

	campaign := apitest.Decode[api.Campaign](player.Get("/campaigns/"+baixaMatchDay.slug), http.StatusOK)
	rewards := apitest.Decode[api.RewardList](player.Get("/campaigns/"+campaign.ID.String()+"/rewards"), http.StatusOK).Items

	assert.Equal(t, api.CampaignStatusLive, campaign.Status)
	assert.Equal(t, 12, campaign.DropCount)
	player.Claim(rewards[0]).RequireStatus(http.StatusCreated)
	server.RequireConsistentLedger()
}

func TestSeededDatabaseIsAcceptedAndNotSeededAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seedServer(t, server)
	expected := server.CountRows("completions")

	require.NoError(t, prepareDatabase(t.Context(), server.Environment["DATABASE_URL"]))
	seedServer(t, server)

	assert.Equal(t, expected, server.CountRows("completions"))
}

func TestDatabaseWithUsersButNoSeedIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewUser(model.RolePlayer)

	assert.ErrorContains(t, prepareDatabase(t.Context(), server.Environment["DATABASE_URL"]), "holds users but not the development seed")
}

func TestOnlyLoopbackOriginsAreAllowed(t *testing.T) {
	t.Parallel()
	for origin, expected := range map[string]bool{
		"http://localhost:5173":         true,
		"http://127.0.0.1:4000":         true,
		"http://[::1]:4000":             true,
		"https://localhost.example.com": false,
		"null":                          false,
	} {
		assert.Equal(t, expected, isLoopbackOrigin(origin), origin)
	}
}
