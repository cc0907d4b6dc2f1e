package paste

import (
	"slices"
	"strings"
	"unicode"
)

const maxNameWordCount = 6

// nameCandidate is a run of words that could be a person's name.
type nameCandidate struct {
	span
	// withTitles also covers the forms of address around the name.
	withTitles span
	// isDelimited is false when the street follows with only a space between.
	isDelimited bool
	// precedesStreet is set when a house number, an address word or a street's name follows.
	precedesStreet bool
}

// followsSurname reports whether the word at index continues a name, in the same case as the words before it.
func (m message) followsSurname(index int) bool {
	const maxDistance = 3
	for current := index; current > index-maxDistance && m.tokens[current].gapKind == gapSpace; current-- {
		previous := m.tokens[current-1]
		if previous.kind != kindWord || previous.isChat || isCapitalized(previous) != isCapitalized(m.tokens[index]) {
			return false
		}
		if surnames[previous.key] {
			return true
		}
	}
	return false
}

// skipTitle returns the index after a form of address at start. It stays in a short name such as "chị Lan" or "Anh Tuấn".
func (m message) skipTitle(start int) int {
	title, next := m.getToken(start), m.getToken(start+1)
	if titles[strings.ToLower(title.text)] && next.gapKind == gapSpace && next.kind == kindWord && !next.isChat &&
		(title.isChat || surnames[next.key] && m.getToken(start+2).gapKind == gapSpace && m.getToken(start+2).kind == kindWord) {
		return start + 1
	}
	return start
}

func (m message) readName(start int, countryCode string) nameCandidate {
	if m.tokens[start].kind == kindCJK {
		return m.readCJKName(start)
	}
	name := span{m.skipTitle(start), m.skipTitle(start)}
	for m.canExtendName(name) {
		name.end++
	}
	next := m.getToken(name.end)
	isDelimited := m.isBoundary(name.end) || next.kind == kindCJK
	// The last word is then the street's name, as in "Frankfurter Allee" and "Honcho 4-1-8".
	endsWithStreet := streetTypes[next.key] || areaWords[next.key] && next.gapKind == gapJoiner ||
		next.kind == kindNumber && countryCode != "" && !houseNumberFirstCountries[countryCode] && !m.startsStreet(name.end)
	if !isDelimited && endsWithStreet && name.countTokens() > 0 {
		name.end--
		for name.countTokens() > 0 && m.tokens[name.end].gap == "-" { // Friedrich-Ebert-Straße
			name.end--
		}
	}
	if name.countTokens() > maxNameWordCount {
		return nameCandidate{}
	}
	following := m.getToken(name.end)
	precedesStreet := following.kind == kindNumber && m.startsStreet(name.end) || isAddressWord(following.key) ||
		streetTypes[next.key] || m.startsAddressPhrase(name.end)
	return nameCandidate{span: name, withTitles: span{start, name.end}, isDelimited: isDelimited, precedesStreet: precedesStreet}
}

// startsStreet reports whether the number at index is followed by a street's name.
func (m message) startsStreet(index int) bool {
	end := m.getDigitRun(index).end
	return !m.isBoundary(end) && m.getToken(end).gapKind == gapSpace
}

func (m message) canExtendName(name span) bool {
	next := m.getToken(name.end)
	if next.kind != kindWord || next.isChat || m.fields[name.end] != fieldNone {
		return false
	}
	if m.startsAddressPhrase(name.end) {
		return false
	}
	if name.countTokens() == 0 {
		isDoctor := next.key == "dr" && m.isBoundary(name.start) && !m.containsNumber(m.getSegment(name.start))
		return !isAddressWord(next.key) || next.isNamePart || isDoctor || m.tokens[name.start].label == fieldName && !unitWords[next.key]
	}
	// A list of names can put the surname first, as in "Nguyen, Thi Kim".
	rest := m.getSegment(name.end)
	isAfterComma := name.countTokens() == 1 && surnames[m.tokens[name.start].key] && next.gap == ", " &&
		m.getToken(rest.end).gapKind == gapNewline && !m.containsNumber(rest)
	return (next.gapKind < gapDelimiter || isAfterComma) && (!isAddressWord(next.key) || next.isNamePart)
}

// startsAddressPhrase reports whether the word at index starts a phrase such as "U5", "c/o" or "An der Alster 6".
func (m message) startsAddressPhrase(index int) bool {
	first, second := m.getToken(index), m.getToken(index+1)
	if first.kind == kindWord && len(first.text) == 1 {
		return second.kind == kindNumber && second.gapKind <= gapJoiner || second.gap == "/"
	}
	prefix, _ := matchPhrase(m, index, streetPrefixes)
	return prefix.countTokens() > 0 && m.containsNumber(m.getSegment(index))
}

