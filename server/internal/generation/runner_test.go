package generation_test

import (
	"context"
	"io"
	"log/slog"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"guixa/server/internal/api"
	"guixa/server/internal/generation"
	"guixa/server/internal/sse"
)

type snapshot = generation.Snapshot[string]

// fakeJob stores its row in memory. The tests run on the virtual clock of synctest.
type fakeJob struct {
	generate func(ctx context.Context, publish func(string)) error
	// unavailableUntil makes Save fail as it does while the database restarts.
	unavailableUntil time.Time

	mutex  sync.Mutex
	stored snapshot
}

func (j *fakeJob) Generate(ctx context.Context, publish func(string)) error {
	return j.generate(ctx, publish)
}

func (j *fakeJob) Save(_ context.Context, state snapshot) (bool, error) {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	if time.Now().Before(j.unavailableUntil) {
		return false, io.ErrUnexpectedEOF
	}
	if j.stored.Attempt > state.Attempt {
		return false, nil
	}
	j.stored = state
	return true, nil
}

func (j *fakeJob) Load(context.Context) (snapshot, error) { return j.getStored(), nil }

func (j *fakeJob) getStored() snapshot {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	return j.stored
}

func (j *fakeJob) FormatStart() any { return nil }

func (j *fakeJob) FormatChanges(previous, current string) []sse.Event {
	if previous == current {
		return nil
	}
	return []sse.Event{{Name: "delta", Data: current[len(previous):]}}
}

func (j *fakeJob) FormatResult(output string) any { return output }

func generateAtOnce(_ context.Context, publish func(string)) error {
	publish("a")
	publish("ab")
	return nil
}

func generateUntilCancelled(ctx context.Context, publish func(string)) error {
	publish("a")
	<-ctx.Done()
	return ctx.Err()
}

func newRunner() *generation.Runner { return generation.NewRunner(slog.New(slog.DiscardHandler)) }

func readLastEvent(events <-chan sse.Event) (last sse.Event) {
	for event := range events {
		last = event
	}
	return last
}

func newFailedEvent(code api.ErrorCode) sse.Event {
	return sse.Event{Name: "failed", Data: api.StreamFailure{Code: code}}
}

func TestStart_FinishesWhileTheClientReadsNothing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		job := &fakeJob{generate: generateAtOnce}

		generation.Start(t.Context(), newRunner(), job, 1)
		synctest.Wait()

		assert.Equal(t, snapshot{Attempt: 1, Output: "ab"}, job.getStored())
	})
}

func TestStart_SavesTheResultAfterADatabaseRestart(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		job := &fakeJob{generate: generateAtOnce, unavailableUntil: time.Now().Add(generation.LeaseDuration / 2)}

		assert.Equal(t, sse.Event{Name: "done", Data: "ab"}, readLastEvent(generation.Start(t.Context(), newRunner(), job, 1)))
	})
}

func TestStart_FailsWhenTheResultCannotBeSaved(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		job := &fakeJob{generate: generateAtOnce, unavailableUntil: time.Now().Add(time.Hour)}

		assert.Equal(t, newFailedEvent(api.ErrorCodeServiceUnavailable), readLastEvent(generation.Start(t.Context(), newRunner(), job, 1)))
	})
}

func TestStart_StopsASupersededAttempt(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		job := &fakeJob{generate: generateUntilCancelled, stored: snapshot{Attempt: 2}}

		assert.Equal(t, newFailedEvent(api.ErrorCodeInterrupted), readLastEvent(generation.Start(t.Context(), newRunner(), job, 1)))
	})
}

func TestStart_TimesOutAnEndlessAttempt(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		job := &fakeJob{generate: generateUntilCancelled}

		assert.Equal(t, newFailedEvent(api.ErrorCodeModelTimeout), readLastEvent(generation.Start(t.Context(), newRunner(), job, 1)))
	})
}

func TestStart_FailsAnAttemptThatPanics(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		job := &fakeJob{generate: func(context.Context, func(string)) error { panic("index out of range") }}

		assert.Equal(t, newFailedEvent(api.ErrorCodeInternalError), readLastEvent(generation.Start(t.Context(), newRunner(), job, 1)))
	})
}

func TestReplay_FailsWhenTheAttemptWasRestarted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		job := &fakeJob{stored: snapshot{Attempt: 2, Output: "other"}}

		assert.Equal(t, newFailedEvent(api.ErrorCodeInterrupted), readLastEvent(generation.Replay(t.Context(), job, 1)))
	})
}

func TestDrain_WaitsForARunningAttempt(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner := newRunner()
		job := &fakeJob{generate: func(ctx context.Context, publish func(string)) error {
			<-time.After(10 * time.Second)
			return generateAtOnce(ctx, publish)
		}}
		generation.Start(t.Context(), runner, job, 1)

		runner.Drain(t.Context())

		assert.Equal(t, snapshot{Attempt: 1, Output: "ab"}, job.getStored())
	})
}

func TestDrain_FailsAnAttemptThatOutlastsItsTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		runner, job := newRunner(), &fakeJob{generate: generateUntilCancelled}
		generation.Start(t.Context(), runner, job, 1)
		ctx, cancel := context.WithTimeout(t.Context(), 25*time.Second)
		defer cancel()

		runner.Drain(ctx)

		assert.Equal(t, snapshot{Attempt: 1, Output: "a", ErrorCode: api.ErrorCodeInterrupted}, job.getStored())
	})
}
