package fake

import (
	"net/http"
	"slices"
	"sync"
	"time"
)

const maxRecordedRequests = 100

// ModelServer speaks the Chat Completions protocol. It gives sample answers unless a test has enqueued others.
type ModelServer struct {
	itemDelay time.Duration

	mutex    sync.Mutex
	queue    []ModelAnswer
	requests []ModelRequest
}

// NewModelServer returns a ModelServer that pauses for itemDelay before each scan item, and less between words.
func NewModelServer(itemDelay time.Duration) *ModelServer {
	return &ModelServer{itemDelay: itemDelay}
}

// Enqueue sets the answers to the next requests, one each.
func (s *ModelServer) Enqueue(answers ...ModelAnswer) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.queue = append(s.queue, answers...)
}

// EnqueueHeld enqueues an answer that stalls between firstFragment and heldFragments until release is called.
// release may be called more than once.
func (s *ModelServer) EnqueueHeld(firstFragment string, heldFragments ...string) (release func()) {
	released := make(chan struct{})
	s.Enqueue(ModelAnswer{Fragments: []string{firstFragment}, Release: released, HeldFragments: heldFragments})
	return sync.OnceFunc(func() { close(released) })
}

// ListRequests returns the latest requests, oldest first.
func (s *ModelServer) ListRequests() []ModelRequest {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

func (s *ModelServer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if r.Method != http.MethodPost || r.URL.Path != "/chat/completions" {
		http.NotFound(w, r)
		return
	}
	request, err := readModelRequest(r)
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	s.selectAnswer(request).write(r.Context(), w)
}

func (s *ModelServer) selectAnswer(request ModelRequest) ModelAnswer {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requests = append(s.requests[max(0, len(s.requests)+1-maxRecordedRequests):], request)

	switch {
	case len(s.queue) > 0:
		answer := s.queue[0]
		s.queue = s.queue[1:]
		return answer
	case request.ResponseFormat != nil:
		return buildSampleScan(request, s.itemDelay)
	default:
		return buildSampleReply(request, s.itemDelay)
	}
}
