package httpapi

import (
	"context"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"
)

const (
	requestTimeout = 10 * time.Second
	uploadTimeout  = 5 * time.Minute
	// minCompressedBytes is about one packet: compressing less costs CPU and saves no time.
	minCompressedBytes = 1400
)

var compressResponse = fasthttp.CompressHandlerLevel(func(*fasthttp.RequestCtx) {}, fasthttp.CompressBestSpeed)

func setDefaultHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// setDeadline bounds c.Context(), which Fiber never cancels by itself.
func setDeadline(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

// extendDeadlinesForUpload replaces the deadlines of the context and the connection with uploadTimeout.
func extendDeadlinesForUpload(c fiber.Ctx, next fiber.Handler) error {
	ctx, cancel := context.WithTimeout(context.Background(), uploadTimeout)
	defer cancel()
	c.SetContext(ctx)
	deadline, _ := ctx.Deadline()
	if err := c.RequestCtx().Conn().SetReadDeadline(deadline); err != nil {
		return err
	}
	return next(c)
}

// rejectUnstorableURL keeps text that PostgreSQL refuses out of every path and query parameter.
func rejectUnstorableURL(c fiber.Ctx) error {
	decoded, err := url.PathUnescape(c.OriginalURL())
	if err != nil || !isStorableText(decoded) {
		return fiber.NewError(fiber.StatusBadRequest, "the URL must be percent-encoded UTF-8 without NUL characters")
	}
	return c.Next()
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// compressLargeResponse stands in for Fiber's compress middleware, which has no size threshold.
// It leaves streams and byte ranges alone.
func compressLargeResponse(c fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return err
	}
	response := c.Response()
	if response.StatusCode() == fiber.StatusOK && !response.IsBodyStream() && len(response.Body()) >= minCompressedBytes {
		compressResponse(c.RequestCtx())
	}
	return nil
}
