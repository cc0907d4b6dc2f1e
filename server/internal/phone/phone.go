// Package phone validates and formats phone numbers.
package phone

import (
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers/v2"

	"guixa/server/internal/text"
)

// Normalize returns raw in E.164, if it is a valid number under the calling code of countryCode.
// A territory without a calling code of its own accepts any international number.
func Normalize(raw, countryCode string) (e164 string, isValid bool) {
	number, isValid := parseNumber(raw, countryCode)
	callingCode := phonenumbers.GetCountryCodeForRegion(countryCode)
	if !isValid || callingCode != 0 && int(number.GetCountryCode()) != callingCode {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}

// NormalizeInternational returns raw in E.164 with its country, if it is a valid number that starts with + or 00.
func NormalizeInternational(raw string) (e164, countryCode string, isValid bool) {
	number, isValid := parseNumber(raw, "")
	if !isValid {
		return "", "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), phonenumbers.GetRegionCodeForNumber(number), true
}

// FormatNational returns an E.164 number as it is written in its own country, and any other value unchanged.
func FormatNational(e164 string) string {
	number, err := phonenumbers.Parse(e164, "")
	if err != nil {
		return e164
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL)
}

func parseNumber(raw, countryCode string) (number *phonenumbers.PhoneNumber, isValid bool) {
	folded := text.Fold(raw)
	// The library would read letters as keypad digits, and E.164 would drop an extension.
	if strings.ContainsFunc(folded, unicode.IsLetter) || strings.ContainsAny(folded, "#,;~") {
		return nil, false
	}
	// Vietnam dials abroad with 00, whatever prefix the number's own country uses.
	if digits, isInternational := strings.CutPrefix(strings.TrimPrefix(folded, "("), "00"); isInternational {
		folded = "+" + digits
	}
	number, err := phonenumbers.Parse(folded, countryCode)
	return number, err == nil && phonenumbers.IsValidNumber(number)
}
