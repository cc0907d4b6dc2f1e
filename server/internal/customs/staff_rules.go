package customs

import (
	"context"
	"fmt"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/customs/customsdb"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

// ListRules returns the category rules and then the item rules of scope, which is a destination or "all".
func (s *Service) ListRules(ctx context.Context, scope string) ([]api.CustomsRule, error) {
	if err := validateScope(scope); err != nil {
		return nil, err
	}
	rows, err := s.queries.ListScopeRules(ctx, scope)
	if err != nil {
		return nil, fmt.Errorf("list customs rules of %s: %w", scope, err)
	}
	rules := make([]api.CustomsRule, len(rows))
	for index, row := range rows {
		rules[index] = convertRule(row.CustomsRule, row.AuthorName)
	}
	return rules, nil
}

// SaveCategoryRule creates or replaces the rule for a category at a destination.
func (s *Service) SaveCategoryRule(
	ctx context.Context, authorID uuid.UUID, countryCode string, category api.Category, input api.CustomsRuleInput,
) (api.CustomsRule, error) {
	if err := address.ValidateDestination("country_code", countryCode); err != nil {
		return api.CustomsRule{}, err
	}
	return s.saveRule(ctx, authorID, customsdb.SaveRuleParams{Scope: countryCode, Category: category}, input)
}

// SaveItemRule creates or replaces the rule for an item kind in scope.
func (s *Service) SaveItemRule(
	ctx context.Context, authorID uuid.UUID, scope, kindID string, input api.CustomsRuleInput,
) (api.CustomsRule, error) {
	if err := validateItemRuleKey(scope, kindID); err != nil {
		return api.CustomsRule{}, err
	}
	return s.saveRule(ctx, authorID, customsdb.SaveRuleParams{Scope: scope, ItemKind: kindID}, input)
}

// DeleteItemRule deletes the rule for an item kind in scope. No later import restores it.
func (s *Service) DeleteItemRule(ctx context.Context, authorID uuid.UUID, scope, kindID string) error {
	if err := validateItemRuleKey(scope, kindID); err != nil {
		return err
	}
	rowCount, err := s.queries.DeleteItemRule(ctx, customsdb.DeleteItemRuleParams{
		Scope: scope, ItemKind: kindID, UpdatedAt: s.deps.Now(), UpdatedBy: uuid.NullUUID{UUID: authorID, Valid: true},
	})
	if err != nil {
		return fmt.Errorf("delete customs rule %s/%s: %w", scope, kindID, err)
	}
	if rowCount == 0 {
		return problem.NotFound("customs rule", scope+"/"+kindID)
	}
	return nil
}

// saveRule stores input under the key that parameters already holds.
func (s *Service) saveRule(
	ctx context.Context, authorID uuid.UUID, parameters customsdb.SaveRuleParams, input api.CustomsRuleInput,
) (api.CustomsRule, error) {
	parameters.Verdict = input.Verdict
	parameters.NoteVi, parameters.NoteEn = text.Clean(input.NoteVi), text.Clean(input.NoteEn)
	parameters.Authority, parameters.SourceURL = text.CleanLine(input.Authority), text.CleanLine(input.SourceURL)
	parameters.UpdatedAt, parameters.UpdatedBy = s.deps.Now(), uuid.NullUUID{UUID: authorID, Valid: true}

	var fields problem.Fields
	if parameters.NoteVi == "" {
		fields.Add("note_vi", api.FieldErrorCodeRequired)
	}
	if parameters.NoteEn == "" {
		fields.Add("note_en", api.FieldErrorCodeRequired)
	}
	if parameters.SourceURL != "" && !isWebURL(parameters.SourceURL) {
		fields.Add("source_url", api.FieldErrorCodeInvalidURL)
	}
	if err := fields.Err(); err != nil {
		return api.CustomsRule{}, err
	}

	row, err := s.queries.SaveRule(ctx, parameters)
	if err != nil {
		return api.CustomsRule{}, fmt.Errorf("save customs rule %s/%s%s: %w", parameters.Scope, parameters.Category, parameters.ItemKind, err)
	}
	return convertRule(row.CustomsRule, row.AuthorName), nil
}

func validateScope(scope string) error {
	if scope == allDestinations {
		return nil
	}
	return address.ValidateDestination("scope", scope)
}

func validateItemRuleKey(scope, kindID string) error {
	if getCatalog().kindsByID[kindID] == nil {
		return problem.NotFound("item kind", kindID)
	}
	return validateScope(scope)
}

// isWebURL reports whether value is an http or https URL without credentials, which can disguise its host.
func isWebURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") &&
		parsed.Hostname() != "" && parsed.User == nil && !strings.Contains(value, " ")
}

func convertRule(stored rule, authorName string) api.CustomsRule {
	converted := api.CustomsRule{
		Scope:       stored.Scope,
		Category:    stored.Category,
		ItemKind:    stored.ItemKind,
		Verdict:     stored.Verdict,
		NoteVi:      stored.NoteVi,
		NoteEn:      stored.NoteEn,
		Authority:   stored.Authority,
		AuthorityVi: localizeAuthority(stored.Authority, api.LanguageVi),
		SourceURL:   stored.SourceURL,
		UpdatedAt:   stored.UpdatedAt,
		UpdatedBy:   authorName,
	}
	if stored.ItemKind != "" {
		converted.Category = api.CategoryOther // A staff rule outlives a kind that an upgrade removes.
		if kind := getCatalog().kindsByID[stored.ItemKind]; kind != nil {
			converted.Category = kind.category
		}
	}
	return converted
}
