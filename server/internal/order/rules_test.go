package order

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
)

func TestValidateTransition_AllowsOnlyForwardMoves(t *testing.T) {
	t.Parallel()
	expected := map[api.OrderStatus][]api.OrderStatus{
		"submitted":  {"reviewing", "confirmed", "picked_up", "in_transit", "customs", "delivered", "cancelled"},
		"reviewing":  {"confirmed", "picked_up", "in_transit", "customs", "delivered", "cancelled"},
		"confirmed":  {"picked_up", "in_transit", "customs", "delivered", "cancelled"},
		"picked_up":  {"in_transit", "customs", "delivered", "cancelled"},
		"in_transit": {"customs", "delivered", "cancelled"},
		"customs":    {"delivered", "cancelled"},
		"delivered":  {"cancelled"},
	}
	actual := map[api.OrderStatus][]api.OrderStatus{}
	for _, current := range Statuses {
		for _, next := range Statuses {
			if validateTransition(current, next) == nil {
				actual[current] = append(actual[current], next)
			}
		}
	}
	assert.Equal(t, expected, actual)
}

func TestCanSenderCancel_OnlyBeforeConfirmation(t *testing.T) {
	t.Parallel()
	for _, status := range Statuses {
		assert.Equal(t, status == "submitted" || status == "reviewing", canSenderCancel(status), status)
	}
}

func TestEstimateDelivery(t *testing.T) {
	t.Parallel()
	// Event times are a day apart. The second is on Friday 12 March in Vietnam, while it is Thursday in UTC.
	firstEventTime := time.Date(2027, time.March, 10, 18, 0, 0, 0, time.UTC)
	testCases := map[string]struct {
		mode     api.Mode
		timeline []api.OrderStatus
		expected string
	}{
		"air skips the weekend":             {"air", []api.OrderStatus{"submitted", "picked_up"}, "03-16 03-22"},
		"express skips the weekend":         {"express", []api.OrderStatus{"submitted", "picked_up"}, "03-16 03-22"},
		"sea counts calendar days":          {"sea", []api.OrderStatus{"submitted", "picked_up"}, "03-14 03-18"},
		"later events do not move it":       {"sea", []api.OrderStatus{"submitted", "picked_up", "picked_up", "customs"}, "03-14 03-18"},
		"a skipped pickup is the next step": {"sea", []api.OrderStatus{"submitted", "in_transit"}, "03-14 03-18"},
		"none before pickup":                {"air", []api.OrderStatus{"submitted", "confirmed"}, ""},
		"none after delivery":               {"air", []api.OrderStatus{"submitted", "picked_up", "delivered"}, ""},
		"none after cancellation":           {"air", []api.OrderStatus{"submitted", "picked_up", "cancelled"}, ""},
	}
	for title, testCase := range testCases {
		t.Run(title, func(t *testing.T) {
			order := api.Order{Mode: testCase.mode, TransitMin: 2, TransitMax: 6}
			for index, status := range testCase.timeline {
				order.Status = status
				order.Events = append(order.Events, api.StatusEvent{Status: status, At: firstEventTime.AddDate(0, 0, index)})
			}

			var actual string
			if dates := estimateDelivery(order); dates != (api.DateRange{}) {
				actual = dates.From.Format("01-02 ") + dates.To.Format("01-02")
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestNormalizeHSCode_SpellsValidCodes(t *testing.T) {
	t.Parallel()
	for raw, expected := range map[string]string{
		"": "", " \u200b": "", "0902": "0902", "090121": "0901.21", "0901.21": "0901.21", "0901,21": "0901.21",
		"09.01.21.10": "0901.21.10", "6110 11 0010": "6110.11.0010", "６１１０-１１": "6110.11",
	} {
		actual, isValid := normalizeHSCode(raw)
		assert.True(t, isValid, raw)
		assert.Equal(t, expected, actual, raw)
	}
}

func TestNormalizeHSCode_RejectsOtherText(t *testing.T) {
	t.Parallel()
	for _, raw := range []string{"902", "90121", "0901211", "09012110001", "coffee", "0901.2l"} {
		_, isValid := normalizeHSCode(raw)
		assert.False(t, isValid, raw)
	}
}

func TestSelectFlaggedItems_ListsEachItemOnceWithStrictestFirst(t *testing.T) {
	t.Parallel()
	unknown := customs.Finding{Name: "Đồ lạ", Verdict: api.VerdictRestricted}
	prohibited := customs.Finding{Name: "Power bank", ItemKind: "loose_lithium_battery", Verdict: api.VerdictProhibited}

	actual := selectFlaggedItems([]customs.Finding{
		{Name: "áo len", ItemKind: "clothes", Verdict: api.VerdictAllowed},
		unknown,
		{Name: "sạc dự phòng", ItemKind: "loose_lithium_battery", Verdict: api.VerdictRestricted},
		{Name: "do la", Verdict: api.VerdictRestricted},
		prohibited,
	})

	assert.Equal(t, []customs.Finding{prohibited, unknown}, actual)
}

func TestSearch_FindsAnyCodeByAnyPrefix(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		createdAt := time.Unix(rapid.Int64Range(1.7e9, 4e9).Draw(t, "created_at"), 0)
		code := formatCode(createdAt, rapid.IntRange(1, 99_999).Draw(t, "number"))
		term := parseSearchTerm(code[:rapid.IntRange(len("UC-2"), len(code)).Draw(t, "prefix_length")])

		bound, hasBound := findCodeTimeBound(term)

		require.True(t, strings.HasPrefix(buildSearchText(code, api.Address{}, api.Address{}), term))
		require.True(t, hasBound)
		require.Less(t, createdAt, bound)
	})
}
