//go:build faults

package faults

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/cluster"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

const (
	serverCount = 2
	// responseTimeout is well below the 30 s after which the app times out.
	responseTimeout = 20 * time.Second
)

// deployment is a cluster with two servers.
type deployment struct {
	*cluster.Cluster
	t *testing.T
}

func startDeployment(t *testing.T) deployment {
	t.Helper()
	return startDependencies(t).startServers(nil)
}

// startDependencies starts everything except the servers.
func startDependencies(t *testing.T) deployment {
	t.Helper()
	started, err := cluster.Start(t.Context(), cluster.Options{
		ServerBinary: serverBinary,
		// Tests hold a model answer for as long as they need.
		Environment: map[string]string{"AI_IDLE_TIMEOUT": "10m"},
	})
	require.NoError(t, err)
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(started.ReadLogs())
		}
		assert.NoError(t, started.Close())
	})
	return deployment{Cluster: started, t: t}
}

func (d deployment) startServers(environment map[string]string) deployment {
	d.t.Helper()
	for range serverCount {
		_, err := d.AddServer(d.t.Context(), environment)
		require.NoError(d.t, err)
	}
	return d
}

// user is one session, with a client for each server.
type user [serverCount]*testserver.Client

func (d deployment) newAnonymousUser() (anonymous user) {
	for index, server := range d.Servers {
		anonymous[index] = testserver.NewClient(d.t, server.URL)
	}
	return anonymous
}

func (d deployment) newSender() user {
	d.t.Helper()
	sender := d.newAnonymousUser()
	sender[0].SignUp()
	sender[1].Header, sender[1].User = maps.Clone(sender[0].Header), sender[0].User
	return sender
}

// newStaff makes a consultant as an operator does, and registers a device for them.
func (d deployment) newStaff() user {
	d.t.Helper()
	staff := d.newSender()
	email := staff[0].User.Email
	staff[0].Post("/auth/verify", api.CodeInput{Email: email, Code: d.getLatestCode(email)}).RequireSuccess()
	output, err := d.Servers[0].RunSubcommand("grant-staff", email)
	require.NoError(d.t, err, output)
	staff[0].RegisterDevice()
	return staff
}

func (d deployment) getLatestCode(email string) string {
	d.t.Helper()
	sent := d.SMTP.Inbox.ListSent(email)
	require.NotEmpty(d.t, sent)
	return sent[len(sent)-1].Code
}

// createOrders books one order on each server.
func (u user) createOrders() (ids []uuid.UUID) {
	for _, client := range u {
		ids = append(ids, client.CreateOrder().ID)
	}
	return ids
}

// waitForPushes waits until the gateway has delivered a push for each order.
func (d deployment) waitForPushes(orderIDs []uuid.UUID) {
	d.t.Helper()
	testserver.WaitUntil(d.t, "each order has a push", func() bool {
		isPushed := map[uuid.UUID]bool{}
		for _, push := range d.Gorush.ListDelivered() {
			isPushed[push.Data.Body.OrderID] = true
		}
		return !slices.ContainsFunc(orderIDs, func(id uuid.UUID) bool { return !isPushed[id] })
	})
}

var concurrentClient = &http.Client{Timeout: responseTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

// sendRequest returns the status, or an error when no complete response arrives within responseTimeout.
// Unlike testserver.Client it never fails the test, so any goroutine may call it.
func (d deployment) sendRequest(caller user, serverIndex int, method, path string, body any) (status int, err error) {
	var content []byte
	if body != nil {
		if content, err = json.Marshal(body); err != nil {
			return 0, err
		}
	}
	request, err := http.NewRequestWithContext(d.t.Context(), method, d.Servers[serverIndex].URL+path, bytes.NewReader(content))
	if err != nil {
		return 0, err
	}
	request.Header = caller[serverIndex].Header.Clone()
	request.Header.Set("Content-Type", "application/json")
	response, err := concurrentClient.Do(request)
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	_, err = io.Copy(io.Discard, response.Body)
	return response.StatusCode, err
}

// assertStatus checks that every server responds to a request with expected, within responseTimeout.
func (d deployment) assertStatus(expected int, caller user, method, path string, body any) {
	d.t.Helper()
	for serverIndex := range serverCount {
		actual, err := d.sendRequest(caller, serverIndex, method, path, body)
		if assert.NoError(d.t, err) {
			assert.Equal(d.t, expected, actual, "%s %s on server %d", method, path, serverIndex)
		}
	}
}
