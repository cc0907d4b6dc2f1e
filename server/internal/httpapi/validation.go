package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"guixa/server/internal/api"
	"guixa/server/internal/media"
	"guixa/server/internal/problem"
)

const (
	maxJSONBytes = 256 << 10
	// maxUploadBytes leaves room for the multipart framing and the other fields.
	maxUploadBytes    = media.MaxImageBytes + 64<<10
	jsonReadTimeout   = 30 * time.Second
	uploadReadTimeout = 2 * time.Minute
)

// validateRequest checks the request against its operation.
// An upload is only bounded here, because the schema validator would read it into memory.
func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	if target, err := url.QueryUnescape(r.URL.RequestURI()); err != nil || !utf8.ValidString(target) || strings.Contains(target, "\x00") {
		return problem.New(api.ErrorCodeMalformedRequest, "the URL must be percent-encoded UTF-8 without NUL")
	}
	if isUpload(route) {
		return limitUpload(w, r)
	}
	if body := route.Operation.RequestBody; body != nil {
		if err := bufferJSONBody(w, r, body.Value.Content["application/json"].Schema.Value); err != nil {
			return err
		}
	}

	pathValues := map[string]string{}
	for _, parameter := range route.Operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInPath {
			pathValues[parameter.Value.Name] = r.PathValue(parameter.Value.Name)
		}
	}
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request: r, PathParams: pathValues, Route: route, Options: validationOptions,
	})
	if err != nil {
		return convertValidationError(err)
	}
	return nil
}

func limitUpload(w http.ResponseWriter, r *http.Request) error {
	if r.ContentLength > maxUploadBytes {
		return problem.New(api.ErrorCodeImageTooLarge, "image must be at most %d bytes, got a body of %d", media.MaxImageBytes, r.ContentLength)
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxUploadBytes)
	return http.NewResponseController(w).SetReadDeadline(time.Now().Add(uploadReadTimeout))
}

// bufferJSONBody reads the body within its limits, and refuses text that PostgreSQL cannot store.
func bufferJSONBody(w http.ResponseWriter, r *http.Request, schema *openapi3.Schema) error {
	controller := http.NewResponseController(w)
	if err := controller.SetReadDeadline(time.Now().Add(jsonReadTimeout)); err != nil {
		return fmt.Errorf("set read deadline: %w", err)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.New(api.ErrorCodeBodyTooLarge, "the body must be at most %d bytes", maxJSONBytes)
	}
	if err != nil {
		return problem.New(api.ErrorCodeMalformedRequest, "the body is incomplete")
	}
	withoutEscapedBackslashes := bytes.ReplaceAll(body, []byte(`\\`), []byte(" "))
	if !utf8.Valid(body) || bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`)) {
		return problem.New(api.ErrorCodeMalformedRequest, "the body must be UTF-8 without NUL")
	}
	if body, err = normalizeJSON(body, schema); err != nil {
		return fmt.Errorf("normalize the body: %w", err)
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	// An expired read deadline would cancel a stream that follows the body.
	return controller.SetReadDeadline(time.Time{})
}
