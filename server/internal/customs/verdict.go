package customs

import (
	"slices"

	"guixa/server/internal/api"
	"guixa/server/internal/customs/customsdb"
)

// rule is a category rule, an item rule, or a verdict that no stored rule backs, which has no Scope.
type rule = customsdb.CustomsRule

// allDestinations is the Scope of the item rules that apply to every destination.
const allDestinations = "all"

// consultantRule stands in for a missing category rule.
var consultantRule = rule{
	Verdict: api.VerdictRestricted,
	NoteVi:  "Hãy hỏi tư vấn viên trước khi gửi.",
	NoteEn:  "check with consultant",
}

var verdictStrictness = map[api.Verdict]int{api.VerdictAllowed: 1, api.VerdictRestricted: 2, api.VerdictProhibited: 3}

// item is one kind of goods that awaits a verdict.
type item struct {
	name     string
	quantity int
	category api.Category
	// kinds starts with what the item is; the others are what it contains or is made of.
	kinds []*itemKind
	// minimum is the verdict that the item has before any rule applies: the model's, or that of an unknown item.
	minimum rule
	// mergedName is set on a dependent, which probably only describes the last independent item, and names them both.
	mergedName string
}

func (i *item) addKinds(kinds ...*itemKind) {
	for _, kind := range kinds {
		if !slices.Contains(i.kinds, kind) {
			i.kinds = append(i.kinds, kind)
		}
	}
}

func (i *item) listCategories() []api.Category {
	categories := []api.Category{i.category}
	for _, kind := range i.kinds {
		categories = append(categories, kind.category)
	}
	return categories
}

// decideVerdicts returns a finding for each item, except that a dependent joins the name of its host unless its
// verdict is stricter. Unknown words are restricted, so an allowed host never hides them.
func decideVerdicts(items []item, rules []rule) []Finding {
	findings := make([]Finding, 0, len(items))
	var hostIndex int
	for _, checked := range items {
		finding := decideVerdict(checked, rules)
		if checked.mergedName == "" {
			hostIndex = len(findings)
		} else if verdictStrictness[finding.Verdict] <= verdictStrictness[findings[hostIndex].Verdict] {
			findings[hostIndex].Name = checked.mergedName
			continue
		}
		findings = append(findings, finding)
	}
	return findings
}

// decideVerdict returns the strictest of the item's minimum and the rules that apply to it; on a tie, the most specific.
// rules holds rules of one destination and of allDestinations.
func decideVerdict(checked item, rules []rule) Finding {
	// Candidates are in descending specificity, and MaxFunc returns the first maximum.
	candidates := append(listItemRules(checked, rules), listCategoryRules(checked, rules)...)
	deciding := slices.MaxFunc(append(candidates, checked.minimum), func(a, b rule) int {
		return verdictStrictness[a.Verdict] - verdictStrictness[b.Verdict]
	})
	finding := Finding{
		Name:          checked.name,
		Category:      checked.category,
		Verdict:       deciding.Verdict,
		NoteVi:        deciding.NoteVi,
		NoteEn:        deciding.NoteEn,
		Authority:     deciding.Authority,
		SourceURL:     deciding.SourceURL,
		RuleUpdatedAt: deciding.UpdatedAt,
		Quantity:      checked.quantity,
	}
	if len(checked.kinds) > 0 {
		decidingIndex := slices.IndexFunc(checked.kinds, func(kind *itemKind) bool { return kind.id == deciding.ItemKind })
		kind := checked.kinds[max(decidingIndex, 0)]
		finding.ItemKind, finding.DescriptionEn, finding.HSCode = kind.id, kind.nameEn, kind.hsCode
		if decidingIndex > 0 {
			finding.Category = kind.category
		}
	}
	return finding
}

// listItemRules returns, for each kind of the item, the destination's rule and then the rule for all destinations.
func listItemRules(checked item, rules []rule) []rule {
	var applicable []rule
	for _, kind := range checked.kinds {
		for _, isGlobal := range []bool{false, true} {
			index := slices.IndexFunc(rules, func(r rule) bool {
				return r.ItemKind == kind.id && (r.Scope == allDestinations) == isGlobal
			})
			if index >= 0 {
				applicable = append(applicable, rules[index])
			}
		}
	}
	return applicable
}

// listCategoryRules returns the rule, or else consultantRule, for the item's category and for each of its kinds' categories.
func listCategoryRules(checked item, rules []rule) []rule {
	var applicable []rule
	for _, category := range checked.listCategories() {
		if index := slices.IndexFunc(rules, func(r rule) bool { return r.Category == category }); index >= 0 {
			applicable = append(applicable, rules[index])
		} else {
			applicable = append(applicable, consultantRule)
		}
	}
	return applicable
}
