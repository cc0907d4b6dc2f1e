package llm

import (
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func filterInFragments(output string, fragmentLength int) string {
	var filter reasoningFilter
	var answer strings.Builder
	for fragment := range slices.Chunk([]rune(output), fragmentLength) {
		answer.WriteString(filter.filterFragment(string(fragment)))
	}
	return answer.String()
}

var answerByOutput = map[string]string{
	"Được gửi": "Được gửi",
	"\n<think>a < b</think>\n\nĐược gửi":  "Được gửi",
	"<think>a</think><think>b</think>Có":  "Có",
	"<think>never closed":                 "",
	"<thing> is not a tag":                "<thing> is not a tag",
	"A later <think>tag</think> is text.": "A later <think>tag</think> is text.",
}

func TestFilterFragment_RemovesOnlyLeadingReasoning(t *testing.T) {
	t.Parallel()
	for output, expected := range answerByOutput {
		assert.Equal(t, expected, filterInFragments(output, 1), output)
	}
}

func FuzzFilterFragment_IgnoresFragmentBoundaries(f *testing.F) {
	for output := range answerByOutput {
		f.Add(output, uint8(2))
	}
	f.Fuzz(func(t *testing.T, output string, fragmentLength uint8) {
		expected := filterInFragments(output, utf8.RuneCountInString(output)+1)

		assert.Equal(t, expected, filterInFragments(output, int(fragmentLength)+1))
	})
}
