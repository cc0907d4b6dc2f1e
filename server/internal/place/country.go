package place

import (
	"slices"
	"strings"

	"guixa/server/internal/api"
)

// OriginCountry is the country that every parcel leaves from.
const OriginCountry = "VN"

// countryCodes are the assigned ISO 3166-1 alpha-2 codes, sorted.
var countryCodes = strings.Fields(`
	AD AE AF AG AI AL AM AO AQ AR AS AT AU AW AX AZ BA BB BD BE BF BG BH BI BJ BL BM BN BO BQ BR BS BT BV BW BY
	BZ CA CC CD CF CG CH CI CK CL CM CN CO CR CU CV CW CX CY CZ DE DJ DK DM DO DZ EC EE EG EH ER ES ET FI FJ FK
	FM FO FR GA GB GD GE GF GG GH GI GL GM GN GP GQ GR GS GT GU GW GY HK HM HN HR HT HU ID IE IL IM IN IO IQ IR
	IS IT JE JM JO JP KE KG KH KI KM KN KP KR KW KY KZ LA LB LC LI LK LR LS LT LU LV LY MA MC MD ME MF MG MH MK
	ML MM MN MO MP MQ MR MS MT MU MV MW MX MY MZ NA NC NE NF NG NI NL NO NP NR NU NZ OM PA PE PF PG PH PK PL PM
	PN PR PS PT PW PY QA RE RO RS RU RW SA SB SC SD SE SG SH SI SJ SK SL SM SN SO SR SS ST SV SX SY SZ TC TD TF
	TG TH TJ TK TL TM TN TO TR TT TV TW TZ UA UG UM US UY UZ VA VC VE VG VI VN VU WF WS YE YT ZA ZM ZW
`)

// popularDestinations start with the largest Vietnamese communities abroad.
var popularDestinations = strings.Fields("US JP KR AU TW CA DE FR GB SG CN MY TH CZ NZ NL HK AE PH IN")

// IsCountry reports whether countryCode is an assigned ISO 3166-1 alpha-2 code.
func IsCountry(countryCode string) bool {
	_, isFound := slices.BinarySearch(countryCodes, countryCode)
	return isFound
}

// ListDestinations returns every country but the origin: served ones first, then by popularity, then by code.
func ListDestinations(servedCountries []string) api.DestinationList {
	var served, unserved []api.Destination
	isListed := map[string]bool{OriginCountry: true}
	for _, countryCode := range slices.Concat(popularDestinations, countryCodes) {
		if isListed[countryCode] {
			continue
		}
		isListed[countryCode] = true
		format := GetAddressFormat(countryCode)
		destination := api.Destination{
			CountryCode:      countryCode,
			IsServed:         slices.Contains(servedCountries, countryCode),
			PostcodeRequired: format.RequiresPostcode,
			PostcodeExample:  format.postcodeExample,
			HasRegions:       format.HasRegions,
		}
		if destination.IsServed {
			served = append(served, destination)
		} else {
			unserved = append(unserved, destination)
		}
	}
	return api.DestinationList{Items: append(served, unserved...)}
}
