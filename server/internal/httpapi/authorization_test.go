package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// statusServed stands for any response that is not a refusal of the caller.
const statusServed = http.StatusOK

// accessPolicy is the expected status for each kind of caller.
type accessPolicy struct {
	anonymous, otherSender, staff, owner int
}

var (
	anyone    = accessPolicy{statusServed, statusServed, statusServed, statusServed}
	anyUser   = accessPolicy{http.StatusUnauthorized, statusServed, statusServed, statusServed}
	ownerOnly = accessPolicy{http.StatusUnauthorized, http.StatusNotFound, http.StatusNotFound, statusServed}
	staffOnly = accessPolicy{http.StatusUnauthorized, http.StatusForbidden, statusServed, http.StatusForbidden}
)

// accessCase describes a call of one operation.
// Without a body, an operation that needs one answers an admitted caller with 400.
type accessCase struct {
	policy accessPolicy
	// createResource returns the value of the path's id, token or image_path.
	createResource func(owner *testserver.Client) string
	body           any
}

var (
	rateCard    = api.RateCardInput{PerKgVND: 100_000, TransitMin: 1, TransitMax: 2}
	customsRule = api.CustomsRuleInput{Verdict: api.VerdictProhibited, NoteVi: "Cấm", NoteEn: "Banned"}
)

var accessCases = map[string]accessCase{
	"GET /healthz":                      {policy: anyone},
	"GET /readyz":                       {policy: anyone},
	"POST /auth/sign-up":                {policy: anyone},
	"POST /auth/sign-in":                {policy: anyone},
	"POST /auth/code":                   {policy: anyone},
	"POST /auth/verify":                 {policy: anyone},
	"GET /track/{token}":                {policy: anyone, createResource: createTrackingToken},
	"POST /auth/sign-out":               {policy: anyUser},
	"GET /me":                           {policy: anyUser},
	"PUT /me":                           {policy: anyUser},
	"DELETE /me":                        {policy: anyUser},
	"PUT /me/language":                  {policy: anyUser},
	"PUT /me/password":                  {policy: anyUser},
	"POST /me/email/code":               {policy: anyUser},
	"PUT /me/email":                     {policy: anyUser},
	"PUT /me/push-token":                {policy: anyUser},
	"GET /destinations":                 {policy: anyUser},
	"GET /places":                       {policy: anyUser},
	"GET /addresses":                    {policy: anyUser},
	"POST /addresses":                   {policy: anyUser},
	"POST /addresses/parse":             {policy: anyUser},
	"POST /addresses/validate":          {policy: anyUser},
	"GET /customs/check":                {policy: anyUser},
	"GET /customs/suggestions":          {policy: anyUser},
	"POST /quotes":                      {policy: anyUser},
	"GET /orders":                       {policy: anyUser},
	"POST /orders":                      {policy: anyUser},
	"GET /scans":                        {policy: anyUser},
	"POST /scans":                       {policy: anyUser},
	"GET /chats":                        {policy: anyUser},
	"POST /chats":                       {policy: anyUser},
	"POST /media":                       {policy: anyUser},
	"GET /notifications":                {policy: anyUser},
	"POST /notifications/read":          {policy: anyUser},
	"GET /events":                       {policy: anyUser},
	"PUT /addresses/{id}":               {ownerOnly, createAddress, testserver.NewReceiverAddress("AU")},
	"DELETE /addresses/{id}":            {ownerOnly, createAddress, nil},
	"GET /orders/{id}":                  {ownerOnly, createOrder, nil},
	"POST /orders/{id}/cancel":          {ownerOnly, createOrder, nil},
	"POST /orders/{id}/tracking-link":   {ownerOnly, createOrder, nil},
	"DELETE /orders/{id}/tracking-link": {ownerOnly, createOrder, nil},
	"GET /scans/{id}":                   {ownerOnly, createScan, nil},
	"GET /chats/{id}":                   {ownerOnly, createChat, nil},
	"DELETE /chats/{id}":                {ownerOnly, createChat, nil},
	"GET /chats/{id}/messages":          {ownerOnly, createChat, nil},
	"POST /chats/{id}/messages":         {ownerOnly, createChat, api.MessageInput{ID: uuid.New(), Text: "Xin chào"}},
	"GET /media/{image_path}":           {ownerOnly, (*testserver.Client).UploadImage, nil},

	"GET /staff/orders":                                     {policy: staffOnly},
	"GET /staff/order-counts":                               {policy: staffOnly},
	"GET /staff/orders/{id}":                                {staffOnly, createOrder, nil},
	"PATCH /staff/orders/{id}":                              {staffOnly, createOrder, api.OrderUpdate{Status: api.OrderStatusReviewing}},
	"GET /staff/rate-cards":                                 {policy: staffOnly},
	"POST /staff/rate-cards/preview":                        {policy: staffOnly},
	"PUT /staff/rate-cards/{country_code}/{mode}":           {policy: staffOnly, body: rateCard},
	"DELETE /staff/rate-cards/{country_code}/{mode}":        {policy: staffOnly},
	"GET /staff/item-kinds":                                 {policy: staffOnly},
	"GET /staff/customs-rules/{scope}":                      {policy: staffOnly},
	"PUT /staff/customs-rules/{scope}/items/{item_kind}":    {policy: staffOnly, body: customsRule},
	"DELETE /staff/customs-rules/{scope}/items/{item_kind}": {policy: staffOnly},

	"PUT /staff/customs-rules/{country_code}/categories/{category}": {policy: staffOnly, body: customsRule},
}

