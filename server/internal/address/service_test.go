package address_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func listAddresses(client *testserver.Client) []api.SavedAddress {
	return testserver.Decode[api.SavedAddressPage](client.Get("/addresses")).Items
}

func newReceiverAt(line string) api.Address {
	receiver := testserver.NewReceiverAddress("US")
	receiver.Line = line
	return receiver
}

func TestListAddresses_PaginatesByUseCountThenLastUse(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	for _, line := range []string{"A", "B", "B", "C", "D", "E"} {
		sender.SaveAddress(newReceiverAt(line))
	}

	var actual []string
	for path := "/addresses?limit=2"; ; {
		page := testserver.Decode[api.SavedAddressPage](sender.Get(path))
		for _, item := range page.Items {
			actual = append(actual, item.Line)
		}
		if page.NextCursor == "" {
			break
		}
		path = "/addresses?limit=2&cursor=" + page.NextCursor
	}

	assert.Equal(t, []string{"B", "E", "D", "C", "A"}, actual)
}

func TestListAddresses_OmitsDefaultSender(t *testing.T) {
	t.Parallel()
	sender, home := testserver.Start(t).NewSender(), testserver.NewSenderAddress()
	profile := map[string]any{"full_name": home.ContactName, "phone": home.Phone, "default_address": home}

	user := testserver.Decode[api.User](sender.Put("/me", profile))

	assert.Equal(t, home, user.DefaultAddress)
	assert.Empty(t, listAddresses(sender))
}

func TestSaveAddress_CountsAnotherSpellingAsAnotherUse(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	first := sender.SaveAddress(testserver.NewReceiverAddress("US"))

	actual := sender.SaveAddress(api.Address{
		ContactName: "LINH NGUYEN", Phone: "617.555.0142", Line: "42, savin hill ave.", City: "Dorchester",
		Region: "Massachusetts", Postcode: " 02125", CountryCode: "US",
	})

	assert.Equal(t, first.ID, actual.ID)
	assert.Equal(t, 2, actual.UseCount)
}

func TestSaveAddress_DistinguishesHouseNumbersWithEqualDigits(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	assert.NotEqual(t, sender.SaveAddress(newReceiverAt("1-23 Main St")).ID, sender.SaveAddress(newReceiverAt("12-3 Main St")).ID)
}

func TestSaveAddress_KeepsLabelWhenSavedAgainWithoutOne(t *testing.T) {
	t.Parallel()
	sender, receiver := testserver.Start(t).NewSender(), testserver.NewReceiverAddress("JP")
	sender.Post("/addresses", struct {
		api.Address
		Label string `json:"label"`
	}{receiver, "Nhà chị Hoa"}).RequireSuccess()

	assert.Equal(t, "Nhà chị Hoa", sender.SaveAddress(receiver).Label)
}

func TestSaveAddress_StoresConcurrentSavesOnce(t *testing.T) {
	t.Parallel()
	const saveCount = 8
	sender := testserver.Start(t).NewSender()
	var group sync.WaitGroup
	for range saveCount {
		group.Go(func() { assert.Equal(t, http.StatusCreated, sender.Post("/addresses", newReceiverAt("A")).Status) })
	}
	group.Wait()

	actual := listAddresses(sender)
	require.Len(t, actual, 1)
	assert.Equal(t, saveCount, actual[0].UseCount)
}

func TestSaveAddress_RejectsReceiverInVietnam(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	sender.Post("/addresses", testserver.NewSenderAddress()).RequireFieldError("country_code", api.FieldErrorCodeOriginCountry)
}

func TestUpdateAddress_ReplacesFieldsAndKeepsUseCount(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	sender.SaveAddress(newReceiverAt("A"))
	expected := sender.SaveAddress(newReceiverAt("A"))
	expected.Line = "B"

	sender.Put(fmt.Sprint("/addresses/", expected.ID), newReceiverAt("B")).RequireSuccess()

	assert.Equal(t, []api.SavedAddress{expected}, listAddresses(sender))
}

func TestUpdateAddress_RejectsDuplicateOfAnotherAddress(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	sender.SaveAddress(newReceiverAt("A"))
	path := fmt.Sprint("/addresses/", sender.SaveAddress(newReceiverAt("B")).ID)

	sender.Put(path, newReceiverAt("a")).RequireFieldError("line", api.FieldErrorCodeDuplicateAddress)
}

func TestDeleteAddress_RemovesItFromList(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	sender.Delete(fmt.Sprint("/addresses/", sender.SaveAddress(newReceiverAt("A")).ID)).RequireSuccess()
	assert.Empty(t, listAddresses(sender))
}

func TestAddresses_AreHiddenFromAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	path, other := fmt.Sprint("/addresses/", server.NewSender().SaveAddress(newReceiverAt("A")).ID), server.NewSender()

	assert.Empty(t, listAddresses(other))
	other.Put(path, newReceiverAt("B")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	other.Delete(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestValidateAddress_NormalizesWithoutSaving(t *testing.T) {
	t.Parallel()
	sender, expected := testserver.Start(t).NewSender(), testserver.NewReceiverAddress("JP")
	input := expected
	input.Phone, input.Postcode = "090-1234-5678", "5300001"

	assert.Equal(t, expected, testserver.Decode[api.Address](sender.Post("/addresses/validate", input)))
	assert.Empty(t, listAddresses(sender))
}

func TestParseAddress_ReturnsFieldsThatCanBeSaved(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	input := api.AddressParseInput{Text: "Trần Gia Hân, 18 John St, Cabramatta NSW 2166, 0491 570 156"}

	actual := sender.SaveAddress(testserver.Decode[api.Address](sender.Post("/addresses/parse", input)))

	assert.Equal(t, "Cabramatta", actual.City)
	assert.InDelta(t, -33.9, actual.Lat, 0.1)
}
