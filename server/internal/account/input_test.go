package account

import (
	"net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseEmail_AcceptsDeliverableAddress(t *testing.T) {
	for _, expected := range []string{"lan.nguyen+shop@example.com.vn", "o'neil_90@a-b.example", "0905550172@xn--gi-xa-ps2b.vn"} {
		actual, fields := parseEmail(expected)
		assert.Empty(t, fields, expected)
		assert.Equal(t, expected, actual)
	}
}

func TestParseEmail_RejectsMistypedAddress(t *testing.T) {
	for _, input := range []string{
		"", "lan", "lan@gmail", "lan@gmail,com", "lan@gmail..com", "lan@gmail.com.", "lan.@gmail.com", "lan nguyen@gmail.com",
		"lân@gmail.com", "lan@@gmail.com", "Lan <lan@gmail.com>", strings.Repeat("a", 250) + "@example.com",
	} {
		_, fields := parseEmail(input)
		assert.NotEmpty(t, fields, input)
	}
}

func FuzzParseEmail_ReturnsOneStableAddress(f *testing.F) {
	for _, seed := range []string{"lan@example.com", "\ufeff LAN@Example.com\u200b", "a@b.vn\r\nBcc: c@d.vn", `"a b"@example.com`} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		email, fields := parseEmail(input)
		if len(fields) > 0 {
			return
		}
		parsed, err := mail.ParseAddress(email)
		require.NoError(t, err)
		assert.Equal(t, email, parsed.Address)
		reparsed, _ := parseEmail(email)
		assert.Equal(t, email, reparsed)
	})
}
