package address_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/testserver"
)

func TestNormalize_CleansEveryField(t *testing.T) {
	t.Parallel()
	expected := testserver.NewReceiverAddress("US")
	input := expected
	input.ContactName, input.Line = norm.NFD.String(" Linh  Nguyễn"), "42 Savin\nHill Ave\u200b"
	input.Phone, input.Postcode = "(617) 555-0142", "\ufeff02125\u00a0"

	actual, fields := address.Normalize(input)

	assert.Empty(t, fields)
	assert.Equal(t, expected, actual)
}

func TestNormalize_AcceptsUnlistedAddressWithoutRegionOrPostcode(t *testing.T) {
	t.Parallel()
	for countryCode, phone := range map[string]string{"HK": "5123 4567", "NO": "412 34 567"} {
		_, fields := address.Normalize(api.Address{ContactName: "An", Phone: phone, Line: "1 Qzx", City: "Qzx", CountryCode: countryCode})
		assert.Empty(t, fields, countryCode)
	}
}

func TestNormalizeReceiver_ReportsInvalidField(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		title        string
		edit         func(*api.Address)
		field        string
		expectedCode api.FieldErrorCode
	}{
		{"invisible name", func(a *api.Address) { a.ContactName = " \u200b" }, "contact_name", api.FieldErrorCodeRequired},
		{"no phone", func(a *api.Address) { a.Phone = "" }, "phone", api.FieldErrorCodeRequired},
		{"foreign phone", func(a *api.Address) { a.Phone = "+84905550172" }, "phone", api.FieldErrorCodeInvalidPhone},
		{"no postcode", func(a *api.Address) { a.Postcode = "" }, "postcode", api.FieldErrorCodeRequired},
		{"short postcode", func(a *api.Address) { a.Postcode = "2125" }, "postcode", api.FieldErrorCodeInvalidPostcode},
		{"unknown country", func(a *api.Address) { a.CountryCode = "ZZ" }, "country_code", api.FieldErrorCodeUnknownCountry},
		{"origin country", func(a *api.Address) { a.CountryCode = "VN" }, "country_code", api.FieldErrorCodeOriginCountry},
	} {
		t.Run(testCase.title, func(t *testing.T) {
			receiver := testserver.NewReceiverAddress("US")
			testCase.edit(&receiver)
			_, actual := address.NormalizeReceiver(receiver)
			assert.Equal(t, problem.Fields{{Field: testCase.field, Code: testCase.expectedCode}}, actual)
		})
	}
}

func TestNormalizeSender_RejectsAddressAbroad(t *testing.T) {
	t.Parallel()
	_, actual := address.NormalizeSender(testserver.NewReceiverAddress("JP"))
	assert.Equal(t, problem.Fields{{Field: "country_code", Code: api.FieldErrorCodeNotOriginCountry}}, actual)
}
