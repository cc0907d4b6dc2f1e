package account_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

const (
	email       = "lan@example.com"
	otherEmail  = "minh@example.com"
	newPassword = "mật khẩu mới của tôi"
)

func signUp(server *testserver.Server, email, password string) testserver.Response {
	return server.NewClient().Post("/auth/sign-up", api.Credentials{Email: email, Password: password})
}

func signIn(server *testserver.Server, email, password string) testserver.Response {
	return server.NewClient().Post("/auth/sign-in", api.Credentials{Email: email, Password: password})
}

func verifyCode(client *testserver.Client, email, code string) testserver.Response {
	return client.Post("/auth/verify", api.CodeInput{Email: email, Code: code})
}

func useSession(server *testserver.Server, response testserver.Response) *testserver.Client {
	return server.NewClient().UseSession(testserver.Decode[api.Session](response))
}

func getProfile(client *testserver.Client) api.User {
	return testserver.Decode[api.User](client.Get("/me"))
}

func getLastCode(t *testing.T, server *testserver.Server, email string) string {
	t.Helper()
	sent := server.Mail.ListSent(email)
	require.NotEmpty(t, sent, "no mail to %s", email)
	return sent[len(sent)-1].Code
}

func requestCode(t *testing.T, server *testserver.Server, email string) string {
	t.Helper()
	server.NewClient().Post("/auth/code", api.EmailInput{Email: email}).RequireSuccess()
	return getLastCode(t, server, email)
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func signInWithCode(t *testing.T, server *testserver.Server, email string) *testserver.Client {
	t.Helper()
	return useSession(server, verifyCode(server.NewClient(), email, requestCode(t, server, email)))
}

// newVerifiedSender returns the Client of an account with testserver.Password and a verified address.
func newVerifiedSender(t *testing.T, server *testserver.Server) *testserver.Client {
	t.Helper()
	client := server.NewSender()
	return useSession(server, verifyCode(client, client.User.Email, getLastCode(t, server, client.User.Email)))
}

func requireSignedOut(client *testserver.Client) {
	client.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

// sendConcurrently returns how many of the requests ended with each status.
func sendConcurrently(requestCount int, send func(index int) testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func queryValue[T any](t *testing.T, server *testserver.Server, query string, arguments ...any) T {
	t.Helper()
	var value T
	require.NoError(t, server.Pool.QueryRow(t.Context(), query, arguments...).Scan(&value))
	return value
}
