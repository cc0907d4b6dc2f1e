package order_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestCancelOrder_AddsEventToReviewingOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.createOrderInStatus(api.OrderStatusReviewing).ID

	actual := testserver.Decode[api.Order](f.cancelOrder(id))

	assert.Equal(t, api.OrderStatusCancelled, actual.Status)
	assert.False(t, actual.CanCancel)
	assert.Equal(t, []api.OrderStatus{"submitted", "reviewing", "cancelled"}, getEventStatuses(actual))
	assert.Equal(t, actual, f.sender.GetOrder(id))
}

func TestCancelOrder_RejectsInTransitStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.cancelOrder(f.createOrderInStatus(api.OrderStatusInTransit).ID).RequireProblem(http.StatusConflict, api.ErrorCodeOrderNotCancellable)
}

func TestCancelOrder_RepeatsAlertStaffOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.sender.CreateOrder().ID

	for _, response := range runConcurrently(4, func(int) testserver.Response { return f.cancelOrder(id) }) {
		assert.Len(t, testserver.Decode[api.Order](response).Events, 2)
	}
	assert.Len(t, listNotifications(f.staff), 2, "one for the booking and one for the cancellation")
}

func TestCancelOrder_RaceWithPickupHasOneWinner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 10 {
		id := f.sender.CreateOrder().ID

		responses := runConcurrently(2, func(index int) testserver.Response {
			if index == 0 {
				return f.cancelOrder(id)
			}
			return f.patchOrder(id, api.OrderUpdate{Status: api.OrderStatusPickedUp})
		})

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{responses[0].Status, responses[1].Status})
		assert.Len(t, f.sender.GetOrder(id).Events, 2)
	}
}

func cancelOpenOrders(t *testing.T, f fixture) {
	t.Helper()
	require.NoError(t, pgx.BeginFunc(t.Context(), f.Pool, func(tx pgx.Tx) error {
		_, err := f.Services.Orders.CancelOpenOrders(t.Context(), tx, f.sender.User.ID)
		return err
	}))
}

func TestCancelOpenOrders_CancelsOnlyOpenOrdersOfUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createOrderInStatus(api.OrderStatusInTransit)
	f.createOrderInStatus(api.OrderStatusDelivered)
	f.NewSender().CreateOrder()

	cancelOpenOrders(t, f)

	assert.Equal(t, map[api.OrderStatus]int{"submitted": 1, "delivered": 1, "cancelled": 1}, getNonzeroCounts(f))
}

func TestCancelOpenOrders_AlertsStaffWithCodeAndLastStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	open, delivered := f.createOrderInStatus(api.OrderStatusInTransit), f.createOrderInStatus(api.OrderStatusDelivered)

	cancelOpenOrders(t, f)

	actual := listNotifications(f.staff)[0].Body
	assert.Regexp(t, open.Code+"(?i).*đang vận chuyển", actual)
	assert.NotContains(t, actual, delivered.Code)
}
