package tracking_test

import (
	"html"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/tracking"
)

// createdAt is 09:12 on 8 January in Vietnam.
var createdAt = time.Date(2027, time.January, 8, 2, 12, 0, 0, time.UTC)

// buildOrder returns an order that was submitted and then took one of statuses each day.
func buildOrder(statuses ...api.OrderStatus) api.Order {
	order := api.Order{
		Code: "UC-270108-0042", Mode: api.ModeAir, Packages: 2,
		Sender:   api.Address{City: "TP. Hồ Chí Minh", CountryCode: "VN"},
		Receiver: api.Address{City: "Osaka", CountryCode: "JP"},
	}
	for dayIndex, status := range append([]api.OrderStatus{api.OrderStatusSubmitted}, statuses...) {
		order.Status = status
		order.Events = append(order.Events, api.StatusEvent{Status: status, At: createdAt.AddDate(0, 0, dayIndex)})
	}
	return order
}

func buildDateRange(fromDay, toDay int) api.DateRange {
	return api.DateRange{
		From: types.Date{Time: time.Date(2027, time.January, fromDay, 0, 0, 0, 0, time.UTC)},
		To:   types.Date{Time: time.Date(2027, time.January, toDay, 0, 0, 0, 0, time.UTC)},
	}
}

func renderHTML(t *testing.T, order api.Order, language api.Language) string {
	t.Helper()
	recorder := httptest.NewRecorder()
	require.NoError(t, tracking.NewPage(order, language).VisitGetTrackingPageResponse(recorder))
	return recorder.Body.String()
}

var markupPattern = regexp.MustCompile(`(?s)<head>.*?</head>|<[^>]*>`)

// extractText returns the page's visible words, separated by single spaces.
func extractText(page string) string {
	return strings.Join(strings.Fields(html.UnescapeString(markupPattern.ReplaceAllString(page, " "))), " ")
}

func TestPage_ListsMilestones(t *testing.T) {
	t.Parallel()
	for title, testCase := range map[string]struct {
		order    api.Order
		expected string
	}{
		"omits skipped statuses and lists upcoming ones": {
			buildOrder(api.OrderStatusInTransit), "Order placed 8 Jan, 09:12 In transit 9 Jan, 09:12 In customs Delivered Service",
		},
		"keeps the first time of a repeated status": {
			buildOrder(api.OrderStatusCustoms, api.OrderStatusCustoms), "In customs 9 Jan, 09:12 Delivered Service",
		},
		"ends at the cancellation": {
			buildOrder(api.OrderStatusCancelled), "Order placed 8 Jan, 09:12 Cancelled 9 Jan, 09:12 Service",
		},
	} {
		t.Run(title, func(t *testing.T) {
			t.Parallel()
			assert.Contains(t, extractText(renderHTML(t, testCase.order, api.LanguageEn)), testCase.expected)
		})
	}
}

func TestPage_ShowsTheDeliveryDatesInItsHeadline(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		status   api.OrderStatus
		dates    api.DateRange
		expected string
	}{
		{api.OrderStatusInTransit, buildDateRange(11, 13), "Dự kiến đến 11–13 thg 1"},
		{api.OrderStatusInTransit, buildDateRange(11, 11), "Dự kiến đến 11 thg 1"},
		{api.OrderStatusInTransit, buildDateRange(30, 33), "Dự kiến đến 30 thg 1 – 2 thg 2"},
		{api.OrderStatusReviewing, api.DateRange{}, "Tư vấn viên đang duyệt đơn."},
		{api.OrderStatusDelivered, buildDateRange(11, 13), "Giao ngày 9 thg 1"},
		{api.OrderStatusCancelled, buildDateRange(11, 13), "Đơn này đã bị huỷ."},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			t.Parallel()
			order := buildOrder(testCase.status)
			order.ExpectedDelivery = testCase.dates

			assert.Contains(t, extractText(renderHTML(t, order, api.LanguageVi)), testCase.expected)
		})
	}
}

func TestPage_RendersMarkupAsText(t *testing.T) {
	t.Parallel()
	const markup = `<script>alert(1)</script>"; DROP`
	order := buildOrder()
	order.Sender.City, order.Receiver.City, order.Carrier, order.TrackingNumber = markup, markup, markup, markup

	actual := renderHTML(t, order, api.LanguageVi)

	assert.NotContains(t, actual, "<script")
	assert.Equal(t, 4, strings.Count(extractText(actual), markup))
}
