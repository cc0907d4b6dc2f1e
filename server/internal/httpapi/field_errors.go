package httpapi

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

var validationOptions = &openapi3filter.Options{
	MultiError:          true,
	SkipSettingDefaults: true,
	// Server.authorize has already checked the token.
	AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(`^[[:xdigit:]]{8}(-[[:xdigit:]]{4}){3}-[[:xdigit:]]{12}$`)),
	},
}

// convertValidationError turns the schema validator's error tree into field errors.
func convertValidationError(err error) error {
	var fields problem.Fields
	collectFieldErrors(&fields, "", err)
	if len(fields) == 0 {
		return problem.New(api.ErrorCodeMalformedRequest, "the body must be a JSON object with Content-Type application/json")
	}
	return fields.Err()
}

//nolint:errorlint // The tree is walked one level at a time; errors.As would skip siblings.
func collectFieldErrors(fields *problem.Fields, field string, err error) {
	switch err := err.(type) {
	case openapi3.MultiError:
		for _, child := range err {
			collectFieldErrors(fields, field, child)
		}
	case *openapi3filter.RequestError:
		if err.Parameter != nil {
			field = err.Parameter.Name
		}
		collectFieldErrors(fields, field, err.Err)
	case *openapi3.SchemaError:
		field = strings.TrimPrefix(strings.Join(append([]string{field}, err.JSONPointer()...), "."), ".")
		if err.SchemaField == "allOf" {
			collectFieldErrors(fields, field, err.Origin)
		} else if field != "" {
			addSchemaError(fields, field, err)
		}
	case interface{ Unwrap() []error }:
		collectFieldErrors(fields, field, openapi3.MultiError(err.Unwrap()))
	default:
		switch {
		case errors.Unwrap(err) != nil:
			collectFieldErrors(fields, field, errors.Unwrap(err))
		case field == "":
		case err == openapi3filter.ErrInvalidRequired || err == openapi3filter.ErrInvalidEmptyValue:
			fields.Add(field, api.FieldErrorCodeRequired)
		default:
			fields.Add(field, api.FieldErrorCodeInvalid)
		}
	}
}

func addSchemaError(fields *problem.Fields, field string, err *openapi3.SchemaError) {
	switch schema := err.Schema; err.SchemaField {
	case "required", "minLength", "minItems":
		fields.Add(field, api.FieldErrorCodeRequired)
	case "maxLength":
		fields.AddLimit(field, api.FieldErrorCodeTooLong, float64(*schema.MaxLength))
	case "maxItems":
		fields.AddLimit(field, api.FieldErrorCodeTooMany, float64(*schema.MaxItems))
	case "minimum":
		fields.AddLimit(field, api.FieldErrorCodeTooSmall, *schema.Min)
	case "maximum":
		fields.AddLimit(field, api.FieldErrorCodeTooLarge, *schema.Max)
	default:
		fields.Add(field, api.FieldErrorCodeInvalid)
	}
}
