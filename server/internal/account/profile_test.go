package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func newProfile() api.ProfileInput {
	return api.ProfileInput{FullName: "Đặng Mỹ Duyên", Phone: "+84905550172", Company: "Tiệm Mây", DefaultAddress: testserver.NewSenderAddress()}
}

func TestUpdateProfile_StoresCleanText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	input := newProfile()
	input.FullName, input.Company = norm.NFD.String(" Đặng  Mỹ\u200b Duyên\n"), "Tiệm\u00a0Mây "

	client.Put("/me", input).RequireSuccess()

	actual := getProfile(client)
	assert.Equal(t, "Đặng Mỹ Duyên", actual.FullName)
	assert.Equal(t, "Tiệm Mây", actual.Company)
}

func TestUpdateProfile_NormalizesPhone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, input := server.NewSender(), newProfile()

	for _, input.Phone = range []string{"090 555 0172", "+84 090 555 0172", "(090) 555-0172"} {
		assert.Equal(t, "+84905550172", testserver.Decode[api.User](client.Put("/me", input)).Phone, input.Phone)
	}
}

func TestUpdateProfile_ReportsEveryInvalidFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	expected := testserver.Decode[api.User](client.Put("/me", newProfile()))

	response := client.Put("/me", api.ProfileInput{FullName: "\u200b ", Phone: "+1 604 555 0142", DefaultAddress: testserver.NewReceiverAddress("JP")})

	response.RequireFieldError("full_name", api.FieldErrorCodeRequired)
	response.RequireFieldError("phone", api.FieldErrorCodeInvalidPhone)
	response.RequireFieldError("default_address.country_code", api.FieldErrorCodeNotOriginCountry)
	assert.Equal(t, expected, getProfile(client))
}

func TestUpdateProfile_ReplacesDefaultAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, input := server.NewSender(), newProfile()
	client.Put("/me", input).RequireSuccess()
	input.DefaultAddress.Line = "8 Lê Lợi"

	client.Put("/me", input).RequireSuccess()

	actual := useSession(server, signIn(server, client.User.Email, testserver.Password)).User
	assert.Equal(t, input.DefaultAddress, actual.DefaultAddress)
	assert.NotZero(t, actual.DefaultAddressID)
}

func TestUpdateProfile_RemovesAbsentDefaultAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, input := server.NewSender(), newProfile()
	client.Put("/me", input).RequireSuccess()
	input.DefaultAddress = api.Address{}

	actual := testserver.Decode[api.User](client.Put("/me", input))

	assert.Zero(t, actual.DefaultAddress)
	assert.Zero(t, actual.DefaultAddressID)
}

func TestSetLanguage_StoresLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()

	client.Put("/me/language", api.LanguageInput{Language: api.LanguageEn}).RequireSuccess()

	assert.Equal(t, api.LanguageEn, getProfile(client).Language)
}
