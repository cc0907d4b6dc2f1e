package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/text"
)

func TestClean_RemovesInvisibleCharacters(t *testing.T) {
	assert.Equal(t, "lan@example.com", text.Clean("\ufeff\u00a0lan@example\u200b.com "))
}

func TestClean_RemovesJoinersAroundLatinTextAndDigits(t *testing.T) {
	for input, expected := range map[string]string{
		"\u200d\u200d":                "",
		"\u200dlan@example.com\u200d": "lan@example.com",
		"021\u200d25\u200d":           "02125",
		"thi\u0323\u200dt lợ\u200dn":  "thịt lợn",
	} {
		assert.Equal(t, expected, text.Clean(input), "%+q", input)
	}
}

func TestClean_KeepsJoinersOfEmojiAndIndicText(t *testing.T) {
	for _, expected := range []string{"👩🏽\u200d💻", "❤\ufe0f\u200d🔥", "क्\u200dष"} {
		assert.Equal(t, expected, text.Clean(expected))
	}
}

func TestClean_ComposesDiacritics(t *testing.T) {
	assert.Equal(t, "thịt lợn", text.Clean(norm.NFD.String("thịt lợn")))
}

func TestClean_KeepsLineBreaks(t *testing.T) {
	assert.Equal(t, "áo\nquần", text.Clean("áo\r\nquần\n"))
}

func TestCleanLine_CollapsesWhiteSpace(t *testing.T) {
	assert.Equal(t, "佐藤 花 san", text.CleanLine(" 佐藤\u3000花\n\tsan"))
}

func TestFold_ReturnsSearchKey(t *testing.T) {
	for input, expected := range map[string]string{
		"Ấn Độ":     "an do",
		"HẢI PHÒNG": "hai phong",
		"Gießen":    "giessen",
		"１６９":       "169",
		"バッグ":       "バッグ",
		"서울":        "서울",
	} {
		assert.Equal(t, expected, text.Fold(input), input)
	}
}

func TestEscapeLike_EscapesWildcards(t *testing.T) {
	assert.Equal(t, `50\%\_a\\`, text.EscapeLike(`50%_a\`))
}
