package generation

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"guixa/server/internal/api"
	"guixa/server/internal/postgres"
	"guixa/server/internal/problem"
	"guixa/server/internal/sse"
)

const (
	checkpointInterval = time.Second
	saveTimeout        = 3 * time.Second
	// attemptTimeout ends a model that keeps sending without ever finishing.
	attemptTimeout = 10 * time.Minute
)

var (
	errShutdown   = problem.New(api.ErrorCodeInterrupted, "the server is shutting down")
	errSuperseded = problem.New(api.ErrorCodeInterrupted, "the row was deleted, marked as failed or restarted")
	errTimeout    = problem.New(api.ErrorCodeModelTimeout, "the attempt exceeded %v", attemptTimeout)
)

// Runner owns the attempts that run in this process.
type Runner struct {
	logger    *slog.Logger
	ctx       context.Context
	interrupt context.CancelCauseFunc
	attempts  sync.WaitGroup
}

// NewRunner returns a Runner.
func NewRunner(logger *slog.Logger) *Runner {
	ctx, interrupt := context.WithCancelCause(context.Background())
	return &Runner{logger: logger, ctx: ctx, interrupt: interrupt}
}

// Drain waits for the running attempts, and fails those that are still running when ctx ends.
func (r *Runner) Drain(ctx context.Context) {
	stop := context.AfterFunc(ctx, func() { r.interrupt(errShutdown) })
	defer stop()
	r.attempts.Wait()
}

// Start runs an attempt whose lease the caller has claimed, and returns its events.
// The end of ctx stops the events but not the attempt.
func Start[Output any](ctx context.Context, runner *Runner, job Job[Output], attempt int) <-chan sse.Event {
	r := &run[Output]{
		job:      job,
		logger:   runner.logger,
		snapshot: Snapshot[Output]{Attempt: attempt, IsRunning: true},
		changed:  make(chan struct{}, 1),
	}
	runner.attempts.Go(func() { r.execute(runner.ctx) })
	return streamEvents(ctx, job, r.waitForChange)
}

// run is one attempt in progress. It keeps only the latest snapshot, so a slow client never delays the model.
type run[Output any] struct {
	job     Job[Output]
	logger  *slog.Logger
	changed chan struct{}

	mutex    sync.Mutex
	snapshot Snapshot[Output]
}

func (r *run[Output]) execute(ctx context.Context) {
	ctx, cancel := context.WithTimeoutCause(ctx, attemptTimeout, errTimeout)
	defer cancel()
	err := r.generateWithCheckpoints(ctx)

	result := r.getSnapshot()
	result.IsRunning = false
	if err != nil {
		r.logger.WarnContext(ctx, "generation failed", "error", err)
		result.ErrorCode = getErrorCode(err)
	}
	if err := r.saveResult(ctx, result); err != nil {
		r.logger.WarnContext(ctx, "generation result was not saved", "error", err)
		result.ErrorCode = getErrorCode(err)
	}
	r.update(func(snapshot *Snapshot[Output]) { *snapshot = result })
}

func (r *run[Output]) generateWithCheckpoints(ctx context.Context) error {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	finished := make(chan error)
	go func() { finished <- r.generate(ctx) }()

	checkpoints := time.NewTicker(checkpointInterval)
	defer checkpoints.Stop()
	for {
		select {
		case err := <-finished:
			if err != nil && ctx.Err() != nil {
				return context.Cause(ctx)
			}
			return err
		case <-checkpoints.C:
			// The next checkpoint replaces one that cannot reach the database.
			if isCurrent, err := r.save(ctx, r.getSnapshot()); err == nil && !isCurrent {
				cancel(errSuperseded)
			}
		}
	}
}

// generate recovers from a panic, which net/http does only for the goroutine of a request.
func (r *run[Output]) generate(ctx context.Context) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return r.job.Generate(ctx, func(output Output) {
		r.update(func(snapshot *Snapshot[Output]) { snapshot.Output = output })
	})
}

// saveResult retries for as long as a lease lasts, so that a database restart does not discard the output.
func (r *run[Output]) saveResult(ctx context.Context, result Snapshot[Output]) error {
	deadline := time.Now().Add(LeaseDuration)
	for {
		isCurrent, err := r.save(ctx, result)
		if err == nil && !isCurrent {
			return errSuperseded
		}
		if !postgres.IsUnavailable(err) || ctx.Err() != nil || time.Now().After(deadline) {
			return err
		}
		time.Sleep(checkpointInterval)
	}
}

// save outlives ctx, because an interrupted attempt must still record its failure.
func (r *run[Output]) save(ctx context.Context, snapshot Snapshot[Output]) (isCurrent bool, err error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), saveTimeout)
	defer cancel()
	return r.job.Save(ctx, snapshot)
}

func (r *run[Output]) getSnapshot() Snapshot[Output] {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.snapshot
}

func (r *run[Output]) update(change func(*Snapshot[Output])) {
	r.mutex.Lock()
	change(&r.snapshot)
	r.mutex.Unlock()
	select {
	case r.changed <- struct{}{}:
	default:
	}
}

func (r *run[Output]) waitForChange(ctx context.Context) (Snapshot[Output], error) {
	select {
	case <-r.changed:
		return r.getSnapshot(), nil
	case <-ctx.Done():
		return Snapshot[Output]{}, ctx.Err()
	}
}
