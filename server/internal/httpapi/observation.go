package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"guixa/server/internal/problem"
)

// observeRequests gives each request an id and its state, and records its outcome in the log and the metrics.
func (s *Server) observeRequests(next http.Handler) http.Handler {
	durations := promauto.With(s.Metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "http_request_duration_seconds",
		Help:    "Time from the start of a request to the end of its response.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 12),
	}, []string{"route", "status"})
	next = recoverPanics(next)

	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestID := uuid.NewString()
		w.Header().Set("X-Request-Id", requestID)
		w.Header().Set("X-Content-Type-Options", "nosniff")
		w.Header().Set("Cache-Control", "no-store")

		state := &requestState{request: r, route: "unknown"}
		ctx := context.WithValue(r.Context(), requestStateKey{}, state)
		response := httpsnoop.CaptureMetrics(next, w, r.WithContext(ctx))

		durations.WithLabelValues(state.route, strconv.Itoa(response.Code)).Observe(response.Duration.Seconds())
		s.logRequest(ctx, requestID, response)
	})
}

// logRequest omits the URL and the detail of a refusal, which can quote what a user typed.
func (s *Server) logRequest(ctx context.Context, requestID string, response httpsnoop.Metrics) {
	state := getRequestState(ctx)
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("route", state.route),
		slog.Int("status", response.Code),
		slog.Float64("duration_ms", float64(response.Duration.Microseconds())/1000),
	}
	switch {
	case response.Code >= http.StatusInternalServerError:
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", state.err))
	case state.err != nil:
		attributes = append(attributes, slog.String("code", string(problem.GetCode(state.err))))
	}
	s.Logger.LogAttrs(ctx, level, "request", attributes...)
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
