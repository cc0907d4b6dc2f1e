// Package push sends notifications to phones.
package push

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"guixa/server/internal/api"
)

// Message is one notification for one device.
type Message struct {
	Token    string           `json:"token"`
	Platform api.PushPlatform `json:"platform"`
	Title    string           `json:"title"`
	Body     string           `json:"body"`
	OrderID  uuid.UUID        `json:"order_id,omitzero"`
	ForStaff bool             `json:"for_staff"`
}

// ErrRejected means that every message was attempted and some failed. A retry would duplicate the others.
var ErrRejected = errors.New("push gateway rejected some messages")

// Sender delivers messages, and returns the tokens whose app has been uninstalled.
type Sender interface {
	Send(ctx context.Context, messages []Message) (unregisteredTokens []string, err error)
}
