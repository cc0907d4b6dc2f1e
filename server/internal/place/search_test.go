package place_test

import (
	"runtime"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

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

func describePlace(p api.Place) string {
	return strings.TrimSpace(p.City + ", " + p.Region + " " + p.Postcode)
}

var searchCases = []struct{ title, query, countryCode, expected string }{
	{"one letter", "s", "KR", "Seoul, Seoul"},
	{"prefix", "los an", "", "Los Angeles, California"},
	{"populous prefix before an obscure exact name", "par", "", "Paris, Île-de-France"},
	{"exact name before a longer one", "cabramatta", "AU", "Cabramatta, New South Wales 2166"},
	{"most populous of one name", "san jose", "", "San Jose, California"},
	{"unknown population", "shinj", "JP", "Shinjuku, Tokyo"},
	{"country filter", "paris", "US", "Paris, Texas"},
	{"no accents", "hai phong", "", "Hải Phòng, Hải Phòng"},
	{"no spaces", "danang", "VN", "Đà Nẵng, Đà Nẵng"},
	{"NFD and invisible characters", norm.NFD.String("\u200b Đài  Bắc\u00a0"), "", "Taipei, Taipei City"},
	{"umlaut as two letters", "muenchen", "DE", "München, Bayern"},
	{"abbreviated first word", "st paul", "US", "Saint Paul, Minnesota"},
	{"omitted qualifier", "frankfurt", "DE", "Frankfurt am Main, Hessen"},
	{"Vietnamese name", "cao hung", "", "Kaohsiung, Kaohsiung City"},
	{"English name", "cologne", "", "Köln, Nordrhein-Westfalen"},
	{"Japanese name", "名古屋", "", "Nagoya, Aichi"},
	{"Korean name", "안산", "", "Ansan, Gyeonggi-do"},
	{"variant character", "臺中", "", "Taichung, Taichung City"},
	{"word inside the name", "vegas", "US", "Las Vegas, Nevada"},
	{"region code", "portland, me", "US", "Portland, Maine"},
	{"region name", "Springfield Illinois", "", "Springfield, Illinois"},
	{"partly typed region", "arlington vir", "US", "Arlington, Virginia"},
	{"region and country", "Portland, ME, USA", "", "Portland, Maine"},
	{"country name", "london canada", "", "London, Ontario"},
	{"region first without spaces", "東京都新宿区", "JP", "Shinjuku, Tokyo"},
	{"missing letter", "sydny", "", "Sydney, New South Wales"},
	{"extra letter", "berrlin", "DE", "Berlin, Berlin"},
	{"wrong first letter", "jokohama", "", "Yokohama, Kanagawa"},
	{"swapped letters", "hosuton", "US", "Houston, Texas"},
	{"typing error with a region", "portlnd me", "US", "Portland, Maine"},
	{"postcode", "92683", "", "Westminster, California 92683"},
	{"postcode with a leading zero", "02108", "US", "Boston, Massachusetts 02108"},
	{"postcode without its hyphen", "1690073", "", "Shinjuku, Tokyo 169-0073"},
	{"full-width postcode", "〒１６９－００７３", "JP", "Shinjuku, Tokyo 169-0073"},
	{"start of a postcode", "169-007", "JP", "Shinjuku, Tokyo 169-0071"},
	{"ZIP+4", "92683-1234", "US", "Westminster, California 92683"},
	{"full Canadian postcode", "v5n 1a1", "", "Vancouver, British Columbia V5N"},
	{"full Korean postcode", "04524", "KR", "Seoul, Seoul 045"},
	{"city with its postcode", "Canley Vale NSW 2166", "", "Canley Vale, New South Wales 2166"},
	{"postcode after its region", "CA 92843", "", "Garden Grove, California 92843"},
	{"letter for the postal mark", "T169-0073", "JP", "Shinjuku, Tokyo 169-0073"},
	{"long-vowel mark for a hyphen", "169ー0073", "JP", "Shinjuku, Tokyo 169-0073"},
	{"rank before the name", "tp đà nẵng", "VN", "Đà Nẵng, Đà Nẵng"},
	{"ranks after the region and the name", "aichi ken nagoya shi", "JP", "Nagoya, Aichi"},
	{"region alone", "daklak", "VN", "Buôn Ma Thuột, Đắk Lắk"},
	{"country first", "nhật bản osaka", "", "Osaka, Osaka"},
	{"unlisted district after the city", "서울 강남구", "", "Seoul, Seoul"},
	{"unlisted district after the region and the city", "東京都江戸川区西葛西", "", "Edogawa, Tokyo"},
	{"qualifier after a slash", "frankfurt/main", "", "Frankfurt am Main, Hessen"},
	{"Japanese long vowels", "kitakyuushuu", "", "Kitakyushu, Fukuoka"},
	{"katakana", "ヨコハマ", "", "Yokohama, Kanagawa"},
	{"nickname", "little saigon", "US", "Westminster, California"},
	{"Vietnamese abbreviation", "sg", "VN", "Hồ Chí Minh, Hồ Chí Minh"},
	{"city with an unlisted postcode", "10115 Berlin", "", "Berlin, Berlin"},
}

func TestSearch_RanksExpectedPlaceFirst(t *testing.T) {
	t.Parallel()
	for _, testCase := range searchCases {
		t.Run(testCase.title, func(t *testing.T) {
			actual := getIndex(t).Search(testCase.query, testCase.countryCode).Items
			require.NotEmpty(t, actual)
			assert.Equal(t, testCase.expected, describePlace(actual[0]))
		})
	}
}

func TestSearch_ReturnsNoDuplicates(t *testing.T) {
	t.Parallel()
	for _, query := range []string{"kitakata", "new york", "taoyuan", "s", "1"} {
		var actual []string
		for _, item := range getIndex(t).Search(query, "").Items {
			assert.NotContains(t, actual, describePlace(item))
			actual = append(actual, describePlace(item))
		}
	}
}

func TestSearch_SuggestsPopulousCorrectionAfterObscureExactName(t *testing.T) {
	t.Parallel()
	actual := getIndex(t).Search("huston", "US").Items
	assert.True(t, slices.ContainsFunc(actual, func(p api.Place) bool { return p.City == "Houston" }), "items: %v", actual)
}

func TestFindCities_IgnoresAliases(t *testing.T) {
	t.Parallel()
	assert.Empty(t, getIndex(t).FindCities(place.BuildKey("Little Saigon")))
}

func TestSearch_MarksPostcodePrefix(t *testing.T) {
	t.Parallel()
	assert.True(t, getIndex(t).Search("V5N", "CA").Items[0].PostcodeIsPrefix)
	assert.False(t, getIndex(t).Search("92683", "US").Items[0].PostcodeIsPrefix)
}

func TestSearch_ReturnsEmptyListWithoutMatch(t *testing.T) {
	t.Parallel()
	for _, query := range []string{"", "  ", "%", "zzqqxxjj", "\xff"} {
		assert.Equal(t, []api.Place{}, getIndex(t).Search(query, "").Items, "query %q", query)
	}
}

func BenchmarkSearch(b *testing.B) {
	var typicalQueries []string
	for _, testCase := range searchCases {
		typicalQueries = append(typicalQueries, testCase.query)
	}
	for _, group := range []struct {
		name    string
		queries []string
	}{
		{"Typical", typicalQueries},
		{"OneCharacter", strings.Split("abcdefghijklmnopqrstuvwxyz0123456789", "")},
		{"NoMatch", []string{"zzqqxxjj", "saintzzqq", "san qqq zzz", "99999999999"}},
		{"Longest", []string{strings.Repeat("la ", 33), strings.Repeat("東京", 50), strings.Repeat("saint", 20)}},
	} {
		b.Run(group.name, func(b *testing.B) {
			index := getIndex(b)
			var durations []time.Duration
			for b.Loop() {
				start := time.Now()
				index.Search(group.queries[len(durations)%len(group.queries)], "")
				durations = append(durations, time.Since(start))
			}
			slices.Sort(durations)
			b.ReportMetric(durations[len(durations)*99/100].Seconds()*1000, "p99-ms")
		})
	}
}

func BenchmarkLoadIndex(b *testing.B) {
	initialHeapSize := measureHeapSize()
	var index *place.Index
	for b.Loop() {
		var err error
		index, err = place.LoadIndex()
		require.NoError(b, err)
	}
	b.ReportMetric((measureHeapSize()-initialHeapSize)/1e6, "heap-MB")
	runtime.KeepAlive(index)
}

func measureHeapSize() float64 {
	runtime.GC()
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	return float64(stats.HeapAlloc)
}
