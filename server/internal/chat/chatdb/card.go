// Package chatdb holds the generated queries of package chat, and the type of their JSON column.
package chatdb

import (
	"guixa/server/internal/api"
	"guixa/server/internal/customs"
)

// Card is the stored result of a tool call. Findings hold both languages, so that history follows the reader's.
type Card struct {
	Kind            api.MessageCardKind `json:"kind"`
	DestinationCode string              `json:"destination_code"`
	Findings        []customs.Finding   `json:"findings,omitzero"`
	Quote           api.Quote           `json:"quote,omitzero"`
}
