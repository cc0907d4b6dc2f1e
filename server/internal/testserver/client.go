package testserver

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
)

// Client calls a server as one user, and checks each response against openapi.yaml.
type Client struct {
	// Header is sent with every request.
	Header http.Header
	// User is the signed-in account, if any.
	User api.User

	baseURL string
	t       testing.TB
}

// NewClient returns an anonymous Client of the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{Header: http.Header{}, baseURL: baseURL, t: t}
}

// NewClient returns an anonymous Client.
func (s *Server) NewClient() *Client {
	return NewClient(s.t, s.URL)
}

// UseSession makes the Client act as the session's user.
func (c *Client) UseSession(session api.Session) *Client {
	c.Header.Set("Authorization", "Bearer "+session.Token)
	c.User = session.User
	return c
}

// RawBody is a request body that is sent as it is. Any other body is encoded as JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send makes a request and reads its whole response.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	response := c.startRequest(c.t.Context(), method, path, body)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	requireDocumentedResponse(c.t, response, content)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: c.t}
}

// GetStatus makes a request and returns its status without reading the response, which may be an endless stream.
func (c *Client) GetStatus(method, path string, body any) int {
	c.t.Helper()
	response := c.startRequest(c.t.Context(), method, path, body)
	defer response.Body.Close()
	return response.StatusCode
}

// httpClient keeps no idle connection, which would delay the server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

func (c *Client) startRequest(ctx context.Context, method, path string, body any) *http.Response {
	c.t.Helper()
	rawBody, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		content, err := json.Marshal(body)
		require.NoError(c.t, err)
		rawBody = RawBody{ContentType: "application/json", Content: content}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, bytes.NewReader(rawBody.Content))
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	if body != nil {
		request.Header.Set("Content-Type", rawBody.ContentType)
	}
	response, err := httpClient.Do(request)
	require.NoError(c.t, err)
	return response
}
