package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/ledger"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindUnauthenticated: fiber.StatusUnauthorized,
	apperror.KindForbidden:       fiber.StatusForbidden,
	apperror.KindNotFound:        fiber.StatusNotFound,
	apperror.KindDuplicate:       fiber.StatusConflict,
	apperror.KindTooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.KindInvalid:         fiber.StatusUnprocessableEntity,
	apperror.KindRateLimited:     fiber.StatusTooManyRequests,
	apperror.KindUnavailable:     fiber.StatusServiceUnavailable,
}

// sendProblem is the only function that turns an error into a response.
func sendProblem(c fiber.Ctx, err error) error {
	problem := toProblem(err)
	problem.Title = http.StatusText(problem.Status)
	if appError, ok := errors.AsType[*apperror.Error](err); ok && appError.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if problem.Status == fiber.StatusUnauthorized {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Status(problem.Status).JSON(problem, "application/problem+json")
}

func toProblem(err error) api.Problem {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return toApplicationProblem(appError)
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return api.Problem{Status: fiberError.Code, Code: getProtocolErrorCode(fiberError.Code), Detail: fiberError.Message}
	}
	if database.IsUnavailable(err) {
		return api.Problem{Status: fiber.StatusServiceUnavailable, Code: api.ErrorCodeUnavailable, Detail: "a dependency does not answer; retry"}
	}
	if errors.Is(err, ledger.ErrConflict) {
		return api.Problem{Status: fiber.StatusServiceUnavailable, Code: api.ErrorCodeUnavailable, Detail: "concurrent requests kept changing the data; retry"}
	}
	// A row could not refer to the caller, whose account was deleted during this request.
	if strings.HasSuffix(database.GetConstraintName(err), "_user_id_fkey") {
		return toApplicationProblem(account.ErrDeleted)
	}
	return api.Problem{Status: fiber.StatusInternalServerError, Code: api.ErrorCodeInternalError, Detail: "the server log has the cause"}
}

func toApplicationProblem(appError *apperror.Error) api.Problem {
	problem := api.Problem{
		Status: statusByKind[appError.Kind],
		Code:   api.ErrorCode(appError.Code),
		Detail: appError.Detail,
		Result: appError.Result,
	}
	if len(appError.Fields) > 0 {
		problem.Errors = new(mapItems(appError.Fields, toFieldError))
	}
	if len(appError.Values) > 0 {
		problem.Values = &appError.Values
	}
	return problem
}

func toFieldError(fieldError apperror.FieldError) api.FieldError {
	return api.FieldError{Field: fieldError.Field, Code: api.FieldErrorCode(fieldError.Code)}
}

// getProtocolErrorCode names the errors that Fiber raises before a service is reached.
func getProtocolErrorCode(status int) api.ErrorCode {
	switch status {
	case fiber.StatusNotFound, fiber.StatusMethodNotAllowed:
		return api.ErrorCodeNotFound
	case fiber.StatusRequestEntityTooLarge, fiber.StatusRequestHeaderFieldsTooLarge:
		return api.ErrorCodeTooLarge
	default:
		return api.ErrorCodeMalformedRequest
	}
}
