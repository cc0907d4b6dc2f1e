package place

import (
	_ "embed" // For the go:embed directive.
	"encoding/csv"
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"guixa/server/internal/text"
)

// AddressFormat is what a country's post expects of an address.
type AddressFormat struct {
	RequiresPostcode bool
	HasRegions       bool

	countryCode     string
	postcodePattern *regexp.Regexp
	postcodeExample string
}

//go:embed data/address_formats.csv
var addressFormatsCSV string

var addressFormats = mustParseAddressFormats(addressFormatsCSV)

// anyPostcodePattern applies where the national pattern is unknown.
var anyPostcodePattern = regexp.MustCompile(`^[A-Z\d][A-Z\d -]*$`)

func mustParseAddressFormats(content string) map[string]AddressFormat {
	rows, err := csv.NewReader(strings.NewReader(content)).ReadAll()
	if err != nil {
		panic(fmt.Errorf("parse address_formats.csv: %w", err))
	}
	formats := map[string]AddressFormat{}
	for _, row := range rows[1:] {
		format := AddressFormat{
			countryCode: row[0], RequiresPostcode: row[1] == "true", postcodeExample: row[3], HasRegions: row[4] == "true",
		}
		if row[2] != "" {
			format.postcodePattern = regexp.MustCompile(row[2])
		}
		formats[format.countryCode] = format
	}
	return formats
}

// GetAddressFormat returns the format of a country. A country without a known format requires nothing.
func GetAddressFormat(countryCode string) AddressFormat {
	return addressFormats[countryCode]
}

// HasPostcodePattern reports whether NormalizePostcode can tell a postcode from other letters and digits.
func (f AddressFormat) HasPostcodePattern() bool {
	return f.postcodePattern != nil
}

// NormalizePostcode returns raw in the national spelling, and whether it is a well-formed postcode.
func (f AddressFormat) NormalizePostcode(raw string) (postcode string, isValid bool) {
	postcode = strings.ToUpper(text.Fold(raw))
	if !f.HasPostcodePattern() {
		return postcode, anyPostcodePattern.MatchString(postcode)
	}
	postcode = insertPostcodeSeparator(strings.Map(dropPostcodeSeparator, postcode), f.countryCode)
	return postcode, f.postcodePattern.MatchString(postcode)
}

func dropPostcodeSeparator(r rune) rune {
	if unicode.Is(unicode.Pd, r) || strings.ContainsRune(" .〒−ー", r) {
		return -1
	}
	return r
}

func insertPostcodeSeparator(compact, countryCode string) string {
	var index int
	separator := " "
	switch countryCode {
	case "CA", "CZ":
		index = 3
	case "GB":
		index = len(compact) - 3
	case "NL":
		index = 4
	case "JP":
		index, separator = 3, "-"
	case "US":
		index, separator = 5, "-"
	}
	if index <= 0 || index >= len(compact) {
		return compact
	}
	return compact[:index] + separator + compact[index:]
}
