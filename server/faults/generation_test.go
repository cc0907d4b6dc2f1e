//go:build faults

package faults

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

const (
	replyPrefix, replySuffix = "Được ", "gửi"
	scanItemCount            = 3
)

// holdNextScan makes the model wait after the first of three items, until release is called.
func (d deployment) holdNextScan() (release func()) {
	const item = `{"name":"Áo len","item_kind":"clothing","category":"clothing","quantity":1,"verdict":"allowed","note":""}`
	return d.Model.EnqueueHeld(`{"items":[`+item, ","+item, ","+item+"]}")
}

// holdNextReply makes the model wait between replyPrefix and replySuffix, until release is called.
func (d deployment) holdNextReply() (release func()) {
	return d.Model.EnqueueHeld(replyPrefix, replySuffix)
}

// question is the first message of a new chat.
type question struct {
	path  string
	input api.MessageInput
}

func newQuestion(client *testserver.Client) question {
	chat := testserver.Decode[api.Chat](client.Post("/chats", api.ChatInput{}))
	return question{path: "/chats/" + chat.ID.String() + "/messages", input: api.MessageInput{ID: uuid.New(), Text: "Gửi áo len được không?"}}
}

func (q question) openReply(client *testserver.Client) *testserver.Stream {
	return client.OpenStream(http.MethodPost, q.path, q.input)
}

func (q question) getReply(client *testserver.Client) api.Message {
	return testserver.Decode[api.MessagePage](client.Get(q.path)).Items[0]
}

func TestKillDuringScan_FailsTheScanAndAllowsARetry(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender, id := d.newSender(), uuid.New()
	d.holdNextScan()
	sender[0].OpenScan(id, "JP").WaitForEvent("item")

	d.Servers[0].Stop()

	testserver.WaitUntil(t, "the scan has failed", func() bool { return sender[1].GetScan(id).Status == api.ScanStatusFailed })
	assert.Equal(t, api.ErrorCodeInterrupted, sender[1].GetScan(id).ErrorCode)
	retried := testserver.DecodeEvent[api.CargoScan](sender[1].OpenScan(id, "JP").WaitForEvent("done"))
	assert.Len(t, retried.Items, scanItemCount)
}

func TestKillDuringReply_FailsTheReplyAndAllowsARetry(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender := d.newSender()
	question := newQuestion(sender[0])
	d.holdNextReply()
	question.openReply(sender[0]).WaitForEvent("delta")

	d.Servers[0].Stop()

	testserver.WaitUntil(t, "the reply has failed", func() bool { return question.getReply(sender[1]).Status == api.MessageStatusFailed })
	failed := question.getReply(sender[1])
	assert.Equal(t, api.ErrorCodeInterrupted, failed.ErrorCode)
	retried := testserver.DecodeEvent[api.Message](question.openReply(sender[1]).WaitForEvent("done"))
	assert.Equal(t, failed.ID, retried.ID)
}

func TestRepeatedMessage_ReplaysTheReplyOfTheOtherServer(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender := d.newSender()
	question := newQuestion(sender[0])
	release := d.holdNextReply()
	original := question.openReply(sender[0])
	original.WaitForEvent("delta")
	original.Disconnect()

	replay := question.openReply(sender[1])

	assert.Equal(t, replyPrefix, testserver.DecodeEvent[api.ReplyDelta](replay.WaitForEvent("delta")).Text)
	release()
	assert.Equal(t, replyPrefix+replySuffix, testserver.DecodeEvent[api.Message](replay.WaitForEvent("done")).Text)
	assert.Len(t, d.Model.ListRequests(), 1)
}
