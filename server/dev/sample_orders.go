package main

import (
	"time"

	"guixa/server/internal/api"
)

const (
	day       = 24 * time.Hour
	shopEmail = "shop@example.com"
)

// sampleOrder is an invented order, with the updates that a consultant has made to it.
type sampleOrder struct {
	age         time.Duration
	mode        api.Mode
	weightKg    float64
	packages    int
	goods       string
	declaration api.Declaration
	receiver    api.Address
	steps       []sampleStep
}

type sampleStep struct {
	// delay is the time since the previous step.
	delay  time.Duration
	update api.OrderUpdate
}

var (
	lanAddress  = api.Address{ContactName: "Nguyễn Ngọc Lan", Phone: "0905550172", Line: "48 Lê Văn Sỹ, phường Phú Nhuận", City: "TP. Hồ Chí Minh", CountryCode: "VN"}
	shopAddress = api.Address{ContactName: "Shop Mây Tre", Phone: "0905550188", Line: "15 Hàng Gai, phường Hoàn Kiếm", City: "Hà Nội", CountryCode: "VN"}

	reviewingStep = sampleStep{8 * time.Minute, api.OrderUpdate{Status: api.OrderStatusReviewing}}
	pickedUpStep  = sampleStep{20 * time.Hour, api.OrderUpdate{Status: api.OrderStatusPickedUp}}
	inTransitStep = sampleStep{9 * time.Hour, api.OrderUpdate{
		Status: api.OrderStatusInTransit, Note: "Hàng đã rời sân bay Tân Sơn Nhất.",
		Carrier: new("Sao Việt Cargo"), TrackingNumber: new("SV482915037VN"),
	}}
	customsStep   = sampleStep{3 * day, api.OrderUpdate{Status: api.OrderStatusCustoms}}
	deliveredStep = sampleStep{5 * day, api.OrderUpdate{Status: api.OrderStatusDelivered}}
)

func newConfirmedStep(priceVND int, note string) sampleStep {
	return sampleStep{45 * time.Minute, api.OrderUpdate{Status: api.OrderStatusConfirmed, ConfirmedVND: priceVND, Note: note}}
}

var lanOrders = []sampleOrder{
	{
		age: 14 * day, mode: api.ModeExpress, weightKg: 7.5, packages: 1, goods: "3 áo dài, sách tiếng Việt",
		receiver: api.Address{ContactName: "Lê Thu Hà", Phone: "0491570156", Line: "27 John St", City: "Sydney", Region: "New South Wales", Postcode: "2166", CountryCode: "AU", Lat: -33.868, Lng: 151.207},
		steps:    []sampleStep{reviewingStep, newConfirmedStep(1_918_000, ""), pickedUpStep, inTransitStep, customsStep, deliveredStep},
	},
	{
		age: 7 * day, mode: api.ModeExpress, weightKg: 8, packages: 2, goods: "Áo len, truyện tranh, bánh tráng",
		receiver: api.Address{ContactName: "Đỗ Quốc Bảo", Phone: "03023125042", Line: "Herzbergstraße 128", City: "Berlin", Postcode: "10365", CountryCode: "DE", Lat: 52.524, Lng: 13.411},
		steps:    []sampleStep{reviewingStep, newConfirmedStep(2_720_000, ""), pickedUpStep, inTransitStep, customsStep},
	},
	{
		age: 2 * day, mode: api.ModeAir, weightKg: 14, packages: 3, goods: "4 áo dài, 6 gói cà phê rang",
		declaration: api.Declaration{Purpose: api.DeclarationPurposeGift, Lines: []api.DeclarationLine{
			{Description: "Silk dress (ao dai)", Quantity: 4, UnitValueVND: 650_000, HSCode: "620449"},
			{Description: "Roasted coffee", Quantity: 6, UnitValueVND: 120_000, HSCode: "090121"},
		}},
		receiver: api.Address{ContactName: "Trần Minh Anh", Phone: "09012345678", Line: "2-7-1 Nanba", City: "Osaka", Region: "Osaka", Postcode: "542-0076", CountryCode: "JP", Lat: 34.694, Lng: 135.502},
		steps:    []sampleStep{reviewingStep, newConfirmedStep(3_205_000, "Cân lại tại kho được 14,5 kg."), pickedUpStep, inTransitStep},
	},
	{
		age: 5 * time.Hour, mode: api.ModeAir, weightKg: 2.5, packages: 1, goods: "Cà phê rang, áo thun",
		receiver: api.Address{ContactName: "Kevin Pham", Phone: "4085550142", Line: "1111 Story Rd", Line2: "Apt 4", City: "San Jose", Region: "California", Postcode: "95122", CountryCode: "US", Lat: 37.339, Lng: -121.895},
		steps:    []sampleStep{reviewingStep},
	},
}

var shopOrders = []sampleOrder{
	{
		age: 42 * time.Minute, mode: api.ModeSea, weightKg: 120, packages: 6, goods: "80 giỏ mây, 40 nón lá",
		receiver: api.Address{ContactName: "Linh Nguyen", Phone: "7135550119", Line: "11200 Bellaire Blvd", City: "Houston", Region: "Texas", Postcode: "77072", CountryCode: "US", Lat: 29.763, Lng: -95.363},
	},
	{
		age: 15 * time.Minute, mode: api.ModeExpress, weightKg: 3, packages: 1, goods: "Chà bông heo, áo khoác",
		receiver: api.Address{ContactName: "Bùi Văn Hùng", Phone: "01020000000", Line: "16 Damunhwa-gil, Danwon-gu", City: "Ansan", Region: "Gyeonggi-do", Postcode: "15377", CountryCode: "KR", Lat: 37.324, Lng: 126.822},
	},
}
