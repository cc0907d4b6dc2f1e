package customs

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/api"
)

func TestDecideVerdict(t *testing.T) {
	t.Parallel()
	const allowed, restricted, prohibited = api.VerdictAllowed, api.VerdictRestricted, api.VerdictProhibited
	tests := []struct {
		title                                string
		model, category, global, destination api.Verdict
		expectedVerdict                      api.Verdict
		expectedNote                         string
	}{
		{"a stricter model wins", prohibited, restricted, allowed, allowed, prohibited, "model"},
		{"a stricter category rule wins", allowed, prohibited, restricted, allowed, prohibited, "category"},
		{"a stricter rule for all destinations wins", allowed, allowed, prohibited, restricted, prohibited, "global"},
		{"a stricter destination rule wins", allowed, allowed, allowed, restricted, restricted, "destination"},
		{"the destination rule wins a tie", restricted, restricted, restricted, restricted, restricted, "destination"},
		{"an item rule wins a tie with the category rule", restricted, restricted, restricted, "", restricted, "global"},
		{"the category rule wins a tie with the model", allowed, allowed, "", "", allowed, "category"},
		{"no category rule gives restricted", allowed, "", allowed, allowed, restricted, "check with consultant"},
		{"no category rule wins a tie with the model", restricted, "", "", "", restricted, "check with consultant"},
		{"no category rule leaves a prohibition", allowed, "", prohibited, "", prohibited, "global"},
	}
	for _, test := range tests {
		t.Run(test.title, func(t *testing.T) {
			var rules []rule
			for _, candidate := range []rule{
				{Scope: "JP", Category: api.CategoryFood, Verdict: test.category, NoteEn: "category"},
				{Scope: allDestinations, ItemKind: "tea", Verdict: test.global, NoteEn: "global"},
				{Scope: "JP", ItemKind: "tea", Verdict: test.destination, NoteEn: "destination"},
			} {
				if candidate.Verdict != "" {
					rules = append(rules, candidate)
				}
			}
			checked := convertModelItem(ModelItem{ItemKind: "tea", Category: api.CategoryFood, Verdict: test.model, Note: "model"})

			actual := decideVerdict(checked, rules)

			assert.Equal(t, test.expectedVerdict, actual.Verdict)
			assert.Equal(t, test.expectedNote, actual.NoteEn)
		})
	}
}

func TestDecideVerdict_CitesOnlyTheDecidingRule(t *testing.T) {
	t.Parallel()
	rules := []rule{{
		Scope: "JP", Category: api.CategoryFood, Verdict: api.VerdictRestricted,
		Authority: "MAFF", SourceURL: "https://example.com/food", UpdatedAt: time.Date(2027, 1, 2, 0, 0, 0, 0, time.UTC),
	}}
	decide := func(modelVerdict api.Verdict) []any {
		finding := decideVerdict(convertModelItem(ModelItem{Category: api.CategoryFood, Verdict: modelVerdict}), rules)
		return []any{finding.Authority, finding.SourceURL, finding.RuleUpdatedAt}
	}

	assert.Equal(t, []any{"MAFF", "https://example.com/food", rules[0].UpdatedAt}, decide(api.VerdictAllowed))
	assert.Equal(t, []any{"", "", time.Time{}}, decide(api.VerdictProhibited))
}

func TestDecideVerdict_CorrectsTheModel(t *testing.T) {
	t.Parallel()
	tests := map[string]struct {
		modelItem ModelItem
		expected  string
	}{
		"by a synonym in the name": {
			ModelItem{Name: "Sạc dự phòng Anker", ItemKind: "device_without_battery", Category: api.CategoryElectronics, Verdict: api.VerdictAllowed},
			"loose_lithium_battery=prohibited",
		},
		"by its item kind": {
			ModelItem{Name: "Hộp màu đen", ItemKind: "perfume", Category: api.CategoryCosmetics, Verdict: api.VerdictAllowed},
			"perfume=prohibited",
		},
		"when its verdict is invalid":  {ModelItem{Name: "Áo len", Category: api.CategoryClothing, Verdict: "fine"}, "clothing=restricted"},
		"when its category is invalid": {ModelItem{Name: "Zxqw", Category: "toys", Verdict: api.VerdictAllowed}, "unknown=restricted"},
	}
	rules := readDestinationRules(t, "US")
	for title, test := range tests {
		t.Run(title, func(t *testing.T) {
			actual := decideVerdict(convertModelItem(test.modelItem), rules)

			assert.Equal(t, test.expected, formatOutcomes([]Finding{actual}))
		})
	}
}

func TestCheckText_RestrictsUnknownItemWhenOtherIsAllowed(t *testing.T) {
	t.Parallel()
	rules := []rule{{Scope: "US", Category: api.CategoryOther, Verdict: api.VerdictAllowed}}

	assert.Equal(t, "unknown=restricted", formatOutcomes(checkText("đàn tranh", rules)))
}
