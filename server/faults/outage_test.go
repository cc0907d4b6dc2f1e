//go:build faults

package faults

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestSMTPOutage_RefusesNewCodesAndKeepsThePreviousOneValid(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	anonymous, input := d.newAnonymousUser(), api.EmailInput{Email: "lan@example.com"}
	anonymous[0].Post("/auth/code", input).RequireSuccess()

	d.SMTP.Close()

	for _, client := range anonymous {
		client.Post("/auth/code", input).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
	}
	anonymous[1].Post("/auth/verify", api.CodeInput{Email: input.Email, Code: d.getLatestCode(input.Email)}).RequireSuccess()
}

func TestGatewayOutage_DeliversEachPushAfterwards(t *testing.T) {
	t.Parallel()
	// A task makes four attempts, and each order has at most one. A further attempt comes from the outbox.
	const taskAttemptCount = 4
	d := startDeployment(t)
	d.newStaff()
	d.Gorush.SetDown(true)
	ids := d.newSender().createOrders()
	testserver.WaitUntil(t, "the tasks have run out of retries", func() bool { return d.Gorush.CountRefusedRequests() > taskAttemptCount*len(ids) })

	d.Gorush.SetDown(false)

	d.waitForPushes(ids)
	assert.Len(t, d.Gorush.ListDelivered(), len(ids))
}

// limitFileSize restarts a server so that a write past 8 KB fails halfway, as on a full volume. It needs no privilege.
func (d deployment) limitFileSize(serverIndex int) {
	server := d.Servers[serverIndex]
	server.Stop()
	server.Arguments = append([]string{"sh", "-c", `ulimit -f 16 && exec "$@"`, "sh"}, server.Arguments...)
	require.NoError(d.t, server.Start(d.t.Context()))
}

func TestFullMediaVolume_RefusesImagesAndKeepsNoPartialFile(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender := d.newSender()
	// The JPEG exceeds the limit while it is received, and the PNG only once it is converted.
	photo := testserver.NewJPEG(2048, 1536)
	var drawing bytes.Buffer
	require.NoError(t, png.Encode(&drawing, image.NewGray(image.Rect(0, 0, 2048, 1536))))
	scanBody := testserver.NewMultipartBody(
		testserver.FormField{Name: "id", Content: []byte(uuid.NewString())},
		testserver.FormField{Name: "destination_code", Content: []byte("JP")},
		testserver.FormField{Name: "image", Content: photo},
	)

	d.limitFileSize(0)

	for _, response := range []testserver.Response{
		sender[0].PostImage(photo), sender[0].PostImage(drawing.Bytes()), sender[0].Post("/scans", scanBody),
	} {
		response.RequireProblem(http.StatusInsufficientStorage, api.ErrorCodeStorageUnavailable)
	}
	files, err := filepath.Glob(filepath.Join(d.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	assert.Empty(t, files)
	sender[1].OpenStream(http.MethodPost, "/scans", scanBody).WaitForEvent("done")
}
