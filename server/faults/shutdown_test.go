//go:build faults

package faults

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// startDrain sends SIGTERM to the first server, and waits until it takes no new request.
func (d deployment) startDrain() {
	require.NoError(d.t, d.Servers[0].SendSignal(syscall.SIGTERM))
	testserver.WaitUntil(d.t, "the server refuses connections", func() bool {
		_, err := d.sendRequest(d.newAnonymousUser(), 0, http.MethodGet, "/healthz", nil)
		return err != nil
	})
}

func TestSIGTERM_FinishesABookingInProgress(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	d.newStaff()
	sender := d.newSender()
	input := sender[0].NewOrderInput()
	booking := d.startPartialRequest(sender, "/orders", encodeJSON(t, input))

	d.startDrain()

	assert.Equal(t, http.StatusCreated, booking.finish())
	assert.Zero(t, d.Servers[0].WaitForExit())
	d.waitForPushes([]uuid.UUID{input.ID})
}

func TestSIGTERM_FinishesScansAndRepliesAndClosesLiveStreams(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender := d.newSender()
	events := openLiveEvents(sender[0])
	releaseScan := d.holdNextScan()
	scan := sender[0].OpenScan(uuid.New(), "JP")
	scan.WaitForEvent("item")
	releaseReply := d.holdNextReply()
	reply := newQuestion(sender[0]).openReply(sender[0])
	reply.WaitForEvent("delta")

	d.startDrain()
	assert.Empty(t, events.ReadAll())
	releaseScan()
	releaseReply()

	assert.Len(t, testserver.DecodeEvent[api.CargoScan](scan.WaitForEvent("done")).Items, scanItemCount)
	assert.Equal(t, replyPrefix+replySuffix, testserver.DecodeEvent[api.Message](reply.WaitForEvent("done")).Text)
	assert.Zero(t, d.Servers[0].WaitForExit())
}

func TestSIGTERM_FailsAReplyThatOutlastsTheDrain(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender := d.newSender()
	question := newQuestion(sender[0])
	d.holdNextReply()
	question.openReply(sender[0]).WaitForEvent("delta")

	d.startDrain()

	assert.Zero(t, d.Servers[0].WaitForExit())
	actual := question.getReply(sender[1])
	assert.Equal(t, api.MessageStatusFailed, actual.Status)
	assert.Equal(t, api.ErrorCodeInterrupted, actual.ErrorCode)
}
