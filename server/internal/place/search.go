package place

import (
	"math"
	"slices"
	"strings"

	"guixa/server/internal/api"
)

const (
	// minimumWordLength is the shortest key to correct: one edit turns a shorter one into too many names.
	minimumWordLength = 4
	// regionCodeLength is that of a code such as LA, which is more often a word or the start of a name.
	regionCodeLength = 2
)

// Search suggests places for a partly typed city or postcode, best match first. An empty countryCode searches every country.
func (x *Index) Search(query, countryCode string) api.PlaceList {
	inCountry := func(region *Region) bool { return countryCode == "" || region.CountryCode == countryCode }
	postcodeKey, nameWords := splitQuery(query)
	matches := x.searchPostcodes(postcodeKey, inCountry)
	if len(nameWords) > 0 {
		nameKey := strings.Join(nameWords, "")
		namedMatches := slices.DeleteFunc(slices.Clone(matches), func(m match) bool { return !x.describesCity(nameKey, m.cityIndex) })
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

// describesCity reports whether key, typed beside a postcode, names the postcode's city, region or country.
func (x *Index) describesCity(key string, cityIndex uint32) bool {
	city := x.getCity(cityIndex)
	cityKey := BuildKey(city.Name)
	return strings.HasPrefix(cityKey, key) || strings.Contains(key, cityKey) ||
		slices.Contains(x.FindRegions(key), city.Region) || x.FindCountry(key) == city.Region.CountryCode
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
	queries, simpleWords := x.listNameQueries(words, filter), simplifyWords(words)
	if !slices.Equal(simpleWords, words) {
		for _, query := range x.listNameQueries(simpleWords, filter) {
			query.bonus += simplifiedPenalty
			queries = append(queries, query)
		}
	}
	for _, query := range queries {
		x.rankNames(&best, x.names.findPrefix(query.key), query)
		x.rankNames(&best, x.aliases.findPrefix(query.key), query)
		query.bonus += innerWordPenalty
		x.rankNames(&best, x.innerWords.findPrefix(query.key), query)
	}
	x.rankRegionCities(&best, strings.Join(simpleWords, ""), filter)
	if len(best.matches) > 0 {
		best.minimumScore = best.matches[0].score - typoMargin
	}
	for _, query := range queries {
		x.rankCorrections(&best, query)
	}
	if len(best.matches) == 0 {
		x.rankLeadingName(&best, words, filter)
	}
	return best.matches
}

// rankRegionCities suggests the cities of the region that key names, since the list has no entry for a region itself.
func (x *Index) rankRegionCities(best *ranking, key string, filter regionFilter) {
	if len(key) <= regionCodeLength {
		return
	}
	for _, region := range x.FindRegions(key) {
		if !filter(&region) {
			continue
		}
		regionIndex := slices.Index(x.regions, region)
		for cityIndex := range x.cities {
			if city := &x.cities[cityIndex]; int(city.regionIndex) == regionIndex {
				best.add(match{score: city.weight + regionCityPenalty, cityIndex: uint32(cityIndex), postcode: city.onlyPostcode})
			}
		}
	}
}

// rankLeadingName suggests the city that the longest start of words names. The rest is an unlisted district or a street.
func (x *Index) rankLeadingName(best *ranking, words []string, filter regionFilter) {
	const maxOffsetCount = 12
	key, offsets := strings.Join(words, ""), listSplitOffsets(words)
	for _, offset := range slices.Backward(offsets[:min(len(offsets), maxOffsetCount)]) {
		if offset < minimumWordLength || len(best.matches) > 0 {
			return
		}
		for _, query := range x.listNameQueries([]string{key[:offset]}, filter) {
			x.rankNames(best, x.names.findExact(query.key), query)
		}
	}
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
	highestScore := x.maxWeight + query.bonus + typoPenalty + exactBonus
	if len(key) < minimumWordLength || !isASCII(key) || highestScore < best.minimumScore {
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
