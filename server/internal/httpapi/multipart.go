package httpapi

import (
	"errors"
	"io"
	"mime/multipart"

	"github.com/gofiber/fiber/v3"

	"perambo.app/server/internal/apperror"
)

const (
	filePartName = "file"
	// maxFormOverheadBytes covers the boundaries, headers and text fields around a file.
	maxFormOverheadBytes = 64 << 10
	maxFormFieldCount    = 16
)

var (
	errMalformedForm = fiber.NewError(fiber.StatusBadRequest, "the body must be a complete multipart/form-data form")
	errFileRequired  = apperror.Validation(apperror.FieldError{Field: filePartName, Code: "required"})
)

// readForm streams a multipart body: it passes the one file to receiveFile, and returns the text
// fields. Fiber's own parser would hold up to 16 MB of each upload in memory.
func readForm(c fiber.Ctx, maxFileBytes int, receiveFile func(io.Reader) error) (map[string]string, error) {
	body := &formBody{stream: c.Request().BodyStream(), maxFileBytes: maxFileBytes}
	if err := body.checkSize(c.Request().Header.ContentLength()); err != nil {
		return nil, err
	}
	boundary := string(c.Request().Header.MultipartFormBoundary())
	if body.stream == nil || boundary == "" {
		return nil, errMalformedForm
	}
	// Reading to the end lets the client see an error response, and keeps the connection usable.
	defer func() { _, _ = io.Copy(io.Discard, body) }()

	fields, hasFile := map[string]string{}, false
	form := multipart.NewReader(body, boundary)
	for {
		part, err := form.NextPart()
		switch {
		case err == io.EOF && hasFile: //nolint:errorlint // A wrapped io.EOF is a truncated form.
			return fields, nil
		case err == io.EOF: //nolint:errorlint // As above.
			return nil, errFileRequired
		case err != nil:
			return nil, toFormError(err)
		case part.FormName() != filePartName:
			var value []byte
			value, err = io.ReadAll(io.LimitReader(formPart{part}, maxFormOverheadBytes))
			fields[part.FormName()] = string(value)
		case hasFile:
			return nil, apperror.Validation(apperror.FieldError{Field: filePartName, Code: "invalid"})
		default:
			hasFile, err = true, receiveFile(formPart{part})
		}
		if err != nil {
			return nil, err
		}
		if len(fields) > maxFormFieldCount {
			return nil, errMalformedForm
		}
	}
}

// formBody bounds a request body, also a chunked one, and marks its failures as retryable.
type formBody struct {
	stream       io.Reader
	maxFileBytes int
	readBytes    int
	err          error
}

func (b *formBody) Read(buffer []byte) (int, error) {
	if b.err != nil {
		return 0, b.err
	}
	byteCount, err := b.stream.Read(buffer)
	b.readBytes += byteCount
	if b.err = b.checkSize(b.readBytes); b.err == nil {
		b.err = err
		if err != nil && !errors.Is(err, io.EOF) {
			b.err = apperror.Unavailable(nil, "unavailable", "the upload did not arrive whole; retry")
		}
	}
	return byteCount, b.err
}

func (b *formBody) checkSize(bodyBytes int) error {
	if bodyBytes > b.maxFileBytes+maxFormOverheadBytes {
		return apperror.TooLarge("too_large", "file exceeds %d bytes", b.maxFileBytes)
	}
	return nil
}

// formPart reports a part that ends early as the client's error.
type formPart struct{ io.Reader }

func (p formPart) Read(buffer []byte) (int, error) {
	byteCount, err := p.Reader.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = toFormError(err)
	}
	return byteCount, err
}

func toFormError(err error) error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	return errMalformedForm
}
