package phone

import "github.com/nyaruka/phonenumbers/v2"

// FormatNational returns an E.164 number as it is written in its own country, and any other value unchanged.
func FormatNational(e164 string) string {
	number, err := phonenumbers.Parse(e164, "")
	if err != nil {
		return e164
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL)
}
