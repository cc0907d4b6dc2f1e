package paste

import (
	"slices"
	"strings"
	"unicode"
)

// assignLabels marks each label, and notes its field on the token after it.
func (m message) assignLabels(mentions mentions) {
	for index := 0; index < len(m.tokens); index++ {
		label, rule := matchPhrase(m, index, labelRules)
		if label.countTokens() == 0 {
			continue
		}
		label = m.extendLabel(label)
		hasColon := strings.ContainsAny(m.getToken(label.end).gap, ":=")
		if label.end == len(m.tokens) || !hasColon && (rule.needsColon || !m.isLabelWithoutColon(label, rule.field, mentions)) {
			continue
		}
		if rule.field == fieldRemark {
			label.end = m.getSegment(label.end).end
			m.assign(label, fieldRemark)
		} else {
			m.assign(label, fieldLabel)
			m.tokens[label.end].label = rule.field
		}
		index = label.end - 1
	}
}

func (m message) extendLabel(label span) span {
	for m.getToken(label.end).gapKind < gapDelimiter {
		qualifier, _ := matchPhrase(m, label.end, labelQualifiers)
		next := m.tokens[label.end]
		switch {
		case next.text == "là" || next.text == "la" || next.text == "is" || next.text == "nhận":
			label.end++
		case qualifier.countTokens() > 0 && (next.key != "no" || labelRules[m.tokens[label.end-1].key].field == fieldPhone):
			label.end = qualifier.end
		default:
			return label
		}
	}
	return label
}

// isLabelWithoutColon reports whether the text around a phrase shows that it is a label.
func (m message) isLabelWithoutColon(label span, f field, mentions mentions) bool {
	first, value := m.tokens[label.start], m.tokens[label.end]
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
