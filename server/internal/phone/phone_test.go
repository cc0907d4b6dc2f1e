package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/phone"
)

func TestNormalize_ReturnsE164(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ raw, countryCode, expected string }{
		{"090 555 0172", "VN", "+84905550172"},
		{"+84 090 555 0172", "VN", "+84905550172"},
		{"(090) 555-0172", "VN", "+84905550172"},
		{"84905550172", "VN", "+84905550172"},
		{"\u200b090.555.0172\u00a0", "VN", "+84905550172"},
		{"０９０－１２３４－５６７８", "JP", "+819012345678"},
		{"0081 90 1234 5678", "JP", "+819012345678"},
		{"604 555 0142", "US", "+16045550142"},
		{"+64 21 123 4567", "PN", "+64211234567"},
	} {
		actual, isValid := phone.Normalize(testCase.raw, testCase.countryCode)
		assert.True(t, isValid, testCase.raw)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestFormatNational_UsesNationalSpelling(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "090-1234-5678", phone.FormatNational("+819012345678"))
}

func TestFormatNational_KeepsOtherValue(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "unknown", phone.FormatNational("unknown"))
}

func TestNormalize_RejectsInvalidNumber(t *testing.T) {
	t.Parallel()
	for _, raw := range []string{"", "617 555", "+84905550172", "617 555 0142 ext 5", "617 555 CALL", "617 555 0142, 617 555 0143"} {
		_, isValid := phone.Normalize(raw, "US")
		assert.False(t, isValid, raw)
	}
}
