package customs

import (
	"flag"
	"fmt"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"guixa/server/internal/api"
	"guixa/server/internal/text"
)

func TestParseItems_SeparatesNameFromQuantity(t *testing.T) {
	t.Parallel()
	tests := map[string][]string{
		"2 hũ mắm tôm, sac du phong":       {"2 mắm tôm", "0 sac du phong"},
		"em gửi ba cái áo thun màu đỏ nhé": {"3 áo thun màu đỏ"},
		"áo len 2 cái quần jean 3 cái":     {"2 áo len", "3 quần jean"},
		"áo len 2 hộp bánh quy":            {"0 áo len", "2 bánh quy"},
		"mật ong (2 chai), sách x5":        {"2 mật ong", "5 sách"},
		"1,5kg chà bông":                   {"0 chà bông"},
		"iphone 15":                        {"0 iphone 15"},
		"1. sách\n2. two t-shirts":         {"0 sách", "2 t-shirts"},
		"99999999999999999999 cái áo len":  {"0 áo len"},
		"em muốn gửi được không ạ":         nil,
		" \u200b, ,":                       nil,
		"màu đỏ":                           {"0 màu đỏ"},
		"佐藤の箱":                             {"0 佐藤の箱"},
	}
	for description, expected := range tests {
		t.Run(description, func(t *testing.T) {
			var actual []string
			for _, parsed := range parseItems(description) {
				actual = append(actual, fmt.Sprintf("%d %s", parsed.quantity, parsed.name))
			}

			assert.Equal(t, expected, actual)
		})
	}
}

// listPlainSynonyms returns the names of kind that are not templates.
func listPlainSynonyms(kind *itemKind) []string {
	var names []string
	for _, listed := range getCompletions() {
		if listed.kind == kind {
			names = append(names, listed.name)
		}
	}
	return names
}

func TestParseItems_RecognizesEverySynonym(t *testing.T) {
	t.Parallel()
	for _, kind := range getCatalog().kinds {
		for _, synonym := range listPlainSynonyms(kind) {
			items := parseItems(synonym)

			if assert.Len(t, items, 1, synonym) {
				assert.True(t, slices.Contains(items[0].kinds, kind), "%q is not parsed as %s", synonym, kind.id)
			}
		}
	}
}

func TestCheckText_NeverAllowsProhibitedSynonymWithoutDiacritics(t *testing.T) {
	t.Parallel()
	rules := readDestinationRules(t, "US")
	for _, kind := range getCatalog().kinds {
		for _, synonym := range listPlainSynonyms(kind) {
			if hasVerdict(checkText(synonym, rules), api.VerdictProhibited) {
				actual := checkText(text.Fold(synonym), rules)

				assert.True(t, hasVerdict(actual, api.VerdictProhibited) || hasVerdict(actual, api.VerdictRestricted), synonym)
			}
		}
	}
}

func TestCheckText_NeverHidesProhibitedSynonymAfterAllowedItem(t *testing.T) {
	t.Parallel()
	rules := readDestinationRules(t, "US")
	for _, kind := range getCatalog().kinds {
		for _, synonym := range listPlainSynonyms(kind) {
			// After clothing, a material such as "da heo" is not meat.
			isAlsoDescriptor := segmentClause(splitClauses(synonym)[0])[0].canBe(roleDescriptor)
			if isAlsoDescriptor || !hasVerdict(checkText(synonym, rules), api.VerdictProhibited) {
				continue
			}
			for _, prefix := range []string{"áo khoác ", "sách cho mẹ ", "son môi màu đỏ, ", "giày và ", "túi đựng ", "shirts and "} {
				actual := checkText(prefix+synonym, rules)

				assert.True(t, hasVerdict(actual, api.VerdictProhibited) || hasVerdict(actual, api.VerdictRestricted), prefix+synonym)
			}
		}
	}
}

