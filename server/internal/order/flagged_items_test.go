package order_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func listProhibitedKinds(order api.Order) []string {
	var itemKinds []string
	for _, item := range order.FlaggedItems {
		if item.Verdict == api.VerdictProhibited {
			itemKinds = append(itemKinds, item.ItemKind)
		}
	}
	return itemKinds
}

func TestCreateOrder_FlagsProhibitedItemOfDescription(t *testing.T) {
	t.Parallel()
	actual := newFixture(t).sender.CreateOrder(func(input *api.OrderInput) { input.GoodsDescription = "áo len, 2 sac du phong" })

	assert.Equal(t, []string{"loose_lithium_battery"}, listProhibitedKinds(actual))
}

func TestCreateOrder_FlagsOnlyRecognisedItemsOfDeclaration(t *testing.T) {
	t.Parallel()
	actual := newFixture(t).sender.CreateOrder(func(input *api.OrderInput) {
		input.Declaration = api.Declaration{Purpose: api.DeclarationPurposeSale, Lines: []api.DeclarationLine{
			{Description: "Widget", Quantity: 1, UnitValueVND: 1000},
			{Description: "Power bank", Quantity: 1, UnitValueVND: 1000},
		}}
	})

	assert.Equal(t, []string{"loose_lithium_battery"}, listProhibitedKinds(actual))
	assert.Len(t, actual.FlaggedItems, 1)
}

func TestCreateOrder_ShowsLinkedScanAndItsFlagsToStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	scan := f.sender.CreateScan("JP")
	order := f.sender.CreateOrder(func(input *api.OrderInput) { input.ScanID = scan.ID })

	actual := testserver.Decode[api.Order](f.staff.Get("/staff/orders/" + order.ID.String()))

	assert.Equal(t, []string{"loose_lithium_battery"}, listProhibitedKinds(actual))
	assert.Equal(t, scan.Items, actual.StaffDetails.Scan.Items)
}

func TestGetOrder_TranslatesFlaggedItems(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	order := f.sender.CreateOrder(func(input *api.OrderInput) { input.GoodsDescription = "sạc dự phòng" })
	f.sender.Header.Set("Accept-Language", "en")

	actual := f.sender.GetOrder(order.ID).FlaggedItems

	require.Len(t, actual, 1)
	assert.NotEqual(t, order.FlaggedItems[0].Note, actual[0].Note)
}

func postOrderWithScan(f fixture, scanID uuid.UUID) testserver.Response {
	input := f.sender.NewOrderInput()
	input.ScanID = scanID
	return f.sender.Post("/orders", input)
}

func TestCreateOrder_RejectsScanForAnotherDestination(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	postOrderWithScan(f, f.sender.CreateScan("US").ID).RequireFieldError("scan_id", api.FieldErrorCodeScanDestinationMismatch)
}

func TestCreateOrder_RejectsFailedScan(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	scanID := uuid.New()
	f.sender.OpenScan(scanID, "AQ").WaitForEvent("failed") // The fake model fails for this destination.

	postOrderWithScan(f, scanID).RequireFieldError("scan_id", api.FieldErrorCodeScanNotDone)
}

func TestCreateOrder_RejectsScanOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	postOrderWithScan(f, f.NewSender().CreateScan("JP").ID).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
