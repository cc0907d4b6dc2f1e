package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// fixture is a server with a consultant, and a sender who has booked one order.
type fixture struct {
	*testserver.Server
	owner, staff *testserver.Client
	order        api.Order
}

func startWithOrder(t testing.TB, options ...testserver.Option) fixture {
	t.Helper()
	server := testserver.Start(t, options...)
	owner, staff := server.NewSender(), server.NewStaff()
	return fixture{Server: server, owner: owner, staff: staff, order: owner.CreateOrder()}
}

func (f fixture) addNote(note string) {
	f.staff.UpdateOrder(f.order.ID, api.OrderUpdate{Note: note})
}

func getInbox(client *testserver.Client) api.NotificationPage {
	return testserver.Decode[api.NotificationPage](client.Get("/notifications"))
}

func TestNewOrder_NotifiesEachConsultantInTheirLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	vietnameseStaff, englishStaff := server.NewStaff(), server.NewStaff()
	englishStaff.Put("/me/language", api.LanguageInput{Language: api.LanguageEn}).RequireSuccess()

	server.NewSender().CreateOrder()

	assert.Equal(t, "Hàng không đi Nhật Bản", getInbox(vietnameseStaff).Items[0].Body)
	assert.Equal(t, "Air freight to Japan", getInbox(englishStaff).Items[0].Body)
}

func TestNewOrder_DoesNotNotifyTheSender(t *testing.T) {
	t.Parallel()
	assert.Empty(t, getInbox(startWithOrder(t).owner).Items)
}

func TestOrderUpdate_NotifiesTheOwner(t *testing.T) {
	t.Parallel()
	for title, testCase := range map[string]struct {
		language                      api.Language
		update                        api.OrderUpdate
		expectedSubject, expectedBody string
	}{
		"status": {api.LanguageVi, api.OrderUpdate{Status: api.OrderStatusCustoms}, "Làm thủ tục hải quan", "Hàng đang chờ thông quan."},
		"price":  {api.LanguageVi, api.OrderUpdate{ConfirmedVND: 1_250_000}, "Cập nhật giá", "Giá đã chốt: 1.250.000\u00a0₫."},
		"note":   {api.LanguageVi, api.OrderUpdate{Note: "Giảm 10%s nhé"}, "Ghi chú của tư vấn viên", "Giảm 10%s nhé"},
		"all three in English": {
			api.LanguageEn, api.OrderUpdate{Status: api.OrderStatusPickedUp, ConfirmedVND: 1_250_000, Note: "Repacked."},
			"Picked up", "The carrier has the parcel. Confirmed price: 1,250,000\u00a0₫. Repacked.",
		},
	} {
		t.Run(title, func(t *testing.T) {
			t.Parallel()
			f := startWithOrder(t)
			f.owner.Put("/me/language", api.LanguageInput{Language: testCase.language}).RequireSuccess()

			f.staff.UpdateOrder(f.order.ID, testCase.update)

			actual := getInbox(f.owner).Items
			require.Len(t, actual, 1)
			assert.Equal(t, api.Notification{
				ID: actual[0].ID, CreatedAt: actual[0].CreatedAt, OrderID: f.order.ID,
				Title: f.order.Code + " · " + testCase.expectedSubject, Body: testCase.expectedBody,
			}, actual[0])
		})
	}
}

func TestCancellation_NotifiesStaff(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)

	f.owner.Post("/orders/"+f.order.ID.String()+"/cancel", nil).RequireSuccess()

	actual := getInbox(f.staff).Items[0]
	assert.Equal(t, "Khách đã huỷ đơn "+f.order.Code, actual.Title)
	assert.True(t, actual.ForStaff)
}

func TestAccountDeletion_LeavesStaffOnlyTheCodeAndLastStatus(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	f.staff.UpdateOrder(f.order.ID, api.OrderUpdate{Status: api.OrderStatusInTransit})

	f.owner.Delete("/me").RequireSuccess()

	actual := getInbox(f.staff).Items
	require.Len(t, actual, 1)
	assert.Equal(t, "Đơn bị huỷ và trạng thái cuối: "+f.order.Code+" (Đang vận chuyển)", actual[0].Body)
	assert.Zero(t, actual[0].OrderID)
}

func TestListNotifications_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	f.addNote("older")
	f.addNote("newer")

	firstPage := testserver.Decode[api.NotificationPage](f.owner.Get("/notifications?limit=1"))
	lastPage := testserver.Decode[api.NotificationPage](f.owner.Get("/notifications?limit=1&cursor=" + firstPage.NextCursor))

	assert.Equal(t, "newer", firstPage.Items[0].Body)
	assert.Equal(t, "older", lastPage.Items[0].Body)
	assert.Empty(t, lastPage.NextCursor)
}

func TestMarkRead_MarksOnlyTheGivenIDs(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	f.addNote("older")
	f.addNote("newer")

	f.owner.Post("/notifications/read", api.NotificationReadInput{Ids: []uuid.UUID{getInbox(f.owner).Items[0].ID}}).RequireSuccess()

	actual := getInbox(f.owner)
	assert.NotZero(t, actual.Items[0].ReadAt)
	assert.Equal(t, 1, actual.UnreadCount)
}

func TestMarkRead_MarksTheCallersWholeInboxWithoutIDs(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)
	f.addNote("older")
	f.addNote("newer")

	f.owner.Post("/notifications/read", api.NotificationReadInput{}).RequireSuccess()

	assert.Zero(t, getInbox(f.owner).UnreadCount)
	assert.Equal(t, 1, getInbox(f.staff).UnreadCount)
}

func TestMarkRead_IgnoresAnotherUsersNotification(t *testing.T) {
	t.Parallel()
	f := startWithOrder(t)

	f.owner.Post("/notifications/read", api.NotificationReadInput{Ids: []uuid.UUID{getInbox(f.staff).Items[0].ID}}).RequireSuccess()

	assert.Equal(t, 1, getInbox(f.staff).UnreadCount)
}
