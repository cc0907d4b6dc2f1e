package chat_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func joinDeltas(events []testserver.Event) string {
	var joined strings.Builder
	for _, event := range events {
		if event.Name == "delta" {
			joined.WriteString(testserver.DecodeEvent[api.ReplyDelta](event).Text)
		}
	}
	return joined.String()
}

func TestSendMessage_StreamsTheReplyThatItStores(t *testing.T) {
	t.Parallel()
	c := startConversation(t)

	events := c.openReply(newMessage("Gửi 5 kg cà phê đi Nhật", c.client.UploadImage())).ReadAll()

	stored := c.listMessages()
	require.Len(t, stored, 2)
	assert.Equal(t, stored[1], testserver.DecodeEvent[api.ReplyStart](events[0]).Message)
	assert.Equal(t, stored[0], testserver.DecodeEvent[api.Message](events[len(events)-1]))
	assert.Equal(t, stored[0].Text, joinDeltas(events))
}

func TestSendMessage_JoinsCharactersThatAreSplitAcrossWrites(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.server.Model.Enqueue(fake.ModelAnswer{Fragments: []string{"Được ", "gửi"}, IsSplitIntoBytes: true})

	assert.Equal(t, "Được gửi", joinDeltas(c.openReply(newMessage("Xin chào")).ReadAll()))
	assert.Equal(t, "Được gửi", c.listMessages()[0].Text)
}

func TestSendMessage_CountsCharactersNotBytes(t *testing.T) {
	t.Parallel()
	c := startConversation(t)

	c.sendMessage(strings.Repeat("ệ", 2000))
	c.client.Post(c.getMessagesPath(), newMessage(strings.Repeat("ệ", 2001))).RequireFieldError("text", api.FieldErrorCodeTooLong)
}

func TestSendMessage_RequiresTextOrAnImage(t *testing.T) {
	t.Parallel()
	c := startConversation(t)

	c.client.Post(c.getMessagesPath(), newMessage(" \u200b\n")).RequireFieldError("text", api.FieldErrorCodeRequired)
	assert.Equal(t, api.MessageStatusDone, c.sendMessage("", c.client.UploadImage()).Status)
}

func TestSendMessage_RejectsAnotherUsersImage(t *testing.T) {
	t.Parallel()
	c := startConversation(t)

	response := c.client.Post(c.getMessagesPath(), newMessage("Xem giúp mình", c.server.NewSender().UploadImage()))

	response.RequireFieldError("image_paths", api.FieldErrorCodeInvalid)
	assert.Empty(t, c.listMessages())
}

func TestSendMessage_RejectsTheIDOfADifferentMessage(t *testing.T) {
	t.Parallel()
	c, input := startConversation(t), newMessage("Xin chào")
	c.openReply(input).WaitForEvent("done")

	c.client.Post(c.getMessagesPath(), api.MessageInput{ID: input.ID, Text: "Khác"}).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
	c.client.Post(c.createChat(api.ChatInput{}).getMessagesPath(), input).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestSendMessage_RejectsANewMessageWhileAReplyStreams(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.holdNextReply(t)
	c.openReply(newMessage("Một")).WaitForEvent("delta")

	c.client.Post(c.getMessagesPath(), newMessage("Hai")).RequireProblem(http.StatusConflict, api.ErrorCodeReplyInProgress)
	assert.Len(t, c.listMessages(), 2)
}

func TestSendMessage_LimitsMessagesPerUser(t *testing.T) {
	t.Parallel()
	c := startConversation(t, testserver.WithSetting("MESSAGES_PER_USER_PER_HOUR", "1"))
	c.sendMessage("Một")

	c.client.Post(c.getMessagesPath(), newMessage("Hai")).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeMessageRateLimited)
}

func TestSendMessage_FinishesAfterTheClientDisconnects(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	release := c.holdNextReply(t)
	stream := c.openReply(newMessage("Xin chào"))
	stream.WaitForEvent("delta")

	stream.Disconnect()
	release()

	testserver.WaitUntil(t, "the reply is done", func() bool { return c.listMessages()[0].Status == api.MessageStatusDone })
	assert.Equal(t, "Được gửi", c.listMessages()[0].Text)
}

func TestSendMessage_ReplaysARunningReplyFromItsStart(t *testing.T) {
	t.Parallel()
	c, input := startConversation(t), newMessage("Xin chào")
	release := c.holdNextReply(t)
	c.openReply(input).WaitForEvent("delta")

	replay := c.openReply(input)
	first := replay.WaitForEvent("delta")
	release()

	assert.Equal(t, "Được gửi", joinDeltas(append([]testserver.Event{first}, replay.ReadAll()...)))
	assert.Len(t, c.server.Model.ListRequests(), 1)
}

func TestSendMessage_FailsAStalledReplyAndKeepsItsText(t *testing.T) {
	t.Parallel()
	c := startConversation(t, testserver.WithSetting("AI_IDLE_TIMEOUT", "50ms"))
	c.holdNextReply(t)

	assert.Equal(t, api.ErrorCodeModelTimeout, c.openReply(newMessage("Xin chào")).WaitForFailure())
	reply := c.listMessages()[0]
	assert.Equal(t, api.MessageStatusFailed, reply.Status)
	assert.Equal(t, "Được ", reply.Text)
}

func TestSendMessage_FailsAnEmptyReply(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.server.Model.Enqueue(fake.ModelAnswer{Fragments: []string{"<think>", "Hmm</think>\n"}})

	assert.Equal(t, api.ErrorCodeModelIncomplete, c.openReply(newMessage("Xin chào")).WaitForFailure())
}

func TestSendMessage_ConcurrentRetriesDuplicateNothing(t *testing.T) {
	t.Parallel()
	c, input := startConversation(t), newMessage("Xin chào "+fake.FailingMarker)
	c.openReply(input).WaitForFailure()
	failed := c.listMessages()[0]
	c.server.Model.Enqueue(fake.ModelAnswer{Fragments: []string{"Chào bạn"}})

	var retries sync.WaitGroup
	for range 8 {
		retries.Go(func() { assert.Equal(t, "Chào bạn", joinDeltas(c.openReply(input).ReadAll())) })
	}
	retries.Wait()

	actual := c.listMessages()
	require.Len(t, actual, 2)
	assert.Equal(t, failed.ID, actual[0].ID)
	assert.Len(t, c.server.Model.ListRequests(), 2)
}

func TestSendMessage_RetriesWithOnlyTheID(t *testing.T) {
	t.Parallel()
	c, input := startConversation(t), newMessage("Xin chào "+fake.FailingMarker)
	c.openReply(input).WaitForFailure()

	c.openReply(api.MessageInput{ID: input.ID}).WaitForEvent("done")

	assert.Equal(t, input.Text, c.getLastModelRequest().GetLastText("user"))
}

func TestSendMessage_FailsAReplyWhoseLeaseExpired(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	crashed := c.sendMessage("Một")
	_, err := c.server.Pool.Exec(t.Context(), "UPDATE messages SET lease_expires_at = now() - interval '1 second' WHERE id = $1", crashed.ID)
	require.NoError(t, err)

	c.sendMessage("Hai")

	assert.Equal(t, api.ErrorCodeInterrupted, c.listMessages()[2].ErrorCode)
}
