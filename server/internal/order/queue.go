package order

import (
	"context"
	"fmt"

	"guixa/server/internal/api"
	"guixa/server/internal/order/orderdb"
	"guixa/server/internal/page"
)

// queueKey is a position in the queue, which lists submitted orders oldest first and then the others newest first.
type queueKey struct {
	page.TimeKey
	IsSubmitted bool `json:"s"`
}

// ListQueue returns a page of all users' orders. With a search term they are newest first, whatever their status.
func (s *Service) ListQueue(ctx context.Context, params api.ListStaffOrdersParams, language api.Language) (api.OrderPage, error) {
	request := page.Request{Cursor: params.Cursor, Limit: params.Limit}
	var rows []orderdb.Order
	var err error
	if term := parseSearchTerm(params.Q); term != "" {
		rows, err = s.searchQueueRows(ctx, request, params.Status, term)
	} else {
		rows, err = s.listQueueRows(ctx, request, params.Status)
	}
	if err != nil {
		return api.OrderPage{}, fmt.Errorf("list order queue: %w", err)
	}
	rows, nextCursor := page.SplitRows(request, rows, func(row orderdb.Order) queueKey {
		return queueKey{TimeKey: getTimeKey(row), IsSubmitted: row.Status == api.OrderStatusSubmitted}
	})
	return s.convertPage(rows, nextCursor, language), nil
}

func (s *Service) listQueueRows(ctx context.Context, request page.Request, statusFilter api.OrderStatus) ([]orderdb.Order, error) {
	key, err := page.DecodeKey(request, queueKey{IsSubmitted: true})
	if err != nil {
		return nil, err
	}
	var submitted []orderdb.Order
	if key.IsSubmitted && (statusFilter == "" || statusFilter == api.OrderStatusSubmitted) {
		submitted, err = s.queries.ListSubmittedOrders(ctx, orderdb.ListSubmittedOrdersParams{
			AfterTime: key.Time, AfterID: key.ID, RowLimit: int(request.RowLimit()),
		})
		if err != nil || len(submitted) == int(request.RowLimit()) {
			return submitted, err
		}
	}

	if key.IsSubmitted {
		key.TimeKey = page.NewestKey
	}
	var otherStatuses []string
	for _, status := range listNextStatuses(api.OrderStatusSubmitted) {
		if statusFilter == "" || statusFilter == status {
			otherStatuses = append(otherStatuses, string(status))
		}
	}
	others, err := s.queries.ListOrdersInStatuses(ctx, orderdb.ListOrdersInStatusesParams{
		Statuses: otherStatuses, BeforeTime: key.Time, BeforeID: key.ID, RowLimit: int(request.RowLimit()),
	})
	return append(submitted, others...), err
}

func (s *Service) searchQueueRows(ctx context.Context, request page.Request, statusFilter api.OrderStatus, term string) ([]orderdb.Order, error) {
	firstKey := page.NewestKey
	if bound, hasBound := findCodeTimeBound(term); hasBound {
		firstKey.Time = bound
	}
	before, err := page.DecodeKey(request, firstKey)
	if err != nil {
		return nil, err
	}
	return s.queries.SearchOrders(ctx, orderdb.SearchOrdersParams{
		Status: string(statusFilter), Term: term, Pattern: buildPattern(term),
		BeforeTime: before.Time, BeforeID: before.ID, RowLimit: int(request.RowLimit()),
	})
}

// CountByStatus returns the number of orders in every status, in the order of the statuses.
func (s *Service) CountByStatus(ctx context.Context) ([]api.OrderCount, error) {
	rows, err := s.queries.CountOrders(ctx)
	if err != nil {
		return nil, fmt.Errorf("count orders: %w", err)
	}
	countByStatus := map[api.OrderStatus]int{}
	for _, row := range rows {
		countByStatus[row.Status] = row.OrderCount
	}
	counts := make([]api.OrderCount, len(Statuses))
	for index, status := range Statuses {
		counts[index] = api.OrderCount{Status: status, Count: countByStatus[status]}
	}
	return counts, nil
}
