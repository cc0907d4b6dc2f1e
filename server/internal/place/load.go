package place

import (
	"bytes"
	"compress/gzip"
	_ "embed" // For the go:embed directives.
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"
	"strconv"
	"strings"
	"sync"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

var (
	//go:embed data/places.csv.gz
	placesArchive []byte
	//go:embed data/area_names.csv
	areaNamesCSV []byte
	//go:embed data/city_aliases.csv
	cityAliasesCSV []byte
)

const (
	minimumPopulation = 1000
	// populationPerPostcode ranks a city whose population is unknown, such as a ward of Tokyo.
	populationPerPostcode = 1000
	// metropolisWeight is a population of 100,000. People use such a city's name for its suburbs too, which have other postcodes.
	metropolisWeight = 5
)

// completePostcodeCountries have every postcode in the list, so a city with one there has no other.
var completePostcodeCountries = []string{"AU", "FR", "TW", "US"}

// cityID identifies a city in the data files.
type cityID struct {
	countryCode, regionName, name string
}

type indexBuilder struct {
	index                                 *Index
	stringPool                            strings.Builder
	names, aliases, innerWords, postcodes []entry
	regionIndexes                         map[Region]uint16
	// pendingAliases are the names from city_aliases.csv whose city has not been read yet.
	pendingAliases map[cityID][]string
	// postcodeCount is the number of postcode rows after the latest city row.
	postcodeCount int
}

// LoadIndex reads the bundled list.
func LoadIndex() (*Index, error) {
	x := &Index{regionsByKey: map[string][]Region{}, countriesByKey: map[string]string{}}
	builder := indexBuilder{index: x, regionIndexes: map[Region]uint16{}, pendingAliases: map[cityID][]string{}}
	if err := readRows(bytes.NewReader(cityAliasesCSV), builder.addAliasRow); err != nil {
		return nil, fmt.Errorf("read city_aliases.csv: %w", err)
	}
	places, err := gzip.NewReader(bytes.NewReader(placesArchive))
	if err != nil {
		return nil, fmt.Errorf("open places.csv.gz: %w", err)
	}
	if err := readRows(places, builder.addPlaceRow); err != nil {
		return nil, fmt.Errorf("read places.csv.gz: %w", err)
	}
	if len(builder.pendingAliases) > 0 {
		return nil, fmt.Errorf("city_aliases.csv has cities that are not in places.csv.gz: %v", builder.pendingAliases)
	}
	x.addStandardCountryNames()
	if err := readRows(bytes.NewReader(areaNamesCSV), x.addAreaNameRow); err != nil {
		return nil, fmt.Errorf("read area_names.csv: %w", err)
	}

	x.stringPool, x.cities = strings.Clone(builder.stringPool.String()), slices.Clone(x.cities)
	x.aliases = newTable(x.stringPool, builder.aliases)
	for _, city := range x.cities {
		x.maxWeight = max(x.maxWeight, city.weight)
	}
	var group sync.WaitGroup
	group.Go(func() { x.names = newTable(x.stringPool, builder.names) })
	group.Go(func() { x.innerWords = newTable(x.stringPool, builder.innerWords) })
	group.Go(func() { x.postcodes = newTable(x.stringPool, builder.postcodes) })
	group.Wait()
	return x, nil
}

// readRows calls addRow with each row after the header.
func readRows(source io.Reader, addRow func(row []string) error) error {
	reader := csv.NewReader(source)
	reader.ReuseRecord = true
	for lineNumber := 1; ; lineNumber++ {
		row, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err == nil && lineNumber > 1 {
			err = addRow(row)
		}
		if err != nil {
			return fmt.Errorf("line %d: %w", lineNumber, err)
		}
	}
}

func (b *indexBuilder) addAliasRow(row []string) error {
	b.pendingAliases[cityID{countryCode: row[0], regionName: row[1], name: row[2]}] = strings.Split(row[3], "|")
	return nil
}

func (b *indexBuilder) addPlaceRow(row []string) error {
	countryCode, name, regionName, regionCode, postcode, alternateNames := row[0], row[1], row[2], row[3], row[4], row[8]
	if postcode != "" {
		b.addPostcode(countryCode, postcode)
		return nil
	}
	lat, latError := strconv.ParseFloat(row[5], 64)
	lng, lngError := strconv.ParseFloat(row[6], 64)
	population, populationError := strconv.Atoi(row[7])
	if err := errors.Join(latError, lngError, populationError); err != nil {
		return err
	}
	b.index.cities = append(b.index.cities, cityRecord{
		name: b.addString(name), lat: lat, lng: lng, weight: calculateWeight(population),
		regionIndex: b.addRegion(Region{CountryCode: countryCode, Name: regionName, Code: regionCode}),
	})
	b.postcodeCount = 0

	b.addName(name)
	b.addAliases(cityID{countryCode: countryCode, regionName: regionName, name: name})
	for _, spelling := range listSpellings(name, countryCode) {
		b.names = append(b.names, b.newEntry(b.addString(BuildKey(spelling))))
	}
	for alternateName := range strings.FieldsFuncSeq(alternateNames, func(r rune) bool { return r == '|' }) {
		b.names = append(b.names, b.newEntry(b.addString(BuildKey(alternateName))))
	}
	return nil
}

// addName indexes a city's own name from its start, and from the start of each later word.
func (b *indexBuilder) addName(name string) {
	words := splitWords(name)
	key := b.addString(strings.Join(words, ""))
	b.names = append(b.names, b.newEntry(key))
	for index := 1; index < len(words); index++ {
		key.start += uint32(len(words[index-1])) //nolint:gosec // A word is a few bytes long.
		b.innerWords = append(b.innerWords, b.newEntry(key))
	}
}

func (b *indexBuilder) addAliases(id cityID) {
	for _, alias := range b.pendingAliases[id] {
		b.aliases = append(b.aliases, b.newEntry(b.addString(BuildKey(alias))))
	}
	delete(b.pendingAliases, id)
}

func (b *indexBuilder) addPostcode(countryCode, postcode string) {
	key := b.addString(strings.ToLower(strings.Map(dropPostcodeSeparator, postcode)))
	b.postcodes = append(b.postcodes, b.newEntry(key))
	b.postcodeCount++

	city := &b.index.cities[len(b.index.cities)-1]
	city.weight = max(city.weight, calculateWeight(b.postcodeCount*populationPerPostcode))
	city.onlyPostcode = span{}
	if b.postcodeCount == 1 && city.weight < metropolisWeight && slices.Contains(completePostcodeCountries, countryCode) {
		city.onlyPostcode = key
	}
}

func calculateWeight(population int) float32 {
	return float32(math.Log10(float64(population + minimumPopulation)))
}

func (b *indexBuilder) addRegion(region Region) uint16 {
	regionIndex, isKnown := b.regionIndexes[region]
	if !isKnown {
		regionIndex = uint16(len(b.index.regions)) //nolint:gosec // The list has a few hundred regions.
		b.regionIndexes[region] = regionIndex
		b.index.regions = append(b.index.regions, region)
		b.index.addRegionName(region, region.Name)
		if !containsDigit(region.Code) {
			b.index.addRegionName(region, region.Code)
		}
	}
	return regionIndex
}

//nolint:gosec // The strings total a few megabytes.
func (b *indexBuilder) addString(value string) span {
	start := b.stringPool.Len()
	b.stringPool.WriteString(value)
	return span{start: uint32(start), end: uint32(b.stringPool.Len())}
}

// newEntry returns an entry for the latest city.
func (b *indexBuilder) newEntry(key span) entry {
	return entry{key: key, cityIndex: uint32(len(b.index.cities) - 1)} //nolint:gosec // The list has under a million cities.
}

func (x *Index) addRegionName(region Region, name string) {
	if key := BuildKey(name); key != "" && !slices.Contains(x.regionsByKey[key], region) {
		x.regionsByKey[key] = append(x.regionsByKey[key], region)
	}
}

func (x *Index) addStandardCountryNames() {
	for _, namer := range []display.Namer{display.English.Regions(), display.Vietnamese.Regions()} {
		for _, countryCode := range countryCodes {
			x.countriesByKey[BuildKey(namer.Name(language.MustParseRegion(countryCode)))] = countryCode
		}
	}
}

func (x *Index) addAreaNameRow(row []string) error {
	countryCode, regionName, names := row[0], row[1], strings.Split(row[2], "|")
	if regionName == "" {
		for _, name := range names {
			x.countriesByKey[BuildKey(name)] = countryCode
		}
		return nil
	}
	regionIndex := slices.IndexFunc(x.regions, func(r Region) bool { return r.CountryCode == countryCode && r.Name == regionName })
	if regionIndex < 0 {
		return fmt.Errorf("region %q of %s is not in places.csv.gz", regionName, countryCode)
	}
	for _, name := range names {
		x.addRegionName(x.regions[regionIndex], name)
	}
	return nil
}
