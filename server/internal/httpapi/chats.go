package httpapi

import (
	"context"

	"guixa/server/internal/api"
	"guixa/server/internal/page"
)

// CreateChat implements POST /chats, whose body is optional.
func (s *Server) CreateChat(ctx context.Context, request api.CreateChatRequestObject) (api.CreateChatResponseObject, error) {
	var input api.ChatInput
	if request.Body != nil {
		input = *request.Body
	}
	chat, err := s.Chats.Create(ctx, getUserID(ctx), input)
	return api.CreateChat201JSONResponse(chat), err
}

// ListChats implements GET /chats.
func (s *Server) ListChats(ctx context.Context, request api.ListChatsRequestObject) (api.ListChatsResponseObject, error) {
	chats, err := s.Chats.List(ctx, getUserID(ctx), page.Request(request.Params))
	return api.ListChats200JSONResponse(chats), err
}

// GetChat implements GET /chats/{id}.
func (s *Server) GetChat(ctx context.Context, request api.GetChatRequestObject) (api.GetChatResponseObject, error) {
	chat, err := s.Chats.Get(ctx, getUserID(ctx), request.ID)
	return api.GetChat200JSONResponse(chat), err
}

// DeleteChat implements DELETE /chats/{id}.
func (s *Server) DeleteChat(ctx context.Context, request api.DeleteChatRequestObject) (api.DeleteChatResponseObject, error) {
	return api.DeleteChat204Response{}, s.Chats.Delete(ctx, getUserID(ctx), request.ID)
}

// ListMessages implements GET /chats/{id}/messages.
func (s *Server) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	messages, err := s.Chats.ListMessages(ctx, getUserID(ctx), request.ID, page.Request(request.Params), getLanguage(ctx))
	return api.ListMessages200JSONResponse(messages), err
}

// SendMessage implements POST /chats/{id}/messages.
func (s *Server) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	events, err := s.Chats.SendMessage(ctx, getUserID(ctx), request.ID, *request.Body, getLanguage(ctx))
	return eventStream{ctx, events}, err
}
