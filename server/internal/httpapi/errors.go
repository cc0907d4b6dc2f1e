package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"guixa/server/internal/api"
	"guixa/server/internal/postgres"
	"guixa/server/internal/problem"
)

// statusClientClosedRequest is nginx's status for a client that left; it keeps those out of the 5xx count.
const statusClientClosedRequest = 499

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeMalformedRequest:    http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:     http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:  http.StatusUnauthorized,
	api.ErrorCodeForbidden:           http.StatusForbidden,
	api.ErrorCodeNotFound:            http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:    http.StatusMethodNotAllowed,
	api.ErrorCodeOrderIDConflict:     http.StatusConflict,
	api.ErrorCodeOrderNotCancellable: http.StatusConflict,
	api.ErrorCodeStatusChangeRefused: http.StatusConflict,
	api.ErrorCodeIDConflict:          http.StatusConflict,
	api.ErrorCodeReplyInProgress:     http.StatusConflict,
	api.ErrorCodeBodyTooLarge:        http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageTooLarge:       http.StatusRequestEntityTooLarge,
	api.ErrorCodeValidationFailed:    http.StatusUnprocessableEntity,
	api.ErrorCodeImageTooManyPixels:  http.StatusUnprocessableEntity,
	api.ErrorCodeImageUnsupported:    http.StatusUnprocessableEntity,
	api.ErrorCodeQuoteExpired:        http.StatusUnprocessableEntity,
	api.ErrorCodeQuoteMismatch:       http.StatusUnprocessableEntity,
	api.ErrorCodeSignInRateLimited:   http.StatusTooManyRequests,
	api.ErrorCodeCodeRateLimited:     http.StatusTooManyRequests,
	api.ErrorCodeScanRateLimited:     http.StatusTooManyRequests,
	api.ErrorCodeMessageRateLimited:  http.StatusTooManyRequests,
	api.ErrorCodeUploadRateLimited:   http.StatusTooManyRequests,
	api.ErrorCodeMailUnavailable:     http.StatusServiceUnavailable,
	api.ErrorCodeServiceUnavailable:  http.StatusServiceUnavailable,
	api.ErrorCodeStorageUnavailable:  http.StatusInsufficientStorage,
}

// writeError responds with RFC 9457 problem details, and leaves err for the request log.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	getRequestState(r.Context()).err = err
	if errors.Is(err, context.Canceled) && r.Context().Err() != nil {
		w.WriteHeader(statusClientClosedRequest)
		return
	}

	refusal := classifyError(err)
	status, hasStatus := statusByCode[refusal.Code]
	if !hasStatus {
		status = http.StatusInternalServerError
	}
	retryAfterSeconds := int(refusal.RetryAfter.Seconds())
	if retryAfterSeconds > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(retryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// Encoding fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(api.Problem{
		Title:             http.StatusText(status),
		Status:            status,
		Code:              refusal.Code,
		Detail:            refusal.Detail,
		FieldErrors:       refusal.Fields,
		RetryAfterSeconds: retryAfterSeconds,
	})
}

func classifyError(err error) *problem.Error {
	if refusal, ok := errors.AsType[*problem.Error](err); ok {
		return refusal
	}
	if postgres.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return &problem.Error{Code: api.ErrorCodeServiceUnavailable, Detail: "a dependency is unreachable or too slow"}
	}
	return &problem.Error{Code: api.ErrorCodeInternalError, Detail: "the server log has the cause, under the X-Request-Id"}
}
