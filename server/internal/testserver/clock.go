package testserver

import (
	"sync/atomic"
	"time"
)

// Clock is the server's time. It runs at normal speed from wherever a test moves it.
type Clock struct {
	offset atomic.Int64
}

// Now returns the server's current time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
