package order

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

// normalizeInput returns a booking in its stored spelling, or an error that names each invalid field.
func normalizeInput(input api.OrderInput) (api.OrderInput, error) {
	var fields, nested problem.Fields
	if input.ID == uuid.Nil {
		fields.Add("id", api.FieldErrorCodeInvalid)
	}
	input.Sender, nested = address.NormalizeSender(input.Sender)
	fields.AddNested("sender", nested)
	input.Receiver, nested = address.NormalizeReceiver(input.Receiver)
	fields.AddNested("receiver", nested)

	input.GoodsDescription = text.Clean(input.GoodsDescription)
	if input.GoodsDescription == "" {
		fields.Add("goods_description", api.FieldErrorCodeRequired)
	}

	var lines []api.DeclarationLine
	for index, line := range input.Declaration.Lines {
		line, nested = normalizeDeclarationLine(line)
		fields.AddNested(fmt.Sprintf("declaration.lines.%d", index), nested)
		lines = append(lines, line)
	}
	input.Declaration.Lines = lines
	return input, fields.Err()
}

func normalizeDeclarationLine(line api.DeclarationLine) (api.DeclarationLine, problem.Fields) {
	var fields problem.Fields
	line.Description = text.CleanLine(line.Description)
	if line.Description == "" {
		fields.Add("description", api.FieldErrorCodeRequired)
	}
	var isValid bool
	if line.HSCode, isValid = normalizeHSCode(line.HSCode); !isValid {
		fields.Add("hs_code", api.FieldErrorCodeInvalidHSCode)
	}
	return line, fields
}

var (
	hsCodeSeparators = strings.NewReplacer(" ", "", ".", "", ",", "", "-", "")
	// hsCodePattern is a heading, then optionally a subheading and a national extension.
	hsCodePattern = regexp.MustCompile(`^(\d{4})(?:(\d{2})(\d{2,4})?)?$`)
)

// normalizeHSCode spells a code as 6110, 6110.11 or 6110.11.00. An empty code is valid.
func normalizeHSCode(raw string) (code string, isValid bool) {
	digits := hsCodeSeparators.Replace(text.Fold(raw))
	groups := hsCodePattern.FindStringSubmatch(digits)
	if groups == nil {
		return "", digits == ""
	}
	return strings.TrimRight(strings.Join(groups[1:], "."), "."), true
}
