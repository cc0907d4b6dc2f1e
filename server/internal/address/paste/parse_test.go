package paste_test

import (
	"os"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/address/paste"
	"guixa/server/internal/api"
	"guixa/server/internal/place"
)

var loadIndex = sync.OnceValues(place.LoadIndex)

func getIndex(t testing.TB) *place.Index {
	t.Helper()
	index, err := loadIndex()
	require.NoError(t, err)
	return index
}

type labelledCase struct {
	title, countryCode, message string
	expectedFields              []string
}

var casePattern = regexp.MustCompile(`(?ms)^== ([^\n]*?)(?: \[(\w\w)\])?\n(.*?)\n=>([^\n]*)`)

func readCases(t testing.TB) []labelledCase {
	t.Helper()
	content, err := os.ReadFile("testdata/cases.txt")
	require.NoError(t, err)
	var cases []labelledCase
	for _, groups := range casePattern.FindAllStringSubmatch(string(content), -1) {
		cases = append(cases, labelledCase{groups[1], groups[2], groups[3], strings.Split(groups[4], "|")})
	}
	require.NotEmpty(t, cases)
	return cases
}

func listFields(a api.ParsedAddress) []string {
	return []string{a.ContactName, a.Phone, a.Line, a.City, a.Region, a.Postcode, a.CountryCode}
}

func TestParse_FillsLabelledFields(t *testing.T) {
	t.Parallel()
	for _, testCase := range readCases(t) {
		t.Run(testCase.title, func(t *testing.T) {
			actual := listFields(paste.Parse(getIndex(t), testCase.message, testCase.countryCode))
			require.Len(t, testCase.expectedFields, len(actual))
			for index, expected := range testCase.expectedFields {
				require.Contains(t, strings.Split(strings.TrimSpace(expected), " / "), actual[index], "actual: %s", strings.Join(actual, " | "))
			}
		})
	}
}

func TestParse_IgnoresUnicodeFormAndInvisibleCharacters(t *testing.T) {
	t.Parallel()
	noiseReplacer := strings.NewReplacer(" ", "\u00a0\u200b ", "\n", " \r\n")
	for _, testCase := range readCases(t) {
		expected := paste.Parse(getIndex(t), testCase.message, testCase.countryCode)
		actual := paste.Parse(getIndex(t), "\ufeff"+norm.NFD.String(noiseReplacer.Replace(testCase.message)), testCase.countryCode)
		assert.Equal(t, expected, actual, testCase.title)
	}
}

func BenchmarkParse(b *testing.B) {
	index, cases := getIndex(b), readCases(b)
	b.Run("Typical", func(b *testing.B) {
		for count := 0; b.Loop(); count++ {
			paste.Parse(index, cases[count%len(cases)].message, cases[count%len(cases)].countryCode)
		}
	})
	for name, unit := range map[string]string{
		"Digits": "1 202 ", "Cities": "Springfield, CA 90001, ", "Han": "中山市東区", "Words": "la an so ", "Labels": "SĐT: Tên: ",
	} {
		message := string([]rune(strings.Repeat(unit, 1000))[:1000])
		b.Run("Longest"+name, func(b *testing.B) {
			for b.Loop() {
				paste.Parse(index, message, "")
			}
		})
	}
}
