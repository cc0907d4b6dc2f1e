package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"guixa/server/internal/api"
)

const (
	// maxBatchSize is gorush's default for core.max_notification.
	maxBatchSize = 100
	// maxBodyLength, in characters, keeps any text inside the 4 KB payload of APNs and FCM.
	maxBodyLength = 400

	platformIOS     = 1
	platformAndroid = 2
)

// unregisteredPattern matches the errors of APNs and FCM for an uninstalled app.
// BadDeviceToken is excluded, because a gateway on the wrong APNs environment reports it for valid tokens.
var unregisteredPattern = regexp.MustCompile(`(?i)unregistered|not[- ]?registered|requested entity was not found`)

// Config names the push gateway.
type Config struct {
	// GatewayURL is the base URL of a gorush server with core.sync enabled, or "none".
	GatewayURL string `env:"PUSH_GATEWAY_URL,notEmpty"`
	// IOSTopic is the bundle identifier of the iOS app.
	IOSTopic string `env:"PUSH_IOS_TOPIC" envDefault:"vn.guixa.app"`
}

// NewSender returns a Sender for config.
func NewSender(config Config) (Sender, error) {
	if config.GatewayURL == "none" {
		return disabledSender{}, nil
	}
	baseURL, err := url.Parse(config.GatewayURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New(`PUSH_GATEWAY_URL must be an http or https URL, or "none"`)
	}
	return gorushSender{pushURL: baseURL.JoinPath("api/push").String(), iosTopic: config.IOSTopic}, nil
}

type disabledSender struct{}

func (disabledSender) Send(context.Context, []Message) ([]string, error) { return nil, nil }

type gorushSender struct {
	pushURL  string
	iosTopic string
}

type gorushEntry struct {
	// ID is the entry's index. It identifies a failure, whose token gorush masks.
	ID       string   `json:"notif_id"`
	Tokens   []string `json:"tokens"`
	Platform int      `json:"platform"`
	Title    string   `json:"title"`
	Message  string   `json:"message"`
	Priority string   `json:"priority"`
	Sound    string   `json:"sound"`
	Topic    string   `json:"topic,omitempty"`
	// Data nests its fields in "body", the only key that expo-notifications passes to the app on iOS.
	Data struct {
		Body struct {
			OrderID  uuid.UUID `json:"order_id,omitzero"`
			ForStaff bool      `json:"for_staff"`
		} `json:"body"`
	} `json:"data"`
}

type gorushReply struct {
	AcceptedCount int `json:"counts"`
	Logs          []struct {
		ID    string `json:"notif_id"`
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

func (s gorushSender) Send(ctx context.Context, messages []Message) (unregisteredTokens []string, err error) {
	var reasons []string
	for batch := range slices.Chunk(messages, maxBatchSize) {
		reply, err := s.postBatch(ctx, batch)
		if err != nil {
			return nil, fmt.Errorf("post %d messages to the push gateway: %w", len(batch), err)
		}
		batchTokens, batchReasons := classifyFailures(reply, batch)
		unregisteredTokens, reasons = append(unregisteredTokens, batchTokens...), append(reasons, batchReasons...)
	}
	if len(reasons) > 0 {
		slices.Sort(reasons)
		return unregisteredTokens, fmt.Errorf("%w: %s", ErrRejected, strings.Join(slices.Compact(reasons), "; "))
	}
	return unregisteredTokens, nil
}

func classifyFailures(reply gorushReply, batch []Message) (unregisteredTokens, otherReasons []string) {
	if reply.AcceptedCount < len(batch) {
		otherReasons = append(otherReasons, fmt.Sprintf("%d of %d accepted, so a platform is disabled", reply.AcceptedCount, len(batch)))
	}
	for _, entry := range reply.Logs {
		if entry.Type != "failed-push" {
			continue
		}
		index, err := strconv.Atoi(entry.ID)
		if err == nil && index >= 0 && index < len(batch) && unregisteredPattern.MatchString(entry.Error) {
			unregisteredTokens = append(unregisteredTokens, batch[index].Token)
		} else {
			otherReasons = append(otherReasons, entry.Error)
		}
	}
	return unregisteredTokens, otherReasons
}

func (s gorushSender) postBatch(ctx context.Context, batch []Message) (reply gorushReply, err error) {
	entries := make([]gorushEntry, len(batch))
	for index, message := range batch {
		entries[index] = s.buildEntry(index, message)
	}
	body, err := json.Marshal(map[string][]gorushEntry{"notifications": entries})
	if err != nil {
		return reply, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.pushURL, bytes.NewReader(body))
	if err != nil {
		return reply, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return reply, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return reply, fmt.Errorf("expected status 200, got %d", response.StatusCode)
	}
	err = json.NewDecoder(response.Body).Decode(&reply)
	return reply, err
}

func (s gorushSender) buildEntry(index int, message Message) gorushEntry {
	entry := gorushEntry{
		ID: strconv.Itoa(index), Tokens: []string{message.Token}, Platform: platformAndroid,
		Title: message.Title, Message: message.Body, Priority: "high", Sound: "default",
	}
	if characters := []rune(message.Body); len(characters) > maxBodyLength {
		entry.Message = string(characters[:maxBodyLength-1]) + "…"
	}
	// On Android a topic would broadcast the message.
	if message.Platform == api.PushPlatformIos {
		entry.Platform, entry.Topic = platformIOS, s.iosTopic
	}
	entry.Data.Body.OrderID, entry.Data.Body.ForStaff = message.OrderID, message.ForStaff
	return entry
}
