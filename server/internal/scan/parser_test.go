package scan

import (
	"encoding/json"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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
