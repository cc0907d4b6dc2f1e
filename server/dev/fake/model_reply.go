package fake

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
	"guixa/server/internal/text"
)

// FailingMarker in a message makes the first attempt at its reply end early. A retry with the same id succeeds.
const FailingMarker = "#fail"

// wordsPerItemDelay sets the pace of a reply.
const wordsPerItemDelay = 30

var (
	sampleOpening = locale.Text{
		Vi: "Để mình kiểm tra quy định hải quan và tính cước cho bạn nhé.",
		En: "Let me check the customs rules and the price for you.",
	}
	sampleAdvice = locale.Text{
		Vi: "**Kết quả có trong các thẻ bên dưới.** Trước khi gửi, bạn lưu ý:\n\n" +
			"- **Đóng gói** kín, giữ nguyên nhãn của nhà sản xuất.\n" +
			"- **Khai báo** đúng tên hàng, số lượng và giá trị.\n" +
			"- **Đường biển** hợp với hàng nặng, còn **hàng không** nhanh nhất.\n\n" +
			"*Đây là câu trả lời mẫu, không phải của mô hình AI thật.*",
		En: "**The results are in the cards below.** Before you send:\n\n" +
			"- **Pack** tightly and keep the maker's labels.\n" +
			"- **Declare** the right name, quantity and value.\n" +
			"- **Sea** suits heavy goods, and **air** is the fastest.\n\n" +
			"*This is a sample reply, not that of a real AI model.*",
	}
	defaultGoods = locale.Text{Vi: "cà phê rang", En: "roasted coffee"}
)

// The patterns match text.Fold of a question.
var (
	englishPattern = regexp.MustCompile(`\b(how|what|which|send|sending|please|hello|price|cost|is|does)\b`)
	weightPattern  = regexp.MustCompile(`(\d+(?:[.,]\d+)?) ?(?:kg|ky|ki|can)\b`)
	// destinationPatterns need a preposition before the names that are also common words without their diacritics.
	destinationPatterns = []struct {
		code    string
		pattern *regexp.Regexp
	}{
		{"JP", regexp.MustCompile(`\b((di|sang|qua|den) nhat|nhat ban|japan)\b`)},
		{"KR", regexp.MustCompile(`\b((di|sang|qua|den) han|han quoc|korea)\b`)},
		{"AU", regexp.MustCompile(`\b(uc|australia)\b`)},
		{"TW", regexp.MustCompile(`\b(dai loan|taiwan)\b`)},
		{"DE", regexp.MustCompile(`\b(duc|germany)\b`)},
		{"FR", regexp.MustCompile(`\b((di|sang|qua|den) phap|france)\b`)},
		{"GB", regexp.MustCompile(`\b((di|sang|qua|den) anh|uk|england)\b`)},
		{"CA", regexp.MustCompile(`\bcanada\b`)},
		{"SG", regexp.MustCompile(`\bsingapore\b`)},
	}
	knownGoods = []string{
		"sạc dự phòng", "mắm tôm", "nước mắm", "khô bò", "bò khô", "ruốc", "cá khô", "mực khô", "bánh tráng", "mì gói",
		"yến sào", "cà phê", "áo dài", "quần áo", "giày", "mỹ phẩm", "nước hoa", "thuốc", "điện thoại", "laptop",
		"power bank", "fish sauce", "beef jerky", "coffee", "clothes", "shoes", "cosmetics", "perfume", "medicine",
	}
)

// buildSampleReply calls both tools, and then comments on their results.
func buildSampleReply(request ModelRequest, itemDelay time.Duration) ModelAnswer {
	question := text.Fold(request.GetLastText("user"))
	language := api.LanguageVi
	if englishPattern.MatchString(question) {
		language = api.LanguageEn
	}
	answer := ModelAnswer{FragmentDelay: itemDelay / wordsPerItemDelay}
	if request.Messages[len(request.Messages)-1].Role == "tool" {
		answer.Fragments = strings.SplitAfter(sampleAdvice.In(language), " ")
		return answer
	}

	answer.Fragments = strings.SplitAfter(sampleOpening.In(language), " ")
	if strings.Contains(question, FailingMarker) && request.isFirstAttempt() {
		answer.FinishReason = "length"
		return answer
	}
	destinationCode := findDestination(question, request.GetLastText("system"))
	answer.ToolCalls = []ModelToolCall{
		{Name: "check_customs", Arguments: encodeJSON(jsonObject{"destination_code": destinationCode, "goods": findGoods(question, language)})},
		{Name: "calculate_quote", Arguments: encodeJSON(jsonObject{"destination_code": destinationCode, "weight_kg": findWeightKg(question), "packages": 1})},
	}
	return answer
}

var scanDestinationPattern = regexp.MustCompile(`"destination_code":"(\w\w)"`)

// findDestination falls back to the destination of the chat's scan, and then to the US.
func findDestination(question, systemPrompt string) string {
	for _, destination := range destinationPatterns {
		if destination.pattern.MatchString(question) {
			return destination.code
		}
	}
	if match := scanDestinationPattern.FindStringSubmatch(systemPrompt); match != nil {
		return match[1]
	}
	return "US"
}

func findGoods(question string, language api.Language) string {
	goods := slices.DeleteFunc(slices.Clone(knownGoods), func(name string) bool { return !strings.Contains(question, text.Fold(name)) })
	if len(goods) == 0 {
		return defaultGoods.In(language)
	}
	return strings.Join(goods, ", ")
}

func findWeightKg(question string) float64 {
	const defaultWeightKg = 2
	match := weightPattern.FindStringSubmatch(question)
	if match == nil {
		return defaultWeightKg
	}
	weightKg, err := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
	if err != nil {
		return defaultWeightKg
	}
	return weightKg
}
