package testserver

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
)

// streamTimeout fails a test whose expected event never arrives.
const streamTimeout = time.Minute

// Stream is an open event stream.
type Stream struct {
	reader *bufio.Reader
	cancel context.CancelFunc
	t      testing.TB
}

// Event is one frame of a Stream.
type Event struct {
	Name string
	Data []byte

	t testing.TB
}

// OpenStream starts a request that must be accepted, and returns its events as they arrive.
func (c *Client) OpenStream(method, path string, body any) *Stream {
	c.t.Helper()
	ctx, cancel := context.WithTimeout(c.t.Context(), streamTimeout)
	response := c.startRequest(ctx, method, path, body)
	c.t.Cleanup(func() {
		cancel()
		_ = response.Body.Close()
	})
	if response.StatusCode != http.StatusOK {
		content, _ := io.ReadAll(response.Body)
		c.t.Fatalf("%s %s: expected status 200, got %d: %s", method, path, response.StatusCode, content)
	}
	return &Stream{reader: bufio.NewReader(response.Body), cancel: cancel, t: c.t}
}

// ReadEvent waits for the next event. isOpen is false once the server has ended the stream.
func (s *Stream) ReadEvent() (event Event, isOpen bool) {
	s.t.Helper()
	event.t = s.t
	for {
		line, err := s.reader.ReadString('\n')
		if errors.Is(err, io.EOF) {
			return event, false
		}
		require.NoError(s.t, err)
		switch field, value, _ := strings.Cut(strings.TrimSuffix(line, "\n"), ": "); field {
		case "event":
			event.Name = value
		case "data":
			event.Data = []byte(value)
			return event, true
		}
	}
}

// WaitForEvent skips to the next event with this name.
func (s *Stream) WaitForEvent(name string) Event {
	s.t.Helper()
	for {
		event, isOpen := s.ReadEvent()
		require.True(s.t, isOpen, "stream ended before event %q", name)
		if event.Name == name {
			return event
		}
	}
}

// WaitForFailure skips to the failed event, and returns its code.
func (s *Stream) WaitForFailure() api.ErrorCode {
	s.t.Helper()
	return DecodeEvent[api.StreamFailure](s.WaitForEvent("failed")).Code
}

// ReadAll returns the remaining events, once the server has ended the stream.
func (s *Stream) ReadAll() []Event {
	s.t.Helper()
	var events []Event
	for event, isOpen := s.ReadEvent(); isOpen; event, isOpen = s.ReadEvent() {
		events = append(events, event)
	}
	return events
}

// Disconnect closes the connection, as a phone that loses its network does.
func (s *Stream) Disconnect() {
	s.cancel()
}

// DecodeEvent returns the event's data.
func DecodeEvent[T any](event Event) T {
	event.t.Helper()
	var value T
	require.NoError(event.t, json.Unmarshal(event.Data, &value))
	return value
}
