package fake

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"time"
)

// ModelAnswer describes the response to one request. Its zero value is a finished answer with no text.
type ModelAnswer struct {
	// ErrorStatus, when set, refuses the request with this HTTP status.
	ErrorStatus int
	// Fragments are sent one to a chunk, each after FragmentDelay.
	Fragments     []string
	FragmentDelay time.Duration
	// Release, when set, stalls the answer after Fragments until it is closed. HeldFragments follow.
	Release       <-chan struct{}
	HeldFragments []string
	ToolCalls     []ModelToolCall
	Refusal       string
	// FinishReason replaces stop or tool_calls.
	FinishReason string
	// IsCutOff ends the response without a finish reason.
	IsCutOff bool
	// IsSplitIntoBytes flushes after every byte, which splits multi-byte characters.
	IsSplitIntoBytes bool
}

// ModelToolCall is a tool call of a ModelAnswer.
type ModelToolCall struct {
	Name      string
	Arguments string
}

type jsonObject = map[string]any

func (a ModelAnswer) write(ctx context.Context, w http.ResponseWriter) {
	if a.ErrorStatus != 0 {
		w.Header().Set("Content-Type", "application/json")
		w.Header().Set("Retry-After-Ms", "1")
		w.WriteHeader(a.ErrorStatus)
		fmt.Fprintf(w, `{"error":{"message":%q}}`, http.StatusText(a.ErrorStatus))
		return
	}
	w.Header().Set("Content-Type", "text/event-stream")
	a.writeFragments(ctx, w, a.Fragments)
	if a.Release != nil {
		select {
		case <-a.Release:
		case <-ctx.Done():
		}
	}
	a.writeFragments(ctx, w, a.HeldFragments)
	if a.Refusal != "" {
		a.writeChunk(w, jsonObject{"refusal": a.Refusal}, nil)
	}
	finishReason := "stop"
	for index, call := range a.ToolCalls {
		finishReason = "tool_calls"
		a.writeToolCall(w, index, call)
	}
	if !a.IsCutOff {
		a.writeChunk(w, jsonObject{}, cmp.Or(a.FinishReason, finishReason))
		a.writeFrame(w, []byte("[DONE]"))
	}
}

func (a ModelAnswer) writeFragments(ctx context.Context, w http.ResponseWriter, fragments []string) {
	for _, fragment := range fragments {
		select {
		case <-time.After(a.FragmentDelay):
			a.writeChunk(w, jsonObject{"role": "assistant", "content": fragment}, nil)
		case <-ctx.Done():
			return
		}
	}
}

// writeToolCall sends the name and the arguments in separate chunks, as real servers do.
func (a ModelAnswer) writeToolCall(w http.ResponseWriter, index int, call ModelToolCall) {
	for _, part := range []jsonObject{
		{"index": index, "id": fmt.Sprintf("call_%d", index), "type": "function", "function": jsonObject{"name": call.Name}},
		{"index": index, "function": jsonObject{"arguments": call.Arguments}},
	} {
		a.writeChunk(w, jsonObject{"tool_calls": []jsonObject{part}}, nil)
	}
}

func (a ModelAnswer) writeChunk(w http.ResponseWriter, delta jsonObject, finishReason any) {
	a.writeFrame(w, []byte(encodeJSON(jsonObject{
		"id":      "chatcmpl-fake",
		"object":  "chat.completion.chunk",
		"choices": []jsonObject{{"index": 0, "delta": delta, "finish_reason": finishReason}},
	})))
}

// writeFrame ignores errors, which only mean that the client has disconnected.
func (a ModelAnswer) writeFrame(w http.ResponseWriter, data []byte) {
	frame := fmt.Appendf(nil, "data: %s\n\n", data)
	writeSize := len(frame)
	if a.IsSplitIntoBytes {
		writeSize = 1
	}
	for part := range slices.Chunk(frame, writeSize) {
		_, _ = w.Write(part)
		_ = http.NewResponseController(w).Flush()
	}
}

func encodeJSON(value jsonObject) string {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}
