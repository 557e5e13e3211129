package chat

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

const (
	// sendQueueCount is the number of batches in progress at most. A league
	// always uses the same queue, so batches do not compete for its lock.
	sendQueueCount = 4
	// maxBatchSize stays below the number of frames that a socket may be behind.
	maxBatchSize = 200
	batchTimeout = 5 * time.Second
)

type queuedSend struct {
	send
	ctx    context.Context
	result chan *sendResult
}

// sendQueue holds the sends that arrive while the previous batch commits.
type sendQueue struct {
	mutex      sync.Mutex
	waiting    []queuedSend
	isDraining bool
}

// sendInBatch commits current in one transaction with the other waiting sends.
// It returns nil if the send needs a transaction of its own: a batch does not
// wait for a locked league, and its failure may be caused by any one of its sends.
func (s *Service) sendInBatch(ctx context.Context, current send) *sendResult {
	queued := queuedSend{send: current, ctx: ctx, result: make(chan *sendResult, 1)}
	queue := &s.sendQueues[model.FindPartition(current.LeagueID, sendQueueCount)]
	if wasIdle := queue.add(queued); wasIdle {
		go func() {
			for batch := queue.takeBatch(); len(batch) > 0; batch = queue.takeBatch() {
				s.commitBatch(batch)
			}
		}()
	}
	select {
	case result := <-queued.result:
		return result
	case <-ctx.Done():
		return nil
	}
}

func (s *Service) commitBatch(batch []queuedSend) {
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	sends := lo.Map(batch, func(queued queuedSend, _ int) send { return queued.send })
	var results []*sendResult
	// An error or a panic is reported by the send that meets it again on its own.
	isCommitted := lo.Try(func() error {
		return s.Log.Write(ctx, func(tx *event.Transaction) error {
			writes, err := tx.LockAvailableLeagues(lo.UniqMap(sends, func(current send, _ int) uuid.UUID { return current.LeagueID }))
			if err == nil {
				results, err = applySends(tx.DB, writes, sends)
			}
			return err
		})
	})
	for index, queued := range batch {
		if isCommitted {
			queued.result <- results[index]
		}
		close(queued.result)
	}
}

func (q *sendQueue) add(queued queuedSend) (wasIdle bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.waiting = append(q.waiting, queued)
	wasIdle, q.isDraining = !q.isDraining, true
	return wasIdle
}

// takeBatch drops the sends whose callers have gone. An empty batch leaves the queue idle.
func (q *sendQueue) takeBatch() []queuedSend {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.waiting = slices.DeleteFunc(q.waiting, func(queued queuedSend) bool { return queued.ctx.Err() != nil })
	batch := slices.Clone(q.waiting[:min(len(q.waiting), maxBatchSize)])
	q.waiting = slices.Delete(q.waiting, 0, len(batch))
	q.isDraining = len(batch) > 0
	return batch
}
