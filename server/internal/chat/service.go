// Package chat keeps conversations with the assistant.
package chat

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/api"
	"guixa/server/internal/chat/chatdb"
	"guixa/server/internal/customs"
	"guixa/server/internal/generation"
	"guixa/server/internal/llm"
	"guixa/server/internal/media"
	"guixa/server/internal/page"
	"guixa/server/internal/problem"
	"guixa/server/internal/quote"
	"guixa/server/internal/ratelimit"
	"guixa/server/internal/scan"
)

// The names of the two rate limits that MessagesPerUser sets.
const chatLimitName, messageLimitName = "chats", "messages"

// emptyRetention is how long a chat may wait for its first message.
const emptyRetention = 24 * time.Hour

// Config holds the settings of chats.
type Config struct {
	// MessagesPerUser also limits new chats, which are counted separately.
	MessagesPerUser int `env:"MESSAGES_PER_USER_PER_HOUR" envDefault:"120"`
	// ContextCharacters bounds the history that the model receives. The default suits a context of 4,096 tokens.
	ContextCharacters int `env:"CHAT_CONTEXT_CHARACTERS" envDefault:"6000"`
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool    *pgxpool.Pool
	Now     func() time.Time
	Config  Config
	Customs *customs.Service
	Limiter *ratelimit.Limiter
	Media   *media.Service
	Model   *llm.Client
	Quotes  *quote.Service
	Runner  *generation.Runner
	Scans   *scan.Service
}

// Service implements the package's use cases.
type Service struct {
	deps    Dependencies
	queries *chatdb.Queries
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, queries: chatdb.New(deps.Pool)}
}

// Create starts a chat, or returns the one that already has input's id.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, input api.ChatInput) (api.Chat, error) {
	if err := s.countAttempt(ctx, chatLimitName, userID); err != nil {
		return api.Chat{}, err
	}
	if input.ID == uuid.Nil {
		input.ID = uuid.New()
	}
	scanID := uuid.NullUUID{UUID: input.ScanID, Valid: input.ScanID != uuid.Nil}
	if scanID.Valid {
		if _, err := s.deps.Scans.GetResult(ctx, userID, input.ScanID); err != nil {
			return api.Chat{}, err
		}
	}
	err := s.queries.InsertChat(ctx, chatdb.InsertChatParams{ID: input.ID, UserID: userID, ScanID: scanID, UpdatedAt: s.deps.Now()})
	if err != nil {
		return api.Chat{}, fmt.Errorf("insert chat %s: %w", input.ID, err)
	}
	chat, err := s.Get(ctx, userID, input.ID)
	if problem.GetCode(err) == api.ErrorCodeNotFound || err == nil && scanID.Valid && chat.ScanID != input.ScanID {
		return api.Chat{}, problem.New(api.ErrorCodeIDConflict, "id %s names a different chat", input.ID)
	}
	return chat, err
}

// Get returns one of the user's chats.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (api.Chat, error) {
	row, err := s.queries.GetChat(ctx, chatdb.GetChatParams{ID: id, UserID: userID})
	if err != nil {
		return api.Chat{}, wrapChatError(err, "get", id)
	}
	return formatChat(row), nil
}

// List returns the user's chats that have a message, latest message first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, request page.Request) (api.ChatPage, error) {
	key, err := page.DecodeKey(request, page.NewestKey)
	if err != nil {
		return api.ChatPage{}, err
	}
	rows, err := s.queries.ListChats(ctx, chatdb.ListChatsParams{
		UserID: userID, CursorTime: key.Time, CursorID: key.ID, RowLimit: request.RowLimit(),
	})
	if err != nil {
		return api.ChatPage{}, fmt.Errorf("list chats of user %s: %w", userID, err)
	}
	rows, nextCursor := page.SplitRows(request, rows, func(row chatdb.ChatSummary) page.TimeKey {
		return page.TimeKey{Time: row.UpdatedAt, ID: row.ID}
	})
	chats := make([]api.Chat, len(rows))
	for index, row := range rows {
		chats[index] = formatChat(row)
	}
	return api.ChatPage{Items: chats, NextCursor: nextCursor}, nil
}

// Delete removes a chat with its messages, and those of its images that nothing else uses.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	imagePaths, err := s.queries.DeleteChat(ctx, chatdb.DeleteChatParams{ID: id, UserID: userID})
	if err != nil {
		return wrapChatError(err, "delete", id)
	}
	return s.deps.Media.DeleteImages(ctx, userID, imagePaths)
}

// ListMessages returns the messages of one of the user's chats, newest first.
func (s *Service) ListMessages(ctx context.Context, userID, chatID uuid.UUID, request page.Request, language api.Language) (api.MessagePage, error) {
	beforeSequenceNumber, err := page.DecodeKey(request, int32(math.MaxInt32))
	if err != nil {
		return api.MessagePage{}, err
	}
	rows, err := s.queries.ListMessages(ctx, chatdb.ListMessagesParams{
		ChatID: chatID, UserID: userID, BeforeSequenceNumber: beforeSequenceNumber, RowLimit: request.RowLimit(),
	})
	if err != nil {
		return api.MessagePage{}, fmt.Errorf("list messages of chat %s: %w", chatID, err)
	}
	if len(rows) == 0 {
		// Only the chat itself tells an empty one from a missing one.
		_, err := s.Get(ctx, userID, chatID)
		return api.MessagePage{Items: []api.Message{}}, err
	}
	rows, nextCursor := page.SplitRows(request, rows, func(row chatdb.ListMessagesRow) int32 { return row.Message.SequenceNumber })
	messages := make([]api.Message, len(rows))
	for index, row := range rows {
		messages[index] = formatMessage(row.Message, row.ImagePaths, language)
	}
	return api.MessagePage{Items: messages, NextCursor: nextCursor}, nil
}

// FailInterrupted marks the replies of a crashed server as failed.
func (s *Service) FailInterrupted(ctx context.Context) error {
	if err := s.queries.FailInterruptedReplies(ctx); err != nil {
		return fmt.Errorf("fail interrupted replies: %w", err)
	}
	return nil
}

// DeleteEmpty removes old chats that never got a message, and that List therefore never showed.
func (s *Service) DeleteEmpty(ctx context.Context) error {
	if err := s.queries.DeleteEmptyChats(ctx, s.deps.Now().Add(-emptyRetention)); err != nil {
		return fmt.Errorf("delete empty chats: %w", err)
	}
	return nil
}

func (s *Service) countAttempt(ctx context.Context, limitName string, userID uuid.UUID) error {
	limit := ratelimit.Limit{Name: limitName, PerHour: s.deps.Config.MessagesPerUser, Code: api.ErrorCodeMessageRateLimited}
	return s.deps.Limiter.CountAttempt(ctx, limit, userID.String())
}

func wrapChatError(err error, operation string, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NotFound("chat", id)
	}
	return fmt.Errorf("%s chat %s: %w", operation, id, err)
}
