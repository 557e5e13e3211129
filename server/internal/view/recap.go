package view

import (
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/workout"
)

// recapDayCount is the number of days on which a week shows the previous week's recap.
const recapDayCount = 2

// loadRecap returns nil after a week's first days and in the league's first week.
func (s *snapshot) loadRecap(league access.League, history *workout.History) (*api.Recap, error) {
	currentWeek := league.FindWeek(s.now)
	if currentWeek.FindDayIndex(s.now) >= recapDayCount || !currentWeek.StartsAt.After(league.CreatedAt) {
		return nil, nil
	}
	bounds := currentWeek.AddWeeks(-1)
	recap := &api.Recap{Week: s.renderWeek(league, bounds), GoalMetMembers: []api.Person{}}
	for _, member := range league.Members {
		progress := history.GetProgress(member.UserID, bounds.Key)
		recap.TotalCount += progress.Count
		if progress.GoalMet && member.IsActive() {
			recap.GoalMetMembers = append(recap.GoalMetMembers, RenderPerson(league, member.UserID))
		}
	}
	var sessions []model.Session
	err := s.querySessions().
		Where("sessions.league_id = ? AND week_key = ? AND state = ?", league.ID, bounds.Key, api.SessionStateApproved).
		Order("started_at DESC").Find(&sessions).Error
	if err != nil {
		return nil, err
	}
	recap.Selfies, err = s.renderSelfies(lo.Filter(sessions, hasSelfie))
	return recap, err
}
