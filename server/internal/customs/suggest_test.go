package customs

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
)

func TestSuggestItems_CompletesTheLastName(t *testing.T) {
	t.Parallel()
	tests := map[string]string{
		"sac du":             "sạc dự phòng",
		"MẮM T":              "mắm tôm",
		"cà phê hoà":         "cà phê hòa tan",
		"áo len, 2 hũ mam t": "mắm tôm",
		"power b":            "power bank",
		"panad":              "panadol",
	}
	for query, expected := range tests {
		t.Run(query, func(t *testing.T) {
			suggestions := SuggestItems(query, api.LanguageVi)

			require.NotEmpty(t, suggestions)
			assert.Equal(t, expected, suggestions[0].Name)
		})
	}
}

func TestSuggestItems_ReturnsEmptyListWithoutMatch(t *testing.T) {
	t.Parallel()
	for _, query := range []string{"", " , ", "zxqw"} {
		assert.Equal(t, []api.ItemSuggestion{}, SuggestItems(query, api.LanguageVi), query)
	}
}

func BenchmarkSuggestItems(b *testing.B) {
	getCompletions()
	for b.Loop() {
		SuggestItems("t", api.LanguageVi)
	}
}
