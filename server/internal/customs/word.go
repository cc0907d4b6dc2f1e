package customs

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/text"
)

// word is a word or a number, in a form that compares across spellings.
type word struct {
	// key has no case or diacritics.
	key string
	// tone is the combining tone mark, whichever vowel carries it, or 0.
	tone rune
	// letterMarks has bits for the circumflex, breve, horn or stroke of each letter.
	letterMarks   uint64
	isNumber      bool
	isCapitalized bool
	// isGuess is true when key is not what was typed, but the listed key that is most like it.
	isGuess bool
	// start and end are byte offsets in the source text.
	start, end int
}

// tokenPattern matches a number, a word or a list separator.
// What it skips acts as a space: quotes, opening brackets, and a hyphen within a word.
var tokenPattern = regexp.MustCompile(`\d+(?:[.,:/]\d+)*|\pL[\pL\pM]*(?:['’]\pL+)?| -|- |[^ \-(\["“”'‘’]`)

// splitClauses returns the words of source, grouped by the punctuation, bullets and line breaks between them.
func splitClauses(source string) [][]word {
	var clauses [][]word
	var clause []word
	for _, bounds := range tokenPattern.FindAllStringIndex(source, -1) {
		token := source[bounds[0]:bounds[1]]
		if first, _ := utf8.DecodeRuneInString(token); unicode.In(first, unicode.Letter, unicode.Digit) || first == '%' {
			parsed := parseWord(token)
			parsed.start, parsed.end = bounds[0], bounds[1]
			clause = append(clause, parsed)
		} else if len(clause) > 0 {
			clauses, clause = append(clauses, clause), nil
		}
	}
	if len(clause) > 0 {
		clauses = append(clauses, clause)
	}
	return clauses
}

const (
	graveMark      = '\u0300'
	acuteMark      = '\u0301'
	circumflexMark = '\u0302'
	tildeMark      = '\u0303'
	breveMark      = '\u0306'
	hookMark       = '\u0309'
	hornMark       = '\u031b'
	dotBelowMark   = '\u0323'
)

var apostropheRemover = strings.NewReplacer("'", "", "’", "")

func parseWord(token string) word {
	first, _ := utf8.DecodeRuneInString(token)
	parsed := word{
		key:           normalizeFinalY(text.Fold(apostropheRemover.Replace(token))),
		isNumber:      unicode.IsDigit(first),
		isCapitalized: unicode.IsUpper(first),
	}
	var bitOffset uint
	for _, r := range norm.NFD.String(strings.ToLower(token)) {
		switch r {
		case graveMark, acuteMark, hookMark, dotBelowMark:
			parsed.tone = r
		case tildeMark: // Southern speech merges this tone with the hook, and so does its spelling.
			parsed.tone = hookMark
		case circumflexMark:
			parsed.letterMarks |= 0b01 << bitOffset
		case breveMark, hornMark: // No letter takes both.
			parsed.letterMarks |= 0b10 << bitOffset
		case 'đ', 'ð':
			bitOffset += 2
			parsed.letterMarks |= 0b01 << bitOffset
		default:
			bitOffset += 2
		}
	}
	return parsed
}

// normalizeFinalY gives one key to the two accepted spellings of words such as "mì" and "mỳ".
func normalizeFinalY(key string) string {
	if len(key) == 2 && key[1] == 'y' && strings.ContainsAny(key[:1], "hklmst") {
		return key[:1] + "i"
	}
	return key
}

func (w word) hasDiacritics() bool {
	return w.tone != 0 || w.letterMarks != 0
}

// hasDiacriticsOf reports whether w has exactly the diacritics of listed.
func (w word) hasDiacriticsOf(listed word) bool {
	return w.tone == listed.tone && w.letterMarks == listed.letterMarks
}

// isCompatibleWith reports whether w could be listed typed with some or all of its diacritics left out.
func (w word) isCompatibleWith(listed word) bool {
	return (w.tone == 0 || w.tone == listed.tone) && w.letterMarks&^listed.letterMarks == 0
}
