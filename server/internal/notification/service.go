package notification

import (
	"log/slog"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"sweatproof/server/internal/push"
)

// FrameSender passes a frame to the open sockets of userIDs without blocking.
type FrameSender func(userIDs []uuid.UUID, frame any)

// Service registers devices, and dispatches and lists notifications.
type Service struct {
	db        *gorm.DB
	clock     clockwork.Clock
	logger    *slog.Logger
	sendFrame FrameSender
	// sender is nil when no push service is configured.
	sender push.Sender
	queue  chan preparedBatch
}

// NewService returns a Service whose pushes are sent once RunPushWorkers runs.
func NewService(db *gorm.DB, clock clockwork.Clock, logger *slog.Logger, sendFrame FrameSender, sender push.Sender) *Service {
	return &Service{
		db:        db,
		clock:     clock,
		logger:    logger,
		sendFrame: sendFrame,
		sender:    sender,
		queue:     make(chan preparedBatch, maxQueuedBatches),
	}
}
