package order_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/api"
	"guixa/server/internal/quote"
	"guixa/server/internal/testserver"
)

func TestCreateOrder_CopiesChosenOptionAndAddresses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	dimensions := api.Dimensions{Length: 50, Width: 40, Height: 40}
	quoteInput := api.QuoteInput{DestinationCode: "JP", WeightKg: 2, Packages: 1, DimensionsCm: dimensions}
	quoteID := testserver.Decode[api.Quote](f.sender.Post("/quotes", quoteInput)).ID

	actual := f.sender.CreateOrder(func(input *api.OrderInput) { input.QuoteID, input.Mode = quoteID, api.ModeExpress })

	assert.Equal(t, api.Order{
		ID: actual.ID, Code: actual.Code, CreatedAt: actual.CreatedAt,
		Status: api.OrderStatusSubmitted, CanCancel: true, QuoteID: quoteID, Mode: api.ModeExpress,
		WeightKg: 2, Packages: 1, DimensionsCm: dimensions, ChargeableKg: 16, TransitMin: 5, TransitMax: 7, EstimatedVND: 2_540_000,
		Sender: testserver.NewSenderAddress(), Receiver: testserver.NewReceiverAddress("JP"), GoodsDescription: "áo len",
		FlaggedItems: []api.CheckedItem{}, Events: []api.StatusEvent{{Status: api.OrderStatusSubmitted, At: actual.CreatedAt}},
	}, actual)
	assert.Equal(t, actual, f.sender.GetOrder(actual.ID))
}

func TestCreateOrder_NormalisesTypedText(t *testing.T) {
	t.Parallel()
	actual := newFixture(t).sender.CreateOrder(func(input *api.OrderInput) {
		input.Sender.Phone = "(090) 555-0172"
		input.Receiver.Postcode = "\u200b1690073"
		input.GoodsDescription = norm.NFD.String(" áo len\u00a0")
		input.Declaration = api.Declaration{Purpose: api.DeclarationPurposeGift, Lines: []api.DeclarationLine{
			{Description: " Wool  sweater ", Quantity: 2, UnitValueVND: 350_000, HSCode: "6110 11"},
		}}
	})

	assert.Equal(t, "+84905550172", actual.Sender.Phone)
	assert.Equal(t, "169-0073", actual.Receiver.Postcode)
	assert.Equal(t, "áo len", actual.GoodsDescription)
	assert.Equal(t, []api.DeclarationLine{{Description: "Wool sweater", Quantity: 2, UnitValueVND: 350_000, HSCode: "6110.11"}}, actual.Declaration.Lines)
}

func TestCreateOrder_AcceptsNamesThatFoldingLengthens(t *testing.T) {
	t.Parallel()
	expected := strings.Repeat("ﷺ", 100)

	actual := newFixture(t).sender.CreateOrder(func(input *api.OrderInput) {
		input.Sender.ContactName, input.Receiver.ContactName = expected, expected
	})

	assert.Equal(t, expected, actual.Receiver.ContactName)
}

func TestCreateOrder_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	declare := func(line api.DeclarationLine) api.Declaration {
		line.Quantity, line.UnitValueVND = 1, 1000
		return api.Declaration{Purpose: api.DeclarationPurposeSale, Lines: []api.DeclarationLine{line}}
	}
	testCases := []struct {
		field        string
		expectedCode api.FieldErrorCode
		edit         func(*api.OrderInput)
	}{
		{"sender.country_code", "not_origin_country", func(input *api.OrderInput) { input.Sender = input.Receiver }},
		{"receiver.country_code", "origin_country", func(input *api.OrderInput) { input.Receiver = input.Sender }},
		{"receiver.phone", "invalid_phone", func(input *api.OrderInput) { input.Receiver.Phone = input.Sender.Phone }},
		{"goods_description", "required", func(input *api.OrderInput) { input.GoodsDescription = " \u200b" }},
		{"declaration.lines.0.description", "required", func(input *api.OrderInput) { input.Declaration = declare(api.DeclarationLine{}) }},
		{"declaration.lines.0.hs_code", "invalid_hs_code", func(input *api.OrderInput) {
			input.Declaration = declare(api.DeclarationLine{Description: "Tea", HSCode: "902"})
		}},
	}
	for _, testCase := range testCases {
		input := f.sender.NewOrderInput()
		testCase.edit(&input)
		f.sender.Post("/orders", input).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestCreateOrder_RejectsModeThatQuoteLacks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.staff.Delete("/staff/rate-cards/JP/air").RequireSuccess()

	f.sender.Post("/orders", f.sender.NewOrderInput()).RequireFieldError("mode", api.FieldErrorCodeModeUnavailable)
}

func TestCreateOrder_RejectsQuoteForAnotherCountry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.sender.NewOrderInput()
	input.Receiver = testserver.NewReceiverAddress("AU")

	f.sender.Post("/orders", input).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeQuoteMismatch)
}

