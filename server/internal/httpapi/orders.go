package httpapi

import (
	"context"

	"guixa/server/internal/api"
)

// ListOrders implements GET /orders.
func (s *Server) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	orders, err := s.Orders.List(ctx, getUserID(ctx), request.Params, getLanguage(ctx))
	return api.ListOrders200JSONResponse(orders), err
}

// CreateOrder implements POST /orders.
func (s *Server) CreateOrder(ctx context.Context, request api.CreateOrderRequestObject) (api.CreateOrderResponseObject, error) {
	order, err := s.Orders.Create(ctx, getUserID(ctx), *request.Body, getLanguage(ctx))
	return api.CreateOrder201JSONResponse(order), err
}

// GetOrder implements GET /orders/{id}.
func (s *Server) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	order, err := s.Orders.Get(ctx, getUserID(ctx), request.ID, getLanguage(ctx))
	return api.GetOrder200JSONResponse(order), err
}

// CancelOrder implements POST /orders/{id}/cancel.
func (s *Server) CancelOrder(ctx context.Context, request api.CancelOrderRequestObject) (api.CancelOrderResponseObject, error) {
	order, err := s.Orders.Cancel(ctx, getUserID(ctx), request.ID, getLanguage(ctx))
	return api.CancelOrder200JSONResponse(order), err
}

// CreateTrackingLink implements POST /orders/{id}/tracking-link.
func (s *Server) CreateTrackingLink(ctx context.Context, request api.CreateTrackingLinkRequestObject) (api.CreateTrackingLinkResponseObject, error) {
	order, err := s.Orders.CreateTrackingLink(ctx, getUserID(ctx), request.ID, getLanguage(ctx))
	return api.CreateTrackingLink200JSONResponse(order), err
}

// RevokeTrackingLink implements DELETE /orders/{id}/tracking-link.
func (s *Server) RevokeTrackingLink(ctx context.Context, request api.RevokeTrackingLinkRequestObject) (api.RevokeTrackingLinkResponseObject, error) {
	return api.RevokeTrackingLink204Response{}, s.Orders.RevokeTrackingLink(ctx, getUserID(ctx), request.ID)
}
