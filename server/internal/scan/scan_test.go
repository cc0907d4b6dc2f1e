package scan_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

const (
	answerStart = `{"items":[`
	shirtItem   = `{"name":"Áo thun","item_kind":"clothing","category":"clothing","quantity":1,"verdict":"allowed","note":"Gửi được."}`
	answerEnd   = `]}`
)

func listEventNames(events []testserver.Event) []string {
	var names []string
	for _, event := range events {
		names = append(names, event.Name)
	}
	return names
}

// holdAfterFirstItem makes the next scan wait between its two items until release is called.
func holdAfterFirstItem(t *testing.T, server *testserver.Server) (release func()) {
	release = server.Model.EnqueueHeld(answerStart+shirtItem, ","+shirtItem+answerEnd)
	t.Cleanup(release)
	return release
}

func TestCreateScan_StreamsEachItemAndThenTheStoredScan(t *testing.T) {
	t.Parallel()
	client, id := testserver.Start(t).NewSender(), uuid.New()

	events := client.OpenScan(id, "JP").ReadAll()

	require.Equal(t, []string{"started", "item", "item", "item", "done"}, listEventNames(events))
	stored := client.GetScan(id)
	assert.Equal(t, stored, testserver.DecodeEvent[api.CargoScan](events[4]))
	assert.Equal(t, stored.Items[0], testserver.DecodeEvent[api.ScanItem](events[1]))
	assert.True(t, stored.HasProhibited)
}

func TestCreateScan_SendsAnItemBeforeTheModelFinishes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	holdAfterFirstItem(t, server)

	actual := testserver.DecodeEvent[api.ScanItem](server.NewSender().OpenScan(uuid.New(), "JP").WaitForEvent("item"))

	assert.Equal(t, "Áo thun", actual.Name)
}

func TestCreateScan_AppliesARuleThatIsStricterThanTheModel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Model.Enqueue(fake.ModelAnswer{Fragments: []string{
		`{"items":[{"name":"Sạc dự phòng","item_kind":"","category":"electronics","quantity":1,"verdict":"allowed","note":""}]}`,
	}})

	assert.Equal(t, api.VerdictProhibited, server.NewSender().CreateScan("JP").Items[0].Verdict)
}

func TestCreateScan_NamesItemsInTheRequestLanguage(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewSender()
	client.Header.Set("Accept-Language", "en")

	assert.Equal(t, "Power bank", client.CreateScan("JP").Items[0].Name)
}

func TestCreateScan_SendsThePhotoWithAStrictSchema(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.NewSender().CreateScan("JP")

	request := server.Model.ListRequests()[0]
	assert.Equal(t, 1, request.Messages[1].Content.ImageCount)
	assert.Contains(t, string(request.ResponseFormat), `"strict":true`)
	assert.Regexp(t, `(?s)"name": ?\{.*"item_kind": ?\{.*"loose_lithium_battery".*"verdict": ?\{`, string(request.ResponseFormat))
}

func TestCreateScan_FailsOnUnusableModelOutput(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	complete := []string{answerStart + shirtItem + answerEnd}

	for _, testCase := range []struct {
		name     string
		answer   fake.ModelAnswer
		expected api.ErrorCode
	}{
		{"token limit", fake.ModelAnswer{Fragments: []string{answerStart + shirtItem}, FinishReason: "length"}, api.ErrorCodeModelIncomplete},
		{"no finish reason", fake.ModelAnswer{Fragments: complete, IsCutOff: true}, api.ErrorCodeModelIncomplete},
		{"refusal", fake.ModelAnswer{Refusal: "I cannot help."}, api.ErrorCodeModelIncomplete},
		{"prose", fake.ModelAnswer{Fragments: []string{"I see a shirt."}}, api.ErrorCodeModelIncomplete},
		{"no text", fake.ModelAnswer{}, api.ErrorCodeModelIncomplete},
		{"no item", fake.ModelAnswer{Fragments: []string{answerStart + answerEnd}}, api.ErrorCodeScanEmpty},
		{"HTTP error", fake.ModelAnswer{ErrorStatus: http.StatusUnauthorized}, api.ErrorCodeModelUnavailable},
	} {
		server.Model.Enqueue(testCase.answer)
		id := uuid.New()

		assert.Equal(t, testCase.expected, client.OpenScan(id, "JP").WaitForFailure(), testCase.name)
		stored := client.GetScan(id)
		assert.Equal(t, api.ScanStatusFailed, stored.Status, testCase.name)
		assert.Equal(t, testCase.expected, stored.ErrorCode, testCase.name)
	}
}

