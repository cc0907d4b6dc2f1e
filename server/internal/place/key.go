package place

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"guixa/server/internal/text"
)

// BuildKey returns the form in which names are compared: folded, and without spaces or punctuation.
func BuildKey(name string) string {
	return strings.Join(splitWords(name), "")
}

// variantReplacer unifies characters that are used interchangeably in place names.
var variantReplacer = strings.NewReplacer("臺", "台", "ヶ", "ケ")

func splitWords(name string) []string {
	// Most names are ASCII, and skipping Unicode normalisation for them shortens the load.
	if isASCII(name) {
		name = strings.ToLower(name)
	} else {
		name = variantReplacer.Replace(text.Fold(name))
	}
	return strings.FieldsFunc(name, func(r rune) bool { return !IsWordRune(r) })
}

// IsWordRune reports whether r is kept in a key.
func IsWordRune(r rune) bool {
	return unicode.IsLetter(r) || unicode.IsDigit(r) || unicode.IsMark(r) && !unicode.Is(unicode.Inherited, r)
}

func isASCII(value string) bool {
	return !strings.ContainsFunc(value, func(r rune) bool { return r >= utf8.RuneSelf })
}

var (
	firstWordVariants = map[string]string{
		"saint": "st", "st": "saint", "sainte": "ste", "mount": "mt", "mt": "mount", "fort": "ft",
		"north": "n", "south": "s", "east": "e", "west": "w",
	}
	// missingNames are official names that the sources of places.csv.gz lack.
	missingNames   = map[string][]string{"New Taipei City": {"新北市", "新北"}}
	umlautReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue")
	// qualifiers start the part of a name that people leave out, as in Frankfurt am Main and Zhongli District.
	qualifiers = map[string][]string{
		"DE": {" (", "/", " am ", " an der ", " im ", " in ", " bei ", " ob der ", " vor der "},
		"PH": {" City"},
		"TW": {" District", " Township", " City"},
	}
)

// listSpellings returns the other ways in which people write a city's name.
func listSpellings(name, countryCode string) []string {
	spellings := slices.Clone(missingNames[name])
	if index := strings.IndexAny(name, " -."); index > 0 {
		if variant, isFound := firstWordVariants[strings.ToLower(name[:index])]; isFound {
			spellings = append(spellings, variant+name[index:])
		}
	}
	for _, qualifier := range qualifiers[countryCode] {
		if shortName, rest, isFound := strings.Cut(name, qualifier); isFound {
			spellings = append(spellings, shortName, shortName+rest) // Frankfurt, and Frankfurt/Main.
		}
	}
	if countryCode == "DE" && strings.ContainsAny(name, "äöü") {
		spellings = append(spellings, umlautReplacer.Replace(name))
	}
	return spellings
}
