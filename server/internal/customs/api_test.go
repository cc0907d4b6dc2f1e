package customs_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
	"guixa/server/internal/testserver"
)

func requestCheck(client *testserver.Client, destinationCode, description string) testserver.Response {
	return client.Get("/customs/check?" + url.Values{"destination_code": {destinationCode}, "q": {description}}.Encode())
}

func checkItem(t *testing.T, client *testserver.Client, destinationCode, name string) api.CheckedItem {
	t.Helper()
	items := testserver.Decode[api.CheckedItemList](requestCheck(client, destinationCode, name)).Items
	require.Len(t, items, 1)
	return items[0]
}

func newRuleInput() api.CustomsRuleInput {
	return api.CustomsRuleInput{Verdict: api.VerdictProhibited, NoteVi: "Tạm ngừng nhận.", NoteEn: "Suspended.", SourceURL: "https://example.com/notice"}
}

func TestCheckCustoms_ReturnsTheRuleAndDeclarationFields(t *testing.T) {
	t.Parallel()
	actual := checkItem(t, testserver.Start(t).NewSender(), "JP", "2 cục sac du phong")

	assert.Equal(t, api.VerdictProhibited, actual.Verdict)
	assert.Equal(t, api.CategoryBatteries, actual.Category)
	assert.Equal(t, 2, actual.Quantity)
	assert.Equal(t, "850760", actual.HSCode)
	assert.Equal(t, "Power bank or loose lithium battery", actual.DescriptionEn)
	assert.Contains(t, actual.Note, "Sạc dự phòng")
	assert.NotEmpty(t, actual.Authority)
	assert.NotEmpty(t, actual.SourceURL)
	assert.NotZero(t, actual.RuleUpdatedAt)
}

func TestCheckCustoms_RefersUnknownItemToConsultant(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()
	sender.Header.Set("Accept-Language", "en")

	expected := api.CheckedItem{Name: "đàn tranh", Category: api.CategoryOther, Verdict: api.VerdictRestricted, Note: "check with consultant"}
	assert.Equal(t, expected, checkItem(t, sender, "US", "đàn tranh"))
}

func TestCheckCustoms_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	sender := testserver.Start(t).NewSender()

	requestCheck(sender, "VN", "áo len").RequireFieldError("destination_code", api.FieldErrorCodeOriginCountry)
	requestCheck(sender, "ZZ", "áo len").RequireFieldError("destination_code", api.FieldErrorCodeUnknownCountry)
	requestCheck(sender, "US", strings.Repeat("ệ", 1001)).RequireFieldError("q", api.FieldErrorCodeTooLong)
}

func TestSuggestItems_NamesTheKind(t *testing.T) {
	t.Parallel()
	actual := testserver.Decode[api.ItemSuggestionList](testserver.Start(t).NewSender().Get("/customs/suggestions?q=sac+du+p"))

	assert.Contains(t, actual.Items, api.ItemSuggestion{Name: "sạc dự phòng", ItemKind: "loose_lithium_battery", Category: api.CategoryBatteries})
}

func TestSaveCategoryRule_AppliesOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replica := customs.NewService(customs.Dependencies{Pool: server.Pool, Now: server.Clock.Now})

	server.NewStaff().Put("/staff/customs-rules/US/categories/clothing", newRuleInput()).RequireSuccess()

	actual, err := replica.CheckModelItem(t.Context(), "US", customs.ModelItem{Category: api.CategoryClothing, Verdict: api.VerdictAllowed})
	require.NoError(t, err)
	assert.Equal(t, api.VerdictProhibited, actual.Verdict)
}

func TestSaveItemRule_RecordsAuthorAndTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	staff := server.NewStaff()

	saved := testserver.Decode[api.CustomsRule](staff.Put("/staff/customs-rules/all/items/tea", newRuleInput()))

	assert.Equal(t, staff.User.Email, saved.UpdatedBy)
	assert.WithinDuration(t, server.Clock.Now(), saved.UpdatedAt, time.Minute)
	assert.Equal(t, api.CategoryFood, saved.Category)
	assert.Contains(t, testserver.Decode[api.CustomsRuleList](staff.Get("/staff/customs-rules/all")).Items, saved)
}

func TestSaveItemRule_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	staff := testserver.Start(t).NewStaff()
	const path = "/staff/customs-rules/JP/items/tea"

	for _, sourceURL := range []string{"javascript:alert(1)", "ftp://example.com", "example.com", "https://", "https://a@example.com"} {
		input := newRuleInput()
		input.SourceURL = sourceURL
		staff.Put(path, input).RequireFieldError("source_url", api.FieldErrorCodeInvalidURL)
	}
	input := newRuleInput()
	input.NoteVi = " \u200b"
	staff.Put(path, input).RequireFieldError("note_vi", api.FieldErrorCodeRequired)
	staff.Put("/staff/customs-rules/ZZ/items/tea", newRuleInput()).RequireFieldError("scope", api.FieldErrorCodeUnknownCountry)
	staff.Put("/staff/customs-rules/JP/items/unlisted", newRuleInput()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeleteItemRule_FallsBackToCategoryRule(t *testing.T) {
	t.Parallel()
	staff := testserver.Start(t).NewStaff()
	const path = "/staff/customs-rules/SG/items/chewing_gum"

	staff.Delete(path).RequireSuccess()

	assert.Equal(t, api.VerdictRestricted, checkItem(t, staff, "SG", "kẹo cao su").Verdict)
	staff.Delete(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListItemKinds_NamesKindsInVietnameseByDefault(t *testing.T) {
	t.Parallel()
	kinds := testserver.Decode[api.ItemKindList](testserver.Start(t).NewStaff().Get("/staff/item-kinds")).Items

	assert.True(t, slices.Contains(kinds, api.ItemKind{ItemKind: "perfume", Name: "Nước hoa", Category: api.CategoryCosmetics}))
}
