package main

import (
	"errors"
	"io/fs"
	"os"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// adjustableClock runs at the speed of real time, at an offset from it.
type adjustableClock struct {
	clockwork.Clock
	offset atomic.Int64
	// offsetPath keeps the offset across restarts, so stored rows never lie in the future.
	offsetPath string
}

func loadClock(offsetPath string) (*adjustableClock, error) {
	clock := &adjustableClock{Clock: clockwork.NewRealClock(), offsetPath: offsetPath}
	content, err := os.ReadFile(offsetPath)
	if errors.Is(err, fs.ErrNotExist) {
		return clock, nil
	}
	offset, parseErr := time.ParseDuration(string(content))
	clock.offset.Store(int64(offset))
	return clock, errors.Join(err, parseErr)
}

func (c *adjustableClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

func (c *adjustableClock) Since(instant time.Time) time.Duration { return c.Now().Sub(instant) }

func (c *adjustableClock) Until(instant time.Time) time.Duration { return instant.Sub(c.Now()) }

// SetTime moves the clock to instant until the process exits.
func (c *adjustableClock) SetTime(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}

// Advance moves the clock forward and saves the new offset.
func (c *adjustableClock) Advance(duration time.Duration) error {
	offset := time.Duration(c.offset.Add(int64(duration)))
	return os.WriteFile(c.offsetPath, []byte(offset.String()), 0o600)
}
