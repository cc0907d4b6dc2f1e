package customs

import "slices"

// phrase is a run of typed words with its possible senses. It has none when the words are unknown.
type phrase struct {
	words  []word
	senses []*sense
	// isGuess is true when the senses assume a typing error that could also be another word.
	isGuess bool
	// role is set by resolveRoles.
	role role
}

// findGoodsSense returns the first sense that names goods, or nil.
func (p phrase) findGoodsSense() *sense {
	if index := slices.IndexFunc(p.senses, func(s *sense) bool { return s.role == roleGoods }); index >= 0 {
		return p.senses[index]
	}
	return nil
}

func (p phrase) canBe(roles ...role) bool {
	return slices.ContainsFunc(p.senses, func(s *sense) bool { return slices.Contains(roles, s.role) })
}

// The costs make segmentClause prefer known words, then few phrases, then goods, then exact diacritics.
const (
	unknownWordCost = 40
	phraseCost      = 20
	nonGoodsCost    = 2
	bareUnitCost    = 2
	// A one-word name is often the start of a longer one: "thịt bò" + "sấy" beats "thịt" + "bò sấy".
	oneWordGoodsCost = 3
	inexactCost      = 1
	// A guess costs more than two listed phrases, so that "đồ có" is never read as "đồ cổ".
	guessCost = 30
)

// segmentClause splits words into the phrases of the lowest total cost; on a tie, the earlier phrase is the longer.
// Greedy longest match would misread "mắm tôm khô bò" or "hàng gia đình".
func segmentClause(words []word) []phrase {
	usesDiacritics := slices.ContainsFunc(words, word.hasDiacritics)
	corrected := correctSpelling(words)
	// best[index] starts the cheapest segmentation of words[index:], which costs totalCosts[index].
	best := make([]phrase, len(words))
	totalCosts := make([]int, len(words)+1)
	for index := len(words) - 1; index >= 0; index-- {
		best[index], totalCosts[index] = phrase{words: words[index : index+1]}, unknownWordCost+totalCosts[index+1]
		for _, candidate := range listCandidates(words[index:], corrected[index:], usesDiacritics) {
			cost := calculateCost(candidate, usesDiacritics) + totalCosts[index+len(candidate.words)]
			if cost <= totalCosts[index] {
				best[index], totalCosts[index] = candidate, cost
			}
		}
	}

	var phrases []phrase
	for index := 0; index < len(words); index += len(best[index].words) {
		if last := len(phrases) - 1; last >= 0 && phrases[last].senses == nil && best[index].senses == nil {
			phrases[last].words = words[index-len(phrases[last].words) : index+1]
		} else {
			phrases = append(phrases, best[index])
		}
	}
	return phrases
}

// listCandidates returns the listed phrases with which words starts, shortest first. corrected is correctSpelling(words).
func listCandidates(words, corrected []word, usesDiacritics bool) []phrase {
	matches := getLexicon().root.appendMatches(nil, corrected)
	slices.SortStableFunc(matches, func(a, b *sense) int { return len(a.words) - len(b.words) })

	var candidates []phrase
	for _, match := range matches {
		candidate := phrase{words: corrected[:len(match.words)]}
		conflictCount := countConflicts(candidate.words, match.words)
		isPartlyAccented := len(match.words) == 1 && candidate.words[0].hasDiacritics() && !candidate.isSpelledAs(match) // "tràm" is not "trầm".
		candidate.isGuess = conflictCount > 0 || isPartlyAccented || slices.ContainsFunc(candidate.words, func(w word) bool { return w.isGuess })
		isCorrected := !slices.Equal(candidate.words, words[:len(match.words)])
		isDistinctive := len(match.words) > 1 || conflictCount == 0 && (!isCorrected || len(words[0].key) >= minCorrectedLength)
		if conflictCount > 1 || candidate.isGuess && match.role != roleGoods || !isDistinctive {
			continue
		}
		index := slices.IndexFunc(candidates, func(p phrase) bool { return len(p.words) == len(match.words) && p.isGuess == candidate.isGuess })
		if index < 0 {
			index, candidates = len(candidates), append(candidates, candidate)
		}
		candidates[index].senses = append(candidates[index].senses, match)
	}
	for index := range candidates {
		candidates[index].dropInexactSenses(usesDiacritics)
	}
	return candidates
}

// countConflicts returns how many typed words have diacritics that contradict the listed word.
func countConflicts(typed, listed []word) int {
	conflictCount := 0
	for index := range typed {
		if !typed[index].isCompatibleWith(listed[index]) {
			conflictCount++
		}
	}
	return conflictCount
}

// dropInexactSenses prefers the senses that are spelled as typed. In a clause without diacritics the spelling is
// weak evidence, so it only decides between goods: "son" is lipstick, but "cua" may still be "của".
func (p *phrase) dropInexactSenses(usesDiacritics bool) {
	isCompared := func(s *sense) bool { return usesDiacritics || s.role == roleGoods }
	if slices.ContainsFunc(p.senses, func(s *sense) bool { return isCompared(s) && p.isSpelledAs(s) }) {
		p.senses = slices.DeleteFunc(p.senses, func(s *sense) bool { return isCompared(s) && !p.isSpelledAs(s) })
	}
}

func (p phrase) isSpelledAs(s *sense) bool {
	return slices.EqualFunc(p.words, s.words, word.hasDiacriticsOf)
}

func calculateCost(candidate phrase, usesDiacritics bool) int {
	cost := phraseCost
	if !candidate.canBe(roleGoods) {
		cost += nonGoodsCost
	} else if len(candidate.words) == 1 {
		cost += oneWordGoodsCost
	}
	if candidate.canBe(roleUnit) {
		cost += nonGoodsCost + bareUnitCost
	}
	if usesDiacritics && !candidate.isSpelledAs(candidate.senses[0]) {
		cost += inexactCost
	}
	if candidate.isGuess {
		return min(cost+guessCost, unknownWordCost*len(candidate.words)) // On a tie, a guess beats unknown words.
	}
	return cost
}