func (m message) readCJKName(start int) nameCandidate {
	const maxHanLength, maxPhoneticLength = 5, 20
	name := span{start, start + 1}
	for m.getToken(name.end).kind == kindCJK && !m.isBoundary(name.end) {
		name.end++
	}
	candidate := nameCandidate{withTitles: name, isDelimited: m.isBoundary(name.end) || m.tokens[name.end].gapKind == gapSpace}
	for end := name.start + 2; end < name.end; end++ {
		if honorific, _ := matchPhrase(m, end, honorifics); honorific.end == name.end {
			name.end = end
		}
	}
	written := m.getText(name)
	isHan := !strings.ContainsFunc(written, func(r rune) bool { return r != ' ' && !unicode.Is(unicode.Han, r) })
	if name.countTokens() < 2 || name.countTokens() > maxPhoneticLength || isHan && name.countTokens() > maxHanLength ||
		slices.ContainsFunc(cjkBuildingWords, func(word string) bool { return strings.Contains(written, word) }) {
		return nameCandidate{}
	}
	candidate.span = name
	return candidate
}

// assignLabelledName assigns and returns the labelled name, joined in the text's order with a surname that has its own label.
func (m message) assignLabelledName() string {
	first, second := m.findLabelledName(fieldName), m.findLabelledName(fieldSurname)
	if second.start < first.start {
		first, second = second, first
	}
	return strings.TrimSpace(m.assignName(first) + " " + m.assignName(second))
}

// findLabelledName returns the name after a label of f, unless a city or a street may be part of it.
func (m message) findLabelledName(f field) nameCandidate {
	for index, t := range m.tokens {
		if t.label == f && m.fields[index] == fieldNone {
			if name := m.readName(index, ""); name.countTokens() > 0 && m.isBoundary(name.withTitles.end) {
				return name
			}
		}
	}
	return nameCandidate{}
}

// findName returns the likeliest name among the tokens that the other fields left.
func (m message) findName(countryCode string) nameCandidate {
	var best nameCandidate
	var bestScore float64
	for start, t := range m.tokens {
		if m.fields[start] != fieldNone || t.kind == kindNumber || !m.canStartName(start, countryCode) {
			continue
		}
		if name := m.readName(start, countryCode); name.countTokens() > 0 {
			if score := m.scoreName(name, countryCode); score >= minNameScore && score > bestScore {
				best, bestScore = name, score
			}
		}
	}
	return best
}

func (m message) canStartName(index int, countryCode string) bool {
	t, previous := m.tokens[index], m.getToken(index-1)
	if t.gapKind == gapJoiner && m.getField(index-1) == fieldCity { // A district, as in Berlin-Marzahn.
		return false
	}
	if m.isBoundary(index) || t.isChat {
		return true
	}
	if t.kind == kindCJK {
		return t.gapKind == gapSpace && (previous.kind != kindCJK || m.getToken(index-2).kind == kindNumber)
	}
	// Streets in Vietnam are named after people.
	if t.gapKind != gapSpace || countryCode == "VN" || previous.kind == kindWord && !isStreetWord(previous.key) {
		return false
	}
	followsCJK := slices.ContainsFunc(m.tokens[:index], func(t *token) bool { return t.kind == kindCJK })
	return surnames[t.key] || followsCJK && m.isNextToPhone(m.getSegment(index))
}

func (m message) scoreName(name nameCandidate, countryCode string) float64 {
	words, outer := m.tokens[name.start:name.end], name.withTitles
	isCJK, isSingleWord := words[0].kind == kindCJK, len(words) == 1
	hasSurname := !isSingleWord && (surnames[words[0].key] || surnames[words[len(words)-1].key])
	isFirst, isLast := !m.containsAddress(span{0, outer.start}), !m.containsAddress(span{outer.end, len(m.tokens)})
	isLabelled := m.tokens[outer.start].label == fieldName
	if isSingleWord && len(words[0].text) == 1 {
		return 0
	}
	if !name.isDelimited && !isLabelled && !hasSurname && (isCJK || isSingleWord || !name.precedesStreet) {
		return 0
	}
	if isFirst && isLast && !hasSurname && !isLabelled && !slices.Contains(m.fields, fieldPhone) {
		return 0
	}
	return sumScores(
		term{isLabelled, labelScore},
		term{hasSurname, 3},
		term{outer != name.span, 2},
		term{isFirst, 2},
		term{isLast && !isFirst, 1.5},
		term{m.isNextToPhone(outer), 2},
		term{isSingleWord, -0.5},
		term{m.isInSentence(outer) && !isCJK && !isCapitalized(words[0]) && !hasSurname, -4},
		term{isCJK && cjkAreaEndings[words[len(words)-1].key], -2.5},
		term{m.tokens[outer.start].label == fieldStreet && countryCode == "VN", -3},
	)
}

func (m message) containsAddress(s span) bool {
	for index := s.start; index < s.end; index++ {
		f := m.fields[index]
		if f == fieldCity || f == fieldRegion || f == fieldPostcode || f == fieldNone && m.tokens[index].kind == kindNumber {
			return true
		}
	}
	return false
}

func (m message) isNextToPhone(s span) bool {
	next := s.end
	for m.getField(next) == fieldLabel {
		next++
	}
	return m.getField(s.start-1) == fieldPhone || m.getField(next) == fieldPhone
}

// isInSentence reports whether a chat word stands directly beside s.
func (m message) isInSentence(s span) bool {
	return m.getToken(s.start-1).isChat && m.tokens[s.start].gapKind == gapSpace || m.getToken(s.end).isChat && m.getToken(s.end).gapKind == gapSpace
}
