package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// Config holds the settings of the SMTP server.
type Config struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// TLS is starttls, implicit (usually on port 465) or none. There is no fallback to plain text.
	TLS string `env:"SMTP_TLS" envDefault:"starttls"`
	// CACertificates, in PEM, replace the system's roots for a server with a private CA.
	CACertificates string `env:"SMTP_CA_FILE,file"`
	// Username is empty for a server that needs no authentication.
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// From is an address with an optional name, as in "Gửi Xa <no-reply@example.com>".
	From    string        `env:"SMTP_FROM,notEmpty"`
	Timeout time.Duration `env:"SMTP_TIMEOUT" envDefault:"8s"`
}

var optionByTLSMode = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"implicit": gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPSender is a Sender that opens one connection for each message.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender checks config without connecting, so that the server also starts while SMTP is down.
func NewSMTPSender(config Config) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an e-mail address, got %q: %w", config.From, err)
	}
	options, err := buildClientOptions(config)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client with SMTP_PORT %d and SMTP_TIMEOUT %s: %w", config.Port, config.Timeout, err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

func buildClientOptions(config Config) ([]gomail.Option, error) {
	tlsOption, isKnownMode := optionByTLSMode[config.TLS]
	if !isKnownMode {
		return nil, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", config.TLS)
	}
	options := []gomail.Option{tlsOption, gomail.WithPort(config.Port), gomail.WithTimeout(config.Timeout)}

	if config.CACertificates != "" {
		roots := x509.NewCertPool()
		if !roots.AppendCertsFromPEM([]byte(config.CACertificates)) {
			return nil, errors.New("SMTP_CA_FILE holds no PEM certificate")
		}
		options = append(options, gomail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: roots, MinVersion: tls.VersionTLS12}))
	}
	if (config.Username == "") != (config.Password == "") {
		return nil, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	if config.Username != "" {
		// Discovery never picks a mechanism that sends the password over an unencrypted connection.
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	return options, nil
}

// Send implements Sender. Its errors are logged, so they omit the recipient and the server's reply, which may quote it.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if outgoing.To(message.To) != nil {
		return errors.New("the recipient is not a single e-mail address")
	}
	outgoing.FromMailAddress(s.from)
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, outgoing)
	if err == nil || outgoing.IsDelivered() { // An error while disconnecting does not undo the delivery.
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP failed while %s, with reply code %d", sendError.Reason, sendError.ErrorCode())
	}
	return fmt.Errorf("connect to SMTP server: %w", err)
}
