package place

import "slices"

const maxResultCount = 10

// A match scores its city's weight plus these terms, so a term of 1 is worth ten times the population.
const (
	exactBonus         = 2.5
	areaBonus          = 1
	partialAreaPenalty = -2.5
	simplifiedPenalty  = -1
	regionCityPenalty  = -2
	innerWordPenalty   = -2.5
	typoPenalty        = -4
	// typoMargin is how far below the best literal match a corrected one may score and still be suggested.
	typoMargin = 1.5
)

type match struct {
	score     float32
	cityIndex uint32
	postcode  span
}

// ranking keeps the best matches, without two that would be displayed alike.
type ranking struct {
	index        *Index
	matches      []match
	minimumScore float32
}

func (r *ranking) add(candidate match) {
	isFull := len(r.matches) == maxResultCount
	if candidate.score < r.minimumScore || isFull && candidate.score <= r.matches[maxResultCount-1].score {
		return
	}
	if index := slices.IndexFunc(r.matches, func(m match) bool { return r.isDuplicate(m, candidate) }); index >= 0 {
		if r.matches[index].score >= candidate.score {
			return
		}
		r.matches = slices.Delete(r.matches, index, index+1)
	}
	index := len(r.matches)
	for index > 0 && r.matches[index-1].score < candidate.score {
		index--
	}
	r.matches = slices.Insert(r.matches, index, candidate)
	r.matches = r.matches[:min(len(r.matches), maxResultCount)]
}

func (r *ranking) isDuplicate(a, b match) bool {
	x := r.index
	cityA, cityB := &x.cities[a.cityIndex], &x.cities[b.cityIndex]
	if cityA.regionIndex != cityB.regionIndex || x.getString(cityA.name) != x.getString(cityB.name) {
		return false
	}
	postcodeA, postcodeB := x.getString(a.postcode), x.getString(b.postcode)
	return postcodeA == postcodeB || postcodeA == "" || postcodeB == ""
}
