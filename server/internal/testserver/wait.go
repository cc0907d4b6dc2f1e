package testserver

import (
	"testing"
	"time"
)

const (
	// waitTimeout is several times the longest lease plus the interval of the periodic tasks.
	waitTimeout  = 2 * time.Minute
	pollInterval = 50 * time.Millisecond
)

// WaitUntil polls isTrue on the test's goroutine, where it may use require. condition describes it in a failure.
func WaitUntil(t testing.TB, condition string, isTrue func() bool) {
	t.Helper()
	timeout, ticks := time.After(waitTimeout), time.Tick(pollInterval)
	for !isTrue() {
		select {
		case <-ticks:
		case <-timeout:
			t.Fatalf("timed out after %v waiting until %s", waitTimeout, condition)
		}
	}
}
