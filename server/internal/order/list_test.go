package order_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestListOrders_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second, third := f.sender.CreateOrder(), f.sender.CreateOrder(), f.sender.CreateOrder()

	assert.Equal(t, getCodes(third, second, first), listCodes(f.sender, "/orders", url.Values{"limit": {"2"}}))
}

func TestListOrders_IncludesEveryDetail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.sender.GetOrder(f.createOrderInStatus(api.OrderStatusInTransit).ID)

	assert.Equal(t, []api.Order{expected}, testserver.Decode[api.OrderPage](f.sender.Get("/orders")).Items)
}

func TestListOrders_FiltersByStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createOrderInStatus(api.OrderStatusCustoms)
	f.sender.CreateOrder()

	assert.Equal(t, getCodes(expected), listCodes(f.sender, "/orders", url.Values{"status": {"customs"}}))
}

func TestListOrders_FiltersBySavedAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.sender.CreateOrder(func(input *api.OrderInput) { input.SaveAddress = true })
	f.sender.CreateOrder(func(input *api.OrderInput) { input.Receiver.ContactName = "Kenji" })

	actual := listCodes(f.sender, "/orders", url.Values{"receiver_address_id": {expected.ReceiverAddressID.String()}})

	assert.Equal(t, getCodes(expected), actual)
}

func TestListOrders_DoesNotSearchSenderName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sender.CreateOrder()

	assert.Empty(t, listCodes(f.sender, "/orders", url.Values{"q": {"duyen"}}))
}

// createSearchedOrder books UC-260310-0001, and then an order that no search for it matches.
func createSearchedOrder(f fixture) api.Order {
	f.Clock.Set(time.Date(2026, time.March, 10, 5, 0, 0, 0, time.UTC))
	order := f.sender.CreateOrder(func(input *api.OrderInput) {
		input.Sender.ContactName, input.Sender.Phone = "Lê Thị Hồng", "0912 345 987"
		input.Receiver.ContactName, input.Receiver.Phone = `Trần Đức O'Neil\ 鈴木`, "080-4477-5566"
	})
	f.Clock.Set(time.Date(2026, time.April, 1, 5, 0, 0, 0, time.UTC))
	f.sender.CreateOrder()
	return order
}

