package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// Decode returns the body of a successful response.
func Decode[T any](r Response) T {
	r.t.Helper()
	r.RequireSuccess()
	var value T
	require.NoError(r.t, json.Unmarshal(r.Body, &value))
	return value
}

// RequireProblem fails the test unless the response is this refusal.
func (r Response) RequireProblem(expectedStatus int, expectedCode api.ErrorCode) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	var actual api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code)
	return actual
}

// RequireFieldError fails the test unless the response refuses field with expectedCode.
func (r Response) RequireFieldError(field string, expectedCode api.FieldErrorCode) {
	r.t.Helper()
	actualCodes := map[string]api.FieldErrorCode{}
	for _, fieldError := range r.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed).FieldErrors {
		actualCodes[fieldError.Field] = fieldError.Code
	}
	require.Equal(r.t, expectedCode, actualCodes[field], "response body: %s", r.Body)
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func requireDocumentedResponse(t testing.TB, response *http.Response, content []byte) {
	t.Helper()
	specRouter, err := loadSpecRouter()
	require.NoError(t, err)
	route, pathValues, err := specRouter.FindRoute(response.Request)
	if err != nil {
		return // The test called a route that does not exist, so nothing documents its response.
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, PathParams: pathValues, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(content)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json")},
	}))
}
