package httpapi

import (
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/metrics"
)

// newRequestLogger logs and measures each request. It records the route's pattern and never the
// URL, body or client address, which hold tokens, codes and positions.
func newRequestLogger(logger *slog.Logger, metrics *metrics.Metrics) fiber.Handler {
	return func(c fiber.Ctx) error {
		start := time.Now()
		handlerError := c.Next()
		if handlerError != nil {
			if err := sendProblem(c, handlerError); err != nil {
				return err
			}
		}
		duration, status, route := time.Since(start), c.Response().StatusCode(), c.Route()

		metrics.ObserveRequest(c.Method(), route.Path, status, duration)
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Method()),
			slog.String("route", route.Path),
			slog.Int("status", status),
			slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
		}
		if status >= fiber.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", handlerError))
		} else if code := apperror.GetCode(handlerError); code != "" {
			// The detail of a refusal can quote the request.
			attributes = append(attributes, slog.String("code", code))
		}
		logger.LogAttrs(c.Context(), level, "request", attributes...)
		return nil
	}
}

func newPanicLogger(logger *slog.Logger) func(fiber.Ctx, any) {
	return func(c fiber.Ctx, recovered any) {
		logger.Error("panic", "route", c.Route().Path, "error", recovered, "stack", string(debug.Stack()))
	}
}
