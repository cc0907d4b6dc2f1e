package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestSignUp_CreatesUnverifiedSenderAndMailsCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := testserver.Decode[api.Session](signUp(server, "\ufeff\u00a0Lan@Example\u200b.COM ", testserver.Password)).User

	expected := api.User{
		ID: actual.ID, CreatedAt: actual.CreatedAt,
		Email: email, Role: api.RoleSender, Language: api.LanguageVi, HasPassword: true, NeedsCurrentPassword: true,
	}
	assert.Equal(t, expected, actual)
	assert.Len(t, getLastCode(t, server, email), 6)
}

func TestSignUp_RejectsTakenAddressInAnyCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signUp(server, email, testserver.Password).RequireSuccess()

	signUp(server, strings.ToUpper(email), newPassword).RequireFieldError("email", api.FieldErrorCodeEmailTaken)
}

func TestSignUp_CreatesOneAccountForConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := sendConcurrently(6, func(int) testserver.Response { return signUp(server, email, testserver.Password) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 5}, actual)
}

func TestSignUp_ReportsEveryInvalidField(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := signUp(server, "lan@gmail.cóm", "ệệệệệệệ")

	response.RequireFieldError("email", api.FieldErrorCodeInvalidEmail)
	response.RequireFieldError("password", api.FieldErrorCodeTooShort)
}

func TestSignUp_LimitsPasswordTo72BytesInNFC(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	signUp(server, email, strings.Repeat("ệ", 25)).RequireFieldError("password", api.FieldErrorCodePasswordTooLong)
	signUp(server, email, norm.NFD.String(strings.Repeat("ệ", 24))).RequireSuccess()
}

func TestSignIn_AcceptsOtherSpellingOfAddressAndPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := useSession(server, signUp(server, email, newPassword)).User

	client := useSession(server, signIn(server, " LAN@example.com", norm.NFD.String(newPassword)))

	assert.Equal(t, expected, getProfile(client))
}

func TestSignIn_RejectsBytesPastBcryptLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	password := strings.Repeat("a", 72)
	signUp(server, email, password).RequireSuccess()

	signIn(server, email, password+"b").RequireFieldError("password", api.FieldErrorCodePasswordTooLong)
}

func TestSignIn_RefusalDoesNotRevealAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passwordEmail := server.NewSender().User.Email
	signInWithCode(t, server, otherEmail)

	expected := signIn(server, email, newPassword).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	for _, existingEmail := range []string{passwordEmail, otherEmail} {
		actual := signIn(server, existingEmail, newPassword).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
		assert.Equal(t, expected, actual)
	}
}

func TestSetPassword_NeedsCurrentPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()

	client.Put("/me/password", api.PasswordInput{Password: newPassword}).
		RequireFieldError("current_password", api.FieldErrorCodeRequired)
	client.Put("/me/password", api.PasswordInput{Password: newPassword, CurrentPassword: "wrong"}).
		RequireFieldError("current_password", api.FieldErrorCodeWrongPassword)
}

func TestSetPassword_ReplacesPasswordAndRevokesOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	otherPhone := useSession(server, signIn(server, client.User.Email, testserver.Password))

	client.Put("/me/password", api.PasswordInput{Password: newPassword, CurrentPassword: testserver.Password}).RequireSuccess()

	requireSignedOut(otherPhone)
	client.Get("/me").RequireSuccess()
	signIn(server, client.User.Email, testserver.Password).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	signIn(server, client.User.Email, newPassword).RequireSuccess()
}

func TestSetPassword_ResetsForgottenPasswordOnceAfterCodeSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := signInWithCode(t, server, newVerifiedSender(t, server).User.Email)
	require.False(t, client.User.NeedsCurrentPassword)

	actual := testserver.Decode[api.User](client.Put("/me/password", api.PasswordInput{Password: newPassword}))

	assert.True(t, actual.NeedsCurrentPassword)
	signIn(server, client.User.Email, newPassword).RequireSuccess()
}

func TestSetPassword_NeedsCurrentPassword15MinutesAfterCodeSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := signInWithCode(t, server, newVerifiedSender(t, server).User.Email)

	server.Clock.Advance(15 * time.Minute)

	client.Put("/me/password", api.PasswordInput{Password: newPassword}).RequireFieldError("current_password", api.FieldErrorCodeRequired)
}

func TestSetPassword_AcceptsFirstPasswordAtAnyTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := signInWithCode(t, server, email)
	server.Clock.Advance(time.Hour)

	client.Put("/me/password", api.PasswordInput{Password: newPassword}).RequireSuccess()

	signIn(server, email, newPassword).RequireSuccess()
}
