// Package llm streams completions from a Chat Completions server.
package llm

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

const (
	maxRetries = 2
	// maxIdleConnections keeps a connection for each concurrent stream. The default of 2 would reconnect for most.
	maxIdleConnections = 512
	// maxOutputBytes stops a model server that ignores the token limit.
	maxOutputBytes = 256 << 10
)

// Config names the model server and its limits.
type Config struct {
	BaseURL string `env:"AI_BASE_URL,notEmpty"`
	Model   string `env:"AI_MODEL,notEmpty"`
	APIKey  string `env:"AI_API_KEY"`
	// FirstTokenTimeout includes connecting, retries and loading the model.
	FirstTokenTimeout time.Duration `env:"AI_FIRST_TOKEN_TIMEOUT" envDefault:"20s"`
	IdleTimeout       time.Duration `env:"AI_IDLE_TIMEOUT" envDefault:"20s"`
	TokenLimit        int           `env:"AI_TOKEN_LIMIT" envDefault:"4096"`
	// TokenLimitField is max_tokens for servers that predate max_completion_tokens.
	TokenLimitField string `env:"AI_TOKEN_LIMIT_FIELD" envDefault:"max_completion_tokens"`
}

// Client calls the model server.
type Client struct {
	config      Config
	completions openai.ChatCompletionService
}

// NewClient returns a Client for config.
func NewClient(config Config) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns, transport.MaxIdleConnsPerHost = maxIdleConnections, maxIdleConnections

	// Unlike openai.NewClient, this constructor reads no OPENAI_* variable.
	return &Client{config: config, completions: openai.NewChatCompletionService(
		option.WithBaseURL(config.BaseURL),
		option.WithAPIKey(config.APIKey),
		option.WithHTTPClient(&http.Client{Transport: transport}),
		option.WithMaxRetries(maxRetries),
		option.WithJSONSet(config.TokenLimitField, config.TokenLimit),
	)}
}

var errTimeout = problem.New(api.ErrorCodeModelTimeout, "the model server sent no data within its timeout")

// Stream passes each fragment of the answer to onText, and returns the tool calls that follow it.
// It stops at the first error of onText. A nil error means that the model finished its answer.
func (c *Client) Stream(ctx context.Context, request Request, onText func(fragment string) error) ([]ToolCall, error) {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	timeout := time.AfterFunc(c.config.FirstTokenTimeout, func() { cancel(errTimeout) })
	defer timeout.Stop()

	stream := c.completions.NewStreaming(ctx, request.buildParams(c.config.Model), option.WithHeader("X-Client-Request-Id", request.ID))
	defer stream.Close()
	answer := completion{onText: onText}
	for stream.Next() {
		timeout.Reset(c.config.IdleTimeout)
		if err := answer.addChunk(stream.Current()); err != nil {
			return nil, err
		}
	}
	if err := stream.Err(); err != nil {
		if ctx.Err() != nil {
			return nil, context.Cause(ctx)
		}
		return nil, problem.Wrap(err, api.ErrorCodeModelUnavailable, "the model request failed")
	}
	return answer.finish()
}

// NewIncompleteError reports model output that cannot be used.
func NewIncompleteError(cause error) error {
	return problem.Wrap(cause, api.ErrorCodeModelIncomplete, "the model's output is incomplete or malformed")
}

// completion collects the chunks of one answer.
type completion struct {
	onText      func(fragment string) error
	accumulator openai.ChatCompletionAccumulator
	reasoning   reasoningFilter
	byteCount   int
}

func (c *completion) addChunk(chunk openai.ChatCompletionChunk) error {
	if len(chunk.Choices) == 0 {
		return nil
	}
	if !c.accumulator.AddChunk(chunk) {
		return NewIncompleteError(errors.New("a chunk does not continue the completion"))
	}
	content := chunk.Choices[0].Delta.Content
	if c.byteCount += len(content); c.byteCount > maxOutputBytes {
		return NewIncompleteError(fmt.Errorf("content exceeds %d bytes", maxOutputBytes))
	}
	// PostgreSQL cannot store NUL.
	if fragment := c.reasoning.filterFragment(strings.ReplaceAll(content, "\x00", "")); fragment != "" {
		return c.onText(fragment)
	}
	return nil
}

// finish requires a finish reason, because a connection that is cut between chunks ends the stream without an error.
func (c *completion) finish() ([]ToolCall, error) {
	if len(c.accumulator.Choices) == 0 {
		return nil, NewIncompleteError(errors.New("the stream has no chunk"))
	}
	choice := c.accumulator.Choices[0]
	if choice.Message.Refusal != "" {
		return nil, NewIncompleteError(errors.New("the model refused"))
	}
	if choice.FinishReason != "stop" && choice.FinishReason != "tool_calls" {
		return nil, NewIncompleteError(fmt.Errorf("finish_reason must be stop or tool_calls, got %q", choice.FinishReason))
	}
	var calls []ToolCall
	for _, call := range choice.Message.ToolCalls {
		calls = append(calls, ToolCall{ID: call.ID, Name: call.Function.Name, Arguments: call.Function.Arguments})
	}
	return calls, nil
}
