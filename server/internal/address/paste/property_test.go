package paste_test

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"

	"guixa/server/internal/address/paste"
	"guixa/server/internal/place"
)

// unknownWords are in no vocabulary and name no place, so a field that lacks one has dropped it.
var unknownWords = strings.Fields("Qzxv Wrkpt xqjz Đqưz 鱻麤 뷁쀍 ヴヂヅ")

func TestParse_KeepsEveryUnknownWord(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 2))
	for _, testCase := range readCases(t) {
		for _, word := range unknownWords {
			words := strings.Split(testCase.message, " ")
			message := strings.Join(slices.Insert(words, random.IntN(len(words)+1), word), " ")

			actual := strings.Join(listFields(paste.Parse(getIndex(t), message, testCase.countryCode)), "\n")

			require.Equal(t, 1, strings.Count(actual, word), "message %q gave %q", message, actual)
		}
	}
}

func TestParse_TakesEveryValueFromShuffledText(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(3, 4))
	for _, testCase := range readCases(t) {
		for range 10 {
			words := strings.Split(testCase.message, " ")
			random.Shuffle(len(words), func(i, j int) { words[i], words[j] = words[j], words[i] })
			requireValuesFromText(t, strings.Join(words[random.IntN(len(words)):], " "), testCase.countryCode)
		}
	}
}

func FuzzParse(f *testing.F) {
	for _, testCase := range readCases(f) {
		f.Add(testCase.message, testCase.countryCode)
	}
	for _, message := range []string{"", " ", "SĐT:", "+", "〒", "\xff", "Tên: chị", "D-10115", "<script>alert(1)</script>"} {
		f.Add(message, "DE")
	}
	f.Fuzz(requireValuesFromText)
}

// requireValuesFromText checks that nothing is guessed: the text spells each value, or another name of the city.
func requireValuesFromText(t *testing.T, message, countryCode string) {
	actual, messageKey := paste.Parse(getIndex(t), message, countryCode), place.BuildKey(message)
	values := slices.Concat(strings.Fields(actual.ContactName), []string{actual.Postcode}, strings.Split(actual.Line, ","))
	if actual.PlaceID == "" {
		values = append(values, actual.City)
	} else {
		require.True(t, namesCity(t, messageKey, actual.City), "message %q does not name %q", message, actual.City)
	}
	for _, value := range values {
		require.Contains(t, messageKey, place.BuildKey(value), "message %q", message)
	}
	const subscriberDigitCount = 4
	if phoneKey := place.BuildKey(actual.Phone); len(phoneKey) > subscriberDigitCount && !strings.ContainsFunc(message, isOtherNumeral) {
		require.Contains(t, messageKey, phoneKey[len(phoneKey)-subscriberDigitCount:], "message %q", message)
	}
}

func isOtherNumeral(r rune) bool {
	return r > unicode.MaxASCII && unicode.IsNumber(r)
}

func namesCity(t *testing.T, messageKey, cityName string) bool {
	for start := range messageKey {
		for end := start + 1; end <= len(messageKey); end++ {
			if slices.ContainsFunc(getIndex(t).FindCities(messageKey[start:end]), func(c place.City) bool { return c.Name == cityName }) {
				return true
			}
		}
	}
	return false
}