func createAddress(owner *testserver.Client) string {
	return owner.SaveAddress(testserver.NewReceiverAddress("JP")).ID.String()
}

func createOrder(owner *testserver.Client) string {
	return owner.CreateOrder().ID.String()
}

func createScan(owner *testserver.Client) string {
	return owner.CreateScan("JP").ID.String()
}

func createChat(owner *testserver.Client) string {
	return testserver.Decode[api.Chat](owner.Post("/chats", nil)).ID.String()
}

func createTrackingToken(owner *testserver.Client) string {
	order := testserver.Decode[api.Order](owner.Post("/orders/"+createOrder(owner)+"/tracking-link", nil))
	_, token, _ := strings.Cut(order.TrackingURL, "/track/")
	return token
}

func buildPath(template, resource string) string {
	return strings.NewReplacer(
		"{id}", resource, "{token}", resource, "{image_path}", resource,
		"{country_code}", "JP", "{scope}", "JP", "{mode}", "sea", "{category}", "food", "{item_kind}", "pork_product",
	).Replace(template)
}

func classifyStatus(status int) int {
	isRefusal := status == http.StatusUnauthorized || status == http.StatusForbidden || status == http.StatusNotFound
	if isRefusal || status >= http.StatusInternalServerError {
		return status
	}
	return statusServed
}

func TestAuthorization_CoversEveryOperation(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			assert.Contains(t, accessCases, method+" "+path)
		}
	}
}

func TestAuthorization_AdmitsOnlyTheExpectedCallers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for operation, testCase := range accessCases {
		owner := server.NewSender()
		var resource string
		if testCase.createResource != nil {
			resource = testCase.createResource(owner)
		}
		method, template, _ := strings.Cut(operation, " ")
		callAs := func(client *testserver.Client) int {
			return classifyStatus(client.GetStatus(method, buildPath(template, resource), testCase.body))
		}

		// The owner calls last, because the call may delete the resource.
		actual := accessPolicy{callAs(server.NewClient()), callAs(server.NewSender()), callAs(server.NewStaff()), callAs(owner)}

		assert.Equal(t, testCase.policy, actual, operation)
	}
}

func TestAuthorization_ListsNothingOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.NewSender()
	createAddress(owner)
	createScan(owner)
	owner.Post("/chats/"+createChat(owner)+"/messages", api.MessageInput{ID: uuid.New(), Text: "Xin chào"}).RequireSuccess()
	server.NewStaff().UpdateOrder(owner.CreateOrder().ID, api.OrderUpdate{Status: api.OrderStatusReviewing})
	otherSender := server.NewSender()

	for _, path := range []string{"/addresses", "/chats", "/notifications", "/orders", "/scans"} {
		type list struct{ Items []any }
		assert.Len(t, testserver.Decode[list](owner.Get(path)).Items, 1, path)
		assert.Empty(t, testserver.Decode[list](otherSender.Get(path)).Items, path)
	}
}
