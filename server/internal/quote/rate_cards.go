package quote

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/quote/quotedb"
)

var previewWeightsKg = []int{1, 5, 20}

// ListServedCountries returns the codes of the countries that have at least one rate card.
func (s *Service) ListServedCountries(ctx context.Context) ([]string, error) {
	countryCodes, err := s.queries.ListServedCountries(ctx)
	if err != nil {
		return nil, fmt.Errorf("list served countries: %w", err)
	}
	return countryCodes, nil
}

// ListRateCards returns every rate card, by country and then by mode.
func (s *Service) ListRateCards(ctx context.Context) ([]api.RateCard, error) {
	rows, err := s.queries.ListRateCards(ctx)
	if err != nil {
		return nil, fmt.Errorf("list rate cards: %w", err)
	}
	cards := make([]api.RateCard, len(rows))
	for index, row := range rows {
		cards[index] = convertRateCard(row.RateCard, row.AuthorName)
	}
	return cards, nil
}

// SaveRateCard creates or replaces a rate card. Existing quotes and orders keep their prices.
func (s *Service) SaveRateCard(
	ctx context.Context, authorID uuid.UUID, countryCode string, mode api.Mode, input api.RateCardInput,
) (api.RateCard, error) {
	if err := address.ValidateDestination("country_code", countryCode); err != nil {
		return api.RateCard{}, err
	}
	if input.TransitMin > input.TransitMax {
		return api.RateCard{}, problem.InvalidField("transit_min", api.FieldErrorCodeTransitRangeInverted)
	}
	row, err := s.queries.SaveRateCard(ctx, quotedb.SaveRateCardParams{
		CountryCode: countryCode,
		Mode:        mode,
		BaseVND:     input.BaseVND,
		PerKgVND:    input.PerKgVND,
		MinGrams:    convertToGrams(input.MinKg),
		TransitMin:  input.TransitMin,
		TransitMax:  input.TransitMax,
		UpdatedAt:   s.deps.Now(),
		UpdatedBy:   uuid.NullUUID{UUID: authorID, Valid: true},
	})
	if err != nil {
		return api.RateCard{}, fmt.Errorf("save rate card %s/%s: %w", countryCode, mode, err)
	}
	return convertRateCard(row.RateCard, row.AuthorName), nil
}

// DeleteRateCard stops offering a mode to a country. Deleting an absent card succeeds.
func (s *Service) DeleteRateCard(ctx context.Context, countryCode string, mode api.Mode) error {
	if err := s.queries.DeleteRateCard(ctx, quotedb.DeleteRateCardParams{CountryCode: countryCode, Mode: mode}); err != nil {
		return fmt.Errorf("delete rate card %s/%s: %w", countryCode, mode, err)
	}
	return nil
}

// PreviewPrices returns what a tariff would charge at each of previewWeightsKg.
func PreviewPrices(tariff api.Tariff) []api.PricePreview {
	card := quotedb.RateCard{BaseVND: tariff.BaseVND, PerKgVND: tariff.PerKgVND, MinGrams: convertToGrams(tariff.MinKg)}
	previews := make([]api.PricePreview, len(previewWeightsKg))
	for index, weightKg := range previewWeightsKg {
		previews[index] = api.PricePreview{WeightKg: float64(weightKg), PriceVND: calculatePrice(card, mass(weightKg)*kilogram)}
	}
	return previews
}

func convertRateCard(card quotedb.RateCard, authorName string) api.RateCard {
	return api.RateCard{
		CountryCode: card.CountryCode,
		Mode:        card.Mode,
		BaseVND:     card.BaseVND,
		PerKgVND:    card.PerKgVND,
		MinKg:       convertToKg(card.MinGrams),
		TransitMin:  card.TransitMin,
		TransitMax:  card.TransitMax,
		UpdatedAt:   card.UpdatedAt,
		UpdatedBy:   authorName,
	}
}
