package tracking_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// shareOrder returns the path of the order's tracking page.
func shareOrder(server *testserver.Server, owner *testserver.Client, order api.Order) string {
	sharedOrder := testserver.Decode[api.Order](owner.Post("/orders/"+order.ID.String()+"/tracking-link", nil))
	return strings.TrimPrefix(sharedOrder.TrackingURL, server.URL)
}

func TestTrackingLink_ShowsProgressWithoutSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.NewSender()
	order := owner.CreateOrder()
	server.NewStaff().UpdateOrder(order.ID, api.OrderUpdate{Status: api.OrderStatusPickedUp, Carrier: new("DHL"), TrackingNumber: new("JD0146")})

	response := server.NewClient().Get(shareOrder(server, owner, order))

	response.RequireSuccess()
	actual := extractText(string(response.Body))
	for _, expected := range []string{order.Code, "Đã lấy hàng", "Dự kiến đến", order.Sender.City, order.Receiver.City, "Nhật Bản", "DHL", "JD0146"} {
		assert.Contains(t, actual, expected)
	}
}

func TestTrackingLink_OmitsPrivateDetails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.NewSender()
	order := owner.CreateOrder()
	server.NewStaff().UpdateOrder(order.ID, api.OrderUpdate{ConfirmedVND: 3_187_000, Note: "Phụ phí đóng gỗ"})

	response := server.NewClient().Get(shareOrder(server, owner, order))

	response.RequireSuccess()
	for _, privateText := range []string{
		order.Sender.ContactName, order.Sender.Line, order.Sender.Phone[1:],
		order.Receiver.ContactName, order.Receiver.Line, order.Receiver.Phone[1:],
		order.ID.String(), order.GoodsDescription, "3187000", "₫", "Phụ phí",
	} {
		assert.NotContains(t, string(response.Body), privateText)
	}
}

func TestTrackingLink_ShowsTheNotFoundPageOnceRevoked(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.NewSender()
	order := owner.CreateOrder()
	path := shareOrder(server, owner, order)
	owner.Delete("/orders/" + order.ID.String() + "/tracking-link").RequireSuccess()

	response := server.NewClient().Get(path)

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, extractText(string(response.Body)), "Không tìm thấy đơn hàng")
}

func TestTrackingLink_AnswersAMalformedTokenWith404(t *testing.T) {
	t.Parallel()
	visitor := testserver.Start(t).NewClient()

	for _, token := range []string{"wrong", "%3Cscript%3E", strings.Repeat("a", 500)} {
		assert.Equal(t, http.StatusNotFound, visitor.Get("/track/"+token).Status, "token %s", token)
	}
}

func TestTrackingLink_SelectsTheLanguage(t *testing.T) {
	t.Parallel()
	visitor := testserver.Start(t).NewClient()

	for _, testCase := range []struct{ acceptLanguage, query, expected string }{
		{"", "", "vi"},
		{"en-AU,en;q=0.9", "", "en"},
		{"en", "?lang=vi", "vi"},
		{"vi", "?lang=en", "en"},
		{"en", "?lang=xx", "en"},
	} {
		visitor.Header.Set("Accept-Language", testCase.acceptLanguage)
		actual := string(visitor.Get("/track/wrong" + testCase.query).Body)
		require.Contains(t, actual, `<html lang="`+testCase.expected+`">`, "%+v", testCase)
	}
}

func TestTrackingLink_SendsHeadersThatPreventTokenLeaks(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.NewSender()

	actual := server.NewClient().Get(shareOrder(server, owner, owner.CreateOrder())).Header

	assert.Contains(t, actual.Get("Content-Security-Policy"), "default-src 'none'")
	assert.Equal(t, "no-referrer", actual.Get("Referrer-Policy"))
	assert.Equal(t, "noindex", actual.Get("X-Robots-Tag"))
}
