package place

import (
	"math"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"guixa/server/internal/api"
)

// minimumWordLength is the shortest key to correct: one edit turns a shorter one into too many names.
const minimumWordLength = 4

// regionFilter reports whether a region's cities may match.
type regionFilter func(region *Region) bool

// nameQuery is one reading of a query: the start of a city's name, and where the city must be.
type nameQuery struct {
	key    string
	filter regionFilter
	bonus  float32
}

// Search suggests places for a partly typed city or postcode, best match first. An empty countryCode searches every country.
func (x *Index) Search(query, countryCode string) api.PlaceList {
	inCountry := func(region *Region) bool { return countryCode == "" || region.CountryCode == countryCode }
	var postcodeWords, nameWords []string
	for _, word := range splitWords(query) {
		if containsDigit(word) && isASCII(word) {
			postcodeWords = append(postcodeWords, word)
		} else {
			nameWords = append(nameWords, word)
		}
	}

	matches := x.searchPostcodes(strings.Join(postcodeWords, ""), inCountry)
	if len(nameWords) > 0 {
		nameKey := strings.Join(nameWords, "")
		namedMatches := slices.DeleteFunc(slices.Clone(matches), func(m match) bool {
			cityKey := BuildKey(x.getString(x.cities[m.cityIndex].name))
			return !strings.HasPrefix(cityKey, nameKey) && !strings.Contains(nameKey, cityKey)
		})
		if len(namedMatches) == 0 {
			namedMatches = x.searchNames(nameWords, inCountry)
		}
		if len(namedMatches) > 0 {
			matches = namedMatches
		}
	}

	items := make([]api.Place, len(matches))
	for index, m := range matches {
		city := x.getCity(m.cityIndex)
		items[index] = city.ToPlace(insertPostcodeSeparator(strings.ToUpper(x.getString(m.postcode)), city.Region.CountryCode))
	}
	return api.PlaceList{Items: items}
}

func containsDigit(value string) bool {
	return strings.ContainsFunc(value, unicode.IsDigit)
}

func (x *Index) searchPostcodes(key string, filter regionFilter) []match {
	if key == "" {
		return nil
	}
	best := ranking{index: x}
	addEntries := func(entries table, filter regionFilter) {
		for _, e := range entries.entries {
			if city := &x.cities[e.cityIndex]; filter(&x.regions[city.regionIndex]) {
				score := city.weight
				if len(entries.getKey(e)) == len(key) {
					score += 2 * exactBonus // No population outweighs a whole postcode.
				}
				best.add(match{score: score, cityIndex: e.cityIndex, postcode: e.key})
			}
		}
	}
	addEntries(x.postcodes.findPrefix(key), filter)
	for _, countryCode := range popularDestinations {
		lengths := prefixedPostcodes[countryCode]
		if len(key) > lengths.listedLength && len(key) <= lengths.fullLength {
			inCountry := func(region *Region) bool { return region.CountryCode == countryCode && filter(region) }
			addEntries(x.postcodes.findExact(key[:lengths.listedLength]), inCountry)
		}
	}
	return best.matches
}

func (x *Index) searchNames(words []string, filter regionFilter) []match {
	best := ranking{index: x, minimumScore: -math.MaxFloat32}
	queries := x.listNameQueries(words, filter)
	for _, query := range queries {
		x.rankNames(&best, x.names.findPrefix(query.key), query)
		query.bonus += innerWordPenalty
		x.rankNames(&best, x.innerWords.findPrefix(query.key), query)
	}
	if len(best.matches) > 0 {
		best.minimumScore = best.matches[0].score - typoMargin
	}
	for _, query := range queries {
		x.rankCorrections(&best, query)
	}
	return best.matches
}

func (x *Index) rankNames(best *ranking, names table, query nameQuery) {
	// A very short key is more often the start of a name than a whole one.
	wholeNameBonus := exactBonus * min(1, float32(len(query.key))/minimumWordLength)
	for _, e := range names.entries {
		if city := &x.cities[e.cityIndex]; query.filter(&x.regions[city.regionIndex]) {
			score := city.weight + query.bonus
			if len(names.getKey(e)) == len(query.key) {
				score += wholeNameBonus
			}
			best.add(match{score: score, cityIndex: e.cityIndex, postcode: city.onlyPostcode})
		}
	}
}

// rankCorrections tries every key that is one deletion, transposition, substitution or insertion from the query's.
func (x *Index) rankCorrections(best *ranking, query nameQuery) {
	key := query.key
	if len(key) < minimumWordLength || !isASCII(key) {
		return
	}
	names := x.names
	rankCorrection := func(corrected string) {
		x.rankNames(best, names.findPrefix(corrected), nameQuery{key: corrected, filter: query.filter, bonus: query.bonus + typoPenalty})
	}
	// names narrows to those that start with key[:index], which every edit at index leaves as it is.
	for index := 0; index < len(key) && len(names.entries) > 0; index++ {
		head, tail := key[:index], key[index+1:]
		rankCorrection(head + tail)
		if tail != "" {
			rankCorrection(head + tail[:1] + key[index:index+1] + tail[1:])
		}
		for letter := 'a'; letter <= 'z'; letter++ {
			rankCorrection(head + string(letter) + tail)
			rankCorrection(head + string(letter) + key[index:])
		}
		names = names.findPrefix(key[:index+1])
	}
}

// listNameQueries reads words as a name alone, as a name before its region or country, and as a name after its region.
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
		if len(head) > 2 { // A two-letter code at the start is more often a word, as in La Mesa.
			addQuery(tail, x.FindRegions(head), "", 0)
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
