// Package text normalises text that people type or paste.
package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Clean returns value in NFC, without invisible characters or surrounding white space. Line breaks stay.
func Clean(value string) string {
	return strings.TrimSpace(norm.NFC.String(removeStrayJoiners(strings.Map(mapVisibleRune, value))))
}

// CleanLine is Clean for a single-line field: each run of white space becomes one space.
func CleanLine(value string) string {
	return strings.Join(strings.Fields(Clean(value)), " ")
}

const (
	zeroWidthJoiner = '\u200d'

	firstLatinMark, lastLatinMark = '\u0300', '\u036f'
)

func mapVisibleRune(r rune) rune {
	switch {
	case r == '\n' || r == zeroWidthJoiner:
		return r
	case r == '\r':
		return -1
	case unicode.IsSpace(r):
		return ' '
	case unicode.In(r, unicode.Cc, unicode.Cf):
		return -1
	default:
		return r
	}
}

// removeStrayJoiners keeps a zero-width joiner only where it changes what is displayed:
// in an emoji sequence, and after a letter or mark of a script such as Devanagari.
func removeStrayJoiners(value string) string {
	previous := ' '
	return strings.Map(func(r rune) rune {
		if r == zeroWidthJoiner && !canPrecedeJoiner(previous) {
			return -1
		}
		previous = r
		return r
	}, value)
}

func canPrecedeJoiner(r rune) bool {
	isLatin := r <= lastLatinMark || unicode.Is(unicode.Latin, r)
	return !isLatin && unicode.In(r, unicode.Letter, unicode.Mark, unicode.So, unicode.Sk)
}

// letterReplacer covers the Latin letters that have no Unicode decomposition.
var letterReplacer = strings.NewReplacer("đ", "d", "ð", "d", "ß", "ss", "ø", "o", "ł", "l", "æ", "ae", "œ", "oe", "ı", "i")

// Fold returns the search key of value: one line in lower case, without Latin diacritics or full-width forms.
// Other scripts keep their marks, which distinguish words.
func Fold(value string) string {
	unmarked := strings.Map(dropLatinMark, norm.NFKD.String(value))
	return letterReplacer.Replace(strings.ToLower(CleanLine(unmarked)))
}

func dropLatinMark(r rune) rune {
	if r >= firstLatinMark && r <= lastLatinMark {
		return -1
	}
	return r
}

var likeReplacer = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// EscapeLike makes value match only itself in a SQL LIKE pattern.
func EscapeLike(value string) string {
	return likeReplacer.Replace(value)
}
