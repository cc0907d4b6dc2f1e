package paste

import (
	"slices"
	"strings"
)

// buildLine joins all unassigned text. Chat comes last, where it is easy to delete.
func (m message) buildLine() string {
	for start := 0; start < len(m.tokens); {
		segment := m.getSegment(start)
		hasChat := slices.ContainsFunc(m.tokens[segment.start:segment.end], func(t *token) bool { return t.isChat })
		if m.fields[start] == fieldNone && hasChat && !m.containsNumber(segment) {
			m.assign(segment, fieldRemark)
		}
		start = segment.end
	}
	return strings.Join(append(m.listFragments(fieldNone), m.listFragments(fieldRemark)...), ", ")
}

// listFragments returns the text of each run of tokens of f on one line.
func (m message) listFragments(f field) []string {
	var fragments []string
	for start, end := 0, 1; start < len(m.tokens); start, end = end, end+1 {
		for m.getToken(end).gapKind != gapNewline && m.fields[end] == m.fields[start] {
			end++
		}
		if m.fields[start] == f {
			fragments = append(fragments, m.getPunctuatedText(span{start, end}))
		}
	}
	return fragments
}

// getPunctuatedText returns the text of s with the sign, the brackets and the period of an abbreviation that belong to it.
func (m message) getPunctuatedText(s span) string {
	fragment, last := m.getText(s), m.tokens[s.end-1]
	before, after := m.tokens[s.start].gap, m.source[last.end:]
	followsBracket, precedesBracket := strings.HasSuffix(before, "("), strings.HasPrefix(after, ")")
	if strings.HasSuffix(before, "#") || strings.HasSuffix(before, "+") || followsBracket && (precedesBracket || countOpenBrackets(fragment) < 0) {
		fragment = before[len(before)-1:] + fragment
	}
	if strings.HasPrefix(after, ".") && isAddressWord(last.key) || precedesBracket && countOpenBrackets(fragment) > 0 {
		fragment += after[:1]
	}
	return fragment
}

func countOpenBrackets(value string) int {
	return strings.Count(value, "(") - strings.Count(value, ")")
}
