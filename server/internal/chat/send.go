package chat

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/api"
	"guixa/server/internal/chat/chatdb"
	"guixa/server/internal/generation"
	"guixa/server/internal/postgres"
	"guixa/server/internal/problem"
	"guixa/server/internal/sse"
	"guixa/server/internal/text"
)

// exchange is a user's message and the reply to it.
type exchange struct {
	chat       chatdb.Chat
	question   chatdb.Message
	imagePaths []string
	reply      chatdb.Message
	// isClaimed tells whether this request is the one that generates the reply.
	isClaimed bool
}

// SendMessage stores a message and returns the events of its reply.
// A repeated id replays a running or finished reply, and restarts a failed one.
func (s *Service) SendMessage(ctx context.Context, userID, chatID uuid.UUID, input api.MessageInput, language api.Language) (<-chan sse.Event, error) {
	input.Text = text.Clean(input.Text)
	// A crashed server's reply would otherwise block this chat until the periodic task runs.
	if err := s.FailInterrupted(ctx); err != nil {
		return nil, err
	}

	job := &replyJob{service: s, language: language}
	err := pgx.BeginFunc(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		queries := s.queries.WithTx(tx)
		chat, err := queries.LockChat(ctx, chatdb.LockChatParams{ID: chatID, UserID: userID})
		if err != nil {
			return wrapChatError(err, "lock", chatID)
		}
		job.exchange, err = s.claimExchange(ctx, queries, chat, input)
		return err
	})
	switch {
	case postgres.ViolatesConstraint(err, "messages_pkey"):
		return nil, newMessageConflictError(input.ID)
	case postgres.ViolatesConstraint(err, "messages_one_streaming_reply_idx"):
		return nil, problem.New(api.ErrorCodeReplyInProgress, "chat %s is streaming another reply", chatID)
	case err != nil:
		return nil, fmt.Errorf("send message %s: %w", input.ID, err)
	case job.isClaimed:
		return generation.Start(ctx, s.deps.Runner, job, job.reply.Attempt), nil
	default:
		return generation.Replay(ctx, job, job.reply.Attempt), nil
	}
}

// claimExchange needs the lock on chat, which lets only one of several equal requests claim the reply.
func (s *Service) claimExchange(ctx context.Context, queries *chatdb.Queries, chat chatdb.Chat, input api.MessageInput) (exchange, error) {
	stored, err := queries.GetQuestion(ctx, chatdb.GetQuestionParams{ID: input.ID, ChatID: chat.ID})
	if errors.Is(err, pgx.ErrNoRows) {
		return s.insertExchange(ctx, queries, chat, input)
	}
	if err != nil {
		return exchange{}, err
	}
	// A retry may leave the content out, but not change it.
	if input.Text != "" && input.Text != stored.Message.Text || len(input.ImagePaths) > 0 && !slices.Equal(input.ImagePaths, stored.ImagePaths) {
		return exchange{}, newMessageConflictError(input.ID)
	}

	result := exchange{chat: chat, question: stored.Message, imagePaths: stored.ImagePaths}
	if result.reply, err = queries.GetReply(ctx, input.ID); err != nil || result.reply.Status != api.MessageStatusFailed {
		return result, err
	}
	if err := s.countAttempt(ctx, messageLimitName, chat.UserID); err != nil {
		return result, err
	}
	result.isClaimed = true
	result.reply, err = queries.RestartReply(ctx, chatdb.RestartReplyParams{
		ID: result.reply.ID, ChatID: chat.ID, LeaseDuration: generation.LeaseDuration,
	})
	return result, err
}

func (s *Service) insertExchange(ctx context.Context, queries *chatdb.Queries, chat chatdb.Chat, input api.MessageInput) (result exchange, err error) {
	if input.Text == "" && len(input.ImagePaths) == 0 {
		return result, problem.InvalidField("text", api.FieldErrorCodeRequired)
	}
	if err := s.countAttempt(ctx, messageLimitName, chat.UserID); err != nil {
		return result, err
	}

	now := s.deps.Now()
	result = exchange{chat: chat, imagePaths: input.ImagePaths, isClaimed: true}
	result.question, err = queries.InsertQuestion(ctx, chatdb.InsertQuestionParams{
		ID: input.ID, ChatID: chat.ID, SequenceNumber: chat.MessageCount + 1, Text: input.Text, CreatedAt: now,
	})
	if err != nil {
		return result, err
	}
	if err := attachImages(ctx, queries, chat.UserID, input); err != nil {
		return result, err
	}
	result.reply, err = queries.InsertReply(ctx, chatdb.InsertReplyParams{
		ID: uuid.Must(uuid.NewV7()), ChatID: chat.ID, SequenceNumber: result.question.SequenceNumber + 1,
		ReplyToID: uuid.NullUUID{UUID: input.ID, Valid: true}, LeaseDuration: generation.LeaseDuration, CreatedAt: now,
	})
	if err != nil {
		return result, err
	}
	return result, queries.UpdateChat(ctx, chatdb.UpdateChatParams{
		ID: chat.ID, UserID: chat.UserID, Title: cmp.Or(chat.Title, truncateLine(input.Text, maxTitleLength)),
		MessageCount: result.reply.SequenceNumber, UpdatedAt: now,
	})
}

// attachImages refuses an image_path that is unknown, another user's or repeated.
func attachImages(ctx context.Context, queries *chatdb.Queries, userID uuid.UUID, input api.MessageInput) error {
	if len(input.ImagePaths) == 0 {
		return nil
	}
	rowCount, err := queries.AttachImages(ctx, chatdb.AttachImagesParams{MessageID: input.ID, UserID: userID, ImagePaths: input.ImagePaths})
	if err == nil && int(rowCount) != len(input.ImagePaths) {
		return problem.InvalidField("image_paths", api.FieldErrorCodeInvalid)
	}
	return err
}

func newMessageConflictError(id uuid.UUID) error {
	return problem.New(api.ErrorCodeIDConflict, "id %s names a different message", id)
}
