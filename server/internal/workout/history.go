package workout

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/week"
)

// History is the part of a league's results that a HistoryScope selects.
type History struct {
	league         access.League
	currentWeekKey string
	checkpoint     historyCheckpoint
	// laterWeekKeys runs from the checkpoint's week to the current one.
	laterWeekKeys []string
	// goals is ordered newest first.
	goals     []leagueGoal
	joinTimes map[uuid.UUID][]time.Time
	joinWeeks map[memberWeek]bool
	awayWeeks map[memberWeek]bool
	sessions  map[memberWeek][]model.Session
}

type memberWeek struct {
	userID  uuid.UUID
	weekKey string
}

// GetProgress returns a member's result in one week.
func (h *History) GetProgress(userID uuid.UUID, weekKey string) api.Progress {
	key := memberWeek{userID, weekKey}
	progress := CalculateProgress(h.sessions[key], h.getGoal(weekKey))
	progress.Away = h.awayWeeks[key]
	return progress
}

// CalculateTotals returns a member's totals, the current week included.
func (h *History) CalculateTotals(userID uuid.UUID) Totals {
	return h.sumWeeks(userID, h.laterWeekKeys)
}

// GetFirstJoinTime differs from Membership.JoinedAt for a member who has rejoined.
func (h *History) GetFirstJoinTime(userID uuid.UUID) time.Time {
	return lo.FirstOrEmpty(h.joinTimes[userID])
}

// HadJoined reports whether a member first joined in or before the given week.
func (h *History) HadJoined(userID uuid.UUID, bounds week.Bounds) bool {
	return h.GetFirstJoinTime(userID).Before(bounds.EndsAt)
}

// sumWeeks adds a prefix of laterWeekKeys to the checkpoint.
func (h *History) sumWeeks(userID uuid.UUID, weekKeys []string) Totals {
	totals := h.checkpoint.TotalsByUser[userID]
	for _, weekKey := range weekKeys {
		key := memberWeek{userID, weekKey}
		totals = totals.addWeek(weekRecord{
			sessions:   h.sessions[key],
			progress:   h.GetProgress(userID, weekKey),
			isCurrent:  weekKey == h.currentWeekKey,
			isJoinWeek: h.joinWeeks[key],
		})
	}
	return totals
}

func (h *History) getGoal(weekKey string) int {
	index := slices.IndexFunc(h.goals, func(goal leagueGoal) bool { return goal.WeekKey <= weekKey })
	if index < 0 {
		return h.league.WeeklyGoal // The week precedes the league.
	}
	return h.goals[index].Goal
}
