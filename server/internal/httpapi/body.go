package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/internal/apperror"
)

// maxJSONBodyBytes is twice the largest valid body, a quiz with 60 picture URLs of maximum length.
const maxJSONBodyBytes = 256 << 10

type bodyKey struct{}

var errBodyTooLarge = apperror.TooLarge("too_large", "a JSON body may have at most %d bytes", maxJSONBodyBytes)

// decodeBody returns the request body, which has already passed the contract's schema. An absent
// optional body gives the zero value. Handlers never read c.Body() or use c.Bind(): those decode
// case-insensitively, so a second spelling of a field would bypass validation.
func decodeBody[T any](c fiber.Ctx) (T, error) {
	var body T
	validated, err := json.Marshal(c.Locals(bodyKey{}))
	if err != nil {
		return body, err
	}
	err = json.Unmarshal(validated, &body)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		// The schema accepts integers that overflow an int.
		return body, apperror.Validation(apperror.FieldError{Field: typeError.Field, Code: "invalid"})
	}
	return body, err
}

func validateBody(c fiber.Ctx, schema *openapi3.Schema, isRequired bool) error {
	content, err := readBody(c)
	if err != nil {
		return err
	}
	if !isRequired && len(bytes.TrimSpace(content)) == 0 {
		return nil
	}
	var value any
	if !utf8.Valid(content) || json.Unmarshal(content, &value) != nil {
		return fiber.NewError(fiber.StatusBadRequest, "the body must be JSON in UTF-8")
	}
	value, fieldErrors := validateValue(value, schema, nil)
	if len(fieldErrors) > 0 {
		return apperror.Validation(fieldErrors...)
	}
	c.Locals(bodyKey{}, value)
	return nil
}

func readBody(c fiber.Ctx) ([]byte, error) {
	if c.Request().Header.ContentLength() > maxJSONBodyBytes {
		return nil, errBodyTooLarge
	}
	stream := c.Request().BodyStream()
	if stream == nil {
		return nil, nil
	}
	// A chunked body declares no length.
	content, err := io.ReadAll(io.LimitReader(stream, maxJSONBodyBytes+1))
	if err != nil {
		// A client on a weak signal must retry, not give up as on other 4xx responses.
		return nil, apperror.Unavailable(nil, "unavailable", "the request body did not arrive whole; retry")
	}
	if len(content) > maxJSONBodyBytes {
		return nil, errBodyTooLarge
	}
	return content, nil
}
