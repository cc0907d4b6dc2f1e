package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func newJSONBody(content string) testserver.RawBody {
	return testserver.RawBody{ContentType: "application/json", Content: []byte(content)}
}

func TestValidation_RefusesMalformedBody(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	for name, content := range map[string]string{
		"empty":         ``,
		"truncated":     `{"full_name": "Lan`,
		"not an object": `[]`,
		"escaped NUL":   `{"full_name": "L\u0000an", "phone": "0905550172"}`,
		"invalid UTF-8": "{\"full_name\": \"L\xffan\", \"phone\": \"0905550172\"}",
	} {
		assert.Equal(t, http.StatusBadRequest, sender.Put("/me", newJSONBody(content)).Status, name)
	}
}

func TestValidation_AcceptsTextThatSpellsNULEscape(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	actual := testserver.Decode[api.User](sender.Put("/me", api.ProfileInput{FullName: `Lan \u0000`, Phone: "0905550172"}))

	assert.Equal(t, `Lan \u0000`, actual.FullName)
}

func TestValidation_RefusesUnstorableQuery(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	for _, path := range []string{"/orders?q=%00", "/orders?q=%FF", "/media/%00"} {
		sender.Get(path).RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
	}
}

func TestValidation_RefusesOversizedBody(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	response := sender.Put("/me", api.ProfileInput{FullName: strings.Repeat("a", 257<<10)})

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestValidation_NamesEachInvalidFieldWithItsLimit(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	response := sender.Post("/quotes", newJSONBody(`{"weight_kg": 0.09, "packages": "two", "dimensions_cm": {"length": 501, "width": 1, "height": 1}}`))

	actual := response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	assert.ElementsMatch(t, []api.FieldError{
		{Field: "destination_code", Code: api.FieldErrorCodeRequired},
		{Field: "weight_kg", Code: api.FieldErrorCodeTooSmall, Limit: new(0.1)},
		{Field: "packages", Code: api.FieldErrorCodeInvalid},
		{Field: "dimensions_cm.length", Code: api.FieldErrorCodeTooLarge, Limit: new(500.0)},
	}, actual.FieldErrors)
}

func TestValidation_NamesFieldOfComposedSchema(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	response := sender.Post("/addresses", api.AddressInput{ContactName: strings.Repeat("ệ", 101), CountryCode: "US"})

	response.RequireFieldError("contact_name", api.FieldErrorCodeTooLong)
}

func TestValidation_NamesMalformedID(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	sender.Post("/chats", newJSONBody(`{"id": "42"}`)).RequireFieldError("id", api.FieldErrorCodeInvalid)
}

func TestValidation_NamesInvalidQueryParameter(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	sender.Get("/orders?limit=101").RequireFieldError("limit", api.FieldErrorCodeTooLarge)
}