func TestCreateOrder_RejectsExpiredQuote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.sender.NewOrderInput()
	f.Clock.Advance(quote.Lifetime)

	f.sender.Post("/orders", input).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeQuoteExpired)
}

func TestCreateOrder_ReturnsSameOrderAfterQuoteIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.sender.NewOrderInput()
	expected := testserver.Decode[api.Order](f.sender.Post("/orders", input))
	f.Clock.Advance(quote.Lifetime)
	require.NoError(t, f.Services.Quotes.DeleteExpired(t.Context()))

	assert.Equal(t, expected, testserver.Decode[api.Order](f.sender.Post("/orders", input)))
}

func TestCreateOrder_ConcurrentRepeatsTakeEffectOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.sender.NewOrderInput()
	input.SaveAddress = true

	responses := runConcurrently(8, func(int) testserver.Response { return f.sender.Post("/orders", input) })

	expected := f.sender.GetOrder(input.ID)
	for _, response := range responses {
		assert.Equal(t, expected, testserver.Decode[api.Order](response))
	}
	assert.Len(t, expected.Events, 1)
	assert.Len(t, listNotifications(f.staff), 1)
	assert.Equal(t, 1, testserver.Decode[api.SavedAddressPage](f.sender.Get("/addresses")).Items[0].UseCount)
}

func TestCreateOrder_RejectsSameIDWithAnotherBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.sender.NewOrderInput()
	f.sender.Post("/orders", input).RequireSuccess()
	input.GoodsDescription = "sách"

	f.sender.Post("/orders", input).RequireProblem(http.StatusConflict, api.ErrorCodeOrderIDConflict)
}

func TestCreateOrder_RejectsRepeatByAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.sender.NewOrderInput()
	f.sender.Post("/orders", input).RequireSuccess()

	f.NewSender().Post("/orders", input).RequireProblem(http.StatusConflict, api.ErrorCodeOrderIDConflict)
}

func TestCreateOrder_NumbersCodesByVietnameseDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var actual []string
	for _, timestamp := range []string{"2027-03-09T16:30:00Z", "2027-03-09T17:30:00Z", "2027-03-10T00:30:00Z"} {
		now, err := time.Parse(time.RFC3339, timestamp)
		require.NoError(t, err)
		f.Clock.Set(now)
		actual = append(actual, f.NewSender().CreateOrder().Code)
	}

	assert.Equal(t, []string{"UC-270309-0001", "UC-270310-0001", "UC-270310-0002"}, actual)
}

func TestCreateOrder_RefusalUsesNoCodeNumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.sender.NewOrderInput()
	input.Receiver = testserver.NewReceiverAddress("AU")
	f.sender.Post("/orders", input)

	assert.Regexp(t, `^UC-\d{6}-0001$`, f.sender.CreateOrder().Code)
}

func TestCreateOrder_CodeGrowsPastFourDigits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sender.CreateOrder()
	_, err := f.Pool.Exec(t.Context(), "UPDATE order_code_counters SET last_number = 9999")
	require.NoError(t, err)

	assert.Regexp(t, `^UC-\d{6}-10000$`, f.sender.CreateOrder().Code)
}

func TestCreateOrder_ConcurrentBookingsGetDistinctCodes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	runConcurrently(12, func(int) testserver.Response { return f.sender.Post("/orders", f.sender.NewOrderInput()) })

	assert.Len(t, listCodes(f.sender, "/orders", url.Values{}), 12)
}

func TestOrder_KeepsReceiverAfterSavedAddressIsEditedAndDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	order := f.sender.CreateOrder(func(input *api.OrderInput) { input.SaveAddress = true })
	addressPath, edited := "/addresses/"+order.ReceiverAddressID.String(), order.Receiver
	edited.City = "Nagoya"

	f.sender.Put(addressPath, edited).RequireSuccess()
	f.sender.Delete(addressPath).RequireSuccess()

	actual := f.sender.GetOrder(order.ID)
	assert.Equal(t, "Osaka", actual.Receiver.City)
	assert.Zero(t, actual.ReceiverAddressID)
}

func TestOrder_KeepsPriceAfterRateChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.sender.CreateOrder()

	f.staff.Put("/staff/rate-cards/JP/air", api.RateCardInput{PerKgVND: 1, TransitMin: 9, TransitMax: 9}).RequireSuccess()

	assert.Equal(t, expected, f.sender.GetOrder(expected.ID))
}

func TestOrder_IsNotFoundForAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path, stranger := "/orders/"+f.sender.CreateOrder().ID.String(), f.NewSender()

	for _, response := range []testserver.Response{
		stranger.Get(path),
		stranger.Post(path+"/cancel", nil),
		stranger.Post(path+"/tracking-link", nil),
		stranger.Delete(path + "/tracking-link"),
	} {
		response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
	assert.Empty(t, listCodes(stranger, "/orders", url.Values{}))
}
