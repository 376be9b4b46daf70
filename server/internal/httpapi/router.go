// Package httpapi serves the contract in api/openapi.yaml. A handler decodes its request, calls one
// service method and encodes the result; authentication, validation and errors are handled here once.
package httpapi

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"perambo.app/server/api"
	"perambo.app/server/internal/metrics"
)

// Fiber's timeouts default to unlimited.
const (
	readTimeout = 30 * time.Second
	// writeTimeout lets a 30 MB model download on a weak signal.
	writeTimeout = 10 * time.Minute
	idleTimeout  = 75 * time.Second
)

// maxHeaderBytes is half of Fiber's default, because every open WebSocket keeps a buffer of this size.
const maxHeaderBytes = 4 << 10

// Options configure a router.
type Options struct {
	Services       Services
	Logger         *slog.Logger
	Metrics        *metrics.Metrics
	TrustedProxies []string
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// NewRouter returns the router that production, development and tests share.
func NewRouter(options Options) (*fiber.App, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}

	router := fiber.New(fiber.Config{
		// Strings from a request otherwise alias buffers that the next request reuses.
		Immutable: true,
		// Bodies are streamed, so that nothing large is read before authentication. BodyLimit then
		// rejects nothing: JSON is bounded by maxJSONBodyBytes, and each upload by its handler.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maxJSONBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		// X-Forwarded-For counts only from the listed proxies, of which there are none by default.
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
		ErrorHandler:       sendProblem,
	})

	router.Use(newRequestLogger(options.Logger, options.Metrics))
	router.Use(recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: newPanicLogger(options.Logger)}))
	for _, middleware := range options.Middleware {
		router.Use(middleware)
	}
	router.Use(setDefaultHeaders, setDeadline, rejectUnstorableURL, compressLargeResponse)

	api.RegisterHandlersWithOptions(router, newHandlers(options.Services), api.FiberServerOptions{
		HandlerMiddlewares: []api.HandlerMiddlewareFunc{newContractGuard(document, options.Services.Sessions).enforce},
	})
	return router, nil
}
