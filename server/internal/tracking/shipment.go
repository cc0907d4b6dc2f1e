package tracking

import (
	"fmt"
	"time"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
	orders "guixa/server/internal/order"
)

// shipment is everything that the template can read, so a private field of an order cannot reach the page.
type shipment struct {
	Code                    string
	Status                  api.OrderStatus
	StatusName, Headline    string
	Origin, Destination     location
	Mode                    api.Mode
	ModeName                string
	PackageCount            int
	Carrier, TrackingNumber string
	Milestones              []milestone
}

type location struct {
	City, CountryCode, CountryName string
}

// milestone is a status that the order has reached or, when Time is empty, has yet to reach.
type milestone struct {
	Status     api.OrderStatus
	Name, Time string
}

func buildShipment(order api.Order, language api.Language) *shipment {
	return &shipment{
		Code:           order.Code,
		Status:         order.Status,
		StatusName:     locale.GetStatusName(order.Status, language),
		Headline:       buildHeadline(order, language),
		Origin:         buildLocation(order.Sender, language),
		Destination:    buildLocation(order.Receiver, language),
		Mode:           order.Mode,
		ModeName:       locale.GetModeName(order.Mode, language),
		PackageCount:   order.Packages,
		Carrier:        order.Carrier,
		TrackingNumber: order.TrackingNumber,
		Milestones:     buildMilestones(order, language),
	}
}

func buildLocation(address api.Address, language api.Language) location {
	return location{City: address.City, CountryCode: address.CountryCode, CountryName: locale.GetCountryName(address.CountryCode, language)}
}

func buildHeadline(order api.Order, language api.Language) string {
	pageLabels := getLabels(language)
	if deliveredAt, isDelivered := findFirstEventTime(order, api.OrderStatusDelivered); isDelivered && order.Status == api.OrderStatusDelivered {
		return fmt.Sprintf(pageLabels.deliveredFormat, deliveredAt.Format(pageLabels.dateLayout))
	}
	if dates := order.ExpectedDelivery; !dates.From.IsZero() && order.Status != api.OrderStatusCancelled {
		return fmt.Sprintf(pageLabels.expectedFormat, formatDateRange(dates.From.Time, dates.To.Time, pageLabels.dateLayout))
	}
	return locale.DescribeStatus(order.Status, language)
}

func formatDateRange(from, to time.Time, layout string) string {
	switch {
	case from.Equal(to):
		return to.Format(layout)
	case from.Month() == to.Month():
		return fmt.Sprintf("%d–%s", from.Day(), to.Format(layout))
	default:
		return from.Format(layout) + " – " + to.Format(layout)
	}
}

// buildMilestones omits the statuses that staff skipped, and those that a cancelled order will never reach.
func buildMilestones(order api.Order, language api.Language) []milestone {
	var milestones []milestone
	isUpcoming := false
	for _, status := range orders.Statuses {
		entry := milestone{Status: status, Name: locale.GetStatusName(status, language)}
		if reachedAt, isReached := findFirstEventTime(order, status); isReached {
			entry.Time = reachedAt.Format(getLabels(language).timeLayout)
			milestones = append(milestones, entry)
		} else if isUpcoming && status != api.OrderStatusCancelled {
			milestones = append(milestones, entry)
		}
		isUpcoming = isUpcoming || status == order.Status
	}
	return milestones
}

// findFirstEventTime ignores later events with the same status, which record a price or a note.
func findFirstEventTime(order api.Order, status api.OrderStatus) (at time.Time, isFound bool) {
	for _, event := range order.Events {
		if event.Status == status {
			return event.At.In(locale.OriginZone), true
		}
	}
	return time.Time{}, false
}
