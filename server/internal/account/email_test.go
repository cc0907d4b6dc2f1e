package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func requestEmailChange(t *testing.T, server *testserver.Server, client *testserver.Client, newEmail string) api.CodeInput {
	t.Helper()
	client.Post("/me/email/code", api.EmailInput{Email: newEmail}).RequireSuccess()
	return api.CodeInput{Email: newEmail, Code: getLastCode(t, server, newEmail)}
}

func TestChangeEmail_MovesAccountToVerifiedAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()

	actual := testserver.Decode[api.User](client.Put("/me/email", requestEmailChange(t, server, client, email)))

	assert.Equal(t, email, actual.Email)
	assert.True(t, actual.EmailVerified)
	signIn(server, email, testserver.Password).RequireSuccess()
	signIn(server, client.User.Email, testserver.Password).RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestChangeEmail_RevokesCodeOfPreviousAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := useSession(server, signUp(server, email, testserver.Password))

	client.Put("/me/email", requestEmailChange(t, server, client, otherEmail)).RequireSuccess()

	verifyCode(client, email, getLastCode(t, server, email)).RequireFieldError("code", api.FieldErrorCodeInvalidCode)
}

func TestChangeEmail_ReportsTakenAddressOnlyWithCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	signInWithCode(t, server, email)
	client := server.NewSender()

	client.Put("/me/email", requestEmailChange(t, server, client, email)).RequireFieldError("email", api.FieldErrorCodeEmailTaken)

	assert.Equal(t, client.User, getProfile(client))
}

func TestChangeEmail_CodeWorksOnlyForItsRequester(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := requestEmailChange(t, server, server.NewSender(), email)

	server.NewSender().Put("/me/email", input).RequireFieldError("code", api.FieldErrorCodeInvalidCode)
	verifyCode(server.NewClient(), email, input.Code).RequireFieldError("code", api.FieldErrorCodeInvalidCode)
}

func TestChangeEmail_RejectsSignInCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := api.CodeInput{Email: email, Code: requestCode(t, server, email)}

	server.NewSender().Put("/me/email", input).RequireFieldError("code", api.FieldErrorCodeInvalidCode)
}
