package llm_test

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/llm"
	"guixa/server/internal/problem"
)

// startModel returns a model server with answers enqueued, and the settings that reach it.
func startModel(t *testing.T, answers ...fake.ModelAnswer) (*fake.ModelServer, llm.Config) {
	model := fake.NewModelServer(0)
	model.Enqueue(answers...)
	server := httptest.NewServer(model)
	t.Cleanup(server.Close)
	return model, llm.Config{
		BaseURL: server.URL, Model: "fake", FirstTokenTimeout: time.Minute, IdleTimeout: time.Minute,
		TokenLimit: 100, TokenLimitField: "max_completion_tokens",
	}
}

func streamAnswer(t *testing.T, config llm.Config) (string, []llm.ToolCall, error) {
	var answer strings.Builder
	request := llm.Request{Messages: []llm.Message{llm.NewUserMessage("Xin chào")}}
	calls, err := llm.NewClient(config).Stream(t.Context(), request, func(fragment string) error {
		answer.WriteString(fragment)
		return nil
	})
	return answer.String(), calls, err
}

func TestStream_JoinsTheFragmentsOfToolCalls(t *testing.T) {
	t.Parallel()
	_, config := startModel(t, fake.ModelAnswer{ToolCalls: []fake.ModelToolCall{{Name: "a", Arguments: `{"x":1}`}, {Name: "b", Arguments: `{}`}}})

	_, actual, err := streamAnswer(t, config)

	require.NoError(t, err)
	assert.Equal(t, []llm.ToolCall{{ID: "call_0", Name: "a", Arguments: `{"x":1}`}, {ID: "call_1", Name: "b", Arguments: `{}`}}, actual)
}

func TestStream_RemovesReasoningAndNUL(t *testing.T) {
	t.Parallel()
	_, config := startModel(t, fake.ModelAnswer{Fragments: []string{"<thi", "nk>Hmm</th", "ink>\n\nĐược\x00", " gửi"}})

	actual, _, err := streamAnswer(t, config)

	require.NoError(t, err)
	assert.Equal(t, "Được gửi", actual)
}

func TestStream_ReportsAnUnfinishedAnswerAsIncomplete(t *testing.T) {
	t.Parallel()
	fragments := []string{"Được"}
	for name, answer := range map[string]fake.ModelAnswer{
		"token limit":      {Fragments: fragments, FinishReason: "length"},
		"content filter":   {Fragments: fragments, FinishReason: "content_filter"},
		"no finish reason": {Fragments: fragments, IsCutOff: true},
		"no chunk":         {IsCutOff: true},
		"refusal":          {Refusal: "I cannot help."},
		"endless output":   {Fragments: slices.Repeat([]string{strings.Repeat("a", 1024)}, 300)},
	} {
		_, config := startModel(t, answer)

		_, _, err := streamAnswer(t, config)

		assert.Equal(t, api.ErrorCodeModelIncomplete, problem.GetCode(err), name)
	}
}

func TestStream_RetriesAnOverloadedServerTwice(t *testing.T) {
	t.Parallel()
	model, config := startModel(t, slices.Repeat([]fake.ModelAnswer{{ErrorStatus: http.StatusServiceUnavailable}}, 5)...)

	_, _, err := streamAnswer(t, config)

	assert.Equal(t, api.ErrorCodeModelUnavailable, problem.GetCode(err))
	assert.Len(t, model.ListRequests(), 3)
}

func TestStream_TimesOutBeforeTheFirstToken(t *testing.T) {
	t.Parallel()
	_, config := startModel(t, fake.ModelAnswer{Release: t.Context().Done()})
	config.FirstTokenTimeout = 20 * time.Millisecond

	_, _, err := streamAnswer(t, config)

	assert.Equal(t, api.ErrorCodeModelTimeout, problem.GetCode(err))
}

func TestStream_TimesOutBetweenChunks(t *testing.T) {
	t.Parallel()
	_, config := startModel(t, fake.ModelAnswer{Fragments: []string{"Được"}, Release: t.Context().Done()})
	config.IdleTimeout = 20 * time.Millisecond

	_, _, err := streamAnswer(t, config)

	assert.Equal(t, api.ErrorCodeModelTimeout, problem.GetCode(err))
}

func TestStream_OutlastsItsTimeoutsWhileChunksArrive(t *testing.T) {
	t.Parallel()
	_, config := startModel(t, fake.ModelAnswer{Fragments: slices.Repeat([]string{"a"}, 250), FragmentDelay: 10 * time.Millisecond})
	config.FirstTokenTimeout, config.IdleTimeout = 2*time.Second, 2*time.Second

	actual, _, err := streamAnswer(t, config)

	require.NoError(t, err)
	assert.Len(t, actual, 250)
}

func TestStream_SendsTheTokenLimitInTheConfiguredField(t *testing.T) {
	t.Parallel()
	model, config := startModel(t)
	config.TokenLimitField = "max_tokens"

	_, _, err := streamAnswer(t, config)

	require.NoError(t, err)
	assert.Equal(t, 100, model.ListRequests()[0].MaxTokens)
	assert.Zero(t, model.ListRequests()[0].MaxCompletionTokens)
}

func TestStream_SendsTheConfiguredKey(t *testing.T) {
	t.Parallel()
	model, config := startModel(t)
	config.APIKey = "configured"

	_, _, err := streamAnswer(t, config)

	require.NoError(t, err)
	assert.Equal(t, "Bearer configured", model.ListRequests()[0].Header.Get("Authorization"))
}

func TestStream_IgnoresOpenAIVariables(t *testing.T) {
	for _, name := range []string{"OPENAI_API_KEY", "OPENAI_ADMIN_KEY", "OPENAI_ORG_ID", "OPENAI_PROJECT_ID"} {
		t.Setenv(name, "ambient")
	}
	model, config := startModel(t)

	_, _, err := streamAnswer(t, config)

	require.NoError(t, err)
	for _, name := range []string{"Authorization", "OpenAI-Organization", "OpenAI-Project"} {
		assert.Empty(t, model.ListRequests()[0].Header.Get(name), name)
	}
}
