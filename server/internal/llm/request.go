package llm

import (
	"encoding/base64"
	"encoding/json"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/shared"
)

// Request asks for one completion.
type Request struct {
	// ID identifies the request in the model server's log.
	ID           string
	SystemPrompt string
	Messages     []Message
	Tools        []Tool
	// Schema, when set, constrains the answer. It is raw JSON because the model generates keys in schema order.
	Schema json.RawMessage
}

// Tool is a function that the model may call.
type Tool struct {
	Name        string
	Description string
	// Parameters is a JSON schema.
	Parameters map[string]any
}

// ToolCall is the model's request to run a Tool.
type ToolCall struct {
	ID   string
	Name string
	// Arguments should be a JSON object, but the model does not guarantee it.
	Arguments string
}

// Message is one turn of a conversation.
type Message = openai.ChatCompletionMessageParamUnion

// NewUserMessage returns a turn of the user with text, JPEG images or both.
func NewUserMessage(text string, images ...[]byte) Message {
	if len(images) == 0 {
		return openai.UserMessage(text)
	}
	var parts []openai.ChatCompletionContentPartUnionParam
	for _, image := range images {
		url := "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(image)
		parts = append(parts, openai.ImageContentPart(openai.ChatCompletionContentPartImageImageURLParam{URL: url}))
	}
	if text != "" {
		parts = append(parts, openai.TextContentPart(text))
	}
	return openai.UserMessage(parts)
}

// NewAssistantMessage returns an earlier turn of the model.
func NewAssistantMessage(text string, calls ...ToolCall) Message {
	message := openai.AssistantMessage(text)
	for _, call := range calls {
		message.OfAssistant.ToolCalls = append(message.OfAssistant.ToolCalls, openai.ChatCompletionMessageToolCallUnionParam{
			OfFunction: &openai.ChatCompletionMessageFunctionToolCallParam{
				ID:       call.ID,
				Function: openai.ChatCompletionMessageFunctionToolCallFunctionParam{Name: call.Name, Arguments: call.Arguments},
			},
		})
	}
	return message
}

// NewToolMessage returns the result of call.
func NewToolMessage(call ToolCall, result string) Message {
	return openai.ToolMessage(result, call.ID)
}

func (r Request) buildParams(model string) openai.ChatCompletionNewParams {
	params := openai.ChatCompletionNewParams{
		Model:    model,
		Messages: append([]Message{openai.SystemMessage(r.SystemPrompt)}, r.Messages...),
	}
	for _, tool := range r.Tools {
		params.Tools = append(params.Tools, openai.ChatCompletionFunctionTool(shared.FunctionDefinitionParam{
			Name: tool.Name, Description: openai.String(tool.Description), Parameters: tool.Parameters,
		}))
	}
	if r.Schema != nil {
		params.ResponseFormat.OfJSONSchema = &shared.ResponseFormatJSONSchemaParam{
			JSONSchema: shared.ResponseFormatJSONSchemaJSONSchemaParam{Name: "answer", Strict: openai.Bool(true), Schema: r.Schema},
		}
	}
	return params
}
