package paste

import (
	"iter"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"

	"guixa/server/internal/place"
	"guixa/server/internal/text"
)

type tokenKind int

const (
	kindSeparator tokenKind = iota
	kindWord
	kindNumber
	// kindCJK is one character of Chinese, Japanese or Korean, in which spaces do not delimit names.
	kindCJK
)

// gapKind is how strongly the text between two tokens separates them.
type gapKind int

const (
	gapNone gapKind = iota
	gapJoiner
	gapSpace
	gapDelimiter
	gapNewline
)

type field int

const (
	fieldNone field = iota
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
	fieldRemark
)

type token struct {
	text, key  string
	kind       tokenKind
	start, end int
	// gap is the text before the token.
	gap     string
	gapKind gapKind
	// label is the field that a label directly before the token announces.
	label  field
	isChat bool
	// isGivenName is set on a word that would mean something else if it did not continue a name.
	isGivenName bool
}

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

var (
	digitDashPattern = regexp.MustCompile(`(\d)[\p{Pd}−ー]`)
	spacesPattern    = regexp.MustCompile(` +`)
)

func newMessage(pasted string) message {
	source := norm.NFC.String(width.Fold.String(text.Clean(pasted)))
	source = spacesPattern.ReplaceAllString(digitDashPattern.ReplaceAllString(source, "$1-"), " ")
	m := message{source: source, tokens: splitTokens(source)}
	m.fields = make([]field, len(m.tokens))
	for index, t := range m.tokens {
		previous := m.getToken(index - 1)
		t.text, t.gap = source[t.start:t.end], source[previous.end:t.start]
		t.key, t.gapKind = place.BuildKey(t.text), classifyGap(previous, t)
	}
	m.markHyphenDelimiters()
	m.markNamesAndChat()
	return m
}

func (m message) markNamesAndChat() {
	hasCapitals := strings.ContainsFunc(m.source, unicode.IsUpper)
	for index, t := range m.tokens {
		word := strings.ToLower(t.text)
		if ambiguousGivenNames[word] && (isCapitalized(t) || !hasCapitals) {
			t.isGivenName = m.followsSurname(index) || isAddressWord(t.key) && !m.isUsedAsAddressWord(index)
		}
		t.isChat = !t.isGivenName && (chatWords[word] || hasCapitals && lowerCaseChatWords[t.text])
	}
}

// isUsedAsAddressWord tells "phong 301" (a room) and "12 Le Loi, phuong Ben Nghe" (a ward) from the names Phong and Phuong.
func (m message) isUsedAsAddressWord(index int) bool {
	next := m.getToken(index + 1)
	if next.gapKind >= gapDelimiter {
		return false
	}
	isWard := strings.EqualFold(m.tokens[index].text, "phuong") && next.kind == kindWord && m.containsNumber(span{0, index}) && !surnames[next.key]
	return isWard || next.kind == kindNumber && !m.startsPhone(index+1)
}

// markHyphenDelimiters handles a text that separates its fields with bare hyphens, as in "Lan-12 Oak St-Houston-TX".
func (m message) markHyphenDelimiters() {
	var hyphenated []*token
	var hasDelimiter bool
	for index, t := range m.tokens {
		previous := m.getToken(index - 1)
		if t.gap != "-" || isAddressWord(t.key) || citySuffixes[t.key] || regionSuffixes[t.key] {
			continue
		}
		touchesPhone := previous.kind == kindNumber && len(previous.text) > minPhoneDigitCount+1 || t.kind == kindNumber && len(t.text) > minPhoneDigitCount+1
		joinsWordToNumber := previous.kind == kindWord && len(previous.text) > 1 && !isAddressWord(previous.key) && t.kind == kindNumber
		if touchesPhone || previous.kind != kindNumber || t.kind != kindNumber {
			hyphenated = append(hyphenated, t)
		}
		hasDelimiter = hasDelimiter || touchesPhone || joinsWordToNumber
	}
	if hasDelimiter && !strings.Contains(m.source, ",") {
		for _, t := range hyphenated {
			t.gapKind = gapDelimiter
		}
	}
}

func isCapitalized(t *token) bool {
	return strings.IndexFunc(t.text, unicode.IsUpper) == 0
}

func splitTokens(source string) []*token {
	var tokens []*token
	previousKind := kindSeparator
	for offset, r := range source {
		kind := classifyRune(r)
		if kind != kindSeparator {
			if kind != previousKind || kind == kindCJK {
				tokens = append(tokens, &token{kind: kind, start: offset})
			}
			tokens[len(tokens)-1].end = offset + len(string(r))
		}
		previousKind = kind
	}
	return tokens
}

func classifyRune(r rune) tokenKind {
	switch {
	case unicode.IsNumber(r):
		return kindNumber
	case !place.IsWordRune(r):
		return kindSeparator
	case r == 'ー' || unicode.In(r, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul):
		return kindCJK
	default:
		return kindWord
	}
}

func classifyGap(previous, next *token) gapKind {
	const maxAbbreviationLength = 3
	gap := next.gap
	endsSentence := strings.HasPrefix(gap, ". ") && next.kind != kindNumber && !isAddressWord(previous.key) &&
		(previous.kind == kindNumber || len(previous.key) > maxAbbreviationLength)
	switch {
	case previous.kind == kindSeparator || strings.Contains(gap, "\n"):
		return gapNewline
	case gap == "":
		return gapNone
	case !endsSentence && strings.Trim(gap, " .#&") == "" && strings.Contains(gap, " "):
		return gapSpace
	case strings.Trim(gap, "-/.'’#・") == "":
		return gapJoiner
	default:
		return gapDelimiter
	}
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
