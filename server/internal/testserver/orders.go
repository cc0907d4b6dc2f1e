package testserver

import (
	"github.com/google/uuid"

	"guixa/server/internal/api"
)

// CreateQuote prices one package of 5 kg.
func (c *Client) CreateQuote(destinationCode string) api.Quote {
	c.t.Helper()
	return Decode[api.Quote](c.Post("/quotes", api.QuoteInput{DestinationCode: destinationCode, WeightKg: 5, Packages: 1}))
}

// NewOrderInput returns a valid booking by air to Japan, with a new id and a new quote.
func (c *Client) NewOrderInput() api.OrderInput {
	c.t.Helper()
	return api.OrderInput{
		ID:               uuid.New(),
		QuoteID:          c.CreateQuote("JP").ID,
		Mode:             api.ModeAir,
		Sender:           NewSenderAddress(),
		Receiver:         NewReceiverAddress("JP"),
		GoodsDescription: "áo len",
	}
}

// CreateOrder books NewOrderInput, after applying each of edits to it.
func (c *Client) CreateOrder(edits ...func(*api.OrderInput)) api.Order {
	c.t.Helper()
	input := c.NewOrderInput()
	for _, applyEdit := range edits {
		applyEdit(&input)
	}
	return Decode[api.Order](c.Post("/orders", input))
}

// GetOrder returns one of the Client's own orders.
func (c *Client) GetOrder(id uuid.UUID) api.Order {
	c.t.Helper()
	return Decode[api.Order](c.Get("/orders/" + id.String()))
}

// UpdateOrder changes an order as a consultant.
func (c *Client) UpdateOrder(id uuid.UUID, update api.OrderUpdate) api.Order {
	c.t.Helper()
	return Decode[api.Order](c.Patch("/staff/orders/"+id.String(), update))
}