func TestCreateScan_AcceptsTheImageBeforeTheOtherFields(t *testing.T) {
	t.Parallel()
	body := testserver.NewMultipartBody(
		testserver.FormField{Name: "image", Content: testserver.NewJPEG(8, 8)},
		testserver.FormField{Name: "destination_code", Content: []byte("US")},
		testserver.FormField{Name: "id", Content: []byte(uuid.NewString())},
	)

	done := testserver.Start(t).NewSender().OpenStream(http.MethodPost, "/scans", body).WaitForEvent("done")

	assert.Equal(t, "US", testserver.DecodeEvent[api.CargoScan](done).DestinationCode)
}

func newBodyWithoutImage(id, destinationCode string) testserver.RawBody {
	return testserver.NewMultipartBody(
		testserver.FormField{Name: "id", Content: []byte(id)},
		testserver.FormField{Name: "destination_code", Content: []byte(destinationCode)},
	)
}

func TestCreateScan_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewSender()

	for _, testCase := range []struct {
		id, destinationCode, field string
		expected                   api.FieldErrorCode
	}{
		{"", "JP", "id", api.FieldErrorCodeRequired},
		{"7", "JP", "id", api.FieldErrorCodeInvalid},
		{uuid.NewString(), "", "destination_code", api.FieldErrorCodeRequired},
		{uuid.NewString(), "VN", "destination_code", api.FieldErrorCodeOriginCountry},
		{uuid.NewString(), "J\x00", "destination_code", api.FieldErrorCodeUnknownCountry},
		{uuid.NewString(), "JP", "image", api.FieldErrorCodeRequired},
	} {
		client.Post("/scans", newBodyWithoutImage(testCase.id, testCase.destinationCode)).RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestCreateScan_RejectsTheIDOfADifferentScan(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.NewSender()
	scan := owner.CreateScan("JP")

	owner.Post("/scans", testserver.NewScanBody(scan.ID, "US")).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
	server.NewSender().Post("/scans", testserver.NewScanBody(scan.ID, "JP")).RequireProblem(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateScan_LimitsNewScansButNotReplays(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.WithSetting("SCANS_PER_USER_PER_HOUR", "1")).NewSender()
	scan := client.CreateScan("JP")

	client.OpenScan(scan.ID, "JP").WaitForEvent("done")
	client.Post("/scans", testserver.NewScanBody(uuid.New(), "JP")).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeScanRateLimited)
}

func TestGetScan_HidesAnotherUsersScan(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	scan := server.NewSender().CreateScan("JP")

	server.NewSender().Get("/scans/"+scan.ID.String()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListScans_PaginatesNewestFirst(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewSender()
	oldest, middle, newest := client.CreateScan("JP"), client.CreateScan("US"), client.CreateScan("JP")

	first := testserver.Decode[api.CargoScanPage](client.Get("/scans?limit=2"))
	second := testserver.Decode[api.CargoScanPage](client.Get(fmt.Sprintf("/scans?limit=2&cursor=%s", first.NextCursor)))

	assert.Equal(t, []api.CargoScan{newest, middle}, first.Items)
	assert.Equal(t, api.CargoScanPage{Items: []api.CargoScan{oldest}}, second)
}

func TestListScans_FiltersByDestination(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewSender()
	expected := client.CreateScan("US")
	client.CreateScan("JP")

	assert.Equal(t, []api.CargoScan{expected}, testserver.Decode[api.CargoScanPage](client.Get("/scans?destination_code=US")).Items)
}
