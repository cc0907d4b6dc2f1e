package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func openEvents(t *testing.T, client *testserver.Client) *testserver.Stream {
	t.Helper()
	stream := client.OpenStream(http.MethodGet, "/events", nil)
	firstEvent, _ := stream.ReadEvent()
	require.Equal(t, "ready", firstEvent.Name)
	return stream
}

func TestEvents_ReportAnOrderToItsOwnerAndToStaff(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.NewSender()
	streams := []*testserver.Stream{openEvents(t, owner), openEvents(t, server.NewStaff())}

	expected := api.OrderChange{OrderID: owner.CreateOrder().ID}

	for _, stream := range streams {
		assert.Equal(t, expected, testserver.DecodeEvent[api.OrderChange](stream.WaitForEvent("order")))
	}
}

func TestEvents_CarryTheNewInboxEntry(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	stream := openEvents(t, f.owner)

	f.addNote("Đã cân hàng")

	assert.Equal(t, getInbox(f.owner).Items[0], testserver.DecodeEvent[api.Notification](stream.WaitForEvent("notification")))
}

func TestEvents_OmitTheOrdersOfOtherSenders(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	otherSender := f.NewSender()
	stream := openEvents(t, otherSender)
	f.addNote("Đã cân hàng")

	expected := api.OrderChange{OrderID: otherSender.CreateOrder().ID}

	firstEvent, _ := stream.ReadEvent()
	assert.Equal(t, expected, testserver.DecodeEvent[api.OrderChange](firstEvent))
}

func TestCloseRevokedStreams_EndsOnlyTheSignedOutSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signedOutSender, activeSender := server.NewSender(), server.NewSender()
	signedOutStream, activeStream := openEvents(t, signedOutSender), openEvents(t, activeSender)
	signedOutSender.Post("/auth/sign-out", nil).RequireSuccess()

	require.NoError(t, server.Services.Notifications.CloseRevokedStreams(t.Context()))

	assert.Empty(t, signedOutStream.ReadAll())
	activeSender.CreateOrder()
	activeStream.WaitForEvent("order")
}

func TestCloseRevokedStreams_EndsTheStreamOfAFormerConsultant(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	stream := openEvents(t, server.NewStaff())
	_, err := server.Pool.Exec(t.Context(), "UPDATE users SET role = 'sender'")
	require.NoError(t, err)

	require.NoError(t, server.Services.Notifications.CloseRevokedStreams(t.Context()))

	assert.Empty(t, stream.ReadAll())
}
