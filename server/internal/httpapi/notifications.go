package httpapi

import (
	"context"

	"guixa/server/internal/api"
	"guixa/server/internal/live"
	"guixa/server/internal/page"
)

// ListNotifications implements GET /notifications.
func (s *Server) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	inbox, err := s.Notifications.List(ctx, getUserID(ctx), page.Request(request.Params))
	return api.ListNotifications200JSONResponse(inbox), err
}

// MarkNotificationsRead implements POST /notifications/read.
func (s *Server) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, s.Notifications.MarkRead(ctx, getUserID(ctx), request.Body.Ids)
}

// StreamEvents implements GET /events.
func (s *Server) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	principal := getPrincipal(ctx)
	subscriber := live.Subscriber{UserID: principal.UserID, SessionID: principal.SessionID, IsStaff: principal.Role == api.RoleStaff}
	return eventStream{ctx, s.Live.Subscribe(ctx, subscriber)}, nil
}
