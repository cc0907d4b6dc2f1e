//go:build faults

package faults

import (
	"net/http"
	"strconv"
	"testing"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

func TestWrongPasswords_CountTowardsOneLimitOnBothServers(t *testing.T) {
	t.Parallel()
	const limit = 4
	d := startDependencies(t).startServers(map[string]string{"SIGN_INS_PER_EMAIL_PER_HOUR": strconv.Itoa(limit)})
	anonymous, email := d.newAnonymousUser(), d.newSender()[0].User.Email

	for attempt := range limit {
		anonymous[attempt%serverCount].Post("/auth/sign-in", api.Credentials{Email: email, Password: "a wrong password"}).
			RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}

	for _, client := range anonymous {
		client.Post("/auth/sign-in", api.Credentials{Email: email, Password: testserver.Password}).
			RequireProblem(http.StatusTooManyRequests, api.ErrorCodeSignInRateLimited)
	}
}

func TestWrongCodes_CountTowardsOneLimitOnBothServers(t *testing.T) {
	t.Parallel()
	const attemptsPerCode, email = 5, "lan@example.com"
	d := startDeployment(t)
	anonymous := d.newAnonymousUser()
	anonymous[0].Post("/auth/code", api.EmailInput{Email: email}).RequireSuccess()
	code, wrongCode := d.getLatestCode(email), "000000"
	if code == wrongCode {
		wrongCode = "000001"
	}

	for attempt := range attemptsPerCode {
		anonymous[attempt%serverCount].Post("/auth/verify", api.CodeInput{Email: email, Code: wrongCode}).
			RequireFieldError("code", api.FieldErrorCodeInvalidCode)
	}

	for _, client := range anonymous {
		client.Post("/auth/verify", api.CodeInput{Email: email, Code: code}).RequireFieldError("code", api.FieldErrorCodeExpiredCode)
	}
}

func TestCodeRequests_CountTowardsOneLimitOnBothServers(t *testing.T) {
	t.Parallel()
	d := startDependencies(t).startServers(map[string]string{"CODES_PER_EMAIL_PER_HOUR": "1"})
	anonymous, input := d.newAnonymousUser(), api.EmailInput{Email: "lan@example.com"}

	anonymous[0].Post("/auth/code", input).RequireSuccess()

	anonymous[1].Post("/auth/code", input).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeCodeRateLimited)
}
