package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/sse"
)

const (
	eventTimeout = time.Minute
	// endOfStream is the name that readEventName returns for a closed stream.
	endOfStream = "(closed)"
)

func startHub(ctx context.Context, t *testing.T, redisServer *miniredis.Miniredis, database int) *Hub {
	client := redis.NewClient(&redis.Options{Addr: redisServer.Addr(), DB: database})
	hub := NewHub(client, slog.New(slog.DiscardHandler))
	stopped := make(chan error)
	go func() { stopped <- hub.Run(ctx) }()
	t.Cleanup(func() {
		assert.NoError(t, <-stopped)
		assert.NoError(t, client.Close())
	})
	return hub
}

func openStream(t *testing.T, hub *Hub, subscriber Subscriber) <-chan sse.Event {
	t.Helper()
	stream := hub.Subscribe(context.WithoutCancel(t.Context()), subscriber)
	require.Equal(t, "ready", readEventName(t, stream))
	return stream
}

func readEventName(t *testing.T, stream <-chan sse.Event) string {
	t.Helper()
	select {
	case event, isOpen := <-stream:
		if !isOpen {
			return endOfStream
		}
		return event.Name
	case <-time.After(eventTimeout):
		t.Fatalf("no event within %s", eventTimeout)
		return ""
	}
}

func TestHub_RelaysAnEventToAnotherServer(t *testing.T) {
	t.Parallel()
	redisServer, userID := miniredis.RunT(t), uuid.New()
	stream := openStream(t, startHub(t.Context(), t, redisServer, 0), Subscriber{UserID: userID})

	startHub(t.Context(), t, redisServer, 0).Publish(Event[any]{UserID: userID, Name: "order"})

	assert.Equal(t, "order", readEventName(t, stream))
}

func TestHub_IgnoresEventsOfAnotherDatabase(t *testing.T) {
	t.Parallel()
	redisServer, subscriber := miniredis.RunT(t), Subscriber{UserID: uuid.New()}
	hub, otherHub := startHub(t.Context(), t, redisServer, 0), startHub(t.Context(), t, redisServer, 1)
	stream, otherStream := openStream(t, hub, subscriber), openStream(t, otherHub, subscriber)
	otherHub.Publish(Event[any]{UserID: subscriber.UserID, Name: "other"})
	require.Equal(t, "other", readEventName(t, otherStream))

	hub.Publish(Event[any]{UserID: subscriber.UserID, Name: "own"})

	assert.Equal(t, "own", readEventName(t, stream))
}

func TestHub_SendsAnEventOnceToAConsultantWhoOwnsTheOrder(t *testing.T) {
	t.Parallel()
	hub, userID := startHub(t.Context(), t, miniredis.RunT(t), 0), uuid.New()
	stream := openStream(t, hub, Subscriber{UserID: userID, IsStaff: true})

	hub.Publish(Event[any]{UserID: userID, IncludesStaff: true, Name: "first"}, Event[any]{UserID: userID, Name: "second"})

	assert.Equal(t, "first", readEventName(t, stream))
	assert.Equal(t, "second", readEventName(t, stream))
}

func TestHub_DropsOnlyTheClientThatStoppedReading(t *testing.T) {
	t.Parallel()
	hub, subscriber := startHub(t.Context(), t, miniredis.RunT(t), 0), Subscriber{UserID: uuid.New()}
	openStream(t, hub, subscriber)
	readingStream := openStream(t, hub, subscriber)

	for range 2 * senderBufferSize {
		hub.Publish(Event[any]{UserID: subscriber.UserID, Name: "order"})
		require.Equal(t, "order", readEventName(t, readingStream))
	}

	assert.Len(t, hub.ListSubscribers(), 1)
}

func TestHub_ClosesStreamsWhenRedisIsLost(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	stream := openStream(t, startHub(t.Context(), t, redisServer, 0), Subscriber{})

	redisServer.Close()

	assert.Equal(t, endOfStream, readEventName(t, stream))
}

func TestHub_SendsReadyOnceRedisIsBack(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	hub := startHub(t.Context(), t, redisServer, 0)
	lostStream := openStream(t, hub, Subscriber{})
	redisServer.Close()
	require.Equal(t, endOfStream, readEventName(t, lostStream))
	stream := hub.Subscribe(t.Context(), Subscriber{})
	require.Empty(t, stream)

	require.NoError(t, redisServer.Restart())

	assert.Equal(t, "ready", readEventName(t, stream))
}

func TestHub_ClosesStreamsAtShutdown(t *testing.T) {
	t.Parallel()
	ctx, shutDown := context.WithCancel(t.Context())
	stream := openStream(t, startHub(ctx, t, miniredis.RunT(t), 0), Subscriber{})

	shutDown()

	assert.Equal(t, endOfStream, readEventName(t, stream))
}

func TestSubscribe_ReleasesTheStreamWhenItsRequestEnds(t *testing.T) {
	t.Parallel()
	streams := newRegistry()
	ctx, endRequest := context.WithCancel(t.Context())
	stream := streams.Subscribe(ctx, Subscriber{IsStaff: true})

	endRequest()

	require.Equal(t, endOfStream, readEventName(t, stream))
	assert.Empty(t, streams.ListSubscribers())
}

func BenchmarkDeliverEvent_5000Streams(b *testing.B) {
	streams := newRegistry()
	for range 5000 {
		streams.Subscribe(b.Context(), Subscriber{UserID: uuid.New()})
	}
	event := Event[json.RawMessage]{UserID: uuid.New(), IncludesStaff: true, Name: "order"}
	stream := streams.Subscribe(b.Context(), Subscriber{UserID: event.UserID})
	for b.Loop() {
		streams.deliverEvent(event)
		<-stream
	}
}