func TestCheckText_MergesUncertainWordsUnlessStricter(t *testing.T) {
	t.Parallel()
	rules := readDestinationRules(t, "US")
	tests := map[string]string{
		"pate cột đèn":        "pate cột đèn",
		"áo len cột đèn":      "áo len | cột đèn",
		"pin cho đồ chơi":     "pin cho đồ chơi",
		"áo len cho súng lục": "áo len | súng lục",
	}
	for description, expected := range tests {
		assert.Equal(t, expected, formatNames(checkText(description, rules)))
	}
}

func TestCheckText_NeverAllowsGuessedSpelling(t *testing.T) {
	t.Parallel()

	actual := checkText("dầu tẩy trắng", readDestinationRules(t, "US"))

	assert.Equal(t, "skincare_makeup=restricted", formatOutcomes(actual))
}

func hasVerdict(findings []Finding, verdict api.Verdict) bool {
	return slices.ContainsFunc(findings, func(finding Finding) bool { return finding.Verdict == verdict })
}

func TestCheckText_IgnoresSpellingAndSeparators(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rules := readDestinationRules(t, "JP")
	names := []string{"áo len", "mắm tôm", "sạc dự phòng", "nước hoa", "thịt lợn", "cà phê hòa tan", "bật lửa", "hộ chiếu", "ma túy"}
	spellings := []func(string) string{strings.Clone, strings.ToUpper, norm.NFD.String, text.Fold}
	rapid.Check(t, func(t *rapid.T) {
		listed := rapid.SliceOfN(rapid.SampledFrom(names), 1, 8).Draw(t, "names")
		var typed strings.Builder
		var expected []Finding
		for _, name := range listed {
			typed.WriteString(rapid.SampledFrom([]string{"", "2 ", "3 hộp ", "1,5kg "}).Draw(t, "amount"))
			typed.WriteString(rapid.SampledFrom(spellings).Draw(t, "spelling")(name))
			typed.WriteString(rapid.SampledFrom([]string{", ", "\n- ", " và ", " với ", "+", " ", "\u00a0\u200b"}).Draw(t, "separator"))
			expected = append(expected, checkText(name, rules)...)
		}

		assert.Equal(t, formatOutcomes(expected), formatOutcomes(checkText(typed.String(), rules)), typed.String())
	})
}

func FuzzCheckText(f *testing.F) {
	for _, seed := range []string{"2 hũ mắm tôm, sac du phong", "túi LV fake x2", "fake màu 3 cái", "\xff#{unit} *", "e\u0302\u0301 1,5%"} {
		f.Add(seed)
	}
	rules := readDestinationRules(f, "US")
	f.Fuzz(func(t *testing.T, description string) {
		for _, finding := range checkText(description, rules) {
			require.NotEmpty(t, finding.Name)
			require.True(t, utf8.ValidString(finding.Name))
			require.True(t, finding.ItemKind != "" || finding.Verdict == api.VerdictRestricted)
		}
		require.LessOrEqual(t, len(SuggestItems(description, api.LanguageVi)), maxSuggestionCount)
	})
}

func BenchmarkCheckText(b *testing.B) {
	rules := readDestinationRules(b, "US")
	descriptions := map[string]string{
		"20 items": "2 hũ mắm tôm, sac du phong, áo len màu đỏ, 1,5kg khô bò, nước hoa Chanel, túi LV fake, 3 hộp bánh pía, " +
			"cà phê hoà tan, ốp lưng iphone 15, panadol, mật ong rừng, giày nike, 5 cuốn sách, đàn tranh, trà sen, " +
			"hạt điều, bật lửa, dầu gió xanh, two power banks, mì tôm có thịt",
		"1000 characters of items":            strings.Repeat("áo ", 333),
		"1000 characters of attributes":       strings.Repeat("m ", 500),
		"1000 characters of misspelled words": strings.Repeat("sacjxyz ", 125),
		"1000 characters of numbers":          strings.Repeat("1x", 500),
	}
	getLexicon()
	for title, description := range descriptions {
		b.Run(title, func(b *testing.B) {
			for b.Loop() {
				checkText(description, rules)
			}
		})
	}
}

func BenchmarkBuildLexicon(b *testing.B) {
	for b.Loop() {
		buildLexicon()
	}
}
