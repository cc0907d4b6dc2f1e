package paste

import (
	"regexp"
	"slices"
	"strings"

	"guixa/server/internal/place"
)

type postcodeMention struct {
	span
	postcode string
	// cities are those that the list has for the postcode.
	cities []place.City
}

const (
	maxPostcodeTokenCount = 6
	// maxHouseNumberLength holds for a number that follows its street.
	maxHouseNumberLength = 4
	maxPostcodeCount     = 24
	// distinctivePostcodes are written in a way that no house number is: those of JP, and those of CA and GB.
	distinctivePostcodes = `\d{3}-\d{4}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z][ -]?\d[A-Z]\d`
)

var (
	postcodePattern            = regexp.MustCompile(`(?i)^(?:\d{3,9}|\d{3}[ -]\d{2,4}|\d{5}-\d{4}|\d{4} ?[A-Z]{2}|` + distinctivePostcodes + `)$`)
	distinctivePostcodePattern = regexp.MustCompile(`(?i)^(?:` + distinctivePostcodes + `)$`)
	// countryPrefixes are written before a postcode, as in D-10115 and S560123.
	countryPrefixes = newSet(`d f s`)
)

// findPostcodeCandidates returns the runs of tokens that are written like a postcode of some country.
func (m message) findPostcodeCandidates() []span {
	isInsideNumber := func(index int) bool {
		return m.getToken(index).gapKind == gapJoiner && m.tokens[index].kind == kindNumber && m.tokens[index-1].kind == kindNumber
	}
	var candidates []span
	for start := 0; start < len(m.tokens) && len(candidates) < maxPostcodeCount; start++ {
		if m.tokens[start].kind == kindCJK || isInsideNumber(start) || m.followsUnitWord(start) {
			continue
		}
		for end := start + 1; end <= min(start+maxPostcodeTokenCount, len(m.tokens)); end++ {
			if s := (span{start, end}); !isInsideNumber(end) && postcodePattern.MatchString(m.getText(s)) {
				candidates = append(candidates, s)
			}
		}
	}
	return candidates
}

func (m message) findPostcodes(places *place.Index, candidates []span, countryCode string) []postcodeMention {
	format := place.GetAddressFormat(countryCode)
	var postcodes []postcodeMention
	for _, s := range candidates {
		if !format.HasPostcodePattern() || !m.isUnassigned(s) {
			continue
		}
		if postcode, isValid := format.NormalizePostcode(m.getText(s)); isValid {
			if m.tokens[s.start].gapKind <= gapJoiner && countryPrefixes[m.tokens[s.start-1].key] && m.getField(s.start-1) == fieldNone {
				s.start--
			}
			postcodes = append(postcodes, postcodeMention{s, postcode, places.FindCitiesByPostcode(countryCode, postcode)})
		}
	}
	return postcodes
}

func (p postcodeMention) isInRegion(region place.Region) bool {
	return slices.ContainsFunc(p.cities, func(city place.City) bool { return city.Region == region })
}

// scorePostcode weighs the evidence that p is the postcode of l, and not a house number.
func (f localityFinder) scorePostcode(p postcodeMention, l locality) float64 {
	first, next := f.tokens[p.start], f.getToken(p.end)
	followsArea := f.precedes(l.city.span, p.span) || f.precedes(l.region.span, p.span)
	precedesArea := f.precedes(p.span, l.city.span) || f.precedes(p.span, l.region.span)
	isNextToCountry := slices.ContainsFunc(f.countryNames, func(name span) bool { return f.areAdjacent(name, p.span) })
	precedesUnlistedCity := postcodeFirstCountries[f.countryCode] && !l.hasCity() && !f.isBoundary(p.end) && next.kind == kindWord &&
		f.containsNumber(span{0, p.start})
	isUnitNumber := next.gapKind == gapNone && (next.kind == kindWord || cjkCounters[next.key])
	startsStreet := houseNumberFirstCountries[f.countryCode] && next.kind == kindWord && !f.isBoundary(p.end) && !precedesUnlistedCity
	region := l.getRegion()

	return sumScores(
		term{first.label == fieldPostcode || strings.ContainsAny(first.gap, "〒📮"), labelScore},
		term{distinctivePostcodePattern.MatchString(f.getText(p.span)), 3},
		term{slices.Contains(p.cities, l.city.city), 3},
		term{p.isInRegion(region), 2},
		term{len(p.cities) > 0 && region == place.Region{}, 1},
		term{len(p.cities) > 0 && region != place.Region{} && !p.isInRegion(region), -3},
		term{followsArea, 5},
		term{!followsArea && (precedesArea || precedesUnlistedCity), 3},
		term{isNextToCountry, 2},
		term{f.isBoundary(p.end), 1},
		term{f.isBoundary(p.end) && len(p.postcode) > maxHouseNumberLength, 2},
		term{f.isBoundary(p.start) && f.isBoundary(p.end), 2},
		term{(isUnitNumber || startsStreet) && !precedesArea && !isNextToCountry, -3},
	)
}
