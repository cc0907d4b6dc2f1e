package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

var (
	limitPasswordsPerEmail = testserver.WithSetting("SIGN_INS_PER_EMAIL_PER_HOUR", "3")
	limitSignInsPerIP      = testserver.WithSetting("SIGN_INS_PER_IP_PER_HOUR", "2")
	limitCodesPerIP        = testserver.WithSetting("CODES_PER_IP_PER_HOUR", "1")
	trustLoopbackProxy     = testserver.WithSetting("TRUSTED_PROXIES", "127.0.0.1/32")
)

// requestCodeThroughProxy asks for a code for a new address, so that only the limit per IP applies.
func requestCodeThroughProxy(server *testserver.Server, forwardedFor string) testserver.Response {
	client := server.NewClient()
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client.Post("/auth/code", api.EmailInput{Email: uuid.NewString() + "@example.com"})
}

func TestSignIn_LimitsConcurrentGuessesWithOrWithoutAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, limitPasswordsPerEmail)

	for _, guessedEmail := range []string{server.NewSender().User.Email, email} {
		actual := sendConcurrently(8, func(int) testserver.Response { return signIn(server, guessedEmail, "wrong") })

		assert.Equal(t, map[int]int{http.StatusUnauthorized: 3, http.StatusTooManyRequests: 5}, actual)
	}
}

func TestSignIn_SuccessResetsLimitPerEmail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, limitPasswordsPerEmail)
	client := server.NewSender()

	for range 5 {
		signIn(server, client.User.Email, "wrong").RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
		signIn(server, client.User.Email, testserver.Password).RequireSuccess()
	}
}

func TestVerifyCode_ResetsPasswordLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, limitPasswordsPerEmail)
	ownerEmail := newVerifiedSender(t, server).User.Email
	for range 3 {
		signIn(server, strings.ToUpper(ownerEmail), "wrong")
	}
	refusal := signIn(server, ownerEmail, testserver.Password).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeSignInRateLimited)
	assert.Positive(t, refusal.RetryAfterSeconds)

	signInWithCode(t, server, ownerEmail)

	signIn(server, ownerEmail, testserver.Password).RequireSuccess()
}

func TestSetPassword_LimitsGuessesAtCurrentPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, limitPasswordsPerEmail)
	client := server.NewSender()
	guess := api.PasswordInput{Password: newPassword, CurrentPassword: "wrong"}
	for range 3 {
		client.Put("/me/password", guess)
	}

	client.Put("/me/password", guess).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeSignInRateLimited)
}

func TestSignInLimitPerIP_CoversPasswordsCodesAndSignUps(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, limitSignInsPerIP)
	signIn(server, email, "wrong")
	verifyCode(server.NewClient(), otherEmail, "123456")

	signUp(server, "hoa@example.com", testserver.Password).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeSignInRateLimited)
}

func TestSignIn_IsRefusedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	server.Redis.Close()

	signIn(server, client.User.Email, testserver.Password).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	client.Get("/me").RequireSuccess()
}

func TestRequestCode_LimitsMailPerAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithSetting("CODES_PER_EMAIL_PER_HOUR", "1"))
	requestCode(t, server, email)

	server.NewClient().Post("/auth/code", api.EmailInput{Email: strings.ToUpper(email)}).
		RequireProblem(http.StatusTooManyRequests, api.ErrorCodeCodeRateLimited)
	signUp(server, email, testserver.Password).RequireSuccess()

	assert.Len(t, server.Mail.ListSent(email), 1)
}

func TestClientIP_IgnoresForwardedForFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, limitCodesPerIP)
	requestCodeThroughProxy(server, "192.0.2.1").RequireSuccess()

	requestCodeThroughProxy(server, "192.0.2.2").RequireProblem(http.StatusTooManyRequests, api.ErrorCodeCodeRateLimited)
}

func TestClientIP_UsesEntryThatTrustedProxyAdded(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, limitCodesPerIP, trustLoopbackProxy)
	requestCodeThroughProxy(server, "192.0.2.1").RequireSuccess()

	requestCodeThroughProxy(server, "192.0.2.2").RequireSuccess()
	requestCodeThroughProxy(server, "192.0.2.3, 192.0.2.1").RequireProblem(http.StatusTooManyRequests, api.ErrorCodeCodeRateLimited)
}

func TestClientIP_CountsIPv6By64BitPrefix(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, limitCodesPerIP, trustLoopbackProxy)
	requestCodeThroughProxy(server, "2001:db8:0:1::1").RequireSuccess()

	requestCodeThroughProxy(server, "2001:db8:0:2::1").RequireSuccess()
	requestCodeThroughProxy(server, "2001:db8:0:1:ffff::2").RequireProblem(http.StatusTooManyRequests, api.ErrorCodeCodeRateLimited)
}
