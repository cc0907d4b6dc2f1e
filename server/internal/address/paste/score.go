package paste

// A candidate's score is the sum of the evidence for it, in arbitrary units. The weights are fitted to testdata/cases.txt:
// add a case before changing one.

// labelScore is the evidence of a label, for any field.
const labelScore = 6

// The evidence for a country, which is added to the score of its locality.
const (
	selectedCountryScore    = 4
	countryNameScore        = 5
	internationalPhoneScore = 5
	nationalPhoneScore      = 2
)

// Below these scores a field stays empty and its text stays in the street line.
const (
	minCountryScore  = 4
	minCityScore     = 4.4
	minRegionScore   = 2
	minPostcodeScore = 3
	minNameScore     = 1.5
)

// term is one piece of evidence.
type term struct {
	applies bool
	score   float64
}

func sumScores(terms ...term) float64 {
	var sum float64
	for _, t := range terms {
		if t.applies {
			sum += t.score
		}
	}
	return sum
}
