package sse_test

import (
	"context"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/sse"
)

// deadlineRecorder adds the deadline support that httptest.ResponseRecorder lacks.
type deadlineRecorder struct {
	*httptest.ResponseRecorder
}

func (deadlineRecorder) SetWriteDeadline(time.Time) error { return nil }

func TestWriteStream_WritesEachEventAsOneLineOfJSON(t *testing.T) {
	recorder := deadlineRecorder{httptest.NewRecorder()}
	events := make(chan sse.Event, 1)
	events <- sse.Event{Name: "delta", Data: api.ReplyDelta{Text: " Được\ngửi"}}
	close(events)

	require.NoError(t, sse.WriteStream(t.Context(), recorder, events))

	assert.Equal(t, "event: delta\ndata: {\"text\":\" Được\\ngửi\"}\n\n", recorder.Body.String())
}

func TestWriteStream_SendsHeartbeatEveryTenSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		recorder := deadlineRecorder{httptest.NewRecorder()}
		ctx, cancel := context.WithTimeout(t.Context(), 25*time.Second)
		defer cancel()

		require.NoError(t, sse.WriteStream(ctx, recorder, nil))

		assert.Equal(t, ": heartbeat\n\n: heartbeat\n\n", recorder.Body.String())
	})
}
