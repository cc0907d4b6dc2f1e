package chat_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func newToolCall(name, arguments string) fake.ModelAnswer {
	return fake.ModelAnswer{ToolCalls: []fake.ModelToolCall{{Name: name, Arguments: arguments}}}
}

func TestTools_GiveTheSameResultsAsTheScreens(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	expectedItems := testserver.Decode[api.CheckedItemList](c.client.Get("/customs/check?destination_code=JP&q=laptop")).Items
	expectedQuote := testserver.Decode[api.Quote](c.client.Post("/quotes", api.QuoteInput{DestinationCode: "JP", WeightKg: 2.5, Packages: 1}))

	cards := c.sendMessage("Gửi 2 kiện laptop 2,5 kg đi Nhật").Cards

	require.Len(t, cards, 2)
	assert.Equal(t, expectedItems, cards[0].Items)
	assert.Equal(t, expectedQuote.Options, cards[1].Quote.Options)
}

func TestTools_StreamEachCardThatTheHistoryKeeps(t *testing.T) {
	t.Parallel()
	c := startConversation(t)

	var streamed []api.MessageCard
	for _, event := range c.openReply(newMessage("Gửi cà phê đi Úc")).ReadAll() {
		if event.Name == "card" {
			streamed = append(streamed, testserver.DecodeEvent[api.MessageCard](event))
		}
	}

	assert.Len(t, streamed, 2)
	assert.Equal(t, streamed, c.listMessages()[0].Cards)
}

func TestTools_ReturnARefusedValueToTheModel(t *testing.T) {
	t.Parallel()
	c := startConversation(t)

	for _, testCase := range []struct{ name, arguments, expected string }{
		{"calculate_quote", `{"destination_code":"JP","weight_kg":2000,"packages":1}`, "weight_kg: number must be at most 1000"},
		{"calculate_quote", `{"destination_code":"VN","weight_kg":2,"packages":1}`, "destination_code: origin_country"},
		{"calculate_quote", `{"destination_code":"JP","weight_kg":2,"packages":1,"dimensions_cm":{"length":50}}`, "dimensions_cm."},
		{"check_customs", `{"destination_code":"Japan","goods":"trà"}`, "destination_code: unknown_country"},
		{"check_customs", `{"destination_code":"jp","goods":" "}`, "goods: required"},
	} {
		c.server.Model.Enqueue(newToolCall(testCase.name, testCase.arguments), fake.ModelAnswer{Fragments: []string{"Không được"}})

		assert.Empty(t, c.sendMessage("Gửi hàng").Cards, testCase.arguments)
		assert.Contains(t, c.getLastModelRequest().GetLastText("tool"), testCase.expected)
	}
}

func TestTools_FailTheReplyOnAMalformedCallAndKeepTheHistory(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	earlier := c.sendMessage("Xin chào")

	for _, answer := range []fake.ModelAnswer{
		newToolCall("calculate_quote", `{"destination_code":"JP","weight`),
		newToolCall("calculate_quote", `{"destination_code":"JP","weight_kg":"heavy","packages":1}`),
		newToolCall("check_customs", `["JP"]`),
		newToolCall("create_order", `{}`),
	} {
		c.server.Model.Enqueue(answer)

		assert.Equal(t, api.ErrorCodeModelIncomplete, c.openReply(newMessage("Gửi hàng")).WaitForFailure(), answer.ToolCalls)
	}
	assert.Contains(t, c.listMessages(), earlier)
}

func TestTools_AreWithdrawnAfterThreeRounds(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.server.Model.Enqueue(slices.Repeat([]fake.ModelAnswer{newToolCall("check_customs", `{"destination_code":"JP","goods":"trà"}`)}, 9)...)

	assert.Equal(t, api.ErrorCodeModelIncomplete, c.openReply(newMessage("Gửi trà")).WaitForFailure())
	assert.Len(t, c.server.Model.ListRequests(), 4)
	assert.Empty(t, c.getLastModelRequest().Tools)
}

func TestListMessages_ShowsStoredCardsInTheReadersLanguage(t *testing.T) {
	t.Parallel()
	c := startConversation(t)
	c.sendMessage("Gửi laptop đi Nhật")
	c.client.Header.Set("Accept-Language", "en")

	expected := testserver.Decode[api.CheckedItemList](c.client.Get("/customs/check?destination_code=JP&q=laptop")).Items[0].Note

	assert.Equal(t, expected, c.listMessages()[0].Cards[0].Items[0].Note)
}
