package customs

import (
	"slices"
	"strings"

	"guixa/server/internal/api"
	"guixa/server/internal/text"
)

// parseItems splits description at commas and line breaks, and matches the longest synonym in each part.
func parseItems(description string) []item {
	var items []item
	for part := range strings.FieldsFuncSeq(text.Clean(description), func(r rune) bool { return r == ',' || r == '\n' }) {
		parsed := item{name: text.CleanLine(part), category: api.CategoryOther, minimum: consultantRule}
		key, longestLength := " "+text.Fold(part)+" ", 0
		for _, kind := range getCatalog().kinds {
			for _, synonym := range slices.Concat(kind.synonymsVi, kind.synonymsEn) {
				if len(synonym) > longestLength && strings.Contains(key, " "+text.Fold(synonym)+" ") {
					parsed, longestLength = item{name: parsed.name, category: kind.category, kinds: []*itemKind{kind}}, len(synonym)
				}
			}
		}
		items = append(items, parsed)
	}
	return items
}
