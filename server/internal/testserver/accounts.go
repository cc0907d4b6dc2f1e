package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

// SignUp creates an account with a random address and signs the Client in to it.
func (c *Client) SignUp() *Client {
	c.t.Helper()
	credentials := api.Credentials{Email: uuid.NewString() + "@example.com", Password: Password}
	return c.UseSession(Decode[api.Session](c.Post("/auth/sign-up", credentials)))
}

// NewSender returns the Client of a new account.
func (s *Server) NewSender() *Client {
	s.t.Helper()
	return s.NewClient().SignUp()
}

// NewStaff returns the Client of a new consultant.
func (s *Server) NewStaff() *Client {
	s.t.Helper()
	client := s.NewSender()
	_, err := s.Pool.Exec(s.t.Context(), "UPDATE users SET role = 'staff' WHERE id = $1", client.User.ID)
	require.NoError(s.t, err)
	return client
}

// RegisterDevice attaches a new push token to the Client's session, and returns it.
func (c *Client) RegisterDevice() string {
	c.t.Helper()
	token := uuid.NewString()
	c.Put("/me/push-token", api.PushTokenInput{Token: token, Platform: api.PushPlatformIos}).RequireSuccess()
	return token
}
