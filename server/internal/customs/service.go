// Package customs decides what may be sent to a destination.
// README.md describes the bundled tables and how typed text is parsed.
package customs

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/customs/customsdb"
	"guixa/server/internal/text"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// Service checks goods against the stored rules, and lets staff maintain them.
// Each check reads its rules in one query, so an edit applies on every replica at once.
type Service struct {
	deps    Dependencies
	queries *customsdb.Queries
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	getLexicon() // Built now, so that the first check does not wait for it.
	return &Service{deps: deps, queries: customsdb.New(deps.Pool)}
}

// ModelItem is an item as the model classified it. Its fields are untrusted, and may be empty or outside their enums.
type ModelItem struct {
	Name     string
	ItemKind string
	Category api.Category
	Verdict  api.Verdict
	Note     string
	Quantity int
}

// CheckText returns a finding for each item that a typed description names, in the order of the text.
func (s *Service) CheckText(ctx context.Context, destinationCode, description string) ([]Finding, error) {
	return s.checkItems(ctx, destinationCode, parseItems(description))
}

// CheckTypedList is CheckText for a destinationCode that is not yet validated, with the notes in language.
func (s *Service) CheckTypedList(ctx context.Context, destinationCode, description string, language api.Language) ([]api.CheckedItem, error) {
	if err := address.ValidateDestination("destination_code", destinationCode); err != nil {
		return nil, err
	}
	findings, err := s.CheckText(ctx, destinationCode, description)
	return LocalizeFindings(findings, language), err
}

// CheckModelItem cross-checks the model's verdict against the rules for its category, its kind and the kinds in its name.
func (s *Service) CheckModelItem(ctx context.Context, destinationCode string, modelItem ModelItem) (Finding, error) {
	findings, err := s.checkItems(ctx, destinationCode, []item{convertModelItem(modelItem)})
	if err != nil {
		return Finding{}, err
	}
	return findings[0], nil
}

func convertModelItem(modelItem ModelItem) item {
	converted := item{name: text.CleanLine(modelItem.Name), quantity: max(modelItem.Quantity, 0), category: api.CategoryOther}
	if modelItem.Category.Valid() {
		converted.category = modelItem.Category
	}
	if kind, isKnown := getCatalog().kindsByID[modelItem.ItemKind]; isKnown {
		converted.addKinds(kind)
	}
	for _, named := range parseItems(modelItem.Name) {
		converted.addKinds(named.kinds...)
	}
	converted.minimum = consultantRule
	if modelItem.Verdict.Valid() {
		note := text.Clean(modelItem.Note)
		converted.minimum = rule{Verdict: modelItem.Verdict, NoteVi: note, NoteEn: note}
	}
	return converted
}

func (s *Service) checkItems(ctx context.Context, destinationCode string, items []item) ([]Finding, error) {
	parameters := customsdb.ListApplicableRulesParams{DestinationCode: destinationCode}
	for _, checked := range items {
		for _, category := range checked.listCategories() {
			parameters.Categories = append(parameters.Categories, string(category))
		}
		for _, kind := range checked.kinds {
			parameters.ItemKinds = append(parameters.ItemKinds, kind.id)
		}
	}
	rules, err := s.queries.ListApplicableRules(ctx, parameters)
	if err != nil {
		return nil, fmt.Errorf("list customs rules for %s: %w", destinationCode, err)
	}
	return decideVerdicts(items, rules), nil
}
