package chat

import "github.com/google/uuid"

var GetQueueIndex = getQueueIndex

func (s *Service) CountWaitingSends(leagueID uuid.UUID) int {
	queue := &s.sendQueues[getQueueIndex(leagueID)]
	queue.mutex.Lock()
	defer queue.mutex.Unlock()
	return len(queue.waiting)
}
