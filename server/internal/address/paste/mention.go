package paste

import (
	"slices"
	"strings"
	"unicode/utf8"

	"guixa/server/internal/place"
)

type cityMention struct {
	span
	city place.City
	// hasSuffix is set when the text gives the city's rank, as in Kawaguchi-shi.
	hasSuffix bool
	// isUnique is set when no other city of the country has the name.
	isUnique bool
}

type regionMention struct {
	span
	region place.Region
}

// countryMentions are the runs of tokens that could name one country, or a city or a region of it.
type countryMentions struct {
	cities  []cityMention
	regions []regionMention
	names   []span
}

// mentions are keyed by country code.
type mentions map[string]*countryMentions

// These bound the work on a text that is a list of names rather than an address.
const (
	maxMentionCountPerCountry = 150
	maxTotalCityCount         = 600
)

func (m message) findMentions(places *place.Index) mentions {
	found, cityCount := mentions{}, 0
	for start, first := range m.tokens {
		isInsideCompound := first.kind == kindWord && first.gap == "-" && first.gapKind == gapJoiner && m.getToken(start-1).kind == kindWord &&
			!citySuffixes[m.getToken(start-1).key]
		if isInsideCompound {
			continue
		}
		canBeCity := true
		for s, key := range m.listPhrases(start) {
			if utf8.RuneCountInString(key) < 2 || m.isStreetName(s) {
				continue
			}
			if canBeCity && cityCount < maxTotalCityCount {
				cities := findCities(places, key, s.countTokens())
				m.addCityMentions(found, cities, s)
				cityCount += len(cities)
				canBeCity = places.HasCityWithPrefix(key)
			}
			for _, region := range places.FindRegions(key) {
				if country := found.getCountry(region.CountryCode); len(country.regions) < maxMentionCountPerCountry {
					country.regions = append(country.regions, regionMention{s, region})
				}
			}
			if countryCode := places.FindCountry(key); countryCode != "" {
				country := found.getCountry(countryCode)
				country.names = append(country.names, s)
			}
		}
	}
	for _, country := range found {
		country.dropPartialNames()
	}
	return found
}

func (m message) isStreetName(s span) bool {
	next := m.getToken(s.end)
	return streetTypes[next.key] && (next.gapKind == gapNone || next.kind == kindWord && next.gapKind < gapDelimiter) &&
		next.text != "CT" && next.text != "ct" // Connecticut follows a city.
}

// findCities returns the cities with this key. A single word can end with the city's rank, as in Koshigayashi.
func findCities(places *place.Index, key string, wordCount int) []place.City {
	cities := places.FindCities(key)
	if len(cities) > 0 || wordCount > 1 {
		return cities
	}
	for _, suffix := range joinedCitySuffixes {
		if name, isFound := strings.CutSuffix(key, suffix); isFound {
			return slices.DeleteFunc(places.FindCities(name), func(c place.City) bool { return !eastAsianCountries[c.Region.CountryCode] })
		}
	}
	return nil
}

func (m message) addCityMentions(found mentions, cities []place.City, s span) {
	hasSuffix := citySuffixes[m.tokens[s.end-1].key]
	cityCounts := map[string]int{}
	for _, city := range cities {
		cityCounts[city.Region.CountryCode]++
	}
	next := m.getToken(s.end)
	isBeforeSuffix := citySuffixes[next.key] && next.gapKind < gapDelimiter && !hasSuffix
	for _, city := range cities {
		countryCode := city.Region.CountryCode
		mention := cityMention{span: s, city: city, hasSuffix: hasSuffix && eastAsianCountries[countryCode], isUnique: cityCounts[countryCode] == 1}
		if isBeforeSuffix && eastAsianCountries[countryCode] && (next.kind == kindWord || next.gapKind == gapNone) {
			mention.end, mention.hasSuffix = s.end+1, true
		}
		if country := found.getCountry(countryCode); len(country.cities) < maxMentionCountPerCountry {
			country.cities = append(country.cities, mention)
		}
	}
}

func (all mentions) getCountry(countryCode string) *countryMentions {
	if all[countryCode] == nil {
		all[countryCode] = &countryMentions{}
	}
	return all[countryCode]
}

func (all mentions) hasStartAt(index int) bool {
	for _, country := range all {
		if slices.ContainsFunc(append(country.listAreas(), country.names...), func(s span) bool { return s.start == index }) {
			return true
		}
	}
	return false
}

// findCountryEnd returns the end of the longest country name that starts at index, or 0.
func (all mentions) findCountryEnd(index int) (end int) {
	for _, country := range all {
		for _, name := range country.names {
			if name.start == index {
				end = max(end, name.end)
			}
		}
	}
	return end
}

// listAreas returns the spans of the cities and regions.
func (c *countryMentions) listAreas() []span {
	var areas []span
	for _, mention := range c.cities {
		areas = append(areas, mention.span)
	}
	areas = slices.Compact(areas)
	for _, mention := range c.regions {
		areas = append(areas, mention.span)
	}
	return areas
}

// dropPartialNames removes each mention that is part of a longer one, such as Taipei in New Taipei City.
func (c *countryMentions) dropPartialNames() {
	areas := c.listAreas()
	isPartial := func(s span) bool {
		return slices.ContainsFunc(areas, func(area span) bool { return area != s && area.start <= s.start && s.end <= area.end })
	}
	c.cities = slices.DeleteFunc(c.cities, func(mention cityMention) bool { return isPartial(mention.span) })
	c.regions = slices.DeleteFunc(c.regions, func(mention regionMention) bool { return isPartial(mention.span) })
}
