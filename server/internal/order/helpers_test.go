package order_test

import (
	"net/url"
	"sync"
	"testing"

	"github.com/google/uuid"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// fixture is a server with one sender and one consultant.
type fixture struct {
	*testserver.Server
	sender, staff *testserver.Client
}

func newFixture(t testing.TB) fixture {
	t.Helper()
	server := testserver.Start(t)
	return fixture{Server: server, sender: server.NewSender(), staff: server.NewStaff()}
}

func (f fixture) createOrderInStatus(status api.OrderStatus) api.Order {
	return f.staff.UpdateOrder(f.sender.CreateOrder().ID, api.OrderUpdate{Status: status, Note: "Đã cập nhật"})
}

func (f fixture) patchOrder(id uuid.UUID, update api.OrderUpdate) testserver.Response {
	return f.staff.Patch("/staff/orders/"+id.String(), update)
}

func (f fixture) cancelOrder(id uuid.UUID) testserver.Response {
	return f.sender.Post("/orders/"+id.String()+"/cancel", nil)
}

func listNotifications(client *testserver.Client) []api.Notification {
	return testserver.Decode[api.NotificationPage](client.Get("/notifications")).Items
}

// listCodes returns the order codes of every page, following the cursors.
func listCodes(client *testserver.Client, path string, query url.Values) []string {
	codes := []string{}
	for {
		page := testserver.Decode[api.OrderPage](client.Get(path + "?" + query.Encode()))
		codes = append(codes, getCodes(page.Items...)...)
		if page.NextCursor == "" {
			return codes
		}
		query.Set("cursor", page.NextCursor)
	}
}

func getCodes(orders ...api.Order) []string {
	codes := make([]string, len(orders))
	for index, order := range orders {
		codes[index] = order.Code
	}
	return codes
}

func getEventStatuses(order api.Order) []api.OrderStatus {
	statuses := make([]api.OrderStatus, len(order.Events))
	for index, event := range order.Events {
		statuses[index] = event.Status
	}
	return statuses
}

// runConcurrently calls request with each index at once, and returns the responses by index.
func runConcurrently(requestCount int, request func(index int) testserver.Response) []testserver.Response {
	responses := make([]testserver.Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = request(index) })
	}
	group.Wait()
	return responses
}
