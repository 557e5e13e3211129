package workout

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/week"
)

const maxWeeksAhead = 4

type awayWeek struct {
	LeagueID uuid.UUID `gorm:"primaryKey"`
	WeekKey  string    `gorm:"primaryKey"`
	UserID   uuid.UUID `gorm:"primaryKey"`
}

// ListMarkableWeeks returns the weeks whose away mark may change at instant.
func ListMarkableWeeks(league model.League, instant time.Time) []week.Bounds {
	return lo.Times(1+maxWeeksAhead, league.FindWeek(instant).AddWeeks)
}

// SetAway adds or removes the member's away mark on one week.
func (s *Service) SetAway(ctx context.Context, leagueID, userID uuid.UUID, weekKey string, isAway bool) error {
	return s.Log.WriteLeague(ctx, leagueID, userID, func(write *event.LeagueWrite) error {
		markableWeeks := ListMarkableWeeks(write.League.League, write.Now)
		if !slices.ContainsFunc(markableWeeks, func(bounds week.Bounds) bool { return bounds.Key == weekKey }) {
			return apperror.New(api.ErrorCodeWeekNotMarkable,
				"weekKey must be the current week, %s, or one of the next %d", markableWeeks[0].Key, maxWeeksAhead)
		}
		row := &awayWeek{LeagueID: leagueID, WeekKey: weekKey, UserID: userID}
		var result *gorm.DB
		if isAway {
			result = write.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(row)
		} else {
			result = write.DB.Delete(row)
		}
		if result.RowsAffected > 0 {
			write.Append(model.EventMemberUpdated, userID, userID)
		}
		return result.Error
	})
}
