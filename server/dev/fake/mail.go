package fake

import (
	"context"
	"log/slog"
	"regexp"
	"sync"

	"guixa/server/internal/mail"
)

// MailSender records each message instead of sending it.
type MailSender struct {
	logger   *slog.Logger
	mutex    sync.Mutex
	messages []mail.Message
}

// NewMailSender returns a MailSender that also logs each code.
func NewMailSender(logger *slog.Logger) *MailSender {
	return &MailSender{logger: logger}
}

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Send implements mail.Sender.
func (s *MailSender) Send(ctx context.Context, message mail.Message) error {
	s.logger.InfoContext(ctx, "mail", "to", message.To, "code", codePattern.FindString(message.Body))
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
	return nil
}

// SentMail is a recorded message with the one-time code in it.
type SentMail struct {
	Subject string `json:"subject"`
	Code    string `json:"code"`
}

// ListSent returns the messages to an address, oldest first.
func (s *MailSender) ListSent(to string) []SentMail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	sent := []SentMail{}
	for _, message := range s.messages {
		if message.To == to {
			sent = append(sent, SentMail{Subject: message.Subject, Code: codePattern.FindString(message.Body)})
		}
	}
	return sent
}
