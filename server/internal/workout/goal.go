package workout

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/api"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

// leagueGoal is a league's goal from one week until its next leagueGoal.
type leagueGoal struct {
	LeagueID uuid.UUID `gorm:"primaryKey"`
	WeekKey  string    `gorm:"primaryKey"`
	Goal     int
}

// goalAnnouncement keeps "goal.met" to one event per member and week.
type goalAnnouncement struct {
	LeagueID uuid.UUID
	UserID   uuid.UUID
	WeekKey  string
}

// CalculateProgress sums up one member's sessions of one week.
func CalculateProgress(sessions []model.Session, goal int) api.Progress {
	progress := api.Progress{Goal: goal}
	for _, session := range sessions {
		switch {
		case session.IsCounted():
			progress.Count++
		case session.DueAt != nil:
			progress.PendingCount++
			if session.IsExtra {
				progress.ExtraCount++
				progress.ExtraPending = true
			}
		}
	}
	progress.ExtraCount += max(progress.Count-goal, 0)
	progress.GoalMet = progress.Count >= goal
	return progress
}

// FindGoal returns the goal that a league had in one week.
func FindGoal(db *gorm.DB, leagueID uuid.UUID, weekKey string) (int, error) {
	var row leagueGoal
	err := db.Where("league_id = ? AND week_key <= ?", leagueID, weekKey).Order("week_key DESC").Take(&row).Error
	return row.Goal, err
}

// ApplyGoal makes the league's WeeklyGoal the goal of the current week and of
// later ones. Finished weeks keep theirs.
func ApplyGoal(write *event.LeagueWrite) error {
	// Transitions that were due before this write are judged by the previous goal.
	if err := ApplyDueTransitions(write); err != nil {
		return err
	}
	row := leagueGoal{LeagueID: write.League.ID, WeekKey: write.League.FindWeek(write.Now).Key, Goal: write.League.WeeklyGoal}
	if err := write.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return err
	}
	return announceMetGoals(write, row.WeekKey, write.Now)
}

// announceMetGoals appends "goal.met" for each member who has newly met the week's goal.
func announceMetGoals(write *event.LeagueWrite, weekKey string, metAt time.Time) error {
	leagueID := write.League.ID
	goal, err := FindGoal(write.DB, leagueID, weekKey)
	if err != nil {
		return err
	}
	var sessions []model.Session
	err = write.DB.Where(model.Session{LeagueID: leagueID, WeekKey: weekKey}).
		Where("user_id NOT IN (SELECT user_id FROM goal_announcements WHERE league_id = ? AND week_key = ?)", leagueID, weekKey).
		Find(&sessions).Error
	if err != nil {
		return err
	}
	sessionsByUser := lo.GroupBy(sessions, func(session model.Session) uuid.UUID { return session.UserID })
	for _, member := range write.League.ListActiveMembers() {
		if !CalculateProgress(sessionsByUser[member.UserID], goal).GoalMet {
			continue
		}
		if err := write.DB.Create(&goalAnnouncement{LeagueID: leagueID, UserID: member.UserID, WeekKey: weekKey}).Error; err != nil {
			return err
		}
		write.AppendAt(metAt, model.EventGoalMet, &member.UserID, member.UserID)
	}
	return nil
}
