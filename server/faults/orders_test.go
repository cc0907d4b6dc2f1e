//go:build faults

package faults

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// bookWithRetries repeats a booking on alternating servers until one of them acknowledges it.
func (d deployment) bookWithRetries(sender user, input api.OrderInput, firstServerIndex int) (retryCount int, err error) {
	const maxRetryCount = 10
	for ; retryCount <= maxRetryCount; retryCount++ {
		status, err := d.sendRequest(sender, (firstServerIndex+retryCount)%serverCount, http.MethodPost, "/orders", input)
		switch {
		case err != nil:
		case status >= http.StatusMultipleChoices:
			return retryCount, fmt.Errorf("order %s got status %d", input.ID, status)
		default:
			return retryCount, nil
		}
	}
	return retryCount, fmt.Errorf("order %s got no response in %d retries", input.ID, maxRetryCount)
}

func (d deployment) queryIDs(query string) []uuid.UUID {
	d.t.Helper()
	rows, _ := d.Pool.Query(d.t.Context(), query) // CollectRows reports the error.
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	require.NoError(d.t, err)
	return ids
}

func TestKillDuringBookings_KeepsEachOrderOnceWithItsEventAndNotification(t *testing.T) {
	t.Parallel()
	const bookingCount, clientCount, bookingsPerKill = 1000, 16, 250
	d := startDeployment(t)
	d.newStaff()
	sender := d.newSender()
	template := sender[0].NewOrderInput()

	var expectedIDs []uuid.UUID
	var totalRetryCount atomic.Int64
	var clients errgroup.Group
	clients.SetLimit(clientCount)
	for index := range bookingCount {
		input := template
		input.ID = uuid.New()
		expectedIDs = append(expectedIDs, input.ID)
		clients.Go(func() error {
			retryCount, err := d.bookWithRetries(sender, input, index)
			totalRetryCount.Add(int64(retryCount))
			return err
		})
		if index%bookingsPerKill == bookingsPerKill/2 {
			server := d.Servers[index/bookingsPerKill%serverCount]
			server.Stop()
			require.NoError(t, server.Start(t.Context()))
		}
	}

	require.NoError(t, clients.Wait())
	require.Positive(t, totalRetryCount.Load(), "no kill interrupted a booking")
	assert.ElementsMatch(t, expectedIDs, d.queryIDs("SELECT id FROM orders"))
	assert.ElementsMatch(t, expectedIDs, d.queryIDs("SELECT order_id FROM status_events"))
	assert.ElementsMatch(t, expectedIDs, d.queryIDs("SELECT order_id FROM notifications WHERE for_staff"))
	d.waitForPushes(expectedIDs)
}

// racingStatuses is in timeline order. Staff send all but the last, and the sender cancels.
var racingStatuses = []api.OrderStatus{
	api.OrderStatusReviewing, api.OrderStatusPickedUp, api.OrderStatusInTransit, api.OrderStatusCancelled,
}

// raceStatusChanges sends each of racingStatuses to both servers at once, and returns those that were accepted.
func (d deployment) raceStatusChanges(sender, staff user, id uuid.UUID) []api.OrderStatus {
	requestChange := func(serverIndex int, status api.OrderStatus) (int, error) {
		if status == api.OrderStatusCancelled {
			return d.sendRequest(sender, serverIndex, http.MethodPost, "/orders/"+id.String()+"/cancel", nil)
		}
		return d.sendRequest(staff, serverIndex, http.MethodPatch, "/staff/orders/"+id.String(), api.OrderUpdate{Status: status})
	}
	var accepted sync.Map
	var requests sync.WaitGroup
	for serverIndex := range serverCount {
		for _, status := range racingStatuses {
			requests.Go(func() {
				responseStatus, err := requestChange(serverIndex, status)
				assert.NoError(d.t, err)
				assert.Contains(d.t, []int{http.StatusOK, http.StatusConflict}, responseStatus)
				if responseStatus == http.StatusOK {
					accepted.Store(status, true)
				}
			})
		}
	}
	requests.Wait()
	return slices.DeleteFunc(slices.Clone(racingStatuses), func(status api.OrderStatus) bool {
		_, isAccepted := accepted.Load(status)
		return !isAccepted
	})
}

func TestConcurrentStatusChanges_WriteOneEventEachInTimelineOrder(t *testing.T) {
	t.Parallel()
	const orderCount = 100
	d := startDeployment(t)
	sender, staff := d.newSender(), d.newStaff()

	for range orderCount {
		id := sender[0].CreateOrder().ID

		accepted := d.raceStatusChanges(sender, staff, id)

		order := sender[1].GetOrder(id)
		var actual []api.OrderStatus
		for _, event := range order.Events[1:] {
			actual = append(actual, event.Status)
		}
		require.Equal(t, accepted, actual)
		require.Equal(t, accepted[len(accepted)-1], order.Status)
		if order.Status == api.OrderStatusCancelled {
			require.Subset(t, []api.OrderStatus{api.OrderStatusReviewing, api.OrderStatusCancelled}, actual, "cancelled after pickup")
		}
	}
}

func TestStatusChange_ReachesAnAppOnTheOtherServer(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender, staff := d.newSender(), d.newStaff()
	id := sender[0].CreateOrder().ID
	events := openLiveEvents(sender[0])

	staff[1].UpdateOrder(id, api.OrderUpdate{Status: api.OrderStatusCustoms})

	assert.Equal(t, id, testserver.DecodeEvent[api.Notification](events.WaitForEvent("notification")).OrderID)
}

func openLiveEvents(client *testserver.Client) *testserver.Stream {
	events := client.OpenStream(http.MethodGet, "/events", nil)
	events.WaitForEvent("ready")
	return events
}
