// Package httpapi serves openapi.yaml. A handler makes one service call and wraps its result.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"guixa/server/internal/account"
	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/chat"
	"guixa/server/internal/customs"
	"guixa/server/internal/live"
	"guixa/server/internal/media"
	"guixa/server/internal/notification"
	"guixa/server/internal/order"
	"guixa/server/internal/place"
	"guixa/server/internal/problem"
	"guixa/server/internal/quote"
	"guixa/server/internal/scan"
)

// readinessTimeout reports a database that hangs as quickly as one that refuses.
const readinessTimeout = 3 * time.Second

// Server implements every operation of openapi.yaml, in one file for each resource.
type Server struct {
	Accounts      *account.Service
	Addresses     *address.Service
	Chats         *chat.Service
	Customs       *customs.Service
	Live          *live.Hub
	Media         *media.Service
	Notifications *notification.Service
	Orders        *order.Service
	Places        *place.Index
	Quotes        *quote.Service
	Scans         *scan.Service

	Pool           *pgxpool.Pool
	Logger         *slog.Logger
	Metrics        prometheus.Registerer
	TrustedProxies []netip.Prefix
}

// NewHandler returns the handler of every route.
func NewHandler(server *Server) (http.Handler, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	writeMalformedRequest := func(w http.ResponseWriter, r *http.Request, err error) {
		writeError(w, r, problem.New(api.ErrorCodeMalformedRequest, "%v", err))
	}
	operations := api.NewStrictHandlerWithOptions(server, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeMalformedRequest,
		ResponseErrorHandlerFunc: writeError,
	})
	routes := api.HandlerWithOptions(operations, api.StdHTTPServerOptions{
		BaseRouter:       newRouter(server, spec),
		ErrorHandlerFunc: writeMalformedRequest,
	})
	return server.observeRequests(routes), nil
}

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness implements GET /readyz. It ignores Redis, without which orders are still served.
func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.Pool.Ping(ctx); err != nil {
		return nil, problem.Wrap(err, api.ErrorCodeServiceUnavailable, "PostgreSQL is unreachable")
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
