package fake

import (
	"strings"
	"time"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
)

// FailingDestination makes the first attempt at a scan end after one item. A retry with the same id succeeds.
const FailingDestination = "AQ"

var sampleItems = []struct {
	name, note locale.Text
	itemKind   string
	category   api.Category
	verdict    api.Verdict
	quantity   int
}{
	{
		name:     locale.Text{Vi: "Sạc dự phòng", En: "Power bank"},
		note:     locale.Text{Vi: "Pin lithium rời không được gửi trong bưu kiện thường.", En: "A loose lithium battery cannot travel in an ordinary parcel."},
		itemKind: "loose_lithium_battery", category: api.CategoryBatteries, verdict: api.VerdictProhibited, quantity: 1,
	},
	{
		name:     locale.Text{Vi: "Áo dài lụa", En: "Silk áo dài"},
		note:     locale.Text{Vi: "Quần áo dùng cá nhân gửi được bình thường.", En: "Clothes for personal use can be sent."},
		itemKind: "clothing", category: api.CategoryClothing, verdict: api.VerdictAllowed, quantity: 1,
	},
	{
		name:     locale.Text{Vi: "Cà phê rang", En: "Roasted coffee"},
		note:     locale.Text{Vi: "Cà phê rang đóng gói kín thường gửi được.", En: "Sealed roasted coffee can usually be sent."},
		itemKind: "roasted_coffee", category: api.CategoryFood, verdict: api.VerdictAllowed, quantity: 2,
	},
}

func buildSampleScan(request ModelRequest, itemDelay time.Duration) ModelAnswer {
	language := api.LanguageVi
	if strings.Contains(request.GetLastText("system"), "name in English") {
		language = api.LanguageEn
	}
	answer := ModelAnswer{FragmentDelay: itemDelay}
	prefix := `{"items":[`
	for _, item := range sampleItems {
		answer.Fragments = append(answer.Fragments, prefix+encodeJSON(jsonObject{
			"name": item.name.In(language), "item_kind": item.itemKind, "category": item.category,
			"quantity": item.quantity, "verdict": item.verdict, "note": item.note.In(language),
		}))
		prefix = ","
	}
	answer.Fragments[len(answer.Fragments)-1] += "]}"

	if strings.HasSuffix(request.GetLastText("user"), FailingDestination) && request.isFirstAttempt() {
		answer.Fragments, answer.FinishReason = answer.Fragments[:1], "length"
	}
	return answer
}
