// Package clocktest provides a clock that moves only when a test moves it.
package clocktest

import (
	"sync"
	"time"
)

// Clock is a settable clock.Clock, safe for concurrent use.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// New returns a clock stopped at noon UTC on 1 June 2030.
func New() *Clock {
	return &Clock{now: time.Date(2030, time.June, 1, 12, 0, 0, 0, time.UTC)}
}

// Now returns the time that the clock was last moved to.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
