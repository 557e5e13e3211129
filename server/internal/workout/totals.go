package workout

import (
	"sweatproof/server/api"
	"sweatproof/server/internal/model"
)

// Totals sums up one member's weeks in one league. Checkpoints store it as JSON.
type Totals struct {
	CurrentStreak   int `json:"currentStreak"`
	BestStreak      int `json:"bestStreak"`
	CountedWorkouts int `json:"countedWorkouts"`
	// SelfiesRequested omits a request that is still running or that ended
	// because the member left.
	SelfiesRequested int `json:"selfiesRequested"`
	SelfiesOnTime    int `json:"selfiesOnTime"`
}

// weekRecord is one member's week.
type weekRecord struct {
	sessions   []model.Session
	progress   api.Progress
	isCurrent  bool
	isJoinWeek bool
}

// addWeek returns the totals after the next week. It is the only statement of
// the streak rule.
func (t Totals) addWeek(record weekRecord) Totals {
	progress := record.progress
	isExempt := record.isCurrent || record.isJoinWeek || progress.Away || progress.PendingCount > 0
	switch {
	case progress.GoalMet:
		t.CurrentStreak++
	case !isExempt:
		t.CurrentStreak = 0
	}
	t.BestStreak = max(t.BestStreak, t.CurrentStreak)
	t.CountedWorkouts += progress.Count
	for _, session := range record.sessions {
		switch {
		case session.WasAnswered():
			t.SelfiesRequested++
			t.SelfiesOnTime++
		case session.State == api.SessionStateMissed && !session.Abandoned:
			t.SelfiesRequested++
		}
	}
	return t
}
