package live

import (
	"context"
	"encoding/json"
	"sync"

	"github.com/google/uuid"

	"guixa/server/internal/sse"
)

// A stream is closed when its client is this many events behind. Staff receive the events of every order.
const (
	senderBufferSize = 64
	staffBufferSize  = 2048
)

var readyEvent = sse.Event{Name: "ready", Data: struct{}{}}

// Subscriber is the session that opened a stream, with its role at that time.
type Subscriber struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	IsStaff   bool
}

type relayState int

const (
	stateDisconnected relayState = iota
	stateConnected
	stateStopped
)

type streamSet map[chan sse.Event]Subscriber

// registry holds the open streams of this server.
type registry struct {
	mutex         sync.Mutex
	state         relayState
	streams       streamSet
	staffStreams  streamSet
	streamsByUser map[uuid.UUID]streamSet
}

func newRegistry() *registry {
	return &registry{streams: streamSet{}, staffStreams: streamSet{}, streamsByUser: map[uuid.UUID]streamSet{}}
}

// Subscribe opens a stream until ctx ends. Its first event is `ready`, which waits while Redis is down.
func (r *registry) Subscribe(ctx context.Context, subscriber Subscriber) <-chan sse.Event {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	stream := r.addStream(subscriber)
	switch r.state {
	case stateConnected:
		r.sendOrClose(stream, readyEvent)
	case stateStopped:
		r.closeStream(stream)
	}
	context.AfterFunc(ctx, func() {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		r.closeStream(stream)
	})
	return stream
}

// ListSubscribers returns the subscriber of each open stream.
func (r *registry) ListSubscribers() []Subscriber {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	subscribers := make([]Subscriber, 0, len(r.streams))
	for _, subscriber := range r.streams {
		subscribers = append(subscribers, subscriber)
	}
	return subscribers
}

// Disconnect closes the streams of subscriber.
func (r *registry) Disconnect(subscriber Subscriber) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for stream, candidate := range r.streamsByUser[subscriber.UserID] {
		if candidate == subscriber {
			r.closeStream(stream)
		}
	}
}

func (r *registry) deliverEvent(event Event[json.RawMessage]) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	frame := sse.Event{Name: event.Name, Data: event.Data}
	for stream, subscriber := range r.streamsByUser[event.UserID] {
		if !event.IncludesStaff || !subscriber.IsStaff {
			r.sendOrClose(stream, frame)
		}
	}
	if event.IncludesStaff {
		for stream := range r.staffStreams {
			r.sendOrClose(stream, frame)
		}
	}
}

func (r *registry) setState(state relayState) (hasChanged bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if state == r.state {
		return false
	}
	r.state = state
	for stream := range r.streams {
		if state == stateConnected {
			r.sendOrClose(stream, readyEvent)
		} else {
			r.closeStream(stream)
		}
	}
	return true
}

// The methods below require the mutex.

func (r *registry) addStream(subscriber Subscriber) chan sse.Event {
	var stream chan sse.Event
	if subscriber.IsStaff {
		stream = make(chan sse.Event, staffBufferSize)
		r.staffStreams[stream] = subscriber
	} else {
		stream = make(chan sse.Event, senderBufferSize)
	}
	if r.streamsByUser[subscriber.UserID] == nil {
		r.streamsByUser[subscriber.UserID] = streamSet{}
	}
	r.streamsByUser[subscriber.UserID][stream] = subscriber
	r.streams[stream] = subscriber
	return stream
}

func (r *registry) sendOrClose(stream chan sse.Event, event sse.Event) {
	select {
	case stream <- event:
	default:
		r.closeStream(stream)
	}
}

func (r *registry) closeStream(stream chan sse.Event) {
	subscriber, isOpen := r.streams[stream]
	if !isOpen {
		return
	}
	close(stream)
	delete(r.streams, stream)
	delete(r.staffStreams, stream)
	delete(r.streamsByUser[subscriber.UserID], stream)
	if len(r.streamsByUser[subscriber.UserID]) == 0 {
		delete(r.streamsByUser, subscriber.UserID)
	}
}
