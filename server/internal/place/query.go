package place

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// regionFilter reports whether a region's cities may match.
type regionFilter func(region *Region) bool

// nameQuery is one reading of a query: the start of a city's name, and where the city must be.
type nameQuery struct {
	key    string
	filter regionFilter
	bonus  float32
}

var (
	// postcodePrefixPattern matches a letter that is no part of the postcode after it, as in D-10115 and T169-0073.
	postcodePrefixPattern = regexp.MustCompile(`(?i)\b[dfst]-?(\d{3})`)
	// digitDashPattern matches the long-vowel mark that a Japanese keyboard types for a hyphen.
	digitDashPattern = regexp.MustCompile(`(\p{Nd})ー`)
	// rankPattern matches the administrative ranks around a name, in folded words that are joined by spaces.
	rankPattern       = regexp.MustCompile(`^(tp|thanh pho|tinh|tx|thi xa|thi tran|huyen|quan|bang|city of) | (shi|ku|machi|cho|si|gun|city)\b`)
	longVowelReplacer = strings.NewReplacer("uu", "u", "kyou", "kyo", "jou", "jo", "chou", "cho", "shou", "sho")
)

// splitQuery returns the key of the postcode in query, and the other words.
func splitQuery(query string) (postcodeKey string, nameWords []string) {
	query = digitDashPattern.ReplaceAllString(postcodePrefixPattern.ReplaceAllString(query, "$1"), "$1-")
	for _, word := range splitWords(query) {
		if containsDigit(word) && isASCII(word) {
			postcodeKey += word
		} else {
			nameWords = append(nameWords, word)
		}
	}
	return postcodeKey, nameWords
}

func containsDigit(value string) bool {
	return strings.ContainsFunc(value, unicode.IsDigit)
}

// simplifyWords returns words as the list has names: without ranks such as "TP" and "shi", without the long vowels of
// romanised Japanese, and in hiragana.
func simplifyWords(words []string) []string {
	name := rankPattern.ReplaceAllString(strings.Join(words, " "), "")
	return strings.Fields(strings.Map(toHiragana, longVowelReplacer.Replace(name)))
}

func toHiragana(r rune) rune {
	if r >= 'ァ' && r <= 'ン' {
		return r - 'ァ' + 'ぁ'
	}
	return r
}

// listNameQueries reads words as a name alone, and as a name before or after its region or country.
func (x *Index) listNameQueries(words []string, filter regionFilter) []nameQuery {
	key := strings.Join(words, "")
	queries := []nameQuery{{key: key, filter: filter}}
	addQuery := func(nameKey string, regions []Region, countryCode string, bonus float32) {
		if len(regions) > 0 || countryCode != "" {
			queries = append(queries, nameQuery{key: nameKey, bonus: bonus, filter: func(region *Region) bool {
				return filter(region) && (region.CountryCode == countryCode || slices.Contains(regions, *region))
			}})
		}
	}
	offsets := listSplitOffsets(words)
	for index, offset := range offsets {
		head, tail := key[:offset], key[offset:]
		if len(x.names.findExact(head).entries) > 0 {
			// The name is whole, so the region after it may be partly typed.
			addQuery(head, x.findRegionsByPrefix(tail), "", partialAreaPenalty)
		}
		addQuery(head, x.FindRegions(tail), x.FindCountry(tail), areaBonus)
		if len(head) > regionCodeLength {
			addQuery(tail, x.FindRegions(head), x.FindCountry(head), 0)
		}
		for _, countryOffset := range offsets[index+1:] {
			if x.FindCountry(key[countryOffset:]) != "" {
				addQuery(head, x.FindRegions(key[offset:countryOffset]), "", areaBonus)
			}
		}
	}
	return queries
}

// listSplitOffsets returns the offsets in the joined words at which one name can end and another start.
func listSplitOffsets(words []string) []int {
	var offsets []int
	wordOffset := 0
	for _, word := range words {
		for offset, r := range word {
			// Other scripts than Latin may have no spaces.
			if wordOffset+offset > 0 && (offset == 0 || r >= utf8.RuneSelf) {
				offsets = append(offsets, wordOffset+offset)
			}
		}
		wordOffset += len(word)
	}
	return offsets
}

func (x *Index) findRegionsByPrefix(prefix string) []Region {
	var regions []Region
	for key, namedRegions := range x.regionsByKey {
		if strings.HasPrefix(key, prefix) {
			regions = append(regions, namedRegions...)
		}
	}
	return regions
}
