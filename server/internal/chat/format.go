package chat

import (
	"regexp"
	"strings"

	"guixa/server/internal/api"
	"guixa/server/internal/chat/chatdb"
	"guixa/server/internal/customs"
	"guixa/server/internal/text"
)

const maxTitleLength, maxPreviewLength = 60, 120

func formatChat(row chatdb.ChatSummary) api.Chat {
	return api.Chat{
		ID:        row.ID,
		Title:     row.Title,
		Preview:   truncateLine(stripMarkdown(row.LatestText), maxPreviewLength),
		ScanID:    row.ScanID.UUID,
		UpdatedAt: row.UpdatedAt,
	}
}

func formatMessage(row chatdb.Message, imagePaths []string, language api.Language) api.Message {
	cards := make([]api.MessageCard, len(row.Cards))
	for index, card := range row.Cards {
		cards[index] = formatCard(card, language)
	}
	return api.Message{
		ID:         row.ID,
		ChatID:     row.ChatID,
		Role:       row.Role,
		Text:       row.Text,
		ImagePaths: append([]string{}, imagePaths...),
		Cards:      cards,
		Status:     row.Status,
		ErrorCode:  row.ErrorCode,
		ReplyToID:  row.ReplyToID.UUID,
		CreatedAt:  row.CreatedAt,
	}
}

func formatCard(card chatdb.Card, language api.Language) api.MessageCard {
	return api.MessageCard{
		Kind: card.Kind, DestinationCode: card.DestinationCode, Items: customs.LocalizeFindings(card.Findings, language), Quote: card.Quote,
	}
}

// markdownPattern matches a line's marker, a link or image with its label as group 1, and emphasis or code marks.
// A single asterisk counts only at the edge of a word, because people write sizes as 50*40*40.
var markdownPattern = regexp.MustCompile(`(?m)^ *(?:#+|>|[-*+]) +|!?\[([^\]]*)\]\([^)]*\)|\*\*|~~|` + "`" + `|\B\*|\*\B`)

func stripMarkdown(markdown string) string {
	return markdownPattern.ReplaceAllString(markdown, "$1")
}

// truncateLine returns value as one line of at most maxLength characters, cut between words where it has any.
func truncateLine(value string, maxLength int) string {
	characters := []rune(text.CleanLine(value))
	if len(characters) <= maxLength {
		return string(characters)
	}
	if index := strings.LastIndex(string(characters[:maxLength]), " "); index > 0 {
		return string(characters)[:index] + "…"
	}
	return string(characters[:maxLength-1]) + "…"
}
