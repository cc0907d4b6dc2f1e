package generation

import (
	"context"
	"time"

	"guixa/server/internal/api"
	"guixa/server/internal/postgres"
	"guixa/server/internal/problem"
	"guixa/server/internal/sse"
)

const pollInterval = 250 * time.Millisecond

// Replay returns the events of an attempt that another request started, from its beginning until it or ctx ends.
func Replay[Output any](ctx context.Context, job Job[Output], attempt int) <-chan sse.Event {
	var delay time.Duration
	return streamEvents(ctx, job, func(ctx context.Context) (Snapshot[Output], error) {
		select {
		case <-time.After(delay):
			delay = pollInterval
		case <-ctx.Done():
			return Snapshot[Output]{}, ctx.Err()
		}
		snapshot, err := job.Load(ctx)
		if err == nil && snapshot.Attempt != attempt {
			err = errSuperseded
		}
		return snapshot, err
	})
}

// streamEvents turns successive snapshots into started, the job's own events, and then done or failed.
func streamEvents[Output any](ctx context.Context, job Job[Output], waitForSnapshot func(context.Context) (Snapshot[Output], error)) <-chan sse.Event {
	events := make(chan sse.Event)
	send := func(event sse.Event) {
		select {
		case events <- event:
		case <-ctx.Done():
		}
	}
	sendFailure := func(code api.ErrorCode) { send(sse.Event{Name: "failed", Data: api.StreamFailure{Code: code}}) }

	go func() {
		defer close(events)
		send(sse.Event{Name: "started", Data: job.FormatStart()})
		previous := Snapshot[Output]{IsRunning: true}
		for previous.IsRunning {
			current, err := waitForSnapshot(ctx)
			if err != nil {
				sendFailure(getErrorCode(err))
				return
			}
			for _, event := range job.FormatChanges(previous.Output, current.Output) {
				send(event)
			}
			previous = current
		}
		if previous.ErrorCode != "" {
			sendFailure(previous.ErrorCode)
			return
		}
		send(sse.Event{Name: "done", Data: job.FormatResult(previous.Output)})
	}()
	return events
}

func getErrorCode(err error) api.ErrorCode {
	code := problem.GetCode(err)
	if code == api.ErrorCodeInternalError && postgres.IsUnavailable(err) {
		return api.ErrorCodeServiceUnavailable
	}
	return code
}
