// Package outbox retries calls to outside services. A job is a PostgreSQL row,
// so it commits with the change that caused it and does not depend on Redis.
package outbox

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sweatproof/server/internal/model"
)

const (
	// firstRetryDelay exceeds attemptTimeout, so attempts at one job never overlap.
	firstRetryDelay = time.Minute
	maxRetryDelay   = time.Hour
	attemptTimeout  = 30 * time.Second
	// maxAttemptCount is reached after about a week.
	maxAttemptCount = 175
)

// Queue names one kind of job and the type of its payload.
type Queue[Payload any] string

type job struct {
	ID           uuid.UUID
	Payload      string
	AttemptCount int
}

// Add stores a job that is due at once.
func (q Queue[Payload]) Add(db *gorm.DB, payload Payload) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	return db.Exec("INSERT INTO outbox_jobs (id, kind, payload, attempt_count, due_at) VALUES (?, ?, ?, 0, 'epoch')",
		model.NewID(), string(q), string(encoded)).Error
}

// RunDueJobs attempts each job that is due at now. A job runs at least once,
// and several instances may call this at the same time.
func (q Queue[Payload]) RunDueJobs(ctx context.Context, db *gorm.DB, now func() time.Time, run func(context.Context, Payload) error) error {
	db = db.WithContext(ctx)
	var failures error
	for {
		claimed, err := q.claimJob(db, now())
		if err != nil || claimed.ID == uuid.Nil {
			return errors.Join(failures, err)
		}
		err = attemptJob(ctx, claimed, run)
		if err != nil {
			failures = errors.Join(failures, fmt.Errorf("attempt %d of %d: %w", claimed.AttemptCount, maxAttemptCount, err))
		}
		if err == nil || claimed.AttemptCount >= maxAttemptCount {
			failures = errors.Join(failures, db.Exec("DELETE FROM outbox_jobs WHERE id = ?", claimed.ID).Error)
		}
	}
}

// claimJob schedules the retry before the attempt, which also covers a crash.
func (q Queue[Payload]) claimJob(db *gorm.DB, now time.Time) (job, error) {
	var claimed job
	err := db.Raw(`UPDATE outbox_jobs SET attempt_count = attempt_count + 1,
			due_at = ?::timestamptz + make_interval(secs => least(? * 2 ^ attempt_count, ?))
		WHERE id = (SELECT id FROM outbox_jobs WHERE kind = ? AND due_at <= ? ORDER BY due_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING id, payload, attempt_count`,
		now, firstRetryDelay.Seconds(), maxRetryDelay.Seconds(), string(q), now).Scan(&claimed).Error
	return claimed, err
}

func attemptJob[Payload any](ctx context.Context, claimed job, run func(context.Context, Payload) error) error {
	var payload Payload
	if err := json.Unmarshal([]byte(claimed.Payload), &payload); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	return run(ctx, payload)
}
