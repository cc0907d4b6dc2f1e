package quote

import (
	"math/big"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"guixa/server/internal/api"
	"guixa/server/internal/quote/quotedb"
)

func TestBuildOption(t *testing.T) {
	t.Parallel()
	box, largestBox := api.Dimensions{Length: 50, Width: 40, Height: 40}, api.Dimensions{Length: 500, Width: 500, Height: 500}
	airCard := quotedb.RateCard{Mode: api.ModeAir, BaseVND: 200_000, PerKgVND: 100_000, MinGrams: 500}
	testCases := map[string]struct {
		parcel        api.QuoteInput
		card          quotedb.RateCard
		expectedVND   int
		expectedKg    float64
		expectedBasis api.WeightBasis
	}{
		"8.3 kg has no floating-point error":   {api.QuoteInput{WeightKg: 8.3, Packages: 1}, airCard, 1_030_000, 8.3, "actual"},
		"one more gram rounds up to 1,000 VND": {api.QuoteInput{WeightKg: 8.301, Packages: 1}, airCard, 1_031_000, 8.301, "actual"},
		"weight is the total of all packages":  {api.QuoteInput{WeightKg: 18, Packages: 3}, airCard, 2_000_000, 18, "actual"},
		"dimensions are per package":           {api.QuoteInput{WeightKg: 6, Packages: 3, DimensionsCm: box}, airCard, 5_000_000, 48, "volumetric"},
		"a dense box is charged by weight":     {api.QuoteInput{WeightKg: 17, Packages: 1, DimensionsCm: box}, airCard, 1_900_000, 17, "actual"},
		"a light parcel is priced at min_kg":   {api.QuoteInput{WeightKg: 0.1, Packages: 1}, airCard, 250_000, 0.1, "minimum"},
		"sea volume is not rounded before the price": {
			api.QuoteInput{WeightKg: 2, Packages: 1, DimensionsCm: box},
			quotedb.RateCard{Mode: api.ModeSea, PerKgVND: 60_000},
			800_000, 13.333, "volumetric",
		},
		"the largest values do not overflow": {
			api.QuoteInput{WeightKg: 1000, Packages: 50, DimensionsCm: largestBox},
			quotedb.RateCard{Mode: api.ModeSea, BaseVND: 1_000_000_000, PerKgVND: 100_000_000, MinGrams: 1_000_000},
			104_167_666_667_000, 1_041_666.667, "volumetric",
		},
	}
	for title, testCase := range testCases {
		t.Run(title, func(t *testing.T) {
			actual := buildOption(testCase.parcel, testCase.card)

			assert.Equal(t, testCase.expectedVND, actual.PriceVND)
			assert.Equal(t, testCase.expectedKg, actual.ChargeableKg)
			assert.Equal(t, testCase.expectedBasis, actual.WeightBasis)
		})
	}
}

func TestBuildOption_MatchesRationalArithmetic(t *testing.T) {
	t.Parallel()
	divisorByMode := map[api.Mode]int64{api.ModeAir: 5000, api.ModeExpress: 5000, api.ModeSea: 6000}
	rapid.Check(t, func(t *rapid.T) {
		card := quotedb.RateCard{
			Mode:     rapid.SampledFrom([]api.Mode{api.ModeAir, api.ModeExpress, api.ModeSea}).Draw(t, "mode"),
			BaseVND:  rapid.IntRange(0, 1_000_000_000).Draw(t, "base_vnd"),
			PerKgVND: rapid.IntRange(1, 100_000_000).Draw(t, "per_kg_vnd"),
			MinGrams: rapid.IntRange(0, 1_000_000).Draw(t, "min_grams"),
		}
		grams, packages := rapid.Int64Range(100, 1_000_000).Draw(t, "grams"), rapid.Int64Range(1, 50).Draw(t, "packages")
		sides := rapid.SliceOfN(rapid.Int64Range(100, 50_000), 3, 3).Draw(t, "hundredths_of_cm")

		actual := buildOption(api.QuoteInput{
			WeightKg:     float64(grams) / 1000,
			Packages:     int(packages),
			DimensionsCm: api.Dimensions{Length: float64(sides[0]) / 100, Width: float64(sides[1]) / 100, Height: float64(sides[2]) / 100},
		}, card).PriceVND

		billedKg := slices.MaxFunc([]*big.Rat{
			big.NewRat(grams, 1000),
			big.NewRat(int64(card.MinGrams), 1000),
			big.NewRat(packages*sides[0]*sides[1]*sides[2], 1_000_000*divisorByMode[card.Mode]),
		}, (*big.Rat).Cmp)
		exactWeightVND := new(big.Rat).Mul(billedKg, big.NewRat(int64(card.PerKgVND), 1))
		require.Zero(t, actual%1000)
		require.LessOrEqual(t, exactWeightVND.Cmp(big.NewRat(int64(actual-card.BaseVND), 1)), 0, "price is below the exact one")
		require.Positive(t, exactWeightVND.Cmp(big.NewRat(int64(actual-card.BaseVND-1000), 1)), "price is rounded up too far")
	})
}

func TestBuildOptions_TagsFromNumbers(t *testing.T) {
	t.Parallel()
	newCard := func(mode api.Mode, perKgVND, transitDays int) quotedb.RateCard {
		return quotedb.RateCard{Mode: mode, PerKgVND: perKgVND, TransitMin: transitDays, TransitMax: transitDays}
	}
	air, express, sea := newCard("air", 9000, 2), newCard("express", 5000, 6), newCard("sea", 1000, 30)
	testCases := map[string]struct {
		cards    []quotedb.RateCard
		expected []api.QuoteTag
	}{
		"sea is cheapest":           {[]quotedb.RateCard{air, express, sea}, []api.QuoteTag{"fastest", "balanced", "cheapest"}},
		"sea costs more":            {[]quotedb.RateCard{air, express, newCard("sea", 6000, 30)}, []api.QuoteTag{"fastest", "cheapest", "heavy_goods"}},
		"express beats air":         {[]quotedb.RateCard{air, newCard("express", 5000, 1), sea}, []api.QuoteTag{"balanced", "fastest", "cheapest"}},
		"air wins on both":          {[]quotedb.RateCard{newCard("air", 1000, 2), express}, []api.QuoteTag{"fastest", "balanced"}},
		"two share the lowest cost": {[]quotedb.RateCard{air, newCard("express", 1000, 6), sea}, []api.QuoteTag{"fastest", "cheapest", "cheapest"}},
		"a sole option beats none":  {[]quotedb.RateCard{sea}, []api.QuoteTag{"heavy_goods"}},
	}
	for title, testCase := range testCases {
		t.Run(title, func(t *testing.T) {
			var actual []api.QuoteTag
			for _, option := range buildOptions(api.QuoteInput{WeightKg: 1, Packages: 1}, testCase.cards) {
				actual = append(actual, option.Tag)
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
