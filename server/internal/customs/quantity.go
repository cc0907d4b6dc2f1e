package customs

import (
	"slices"
	"strconv"
)

// maxQuantity bounds a count. A larger number is a model number or a price.
const maxQuantity = 9999

var numberWordValues = map[string]int{
	"mot": 1, "hai": 2, "ba": 3, "bon": 4, "nam": 5, "sau": 6, "bay": 7, "tam": 8, "chin": 9, "muoi": 10, "chuc": 10,
	"one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10,
}

// parseQuantity returns the whole number in a count or a number, or 0 when it has none.
func parseQuantity(p phrase) int {
	numberIndex := slices.IndexFunc(p.words, func(w word) bool { return w.isNumber })
	if numberIndex < 0 {
		return numberWordValues[p.words[0].key]
	}
	quantity, err := strconv.Atoi(p.words[numberIndex].key)
	if err != nil || quantity > maxQuantity {
		return 0
	}
	return quantity
}

// hasTrailingCounts reports whether a clause puts each count after its item, as in "áo 2 cái quần 3 cái".
func hasTrailingCounts(phrases []phrase) bool {
	var roles []role
	for _, p := range phrases {
		if p.role == roleCount || p.role == roleGoods || p.role == roleUnlisted {
			roles = append(roles, p.role)
		}
	}
	return len(roles) > 0 && roles[0] != roleCount && roles[len(roles)-1] == roleCount
}
