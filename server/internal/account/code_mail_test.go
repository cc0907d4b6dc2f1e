package account_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/application"
	"guixa/server/internal/config"
	"guixa/server/internal/mail"
	"guixa/server/internal/testserver"
)

// startWithSMTP runs a server that sends its mail through the production sender.
func startWithSMTP(t *testing.T) (*testserver.Server, *fake.SMTPServer) {
	t.Helper()
	smtpServer, err := fake.StartSMTPServer(fake.SMTPOptions{})
	require.NoError(t, err)
	t.Cleanup(smtpServer.Close)
	settings, err := config.Parse[mail.Config](smtpServer.NewEnvironment())
	require.NoError(t, err)
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return testserver.Start(t, func(_ map[string]string, adapters *application.Adapters) { adapters.Mail = sender }), smtpServer
}

func TestRequestCode_MailsOneNumberInClientLanguage(t *testing.T) {
	t.Parallel()
	server, smtpServer := startWithSMTP(t)

	for language, expectedText := range map[string]string{"": "trong 10 phút", "fr": "trong 10 phút", "en-US": "for 10 minutes"} {
		client := server.NewClient()
		client.Header.Set("Accept-Language", language)
		client.Post("/auth/code", api.EmailInput{Email: "lan.150990@example.com"}).RequireSuccess()

		received := smtpServer.ListReceived()
		actual := received[len(received)-1]
		assert.Contains(t, actual.Body, expectedText)
		assert.Len(t, regexp.MustCompile(`\d{6}`).FindAllString(actual.Subject+actual.Body, -1), 1)
	}
}

func TestRequestCode_RejectsAddressWithExtraHeader(t *testing.T) {
	t.Parallel()
	server, smtpServer := startWithSMTP(t)

	server.NewClient().Post("/auth/code", api.EmailInput{Email: email + "\r\nBcc: " + otherEmail}).
		RequireFieldError("email", api.FieldErrorCodeInvalidEmail)

	assert.Empty(t, smtpServer.ListReceived())
}

func TestRequestCode_ReportsMailFailureAndKeepsPreviousCode(t *testing.T) {
	t.Parallel()
	server, smtpServer := startWithSMTP(t)
	client := server.NewClient()
	client.Post("/auth/code", api.EmailInput{Email: email}).RequireSuccess()
	smtpServer.IsRejecting.Store(true)

	client.Post("/auth/code", api.EmailInput{Email: email}).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	verifyCode(client, email, smtpServer.Inbox.ListSent(email)[0].Code).RequireSuccess()
	assert.NotContains(t, server.Logs.String(), email)
}

func TestSignUp_SucceedsWhileSMTPIsDown(t *testing.T) {
	t.Parallel()
	server, smtpServer := startWithSMTP(t)
	smtpServer.Close()

	client := useSession(server, signUp(server, email, testserver.Password))

	assert.False(t, getProfile(client).EmailVerified)
}
