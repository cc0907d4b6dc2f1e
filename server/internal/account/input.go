package account

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

const (
	// maxEmailLength is the limit of an SMTP path (RFC 5321).
	maxEmailLength    = 254
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's limit. Its comparison would ignore further bytes.
	maxPasswordBytes = 72

	emailAtom   = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
	domainLabel = "[a-z0-9]([a-z0-9-]*[a-z0-9])?"
)

// emailPattern accepts only ASCII, so a diacritic that a Telex keyboard slips in is reported instead of mailed.
var emailPattern = regexp.MustCompile(`^` + emailAtom + `(\.` + emailAtom + `)*@(` + domainLabel + `\.)+[a-z]` + domainLabel + `$`)

// parseEmail returns the address in the form in which it is stored and compared.
func parseEmail(rawEmail string) (email string, fields problem.Fields) {
	email = strings.ToLower(text.Clean(rawEmail))
	switch {
	case email == "":
		fields.Add("email", api.FieldErrorCodeRequired)
	case len(email) > maxEmailLength || !emailPattern.MatchString(email):
		fields.Add("email", api.FieldErrorCodeInvalidEmail)
	}
	return email, fields
}

// parsePassword returns the bytes to hash. Keyboards differ in how they compose diacritics, so these are in NFC.
func parsePassword(fields *problem.Fields, field, rawPassword string) []byte {
	password := norm.NFC.Bytes([]byte(rawPassword))
	switch {
	case len(password) == 0:
		fields.Add(field, api.FieldErrorCodeRequired)
	case len(password) > maxPasswordBytes:
		fields.AddLimit(field, api.FieldErrorCodePasswordTooLong, maxPasswordBytes)
	}
	return password
}

// parseNewPassword is parsePassword with the minimum length.
func parseNewPassword(fields *problem.Fields, rawPassword string) []byte {
	password := parsePassword(fields, "password", rawPassword)
	if length := utf8.RuneCount(password); length > 0 && length < minPasswordLength {
		fields.AddLimit("password", api.FieldErrorCodeTooShort, minPasswordLength)
	}
	return password
}

var (
	codePattern          = regexp.MustCompile(`^\d{6}$`)
	codeSeparatorRemover = strings.NewReplacer(" ", "", "-", "")
)

// parseCode returns the six digits of a typed or pasted code.
func parseCode(fields *problem.Fields, rawCode string) string {
	code := codeSeparatorRemover.Replace(text.Fold(rawCode))
	switch {
	case code == "":
		fields.Add("code", api.FieldErrorCodeRequired)
	case !codePattern.MatchString(code):
		fields.Add("code", api.FieldErrorCodeInvalidCode)
	}
	return code
}
