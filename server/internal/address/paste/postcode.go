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
	// spellingScore is the part of the score that is the same for every city.
	spellingScore float64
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
	// postcodePrefixes are written before a country's postcodes, as in D-10115. T stands for the postal mark 〒.
	postcodePrefixes = map[string]string{"DE": "d", "FR": "f", "JP": "t", "KR": "우", "SG": "s"}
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
			hasPrefix := m.followsPostcodePrefix(s.start, countryCode)
			spellingScore := m.scorePostcodeSpelling(s, postcode) + sumScores(term{hasPrefix, 3})
			if hasPrefix {
				s.start--
			}
			postcodes = append(postcodes, postcodeMention{s, postcode, places.FindCitiesByPostcode(countryCode, postcode), spellingScore})
		}
	}
	return postcodes
}

func (m message) followsPostcodePrefix(index int, countryCode string) bool {
	prefix, first := m.getToken(index-1), m.tokens[index]
	isAttached := first.gapKind <= gapJoiner || first.gap == "(" || eastAsianCountries[countryCode] && strings.Trim(first.gap, " ):") == ""
	return index > 0 && isAttached && prefix.key == postcodePrefixes[countryCode] && prefix.gapKind >= gapSpace && m.fields[index-1] == fieldNone
}

func (p postcodeMention) isInRegion(region place.Region) bool {
	return slices.ContainsFunc(p.cities, func(city place.City) bool { return city.Region == region })
}

// scorePostcodeSpelling weighs the evidence that the tokens of s are a postcode, whatever the city is.
func (m message) scorePostcodeSpelling(s span, postcode string) float64 {
	first := m.tokens[s.start]
	return sumScores(
		term{first.label == fieldPostcode || strings.ContainsAny(first.gap, "〒📮"), labelScore},
		term{distinctivePostcodePattern.MatchString(m.getText(s)), 3},
		term{m.isBoundary(s.end), 1},
		term{m.isBoundary(s.end) && len(postcode) > maxHouseNumberLength, 2},
		term{m.isBoundary(s.start) && m.isBoundary(s.end), 2},
	)
}

// scorePostcode weighs the evidence that p is the postcode of l, and not a house number.
func (f *localityFinder) scorePostcode(p *postcodeMention, l *locality) float64 {
	next, region := f.getToken(p.end), l.getRegion()
	followsArea := f.precedes(l.city.span, p.span) || f.precedes(l.region.span, p.span)
	precedesArea := f.precedes(p.span, l.city.span) || f.precedes(p.span, l.region.span)
	isNextToCountry := slices.ContainsFunc(f.countryNames, func(name span) bool { return f.areAdjacent(name, p.span) })
	precedesWord := next.kind == kindWord && !f.isBoundary(p.end)
	precedesUnlistedCity := precedesWord && postcodeFirstCountries[f.countryCode] && !l.hasCity() && f.containsNumber(span{0, p.start})
	startsStreet := precedesWord && houseNumberFirstCountries[f.countryCode] && !precedesUnlistedCity
	isUnitNumber := next.gapKind == gapNone && (next.kind == kindWord || cjkCounters[next.key])
	isListed, hasRegion, isInRegion := len(p.cities) > 0, region != place.Region{}, p.isInRegion(region)

	return p.spellingScore + sumScores(
		term{slices.Contains(p.cities, l.city.city), 3},
		term{isInRegion, 2},
		term{isListed && !hasRegion, 1},
		term{isListed && hasRegion && !isInRegion, -3},
		term{followsArea, 5},
		term{!followsArea && (precedesArea || precedesUnlistedCity), 3},
		term{isNextToCountry, 2},
		term{(isUnitNumber || startsStreet) && !precedesArea && !isNextToCountry, -3},
	)
}
