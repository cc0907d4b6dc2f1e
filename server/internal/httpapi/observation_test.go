package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// waitForLogLine is needed because a request is logged after its response is sent.
func waitForLogLine(t *testing.T, server *testserver.Server, response testserver.Response) {
	t.Helper()
	requestID := response.Header.Get("X-Request-Id")
	require.NotEmpty(t, requestID)
	testserver.WaitUntil(t, "the request is logged", func() bool { return strings.Contains(server.Logs.String(), requestID) })
}

func TestRequestLog_NamesRouteAndStatusUnderRequestID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.NewClient().Get("/orders")

	waitForLogLine(t, server, response)
	assert.Contains(t, server.Logs.String(), "request_id="+response.Header.Get("X-Request-Id")+` route="GET /orders" status=401`)
}

func TestRequestLog_HoldsNoSecretOrAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender := server.NewSender()
	email, receiver := sender.User.Email, testserver.NewReceiverAddress("JP")
	trackingToken := createTrackingToken(sender)
	code := server.Mail.ListSent(email)[0].Code

	server.NewClient().Post("/auth/sign-in", api.Credentials{Email: email, Password: "a wrong password"})
	sender.Post("/auth/verify", api.CodeInput{Email: email, Code: code})
	sender.Get("/places?q=" + receiver.City)
	waitForLogLine(t, server, sender.Get("/track/"+trackingToken))

	sessionToken := strings.TrimPrefix(sender.Header.Get("Authorization"), "Bearer ")
	assert.NotRegexp(t, `\b`+code+`\b`, server.Logs.String())
	for _, secret := range []string{sessionToken, trackingToken, testserver.Password, "a wrong password", email, receiver.Line, receiver.City} {
		assert.NotContains(t, server.Logs.String(), secret)
	}
}
