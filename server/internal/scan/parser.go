package scan

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"iter"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
	"guixa/server/internal/llm"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

const maxItemCount = 50

// answerItem is one entry of the model's answer.
type answerItem struct {
	Name     string       `json:"name"`
	ItemKind string       `json:"item_kind"`
	Category api.Category `json:"category"`
	Verdict  api.Verdict  `json:"verdict"`
	Note     string       `json:"note"`
	Quantity int          `json:"quantity"`
}

// parseItems yields each item of {"items":[…]} as soon as it closes.
// Its last value is an error unless answer holds exactly that document.
func parseItems(answer io.Reader) iter.Seq2[customs.ModelItem, error] {
	return func(yield func(customs.ModelItem, error) bool) {
		err := decodeItems(json.NewDecoder(answer), func(item customs.ModelItem) bool { return yield(item, nil) })
		if err == nil {
			return
		}
		if _, isModelFailure := errors.AsType[*problem.Error](err); !isModelFailure {
			err = llm.NewIncompleteError(err)
		}
		yield(customs.ModelItem{}, err)
	}
}

func decodeItems(decoder *json.Decoder, yield func(customs.ModelItem) bool) error {
	if err := expectTokens(decoder, json.Delim('{'), "items", json.Delim('[')); err != nil {
		return err
	}
	for itemCount := 0; decoder.More(); itemCount++ {
		// Dropping the excess could hide a prohibited item.
		if itemCount == maxItemCount {
			return fmt.Errorf("items must have at most %d entries", maxItemCount)
		}
		var item answerItem
		if err := decoder.Decode(&item); err != nil {
			return err
		}
		if text.CleanLine(item.Name) == "" {
			return fmt.Errorf("items[%d] has no name", itemCount)
		}
		if !yield(customs.ModelItem(item)) {
			return nil
		}
	}
	if err := expectTokens(decoder, json.Delim(']'), json.Delim('}')); err != nil {
		return err
	}
	// errors.Is would also match a failed model request that wraps io.EOF.
	if _, err := decoder.Token(); err != io.EOF {
		return cmp.Or(err, errors.New("text follows the JSON document"))
	}
	return nil
}

func expectTokens(decoder *json.Decoder, expectedTokens ...json.Token) error {
	for _, expected := range expectedTokens {
		actual, err := decoder.Token()
		if err != nil {
			return err
		}
		if actual != expected {
			return fmt.Errorf("expected JSON token %v at offset %d", expected, decoder.InputOffset())
		}
	}
	return nil
}
