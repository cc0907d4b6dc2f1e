package testserver

import "guixa/server/internal/api"

// NewSenderAddress returns a valid address in Vietnam, in its stored spelling.
func NewSenderAddress() api.Address {
	return api.Address{
		ContactName: "Đặng Mỹ Duyên", Phone: "+84905550172", Line: "12 Bạch Đằng", City: "Đà Nẵng", CountryCode: "VN",
	}
}

var receiverAddresses = map[string]api.Address{
	"AU": {ContactName: "Trần Gia Hân", Phone: "+61491570156", Line: "18 John St", City: "Cabramatta", Region: "NSW", Postcode: "2166"},
	"JP": {ContactName: "佐藤 花", Phone: "+819012345678", Line: "1-2-3 Umeda, Kita-ku", City: "Osaka", Region: "Osaka", Postcode: "530-0001"},
	"US": {ContactName: "Linh Nguyễn", Phone: "+16175550142", Line: "42 Savin Hill Ave", City: "Boston", Region: "MA", Postcode: "02125"},
}

// NewReceiverAddress returns a valid address in AU, JP or US, in its stored spelling.
func NewReceiverAddress(countryCode string) api.Address {
	receiver := receiverAddresses[countryCode]
	receiver.CountryCode = countryCode
	return receiver
}

// SaveAddress adds receiver to the Client's saved addresses.
func (c *Client) SaveAddress(receiver api.Address) api.SavedAddress {
	c.t.Helper()
	return Decode[api.SavedAddress](c.Post("/addresses", receiver))
}
