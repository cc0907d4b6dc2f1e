package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestRequestCode_ResponseDoesNotRevealAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	request := api.EmailInput{Email: "Lan@example.com "}
	expected := api.CodeReceipt{Email: email, ExpiresInSeconds: 600}

	assert.Equal(t, expected, testserver.Decode[api.CodeReceipt](server.NewClient().Post("/auth/code", request)))
	signUp(server, email, testserver.Password).RequireSuccess()
	assert.Equal(t, expected, testserver.Decode[api.CodeReceipt](server.NewClient().Post("/auth/code", request)))
}

func TestRequestCode_StoresOnlyHash(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	code := requestCode(t, server, email)

	actual := queryValue[[]byte](t, server, "SELECT code_hash FROM one_time_codes")
	assert.Len(t, actual, 32)
	assert.NotContains(t, string(actual), code)
}

func TestRequestCode_ReplacesPreviousCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requestCode(t, server, email)

	latestCode := requestCode(t, server, email)

	assert.Equal(t, 1, queryValue[int](t, server, "SELECT count(*) FROM one_time_codes"))
	verifyCode(server.NewClient(), email, latestCode).RequireSuccess()
}

func TestVerifyCode_CreatesVerifiedAccountInClientLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewClient()
	client.Header.Set("Accept-Language", "en-AU,en;q=0.9")

	actual := getProfile(useSession(server, verifyCode(client, email, requestCode(t, server, email))))

	expected := api.User{
		ID: actual.ID, CreatedAt: actual.CreatedAt, Email: email, EmailVerified: true, Role: api.RoleSender, Language: api.LanguageEn,
	}
	assert.Equal(t, expected, actual)
}

func TestVerifyCode_AcceptsPastedCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(t, server, email)

	verifyCode(server.NewClient(), "\u200bLAN@example.com", "\ufeff"+code[:3]+"\u00a0"+code[3:]+"\u200b\n").RequireSuccess()
}

func TestVerifyCode_AcceptsCodeOnceAmongConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(t, server, email)

	actual := sendConcurrently(5, func(int) testserver.Response { return verifyCode(server.NewClient(), email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 4}, actual)
}

func TestVerifyCode_AcceptsFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(t, server, email)
	for range 4 {
		verifyCode(server.NewClient(), email, getWrongCode(code)).RequireFieldError("code", api.FieldErrorCodeInvalidCode)
	}

	verifyCode(server.NewClient(), email, code).RequireSuccess()
}

func TestVerifyCode_RejectsSixthAttemptAfterConcurrentGuesses(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(t, server, email)
	sendConcurrently(5, func(int) testserver.Response { return verifyCode(server.NewClient(), email, getWrongCode(code)) })

	verifyCode(server.NewClient(), email, code).RequireFieldError("code", api.FieldErrorCodeExpiredCode)
	verifyCode(server.NewClient(), email, requestCode(t, server, email)).RequireSuccess()
}

func TestVerifyCode_ExpiresAfter10Minutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	firstCode, secondCode := requestCode(t, server, email), requestCode(t, server, otherEmail)

	server.Clock.Advance(9 * time.Minute)
	verifyCode(server.NewClient(), email, firstCode).RequireSuccess()
	server.Clock.Advance(time.Minute)
	verifyCode(server.NewClient(), otherEmail, secondCode).RequireFieldError("code", api.FieldErrorCodeExpiredCode)
}

func TestVerifyCode_RejectsCodeOfOtherAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	verifyCode(server.NewClient(), otherEmail, requestCode(t, server, email)).RequireFieldError("code", api.FieldErrorCodeInvalidCode)
}

func TestVerifyCode_OnlyVerifiesAddressWhileSignedIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := useSession(server, signUp(server, email, testserver.Password))
	otherPhone := useSession(server, signIn(server, email, testserver.Password))

	actual := getProfile(useSession(server, verifyCode(client, email, getLastCode(t, server, email))))

	assert.True(t, actual.EmailVerified)
	assert.True(t, actual.NeedsCurrentPassword)
	client.Get("/me").RequireSuccess()
	otherPhone.Get("/me").RequireSuccess()
}

func TestVerifyCode_RevokesCredentialsOfUnverifiedAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	previousClient := useSession(server, signUp(server, email, testserver.Password))

	owner := signInWithCode(t, server, email)

	assert.Equal(t, previousClient.User.ID, owner.User.ID)
	assert.False(t, owner.User.HasPassword)
	requireSignedOut(previousClient)
	signIn(server, email, testserver.Password).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestVerifyCode_ReportsOnlyTheSignInThatRevokesPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signUp(server, email, testserver.Password).RequireSuccess()
	reportsRevocation := func(address string) bool {
		return testserver.Decode[api.Session](verifyCode(server.NewClient(), address, requestCode(t, server, address))).PasswordRevoked
	}

	assert.True(t, reportsRevocation(email), "unverified account")
	assert.False(t, reportsRevocation(email), "verified account")
	assert.False(t, reportsRevocation(otherEmail), "new account")
}

func TestVerifyCode_KeepsCredentialsOfVerifiedAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	otherPhone := newVerifiedSender(t, server)

	signInWithCode(t, server, otherPhone.User.Email)

	otherPhone.Get("/me").RequireSuccess()
	signIn(server, otherPhone.User.Email, testserver.Password).RequireSuccess()
}

func TestVerifyCode_SignsInToOtherAddressWithoutChangingCaller(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()

	actual := testserver.Decode[api.Session](verifyCode(client, email, requestCode(t, server, email))).User

	assert.NotEqual(t, client.User.ID, actual.ID)
	assert.Equal(t, client.User, getProfile(client))
}

func TestLogs_HoldNoCredentialOrAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := testserver.Decode[api.Session](signUp(server, email, testserver.Password))
	signUp(server, email, newPassword)
	signIn(server, email, newPassword)
	verifyCode(server.NewClient(), email, getWrongCode(getLastCode(t, server, email)))

	require.Contains(t, server.Logs.String(), "/auth/sign-up")
	for _, secret := range []string{email, testserver.Password, newPassword, session.Token} {
		assert.NotContains(t, server.Logs.String(), secret)
	}
}
