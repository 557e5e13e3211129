// Package ratelimit bounds the writes of each user on one server instance.
package ratelimit

import (
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"golang.org/x/time/rate"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

const (
	writesPerSecond = 10
	writeBurst      = 100
	maxTrackedUsers = 100_000
)

// WriteLimiter keeps a token bucket per user, shared by REST and the socket.
type WriteLimiter struct {
	clock   clockwork.Clock
	buckets *lru.Cache[uuid.UUID, *rate.Limiter]
}

// NewWriteLimiter returns a limiter whose buckets are all full.
func NewWriteLimiter(clock clockwork.Clock) *WriteLimiter {
	return &WriteLimiter{clock: clock, buckets: lo.Must(lru.New[uuid.UUID, *rate.Limiter](maxTrackedUsers))}
}

// CountWrite takes one token from the user's bucket, or fails with rate_limited.
func (l *WriteLimiter) CountWrite(userID uuid.UUID) error {
	bucket, exists := l.buckets.Get(userID)
	if !exists {
		bucket = rate.NewLimiter(writesPerSecond, writeBurst)
		if concurrentBucket, exists, _ := l.buckets.PeekOrAdd(userID, bucket); exists {
			bucket = concurrentBucket
		}
	}
	if bucket.AllowN(l.clock.Now(), 1) {
		return nil
	}
	failure := apperror.New(api.ErrorCodeRateLimited,
		"writes are limited to %d per second with a burst of %d", writesPerSecond, writeBurst)
	failure.RetryAfter = time.Second
	return failure
}
