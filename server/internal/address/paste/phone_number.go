package paste

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"guixa/server/internal/phone"
)

const (
	minPhoneDigitCount = 7
	maxPhoneDigitCount = 17
	// maxPhoneCandidateCount bounds the work on a text that is a list of numbers.
	maxPhoneCandidateCount = 100
	// maxPhoneAttemptCount bounds the calls of the phone library for one country.
	maxPhoneAttemptCount = 8
)

// phoneCandidate is a run of digits, or a part of one: a postcode or a house number can stand next to a phone number.
type phoneCandidate struct {
	span
	text       string
	digitCount int
	isWholeRun bool
	isLabelled bool
	// e164 and countryCode are set when text is a valid international number.
	e164, countryCode string
}

var (
	phoneGapPattern = regexp.MustCompile(`^[ .\-/()]{1,3}$`)
	// leadingPostcodePattern matches a run such as "19142 267 584", which is a valid number although it starts with a ZIP code.
	leadingPostcodePattern = regexp.MustCompile(`^[1-9]\d{4} `)
)

func (m message) getDigitRun(start int) span {
	end := start
	for m.getToken(end).kind == kindNumber && (end == start || phoneGapPattern.MatchString(m.tokens[end].gap)) {
		end++
	}
	return span{start, end}
}

func (m message) countDigits(s span) int {
	digitCount := 0
	for _, t := range m.tokens[s.start:s.end] {
		digitCount += len(t.text)
	}
	return digitCount
}

func (m message) startsPhone(index int) bool {
	return m.countDigits(m.getDigitRun(index)) >= minPhoneDigitCount
}

// findPhoneCandidates returns the labelled candidates first, and then the longest, since a part of a number can be valid too.
func (m message) findPhoneCandidates() []phoneCandidate {
	var candidates []phoneCandidate
	for index := 0; index < len(m.tokens); index++ {
		run := m.getDigitRun(index)
		for start := run.start; start < run.end && len(candidates) < maxPhoneCandidateCount; start++ {
			for end := start + 1; end <= run.end && m.countDigits(span{start, end}) <= maxPhoneDigitCount; end++ {
				if s := (span{start, end}); m.canBePhone(s, run) {
					candidates = append(candidates, m.newPhoneCandidate(s, run))
				}
			}
		}
		index = max(index, run.end-1)
	}
	slices.SortStableFunc(candidates, func(a, b phoneCandidate) int { return cmp.Compare(b.getRank(), a.getRank()) })
	return candidates
}

func (c phoneCandidate) getRank() int {
	switch {
	case c.isLabelled:
		return c.digitCount + maxPhoneDigitCount
	case leadingPostcodePattern.MatchString(c.text):
		return c.digitCount - maxPhoneDigitCount
	default:
		return c.digitCount
	}
}

func (m message) canBePhone(s, run span) bool {
	canCut := func(index int) bool {
		return index == run.start || index == run.end || m.tokens[index].gapKind >= gapSpace
	}
	return m.countDigits(s) >= minPhoneDigitCount && canCut(s.start) && canCut(s.end) && m.isUnassigned(s) && !m.followsUnitWord(s.start)
}

func (m message) followsUnitWord(index int) bool {
	previous := m.getToken(index - 1)
	return !m.isBoundary(index) && (unitWords[previous.key] && !previous.isNamePart || strings.HasSuffix(m.tokens[index].gap, "#"))
}

func (m message) newPhoneCandidate(s, run span) phoneCandidate {
	first := m.tokens[s.start]
	candidate := phoneCandidate{
		span: s, text: m.getText(s), digitCount: m.countDigits(s), isWholeRun: s == run, isLabelled: first.label == fieldPhone,
	}
	if strings.HasSuffix(strings.TrimRight(first.gap, " ("), "+") {
		candidate.text = "+" + candidate.text
	} else if strings.HasSuffix(first.gap, "(") && strings.Contains(candidate.text, ")") {
		candidate.text = "(" + candidate.text
	}
	if candidate.text[0] == '+' || strings.HasPrefix(first.text, "00") {
		candidate.e164, candidate.countryCode, _ = phone.NormalizeInternational(candidate.text)
	}
	return candidate
}

// isWrittenAsPhone rules out adjacent numbers that happen to be valid in a country with short phone numbers.
func (c phoneCandidate) isWrittenAsPhone(countryCode string) bool {
	const minUnlabelledDigitCount, minDigitCountWithoutPrefix = 8, 9
	hasPrefix := strings.IndexAny(c.text, "+0(") == 0
	return c.isLabelled || c.digitCount >= minUnlabelledDigitCount && (hasPrefix || noTrunkPrefixCountries[countryCode]) ||
		c.isWholeRun && c.digitCount >= minDigitCountWithoutPrefix
}

// choosePhone returns the receiver's number and how much it speaks for countryCode.
// A number that is foreign, or labelled but invalid, is returned too, so that the form can show its error.
func choosePhone(candidates []phoneCandidate, countryCode string) (s span, number string, score float64) {
	attemptCount := 0
	for _, candidate := range candidates {
		if attemptCount == maxPhoneAttemptCount {
			break
		}
		if !candidate.isWrittenAsPhone(countryCode) {
			continue
		}
		attemptCount++
		if e164, isValid := phone.Normalize(candidate.text, countryCode); isValid {
			if candidate.countryCode == countryCode {
				return candidate.span, e164, internationalPhoneScore
			}
			return candidate.span, e164, nationalPhoneScore
		}
	}
	for _, candidate := range candidates {
		if candidate.e164 != "" {
			return candidate.span, candidate.e164, 0
		}
	}
	for _, candidate := range candidates {
		if candidate.isWholeRun && (candidate.isLabelled || candidate.text[0] == '+') {
			return candidate.span, candidate.text, 0
		}
	}
	return span{}, "", 0
}
