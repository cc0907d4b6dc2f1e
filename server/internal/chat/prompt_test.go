package chat_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// sendAndAnswer sends a message that the model answers with answerText and no tool call.
func (c conversation) sendAndAnswer(text, answerText string, imagePaths ...string) {
	c.server.Model.Enqueue(fake.ModelAnswer{Fragments: []string{answerText}})
	c.sendMessage(text, imagePaths...)
}

func (c conversation) listContextTexts() []string {
	var texts []string
	for _, message := range c.getLastModelRequest().Messages[1:] {
		texts = append(texts, message.Role+": "+message.Content.Text)
	}
	return texts
}

func TestContext_HoldsEarlierTurnsOldestFirst(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.sendAndAnswer("Một", "A")

	c.sendAndAnswer("Hai", "B")

	assert.Equal(t, []string{"user: Một", "assistant: A", "user: Hai"}, c.listContextTexts())
}

func TestContext_DropsTurnsBeyondTheCharacterLimit(t *testing.T) {
	t.Parallel()
	c := startConversation(t, testserver.WithSetting("CHAT_CONTEXT_CHARACTERS", "20"))
	c.sendAndAnswer(strings.Repeat("ệ", 30), "A")
	c.sendAndAnswer("Hai", "B")

	c.sendAndAnswer("Ba", "C")

	assert.Equal(t, []string{"user: Hai", "assistant: B", "user: Ba"}, c.listContextTexts())
}

func TestContext_MergesQuestionsAroundAFailedReply(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.server.Model.Enqueue(fake.ModelAnswer{Fragments: []string{"Dở dang"}, IsCutOff: true})
	c.openReply(newMessage("Một")).WaitForFailure()

	c.sendAndAnswer("Hai", "B")

	assert.Equal(t, []string{"user: Một\n\nHai"}, c.listContextTexts())
}

func TestContext_HoldsOnlyTheThreeLatestImages(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.sendAndAnswer("Một", "A", c.client.UploadImage(), c.client.UploadImage())

	c.sendAndAnswer("Hai", "B", c.client.UploadImage(), c.client.UploadImage())

	messages := c.getLastModelRequest().Messages
	require.Len(t, messages, 4)
	assert.Equal(t, []int{1, 2}, []int{messages[1].Content.ImageCount, messages[3].Content.ImageCount})
}

func TestContext_DescribesTheChatsScan(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c = c.createChat(api.ChatInput{ScanID: c.client.CreateScan("JP").ID})

	c.sendAndAnswer("Sao lại bị cấm?", "A")

	assert.Regexp(t, `"destination_code":"JP".*"name":"Sạc dự phòng".*"verdict":"prohibited"`, c.getLastModelRequest().GetLastText("system"))
}
