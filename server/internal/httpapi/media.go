package httpapi

import (
	"errors"
	"fmt"
	"io"
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"perambo.app/server/api"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/model"
)

func (h *handlers) UploadMedia(c fiber.Ctx) error {
	if err := h.Media.AdmitUpload(c.Context(), getUser(c)); err != nil {
		return err
	}
	var content *media.TemporaryFile
	fields, err := readForm(c, media.MaxByteCount, func(file io.Reader) (err error) {
		content, err = media.Receive(file)
		return err
	})
	if content != nil {
		defer content.Close()
	}
	if err != nil {
		return err
	}
	purpose := fields["purpose"]
	if purpose == "" {
		return apperror.Validation(apperror.FieldError{Field: "purpose", Code: "required"})
	}
	if !api.MediaPurpose(purpose).Valid() {
		return apperror.Validation(apperror.FieldError{Field: "purpose", Code: "invalid"})
	}

	upload, err := h.Media.Store(c.Context(), getUser(c), model.MediaPurpose(purpose), content)
	if err != nil {
		return err
	}
	body := api.Media{
		URL:       h.Media.BuildURL(upload.Key),
		ByteCount: upload.ByteCount,
		Width:     omitZero(upload.ImageSize.X),
		Height:    omitZero(upload.ImageSize.Y),
	}
	if box := upload.BoundingBox; box != nil {
		body.BoundingBoxSize, body.BoundingBoxCenter = new(box.Size[:]), new(box.Center[:])
	}
	return c.Status(fiber.StatusCreated).JSON(body)
}

func (h *handlers) DownloadMedia(c fiber.Ctx, key string) error {
	var callerID *uuid.UUID
	if user := getOptionalUser(c); user != nil {
		callerID = &user.ID
	}
	record, err := h.Media.Find(c.Context(), key, callerID)
	if err != nil {
		return err
	}
	setMediaCacheHeaders(c, record)
	if c.Get(fiber.HeaderIfNoneMatch) != "" && c.Fresh() {
		return c.SendStatus(fiber.StatusNotModified)
	}

	offset, byteCount, err := selectRange(c, record.ByteCount)
	if err != nil {
		return err
	}
	reader, err := h.Media.OpenRange(c.Context(), record, offset, byteCount)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, record.ContentType)
	return c.SendStream(reader, byteCount)
}

// setMediaCacheHeaders relies on the content of a key never changing.
func setMediaCacheHeaders(c fiber.Ctx, record model.Media) {
	c.Set(fiber.HeaderETag, strconv.Quote(record.Key))
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	if record.Purpose == model.PurposeMoment {
		c.Set(fiber.HeaderCacheControl, "private, no-store")
	} else {
		c.Set(fiber.HeaderCacheControl, "public, max-age=31536000, immutable")
	}
}

// selectRange returns the bytes to send, and marks the response as partial if the request asks for
// one range. As RFC 9110 allows, a malformed Range or several ranges get the whole file.
func selectRange(c fiber.Ctx, size int) (offset, byteCount int, err error) {
	if ifRange := c.Get(fiber.HeaderIfRange); ifRange != "" && ifRange != c.GetRespHeader(fiber.HeaderETag) {
		return 0, size, nil
	}
	requested, err := c.Range(int64(size))
	if errors.Is(err, fiber.ErrRequestedRangeNotSatisfiable) || errors.Is(err, fiber.ErrRangeTooLarge) {
		return 0, 0, fiber.ErrRequestedRangeNotSatisfiable
	}
	if len(requested.Ranges) != 1 || err != nil {
		return 0, size, nil //nolint:nilerr // The header is ignored.
	}
	first, last := int(requested.Ranges[0].Start), int(requested.Ranges[0].End)
	c.Status(fiber.StatusPartialContent).Set(fiber.HeaderContentRange, fmt.Sprintf("bytes %d-%d/%d", first, last, size))
	return first, last - first + 1, nil
}
