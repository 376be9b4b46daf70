package signin_test

import (
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
)

func TestRetryingWhileSMTPIsDownIsUnavailableAndNeverRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Mailbox.Close()

	for range maxMailCount + 1 {
		requestMail(server, email).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
	}
}

func TestHangingSMTPServerTimesOut(t *testing.T) {
	t.Parallel()
	// The kernel completes the handshake of a listener that never accepts, and no greeting follows.
	silentListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer silentListener.Close()
	_, port, err := net.SplitHostPort(silentListener.Addr().String())
	require.NoError(t, err)
	server := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{"SMTP_PORT": port, "SMTP_TIMEOUT": "200ms"}))

	requestMail(server, email).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}

func TestMailIsNotSentInClearTextWhenSTARTTLSIsMissing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{"SMTP_TLS": "starttls"}))

	requestMail(server, email).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	assert.Empty(t, server.Mailbox.ListMessages(email))
}
