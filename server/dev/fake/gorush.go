package fake

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
)

const gorushMaxEntryCount = 100

var gorushPlatformNames = map[int]string{1: "ios", 2: "android"}

// GorushPush is one entry of a request to the gateway.
type GorushPush struct {
	ID       string   `json:"notif_id"`
	Tokens   []string `json:"tokens"`
	Platform int      `json:"platform"`
	Title    string   `json:"title"`
	Message  string   `json:"message"`
	Topic    string   `json:"topic"`
	Data     struct {
		Body struct {
			OrderID  uuid.UUID `json:"order_id"`
			ForStaff bool      `json:"for_staff"`
		} `json:"body"`
	} `json:"data"`
	ReceivedAt time.Time `json:"-"`
}

type gorushReply struct {
	Success string              `json:"success"`
	Counts  int                 `json:"counts"`
	Logs    []map[string]string `json:"logs"`
}

// GorushServer replies as gorush does with core.sync enabled, and records the pushes that it delivers.
// The zero value is ready to serve.
type GorushServer struct {
	mutex         sync.Mutex
	isDown        bool
	isIOSDisabled bool
	tokenErrors   map[string]string
	refusedCount  int
	delivered     []GorushPush
}

// SetDown makes the server answer every request with 503, or serve again.
func (s *GorushServer) SetDown(isDown bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isDown = isDown
}

// DisableIOS drops iOS entries without a log, as gorush's default configuration does.
func (s *GorushServer) DisableIOS() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isIOSDisabled = true
}

// FailToken reports each push to token as failed, with the error text of APNs or FCM.
func (s *GorushServer) FailToken(token, errorText string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.tokenErrors == nil {
		s.tokenErrors = map[string]string{}
	}
	s.tokenErrors[token] = errorText
}

// CountRefusedRequests returns how many requests arrived while the server was down.
func (s *GorushServer) CountRefusedRequests() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.refusedCount
}

// ListDelivered returns the delivered pushes, oldest first.
func (s *GorushServer) ListDelivered() []GorushPush {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.delivered)
}

func (s *GorushServer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if r.Method != http.MethodPost || r.URL.Path != "/api/push" {
		http.NotFound(w, r)
		return
	}
	var request struct {
		Notifications []GorushPush `json:"notifications"`
	}
	err := json.NewDecoder(r.Body).Decode(&request)
	if entryCount := len(request.Notifications); err != nil || entryCount == 0 || entryCount > gorushMaxEntryCount {
		http.Error(w, `{"code":400,"message":"invalid notifications field"}`, http.StatusBadRequest)
		return
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isDown {
		s.refusedCount++
		w.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(s.deliverEntries(request.Notifications))
}

func (s *GorushServer) deliverEntries(entries []GorushPush) gorushReply {
	reply := gorushReply{Success: "ok", Logs: []map[string]string{}}
	for _, entry := range entries {
		platform := gorushPlatformNames[entry.Platform]
		if platform == "ios" && s.isIOSDisabled {
			continue
		}
		for _, token := range entry.Tokens {
			reply.Counts++
			if errorText, hasError := s.tokenErrors[token]; hasError {
				reply.Logs = append(reply.Logs, map[string]string{
					"notif_id": entry.ID, "type": "failed-push", "platform": platform,
					"token": strings.Repeat("*", len(token)), "error": errorText,
				})
				continue
			}
			entry.ReceivedAt = time.Now()
			s.delivered = append(s.delivered, entry)
		}
	}
	return reply
}