var (
	codeAndReceiverQueries = []string{
		"UC-260310-0001", " uc 260310 0001\u200b", "UC-2603", "260310", "0310-0001",
		"duc", "TRẦN ĐỨC", norm.NFD.String("Trần Đức"), "鈴木", `o'neil\`,
		"080-4477-5566", "+81 80 4477 5566", "5566",
	}
	senderQueries    = []string{"thi hong", "091 234 5987", "+84912345987"}
	unmatchedQueries = []string{"%", "_", `\%`, "' OR 1=1 --", "a & !b:*", "UC-2602", "UC-99", "tran duy"}
)

func assertSearchResults(t *testing.T, client *testserver.Client, path string, queries []string, expected ...api.Order) {
	t.Helper()
	for _, query := range queries {
		assert.Equal(t, getCodes(expected...), listCodes(client, path, url.Values{"q": {query}}), "q=%q", query)
	}
}

func TestListOrders_SearchesCodeAndReceiver(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := createSearchedOrder(f)

	assertSearchResults(t, f.sender, "/orders", codeAndReceiverQueries, expected)
	assertSearchResults(t, f.sender, "/orders", unmatchedQueries)
}

func TestListStaffOrders_SearchesCodeReceiverAndSender(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := createSearchedOrder(f)

	assertSearchResults(t, f.staff, "/staff/orders", codeAndReceiverQueries, expected)
	assertSearchResults(t, f.staff, "/staff/orders", senderQueries, expected)
	assertSearchResults(t, f.staff, "/staff/orders", unmatchedQueries)
}

func TestListStaffOrders_FindsOrderOlderThanSearchWindow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := createSearchedOrder(f)
	_, err := f.Pool.Exec(t.Context(), `
		INSERT INTO orders (id, code, user_id, request_hash, status, quote_id, mode, weight_kg, packages, chargeable_kg,
			transit_min, transit_max, estimated_vnd, sender, receiver, goods_description, search_text, created_at)
		SELECT gen_random_uuid(), number, user_id, '', status, quote_id, mode, 1, 1, 1, 1, 1, 1, '{}', '{}', '', 'x',
			created_at + number * interval '1 second'
		FROM orders, generate_series(1, 15000) AS number WHERE id = $1`, expected.ID)
	require.NoError(t, err)

	assertSearchResults(t, f.staff, "/staff/orders", senderQueries, expected)
	assert.Equal(t, getCodes(expected), listCodes(f.staff, "/staff/orders", url.Values{"q": {"duc"}, "status": {"submitted"}}))
}

func TestListStaffOrders_PagesSearchResultsNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second, third := f.sender.CreateOrder(), f.createOrderInStatus(api.OrderStatusDelivered), f.sender.CreateOrder()

	assert.Equal(t, getCodes(third, second, first), listCodes(f.staff, "/staff/orders", url.Values{"q": {"佐藤"}, "limit": {"1"}}))
	assert.Equal(t, getCodes(second), listCodes(f.staff, "/staff/orders", url.Values{"q": {"佐藤"}, "status": {"delivered"}}))
}

func TestListStaffOrders_PutsLongestWaitingFirstAtEveryPageSize(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	delivered, olderSubmitted := f.createOrderInStatus(api.OrderStatusDelivered), f.sender.CreateOrder()
	reviewing, newerSubmitted := f.createOrderInStatus(api.OrderStatusReviewing), f.sender.CreateOrder()
	cancelled := f.createOrderInStatus(api.OrderStatusCancelled)
	expected := getCodes(olderSubmitted, newerSubmitted, cancelled, reviewing, delivered)

	for _, limit := range []string{"1", "2", "3", "5"} {
		assert.Equal(t, expected, listCodes(f.staff, "/staff/orders", url.Values{"limit": {limit}}), "limit=%s", limit)
	}
}

func TestListStaffOrders_FiltersByStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submitted, customs := f.sender.CreateOrder(), f.createOrderInStatus(api.OrderStatusCustoms)

	assert.Equal(t, getCodes(submitted), listCodes(f.staff, "/staff/orders", url.Values{"status": {"submitted"}}))
	assert.Equal(t, getCodes(customs), listCodes(f.staff, "/staff/orders", url.Values{"status": {"customs"}}))
}

func TestListStaffOrders_RejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	newFixture(t).staff.Get("/staff/orders?cursor=x").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}

func getNonzeroCounts(f fixture) map[api.OrderStatus]int {
	counts := map[api.OrderStatus]int{}
	for _, item := range testserver.Decode[api.OrderCountList](f.staff.Get("/staff/order-counts")).Items {
		if item.Count != 0 {
			counts[item.Status] = item.Count
		}
	}
	return counts
}

func TestCountStaffOrders_FollowsConcurrentChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	runConcurrently(12, func(index int) testserver.Response {
		statuses := []api.OrderStatus{api.OrderStatusSubmitted, api.OrderStatusCustoms, api.OrderStatusCustoms}
		return f.patchOrder(f.sender.CreateOrder().ID, api.OrderUpdate{Status: statuses[index%3]})
	})

	assert.Equal(t, map[api.OrderStatus]int{api.OrderStatusSubmitted: 4, api.OrderStatusCustoms: 8}, getNonzeroCounts(f))
}

func TestCountStaffOrders_ExcludesOrdersOfDeletedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createOrderInStatus(api.OrderStatusDelivered)
	f.NewSender().CreateOrder()

	_, err := f.Pool.Exec(t.Context(), "DELETE FROM users WHERE id = $1", f.sender.User.ID)

	require.NoError(t, err)
	assert.Equal(t, map[api.OrderStatus]int{api.OrderStatusSubmitted: 1}, getNonzeroCounts(f))
}
