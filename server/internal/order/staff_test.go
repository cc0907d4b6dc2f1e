package order_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestGetStaffOrder_ShowsCustomerAndNextStatuses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	order := f.createOrderInStatus(api.OrderStatusCustoms)

	actual := testserver.Decode[api.Order](f.staff.Get("/staff/orders/" + order.ID.String()))

	assert.Equal(t, api.StaffOrderDetails{
		Customer:     api.Customer{Email: f.sender.User.Email},
		NextStatuses: []api.OrderStatus{api.OrderStatusDelivered, api.OrderStatusCancelled},
	}, actual.StaffDetails)
}

func TestUpdateStaffOrder_RecordsOneEventAndNotifiesOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.sender.CreateOrder().ID

	updated := f.staff.UpdateOrder(id, api.OrderUpdate{Status: api.OrderStatusConfirmed, ConfirmedVND: 1_520_000, Note: " Cân lại 5,6 kg "})

	actual := f.sender.GetOrder(id)
	require.Len(t, actual.Events, 2)
	expectedEvent := api.StatusEvent{Status: api.OrderStatusConfirmed, ConfirmedVND: 1_520_000, Note: "Cân lại 5,6 kg", At: actual.Events[1].At}
	assert.Equal(t, expectedEvent, actual.Events[1])
	assert.Len(t, listNotifications(f.sender), 1)
	updated.StaffDetails = api.StaffOrderDetails{}
	assert.Equal(t, updated, actual)
}

func TestUpdateStaffOrder_PriceOrNoteAloneIsEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.sender.CreateOrder().ID

	f.staff.UpdateOrder(id, api.OrderUpdate{ConfirmedVND: 1_520_000})
	f.staff.UpdateOrder(id, api.OrderUpdate{Note: "Vui lòng bổ sung hoá đơn"})

	actual := f.sender.GetOrder(id)
	assert.Equal(t, []api.OrderStatus{"submitted", "submitted", "submitted"}, getEventStatuses(actual))
	assert.Equal(t, 1_520_000, actual.ConfirmedVND)
	assert.Len(t, listNotifications(f.sender), 2)
}

func TestUpdateStaffOrder_RepeatWritesNoSecondEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, update := range []api.OrderUpdate{
		{Status: api.OrderStatusReviewing},
		{ConfirmedVND: 1_520_000},
		{Note: "Đang kiểm tra"},
		{Status: api.OrderStatusCancelled, Note: "Hàng cấm"},
	} {
		id := f.sender.CreateOrder().ID

		for _, response := range runConcurrently(3, func(int) testserver.Response { return f.patchOrder(id, update) }) {
			assert.Len(t, testserver.Decode[api.Order](response).Events, 2, "update %+v", update)
		}
	}
	assert.Len(t, listNotifications(f.sender), 4)
}

func TestUpdateStaffOrder_EmptyUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createOrderInStatus(api.OrderStatusConfirmed)

	assert.Equal(t, expected, f.staff.UpdateOrder(expected.ID, api.OrderUpdate{Note: " "}))
}

func TestUpdateStaffOrder_RejectsBackwardStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.createOrderInStatus(api.OrderStatusInTransit).ID

	response := f.patchOrder(id, api.OrderUpdate{Status: api.OrderStatusConfirmed, ConfirmedVND: 1000})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeStatusChangeRefused)
	assert.Zero(t, f.sender.GetOrder(id).ConfirmedVND)
}

func TestUpdateStaffOrder_RequiresNoteToCancel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.patchOrder(f.sender.CreateOrder().ID, api.OrderUpdate{Status: api.OrderStatusCancelled, Note: "\u200b "})

	response.RequireFieldError("note", api.FieldErrorCodeRequired)
}

func TestUpdateStaffOrder_RejectsStatusOrPriceOfCancelledOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.createOrderInStatus(api.OrderStatusCancelled).ID

	for _, update := range []api.OrderUpdate{
		{Status: api.OrderStatusDelivered},
		{Status: api.OrderStatusCancelled, Note: "Lý do khác"},
		{ConfirmedVND: 1000},
	} {
		f.patchOrder(id, update).RequireProblem(http.StatusConflict, api.ErrorCodeStatusChangeRefused)
	}
}

func TestUpdateStaffOrder_RejectsUnknownOrder(t *testing.T) {
	t.Parallel()
	newFixture(t).patchOrder(uuid.New(), api.OrderUpdate{Note: "x"}).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUpdateStaffOrder_ChangesCarrierWithoutEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.sender.CreateOrder().ID

	f.staff.UpdateOrder(id, api.OrderUpdate{Carrier: new(" DHL "), TrackingNumber: new("1234567890")})
	f.staff.UpdateOrder(id, api.OrderUpdate{TrackingNumber: new("")})

	actual := f.sender.GetOrder(id)
	assert.Equal(t, "DHL", actual.Carrier)
	assert.Empty(t, actual.TrackingNumber)
	assert.Len(t, actual.Events, 1)
}

func TestUpdateStaffOrder_ConcurrentChangesNeverMoveBackwards(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.sender.CreateOrder().ID
	statuses := []api.OrderStatus{"submitted", "reviewing", "confirmed", "picked_up", "in_transit", "customs", "delivered"}

	runConcurrently(2*len(statuses), func(index int) testserver.Response {
		return f.patchOrder(id, api.OrderUpdate{Status: statuses[index%len(statuses)]})
	})

	actual := f.sender.GetOrder(id)
	var statusIndexes []int
	for _, status := range getEventStatuses(actual) {
		statusIndexes = append(statusIndexes, slices.Index(statuses, status))
	}
	assert.IsIncreasing(t, statusIndexes)
	assert.Equal(t, api.OrderStatusDelivered, actual.Status)
}

func TestUpdateStaffOrder_SetsExpectedDeliveryAtPickup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.Set(time.Date(2026, time.March, 9, 5, 0, 0, 0, time.UTC))
	id := f.createOrderInStatus(api.OrderStatusPickedUp).ID

	actual := f.sender.GetOrder(id).ExpectedDelivery

	assert.Equal(t, []string{"2026-03-11", "2026-03-13"}, []string{actual.From.String(), actual.To.String()})
}

func TestOrder_KeepsEventsOfDeletedConsultant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.createOrderInStatus(api.OrderStatusConfirmed).ID

	_, err := f.Pool.Exec(t.Context(), "DELETE FROM users WHERE id = $1", f.staff.User.ID)

	require.NoError(t, err)
	assert.Len(t, f.sender.GetOrder(id).Events, 2)
}
