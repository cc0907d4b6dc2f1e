// Package problem defines the errors that a client is meant to see.
// Any other error is logged and reported without its text.
package problem

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"guixa/server/internal/api"
)

// Error is a refusal with a stable code, which the app translates.
type Error struct {
	Code       api.ErrorCode
	Detail     string
	Fields     Fields
	RetryAfter time.Duration
	// Cause is logged and never sent.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

func (e *Error) Unwrap() error { return e.Cause }

// New returns an Error whose detail is formatted as by fmt.Sprintf.
func New(code api.ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// Wrap returns an Error for a failed dependency.
func Wrap(cause error, code api.ErrorCode, detail string) error {
	return &Error{Code: code, Detail: detail, Cause: cause}
}

// NotFound reports a resource that does not exist or belongs to another user.
func NotFound(resource string, id any) error {
	return New(api.ErrorCodeNotFound, "%s %v not found", resource, id)
}

// InvalidField reports a single invalid field.
func InvalidField(field string, code api.FieldErrorCode) error {
	return Fields{{Field: field, Code: code}}.Err()
}

// GetCode returns the code of err, or internal_error when err is not an Error.
func GetCode(err error) api.ErrorCode {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal.Code
	}
	return api.ErrorCodeInternalError
}

// Fields collects every invalid field of a request, so that a form can show them together.
type Fields []api.FieldError

// Add records an invalid field.
func (f *Fields) Add(field string, code api.FieldErrorCode) {
	*f = append(*f, api.FieldError{Field: field, Code: code})
}

// AddLimit records a field that is beyond limit.
func (f *Fields) AddLimit(field string, code api.FieldErrorCode, limit float64) {
	*f = append(*f, api.FieldError{Field: field, Code: code, Limit: &limit})
}

// AddNested records the errors of a nested object under its field name.
func (f *Fields) AddNested(parent string, nested Fields) {
	for _, fieldError := range nested {
		fieldError.Field = parent + "." + fieldError.Field
		*f = append(*f, fieldError)
	}
}

// Err returns a validation_failed Error, or nil when no field is invalid.
func (f Fields) Err() error {
	if len(f) == 0 {
		return nil
	}
	descriptions := make([]string, len(f))
	for index, fieldError := range f {
		descriptions[index] = fmt.Sprintf("%s: %s", fieldError.Field, fieldError.Code)
		if fieldError.Limit != nil {
			descriptions[index] += fmt.Sprintf(" (limit %s)", strconv.FormatFloat(*fieldError.Limit, 'f', -1, 64))
		}
	}
	return &Error{Code: api.ErrorCodeValidationFailed, Detail: strings.Join(descriptions, "; "), Fields: f}
}
