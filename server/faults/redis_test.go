//go:build faults

package faults

import (
	"net/http"
	"slices"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestRedisRestartWithoutData_AcceptsBookingsAndDeliversEveryPush(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.newStaff()
	sender := d.newSender()
	// The gateway refuses the first pushes, so that their tasks are in Redis when it loses its data.
	d.Gorush.SetDown(true)
	idsBefore := sender.createOrders()
	testserver.WaitUntil(t, "a push was refused", func() bool { return d.Gorush.CountRefusedRequests() > 0 })

	d.Redis.Stop()
	d.Gorush.SetDown(false)
	idsDuring := sender.createOrders()
	require.NoError(t, d.Redis.Start(t.Context()))
	idsAfter := sender.createOrders()

	d.waitForPushes(slices.Concat(idsBefore, idsDuring, idsAfter))
}

func TestRedisStall_AcceptsBookingsAndDeliversEveryPush(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.newStaff()
	sender := d.newSender()

	require.NoError(t, d.Redis.SendSignal(syscall.SIGSTOP))
	ids := sender.createOrders()
	require.NoError(t, d.Redis.SendSignal(syscall.SIGCONT))

	d.waitForPushes(ids)
}

func TestRedisRestart_ClosesLiveStreamsAndServesNewOnes(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender := d.newSender()
	interrupted := openLiveEvents(sender[0])

	d.Redis.Stop()
	interrupted.ReadAll()
	require.NoError(t, d.Redis.Start(t.Context()))

	events := openLiveEvents(sender[0])
	openLiveEvents(sender[1]) // The other server has reconnected too.
	sender[1].CreateOrder()
	events.WaitForEvent("order")
}

func TestRedisOutage_RefusesSignInsRatherThanDisablingTheirLimit(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	credentials := api.Credentials{Email: d.newSender()[0].User.Email, Password: testserver.Password}

	d.Redis.Stop()

	d.assertStatus(http.StatusServiceUnavailable, d.newAnonymousUser(), http.MethodPost, "/auth/sign-in", credentials)
}
