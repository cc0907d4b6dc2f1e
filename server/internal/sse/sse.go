// Package sse writes server-sent events.
package sse

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"
)

const (
	// heartbeatInterval is half of the app's idle timeout.
	heartbeatInterval = 10 * time.Second
	// writeTimeout disconnects a client that has stopped reading.
	writeTimeout = 10 * time.Second
)

// Event is one frame. Data is encoded as one line of JSON.
type Event struct {
	Name string
	Data any
}

// WriteStream sends events until the channel is closed, ctx ends or the client disconnects.
// The producer must stop sending when ctx ends.
func WriteStream(ctx context.Context, w http.ResponseWriter, events <-chan Event) error {
	w.Header().Set("Content-Type", "text/event-stream; charset=utf-8")
	w.Header().Set("Cache-Control", "no-cache, no-transform")
	w.Header().Set("X-Accel-Buffering", "no")
	// The headers go out at once, because the first event may be slow to come.
	if isConnected := writeFrame(w, nil); !isConnected {
		return nil
	}

	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		frame := []byte(": heartbeat\n\n")
		select {
		case <-ctx.Done():
			return nil
		case <-heartbeat.C:
		case event, isOpen := <-events:
			if !isOpen {
				return nil
			}
			data, err := json.Marshal(event.Data)
			if err != nil {
				return fmt.Errorf("encode event %q: %w", event.Name, err)
			}
			frame = fmt.Appendf(nil, "event: %s\ndata: %s\n\n", event.Name, data)
		}
		if isConnected := writeFrame(w, frame); !isConnected {
			return nil
		}
	}
}

func writeFrame(w http.ResponseWriter, frame []byte) (isConnected bool) {
	controller := http.NewResponseController(w)
	if controller.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil {
		return false
	}
	if _, err := w.Write(frame); err != nil {
		return false
	}
	return controller.Flush() == nil && controller.SetWriteDeadline(time.Time{}) == nil
}
