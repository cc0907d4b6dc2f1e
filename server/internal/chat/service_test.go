package chat_test

import (
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// conversation is one chat of one user.
type conversation struct {
	server *testserver.Server
	client *testserver.Client
	id     uuid.UUID
}

func startConversation(t *testing.T, options ...testserver.Option) conversation {
	server := testserver.Start(t, options...)
	return conversation{server: server, client: server.NewSender()}.createChat(api.ChatInput{})
}

// createChat returns another chat of the same user.
func (c conversation) createChat(input api.ChatInput) conversation {
	c.id = testserver.Decode[api.Chat](c.client.Post("/chats", input)).ID
	return c
}

func (c conversation) getPath() string { return "/chats/" + c.id.String() }

func (c conversation) getMessagesPath() string { return c.getPath() + "/messages" }

func (c conversation) openReply(input api.MessageInput) *testserver.Stream {
	return c.client.OpenStream(http.MethodPost, c.getMessagesPath(), input)
}

func (c conversation) sendMessage(text string, imagePaths ...string) api.Message {
	return testserver.DecodeEvent[api.Message](c.openReply(newMessage(text, imagePaths...)).WaitForEvent("done"))
}

func (c conversation) listMessages() []api.Message {
	return testserver.Decode[api.MessagePage](c.client.Get(c.getMessagesPath())).Items
}

func (c conversation) listChats() []api.Chat {
	return testserver.Decode[api.ChatPage](c.client.Get("/chats")).Items
}

func (c conversation) getLastModelRequest() fake.ModelRequest {
	requests := c.server.Model.ListRequests()
	return requests[len(requests)-1]
}

// holdNextReply makes the next reply wait between "Được " and "gửi" until release is called.
func (c conversation) holdNextReply(t *testing.T) (release func()) {
	release = c.server.Model.EnqueueHeld("Được ", "gửi")
	t.Cleanup(release)
	return release
}

func newMessage(text string, imagePaths ...string) api.MessageInput {
	return api.MessageInput{ID: uuid.New(), Text: text, ImagePaths: imagePaths}
}

func TestCreateChat_AcceptsARequestWithoutABody(t *testing.T) {
	t.Parallel()

	assert.NotZero(t, testserver.Decode[api.Chat](testserver.Start(t).NewSender().Post("/chats", nil)).ID)
}

func TestCreateChat_ReturnsTheSameChatForARepeatedID(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.sendMessage("Xin chào")

	assert.Equal(t, c.listChats()[0], testserver.Decode[api.Chat](c.client.Post("/chats", api.ChatInput{ID: c.id})))
}

func TestCreateChat_RejectsAnotherUsersChatID(t *testing.T) {
	t.Parallel()
	c := startConversation(t)

	c.server.NewSender().Post("/chats", api.ChatInput{ID: c.id}).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateChat_RejectsAnotherUsersScan(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	scan := server.NewSender().CreateScan("JP")

	server.NewSender().Post("/chats", api.ChatInput{ScanID: scan.ID}).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListChats_ListsChatsWithMessagesLatestFirst(t *testing.T) {
	t.Parallel()
	resumed := startConversation(t)
	other := resumed.createChat(api.ChatInput{})
	resumed.createChat(api.ChatInput{})
	resumed.sendMessage("Câu đầu tiên")
	other.sendMessage("Câu khác")
	resumed.sendMessage("Câu tiếp theo")

	actual := resumed.listChats()

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"Câu đầu tiên", "Câu khác"}, []string{actual[0].Title, actual[1].Title})
}

func TestListChats_PreviewsTheLatestMessageAsPlainText(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.server.Model.Enqueue(fake.ModelAnswer{Fragments: []string{"## Lưu ý\n\n- **Khai báo** theo [mẫu](https://example.com), thùng 50*40*40 *thôi*"}})
	c.sendMessage("Xin chào")

	assert.Equal(t, "Lưu ý Khai báo theo mẫu, thùng 50*40*40 thôi", c.listChats()[0].Preview)
}

func TestListChats_CutsALongTitleBetweenWords(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.sendMessage("Tôi muốn gửi một thùng cà phê rang\nvà vài bộ áo dài cho người thân ở Nhật")

	assert.Equal(t, "Tôi muốn gửi một thùng cà phê rang và vài bộ áo dài cho…", c.listChats()[0].Title)
}

func TestListMessages_PaginatesNewestFirst(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.sendMessage("Một")
	c.sendMessage("Hai")

	first := testserver.Decode[api.MessagePage](c.client.Get(c.getMessagesPath() + "?limit=3"))
	second := testserver.Decode[api.MessagePage](c.client.Get(c.getMessagesPath() + "?limit=3&cursor=" + first.NextCursor))

	assert.Equal(t, "Hai", first.Items[1].Text)
	require.Len(t, second.Items, 1)
	assert.Equal(t, "Một", second.Items[0].Text)
	assert.Empty(t, second.NextCursor)
}

func TestChat_IsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.sendMessage("Xin chào")
	other := c.server.NewSender()

	for _, response := range []testserver.Response{
		other.Get(c.getPath()), other.Get(c.getMessagesPath()), other.Post(c.getMessagesPath(), newMessage("Chào")), other.Delete(c.getPath()),
	} {
		response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestDeleteChat_RemovesItsImagesButNotThoseOfAScan(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	scan, imagePath := c.client.CreateScan("JP"), c.client.UploadImage()
	c = c.createChat(api.ChatInput{ScanID: scan.ID})
	c.sendMessage("Xem giúp mình", imagePath, scan.ImagePath)

	c.client.Delete(c.getPath()).RequireSuccess()

	assert.Empty(t, c.listChats())
	userDirectory := filepath.Join(c.server.Settings.Media.Directory, c.client.User.ID.String())
	assert.NoFileExists(t, filepath.Join(userDirectory, imagePath))
	assert.FileExists(t, filepath.Join(userDirectory, scan.ImagePath))
}

func TestDeleteChat_EndsItsStreamingReply(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.holdNextReply(t)
	stream := c.openReply(newMessage("Xin chào"))
	stream.WaitForEvent("delta")

	c.client.Delete(c.getPath()).RequireSuccess()

	assert.Equal(t, api.ErrorCodeInterrupted, stream.WaitForFailure())
}

func TestDeleteAccount_RemovesScansChatsAndImages(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c = c.createChat(api.ChatInput{ScanID: c.client.CreateScan("JP").ID})
	c.sendMessage("Xem giúp mình", c.client.UploadImage())

	c.client.Delete("/me").RequireSuccess()

	var rowCount int
	require.NoError(t, c.server.Pool.QueryRow(t.Context(),
		"SELECT (SELECT count(*) FROM media) + (SELECT count(*) FROM cargo_scans) + (SELECT count(*) FROM messages)").Scan(&rowCount))
	assert.Zero(t, rowCount)
	assert.NoDirExists(t, filepath.Join(c.server.Settings.Media.Directory, c.client.User.ID.String()))
}

func TestCreateChat_LimitsNewChatsPerUser(t *testing.T) {
	t.Parallel()
	chat := startConversation(t, testserver.WithSetting("MESSAGES_PER_USER_PER_HOUR", "1"))

	chat.client.Post("/chats", api.ChatInput{}).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeMessageRateLimited)
}

func TestDeleteEmpty_RemovesOnlyOldChatsWithoutAMessage(t *testing.T) {
	t.Parallel()
	empty := startConversation(t)
	used := empty.createChat(api.ChatInput{})
	used.sendMessage("Xin chào")
	empty.server.Clock.Advance(25 * time.Hour)
	recent := empty.createChat(api.ChatInput{})

	require.NoError(t, empty.server.Services.Chats.DeleteEmpty(t.Context()))

	empty.client.Get(empty.getPath()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	empty.client.Get(used.getPath()).RequireSuccess()
	empty.client.Get(recent.getPath()).RequireSuccess()
}
