package httpapi_test

import (
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	t.Parallel()
	document, err := api.LoadDocument()

	require.NoError(t, err)
	assert.NoError(t, document.Validate(t.Context()))
}

func TestUnknownRouteIsAProblem(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewClient().Get("/no/such/route").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOtherSpellingsOfARouteStillRequireASession(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	client.Get("/ME").RequireStatus(http.StatusUnauthorized)
	client.Get("/me/").RequireStatus(http.StatusUnauthorized)
	client.Send(http.MethodHead, "/me", nil).RequireStatus(http.StatusUnauthorized)
}

func TestPersonalResponsesAreNotCached(t *testing.T) {
	t.Parallel()
	player := apitest.NewServer(t).NewUser(model.RolePlayer)

	assert.Equal(t, "no-store", player.Get("/me").Header.Get("Cache-Control"))
}

func TestOnlyLargeResponsesAreCompressed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		server.NewUser(model.RolePlayer).Put("/me/organizer-application", apitest.Object{"organizationName": "A", "organizerType": "brand"})
	}
	admin := server.NewUser(model.RoleAdmin).WithHeader("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", admin.Get("/admin/organizer-applications").Header.Get("Content-Encoding"))
	assert.Empty(t, admin.Get("/me").Header.Get("Content-Encoding"))
}

func TestUnexpectedFailureRevealsNothing(t *testing.T) {
	t.Parallel()
	for name, handler := range map[string]fiber.Handler{
		"error": func(fiber.Ctx) error { return errors.New("internal detail") },
		"panic": func(fiber.Ctx) error { panic("internal detail") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t, apitest.WithMiddleware(handler), apitest.WithLogger(slog.New(slog.DiscardHandler)))

			response := server.NewClient().Get("/healthz")

			response.RequireProblem(http.StatusInternalServerError, api.ErrorCodeInternalError)
			assert.NotContains(t, string(response.Body), "internal detail")
		})
	}
}

func TestLedgerConflictThatOutlastsItsRetriesIsUnavailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMiddleware(func(fiber.Ctx) error { return ledger.ErrConflict }))

	server.NewClient().Get("/healthz").RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestLogHoldsRoutePatternsButNoSecretOrPosition(t *testing.T) {
	t.Parallel()
	var log strings.Builder
	server := apitest.NewServer(t, apitest.WithLogger(slog.New(slog.NewJSONHandler(&log, nil))))
	admin := server.NewUser(model.RoleAdmin)

	admin.Post("/auth/email", apitest.Object{"email": "ana@fans.test"})
	admin.Get(server.Mailbox.ListMessages("")[0].Link)
	admin.Get("/places?q=38.71394,-9.13941")
	admin.Post("/redemptions/7KQ4M2XD/fulfil", nil)
	admin.Post("/drops/"+unknownID+"/complete", apitest.Object{"lat": 38.71394, "lng": -9.13941, "accuracyM": 5, "source": "online"})
	server.Stop()

	assert.Contains(t, log.String(), `"route":"/redemptions/:code/fulfil"`)
	for _, secret := range []string{admin.Token, "ana@", "token=", "38.71394", "7KQ4M2XD"} {
		assert.NotContains(t, log.String(), secret)
	}
}

func TestMetricsCountRequestsByRoute(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewClient().Get("/me")

	assert.Contains(t, server.ScrapeMetrics(), `perambo_http_request_duration_seconds_count{method="GET",route="/me",status="401"} 1`)
}

func TestMetricsAreNotOnThePublicListener(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewClient().Get("/metrics").RequireStatus(http.StatusNotFound)
}

func TestDatabaseOutageIsUnavailableAndKeepsTheSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)

	server.DisconnectDatabase()

	for range 6 {
		player.Get("/me").RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
	player.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	player.Get("/healthz").RequireStatus(http.StatusOK)
	server.ReconnectDatabase()
	player.Get("/me").RequireStatus(http.StatusOK)
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	started := make(chan struct{})
	server := apitest.NewServer(t, apitest.WithMiddleware(func(c fiber.Ctx) error {
		close(started)
		// fasthttp closes this channel when its shutdown begins.
		<-c.RequestCtx().Done()
		return c.Next()
	}))
	go func() {
		<-started
		server.Stop()
	}()

	server.NewClient().Get("/readyz").RequireStatus(http.StatusOK)
}
