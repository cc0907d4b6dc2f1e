package push_test

import (
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/push"
)

const iosTopic = "vn.example.app"

func startGateway(t *testing.T) (*fake.GorushServer, push.Sender) {
	t.Helper()
	gateway := &fake.GorushServer{}
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	sender, err := push.NewSender(push.Config{GatewayURL: server.URL + "/", IOSTopic: iosTopic})
	require.NoError(t, err)
	return gateway, sender
}

// buildMessages returns iOS messages whose tokens are their indexes.
func buildMessages(count int) []push.Message {
	messages := make([]push.Message, count)
	for index := range messages {
		messages[index] = push.Message{Token: strconv.Itoa(index), Platform: api.PushPlatformIos, Title: "Đã giao", Body: "Cảm ơn"}
	}
	return messages
}

func TestSend_CarriesTheTextAndTheOrder(t *testing.T) {
	t.Parallel()
	gateway, sender := startGateway(t)
	expected := push.Message{Token: "a", Platform: api.PushPlatformIos, Title: "Đơn mới", Body: "Nhật Bản", OrderID: uuid.New(), ForStaff: true}

	_, err := sender.Send(t.Context(), []push.Message{expected})

	require.NoError(t, err)
	entry := gateway.ListDelivered()[0]
	assert.Equal(t, expected, push.Message{
		Token: entry.Tokens[0], Platform: api.PushPlatformIos, Title: entry.Title, Body: entry.Message,
		OrderID: entry.Data.Body.OrderID, ForStaff: entry.Data.Body.ForStaff,
	})
}

func TestSend_SetsTheTopicOnlyForIOS(t *testing.T) {
	t.Parallel()
	gateway, sender := startGateway(t)
	messages := buildMessages(2)
	messages[1].Platform = api.PushPlatformAndroid

	_, err := sender.Send(t.Context(), messages)

	require.NoError(t, err)
	actualTopics := map[int]string{}
	for _, entry := range gateway.ListDelivered() {
		actualTopics[entry.Platform] = entry.Topic
	}
	assert.Equal(t, map[int]string{1: iosTopic, 2: ""}, actualTopics)
}

func TestSend_TruncatesALongBody(t *testing.T) {
	t.Parallel()
	gateway, sender := startGateway(t)
	messages := buildMessages(1)
	messages[0].Body = strings.Repeat("ệ", 1000)

	_, err := sender.Send(t.Context(), messages)

	require.NoError(t, err)
	assert.Equal(t, strings.Repeat("ệ", 399)+"…", gateway.ListDelivered()[0].Message)
}

func TestSend_SplitsMessagesAtTheGatewayLimit(t *testing.T) {
	t.Parallel()
	gateway, sender := startGateway(t)

	_, err := sender.Send(t.Context(), buildMessages(250))

	require.NoError(t, err)
	assert.Len(t, gateway.ListDelivered(), 250)
}

func TestSend_ReturnsUnregisteredTokensOfEveryBatch(t *testing.T) {
	t.Parallel()
	gateway, sender := startGateway(t)
	gateway.FailToken("3", "Unregistered")
	gateway.FailToken("104", "Requested entity was not found.")
	gateway.FailToken("105", "registration-token-not-registered")

	actual, err := sender.Send(t.Context(), buildMessages(150))

	require.NoError(t, err)
	assert.Equal(t, []string{"3", "104", "105"}, actual)
}

func TestSend_KeepsATokenThatFailedForAnotherReason(t *testing.T) {
	t.Parallel()
	gateway, sender := startGateway(t)
	gateway.FailToken("0", "BadDeviceToken")

	unregisteredTokens, err := sender.Send(t.Context(), buildMessages(1))

	require.ErrorIs(t, err, push.ErrRejected)
	assert.Empty(t, unregisteredTokens)
}

func TestSend_ReportsADisabledPlatform(t *testing.T) {
	t.Parallel()
	gateway, sender := startGateway(t)
	gateway.DisableIOS()

	_, err := sender.Send(t.Context(), buildMessages(1))

	assert.ErrorContains(t, err, "platform is disabled")
}

func TestSend_ReturnsARetryableErrorWhileTheGatewayIsDown(t *testing.T) {
	t.Parallel()
	gateway, sender := startGateway(t)
	gateway.SetDown(true)

	_, err := sender.Send(t.Context(), buildMessages(1))

	require.ErrorContains(t, err, "got 503")
	assert.NotErrorIs(t, err, push.ErrRejected)
}

func TestNewSender_TurnsPushOffForNone(t *testing.T) {
	t.Parallel()
	sender, err := push.NewSender(push.Config{GatewayURL: "none"})
	require.NoError(t, err)

	_, err = sender.Send(t.Context(), buildMessages(1))

	assert.NoError(t, err)
}

func TestNewSender_RejectsAURLWithoutAScheme(t *testing.T) {
	t.Parallel()
	_, err := push.NewSender(push.Config{GatewayURL: "gorush:8088"})

	assert.ErrorContains(t, err, "PUSH_GATEWAY_URL")
}
