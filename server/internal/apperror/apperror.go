// Package apperror defines the errors that services return for expected failures. It knows nothing
// of HTTP: the httpapi package maps each Kind to a status.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Kind classifies a failure.
type Kind int

const (
	// KindUnauthenticated is a missing, expired or revoked session.
	KindUnauthenticated Kind = iota + 1
	// KindForbidden is a refusal: the caller lacks the right.
	KindForbidden
	// KindNotFound is a resource that does not exist or is hidden from the caller.
	KindNotFound
	// KindDuplicate is an action that has already been done, or a value that is already taken.
	KindDuplicate
	// KindTooLarge is input past a size limit.
	KindTooLarge
	// KindInvalid is input that fails validation or a product rule.
	KindInvalid
	// KindRateLimited is a caller past a rate limit.
	KindRateLimited
	// KindUnavailable is a failure of a dependency. The caller may retry.
	KindUnavailable
)

// CodeValidationFailed is the code of every error built by Validation.
const CodeValidationFailed = "validation_failed"

// FieldError names one rejected field of a request, such as "questions.0.prompt".
type FieldError struct {
	Field string `json:"field"`
	Code  string `json:"code"`
}

// Error is an expected failure. Everything except Cause is sent to the client.
type Error struct {
	Kind Kind
	// Code is a stable snake_case identifier that the app translates.
	Code string
	// Detail is technical English that names the parameters and values.
	Detail string
	Fields []FieldError
	// Values are names that the app's message can quote, such as missing columns.
	Values []string
	// Result is the outcome of the original action, for KindDuplicate.
	Result any
	// RetryAfter is the time until the limit resets, for KindRateLimited.
	RetryAfter time.Duration
	// Cause is logged and never sent.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.Cause)
	}
	return e.Code + ": " + e.Detail
}

func (e *Error) Unwrap() error { return e.Cause }

// WithField returns a copy of the error that also names a rejected field.
func (e *Error) WithField(field, code string) *Error {
	extended := *e
	extended.Fields = append([]FieldError{}, e.Fields...)
	extended.Fields = append(extended.Fields, FieldError{Field: field, Code: code})
	return &extended
}

// WithValues returns a copy of the error with names that the app's message can quote.
func (e *Error) WithValues(values ...string) *Error {
	extended := *e
	extended.Values = values
	return &extended
}

// WithResult returns a copy of the error that carries the outcome of the original action.
func (e *Error) WithResult(result any) *Error {
	extended := *e
	extended.Result = result
	return &extended
}

// Unauthenticated returns a KindUnauthenticated error.
func Unauthenticated(code, format string, args ...any) *Error {
	return newError(KindUnauthenticated, code, format, args...)
}

// Forbidden returns a KindForbidden error.
func Forbidden(code, format string, args ...any) *Error {
	return newError(KindForbidden, code, format, args...)
}

// NotFound returns a KindNotFound error.
func NotFound(code, format string, args ...any) *Error {
	return newError(KindNotFound, code, format, args...)
}

// Duplicate returns a KindDuplicate error.
func Duplicate(code, format string, args ...any) *Error {
	return newError(KindDuplicate, code, format, args...)
}

// TooLarge returns a KindTooLarge error.
func TooLarge(code, format string, args ...any) *Error {
	return newError(KindTooLarge, code, format, args...)
}

// Invalid returns a KindInvalid error for a failed product rule.
func Invalid(code, format string, args ...any) *Error {
	return newError(KindInvalid, code, format, args...)
}

// Validation returns a KindInvalid error for one or more rejected fields.
func Validation(fields ...FieldError) *Error {
	err := newError(KindInvalid, CodeValidationFailed, "invalid fields: %v", fields)
	err.Fields = fields
	return err
}

// RateLimited returns a KindRateLimited error.
func RateLimited(retryAfter time.Duration, format string, args ...any) *Error {
	err := newError(KindRateLimited, "rate_limited", format, args...)
	err.RetryAfter = retryAfter
	return err
}

// Unavailable returns a KindUnavailable error for a dependency that failed with cause.
func Unavailable(cause error, code, format string, args ...any) *Error {
	err := newError(KindUnavailable, code, format, args...)
	err.Cause = cause
	return err
}

// GetCode returns the code of the *Error in the chain of err, or "" if there is none.
func GetCode(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}

func newError(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Detail: fmt.Sprintf(format, args...)}
}
