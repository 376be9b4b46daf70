package session_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

const day = 24 * time.Hour

func TestUnusedSessionExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)

	server.Clock.Advance(30 * day)

	player.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestUseRenewsTheSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)

	for range 3 {
		server.Clock.Advance(29 * day)
		player.Get("/me").RequireStatus(http.StatusOK)
	}
}

func TestRenewalIsWrittenAtMostOnceADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewUser(model.RolePlayer)
	expected := server.Clock.Now().Add(30 * day)
	server.Clock.Advance(day - time.Second)

	player.Get("/me").RequireStatus(http.StatusOK)

	var actual model.Session
	require.NoError(t, server.DB.Take(&actual).Error)
	assert.Equal(t, expected, actual.ExpiresAt)
}

func TestSignOutRevokesOnlyItsOwnSessionOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.NewUserWithEmail(model.RolePlayer, "ana@fans.test")
	tablet := server.NewUserWithEmail(model.RolePlayer, "ana@fans.test")

	phone.WithServer(server.StartInstance()).Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestRoleIsReadFromTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewUser(model.RoleAdmin)

	require.NoError(t, server.DB.Model(&admin.User).Update("role", model.RolePlayer).Error)

	admin.Get("/admin/organizer-applications").RequireStatus(http.StatusForbidden)
}

func TestTokenWithoutTheServersSignatureIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.NewUser(model.RoleAdmin).Token, claims)
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	signedWithAnotherKey, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another key"))
	require.NoError(t, err)

	for _, token := range []string{"", "not-a-token", unsigned, signedWithAnotherKey} {
		server.NewClient().WithToken(token).Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	}
}

func TestExpiredSessionsArePurged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewUser(model.RolePlayer)
	server.Clock.Advance(30 * day)
	current := server.NewUser(model.RolePlayer)

	require.NoError(t, server.RunJob("purge-sessions"))

	assert.Equal(t, 1, server.CountRows("sessions"))
	current.Get("/me").RequireStatus(http.StatusOK)
}
