package paste

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// assignLabels marks each label, and notes its field on the token after it.
func (m message) assignLabels(mentions mentions) {
	for index := 0; index < len(m.tokens); index++ {
		label, rule := matchPhrase(m, index, labelRules)
		if label.countTokens() == 0 || !m.isUnassigned(label) {
			continue
		}
		label = m.extendLabel(label, rule.field, mentions)
		if end := m.findSentenceColon(label.end); end > 0 && rule.field != fieldRemark {
			m.assign(span{label.start, end}, fieldRemark)
			m.tokens[end].label = rule.field
			index = end - 1
			continue
		}
		if label.end == len(m.tokens) || !m.followsColon(label.end) && (rule.needsColon || !m.isLabelWithoutColon(label, rule.field, mentions)) {
			continue
		}
		if rule.field == fieldRemark {
			label.end = m.getSegment(label.end).end
			m.assign(label, fieldRemark)
		} else {
			m.assignLabel(label, rule.field)
		}
		index = label.end - 1
	}
}

// assignLabel includes the number of a list item, as in "2. Địa chỉ:".
func (m message) assignLabel(label span, f field) {
	previous := m.getToken(label.start - 1)
	if previous.kind == kindNumber && len(previous.text) == 1 && previous.gapKind == gapNewline && m.tokens[label.start].gapKind != gapNewline {
		label.start--
	}
	m.assign(label, fieldLabel)
	m.tokens[label.end].label = f
}

func (m message) followsColon(index int) bool {
	return strings.ContainsAny(m.getToken(index).gap, ":=")
}

// findSentenceColon returns the index after the colon that ends a chat phrase at start, as in "Gửi cho em gái mình:", or 0.
func (m message) findSentenceColon(start int) int {
	if first := m.getToken(start); !first.isChat || first.gapKind != gapSpace || m.skipTitle(start) > start && isCapitalized(m.tokens[start+1]) {
		return 0
	}
	phrase := m.getSegment(start)
	for index := phrase.start; index < phrase.end; index++ {
		if other, rule := matchPhrase(m, index, labelRules); other.end == phrase.end && !rule.needsColon {
			return 0
		}
	}
	if m.containsNumber(phrase) || !m.followsColon(phrase.end) {
		return 0
	}
	return phrase.end
}

var linkPattern = regexp.MustCompile(`[\w.+-]+@[\w.-]+|https?://\S+`)

// assignLinks keeps the words of e-mail addresses and URLs out of the other fields.
func (m message) assignLinks() {
	for _, offsets := range linkPattern.FindAllStringIndex(m.source, -1) {
		for index, t := range m.tokens {
			if t.start >= offsets[0] && t.end <= offsets[1] {
				m.fields[index] = fieldRemark
			}
		}
	}
}

// extendLabel adds the words that qualify a label, as in "SĐT người nhận", "Zalo/SĐT" and "Địa chỉ bên Nhật là".
func (m message) extendLabel(label span, f field, mentions mentions) span {
	for m.getToken(label.end).gapKind < gapDelimiter {
		next := m.tokens[label.end]
		qualifier, _ := matchPhrase(m, label.end, labelQualifiers)
		alternative, alternativeRule := matchPhrase(m, label.end, labelRules)
		countryEnd := mentions.findCountryEnd(label.end + 1)
		switch {
		case labelLinkWords[next.text]:
			label.end++
		case qualifier.countTokens() > 0 && (next.key != "no" || f == fieldPhone):
			label.end = qualifier.end
		case next.gap == "/" && alternativeRule.field == f:
			label.end = alternative.end
		case next.isChat && countryPrepositions[next.key] && countryEnd > 0:
			label.end = countryEnd
		default:
			return label
		}
	}
	return label
}

// isLabelWithoutColon reports whether the text around a phrase shows that it is a label.
func (m message) isLabelWithoutColon(label span, f field, mentions mentions) bool {
	first, value := m.tokens[label.start], m.tokens[label.end]
	if first.isGivenName && label.countTokens() == 1 {
		return false
	}
	switch f {
	case fieldPhone:
		return m.countDigits(m.getDigitRun(label.end)) >= minPhoneDigitCount
	case fieldPostcode:
		return value.kind == kindNumber || m.getToken(label.end+1).kind == kindNumber
	case fieldCity, fieldRegion, fieldCountry:
		return (m.isBoundary(label.start) || !isCapitalized(first)) && mentions.hasStartAt(label.end)
	default:
		isWashingtonDC := first.key == "dc" && m.getToken(label.start-1).key == "washington"
		isStreetName := first.text == "Ten" && !m.isBoundary(label.start) && m.getToken(label.start-1).kind == kindNumber &&
			slices.ContainsFunc(m.tokens[label.end:min(label.end+2, len(m.tokens))], func(t token) bool { return streetTypes[t.key] })
		return !isWashingtonDC && !isStreetName && !m.getToken(m.skipTitle(label.end)).isChat
	}
}

func isCapitalized(t token) bool {
	return strings.IndexFunc(t.text, unicode.IsUpper) == 0
}
