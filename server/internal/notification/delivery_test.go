package notification_test

import (
	"context"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/application"
	"guixa/server/internal/push"
	"guixa/server/internal/testserver"
)

func useSender(sender push.Sender) testserver.Option {
	return func(_ map[string]string, adapters *application.Adapters) { adapters.Push = sender }
}

func startWithGateway(t testing.TB) (fixture, *fake.GorushServer) {
	t.Helper()
	gateway := &fake.GorushServer{}
	gatewayServer := httptest.NewServer(gateway)
	t.Cleanup(gatewayServer.Close)
	sender, err := push.NewSender(push.Config{GatewayURL: gatewayServer.URL})
	require.NoError(t, err)
	return startWithOrder(t, useSender(sender)), gateway
}

func (f fixture) countRows(t *testing.T, query string) (rowCount int) {
	assert.NoError(t, f.Pool.QueryRow(t.Context(), query).Scan(&rowCount))
	return rowCount
}

func (f fixture) countPendingPushes(t *testing.T) int {
	return f.countRows(t, "SELECT count(*) FROM notifications WHERE is_push_pending")
}

func (f fixture) waitForEmptyOutbox(t *testing.T) {
	t.Helper()
	testserver.WaitUntil(t, "the outbox is empty", func() bool { return f.countPendingPushes(t) == 0 })
}

func TestPush_ReachesTheOwnersDeviceOnce(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	token := f.owner.RegisterDevice()

	f.addNote("Đã cân hàng")

	f.waitForEmptyOutbox(t)
	actual := f.Push.ListSent(token)
	require.Len(t, actual, 1)
	assert.Equal(t, "Đã cân hàng", actual[0].Body)
	assert.Equal(t, f.order.ID, actual[0].OrderID)
}

func TestPush_IsNotQueuedForAUserWithoutADevice(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	f.Redis.Close()

	f.addNote("Đã cân hàng")

	assert.Zero(t, f.countPendingPushes(t))
}

func TestPush_SkipsAnExpiredSession(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	token := f.owner.RegisterDevice()
	_, err := f.Pool.Exec(t.Context(), "UPDATE sessions SET expires_at = $1 WHERE push_token = $2", f.Clock.Now(), token)
	require.NoError(t, err)

	f.addNote("Đã cân hàng")

	f.waitForEmptyOutbox(t)
	assert.Empty(t, f.Push.ListSent(token))
}

func TestPush_DeletesAnUnregisteredToken(t *testing.T) {
	t.Parallel()
	f, gateway := startWithGateway(t)
	gateway.FailToken(f.owner.RegisterDevice(), "Unregistered")

	f.addNote("Đã cân hàng")

	testserver.WaitUntil(t, "the token is deleted", func() bool { return f.countRows(t, "SELECT count(push_token) FROM sessions") == 0 })
}

func TestPush_IsNotRepeatedWhenAnotherDeviceRejectsIt(t *testing.T) {
	t.Parallel()
	f, gateway := startWithGateway(t)
	f.staff.RegisterDevice()
	gateway.FailToken(f.NewStaff().RegisterDevice(), "BadDeviceToken")

	f.owner.CreateOrder()

	f.waitForEmptyOutbox(t)
	assert.Len(t, gateway.ListDelivered(), 1)
}

func TestPush_IsRetriedWhenTheGatewayReturns(t *testing.T) {
	t.Parallel()
	f, gateway := startWithGateway(t)
	f.owner.RegisterDevice()
	gateway.SetDown(true)
	f.addNote("Đã cân hàng")
	testserver.WaitUntil(t, "the gateway has refused a request", func() bool { return gateway.CountRefusedRequests() > 0 })

	gateway.SetDown(false)

	f.waitForEmptyOutbox(t)
	assert.Len(t, gateway.ListDelivered(), 1)
}

func TestPush_SkipsADeviceThatSignedOutBeforeDelivery(t *testing.T) {
	t.Parallel()
	f, gateway := startWithGateway(t)
	f.staff.RegisterDevice()
	gateway.SetDown(true)
	f.owner.CreateOrder()

	f.staff.Post("/auth/sign-out", nil).RequireSuccess()

	f.waitForEmptyOutbox(t)
	assert.Empty(t, gateway.ListDelivered())
}

func TestEnqueueUndelivered_RecoversAPushThatRedisLost(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	token := f.staff.RegisterDevice()
	f.Redis.Close()
	f.owner.CreateOrder()
	f.Redis.FlushAll()
	require.NoError(t, f.Redis.Restart())
	f.Clock.Advance(time.Minute)

	require.NoError(t, f.Services.Notifications.EnqueueUndelivered(t.Context()))

	f.waitForEmptyOutbox(t)
	assert.Len(t, f.Push.ListSent(token), 1)
}

func TestEnqueueUndelivered_AbandonsAPushAfterADay(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	f.owner.RegisterDevice()
	f.Redis.Close()
	f.addNote("Đã cân hàng")
	f.Clock.Advance(25 * time.Hour)

	require.NoError(t, f.Services.Notifications.EnqueueUndelivered(t.Context()))

	assert.Zero(t, f.countPendingPushes(t))
}

// blockingSender reports the body of each message, and blocks the first until resume is closed.
type blockingSender struct {
	bodies     chan string
	resume     chan struct{}
	hasBlocked atomic.Bool
}

func (s *blockingSender) Send(_ context.Context, messages []push.Message) ([]string, error) {
	for _, message := range messages {
		s.bodies <- message.Body
	}
	if !s.hasBlocked.Swap(true) {
		<-s.resume
	}
	return nil, nil
}

func TestEnqueueUndelivered_DoesNotDuplicateAPushInFlight(t *testing.T) {
	t.Parallel()
	sender := &blockingSender{bodies: make(chan string, 3), resume: make(chan struct{})}
	defer close(sender.resume)
	f := startWithOrder(t, useSender(sender))
	f.owner.RegisterDevice()
	f.addNote("in flight")
	require.Equal(t, "in flight", <-sender.bodies)
	f.Clock.Advance(6 * time.Second)

	require.NoError(t, f.Services.Notifications.EnqueueUndelivered(t.Context()))

	f.addNote("next")
	assert.Equal(t, "next", <-sender.bodies)
}
