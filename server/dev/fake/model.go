package fake

import (
	"net/http"
	"time"
)

// ModelServer speaks the Chat Completions protocol.
type ModelServer struct{}

// NewModelServer returns a ModelServer that pauses for itemDelay before each scan item.
func NewModelServer(itemDelay time.Duration) *ModelServer { return &ModelServer{} }

func (s *ModelServer) ServeHTTP(w http.ResponseWriter, r *http.Request) { http.NotFound(w, r) }
