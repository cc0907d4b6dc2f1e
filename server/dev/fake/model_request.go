package fake

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
)

// ModelRequest is a request that a ModelServer received.
type ModelRequest struct {
	Header              http.Header       `json:"-"`
	Messages            []ModelMessage    `json:"messages"`
	Tools               []json.RawMessage `json:"tools"`
	ResponseFormat      json.RawMessage   `json:"response_format"`
	MaxTokens           int               `json:"max_tokens"`
	MaxCompletionTokens int               `json:"max_completion_tokens"`
}

// ModelMessage is one message of a ModelRequest.
type ModelMessage struct {
	Role    string       `json:"role"`
	Content ModelContent `json:"content"`
}

// ModelContent is the text of a message and the number of its images.
type ModelContent struct {
	Text       string
	ImageCount int
}

// UnmarshalJSON accepts a string or a list of parts, as the protocol does.
func (c *ModelContent) UnmarshalJSON(data []byte) error {
	if data[0] != '[' {
		return json.Unmarshal(data, &c.Text)
	}
	var parts []struct{ Type, Text string }
	err := json.Unmarshal(data, &parts)
	for _, part := range parts {
		c.Text += part.Text
		if part.Type == "image_url" {
			c.ImageCount++
		}
	}
	return err
}

func readModelRequest(r *http.Request) (ModelRequest, error) {
	request := ModelRequest{Header: r.Header}
	err := json.NewDecoder(r.Body).Decode(&request)
	return request, err
}

// GetLastText returns the text of the last message with role.
func (r ModelRequest) GetLastText(role string) string {
	for _, message := range slices.Backward(r.Messages) {
		if message.Role == role {
			return message.Content.Text
		}
	}
	return ""
}

func (r ModelRequest) isFirstAttempt() bool {
	return slices.Contains(strings.Fields(r.Header.Get("X-Client-Request-Id")), "attempt=1")
}
