// Package live sends changes to open apps, on whichever server they are connected to.
//
// Events are not stored. A stream that may have missed one is closed, so that its app reconnects and refetches.
package live

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"guixa/server/internal/batch"
)

const (
	// pingInterval is the idle time before a ping, and also the timeout of its reply.
	pingInterval   = 5 * time.Second
	reconnectDelay = 500 * time.Millisecond
)

// Event is a change and its audience.
type Event[Data any] struct {
	UserID uuid.UUID `json:"user_id"`
	// IncludesStaff adds every consultant to the audience.
	IncludesStaff bool   `json:"includes_staff,omitzero"`
	Name          string `json:"name"`
	Data          Data   `json:"data"`
}

// Hub relays events between servers over one Redis subscription for each.
type Hub struct {
	*registry
	client   *redis.Client
	channel  string
	outgoing *batch.Buffer[Event[any]]
	logger   *slog.Logger
}

// NewHub returns a Hub that relays events through client.
func NewHub(client *redis.Client, logger *slog.Logger) *Hub {
	// Channels are shared by all databases of a Redis server, so the name has the database number.
	channel := fmt.Sprintf("guixa:%d:live", client.Options().DB)
	h := &Hub{registry: newRegistry(), client: client, channel: channel, logger: logger}
	h.outgoing = batch.NewBuffer(func(events []Event[any]) {
		if err := h.publishBatch(events); err != nil {
			logger.Warn("live events were not published", "event_count", len(events), "error", err)
		}
	})
	return h
}

// Publish sends events in order, without waiting for Redis.
func (h *Hub) Publish(events ...Event[any]) {
	h.outgoing.Add(events...)
}

func (h *Hub) publishBatch(events []Event[any]) error {
	payload, err := json.Marshal(events)
	if err != nil {
		return err
	}
	return h.client.Publish(context.Background(), h.channel, payload).Err()
}

// Run relays events until ctx ends, and then closes every stream.
func (h *Hub) Run(ctx context.Context) error {
	defer h.setState(stateStopped)
	for ctx.Err() == nil {
		err := h.relayEvents(ctx)
		if hasChanged := h.setState(stateDisconnected); hasChanged && ctx.Err() == nil {
			h.logger.WarnContext(ctx, "live subscription was lost", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
	return nil
}

// relayEvents returns why the subscription ended. It avoids PubSub.Channel, which hides a reconnection.
func (h *Hub) relayEvents(ctx context.Context) error {
	subscription := h.client.Subscribe(ctx, h.channel)
	defer subscription.Close()
	defer context.AfterFunc(ctx, func() { _ = subscription.Close() })()

	for {
		reply, err := subscription.ReceiveTimeout(ctx, pingInterval)
		if errors.Is(err, os.ErrDeadlineExceeded) && subscription.Ping(ctx) == nil {
			reply, err = subscription.ReceiveTimeout(ctx, pingInterval)
		}
		if err != nil {
			return err
		}
		switch reply := reply.(type) {
		case *redis.Subscription:
			h.setState(stateConnected)
		case *redis.Message:
			var events []Event[json.RawMessage]
			if err := json.Unmarshal([]byte(reply.Payload), &events); err != nil {
				return fmt.Errorf("decode live events: %w", err)
			}
			for _, event := range events {
				h.deliverEvent(event)
			}
		}
	}
}
