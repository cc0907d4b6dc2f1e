package fake

import (
	"context"
	"log/slog"
	"sync"

	"guixa/server/internal/push"
)

// PushSender records each message instead of sending it.
type PushSender struct {
	logger   *slog.Logger
	mutex    sync.Mutex
	messages []push.Message
}

// NewPushSender returns a PushSender that also logs each message.
func NewPushSender(logger *slog.Logger) *PushSender {
	return &PushSender{logger: logger}
}

// Send implements push.Sender.
func (s *PushSender) Send(ctx context.Context, messages []push.Message) ([]string, error) {
	for _, message := range messages {
		s.logger.InfoContext(ctx, "push", "title", message.Title, "body", message.Body)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, messages...)
	return nil, nil
}

// ListSent returns the messages to a device token, oldest first.
func (s *PushSender) ListSent(token string) []push.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	sent := []push.Message{}
	for _, message := range s.messages {
		if message.Token == token {
			sent = append(sent, message)
		}
	}
	return sent
}
