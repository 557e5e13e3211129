package workout

import (
	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
)

// historyCheckpoint holds each member's totals over the weeks before WeekKey.
// A read adds the later weeks itself, so it is correct with a checkpoint of any age.
type historyCheckpoint struct {
	LeagueID     uuid.UUID `gorm:"primaryKey"`
	WeekKey      string
	TotalsByUser map[uuid.UUID]Totals `gorm:"serializer:json"`
}

// advanceCheckpoint moves the checkpoint to the previous week. Earlier weeks are
// final: a session is decided within 25 hours, and neither the goal nor an away
// mark of a finished week can change. Every start calls it, after
// ApplyDueTransitions, so at most two weeks of sessions follow a checkpoint.
func advanceCheckpoint(write *event.LeagueWrite) error {
	league := write.League
	previousWeek := league.FindWeek(write.Now).AddWeeks(-1)
	if !previousWeek.StartsAt.After(league.CreatedAt) {
		return nil
	}
	upToDate, err := database.FindOptional[historyCheckpoint](
		write.DB.Select("league_id").Where("league_id = ? AND week_key >= ?", league.ID, previousWeek.Key))
	if err != nil || upToDate != nil {
		return err
	}
	history, err := LoadHistory(write.DB, league, write.Now, HistoryScope{})
	if err != nil {
		return err
	}
	checkpoint := historyCheckpoint{LeagueID: league.ID, WeekKey: previousWeek.Key, TotalsByUser: map[uuid.UUID]Totals{}}
	finalWeekKeys := history.laterWeekKeys[:len(history.laterWeekKeys)-2]
	for _, member := range league.Members {
		checkpoint.TotalsByUser[member.UserID] = history.sumWeeks(member.UserID, finalWeekKeys)
	}
	return write.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&checkpoint).Error
}
