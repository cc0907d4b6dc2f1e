package chat

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"guixa/server/internal/api"
	"guixa/server/internal/chat/chatdb"
	"guixa/server/internal/generation"
	"guixa/server/internal/llm"
	"guixa/server/internal/problem"
	"guixa/server/internal/sse"
)

const maxToolRounds, maxCallsPerRound = 3, 6

// content is what a reply holds so far.
type content struct {
	text  string
	cards []chatdb.Card
}

type snapshot = generation.Snapshot[content]

// replyJob is the generation.Job of one attempt at a reply.
type replyJob struct {
	exchange
	service  *Service
	language api.Language
}

// Generate alternates between the model and its tool calls until the model answers without one.
func (j *replyJob) Generate(ctx context.Context, publish func(content)) error {
	request, err := j.buildRequest(ctx)
	if err != nil {
		return err
	}
	output := draft{publish: publish}
	for round := 0; ; round++ {
		request.ID = fmt.Sprintf("reply=%s attempt=%d round=%d", j.reply.ID, j.reply.Attempt, round)
		if round == maxToolRounds {
			request.Tools = nil
		}
		output.startRound()
		calls, err := j.service.deps.Model.Stream(ctx, request, output.appendText)
		switch {
		case err != nil:
			return err
		case len(calls) == 0 && output.isEmpty():
			return llm.NewIncompleteError(errors.New("the reply is empty"))
		case len(calls) == 0:
			return nil
		case round == maxToolRounds || len(calls) > maxCallsPerRound:
			return llm.NewIncompleteError(fmt.Errorf("%d tool calls in round %d exceed the limits", len(calls), round))
		}

		request.Messages = append(request.Messages, llm.NewAssistantMessage(output.getRoundText(), calls...))
		for _, call := range calls {
			result, err := j.runTool(ctx, call, output.appendCard)
			if err != nil {
				return err
			}
			request.Messages = append(request.Messages, llm.NewToolMessage(call, result))
		}
	}
}

func (j *replyJob) Save(ctx context.Context, state snapshot) (bool, error) {
	rowCount, err := j.service.queries.SaveReplyAttempt(ctx, chatdb.SaveReplyAttemptParams{
		ID: j.reply.ID, Attempt: state.Attempt, Text: state.Output.text, Cards: append([]chatdb.Card{}, state.Output.cards...),
		ErrorCode: state.ErrorCode, IsRunning: state.IsRunning, LeaseDuration: generation.LeaseDuration,
	})
	if err != nil {
		return false, fmt.Errorf("save reply %s: %w", j.reply.ID, err)
	}
	return rowCount == 1, nil
}

func (j *replyJob) Load(ctx context.Context) (snapshot, error) {
	if err := j.service.FailInterrupted(ctx); err != nil {
		return snapshot{}, err
	}
	row, err := j.service.queries.GetReply(ctx, j.question.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return snapshot{}, problem.NotFound("message", j.reply.ID)
	}
	if err != nil {
		return snapshot{}, fmt.Errorf("get reply %s: %w", j.reply.ID, err)
	}
	return snapshot{
		Attempt: row.Attempt, Output: content{text: row.Text, cards: row.Cards},
		IsRunning: row.Status == api.MessageStatusStreaming, ErrorCode: row.ErrorCode,
	}, nil
}

func (j *replyJob) FormatStart() any {
	return api.ReplyStart{
		Message: formatMessage(j.question, j.imagePaths, j.language),
		Reply:   j.formatState(api.MessageStatusStreaming, content{}),
	}
}

func (j *replyJob) FormatChanges(previous, current content) []sse.Event {
	var events []sse.Event
	if len(current.text) > len(previous.text) {
		events = append(events, sse.Event{Name: "delta", Data: api.ReplyDelta{Text: current.text[len(previous.text):]}})
	}
	for index := len(previous.cards); index < len(current.cards); index++ {
		events = append(events, sse.Event{Name: "card", Data: formatCard(current.cards[index], j.language)})
	}
	return events
}

func (j *replyJob) FormatResult(output content) any {
	return j.formatState(api.MessageStatusDone, output)
}

func (j *replyJob) formatState(status api.MessageStatus, output content) api.Message {
	row := j.reply
	row.Status, row.Text, row.Cards, row.ErrorCode = status, output.text, output.cards, ""
	return formatMessage(row, nil, j.language)
}

// draft accumulates a reply over its rounds, and publishes each addition.
type draft struct {
	publish     func(content)
	text        strings.Builder
	cards       []chatdb.Card
	roundOffset int
}

func (d *draft) startRound() {
	d.roundOffset = d.text.Len()
}

func (d *draft) getRoundText() string {
	return strings.TrimSpace(d.text.String()[d.roundOffset:])
}

func (d *draft) isEmpty() bool {
	return d.text.Len() == 0 && len(d.cards) == 0
}

// appendText starts a paragraph at each round after the first.
func (d *draft) appendText(fragment string) error {
	if d.roundOffset > 0 && d.roundOffset == d.text.Len() {
		d.text.WriteString("\n\n")
	}
	d.text.WriteString(fragment)
	d.publish(content{text: d.text.String(), cards: d.cards})
	return nil
}

func (d *draft) appendCard(card chatdb.Card) {
	d.cards = append(d.cards, card)
	d.publish(content{text: d.text.String(), cards: d.cards})
}
