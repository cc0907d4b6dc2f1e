// Package generation runs scans and replies to completion, whether or not their client stays connected.
//
// Each one is a database row with three columns that this package interprets:
//
//   - attempt counts the runs. A run writes only while the row has its number, so it cannot overwrite a retry.
//   - lease_expires_at is set while a run is in progress, and the run extends it at each checkpoint.
//     An expired lease means that the server crashed. Leases use the database's clock, which replicas share.
//   - error_code is set when the attempt failed.
//
// The request that claimed an attempt follows it in memory. Any other request, on any replica, polls the row.
package generation

import (
	"context"
	"time"

	"guixa/server/internal/api"
	"guixa/server/internal/sse"
)

// LeaseDuration is how long an attempt counts as running after its last checkpoint.
const LeaseDuration = 8 * time.Second

// Snapshot is the state of an attempt at one moment.
type Snapshot[Output any] struct {
	Attempt   int
	Output    Output
	IsRunning bool
	ErrorCode api.ErrorCode
}

// Job is what differs between a scan and a reply.
type Job[Output any] interface {
	// Generate calls publish with the whole output so far each time that it grows.
	// Published output is read concurrently, so it may only be appended to.
	Generate(ctx context.Context, publish func(Output)) error
	// Save stores snapshot, and extends or ends the lease.
	// isCurrent is false when the row was deleted, marked as failed or restarted.
	Save(ctx context.Context, snapshot Snapshot[Output]) (isCurrent bool, err error)
	// Load returns the stored state, in which an attempt with an expired lease has failed.
	Load(ctx context.Context) (Snapshot[Output], error)

	// FormatStart returns the data of the started event.
	FormatStart() any
	// FormatChanges returns the events for what current adds to previous.
	FormatChanges(previous, current Output) []sse.Event
	// FormatResult returns the data of the done event.
	FormatResult(output Output) any
}
