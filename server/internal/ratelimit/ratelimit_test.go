package ratelimit_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/internal/ratelimit"
)

// exhaustBucket returns the number of writes that are allowed before a refusal.
func exhaustBucket(limiter *ratelimit.WriteLimiter, userID uuid.UUID) (writeCount int) {
	for limiter.CountWrite(userID) == nil {
		writeCount++
	}
	return writeCount
}

func TestEachUserHasABurstOf100(t *testing.T) {
	limiter := ratelimit.NewWriteLimiter(clockwork.NewFakeClock())

	assert.Equal(t, 100, exhaustBucket(limiter, uuid.New()))
	assert.Equal(t, 100, exhaustBucket(limiter, uuid.New()))
}

func TestBucketRefillsAt10WritesPerSecond(t *testing.T) {
	clock := clockwork.NewFakeClock()
	limiter, userID := ratelimit.NewWriteLimiter(clock), uuid.New()
	exhaustBucket(limiter, userID)

	clock.Advance(time.Second)

	assert.Equal(t, 10, exhaustBucket(limiter, userID))
}
