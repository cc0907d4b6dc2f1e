package paste

import (
	"regexp"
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
	// gapJoiner is punctuation inside a value, as in "1-2-3" and "O'Brien".
	gapJoiner
	gapSpace
	// gapDelimiter is punctuation between values, such as a comma or a dash with spaces.
	gapDelimiter
	gapNewline
)

// token is a word, a number or one CJK character.
type token struct {
	// key is text as place.BuildKey folds it.
	text, key string
	kind      tokenKind
	// start and end are byte offsets in the source.
	start, end int
	// gap is the text before the token.
	gap     string
	gapKind gapKind
	// label is the field that a label directly before the token announces.
	label field
	// isChat is set on a word of the conversation around the address, such as "nhé" or "please".
	isChat bool
	// isNamePart is set on a word of a person's name that also spells a label, a chat word or an address word.
	isNamePart bool
}

var (
	digitDashPattern = regexp.MustCompile(`(\d)[\p{Pd}−ー]`)
	spacesPattern    = regexp.MustCompile(` +`)
)

// newMessage normalises pasted and splits it into unassigned tokens.
func newMessage(pasted string) message {
	source := norm.NFC.String(width.Fold.String(text.Clean(pasted)))
	source = spacesPattern.ReplaceAllString(digitDashPattern.ReplaceAllString(source, "$1-"), " ")
	tokens := splitTokens(source)
	m := message{source: source, tokens: tokens, fields: make([]field, len(tokens))}
	for index, t := range tokens {
		previous := m.getToken(index - 1)
		t.text, t.gap = source[t.start:t.end], source[previous.end:t.start]
		t.key, t.gapKind = place.BuildKey(t.text), classifyGap(previous, t)
	}
	m.markHyphenDelimiters()
	m.markNamesAndChat()
	return m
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
	// Han is tested first because its zero, 〇, is a number too.
	case r == 'ー' || unicode.In(r, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul):
		return kindCJK
	case unicode.IsNumber(r):
		return kindNumber
	case place.IsWordRune(r):
		return kindWord
	default:
		return kindSeparator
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

// markHyphenDelimiters handles a text that separates its fields with bare hyphens, as in "Lan-12 Oak St-Houston-TX".
func (m message) markHyphenDelimiters() {
	var hyphenated []*token
	var hasDelimiter bool
	for index, t := range m.tokens {
		if t.gap != "-" || isAddressWord(t.key) || citySuffixes[t.key] || regionSuffixes[t.key] {
			continue
		}
		previous := m.getToken(index - 1)
		isNextToPhone := isUnspacedPhone(previous) || isUnspacedPhone(t)
		joinsWordToNumber := previous.kind == kindWord && len(previous.text) > 1 && !isAddressWord(previous.key) && t.kind == kindNumber
		if isNextToPhone || previous.kind != kindNumber || t.kind != kindNumber {
			hyphenated = append(hyphenated, t)
		}
		hasDelimiter = hasDelimiter || isNextToPhone || joinsWordToNumber
	}
	if hasDelimiter && !strings.Contains(m.source, ",") {
		for _, t := range hyphenated {
			t.gapKind = gapDelimiter
		}
	}
}

func isUnspacedPhone(t *token) bool {
	const minDigitCount = 10
	return t.kind == kindNumber && len(t.text) >= minDigitCount
}

func (m message) markNamesAndChat() {
	hasCapitals := strings.ContainsFunc(m.source, unicode.IsUpper)
	for index, t := range m.tokens {
		word := strings.ToLower(t.text)
		if ambiguousNames[word] && (isCapitalized(t) || !hasCapitals) {
			t.isNamePart = m.followsSurname(index) || isAddressWord(t.key) && !m.isUsedAsAddressWord(index)
		}
		t.isChat = !t.isNamePart && (chatWords[word] || hasCapitals && lowerCaseChatWords[t.text])
	}
}

// isUsedAsAddressWord tells the room in "phong 301" and the ward in "12 Le Loi, phuong Ben Nghe" from the names Phong and Phuong.
func (m message) isUsedAsAddressWord(index int) bool {
	word, next := strings.ToLower(m.tokens[index].text), m.getToken(index+1)
	hasNext, followsNumber := next.gapKind < gapDelimiter, m.containsNumber(span{0, index})
	return hasNext && next.kind == kindNumber && !m.startsPhone(index+1) ||
		word == "phuong" && followsNumber && hasNext && next.kind == kindWord && !surnames[next.key] ||
		word == "ward" && followsNumber
}

func isCapitalized(t *token) bool {
	return strings.IndexFunc(t.text, unicode.IsUpper) == 0
}
