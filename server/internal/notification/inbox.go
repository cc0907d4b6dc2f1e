package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"guixa/server/internal/api"
	"guixa/server/internal/notification/notificationdb"
	"guixa/server/internal/page"
)

// List returns a page of the user's inbox, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, request page.Request) (api.NotificationPage, error) {
	key, err := page.DecodeKey(request, page.NewestKey)
	if err != nil {
		return api.NotificationPage{}, err
	}
	rows, err := s.queries.ListInbox(ctx, notificationdb.ListInboxParams{
		UserID: userID, CursorTime: key.Time, CursorID: key.ID, RowLimit: request.RowLimit(),
	})
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications of user %s: %w", userID, err)
	}
	unreadCount, err := s.queries.CountUnread(ctx, userID)
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("count unread notifications of user %s: %w", userID, err)
	}

	rows, nextCursor := page.SplitRows(request, rows, func(row notificationdb.Notification) page.TimeKey {
		return page.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		items[index] = convertRow(row)
	}
	return api.NotificationPage{Items: items, NextCursor: nextCursor, UnreadCount: int(unreadCount)}, nil
}

// MarkRead marks the user's notifications with these ids as read, or all of them when ids is nil.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, ids []uuid.UUID) error {
	var err error
	if ids == nil {
		err = s.queries.MarkAllRead(ctx, notificationdb.MarkAllReadParams{UserID: userID, Now: s.deps.Now()})
	} else {
		err = s.queries.MarkRead(ctx, notificationdb.MarkReadParams{UserID: userID, Ids: ids, Now: s.deps.Now()})
	}
	if err != nil {
		return fmt.Errorf("mark notifications of user %s as read: %w", userID, err)
	}
	return nil
}

func convertRow(row notificationdb.Notification) api.Notification {
	notification := api.Notification{
		ID: row.ID, OrderID: row.OrderID.UUID, ForStaff: row.ForStaff, Title: row.Title, Body: row.Body, CreatedAt: row.CreatedAt,
	}
	if row.ReadAt != nil {
		notification.ReadAt = *row.ReadAt
	}
	return notification
}
