package tracking

import "guixa/server/internal/api"

// labels are the page's fixed words in one language.
type labels struct {
	Title, Milestones, TimeZone, Service, Packages, Carrier, TrackingNumber string
	Footer, NotFoundTitle, NotFoundMessage                                  string

	// The format strings of the headline take dates.
	expectedFormat, deliveredFormat string
	// Layouts are those of the time package.
	dateLayout, timeLayout string
}

var vietnameseLabels = labels{
	Title:           "Theo dõi đơn hàng",
	Milestones:      "Hành trình",
	TimeZone:        "Giờ Việt Nam",
	Service:         "Dịch vụ",
	Packages:        "Số kiện",
	Carrier:         "Hãng vận chuyển",
	TrackingNumber:  "Mã vận đơn",
	Footer:          "Nếu cần hỏi thêm, hãy liên hệ người gửi.",
	NotFoundTitle:   "Không tìm thấy đơn hàng",
	NotFoundMessage: "Liên kết này chưa đúng hoặc đã bị thu hồi. Hãy nhờ người gửi chia sẻ lại.",
	expectedFormat:  "Dự kiến đến %s",
	deliveredFormat: "Giao ngày %s",
	dateLayout:      "2\u00a0thg\u00a01",
	timeLayout:      "02/01 15:04",
}

var englishLabels = labels{
	Title:           "Track your parcel",
	Milestones:      "Timeline",
	TimeZone:        "Vietnam time (GMT+7)",
	Service:         "Service",
	Packages:        "Packages",
	Carrier:         "Carrier",
	TrackingNumber:  "Tracking number",
	Footer:          "Any questions? Contact the sender.",
	NotFoundTitle:   "We can’t find this parcel",
	NotFoundMessage: "This link is incomplete or no longer shared. Ask the sender for a new one.",
	expectedFormat:  "Expected %s",
	deliveredFormat: "Arrived on %s",
	dateLayout:      "2\u00a0Jan",
	timeLayout:      "2 Jan, 15:04",
}

func getLabels(language api.Language) labels {
	if language == api.LanguageEn {
		return englishLabels
	}
	return vietnameseLabels
}
