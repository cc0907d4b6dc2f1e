// Package locale holds the Vietnamese and English words and formats of text that the server writes.
package locale

import (
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
	"golang.org/x/text/message"

	"guixa/server/internal/api"
)

// OriginZone is Asia/Ho_Chi_Minh, which has no daylight saving time.
var OriginZone = time.FixedZone("Asia/Ho_Chi_Minh", 7*60*60)

// Text is one text in both languages.
type Text struct {
	Vi, En string
}

// In returns the text in lang, and Vietnamese by default.
func (t Text) In(lang api.Language) string {
	if lang == api.LanguageEn {
		return t.En
	}
	return t.Vi
}

var statusNames = map[api.OrderStatus]Text{
	api.OrderStatusSubmitted: {"Đã tạo đơn", "Order placed"},
	api.OrderStatusReviewing: {"Đang duyệt", "In review"},
	api.OrderStatusConfirmed: {"Đã chốt đơn", "Confirmed"},
	api.OrderStatusPickedUp:  {"Đã lấy hàng", "Picked up"},
	api.OrderStatusInTransit: {"Đang vận chuyển", "In transit"},
	api.OrderStatusCustoms:   {"Làm thủ tục hải quan", "In customs"},
	api.OrderStatusDelivered: {"Đã giao", "Delivered"},
	api.OrderStatusCancelled: {"Đã huỷ đơn", "Cancelled"},
}

// GetStatusName returns the name of status as a milestone.
func GetStatusName(status api.OrderStatus, lang api.Language) string {
	return statusNames[status].In(lang)
}

var statusDescriptions = map[api.OrderStatus]Text{
	api.OrderStatusSubmitted: {"Đơn đang chờ tư vấn viên duyệt.", "The order is waiting for a consultant."},
	api.OrderStatusReviewing: {"Tư vấn viên đang duyệt đơn.", "A consultant is reviewing the order."},
	api.OrderStatusConfirmed: {"Đơn đã chốt và đang chờ lấy hàng.", "The order is confirmed and waiting for pickup."},
	api.OrderStatusPickedUp:  {"Hãng vận chuyển đã nhận hàng.", "The carrier has the parcel."},
	api.OrderStatusInTransit: {"Hàng đang trên đường.", "The parcel is on its way."},
	api.OrderStatusCustoms:   {"Hàng đang chờ thông quan.", "The parcel is waiting for customs clearance."},
	api.OrderStatusDelivered: {"Hàng đã đến tay người nhận.", "The parcel has reached the receiver."},
	api.OrderStatusCancelled: {"Đơn này đã bị huỷ.", "This order was cancelled."},
}

// DescribeStatus returns a sentence that explains status to a sender or a receiver.
func DescribeStatus(status api.OrderStatus, lang api.Language) string {
	return statusDescriptions[status].In(lang)
}

var modeNames = map[api.Mode]Text{
	api.ModeAir:     {"Hàng không", "Air freight"},
	api.ModeExpress: {"Chuyển phát", "Express"},
	api.ModeSea:     {"Đường biển", "Sea freight"},
}

// GetModeName returns the name of a shipping service.
func GetModeName(mode api.Mode, lang api.Language) string {
	return modeNames[mode].In(lang)
}

// GetCountryName returns the name for an ISO 3166 alpha-2 code, or the code itself when it is unknown.
func GetCountryName(countryCode string, lang api.Language) string {
	region, err := language.ParseRegion(countryCode)
	if err != nil {
		return countryCode
	}
	return display.Regions(getTag(lang)).Name(region)
}

// FormatVND returns an amount such as "1.250.000 ₫", with a no-break space.
func FormatVND(amount int, lang api.Language) string {
	return message.NewPrinter(getTag(lang)).Sprintf("%d\u00a0₫", amount)
}

func getTag(lang api.Language) language.Tag {
	if lang == api.LanguageEn {
		return language.English
	}
	return language.Vietnamese
}
