// Package clock provides the current time to services, so that tests can move it.
package clock

import "time"

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the time in UTC at PostgreSQL's precision, so that it is unchanged by being stored.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
