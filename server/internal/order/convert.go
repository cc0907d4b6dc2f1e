package order

import (
	"github.com/google/uuid"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
	"guixa/server/internal/notification"
	"guixa/server/internal/order/orderdb"
)

func (s *Service) convertOrder(row orderdb.Order, language api.Language) api.Order {
	order := api.Order{
		ID:                row.ID,
		Code:              row.Code,
		Status:            row.Status,
		CanCancel:         canSenderCancel(row.Status),
		QuoteID:           row.QuoteID,
		Mode:              row.Mode,
		WeightKg:          row.WeightKg,
		Packages:          row.Packages,
		ChargeableKg:      row.ChargeableKg,
		TransitMin:        row.TransitMin,
		TransitMax:        row.TransitMax,
		EstimatedVND:      row.EstimatedVND,
		ConfirmedVND:      row.ConfirmedVND,
		Sender:            row.Sender,
		Receiver:          row.Receiver,
		ReceiverAddressID: row.ReceiverAddressID.UUID,
		GoodsDescription:  row.GoodsDescription,
		ScanID:            row.ScanID.UUID,
		FlaggedItems:      customs.LocalizeFindings(row.FlaggedItems, language),
		Carrier:           row.Carrier,
		TrackingNumber:    row.TrackingNumber,
		Events:            row.Events,
		CreatedAt:         row.CreatedAt,
	}
	if row.DimensionsCm != nil {
		order.DimensionsCm = *row.DimensionsCm
	}
	if row.Declaration != nil {
		order.Declaration = *row.Declaration
	}
	if row.TrackingToken != nil {
		order.TrackingURL = s.deps.PublicBaseURL.JoinPath("track", *row.TrackingToken).String()
	}
	order.ExpectedDelivery = estimateDelivery(order)
	return order
}

func (s *Service) convertPage(rows []orderdb.Order, nextCursor string, language api.Language) api.OrderPage {
	orders := make([]api.Order, len(rows))
	for index, row := range rows {
		orders[index] = s.convertOrder(row, language)
	}
	return api.OrderPage{Items: orders, NextCursor: nextCursor}
}

func summarizeOrder(row orderdb.Order) notification.Order {
	return notification.Order{
		ID: row.ID, OwnerID: row.UserID, Code: row.Code, Status: row.Status, Mode: row.Mode, DestinationCode: row.Receiver.CountryCode,
	}
}

func convertOptionalID(id uuid.UUID) uuid.NullUUID {
	return uuid.NullUUID{UUID: id, Valid: id != uuid.Nil}
}
