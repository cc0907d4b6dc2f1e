package fake

import (
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"log/slog"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"guixa/server/internal/mail"
)

// SMTPOptions selects what an SMTPServer demands. The zero value is plain text without authentication.
type SMTPOptions struct {
	// TLS enables STARTTLS, or with IsImplicitTLS encrypts from the first byte.
	TLS           *tls.Config
	IsImplicitTLS bool
	Username      string
	Password      string
}

// SMTPServer receives mail on an ephemeral loopback port, so that tests run the production sender.
type SMTPServer struct {
	// Inbox holds each message once for each envelope recipient, decoded.
	Inbox *MailSender
	// IsRejecting makes the server refuse every recipient.
	IsRejecting atomic.Bool

	options  SMTPOptions
	listener net.Listener
	server   *smtp.Server
	mutex    sync.Mutex
	received []ReceivedMail
}

// ReceivedMail is one SMTP transaction.
type ReceivedMail struct {
	Recipients []string
	Header     netmail.Header
	Subject    string
	Body       string
}

// StartSMTPServer serves until Close.
func StartSMTPServer(options SMTPOptions) (*SMTPServer, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	if options.IsImplicitTLS {
		listener = tls.NewListener(listener, options.TLS)
	}
	s := &SMTPServer{Inbox: NewMailSender(slog.New(slog.DiscardHandler)), options: options, listener: listener}
	s.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: s}, nil }))
	s.server.TLSConfig = options.TLS
	s.server.AllowInsecureAuth = true
	s.server.ErrorLog = slog.NewLogLogger(slog.DiscardHandler, slog.LevelError)
	go func() { _ = s.server.Serve(listener) }() // Serve returns once Close has closed the listener.
	return s, nil
}

// NewEnvironment returns the SMTP_* settings for this server, in plain text and without credentials.
func (s *SMTPServer) NewEnvironment() map[string]string {
	host, port, _ := net.SplitHostPort(s.listener.Addr().String())
	return map[string]string{"SMTP_HOST": host, "SMTP_PORT": port, "SMTP_TLS": "none", "SMTP_FROM": "Gửi Xa <no-reply@example.com>"}
}

// ListReceived returns every transaction, oldest first.
func (s *SMTPServer) ListReceived() []ReceivedMail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.received)
}

// Close stops the server. It may be called more than once.
func (s *SMTPServer) Close() {
	_ = s.server.Close()
	_ = s.listener.Close() // The server does not know the listener until Serve has started.
}

func (s *SMTPServer) record(received ReceivedMail) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.received = append(s.received, received)
	for _, recipient := range received.Recipients {
		if err := s.Inbox.Send(context.Background(), mail.Message{To: recipient, Subject: received.Subject, Body: received.Body}); err != nil {
			return err
		}
	}
	return nil
}

// smtpSession implements smtp.AuthSession.
type smtpSession struct {
	server          *SMTPServer
	isAuthenticated bool
	recipients      []string
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != s.server.options.Username || password != s.server.options.Password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.server.options.Username != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsRejecting.Load() {
		// Real servers quote the recipient too.
		return &smtp.SMTPError{Code: 451, Message: fmt.Sprintf("<%s>: try again later", recipient)}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	return s.server.record(ReceivedMail{Recipients: s.recipients, Header: message.Header, Subject: subject, Body: string(body)})
}

func (s *smtpSession) Reset() { s.recipients = nil }

func (s *smtpSession) Logout() error { return nil }
