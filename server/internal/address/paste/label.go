package paste

import (
	"regexp"
	"slices"
	"strings"
)

// assignLabels marks each label, and notes its field on the token after it.
func (m message) assignLabels(mentions mentions) {
	for index := 0; index < len(m.tokens); index++ {
		label, rule := m.matchLabel(index)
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
		if label.end == len(m.tokens) || !m.isLabel(label, rule, mentions) {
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

// matchLabel returns the label phrase at start, with its modifier. It is empty without a match.
func (m message) matchLabel(start int) (span, labelRule) {
	if label, rule := matchPhrase(m, start, labelRules); label.countTokens() > 0 {
		return label, rule
	}
	modifier, _ := matchPhrase(m, start, labelModifiers)
	// After another word, a modifier such as "My" is the end of a name.
	if modifier.countTokens() > 0 && (m.isBoundary(start) || m.tokens[start].kind == kindCJK) && !m.isBoundary(modifier.end) {
		if label, rule := matchPhrase(m, modifier.end, labelRules); label.countTokens() > 0 {
			return span{start, label.end}, rule
		}
	}
	return span{}, labelRule{}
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

// findSentenceColon returns the index after the colon that ends a phrase of chat at start, as in "Gửi cho em gái mình:", or 0.
func (m message) findSentenceColon(start int) int {
	first := m.getToken(start)
	if first.gapKind != gapSpace || first.kind != kindWord || m.skipTitle(start) > start && isCapitalized(m.tokens[start+1]) {
		return 0
	}
	phrase := m.getSegment(start)
	if m.containsNumber(phrase) || !m.followsColon(phrase.end) {
		return 0
	}
	if couldBeValue := isCapitalized(first) || isAddressWord(first.key) || m.startsPhone(phrase.end); couldBeValue && !first.isChat {
		return 0
	}
	for index := phrase.start; index < phrase.end; index++ {
		// The colon then belongs to the next label.
		if other, rule := matchPhrase(m, index, labelRules); other.end == phrase.end && (!rule.needsColon || !first.isChat) {
			return 0
		}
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

// extendLabel adds the words that qualify a label, as in "SĐT người nhận", "City/State/Zip" and "Địa chỉ bên Nhật là".
func (m message) extendLabel(label span, f field, mentions mentions) span {
	for {
		end := m.findLabelExtensionEnd(label.end, f, mentions)
		if end <= label.end {
			return label
		}
		label.end = end
	}
}

// findLabelExtensionEnd returns the end of the phrase at start if it continues a label of f, and otherwise at most start.
func (m message) findLabelExtensionEnd(start int, f field, mentions mentions) int {
	first := m.getToken(start)
	qualifier, _ := matchPhrase(m, start, labelQualifiers)
	otherLabel, _ := matchPhrase(m, start, labelRules)
	switch {
	case otherLabel.countTokens() > 0 && (first.gap == "/" || labelConjunctions[strings.TrimSpace(first.gap)] && m.followsColon(otherLabel.end)):
		return otherLabel.end
	case first.gapKind >= gapDelimiter:
		return start
	case labelLinkWords[first.text]:
		return start + 1
	case qualifier.countTokens() > 0 && (first.key != "no" || f == fieldPhone):
		return qualifier.end
	case first.kind == kindNumber && len(first.text) == 1 && m.followsColon(start+1): // Address line 2:
		return start + 1
	case first.isChat && countryPrepositions[first.key]:
		return mentions.findCountryEnd(start + 1)
	case f != fieldName && m.followsColon(mentions.findCountryEnd(start)): // SĐT Hàn:
		return mentions.findCountryEnd(start)
	default:
		return start
	}
}

// isLabel reports whether the text around a phrase of rule shows that it is a label.
func (m message) isLabel(label span, rule labelRule, mentions mentions) bool {
	isAbbreviated := m.tokens[label.start].gapKind == gapNewline && m.tokens[label.end].gap == ". "
	switch {
	case !rule.needsColon:
		return m.followsColon(label.end) || m.isLabelWithoutColon(label, rule.field, mentions)
	case !m.followsColon(label.end) && !isAbbreviated:
		return false
	case rule.field == fieldPhone:
		return m.isBoundary(label.start) && m.startsPhone(label.end)
	default:
		first := m.tokens[label.start]
		canBeGivenName := label.countTokens() == 1 && givenNameLabels[first.key] && !first.isChat
		return !canBeGivenName || !m.followsSurname(label.start) && !m.startsPhone(label.end)
	}
}

func (m message) isLabelWithoutColon(label span, f field, mentions mentions) bool {
	first, value := m.tokens[label.start], m.tokens[label.end]
	if first.isNamePart && label.countTokens() == 1 {
		return false
	}
	switch f {
	case fieldPhone:
		return m.startsPhone(label.end)
	case fieldPostcode:
		return value.kind == kindNumber || m.getToken(label.end+1).kind == kindNumber
	case fieldCity, fieldRegion, fieldCountry:
		return (m.isBoundary(label.start) || !isCapitalized(first)) && mentions.hasStartAt(label.end)
	default:
		isWashingtonDC := first.key == "dc" && m.getToken(label.start-1).key == "washington"
		isStreetName := first.text == "Ten" && !m.isBoundary(label.start) && m.getToken(label.start-1).kind == kindNumber &&
			slices.ContainsFunc(m.tokens[label.end:min(label.end+2, len(m.tokens))], func(t *token) bool { return streetTypes[t.key] })
		return !isWashingtonDC && !isStreetName && !m.getToken(m.skipTitle(label.end)).isChat
	}
}
