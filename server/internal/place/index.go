// Package place knows the countries and their address formats, and searches the bundled list of cities and postcodes.
package place

import (
	"fmt"
	"hash/fnv"
	"slices"
	"strconv"

	"guixa/server/internal/api"
)

// Index holds the list in memory. It is safe for concurrent use.
type Index struct {
	// stringPool is every name and key, concatenated.
	stringPool string
	cities     []cityRecord
	regions    []Region
	// maxWeight is the weight of the largest city.
	maxWeight float32

	names table
	// aliases, such as "Little Saigon", suggest a city but do not identify it in an address.
	aliases table
	// innerWords has the names from each later word on, such as "vegas" for Las Vegas.
	innerWords table
	postcodes  table

	regionsByKey   map[string][]Region
	countriesByKey map[string]string
}

type cityRecord struct {
	name span
	// onlyPostcode is empty unless the city is known to have exactly one.
	onlyPostcode span
	lat, lng     float64
	weight       float32
	regionIndex  uint16
}

// Region is a country's first-level subdivision.
type Region struct {
	CountryCode, Name, Code string
}

// City is an entry of the list.
type City struct {
	Name     string
	Region   Region
	Lat, Lng float64
	// Weight is the common logarithm of the estimated population, from 3 to about 7.
	Weight float64
}

// prefixedPostcodes are the countries whose full postcodes can be longer than those of the list.
var prefixedPostcodes = map[string]struct {
	listedLength, fullLength int
	isIncomplete             bool
}{
	"CA": {3, 6, true},
	"KR": {3, 5, true},
	"TW": {3, 6, false},
	"US": {5, 9, false},
}

// FindCities returns the cities that have a name with this key.
func (x *Index) FindCities(key string) []City {
	return x.getCities(x.names.findExact(key))
}

// HasCityWithPrefix reports whether the key of any city's name starts with prefix.
func (x *Index) HasCityWithPrefix(prefix string) bool {
	return len(x.names.findPrefix(prefix).entries) > 0
}

// FindCitiesByPostcode returns the cities that the list has for a well-formed postcode.
func (x *Index) FindCitiesByPostcode(countryCode, postcode string) []City {
	key := BuildKey(postcode)
	if lengths, isPrefixed := prefixedPostcodes[countryCode]; isPrefixed {
		key = key[:min(len(key), lengths.listedLength)]
	}
	return slices.DeleteFunc(x.getCities(x.postcodes.findExact(key)), func(city City) bool {
		return city.Region.CountryCode != countryCode
	})
}

// FindRegions returns the regions that have a name or a letter code with this key. The caller must not modify them.
func (x *Index) FindRegions(key string) []Region {
	return x.regionsByKey[key]
}

// FindCountry returns the code of the country that has a name with this key, or "".
func (x *Index) FindCountry(key string) string {
	return x.countriesByKey[key]
}

func (x *Index) getCities(matches table) []City {
	cities := make([]City, 0, len(matches.entries))
	for index, e := range matches.entries {
		// Two names of one city can have the same key.
		if index == 0 || e.cityIndex != matches.entries[index-1].cityIndex {
			cities = append(cities, x.getCity(e.cityIndex))
		}
	}
	return cities
}

func (x *Index) getCity(cityIndex uint32) City {
	record := x.cities[cityIndex]
	return City{
		Name: x.getString(record.name), Region: x.regions[record.regionIndex],
		Lat: record.lat, Lng: record.lng, Weight: float64(record.weight),
	}
}

func (x *Index) getString(s span) string {
	return x.stringPool[s.start:s.end]
}

// ToPlace returns the city with one of its postcodes, or with none. The id survives an update of the list.
func (c City) ToPlace(postcode string) api.Place {
	hash := fnv.New64a()
	_, _ = fmt.Fprintln(hash, c.Region.CountryCode, c.Region.Name, c.Name, postcode)
	return api.Place{
		ID:   strconv.FormatUint(hash.Sum64(), 36),
		City: c.Name, Region: c.Region.Name, RegionCode: c.Region.Code, CountryCode: c.Region.CountryCode,
		Postcode: postcode, PostcodeIsPrefix: postcode != "" && prefixedPostcodes[c.Region.CountryCode].isIncomplete,
		Lat: c.Lat, Lng: c.Lng,
	}
}
