package main

import (
	"context"
	"io"
	"net"
	"net/http"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/database/databasetest"
)

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func waitUntilOK(t *testing.T, url string) {
	t.Helper()
	require.Eventually(t, func() bool {
		response, err := http.Get(url)
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
	}, 2*time.Minute, 50*time.Millisecond, url)
}

func TestServeAnswersOnBothListenersAndStopsCleanly(t *testing.T) {
	t.Parallel()
	environment := map[string]string{
		"DATABASE_URL":             databasetest.Create(t).URL,
		"DATABASE_MAX_CONNECTIONS": "4",
		"SECRET_KEY":               strings.Repeat("k", 32),
		"PUBLIC_URL":               "https://perambo.test",
		"HTTP_ADDR":                findFreeAddress(t),
		"METRICS_ADDR":             findFreeAddress(t),
		"MEDIA_BUCKET_URL":         "file://" + t.TempDir(),
		"SMTP_HOST":                "smtp.perambo.test",
		"SMTP_PORT":                "587",
		"MAIL_FROM":                "hello@perambo.test",
	}
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	result := make(chan error, 1)
	go func() { result <- run(ctx, []string{"serve"}, environment, io.Discard) }()

	waitUntilOK(t, "http://"+environment["HTTP_ADDR"]+"/readyz")
	waitUntilOK(t, "http://"+environment["METRICS_ADDR"]+"/metrics")
	stop()

	assert.NoError(t, <-result)
}

func TestServeRefusesToStartWithoutConfiguration(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, run(t.Context(), []string{"serve"}, map[string]string{}, io.Discard), "SECRET_KEY")
}

func TestUnknownCommandShowsTheUsage(t *testing.T) {
	t.Parallel()
	for _, arguments := range [][]string{nil, {"start"}, {"admin", "grant"}, {"serve", "now"}} {
		assert.ErrorContains(t, run(t.Context(), arguments, map[string]string{}, io.Discard), "perambo admin grant EMAIL")
	}
}

func TestProductionBinaryLinksNoDevelopmentOrTestPackage(t *testing.T) {
	t.Parallel()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	packages := strings.Fields(string(output))
	require.Contains(t, packages, "perambo.app/server/internal/app")
	for _, name := range packages {
		assert.NotRegexp(t, `^perambo\.app/server/(dev|.*test$)|^testing$|go-smtp`, name)
	}
}
