package quote_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/quote"
	"guixa/server/internal/testserver"
)

func listModes(options []api.QuoteOption) []api.Mode {
	modes := make([]api.Mode, len(options))
	for index, option := range options {
		modes[index] = option.Mode
	}
	return modes
}

func TestCreateQuote_ReturnsAirExpressAndSea(t *testing.T) {
	t.Parallel()
	actual := testserver.Start(t).NewSender().CreateQuote("US")

	assert.Equal(t, []api.QuoteOption{
		{Mode: "air", PriceVND: 3_050_000, ChargeableKg: 5, MinKg: 0.5, WeightBasis: "actual", TransitMin: 3, TransitMax: 5, Tag: "fastest"},
		{Mode: "express", PriceVND: 2_500_000, ChargeableKg: 5, MinKg: 1, WeightBasis: "actual", TransitMin: 8, TransitMax: 12, Tag: "cheapest"},
		{Mode: "sea", PriceVND: 3_400_000, ChargeableKg: 5, MinKg: 20, WeightBasis: "minimum", TransitMin: 45, TransitMax: 60, Tag: "heavy_goods"},
	}, actual.Options)
}

func TestCreateQuote_ChargesVolumetricWeightOfBulkyBox(t *testing.T) {
	t.Parallel()
	dimensions := api.Dimensions{Length: 50, Width: 40, Height: 40}
	input := api.QuoteInput{DestinationCode: "JP", WeightKg: 2, Packages: 1, DimensionsCm: dimensions}

	actual := testserver.Decode[api.Quote](testserver.Start(t).NewSender().Post("/quotes", input))

	assert.Equal(t, dimensions, actual.DimensionsCm)
	assert.Equal(t, 16.0, actual.Options[0].ChargeableKg)
	assert.Equal(t, 450_000+16*190_000, actual.Options[0].PriceVND)
}

func TestCreateQuote_OmitsModesWithoutRateCard(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	assert.Equal(t, []api.Mode{api.ModeAir, api.ModeExpress}, listModes(sender.CreateQuote("HK").Options))
	assert.Empty(t, sender.CreateQuote("BR").Options)
}

func TestCreateQuote_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	testCases := []struct {
		input        api.QuoteInput
		field        string
		expectedCode api.FieldErrorCode
	}{
		{api.QuoteInput{DestinationCode: "JP", WeightKg: 0.09, Packages: 1}, "weight_kg", api.FieldErrorCodeTooSmall},
		{api.QuoteInput{DestinationCode: "JP", WeightKg: 1000.1, Packages: 1}, "weight_kg", api.FieldErrorCodeTooLarge},
		{api.QuoteInput{DestinationCode: "JP", WeightKg: 1, Packages: 0}, "packages", api.FieldErrorCodeTooSmall},
		{api.QuoteInput{DestinationCode: "JP", WeightKg: 1, Packages: 51}, "packages", api.FieldErrorCodeTooLarge},
		{api.QuoteInput{DestinationCode: "VN", WeightKg: 1, Packages: 1}, "destination_code", api.FieldErrorCodeOriginCountry},
		{api.QuoteInput{DestinationCode: "ZZ", WeightKg: 1, Packages: 1}, "destination_code", api.FieldErrorCodeUnknownCountry},
	}
	for _, testCase := range testCases {
		sender.Post("/quotes", testCase.input).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestGetUnexpired_RefusesQuoteOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	created := server.NewSender().CreateQuote("JP")

	_, err := server.Services.Quotes.GetUnexpired(t.Context(), server.NewSender().User.ID, created.ID)

	assert.Equal(t, api.ErrorCodeQuoteExpired, problem.GetCode(err))
}

func TestDeleteExpired_RemovesOnlyExpiredQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender := server.NewSender()
	sender.CreateQuote("JP")
	server.Clock.Advance(time.Hour)
	sender.CreateQuote("US")
	server.Clock.Advance(quote.Lifetime - time.Minute)

	require.NoError(t, server.Services.Quotes.DeleteExpired(t.Context()))

	var actual []string
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT array_agg(destination_code) FROM quotes").Scan(&actual))
	assert.Equal(t, []string{"US"}, actual)
}
