package httpapi

import (
	"context"

	"guixa/server/internal/api"
)

// ListStaffOrders implements GET /staff/orders.
func (s *Server) ListStaffOrders(ctx context.Context, request api.ListStaffOrdersRequestObject) (api.ListStaffOrdersResponseObject, error) {
	orders, err := s.Orders.ListQueue(ctx, request.Params, getLanguage(ctx))
	return api.ListStaffOrders200JSONResponse(orders), err
}

// CountStaffOrders implements GET /staff/order-counts.
func (s *Server) CountStaffOrders(ctx context.Context, _ api.CountStaffOrdersRequestObject) (api.CountStaffOrdersResponseObject, error) {
	counts, err := s.Orders.CountByStatus(ctx)
	return api.CountStaffOrders200JSONResponse{Items: counts}, err
}

// GetStaffOrder implements GET /staff/orders/{id}.
func (s *Server) GetStaffOrder(ctx context.Context, request api.GetStaffOrderRequestObject) (api.GetStaffOrderResponseObject, error) {
	order, err := s.Orders.GetForStaff(ctx, request.ID, getLanguage(ctx))
	return api.GetStaffOrder200JSONResponse(order), err
}

// UpdateStaffOrder implements PATCH /staff/orders/{id}.
func (s *Server) UpdateStaffOrder(ctx context.Context, request api.UpdateStaffOrderRequestObject) (api.UpdateStaffOrderResponseObject, error) {
	order, err := s.Orders.Update(ctx, getUserID(ctx), request.ID, *request.Body, getLanguage(ctx))
	return api.UpdateStaffOrder200JSONResponse(order), err
}
