package scan

import (
	"bytes"
	"encoding/json"
	"flag"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

const validAnswer = ` { "items": [{"name":"Trà \"sen\" }]","quantity":2}, {"name":"Áo dài"}] }` + "\n"

var malformedAnswers = []string{
	``, `[]`, `{}`, `{"items":null}`, `{"things":[]}`, `{"items":[null]}`, `{"items":["tea"]}`, `{"items":[{"name":" "}]}`,
	`{"items":[{"name":"a"},]}`, `{"items":[{"name":"a"}{"name":"b"}]}`, `{"items":[{"name":"a","quantity":"many"}]}`,
	`{"items":[{"name":"a"}],"items":[{"name":"b"}]}`, `{"items":[{"name":"a"}]} Also a knife.`, `{"items":[]}{"items":[]}`,
	`{"items":[` + strings.Repeat(`{"name":"a"},`, maxItemCount) + `{"name":"a"}]}`,
}

func collectNames(answer io.Reader) (names []string, err error) {
	for item, err := range parseItems(answer) {
		if err != nil {
			return names, err
		}
		names = append(names, item.Name)
	}
	return names, nil
}

func TestParseItems_ReadsOneByteAtATime(t *testing.T) {
	t.Parallel()

	actual, err := collectNames(iotest.OneByteReader(strings.NewReader(validAnswer)))

	require.NoError(t, err)
	assert.Equal(t, []string{`Trà "sen" }]`, "Áo dài"}, actual)
}

func drawItem(t *rapid.T) answerItem {
	// The characters that end a JSON value or need an escape, and ones of two to four bytes.
	fragment := rapid.StringOf(rapid.RuneFrom([]rune("{}[],:\"\\\n aáệ花📦")))
	return answerItem{
		Name: "Trà" + fragment.Draw(t, "name"), Note: fragment.Draw(t, "note"), ItemKind: fragment.Draw(t, "item_kind"),
		Category: api.CategoryFood, Verdict: api.VerdictAllowed, Quantity: rapid.IntRange(0, 1000).Draw(t, "quantity"),
	}
}

// drawChunks returns a reader that splits content at random bytes.
func drawChunks(t *rapid.T, content []byte) io.Reader {
	var chunks []io.Reader
	for len(content) > 0 {
		length := rapid.IntRange(1, len(content)).Draw(t, "chunk_length")
		chunks, content = append(chunks, bytes.NewReader(content[:length])), content[length:]
	}
	return io.MultiReader(chunks...)
}

func TestParseItems_YieldsTheSameItemsForAnyChunking(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.SliceOfN(rapid.Custom(drawItem), 1, maxItemCount).Draw(t, "items")
		indent := rapid.SampledFrom([]string{"", " ", "\t"}).Draw(t, "indent")
		answer, err := json.MarshalIndent(map[string][]answerItem{"items": expected}, "", indent)
		require.NoError(t, err)

		var actual []answerItem
		for item, err := range parseItems(drawChunks(t, answer)) {
			require.NoError(t, err)
			actual = append(actual, answerItem(item))
		}

		require.Equal(t, expected, actual)
	})
}

func TestParseItems_RejectsEveryTruncation(t *testing.T) {
	t.Parallel()
	for length := range strings.LastIndex(validAnswer, "}") + 1 {
		_, err := collectNames(strings.NewReader(validAnswer[:length]))

		assert.Equal(t, api.ErrorCodeModelIncomplete, problem.GetCode(err), validAnswer[:length])
	}
}

func TestParseItems_RejectsMalformedAnswers(t *testing.T) {
	t.Parallel()
	for _, answer := range malformedAnswers {
		_, err := collectNames(strings.NewReader(answer))

		assert.Equal(t, api.ErrorCodeModelIncomplete, problem.GetCode(err), answer)
	}
}

func TestParseItems_KeepsTheCodeOfAFailedStream(t *testing.T) {
	t.Parallel()
	failure := problem.Wrap(io.EOF, api.ErrorCodeModelUnavailable, "the connection closed")
	for length := range len(validAnswer) + 1 {
		_, err := collectNames(io.MultiReader(strings.NewReader(validAnswer[:length]), iotest.ErrReader(failure)))

		assert.Equal(t, api.ErrorCodeModelUnavailable, problem.GetCode(err), validAnswer[:length])
	}
}

func FuzzParseItems_SucceedsOnlyWithEveryItemOfValidJSON(f *testing.F) {
	for _, answer := range append([]string{validAnswer}, malformedAnswers...) {
		f.Add(answer)
	}
	f.Fuzz(func(t *testing.T, answer string) {
		actual, err := collectNames(iotest.OneByteReader(strings.NewReader(answer)))
		if err != nil {
			assert.Equal(t, api.ErrorCodeModelIncomplete, problem.GetCode(err))
			return
		}
		var expected struct{ Items []answerItem }
		require.NoError(t, json.Unmarshal([]byte(answer), &expected))
		assert.Len(t, actual, len(expected.Items))
	})
}
