package paste

import (
	"iter"
	"slices"
	"strings"
)

// field is the part of the result that a token goes to.
type field int

const (
	// fieldNone is unassigned text, which ends in the street line.
	fieldNone field = iota
	// fieldLabel is the only text that is left out of the result.
	fieldLabel
	fieldName
	// fieldSurname is only announced by labels. Its value becomes part of fieldName.
	fieldSurname
	fieldPhone
	fieldStreet
	fieldCity
	fieldRegion
	fieldPostcode
	fieldCountry
	// fieldRemark is chat, a link or a note, which goes to the end of the street line.
	fieldRemark
)

// span is the tokens from start up to, but excluding, end.
type span struct {
	start, end int
}

func (s span) overlaps(other span) bool {
	return s.start < other.end && other.start < s.end
}

func (s span) countTokens() int {
	return s.end - s.start
}

// message is a pasted text, and the field to which each of its tokens is assigned so far.
type message struct {
	source string
	tokens []*token
	fields []field
}

func (m message) clone() message {
	m.fields = slices.Clone(m.fields)
	return m
}

// outsideToken is an empty token on a line of its own.
var outsideToken = token{gapKind: gapNewline}

// getToken returns the token at index, or outsideToken before the first token and after the last.
func (m message) getToken(index int) *token {
	if index < 0 || index >= len(m.tokens) {
		return &outsideToken
	}
	return m.tokens[index]
}

func (m message) getField(index int) field {
	if index < 0 || index >= len(m.fields) {
		return fieldNone
	}
	return m.fields[index]
}

func (m message) getText(s span) string {
	return m.source[m.tokens[s.start].start:m.tokens[s.end-1].end]
}

func (m message) assign(s span, f field) {
	for index := s.start; index < s.end; index++ {
		m.fields[index] = f
	}
}

func (m message) isUnassigned(s span) bool {
	return !slices.ContainsFunc(m.fields[s.start:s.end], func(f field) bool { return f != fieldNone })
}

// isBoundary reports whether a value can end before the token at index, and another start there.
func (m message) isBoundary(index int) bool {
	return m.getToken(index).gapKind >= gapDelimiter || m.getField(index) != m.getField(index-1) ||
		m.getToken(index).isChat != m.getToken(index-1).isChat
}

// precedes reports whether only labels stand between first and second.
func (m message) precedes(first, second span) bool {
	index := first.end
	for index < second.start && m.fields[index] == fieldLabel {
		index++
	}
	return first != span{} && second != span{} && index == second.start
}

func (m message) areAdjacent(a, b span) bool {
	return m.precedes(a, b) || m.precedes(b, a)
}

// getSegment returns the tokens from start to the next delimiter or change of field.
func (m message) getSegment(start int) span {
	end := start + 1
	for m.getToken(end).gapKind < gapDelimiter && m.fields[end] == m.fields[start] {
		end++
	}
	return span{start, end}
}

func (m message) containsNumber(s span) bool {
	return slices.ContainsFunc(m.tokens[s.start:s.end], func(t *token) bool { return t.kind == kindNumber })
}

// matchPhrase returns the longest run of tokens from start whose joined keys are in phrases. It is empty without a match.
func matchPhrase[Value any](m message, start int, phrases map[string]Value) (match span, value Value) {
	match = span{start, start}
	for s, key := range m.listPhrases(start) {
		if phraseValue, isFound := phrases[key]; isFound {
			match, value = s, phraseValue
		}
	}
	return match, value
}

// listPhrases yields each run of words from start that is short enough to be one name, with its joined keys.
func (m message) listPhrases(start int) iter.Seq2[span, string] {
	const maxPhraseLength = 8
	return func(yield func(span, string) bool) {
		var key strings.Builder
		for index := start; index < min(start+maxPhraseLength, len(m.tokens)); index++ {
			t := m.tokens[index]
			if t.kind == kindNumber || index > start && t.gapKind >= gapDelimiter && t.gap != " (" {
				return
			}
			key.WriteString(t.key)
			if !yield(span{start, index + 1}, key.String()) {
				return
			}
		}
	}
}
