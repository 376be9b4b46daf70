// Package apitest runs the real server for a test: its router on a loopback port, a database of its
// own, a stopped clock and an SMTP mailbox. Every response is checked against the contract.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"path/filepath"
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/app"
	"perambo.app/server/internal/clock/clocktest"
	"perambo.app/server/internal/config"
	"perambo.app/server/internal/database/databasetest"
	"perambo.app/server/internal/identity"
	"perambo.app/server/internal/jobs"
	"perambo.app/server/internal/mail/mailtest"
	"perambo.app/server/internal/model"
)

// PublicURL is the base of the links that the server returns. Clients accept such links as paths.
const PublicURL = "https://perambo.test"

const maxHTTPConnections = 64

// Server is a running instance. Its jobs run only through RunJob.
type Server struct {
	*app.App
	Clock   *clocktest.Clock
	Mailbox *mailtest.Mailbox
	// URL is the loopback address of the instance.
	URL string
	// MediaDirectory holds the bucket, unless MEDIA_BUCKET_URL is overridden.
	MediaDirectory string
	// Environment is the configuration of the instance.
	Environment map[string]string
	// Stop shuts the instance down gracefully before the test ends.
	Stop func()

	t          testing.TB
	options    app.Options
	httpClient *http.Client
}

// Option changes a server before it starts.
type Option func(*Server)

// WithEnvironment overrides configuration variables.
func WithEnvironment(variables map[string]string) Option {
	return func(server *Server) { maps.Copy(server.Environment, variables) }
}

// WithProviders turns on Google and Apple sign-in.
func WithProviders(providers identity.Providers) Option {
	return func(server *Server) { server.options.Providers = providers }
}

// WithMiddleware runs a handler before every route.
func WithMiddleware(handler fiber.Handler) Option {
	return func(server *Server) { server.options.Middleware = append(server.options.Middleware, handler) }
}

// WithLogger replaces the default logger, which shows warnings and errors in the test's output.
func WithLogger(logger *slog.Logger) Option {
	return func(server *Server) { server.options.Logger = logger }
}

// NewServer starts an instance on a migrated, otherwise empty database. Call it once per test; the
// rule of databasetest.New about subtests applies.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	mailbox, err := mailtest.Start()
	require.NoError(t, err)
	t.Cleanup(mailbox.Close)

	settings := databasetest.Create(t)
	server := &Server{
		Clock:          clocktest.New(),
		Mailbox:        mailbox,
		MediaDirectory: t.TempDir(),
		Environment:    mailbox.GetEnvironment(),
		t:              t,
		options:        app.Options{Logger: slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))},
	}
	maps.Copy(server.Environment, map[string]string{
		"DATABASE_URL":             settings.URL,
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(settings.MaxConnections),
		"SECRET_KEY":               "a-secret-key-that-only-tests-ever-use",
		"PUBLIC_URL":               PublicURL,
		"MEDIA_BUCKET_URL":         (&url.URL{Scheme: "file", Path: filepath.ToSlash(server.MediaDirectory)}).String(),
	})
	server.start(options)
	return server
}

// StartInstance starts another instance that shares the database, bucket, clock and mailbox.
func (s *Server) StartInstance(options ...Option) *Server {
	s.t.Helper()
	instance := *s
	instance.Environment = maps.Clone(s.Environment)
	instance.start(options)
	return &instance
}

// NewClient returns a client without a session.
func (s *Server) NewClient() *Client {
	return &Client{server: s, header: http.Header{}}
}

// NewUser returns a signed-in client of a new user with a random address.
func (s *Server) NewUser(role model.Role) *Client {
	s.t.Helper()
	return s.NewUserWithEmail(role, uuid.NewString()+"@perambo.test")
}

// NewUserWithEmail returns a client with a new session of the user with the address, who is created if absent.
func (s *Server) NewUserWithEmail(role model.Role, email string) *Client {
	s.t.Helper()
	user, err := account.GrantRole(s.t.Context(), s.DB, account.Registration{Email: email, DisplayName: "Test " + string(role)}, role)
	require.NoError(s.t, err)
	token, err := s.Sessions.Create(s.DB, user.ID)
	require.NoError(s.t, err)

	client := s.NewClient().WithToken(token)
	client.User = user
	return client
}

// RunJob runs the named job once, as the scheduler would, and returns its error.
func (s *Server) RunJob(name string) error {
	s.t.Helper()
	index := slices.IndexFunc(s.Jobs, func(job jobs.Job) bool { return job.Name == name })
	require.NotEqual(s.t, -1, index, "no job is named %q", name)
	return s.JobRunner.RunOnce(s.t.Context(), s.Jobs[index])
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// ScrapeMetrics returns the instance's metrics in Prometheus's text format.
func (s *Server) ScrapeMetrics() string {
	recorder := httptest.NewRecorder()
	s.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func (s *Server) start(options []Option) {
	s.t.Helper()
	for _, apply := range options {
		apply(s)
	}
	settings, err := config.Load(s.Environment)
	require.NoError(s.t, err)
	s.options.Config, s.options.Clock = settings, s.Clock
	s.App, err = app.New(s.t.Context(), s.options)
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.URL = "http://" + listener.Addr().String()
	s.httpClient = &http.Client{
		Transport:     &http.Transport{MaxConnsPerHost: maxHTTPConnections, MaxIdleConnsPerHost: maxHTTPConnections},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}

	// Not the test's context, which is cancelled before the cleanups that still use the server.
	ctx, cancel := context.WithCancel(context.WithoutCancel(s.t.Context()))
	served := make(chan error, 1)
	go func() { served <- s.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(s.t, <-served)
		assert.NoError(s.t, s.Close())
	})
	s.t.Cleanup(s.Stop)
}
