package customs

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"guixa/server/internal/api"
)

// ImportBundledRules makes the rules that staff have not edited or deleted equal to the embedded tables.
// Several servers may run it at once.
func (s *Service) ImportBundledRules(ctx context.Context) error {
	rules, err := readBundledRules()
	if err != nil {
		return err
	}
	return s.importRules(ctx, rules)
}

func (s *Service) importRules(ctx context.Context, rules []rule) error {
	encodedRules, err := json.Marshal(rules)
	if err != nil {
		return fmt.Errorf("encode rules: %w", err)
	}
	return pgx.BeginFunc(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		queries := s.queries.WithTx(tx)
		if err := queries.LockRuleImport(ctx); err != nil {
			return fmt.Errorf("lock rule import: %w", err)
		}
		if err := queries.DeleteWithdrawnRules(ctx, encodedRules); err != nil {
			return fmt.Errorf("delete withdrawn rules: %w", err)
		}
		if err := queries.UpsertBundledRules(ctx, encodedRules); err != nil {
			return fmt.Errorf("upsert bundled rules: %w", err)
		}
		return nil
	})
}

func readBundledRules() ([]rule, error) {
	var rules []rule
	for _, row := range append(mustReadTable("customs_rules.csv"), mustReadTable("item_rules.csv")...) {
		updatedAt, err := time.Parse(time.DateOnly, row["updated_on"])
		if err != nil {
			return nil, fmt.Errorf("parse updated_on of rule %s %s%s: %w", row["country_code"], row["category"], row["item_kind"], err)
		}
		scope := row["country_code"]
		if scope == "*" {
			scope = allDestinations
		}
		rules = append(rules, rule{
			Scope:     scope,
			ItemKind:  row["item_kind"],
			Category:  api.Category(row["category"]),
			Verdict:   api.Verdict(row["verdict"]),
			NoteVi:    row["note_vi"],
			NoteEn:    row["note_en"],
			Authority: row["authority"],
			SourceURL: row["source_url"],
			State:     "bundled",
			UpdatedAt: updatedAt,
		})
	}
	return rules, nil
}
