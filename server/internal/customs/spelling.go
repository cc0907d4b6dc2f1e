package customs

import (
	"regexp"
	"slices"
	"strings"
)

const (
	// minCorrectedLength is the shortest typed word that is corrected on its own. "bow" is also Telex for "bơ".
	minCorrectedLength = 5
	// minFuzzyLength is the shortest typed word that may be one edit from a listed word.
	minFuzzyLength = 7
	// minJoinedLength is the shortest phrase that matches without its spaces. A shorter one may be an English word.
	minJoinedLength = 6
)

// syllablePattern matches the key of a Vietnamese syllable.
var syllablePattern = regexp.MustCompile(`^(?:ngh?|[cgknpt]h|tr|[bcdghklmnpqrstvx])?[aeiouy]{1,3}(?:ng|nh|ch|[cmnpt])?$`)

func (w word) isSyllable() bool {
	return syllablePattern.MatchString(w.key)
}

// correctSpelling returns words with each unlisted word replaced by the listed word that it probably stands for.
func correctSpelling(words []word) []word {
	corrected := slices.Clone(words)
	for index, typed := range words {
		if typed.isNumber || getLexicon().hasKey(typed.key) {
			continue
		}
		if decoded := parseWord(decodeTelex(typed.key)); getLexicon().hasKey(decoded.key) {
			corrected[index].key = decoded.key
			if !typed.hasDiacritics() {
				corrected[index].tone, corrected[index].letterMarks = decoded.tone, decoded.letterMarks
			}
		} else if key := findSimilarKey(typed.key); key != "" {
			corrected[index].key, corrected[index].isGuess = key, true
		}
	}
	return corrected
}

var (
	telexTonePattern = regexp.MustCompile(`^(.*?[aeiouyw])([^sfrxj]*)([sfrxj])([^sfrxj]*)$`)
	telexToneMarks   = map[string]rune{"s": acuteMark, "f": graveMark, "r": hookMark, "x": tildeMark, "j": dotBelowMark}
	telexLetters     = strings.NewReplacer("dd", "đ", "aa", "â", "ee", "ê", "oo", "ô", "aw", "ă", "ow", "ơ", "uw", "ư", "w", "")
)

// decodeTelex converts the keystrokes that an input method left unconverted: "phongf" becomes "phòng".
// It also drops a repeated final letter, as in "thunn".
func decodeTelex(key string) string {
	var toneMark string
	if groups := telexTonePattern.FindStringSubmatch(key); groups != nil {
		key, toneMark = groups[1]+groups[2]+groups[4], string(telexToneMarks[groups[3]])
	}
	letters := []rune(telexLetters.Replace(key))
	return string(slices.Compact(letters)) + toneMark
}

// findSimilarKey returns the first listed key that has the initial of key and is one edit from it, or "".
func findSimilarKey(key string) string {
	if len(key) < minFuzzyLength {
		return ""
	}
	keys := getLexicon().sortedKeys
	firstIndex, _ := slices.BinarySearch(keys, key[:1])
	for _, listed := range keys[firstIndex:] {
		if listed[0] != key[0] {
			break
		}
		if len(listed) >= minFuzzyLength && isOneEditApart(key, listed) {
			return listed
		}
	}
	return ""
}

// isOneEditApart reports whether one insertion, deletion, substitution or transposition turns a into b.
func isOneEditApart(a, b string) bool {
	for a != "" && b != "" && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	for a != "" && b != "" && a[len(a)-1] == b[len(b)-1] {
		a, b = a[:len(a)-1], b[:len(b)-1]
	}
	isTransposition := len(a) == 2 && len(b) == 2 && a[0] == b[1] && a[1] == b[0]
	return max(len(a), len(b)) == 1 || isTransposition
}
