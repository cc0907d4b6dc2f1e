package httpapi

import (
	"context"
	"net/http"

	"guixa/server/internal/sse"
)

// eventStream is the response of each operation that streams.
type eventStream struct {
	ctx    context.Context
	events <-chan sse.Event
}

func (s eventStream) VisitCreateScanResponse(w http.ResponseWriter) error {
	return sse.WriteStream(s.ctx, w, s.events)
}

func (s eventStream) VisitSendMessageResponse(w http.ResponseWriter) error {
	return sse.WriteStream(s.ctx, w, s.events)
}

func (s eventStream) VisitStreamEventsResponse(w http.ResponseWriter) error {
	return sse.WriteStream(s.ctx, w, s.events)
}
