package place_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/place"
)

func TestNormalizePostcode_ReturnsNationalSpelling(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ countryCode, raw, expected string }{
		{"CA", "v5n-1a1", "V5N 1A1"},
		{"CZ", "14200", "142 00"},
		{"FR", "75 013", "75013"},
		{"GB", "e83dl", "E8 3DL"},
		{"JP", "1690073", "169-0073"},
		{"JP", "〒１６９ー００７３", "169-0073"},
		{"KR", "\u200b04524", "04524"},
		{"NL", "1012jl", "1012 JL"},
		{"PL", "00-950", "00-950"},
		{"US", "02125", "02125"},
		{"US", "02125 1234", "02125-1234"},
	} {
		actual, isValid := place.GetAddressFormat(testCase.countryCode).NormalizePostcode(testCase.raw)
		assert.True(t, isValid, testCase.raw)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestNormalizePostcode_RejectsMalformedPostcode(t *testing.T) {
	t.Parallel()
	for countryCode, raw := range map[string]string{"CA": "V5N", "GB": "E8", "JP": "169-007", "KR": "045", "PL": "<b>", "US": "021251"} {
		_, isValid := place.GetAddressFormat(countryCode).NormalizePostcode(raw)
		assert.False(t, isValid, raw)
	}
}
