package quote_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/sample"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

var rateCardInput = api.RateCardInput{BaseVND: 100_000, PerKgVND: 50_000, MinKg: 2.5, TransitMin: 3, TransitMax: 6}

func listRateCards(staff *testserver.Client) []api.RateCard {
	return testserver.Decode[api.RateCardList](staff.Get("/staff/rate-cards")).Items
}

func TestSaveRateCard_PricesLaterQuotes(t *testing.T) {
	t.Parallel()
	staff := testserver.Start(t).NewStaff()
	for _, countryCode := range []string{"JP", "BR"} {
		staff.Put("/staff/rate-cards/"+countryCode+"/air", rateCardInput).RequireSuccess()

		assert.Equal(t, 350_000, staff.CreateQuote(countryCode).Options[0].PriceVND, countryCode)
	}
}

func TestSaveRateCard_RecordsAuthor(t *testing.T) {
	t.Parallel()
	staff := testserver.Start(t).NewStaff()
	staff.Put("/me", api.ProfileInput{FullName: "Lê Thu Hà", Phone: "0905550172"}).RequireSuccess()

	actual := testserver.Decode[api.RateCard](staff.Put("/staff/rate-cards/JP/sea", rateCardInput))

	assert.Equal(t, api.RateCard{
		CountryCode: "JP", Mode: api.ModeSea, BaseVND: 100_000, PerKgVND: 50_000, MinKg: 2.5, TransitMin: 3, TransitMax: 6,
		UpdatedAt: actual.UpdatedAt, UpdatedBy: "Lê Thu Hà",
	}, actual)
	assert.Contains(t, listRateCards(staff), actual)
}

func TestSaveRateCard_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	staff := testserver.Start(t).NewStaff()
	negativePrice, invertedTransit := rateCardInput, rateCardInput
	negativePrice.BaseVND, invertedTransit.TransitMin = -1, 7

	staff.Put("/staff/rate-cards/JP/air", negativePrice).RequireFieldError("base_vnd", api.FieldErrorCodeTooSmall)
	staff.Put("/staff/rate-cards/JP/air", invertedTransit).RequireFieldError("transit_min", api.FieldErrorCodeTransitRangeInverted)
	staff.Put("/staff/rate-cards/VN/air", rateCardInput).RequireFieldError("country_code", api.FieldErrorCodeOriginCountry)
}

func TestDeleteRateCard_StopsServingCountryWithItsLastCard(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	staff := server.NewStaff()
	isServed := func() bool {
		countryCodes, err := server.Services.Quotes.ListServedCountries(t.Context())
		require.NoError(t, err)
		return slices.Contains(countryCodes, "HK")
	}

	staff.Delete("/staff/rate-cards/HK/air").RequireSuccess()
	assert.True(t, isServed())
	staff.Delete("/staff/rate-cards/HK/express").RequireSuccess()
	assert.False(t, isServed())
}

func TestPreviewRateCard_PricesThreeWeights(t *testing.T) {
	t.Parallel()
	tariff := api.Tariff{BaseVND: 100_000, PerKgVND: 50_100, MinKg: 2.5}

	actual := testserver.Decode[api.PricePreviewList](testserver.Start(t).NewStaff().Post("/staff/rate-cards/preview", tariff))

	assert.Equal(t, []api.PricePreview{{WeightKg: 1, PriceVND: 226_000}, {WeightKg: 5, PriceVND: 351_000}, {WeightKg: 20, PriceVND: 1_102_000}}, actual.Items)
}

func TestSeedRateCards_KeepsEditsAndDeletions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	staff := server.NewStaff()
	staff.Put("/staff/rate-cards/JP/air", rateCardInput).RequireSuccess()
	staff.Delete("/staff/rate-cards/JP/sea").RequireSuccess()
	expected := listRateCards(staff)

	require.NoError(t, sample.SeedRateCards(t.Context(), server.Pool))

	assert.Equal(t, expected, listRateCards(staff))
}
