//go:build faults

package faults

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// assertOutageIsReported checks a read, a stream and both probes, all at once because each may wait for a timeout.
func (d deployment) assertOutageIsReported(sender user) {
	var requests sync.WaitGroup
	for path, expected := range map[string]int{
		"/healthz": http.StatusOK,
		"/readyz":  http.StatusServiceUnavailable,
		"/orders":  http.StatusServiceUnavailable,
		"/events":  http.StatusServiceUnavailable,
	} {
		requests.Go(func() { d.assertStatus(expected, sender, http.MethodGet, path, nil) })
	}
	requests.Wait()
}

// waitForBookings waits until each server is ready and accepts input.
func (d deployment) waitForBookings(sender user, input api.OrderInput) {
	d.t.Helper()
	for _, client := range sender {
		testserver.WaitUntil(d.t, "the server is ready", func() bool { return client.Get("/readyz").Status == http.StatusOK })
		testserver.WaitUntil(d.t, "the server accepts a booking", func() bool { return client.Post("/orders", input).Status == http.StatusCreated })
	}
}

func TestPostgresRestart_Yields503UntilTheServersRecover(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	sender := d.newSender()
	input := sender[0].NewOrderInput()

	d.Postgres.Stop()
	d.assertOutageIsReported(sender)
	d.assertStatus(http.StatusServiceUnavailable, sender, http.MethodPost, "/orders", input)

	require.NoError(t, d.Postgres.Start(t.Context()))
	d.waitForBookings(sender, input)
}

func TestPostgresStall_Yields503UntilTheServersRecover(t *testing.T) {
	t.Parallel()
	d := startDependencies(t)
	relay := startRelay(t, d.Postgres.Address)
	d.startServers(map[string]string{"DATABASE_URL": strings.Replace(d.Postgres.URL, d.Postgres.Address.String(), relay.address, 1)})
	sender := d.newSender()
	input := sender[0].NewOrderInput()

	resume := relay.stall()
	d.assertOutageIsReported(sender)

	resume()
	d.waitForBookings(sender, input)
}

func TestTerminatedConnections_FailBookingsOnlyWith503(t *testing.T) {
	t.Parallel()
	const clientCount, expectedRefusalCount = 8, 50
	d := startDeployment(t)
	sender := d.newSender()
	template := sender[0].NewOrderInput()

	var refusalCount atomic.Int64
	var clients sync.WaitGroup
	ctx, stopClients := context.WithCancel(t.Context())
	defer clients.Wait()
	defer stopClients()
	for clientIndex := range clientCount {
		clients.Go(func() {
			for input := template; ctx.Err() == nil; {
				input.ID = uuid.New()
				status, err := d.sendRequest(sender, clientIndex%serverCount, http.MethodPost, "/orders", input)
				assert.NoError(t, err)
				if status != http.StatusCreated {
					assert.Equal(t, http.StatusServiceUnavailable, status)
					refusalCount.Add(1)
				}
			}
		})
	}

	testserver.WaitUntil(t, "enough bookings were interrupted", func() bool {
		_, err := d.Pool.Exec(t.Context(),
			"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()")
		require.NoError(t, err)
		return refusalCount.Load() >= expectedRefusalCount
	})

	d.waitForBookings(sender, template)
}
