package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/account"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

const day = 24 * time.Hour

func listPushTokenOwners(t *testing.T, server *testserver.Server) []uuid.UUID {
	t.Helper()
	return queryValue[[]uuid.UUID](t, server, "SELECT array_agg(user_id) FROM sessions WHERE push_token IS NOT NULL")
}

func TestAuthenticate_RejectsTokenWithoutServerSignature(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	claims := jwt.RegisteredClaims{ID: queryValue[uuid.UUID](t, server, "SELECT id FROM sessions").String()}
	otherKeyToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret of at least 32 bytes"))
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, token := range []string{"", "malformed", otherKeyToken, unsignedToken} {
		requireSignedOut(client.UseSession(api.Session{Token: token}))
	}
}

func TestAuthenticate_KeepsOnlySessionInUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	activeClient, idleClient := server.NewSender(), server.NewSender()

	for range 3 {
		server.Clock.Advance(60 * day)
		activeClient.Get("/me").RequireSuccess()
	}

	requireSignedOut(idleClient)
}

func TestAuthenticate_DoesNotWriteWithinOneDay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	const rowVersionQuery = "SELECT xmin::text FROM sessions"
	expected := queryValue[string](t, server, rowVersionQuery)

	server.Clock.Advance(23 * time.Hour)
	client.Get("/me").RequireSuccess()

	assert.Equal(t, expected, queryValue[string](t, server, rowVersionQuery))
}

func TestSignOut_RevokesOnlyItsSessionAndPushToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	client.RegisterDevice()
	otherPhone := useSession(server, signIn(server, client.User.Email, testserver.Password))

	client.Post("/auth/sign-out", nil).RequireSuccess()

	requireSignedOut(client)
	otherPhone.Get("/me").RequireSuccess()
	assert.Empty(t, listPushTokenOwners(t, server))
}

func TestSetPushToken_MovesTokenOfSharedPhone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	token := server.NewStaff().RegisterDevice()
	sender := server.NewSender()

	sender.Put("/me/push-token", api.PushTokenInput{Token: token, Platform: api.PushPlatformAndroid}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{sender.User.ID}, listPushTokenOwners(t, server))
}

func TestSetPushToken_LeavesOneOwnerAfterConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	clients := []*testserver.Client{server.NewSender(), server.NewSender(), server.NewSender()}

	actual := sendConcurrently(12, func(index int) testserver.Response {
		return clients[index%len(clients)].Put("/me/push-token", api.PushTokenInput{Token: "shared", Platform: api.PushPlatformIos})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 12}, actual)
	assert.Len(t, listPushTokenOwners(t, server), 1)
}

func TestDeleteExpired_KeepsValidCodesAndSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.NewSender()
	server.Clock.Advance(90 * day)
	client := server.NewSender()

	require.NoError(t, server.Services.Accounts.DeleteExpired(t.Context()))

	assert.Equal(t, []string{client.User.Email}, queryValue[[]string](t, server, "SELECT array_agg(email) FROM one_time_codes"))
	assert.Equal(t, []uuid.UUID{client.User.ID}, queryValue[[]uuid.UUID](t, server, "SELECT array_agg(user_id) FROM sessions"))
}

func TestGrantStaff_AppliesToExistingSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := signInWithCode(t, server, email)
	client.Get("/staff/orders").RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)

	require.NoError(t, account.GrantStaff(t.Context(), server.Pool, strings.ToUpper(email)))

	client.Get("/staff/orders").RequireSuccess()
}

func TestGrantStaff_RejectsUnverifiedOrUnknownAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, refusedEmail := range []string{server.NewSender().User.Email, email} {
		assert.ErrorContains(t, account.GrantStaff(t.Context(), server.Pool, refusedEmail), "no account has verified")
	}
}
