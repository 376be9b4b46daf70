package signin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
)

const (
	maxMailCount = 5
	maxCodeCount = 15
)

func TestSixthMailToOneAddressIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range maxMailCount {
		receiveMail(server)
	}

	response := requestMail(server, "ANA@fans.test")

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
	assert.Len(t, server.Mailbox.ListMessages(email), maxMailCount)
}

func TestInstancesShareRateLimits(t *testing.T) {
	t.Parallel()
	first := apitest.NewServer(t)
	second := first.StartInstance()
	for range maxMailCount {
		receiveMail(first)
	}

	requestMail(second, email).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSixteenthCodeForOneAddressIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	receiveMail(server)
	for range maxCodeCount {
		verifyCode(server, wrongCode).RequireStatus(http.StatusUnprocessableEntity)
	}

	verifyCode(server, wrongCode).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

// exhaustLimitOfForwardedIP uses up the ceiling of whichever address the server attributes to a
// request forwarded for 203.0.113.1.
func exhaustLimitOfForwardedIP(t *testing.T, server *apitest.Server) {
	t.Helper()
	requestNonceFor(server, "203.0.113.1").RequireStatus(http.StatusCreated)
	require.NoError(t, server.DB.Exec("UPDATE rate_limits SET use_count = 1000000").Error)
}

func requestNonceFor(server *apitest.Server, forwardedFor string) *apitest.Response {
	return server.NewClient().WithHeader("X-Forwarded-For", forwardedFor).Post("/auth/nonce", nil)
}

func TestForwardedHeaderIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	exhaustLimitOfForwardedIP(t, server)

	requestNonceFor(server, "203.0.113.2").RequireStatus(http.StatusTooManyRequests)
}

func TestTrustedProxyNamesTheClientByItsLastForwardedAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{"TRUSTED_PROXIES": "127.0.0.0/8"}))
	exhaustLimitOfForwardedIP(t, server)

	requestNonceFor(server, "203.0.113.2").RequireStatus(http.StatusCreated)
	requestNonceFor(server, "203.0.113.2, 203.0.113.1").RequireStatus(http.StatusTooManyRequests)
}

func TestExpiredRateLimitsArePurged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	receiveMail(server)
	server.Clock.Advance(time.Hour)
	createNonce(server)

	require.NoError(t, server.RunJob("purge-rate-limits"))

	assert.Equal(t, 1, server.CountRows("rate_limits"))
}
