package httpapi

import (
	"context"

	"guixa/server/internal/api"
)

// CreateScan implements POST /scans.
func (s *Server) CreateScan(ctx context.Context, request api.CreateScanRequestObject) (api.CreateScanResponseObject, error) {
	events, err := s.Scans.Create(ctx, getUserID(ctx), request.Body, getLanguage(ctx))
	return eventStream{ctx, events}, err
}

// ListScans implements GET /scans.
func (s *Server) ListScans(ctx context.Context, request api.ListScansRequestObject) (api.ListScansResponseObject, error) {
	scans, err := s.Scans.List(ctx, getUserID(ctx), request.Params, getLanguage(ctx))
	return api.ListScans200JSONResponse(scans), err
}

// GetScan implements GET /scans/{id}.
func (s *Server) GetScan(ctx context.Context, request api.GetScanRequestObject) (api.GetScanResponseObject, error) {
	scan, err := s.Scans.Get(ctx, getUserID(ctx), request.ID, getLanguage(ctx))
	return api.GetScan200JSONResponse(scan), err
}
