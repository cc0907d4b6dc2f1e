package scan_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/dev/fake"
	"guixa/server/internal/api"
	"guixa/server/internal/testserver"
)

// simulateCrash leaves a scan as a killed server would, once its lease has expired.
func simulateCrash(t *testing.T, server *testserver.Server, id uuid.UUID) {
	_, err := server.Pool.Exec(t.Context(), "UPDATE cargo_scans SET lease_expires_at = now() - interval '1 second' WHERE id = $1", id)
	require.NoError(t, err)
}

func TestCreateScan_FinishesAfterTheClientDisconnects(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, id := server.NewSender(), uuid.New()
	release := holdAfterFirstItem(t, server)
	stream := client.OpenScan(id, "JP")
	stream.WaitForEvent("item")

	stream.Disconnect()
	release()

	testserver.WaitUntil(t, "the scan is done", func() bool { return client.GetScan(id).Status == api.ScanStatusDone })
	assert.Len(t, client.GetScan(id).Items, 2)
}

func TestCreateScan_ReplaysAFinishedScanWithoutTheModel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, id := server.NewSender(), uuid.New()
	expected := client.OpenScan(id, "JP").ReadAll()

	assert.Equal(t, expected, client.OpenScan(id, "JP").ReadAll())
	assert.Len(t, server.Model.ListRequests(), 1)
}

func TestCreateScan_ReplaysARunningScanFromItsStart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, id := server.NewSender(), uuid.New()
	release := holdAfterFirstItem(t, server)
	client.OpenScan(id, "JP").WaitForEvent("item")

	replay := client.OpenScan(id, "JP")
	replay.WaitForEvent("item")
	release()

	assert.Equal(t, []string{"item", "done"}, listEventNames(replay.ReadAll()))
	assert.Len(t, server.Model.ListRequests(), 1)
}

func TestCreateScan_RestartsAFailedScanOnItsStoredImage(t *testing.T) {
	t.Parallel()
	client, id := testserver.Start(t).NewSender(), uuid.New()
	client.OpenScan(id, fake.FailingDestination).WaitForFailure()
	failed := client.GetScan(id)

	client.OpenStream(http.MethodPost, "/scans", newBodyWithoutImage(id.String(), fake.FailingDestination)).WaitForEvent("done")

	actual := client.GetScan(id)
	assert.Equal(t, failed.ImagePath, actual.ImagePath)
	assert.Len(t, actual.Items, 3)
	assert.Empty(t, actual.ErrorCode)
}

func TestCreateScan_RestartsOnceForConcurrentRetries(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, id := server.NewSender(), uuid.New()
	client.OpenScan(id, fake.FailingDestination).WaitForFailure()

	var retries sync.WaitGroup
	for range 8 {
		retries.Go(func() { client.OpenScan(id, fake.FailingDestination).WaitForEvent("done") })
	}
	retries.Wait()

	assert.Len(t, server.Model.ListRequests(), 2)
}

func TestCreateScan_RestartsAScanWhoseLeaseExpired(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	scan := client.CreateScan("JP")
	simulateCrash(t, server, scan.ID)

	client.OpenScan(scan.ID, "JP").WaitForEvent("done")

	assert.Len(t, server.Model.ListRequests(), 2)
}

func TestCreateScan_StaleAttemptDoesNotOverwriteARetry(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, id := server.NewSender(), uuid.New()
	release := holdAfterFirstItem(t, server)
	stale := client.OpenScan(id, "JP")
	stale.WaitForEvent("item")
	_, err := server.Pool.Exec(t.Context(), "UPDATE cargo_scans SET attempt = 2, findings = '[]' WHERE id = $1", id)
	require.NoError(t, err)

	release()

	assert.Equal(t, api.ErrorCodeInterrupted, stale.WaitForFailure())
	assert.Empty(t, client.GetScan(id).Items)
}

func TestFailInterrupted_FailsOnlyScansWhoseLeaseExpired(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, runningID := server.NewSender(), uuid.New()
	crashed := client.CreateScan("JP")
	holdAfterFirstItem(t, server)
	client.OpenScan(runningID, "JP").WaitForEvent("item")
	simulateCrash(t, server, crashed.ID)

	require.NoError(t, server.Services.Scans.FailInterrupted(t.Context()))

	assert.Equal(t, api.ErrorCodeInterrupted, client.GetScan(crashed.ID).ErrorCode)
	assert.Equal(t, api.ScanStatusAnalysing, client.GetScan(runningID).Status)
}
