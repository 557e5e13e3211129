package workout

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

// HistoryScope selects what a History can answer. The zero value covers every
// member's totals, and the previous, current and coming weeks.
type HistoryScope struct {
	// UserID limits the History to one member.
	UserID *uuid.UUID
	// PastWeekCount adds that many weeks before the current one.
	PastWeekCount int
	// WeekKey adds one week of any age.
	WeekKey string
}

// Histories holds a History by league id.
type Histories map[uuid.UUID]*History

// LoadHistory is LoadHistories for one league.
func LoadHistory(db *gorm.DB, league access.League, now time.Time, scope HistoryScope) (*History, error) {
	histories, err := LoadHistories(db, []access.League{league}, now, scope)
	return histories[league.ID], err
}

// LoadHistories runs five queries, whatever the number and age of leagues.
func LoadHistories(db *gorm.DB, leagues []access.League, now time.Time, scope HistoryScope) (Histories, error) {
	if len(leagues) == 0 {
		return nil, nil
	}
	leagueIDs := lo.Map(leagues, func(league access.League, _ int) uuid.UUID { return league.ID })
	var checkpoints []historyCheckpoint
	if err := db.Where("league_id IN ?", leagueIDs).Find(&checkpoints).Error; err != nil {
		return nil, err
	}
	checkpointsByLeague := lo.KeyBy(checkpoints, func(checkpoint historyCheckpoint) uuid.UUID { return checkpoint.LeagueID })
	histories := Histories{}
	for _, league := range leagues {
		histories[league.ID] = newHistory(league, checkpointsByLeague[league.ID], now)
	}

	if err := histories.loadGoals(db, leagueIDs); err != nil {
		return nil, err
	}
	if err := histories.loadJoins(db, leagueIDs, scope); err != nil {
		return nil, err
	}
	return histories, histories.loadWeeks(db, histories.buildWeekFilter(now, scope))
}

// newHistory takes the zero checkpoint for a league that has none.
func newHistory(league access.League, checkpoint historyCheckpoint, now time.Time) *History {
	history := &History{
		league:         league,
		currentWeekKey: league.FindWeek(now).Key,
		checkpoint:     checkpoint,
		joinTimes:      map[uuid.UUID][]time.Time{},
		joinWeeks:      map[memberWeek]bool{},
		awayWeeks:      map[memberWeek]bool{},
		sessions:       map[memberWeek][]model.Session{},
	}
	bounds, hasCheckpoint := league.ParseWeekKey(checkpoint.WeekKey)
	if !hasCheckpoint {
		bounds = league.FindWeek(league.CreatedAt)
		history.checkpoint.WeekKey = bounds.Key
	}
	for ; bounds.Key <= history.currentWeekKey; bounds = bounds.AddWeeks(1) {
		history.laterWeekKeys = append(history.laterWeekKeys, bounds.Key)
	}
	return history
}

func (h Histories) loadGoals(db *gorm.DB, leagueIDs []uuid.UUID) error {
	var goals []leagueGoal
	err := db.Where("league_id IN ?", leagueIDs).Order("week_key DESC").Find(&goals).Error
	for _, goal := range goals {
		history := h[goal.LeagueID]
		history.goals = append(history.goals, goal)
	}
	return err
}

// loadJoins reads the event log, because a membership holds only the latest join.
func (h Histories) loadJoins(db *gorm.DB, leagueIDs []uuid.UUID, scope HistoryScope) error {
	// The planner can use the index league_events_joins only when the type is a literal.
	query := db.Where("type = 'member.joined' AND league_id IN ?", leagueIDs)
	if scope.UserID != nil {
		query = query.Where("ref_id = ?", *scope.UserID)
	}
	var joins []model.LeagueEvent
	err := query.Select("league_id", "ref_id", "created_at").Order("sequence").Find(&joins).Error
	for _, join := range joins {
		history := h[join.LeagueID]
		history.joinTimes[join.RefID] = append(history.joinTimes[join.RefID], join.CreatedAt)
		history.joinWeeks[memberWeek{join.RefID, history.league.FindWeek(join.CreatedAt).Key}] = true
	}
	return err
}

// buildWeekFilter is a condition on the columns league_id, week_key and user_id.
func (h Histories) buildWeekFilter(now time.Time, scope HistoryScope) clause.Expression {
	var ranges []clause.Expression
	for leagueID, history := range h {
		firstKey := min(history.checkpoint.WeekKey, history.league.FindWeek(now).AddWeeks(-scope.PastWeekCount).Key)
		ranges = append(ranges, gorm.Expr("(league_id = ? AND week_key >= ?)", leagueID, firstKey))
		if scope.WeekKey != "" {
			ranges = append(ranges, gorm.Expr("(league_id = ? AND week_key = ?)", leagueID, scope.WeekKey))
		}
	}
	if scope.UserID != nil {
		return gorm.Expr("user_id = ? AND (?)", *scope.UserID, clause.Or(ranges...))
	}
	return gorm.Expr("?", clause.Or(ranges...))
}

func (h Histories) loadWeeks(db *gorm.DB, filter clause.Expression) error {
	var sessions []model.Session
	err := db.Select("league_id", "user_id", "week_key", "state", "is_extra", "abandoned", "due_at").
		Where(filter).Find(&sessions).Error
	if err != nil {
		return err
	}
	for _, session := range sessions {
		history, key := h[session.LeagueID], memberWeek{session.UserID, session.WeekKey}
		history.sessions[key] = append(history.sessions[key], session)
	}
	var marks []awayWeek
	err = db.Where(filter).Find(&marks).Error
	for _, mark := range marks {
		h[mark.LeagueID].awayWeeks[memberWeek{mark.UserID, mark.WeekKey}] = true
	}
	return err
}
