package order

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
	"guixa/server/internal/phone"
	"guixa/server/internal/text"
)

var (
	numberSeparators = regexp.MustCompile(`[ .()+#/\p{Pd}]`)
	// numberPattern matches part of an order code or of a phone number, without separators.
	numberPattern     = regexp.MustCompile(`^(uc\d*|\d+)$`)
	codePrefixPattern = regexp.MustCompile(`^uc(\d{1,6})`)
)

// buildSearchText returns orders.search_text, in which each result of parseSearchTerm is a plain substring.
func buildSearchText(code string, receiver, sender api.Address) string {
	return fmt.Sprintf("%s|%s\n%s", parseSearchTerm(code), buildContactText(receiver), buildContactText(sender))
}

// buildContactText truncates the name, because folding can lengthen it beyond the size of an index entry.
func buildContactText(contact api.Address) string {
	nationalDigits := numberSeparators.ReplaceAllString(phone.FormatNational(contact.Phone), "")
	return fmt.Sprintf("%.100s|%s|%s", text.Fold(contact.ContactName), strings.TrimPrefix(contact.Phone, "+"), nationalDigits)
}

// parseSearchTerm folds a name, and removes the separators from a code or a phone number.
func parseSearchTerm(query string) string {
	term := text.Fold(query)
	if number := numberSeparators.ReplaceAllString(term, ""); numberPattern.MatchString(number) {
		return number
	}
	return term
}

// buildPattern returns the LIKE pattern that finds term anywhere in orders.search_text.
func buildPattern(term string) string {
	return "%" + text.EscapeLike(term) + "%"
}

// buildFirstLinePattern ignores the sender, whose name is on all of a user's own orders.
func buildFirstLinePattern(term string) string {
	return buildPattern(term) + "\n%"
}

// findCodeTimeBound returns a time before which every order was created whose code starts with term.
// Starting there spares a search for a past month from reading all of that month.
func findCodeTimeBound(term string) (bound time.Time, hasBound bool) {
	groups := codePrefixPattern.FindStringSubmatch(term)
	if groups == nil {
		return time.Time{}, false
	}
	date, _ := strconv.Atoi((groups[1] + "99999")[:6]) // The pattern admits only digits.
	year, month, day := 2000+date/10000, min(date/100%100, 12), min(date%100, 31)
	return time.Date(year, time.Month(month), day+1, 0, 0, 0, 0, locale.OriginZone), true
}
