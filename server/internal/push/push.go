// Package push sends notifications to phones.
package push

import (
	"context"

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

// Sender delivers messages, and returns the tokens whose app has been uninstalled.
type Sender interface {
	Send(ctx context.Context, messages []Message) (unregisteredTokens []string, err error)
}
