// Package paste splits a pasted chat message into the fields of an address.
//
// It splits the text into tokens, marks the labels, and lists whatever could be a phone number, a postcode or the name
// of a place. It then reads the message once for each country that those suggest, and keeps the reading with the most
// evidence. The contact name is chosen from the remaining words, and all others stay in the street line.
package paste

import (
	"cmp"
	"maps"
	"slices"

	"guixa/server/internal/api"
	"guixa/server/internal/place"
)

// candidates are what the message could name, in any country.
type candidates struct {
	mentions  mentions
	phones    []phoneCandidate
	postcodes []span
}

// reading is the message as an address of one country.
type reading struct {
	message
	countryCode string
	phone       string
	locality    locality
	score       float64
}

// Parse returns the fields that pasted names. selectedCountry is the country already chosen in the form, or "".
func Parse(places *place.Index, pasted, selectedCountry string) api.ParsedAddress {
	m := newMessage(pasted)
	found := candidates{mentions: m.findMentions(places)}
	m.assignLinks()
	m.assignLabels(found.mentions)
	contactName := m.assignLabelledName()
	found.phones, found.postcodes = m.findPhoneCandidates(), m.findPostcodeCandidates()

	best := m.readAsCountry(places, found, "")
	for _, countryCode := range found.listCountries(selectedCountry) {
		r := m.readAsCountry(places, found, countryCode)
		r.score += sumScores(term{countryCode == selectedCountry, selectedCountryScore})
		if r.score >= minCountryScore && r.score > best.score {
			best = r
		}
	}

	address := best.buildLocalityFields()
	address.Phone, address.ContactName = best.phone, contactName
	if contactName == "" {
		address.ContactName = best.assignName(best.findName(best.countryCode))
	}
	address.Line = best.buildLine()
	return address
}

// listCountries returns the countries for which the message has any evidence, sorted.
func (c candidates) listCountries(selectedCountry string) []string {
	// The postcodes of JP, CA and GB can identify their country with no other evidence.
	countryCodes := append(slices.Collect(maps.Keys(c.mentions)), selectedCountry, "JP", "CA", "GB")
	for _, candidate := range c.phones {
		countryCodes = append(countryCodes, candidate.countryCode)
	}
	slices.Sort(countryCodes)
	return slices.DeleteFunc(slices.Compact(countryCodes), func(countryCode string) bool { return !place.IsCountry(countryCode) })
}

func (m message) readAsCountry(places *place.Index, found candidates, countryCode string) reading {
	r := reading{message: m.clone(), countryCode: countryCode}
	var phoneSpan span
	phoneSpan, r.phone, r.score = choosePhone(found.phones, countryCode)
	r.assign(phoneSpan, fieldPhone)

	mentions := found.mentions.getCountry(countryCode)
	r.locality = r.findLocality(mentions, r.findPostcodes(places, found.postcodes, countryCode), countryCode)
	r.assign(r.locality.city.span, fieldCity)
	r.assign(r.locality.region.span, fieldRegion)
	r.assign(r.locality.postcode.span, fieldPostcode)
	r.score += r.locality.score + sumScores(term{r.assignCountry(mentions.names), countryNameScore})
	return r
}

// assignCountry reports whether one of names is used as the country's. Several are also given names, such as Đức and Mỹ.
func (m message) assignCountry(names []span) (isNamed bool) {
	for _, name := range slices.Backward(names) {
		isInSentence := countryPrepositions[m.getToken(name.start-1).key] && m.tokens[name.start].gapKind == gapSpace &&
			m.getToken(name.start-1).isChat
		switch {
		case m.fields[name.start] == fieldCity && m.getSegment(name.start) == name: // A city-state, such as Singapore.
			isNamed = true
		case isInSentence && m.fields[name.start] != fieldName:
			isNamed = true
		case m.isUnassigned(name) && m.isBoundary(name.start) && m.isBoundary(name.end) && !m.tokens[name.start].isChat:
			m.assign(name, fieldCountry)
			isNamed = true
		}
	}
	return isNamed
}

func (m message) assignName(name nameCandidate) string {
	if name.countTokens() == 0 {
		return ""
	}
	m.assign(name.withTitles, fieldLabel)
	m.assign(name.span, fieldName)
	return m.getText(name.span)
}

// buildLocalityFields also assigns the values that the list lacks, where a label or their position identifies them.
func (r reading) buildLocalityFields() api.ParsedAddress {
	l := r.locality
	address := api.ParsedAddress{CountryCode: r.countryCode, Region: l.region.region.Name, Postcode: l.postcode.postcode}
	if l.hasCity() {
		city := l.city.city
		listed := city.ToPlace("")
		address.City, address.Lat, address.Lng, address.PlaceID = listed.City, listed.Lat, listed.Lng, listed.ID
		isRegionCertain := l.city.isUnique || l.postcode.isInRegion(city.Region)
		if isOwnRegion(city) || isRegionCertain && place.GetAddressFormat(r.countryCode).HasRegions {
			address.Region = city.Region.Name
		}
	} else if address.City = r.assignLabelledValue(fieldCity); address.City == "" {
		address.City = r.assignText(r.findUnlistedCity(l, r.countryCode), fieldCity)
	}
	address.Region = cmp.Or(r.assignLabelledValue(fieldRegion), address.Region)
	if address.Postcode == "" {
		address.Postcode = r.assignLabelledValue(fieldPostcode)
	}
	return address
}

// assignLabelledValue assigns and returns the text after the label of f, unless the field is assigned already.
func (m message) assignLabelledValue(f field) string {
	start := slices.IndexFunc(m.tokens, func(t *token) bool { return t.label == f })
	if start < 0 || m.fields[start] != fieldNone || slices.Contains(m.fields, f) {
		return ""
	}
	return m.assignText(m.getSegment(start), f)
}

func (m message) assignText(s span, f field) string {
	if s.countTokens() == 0 {
		return ""
	}
	m.assign(s, f)
	return m.getText(s)
}
