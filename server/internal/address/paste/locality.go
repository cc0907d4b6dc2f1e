package paste

import (
	"cmp"
	"slices"
	"strings"

	"guixa/server/internal/place"
)

// locality is a city, a region and a postcode that the text names together. Any of them can be absent.
type locality struct {
	city     cityMention
	region   regionMention
	postcode postcodeMention
	score    float64
}

func (l *locality) hasCity() bool {
	return l.city.countTokens() > 0
}

func (l *locality) getRegion() place.Region {
	return cmp.Or(l.region.region, l.city.city.Region)
}

// localityFinder chooses among the mentions of one country.
type localityFinder struct {
	message
	countryCode  string
	regions      []regionMention
	postcodes    []postcodeMention
	countryNames []span
}

func (m message) findLocality(mentions *countryMentions, postcodes []postcodeMention, countryCode string) locality {
	f := localityFinder{message: m, countryCode: countryCode, postcodes: postcodes, countryNames: mentions.names}
	for _, mention := range mentions.regions {
		if m.isUnassigned(mention.span) && f.isCompleteRegion(mention) {
			f.regions = append(f.regions, mention)
		}
	}

	best := f.addPostcode(locality{})
	consider := func(l locality, minScore float64) {
		// Of two equal readings the later wins, since a street precedes its city.
		if l = f.addPostcode(l); l.score >= minScore && l.score >= best.score {
			best = l
		}
	}
	for _, region := range f.regions {
		consider(locality{region: region, score: f.scoreRegionAlone(region)}, minRegionScore)
	}
	for _, city := range mentions.cities {
		if m.isUnassigned(city.span) {
			consider(f.addRegion(locality{city: city, score: f.scoreCity(city)}), minCityScore)
		}
	}
	return best
}

// endsValue reports whether a boundary, a postcode or the country follows s.
func (f *localityFinder) endsValue(s span) bool {
	return f.isBoundary(s.end) ||
		slices.ContainsFunc(f.postcodes, func(p postcodeMention) bool { return p.start == s.end }) ||
		slices.ContainsFunc(f.countryNames, func(name span) bool { return name.start == s.end })
}

// isCompleteRegion rules out words of a sentence or a name that spell a region's code, such as "in" and "La".
func (f *localityFinder) isCompleteRegion(mention regionMention) bool {
	written := f.getText(mention.span)
	return f.endsValue(mention.span) || len(written) > 2 || written == strings.ToUpper(written)
}

func (f *localityFinder) scoreRegionAlone(mention regionMention) float64 {
	return sumScores(
		term{f.tokens[mention.start].label == fieldRegion, labelScore},
		term{f.tokens[mention.start].kind == kindCJK && mention.countTokens() > 2, 2},
		term{f.isBoundary(mention.start) && f.containsNumber(span{0, mention.start}), 1},
		term{f.endsValue(mention.span), 1},
	)
}

func (f *localityFinder) scoreCity(mention cityMention) float64 {
	city, first, previous := mention.city, f.tokens[mention.start], f.getToken(mention.start-1)
	followsStreet := isStreetWord(previous.key) || previous.kind == kindNumber
	return city.Weight/2 + sumScores(
		term{first.label == fieldCity, labelScore},
		term{f.isBoundary(mention.start) || followsStreet, 1},
		term{f.endsValue(mention.span), 1},
		term{mention.hasSuffix, 2},
		term{f.containsNumber(span{0, mention.start}), 1},
		term{isOwnRegion(city), 1},
		term{isOwnRegion(city) && municipalityCountries[f.countryCode], 5},
	)
}

// isOwnRegion reports whether city has the name of its region, as Seoul and Taipei do.
func isOwnRegion(city place.City) bool {
	return city.Name == strings.TrimSuffix(city.Region.Name, " City")
}

// addRegion adds the mention of the city's region, and lowers the score when the text gives the city another region.
func (f *localityFinder) addRegion(l locality) locality {
	var bestScore float64
	var isContradicted bool
	for _, mention := range f.regions {
		isAdjacent := f.precedes(l.city.span, mention.span) || eastAsianCountries[f.countryCode] && f.precedes(mention.span, l.city.span)
		if mention.region != l.city.city.Region || mention.overlaps(l.city.span) {
			isContradicted = isContradicted || isAdjacent
			continue
		}
		isDistinct := f.endsValue(mention.span) && f.endsValue(l.city.span) || f.areAdjacent(mention.span, l.city.span) || eastAsianCountries[f.countryCode]
		if score := sumScores(term{isAdjacent, 1.5}, term{isAdjacent || isDistinct, 3}); score > bestScore {
			l.region, bestScore = mention, score
		}
	}
	l.score += bestScore + sumScores(term{isContradicted && bestScore == 0, -5})
	return l
}

func (f *localityFinder) addPostcode(l locality) locality {
	var bestScore float64
	for index := range f.postcodes {
		p := &f.postcodes[index]
		if p.overlaps(l.city.span) || p.overlaps(l.region.span) {
			continue
		}
		if score := f.scorePostcode(p, &l); score >= max(bestScore, minPostcodeScore) {
			l.postcode, bestScore = *p, score
		}
	}
	l.score += bestScore
	return l
}

// findUnlistedCity returns the words that stand where the country's addresses have the city.
func (m message) findUnlistedCity(l locality, countryCode string) span {
	const maxWordCount = 4
	var city span
	if postcodeFirstCountries[countryCode] && l.postcode.countTokens() > 0 && m.getToken(l.postcode.end).gapKind == gapSpace {
		city = m.getSegment(l.postcode.end)
	} else if end := cmp.Or(l.region.start, l.postcode.start); houseNumberFirstCountries[countryCode] && end > 0 {
		city = span{end - 1, end}
		for !m.isBoundary(city.start) && !isStreetWord(m.tokens[city.start-1].key) {
			city.start--
		}
	}
	isAddressPart := func(t *token) bool { return t.kind != kindWord || t.isChat || isStreetWord(t.key) }
	if city.countTokens() > maxWordCount || !m.isUnassigned(city) || !m.containsNumber(span{0, city.start}) ||
		slices.ContainsFunc(m.tokens[city.start:city.end], isAddressPart) {
		return span{}
	}
	return city
}
