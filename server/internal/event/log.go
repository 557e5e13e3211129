// Package event runs every write as a transaction that locks its leagues and
// appends to their event logs.
//
// Locks are taken in one order to rule out deadlocks: users first, then leagues
// by ascending id.
package event

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

// Commit describes a committed transaction to the log's listeners.
type Commit struct {
	Leagues []LeagueCommit
	// VisibilityVersions holds the new version of each affected user.
	VisibilityVersions    map[uuid.UUID]int64
	RevokedAuthSessionIDs []uuid.UUID
}

// LeagueCommit is what a transaction did to one league.
type LeagueCommit struct {
	// League is the state at the end of the transaction. Its members who can act
	// are the recipients of Events.
	League access.League
	Events []model.LeagueEvent
	// Messages are those that Events refer to, as the transaction left them.
	Messages Messages
	// Deadlines are the times of newly scheduled session transitions.
	Deadlines []time.Time
}

// Listener runs after a commit, on the writer's goroutine. It must not wait on
// the network, and it cannot fail the write.
type Listener func(ctx context.Context, commit Commit)

// Log is the entry point for all writes.
type Log struct {
	db        *gorm.DB
	clock     clockwork.Clock
	listeners []Listener
}

// NewLog returns a Log without listeners.
func NewLog(db *gorm.DB, clock clockwork.Clock) *Log {
	return &Log{db: db, clock: clock}
}

// AddListener must be called before the first write.
func (l *Log) AddListener(listener Listener) {
	l.listeners = append(l.listeners, listener)
}

// Write runs change in one READ COMMITTED transaction, stores the events that
// it appended, and then calls the listeners.
func (l *Log) Write(ctx context.Context, change func(tx *Transaction) error) error {
	tx := &Transaction{clock: l.clock}
	err := l.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.DB = db
		if err := change(tx); err != nil {
			return err
		}
		return tx.storeEvents()
	})
	if err != nil {
		return err
	}
	// A client that disconnects after the commit must not cancel the delivery.
	ctx = context.WithoutCancel(ctx)
	for _, listener := range l.listeners {
		listener(ctx, tx.commit)
	}
	return nil
}

// WriteLeague is Write for the usual case: one member changes one league.
func (l *Log) WriteLeague(ctx context.Context, leagueID, actorID uuid.UUID, change func(write *LeagueWrite) error) error {
	return l.Write(ctx, func(tx *Transaction) error {
		write, err := tx.LockLeagueAsMember(leagueID, actorID)
		if err != nil {
			return err
		}
		return change(write)
	})
}
