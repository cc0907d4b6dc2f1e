package chat

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/chat/chatdb"
	"guixa/server/internal/customs"
	"guixa/server/internal/llm"
	"guixa/server/internal/problem"
)

const (
	checkCustomsTool   = "check_customs"
	calculateQuoteTool = "calculate_quote"
	maxGoodsLength     = 1000
)

type jsonObject = map[string]any

var (
	destinationSchema = jsonObject{"type": "string", "description": "ISO 3166 alpha-2 code of the destination, such as JP"}
	numberSchema      = jsonObject{"type": "number"}

	tools = []llm.Tool{
		{
			Name:        checkCustomsTool,
			Description: "Get the customs verdict on goods that are sent from Vietnam to a destination.",
			Parameters: jsonObject{"type": "object", "required": []string{"destination_code", "goods"}, "properties": jsonObject{
				"destination_code": destinationSchema,
				"goods":            jsonObject{"type": "string", "description": "Names of the goods in Vietnamese or English, separated by commas"},
			}},
		},
		{
			Name:        calculateQuoteTool,
			Description: "Get the estimated price in VND and the transit days by air, sea and express.",
			Parameters: jsonObject{"type": "object", "required": []string{"destination_code", "weight_kg", "packages"}, "properties": jsonObject{
				"destination_code": destinationSchema,
				"weight_kg":        jsonObject{"type": "number", "description": "Total weight of all packages"},
				"packages":         jsonObject{"type": "integer", "description": "Number of packages; 1 unless the user says otherwise"},
				"dimensions_cm": jsonObject{
					"type": "object", "description": "Size of one package, only when the user gives it", "required": []string{"length", "width", "height"},
					"properties": jsonObject{"length": numberSchema, "width": numberSchema, "height": numberSchema},
				},
			}},
		},
	}
)

// runTool passes the call's card to onCard, and returns its result for the model.
// A value that a form would refuse is a result too, so that the model can explain or correct it.
func (j *replyJob) runTool(ctx context.Context, call llm.ToolCall, onCard func(chatdb.Card)) (string, error) {
	var card chatdb.Card
	var err error
	switch call.Name {
	case checkCustomsTool:
		card, err = j.checkCustoms(ctx, call)
	case calculateQuoteTool:
		card, err = j.calculateQuote(ctx, call)
	default:
		err = llm.NewIncompleteError(fmt.Errorf("tool %q does not exist", call.Name))
	}

	var result jsonObject
	switch {
	case problem.GetCode(err) == api.ErrorCodeValidationFailed:
		result = jsonObject{"error": err.Error()}
	case err != nil:
		return "", err
	case card.Kind == api.MessageCardKindCustoms:
		onCard(card)
		result = jsonObject{"items": summarizeFindings(card.Findings, j.language)}
	default:
		onCard(card)
		result = jsonObject{"options": card.Quote.Options}
	}
	encoded, err := json.Marshal(result)
	return string(encoded), err
}

type customsArguments struct {
	DestinationCode string `json:"destination_code"`
	Goods           string `json:"goods"`
}

func (j *replyJob) checkCustoms(ctx context.Context, call llm.ToolCall) (chatdb.Card, error) {
	arguments, err := decodeArguments[customsArguments](call)
	if err != nil {
		return chatdb.Card{}, err
	}
	destinationCode := strings.ToUpper(arguments.DestinationCode)
	if err := address.ValidateDestination("destination_code", destinationCode); err != nil {
		return chatdb.Card{}, err
	}
	if utf8.RuneCountInString(arguments.Goods) > maxGoodsLength {
		return chatdb.Card{}, problem.InvalidField("goods", api.FieldErrorCodeTooLong)
	}
	findings, err := j.service.deps.Customs.CheckText(ctx, destinationCode, arguments.Goods)
	if err == nil && len(findings) == 0 {
		err = problem.InvalidField("goods", api.FieldErrorCodeRequired)
	}
	return chatdb.Card{Kind: api.MessageCardKindCustoms, DestinationCode: destinationCode, Findings: findings}, err
}

func (j *replyJob) calculateQuote(ctx context.Context, call llm.ToolCall) (chatdb.Card, error) {
	input, err := decodeArguments[api.QuoteInput](call)
	if err != nil {
		return chatdb.Card{}, err
	}
	input.DestinationCode = strings.ToUpper(input.DestinationCode)
	if err := validateQuoteInput(input); err != nil {
		return chatdb.Card{}, err
	}
	quote, err := j.service.deps.Quotes.Create(ctx, j.chat.UserID, input)
	return chatdb.Card{Kind: api.MessageCardKindQuote, DestinationCode: input.DestinationCode, Quote: quote}, err
}

func decodeArguments[Arguments any](call llm.ToolCall) (Arguments, error) {
	var arguments Arguments
	if err := json.Unmarshal([]byte(call.Arguments), &arguments); err != nil {
		return arguments, llm.NewIncompleteError(fmt.Errorf("decode the arguments of %s: %w", call.Name, err))
	}
	return arguments, nil
}

var loadSpec = sync.OnceValues(api.GetSpec)

// validateQuoteInput applies the bounds that openapi.yaml sets for POST /quotes.
func validateQuoteInput(input api.QuoteInput) error {
	spec, err := loadSpec()
	if err != nil {
		return fmt.Errorf("load openapi.yaml: %w", err)
	}
	var document any
	encoded, err := json.Marshal(input)
	if err := errors.Join(err, json.Unmarshal(encoded, &document)); err != nil {
		return fmt.Errorf("convert the quote input to a JSON document: %w", err)
	}
	err = spec.Components.Schemas["QuoteInput"].Value.VisitJSON(document)
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return problem.New(api.ErrorCodeValidationFailed, "%s: %s", strings.Join(violation.JSONPointer(), "."), violation.Reason)
	}
	return err
}

// summarizeFindings keeps the fields that the model needs, because its context is small.
func summarizeFindings(findings []customs.Finding, language api.Language) []jsonObject {
	summaries := make([]jsonObject, len(findings))
	for index, item := range customs.LocalizeFindings(findings, language) {
		summaries[index] = jsonObject{"name": item.Name, "verdict": item.Verdict, "note": item.Note}
	}
	return summaries
}
