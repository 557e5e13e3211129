package chat

import (
	"github.com/google/uuid"

	"sweatproof/server/internal/model"
)

func GetQueueIndex(leagueID uuid.UUID) int {
	return model.FindPartition(leagueID, sendQueueCount)
}

func (s *Service) CountWaitingSends(leagueID uuid.UUID) int {
	queue := &s.sendQueues[GetQueueIndex(leagueID)]
	queue.mutex.Lock()
	defer queue.mutex.Unlock()
	return len(queue.waiting)
}
