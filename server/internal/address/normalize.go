package address

import (
	"guixa/server/internal/api"
	"guixa/server/internal/phone"
	"guixa/server/internal/place"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

// Normalize returns an address of any country in its stored spelling, and its invalid fields.
// The place list is incomplete, so the city, region and postcode need not be in it.
func Normalize(address api.Address) (api.Address, problem.Fields) {
	return normalizeWithCountryRule(address, func(string) api.FieldErrorCode { return "" })
}

// NormalizeReceiver is Normalize for an address that must be abroad.
func NormalizeReceiver(address api.Address) (api.Address, problem.Fields) {
	return normalizeWithCountryRule(address, checkDestination)
}

// NormalizeSender is Normalize for an address that must be in the origin country.
func NormalizeSender(address api.Address) (api.Address, problem.Fields) {
	return normalizeWithCountryRule(address, checkOrigin)
}

// ValidateDestination refuses field unless countryCode is a country that a parcel can be sent to.
func ValidateDestination(field, countryCode string) error {
	if code := checkDestination(countryCode); code != "" {
		return problem.InvalidField(field, code)
	}
	return nil
}

func checkDestination(countryCode string) api.FieldErrorCode {
	switch {
	case countryCode == place.OriginCountry:
		return api.FieldErrorCodeOriginCountry
	case !place.IsCountry(countryCode):
		return api.FieldErrorCodeUnknownCountry
	default:
		return ""
	}
}

func checkOrigin(countryCode string) api.FieldErrorCode {
	if countryCode != place.OriginCountry {
		return api.FieldErrorCodeNotOriginCountry
	}
	return ""
}

func normalizeWithCountryRule(address api.Address, checkCountry func(string) api.FieldErrorCode) (api.Address, problem.Fields) {
	var fields problem.Fields
	cleanRequired := func(field, value string) string {
		if value = text.CleanLine(value); value == "" {
			fields.Add(field, api.FieldErrorCodeRequired)
		}
		return value
	}
	address.ContactName = cleanRequired("contact_name", address.ContactName)
	address.Phone = cleanRequired("phone", address.Phone)
	address.Line = cleanRequired("line", address.Line)
	address.City = cleanRequired("city", address.City)
	address.Line2 = text.CleanLine(address.Line2)
	address.Region = text.CleanLine(address.Region)
	address.Postcode = text.CleanLine(address.Postcode)
	address.PlaceID = text.CleanLine(address.PlaceID)

	if !place.IsCountry(address.CountryCode) {
		fields.Add("country_code", api.FieldErrorCodeUnknownCountry)
	} else if code := checkCountry(address.CountryCode); code != "" {
		fields.Add("country_code", code)
	} else {
		normalizeNationalFields(&address, &fields)
	}
	return address, fields
}

func normalizeNationalFields(address *api.Address, fields *problem.Fields) {
	var isValid bool
	if address.Phone != "" {
		if address.Phone, isValid = phone.Normalize(address.Phone, address.CountryCode); !isValid {
			fields.Add("phone", api.FieldErrorCodeInvalidPhone)
		}
	}
	format := place.GetAddressFormat(address.CountryCode)
	if address.Postcode != "" {
		if address.Postcode, isValid = format.NormalizePostcode(address.Postcode); !isValid {
			fields.Add("postcode", api.FieldErrorCodeInvalidPostcode)
		}
	} else if format.RequiresPostcode {
		fields.Add("postcode", api.FieldErrorCodeRequired)
	}
}
