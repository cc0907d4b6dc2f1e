package account_test

import (
	"io/fs"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// sharedTables have no rows that belong to one user.
var sharedTables = []string{"schema_migrations", "customs_rules", "rate_cards", "order_code_counters", "order_counts"}

// createHistory gives the sender a row in every other table, and leaves no order open.
func createHistory(sender, staff *testserver.Client) {
	sender.Put("/me", newProfile()).RequireSuccess()
	sender.RegisterDevice()
	sender.Post("/me/email/code", api.EmailInput{Email: uuid.NewString() + "@example.com"}).RequireSuccess()

	scan := sender.CreateScan(sender.NewOrderInput().Receiver.CountryCode)
	order := sender.CreateOrder(func(input *api.OrderInput) { input.ScanID, input.SaveAddress = scan.ID, true })
	staff.UpdateOrder(order.ID, api.OrderUpdate{Status: api.OrderStatusDelivered, ConfirmedVND: 1_250_000})

	chat := testserver.Decode[api.Chat](sender.Post("/chats", api.ChatInput{ScanID: scan.ID}))
	message := api.MessageInput{ID: uuid.New(), Text: "Gửi được không?", ImagePaths: []string{sender.UploadImage()}}
	sender.OpenStream(http.MethodPost, "/chats/"+chat.ID.String()+"/messages", message).ReadAll()
}

func countRowsByTable(t *testing.T, server *testserver.Server) map[string]int {
	t.Helper()
	rowCounts := map[string]int{}
	for _, table := range queryValue[[]string](t, server, "SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'") {
		if !slices.Contains(sharedTables, table) {
			rowCounts[table] = queryValue[int](t, server, "SELECT count(*) FROM "+pgx.Identifier{table}.Sanitize())
		}
	}
	return rowCounts
}

func listMediaPaths(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	var paths []string
	require.NoError(t, fs.WalkDir(os.DirFS(server.Settings.Media.Directory), ".", func(path string, _ fs.DirEntry, err error) error {
		paths = append(paths, path)
		return err
	}))
	return paths
}

func TestDeleteAccount_RemovesEveryRowOfOnlyThatUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	staff := server.NewStaff()
	createHistory(server.NewSender(), staff)
	expected := countRowsByTable(t, server)
	sender := server.NewSender()
	createHistory(sender, staff)
	for table, rowCount := range countRowsByTable(t, server) {
		require.Greater(t, rowCount, expected[table], "createHistory adds no row to table %s", table)
	}

	sender.Delete("/me").RequireSuccess()

	assert.Equal(t, expected, countRowsByTable(t, server))
}

func TestDeleteAccount_RemovesEveryFileOfOnlyThatUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.NewSender().UploadImage()
	expected := listMediaPaths(t, server)
	sender := server.NewSender()
	createHistory(sender, server.NewStaff())
	require.NotEqual(t, expected, listMediaPaths(t, server))

	sender.Delete("/me").RequireSuccess()

	assert.Equal(t, expected, listMediaPaths(t, server))
}

func TestDeleteAccount_RevokesSessionsAndReleasesAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender := useSession(server, signUp(server, email, testserver.Password))
	otherPhone := useSession(server, signIn(server, email, testserver.Password))

	sender.Delete("/me").RequireSuccess()

	requireSignedOut(otherPhone)
	assert.NotEqual(t, sender.User.ID, useSession(server, signUp(server, email, newPassword)).User.ID)
}

func TestDeleteAccount_AlertsStaffToOpenOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	staff, sender := server.NewStaff(), server.NewSender()
	order := sender.CreateOrder()
	staff.UpdateOrder(order.ID, api.OrderUpdate{Status: api.OrderStatusInTransit, ConfirmedVND: 1_250_000})

	sender.Delete("/me").RequireSuccess()

	actual := testserver.Decode[api.NotificationPage](staff.Get("/notifications")).Items
	require.Len(t, actual, 1)
	assert.Contains(t, actual[0].Body, order.Code)
	assert.NotContains(t, actual[0].Body, order.Sender.ContactName)
}

func TestDeleteAccount_KeepsEventsThatConsultantWrote(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	staff, sender := server.NewStaff(), server.NewSender()
	order := sender.CreateOrder()
	staff.UpdateOrder(order.ID, api.OrderUpdate{Status: api.OrderStatusReviewing, Note: "Đang kiểm tra"})
	expected := sender.GetOrder(order.ID).Events

	staff.Delete("/me").RequireSuccess()

	assert.Equal(t, expected, sender.GetOrder(order.ID).Events)
}

func TestDeleteAccount_SucceedsDuringStatusChange(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	staff := server.NewStaff()

	for range 20 {
		sender := server.NewSender()
		orderPath := "/staff/orders/" + sender.CreateOrder().ID.String()
		actual := sendConcurrently(2, func(index int) testserver.Response {
			if index == 0 {
				return sender.Delete("/me")
			}
			return staff.Patch(orderPath, api.OrderUpdate{Status: api.OrderStatusReviewing})
		})

		assert.Equal(t, 1, actual[http.StatusNoContent])
		assert.Equal(t, 1, actual[http.StatusOK]+actual[http.StatusNotFound])
	}
}
