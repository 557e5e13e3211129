// Package view reads API objects as one viewer may see them.
package view

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"sweatproof/server/internal/access"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/workout"
)

// Reader answers every read of the API.
type Reader struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Workouts  *workout.Service
	PublicURL string
}

// Page selects part of a list.
type Page struct {
	Cursor *string
	Limit  int
}

// snapshot is one viewer's consistent read of the database.
type snapshot struct {
	db        *gorm.DB
	viewerID  uuid.UUID
	now       time.Time
	publicURL string
	// leagues holds the leagues whose access has been checked.
	leagues map[uuid.UUID]access.League
}

func readSnapshot[Result any](ctx context.Context, r *Reader, viewerID uuid.UUID, read func(s *snapshot) (Result, error)) (Result, error) {
	var result Result
	err := database.ReadSnapshot(ctx, r.DB, func(db *gorm.DB) (err error) {
		result, err = read(&snapshot{
			db:        db,
			viewerID:  viewerID,
			now:       model.ReadClock(r.Clock),
			publicURL: r.PublicURL,
			leagues:   map[uuid.UUID]access.League{},
		})
		return err
	})
	return result, err
}

// readWorkouts is readSnapshot for results that depend on the state of sessions.
func readWorkouts[Result any](ctx context.Context, r *Reader, viewerID uuid.UUID, read func(s *snapshot) (Result, error)) (Result, error) {
	if err := r.Workouts.SettleLeaguesOf(ctx, viewerID); err != nil {
		var zero Result
		return zero, err
	}
	return readSnapshot(ctx, r, viewerID, read)
}

// findLeague fails with not_found unless the viewer is a current member.
func (s *snapshot) findLeague(leagueID uuid.UUID) (access.League, error) {
	if league, isLoaded := s.leagues[leagueID]; isLoaded {
		return league, nil
	}
	league, err := access.FindLeague(s.db, leagueID, s.viewerID)
	if err == nil {
		s.leagues[leagueID] = league
	}
	return league, err
}

// listLeagues loads all of the viewer's leagues.
func (s *snapshot) listLeagues() ([]access.League, error) {
	leagues, err := access.ListLeagues(s.db, s.viewerID)
	for _, league := range leagues {
		s.leagues[league.ID] = league
	}
	return leagues, err
}
