package notification

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"sweatproof/server/internal/model"
	"sweatproof/server/internal/push"
)

const (
	pushWorkerCount  = 16
	maxQueuedBatches = 1000
	// sendTimeout keeps a batch well within its lease.
	sendTimeout     = 20 * time.Second
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 15 * time.Minute
)

// enqueueBatch does not block. A batch that does not fit is retried when its lease ends.
func (s *Service) enqueueBatch(batch preparedBatch) {
	select {
	case s.queue <- batch:
	default:
	}
}

// RunPushWorkers sends the queued batches until ctx is canceled.
func (s *Service) RunPushWorkers(ctx context.Context) error {
	var group sync.WaitGroup
	for range pushWorkerCount {
		group.Go(func() {
			for {
				select {
				case <-ctx.Done():
					return
				case batch := <-s.queue:
					if err := s.sendBatch(ctx, batch); err != nil && ctx.Err() == nil {
						s.logger.ErrorContext(ctx, "recording a push batch failed", "error", err)
					}
				}
			}
		})
	}
	group.Wait()
	return nil
}

// sendBatch sends to all devices in parallel and to each one in order. It then
// deletes the batch, or keeps its unsent pushes for a retry.
func (s *Service) sendBatch(ctx context.Context, batch preparedBatch) error {
	row := batch.row
	if !s.clock.Now().Before(row.DueAt) {
		return nil // The lease ended in the queue, so RetryPushes takes over.
	}
	sendContext, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	pushesByDevice := lo.PartitionBy(batch.pushes, func(prepared preparedPush) string { return prepared.message.DeviceToken })
	unsent := slices.Concat(parallel.Map(pushesByDevice, func(pushes []preparedPush, _ int) []preparedPush {
		return s.sendToDevice(sendContext, pushes)
	})...)

	db := s.db.WithContext(ctx)
	if len(unsent) == 0 {
		return db.Delete(&row).Error
	}
	row.DueAt = model.ReadClock(s.clock).Add(calculateRetryDelay(row.FailureCount))
	row.Targets, row.FailureCount, row.Leased = listTargets(unsent), row.FailureCount+1, false
	return db.Select("Targets", "FailureCount", "Leased", "DueAt").Updates(&row).Error
}

// sendToDevice stops at the first temporary failure and returns the unsent pushes.
func (s *Service) sendToDevice(ctx context.Context, pushes []preparedPush) []preparedPush {
	for index, prepared := range pushes {
		err := s.sender.Send(ctx, prepared.message)
		if unregistered, ok := errors.AsType[*push.UnregisteredError](err); ok {
			err = s.db.WithContext(ctx).
				Delete(&device{}, "token = ? AND registered_at <= ?", prepared.message.DeviceToken, unregistered.Since).Error
		}
		if err == nil {
			continue
		}
		s.logger.WarnContext(ctx, "push failed", "notification", prepared.message.Notification.ID, "error", err)
		if !errors.Is(err, push.ErrRejected) {
			return pushes[index:]
		}
	}
	return nil
}

func calculateRetryDelay(failureCount int) time.Duration {
	const maxDoublings = 10
	return min(firstRetryDelay<<min(failureCount, maxDoublings), maxRetryDelay)
}
