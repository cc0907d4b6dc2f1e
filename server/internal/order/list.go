package order

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"guixa/server/internal/api"
	"guixa/server/internal/order/orderdb"
	"guixa/server/internal/page"
)

// List returns a page of the user's orders, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params api.ListOrdersParams, language api.Language) (api.OrderPage, error) {
	request := page.Request{Cursor: params.Cursor, Limit: params.Limit}
	before, err := page.DecodeKey(request, page.NewestKey)
	if err != nil {
		return api.OrderPage{}, err
	}
	rows, err := s.queries.ListOwnOrders(ctx, orderdb.ListOwnOrdersParams{
		UserID:            userID,
		Status:            string(params.Status),
		ReceiverAddressID: convertOptionalID(params.ReceiverAddressID),
		Pattern:           buildFirstLinePattern(parseSearchTerm(params.Q)),
		BeforeTime:        before.Time,
		BeforeID:          before.ID,
		RowLimit:          int(request.RowLimit()),
	})
	if err != nil {
		return api.OrderPage{}, fmt.Errorf("list orders of user %s: %w", userID, err)
	}
	rows, nextCursor := page.SplitRows(request, rows, getTimeKey)
	return s.convertPage(rows, nextCursor, language), nil
}

func getTimeKey(row orderdb.Order) page.TimeKey {
	return page.TimeKey{Time: row.CreatedAt, ID: row.ID}
}
