package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestJSONBody_IgnoresAPropertyThatDiffersInCase(t *testing.T) {
	body := newJSONBody(`{"destination_code": "JP", "weight_kg": 5, "packages": 1, "Packages": 0}`)

	actual := testserver.Decode[api.Quote](testserver.Start(t).NewSender().Post("/quotes", body))

	assert.Equal(t, 1, actual.Packages)
}

func TestJSONBody_TreatsNullAsAbsent(t *testing.T) {
	sender := testserver.Start(t).NewSender()

	sender.Put("/me", newJSONBody(`{"full_name": "Lan", "phone": "0905550172", "company": null}`)).RequireSuccess()
	sender.Put("/me", newJSONBody(`{"full_name": null, "phone": "0905550172"}`)).RequireFieldError("full_name", api.FieldErrorCodeRequired)
}

func TestJSONBody_MeasuresDecomposedTextInNFC(t *testing.T) {
	expected := strings.Repeat("ệ", 100)
	receiver := testserver.NewReceiverAddress("JP")
	receiver.ContactName = norm.NFD.String(expected)

	assert.Equal(t, expected, testserver.Start(t).NewSender().SaveAddress(receiver).ContactName)
}
