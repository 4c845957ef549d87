package fakes

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset that a test can advance.
type Clock struct {
	offset atomic.Int64
}

// Now returns the current time of c.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance moves c forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }
