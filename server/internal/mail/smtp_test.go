package mail_test

import (
	"encoding/pem"
	"maps"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/config"
	"guixa/server/internal/mail"
)

type settings = map[string]string

var message = mail.Message{To: "lan@example.com", Subject: "Mã xác nhận", Body: "Chào Đặng Mỹ Duyên\r\n.\r\n012345\r\n"}

func startServer(t *testing.T, options fake.SMTPOptions) *fake.SMTPServer {
	t.Helper()
	server, err := fake.StartSMTPServer(options)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

// startTLSServer uses httptest's certificate for 127.0.0.1, and returns its file.
func startTLSServer(t *testing.T, options fake.SMTPOptions) (server *fake.SMTPServer, certificatePath string) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	certificatePath = filepath.Join(t.TempDir(), "ca.pem")
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})
	require.NoError(t, os.WriteFile(certificatePath, certificate, 0o600))
	options.TLS = certificateSource.TLS
	return startServer(t, options), certificatePath
}

// parseConfig applies overrides to the server's settings. An empty value selects the default.
func parseConfig(t *testing.T, server *fake.SMTPServer, overrides settings) mail.Config {
	t.Helper()
	environment := server.NewEnvironment()
	maps.Copy(environment, overrides)
	parsed, err := config.Parse[mail.Config](environment)
	require.NoError(t, err)
	return parsed
}

func sendMail(t *testing.T, server *fake.SMTPServer, overrides settings, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(parseConfig(t, server, overrides))
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestSend_DeliversVietnameseTextIntact(t *testing.T) {
	t.Parallel()
	server := startServer(t, fake.SMTPOptions{})

	require.NoError(t, sendMail(t, server, nil, message))

	actual := server.ListReceived()[0]
	assert.Equal(t, []string{message.To}, actual.Recipients)
	assert.Equal(t, message.Subject, actual.Subject)
	assert.Equal(t, message.Body, actual.Body)
	from, err := actual.Header.AddressList("From")
	require.NoError(t, err)
	assert.Equal(t, []*netmail.Address{{Name: "Gửi Xa", Address: "no-reply@example.com"}}, from)
}

func TestSend_AuthenticatesOverTLS(t *testing.T) {
	t.Parallel()
	for _, mode := range []string{"starttls", "implicit"} {
		t.Run(mode, func(t *testing.T) {
			server, certificatePath := startTLSServer(t, fake.SMTPOptions{IsImplicitTLS: mode == "implicit", Username: "guixa", Password: "secret"})
			overrides := settings{"SMTP_TLS": mode, "SMTP_CA_FILE": certificatePath, "SMTP_USERNAME": "guixa", "SMTP_PASSWORD": "secret"}

			require.NoError(t, sendMail(t, server, overrides, message))

			assert.Equal(t, []fake.SentMail{{Subject: message.Subject, Code: "012345"}}, server.Inbox.ListSent(message.To))
		})
	}
}

func TestSend_ReportsWrongPassword(t *testing.T) {
	t.Parallel()
	server, certificatePath := startTLSServer(t, fake.SMTPOptions{Username: "guixa", Password: "secret"})
	overrides := settings{"SMTP_TLS": "starttls", "SMTP_CA_FILE": certificatePath, "SMTP_USERNAME": "guixa", "SMTP_PASSWORD": "wrong"}

	assert.ErrorContains(t, sendMail(t, server, overrides, message), "535")
}

func TestSend_RequiresTLSByDefault(t *testing.T) {
	t.Parallel()
	server := startServer(t, fake.SMTPOptions{})

	assert.ErrorContains(t, sendMail(t, server, settings{"SMTP_TLS": ""}, message), "STARTTLS")
	assert.Empty(t, server.ListReceived())
}

func TestSend_RejectsUntrustedCertificate(t *testing.T) {
	t.Parallel()
	server, _ := startTLSServer(t, fake.SMTPOptions{})

	assert.ErrorContains(t, sendMail(t, server, settings{"SMTP_TLS": "starttls"}, message), "certificate")
}

func TestSend_WithholdsPasswordWithoutTLS(t *testing.T) {
	t.Parallel()
	server := startServer(t, fake.SMTPOptions{Username: "guixa", Password: "secret"})

	assert.Error(t, sendMail(t, server, settings{"SMTP_USERNAME": "guixa", "SMTP_PASSWORD": "secret"}, message))
	assert.Empty(t, server.ListReceived())
}

func TestSend_KeepsLineBreakInsideSubject(t *testing.T) {
	t.Parallel()
	server := startServer(t, fake.SMTPOptions{})
	const subject = "Code\r\nBcc: other@example.com"

	require.NoError(t, sendMail(t, server, nil, mail.Message{To: message.To, Subject: subject, Body: message.Body}))

	actual := server.ListReceived()[0]
	assert.Equal(t, subject, actual.Subject)
	assert.Empty(t, actual.Header.Get("Bcc"))
	assert.Equal(t, []string{message.To}, actual.Recipients)
}

func TestSend_RejectsRecipientWithExtraHeaderOrAddress(t *testing.T) {
	t.Parallel()
	server := startServer(t, fake.SMTPOptions{})

	for _, recipient := range []string{"lan@example.com\r\nBcc: other@example.com", "lan@example.com, other@example.com"} {
		assert.ErrorContains(t, sendMail(t, server, nil, mail.Message{To: recipient}), "not a single e-mail address")
	}
	assert.Empty(t, server.ListReceived())
}

func TestSend_OmitsRecipientFromError(t *testing.T) {
	t.Parallel()
	server := startServer(t, fake.SMTPOptions{})
	server.IsRejecting.Store(true)

	err := sendMail(t, server, nil, message)

	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), message.To)
}

func TestSend_TimesOutWithoutGreeting(t *testing.T) {
	t.Parallel()
	stalledListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer stalledListener.Close()
	_, port, _ := net.SplitHostPort(stalledListener.Addr().String())

	err = sendMail(t, startServer(t, fake.SMTPOptions{}), settings{"SMTP_PORT": port, "SMTP_TIMEOUT": "50ms"}, message)

	assert.ErrorContains(t, err, "timeout")
}

func TestNewSMTPSender_NamesInvalidSetting(t *testing.T) {
	t.Parallel()
	server := startServer(t, fake.SMTPOptions{})

	for name, value := range (settings{
		"SMTP_FROM": "Gửi Xa", "SMTP_TLS": "yes", "SMTP_PORT": "70000", "SMTP_USERNAME": "guixa", "SMTP_CA_FILE": "smtp_test.go",
	}) {
		_, err := mail.NewSMTPSender(parseConfig(t, server, settings{name: value}))
		assert.ErrorContains(t, err, name)
	}
}
