package quote

import (
	"cmp"
	"math"
	"slices"

	"guixa/server/internal/api"
	"guixa/server/internal/quote/quotedb"
)

// mass is a weight in a unit so small that every volumetric weight is a whole number of units.
// Dividing a volume by 6,000 therefore loses nothing, and a price is rounded only once.
type mass int

const (
	gramsPerKg = 1000

	// Dimensions are exact to a hundredth of a centimetre.
	stepsPerCm      = 100
	stepsPerCubicCm = stepsPerCm * stepsPerCm * stepsPerCm

	airCubicCmPerKg = 5000
	seaCubicCmPerKg = 6000
	// divisorMultiple is the least common multiple of the two volumetric divisors.
	divisorMultiple = 30000

	kilogram mass = divisorMultiple * stepsPerCubicCm
	gram          = kilogram / gramsPerKg

	priceStepVND = 1000
)

func convertToGrams(kg float64) int {
	return int(math.Round(kg * gramsPerKg))
}

func convertToKg(grams int) float64 {
	return float64(grams) / gramsPerKg
}

func divideRoundingUp(dividend, divisor int) int {
	return (dividend + divisor - 1) / divisor
}

// calculateVolumetricMass returns 0 for a parcel without dimensions.
func calculateVolumetricMass(parcel api.QuoteInput, mode api.Mode) mass {
	volume := parcel.Packages
	for _, cm := range []float64{parcel.DimensionsCm.Length, parcel.DimensionsCm.Width, parcel.DimensionsCm.Height} {
		volume *= int(math.Round(cm * stepsPerCm))
	}
	if mode == api.ModeSea {
		return mass(volume) * (divisorMultiple / seaCubicCmPerKg)
	}
	return mass(volume) * (divisorMultiple / airCubicCmPerKg)
}

// calculatePrice returns base_vnd + per_kg_vnd × max(chargeable, min_kg), rounded up to priceStepVND.
func calculatePrice(card quotedb.RateCard, chargeable mass) int {
	billed := max(chargeable, mass(card.MinGrams)*gram)
	// Whole kilograms and the remainder are multiplied apart, which keeps both products within 64 bits.
	// Rounding the remainder up to 1 VND cannot change the result of rounding up to priceStepVND.
	wholeVND := card.PerKgVND * int(billed/kilogram)
	remainderVND := divideRoundingUp(card.PerKgVND*int(billed%kilogram), int(kilogram))
	return divideRoundingUp(card.BaseVND+wholeVND+remainderVND, priceStepVND) * priceStepVND
}

// buildOptions returns one tagged option for each card, in the order of cards.
func buildOptions(parcel api.QuoteInput, cards []quotedb.RateCard) []api.QuoteOption {
	options := make([]api.QuoteOption, len(cards))
	for index, card := range cards {
		options[index] = buildOption(parcel, card)
	}
	for index, option := range options {
		options[index].Tag = selectTag(option, options)
	}
	return options
}

func buildOption(parcel api.QuoteInput, card quotedb.RateCard) api.QuoteOption {
	chargeable, basis := mass(convertToGrams(parcel.WeightKg))*gram, api.WeightBasisActual
	if volumetric := calculateVolumetricMass(parcel, card.Mode); volumetric > chargeable {
		chargeable, basis = volumetric, api.WeightBasisVolumetric
	}
	if mass(card.MinGrams)*gram > chargeable {
		basis = api.WeightBasisMinimum
	}
	return api.QuoteOption{
		Mode:         card.Mode,
		PriceVND:     calculatePrice(card, chargeable),
		ChargeableKg: convertToKg(convertToGrams(float64(chargeable) / float64(kilogram))),
		MinKg:        convertToKg(card.MinGrams),
		WeightBasis:  basis,
		TransitMin:   card.TransitMin,
		TransitMax:   card.TransitMax,
	}
}

func selectTag(option api.QuoteOption, options []api.QuoteOption) api.QuoteTag {
	switch {
	case isBest(option, options, compareTransit):
		return api.QuoteTagFastest
	case isBest(option, options, comparePrice):
		return api.QuoteTagCheapest
	case option.Mode == api.ModeSea:
		return api.QuoteTagHeavyGoods
	default:
		return api.QuoteTagBalanced
	}
}

// isBest reports whether option beats at least one of options and loses to none.
func isBest(option api.QuoteOption, options []api.QuoteOption, compare func(a, b api.QuoteOption) int) bool {
	return compare(option, slices.MinFunc(options, compare)) == 0 && compare(option, slices.MaxFunc(options, compare)) < 0
}

func compareTransit(a, b api.QuoteOption) int {
	return cmp.Or(cmp.Compare(a.TransitMax, b.TransitMax), cmp.Compare(a.TransitMin, b.TransitMin))
}

func comparePrice(a, b api.QuoteOption) int {
	return cmp.Compare(a.PriceVND, b.PriceVND)
}
