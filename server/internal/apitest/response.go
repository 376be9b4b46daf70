package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
)

// Response is a fully read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// OperationID is the operation of the contract that the request matched, if any.
	OperationID string

	t testing.TB
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.1000s", r.Body)
	return r
}

// RequireProblem stops the test unless the response is an error with the expected status and code.
func (r *Response) RequireProblem(expectedStatus int, expectedCode api.ErrorCode) api.Problem {
	r.t.Helper()
	problem := Decode[api.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, problem.Code, "detail: %s", problem.Detail)
	return problem
}

// RequireFieldError stops the test unless the response is validation_failed and names the field.
func (r *Response) RequireFieldError(field string, expectedCode api.FieldErrorCode) {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	require.NotNil(r.t, problem.Errors)
	require.Contains(r.t, *problem.Errors, api.FieldError{Field: field, Code: expectedCode})
}

// Decode returns the JSON body of a response that must have the expected status.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// DecodeDuplicate returns the result of a 409 response that must have the expected code.
func DecodeDuplicate[T any](response *Response, expectedCode api.ErrorCode) T {
	response.t.Helper()
	response.RequireProblem(http.StatusConflict, expectedCode)
	return Decode[struct{ Result T }](response, http.StatusConflict).Result
}
