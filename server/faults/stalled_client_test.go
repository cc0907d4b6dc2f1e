//go:build faults

package faults

import (
	"bufio"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// partialRequestTimeout fails a test whose server never responds.
const partialRequestTimeout = 2 * time.Minute

// partialRequest is a POST to the first server, whose handler is waiting for the second half of the body.
type partialRequest struct {
	connection net.Conn
	reader     *bufio.Reader
	remainder  []byte
	t          *testing.T
}

func (d deployment) startPartialRequest(caller user, path string, body testserver.RawBody) partialRequest {
	d.t.Helper()
	connection, err := net.Dial("tcp", d.Servers[0].Address.String())
	require.NoError(d.t, err)
	d.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(d.t, connection.SetDeadline(time.Now().Add(partialRequestTimeout)))
	sentLength := len(body.Content) / 2
	request := partialRequest{connection: connection, reader: bufio.NewReader(connection), remainder: body.Content[sentLength:], t: d.t}

	_, err = fmt.Fprintf(connection,
		"POST %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: %s\r\nContent-Type: %s\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n%s",
		path, caller[0].Header.Get("Authorization"), body.ContentType, len(body.Content), body.Content[:sentLength])
	require.NoError(d.t, err)
	// net/http sends this status when the handler first reads the body.
	require.Equal(d.t, http.StatusContinue, request.readStatus())
	return request
}

// finish sends the rest of the body, and returns the status of the response.
func (r partialRequest) finish() int {
	r.t.Helper()
	_, err := r.connection.Write(r.remainder)
	require.NoError(r.t, err)
	return r.readStatus()
}

func (r partialRequest) readStatus() int {
	r.t.Helper()
	response, err := http.ReadResponse(r.reader, nil)
	require.NoError(r.t, err)
	return response.StatusCode
}

func encodeJSON(t *testing.T, value any) testserver.RawBody {
	content, err := json.Marshal(value)
	require.NoError(t, err)
	return testserver.RawBody{ContentType: "application/json", Content: content}
}

func TestStalledRequestBodies_BlockNoOtherUser(t *testing.T) {
	t.Parallel()
	// More than the database connections, and more than the images that are decoded at once.
	const stalledCountPerRoute = 40
	d := startDeployment(t)
	stalledSender, sender := d.newSender(), d.newSender()
	booking := encodeJSON(t, stalledSender[0].NewOrderInput())
	upload := testserver.NewMultipartBody(testserver.FormField{Name: "image", Content: testserver.NewJPEG(2048, 1536)})
	oldest := d.startPartialRequest(stalledSender, "/media", upload)
	for range stalledCountPerRoute {
		d.startPartialRequest(stalledSender, "/orders", booking)
		d.startPartialRequest(stalledSender, "/media", upload)
	}

	sender[0].CreateOrder()
	sender[0].CreateScan("JP")

	assert.Equal(t, http.StatusCreated, oldest.finish(), "the other user was served only after the stalled requests had timed out")
}

func TestUnreadStreams_DelayNeitherTheirReplyNorOtherStreams(t *testing.T) {
	t.Parallel()
	const unreadStreamCount = 40
	d := startDeployment(t)
	sender := d.newSender()
	for range unreadStreamCount {
		openLiveEvents(sender[0])
	}
	fragments := slices.Repeat([]string{"Được gửi. "}, 5000)
	d.Model.Enqueue(fake.ModelAnswer{Fragments: fragments})
	question := newQuestion(sender[0])
	question.openReply(sender[0])

	events := openLiveEvents(sender[0])
	sender[1].CreateOrder()

	events.WaitForEvent("order")
	testserver.WaitUntil(t, "the reply is stored", func() bool { return question.getReply(sender[1]).Status == api.MessageStatusDone })
	assert.Equal(t, strings.Join(fragments, ""), question.getReply(sender[1]).Text)
}
