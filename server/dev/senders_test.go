package main

import (
	"log/slog"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/application"
	"guixa/server/internal/mail"
	"guixa/server/internal/push"
)

func TestUseConfiguredSenders_KeepsTheFakesByDefault(t *testing.T) {
	expected := application.Adapters{Mail: fake.NewMailSender(slog.Default()), Push: fake.NewPushSender(slog.Default())}
	actual := expected

	require.NoError(t, useConfiguredSenders(&actual, fake.NewEnvironment()))

	assert.Same(t, expected.Mail, actual.Mail)
	assert.Same(t, expected.Push, actual.Push)
}

func TestUseConfiguredSenders_SendsMailToSMTPHost(t *testing.T) {
	smtpServer, err := fake.StartSMTPServer(fake.SMTPOptions{})
	require.NoError(t, err)
	defer smtpServer.Close()
	var adapters application.Adapters
	require.NoError(t, useConfiguredSenders(&adapters, smtpServer.NewEnvironment()))

	require.NoError(t, adapters.Mail.Send(t.Context(), mail.Message{To: "lan@example.com", Subject: "Mã", Body: "012345"}))

	assert.Len(t, smtpServer.ListReceived(), 1)
}

func TestUseConfiguredSenders_SendsPushesToPushGatewayURL(t *testing.T) {
	gateway := &fake.GorushServer{}
	gatewayServer := httptest.NewServer(gateway)
	defer gatewayServer.Close()
	var adapters application.Adapters
	require.NoError(t, useConfiguredSenders(&adapters, map[string]string{"PUSH_GATEWAY_URL": gatewayServer.URL}))

	_, err := adapters.Push.Send(t.Context(), []push.Message{{Token: "a", Title: "Đơn mới"}})

	require.NoError(t, err)
	assert.Len(t, gateway.ListDelivered(), 1)
}
