package event

import (
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
)

// rowLock is weaker than FOR UPDATE, which deadlocks with foreign key checks.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// Transaction is one write in progress.
type Transaction struct {
	DB *gorm.DB

	clock  clockwork.Clock
	writes []*LeagueWrite
	commit Commit
}

// LockUser locks any user's row. Call it before locking a league.
func (t *Transaction) LockUser(userID uuid.UUID) (model.User, error) {
	var user model.User
	err := t.DB.Clauses(rowLock).Take(&user, "id = ?", userID).Error
	return user, err
}

// LockActor is LockUser for the caller. It fails if the account was deleted or
// suspended after the request was authenticated.
func (t *Transaction) LockActor(userID uuid.UUID) (model.User, error) {
	user, err := t.LockUser(userID)
	if err == nil && (user.Deleted || user.Suspended) {
		return model.User{}, apperror.ErrUnauthenticated
	}
	return user, err
}

// LockLeague locks a league without checking anyone's access.
func (t *Transaction) LockLeague(leagueID uuid.UUID) (*LeagueWrite, error) {
	writes, err := t.lockLeagues(t.DB.Clauses(rowLock).Where("id = ?", leagueID))
	if err != nil {
		return nil, err
	}
	if len(writes) == 0 {
		return nil, gorm.ErrRecordNotFound
	}
	return writes[0], nil
}

// LockLeagueAsMember is LockLeague that fails with not_found for a non-member.
func (t *Transaction) LockLeagueAsMember(leagueID, actorID uuid.UUID) (*LeagueWrite, error) {
	write, err := t.LockLeague(leagueID)
	if err != nil {
		return nil, err
	}
	return write, write.League.RequireMember(actorID)
}

// LockLeagues locks, in id order, the leagues whose ids the subquery selects.
func (t *Transaction) LockLeagues(leagueIDs *gorm.DB) ([]*LeagueWrite, error) {
	return t.lockLeagues(t.DB.Clauses(rowLock).Where("id IN (?)", leagueIDs))
}

// LockAvailableLeagues locks those of leagueIDs that no other transaction has locked.
func (t *Transaction) LockAvailableLeagues(leagueIDs []uuid.UUID) ([]*LeagueWrite, error) {
	lock := clause.Locking{Strength: rowLock.Strength, Options: clause.LockingOptionsSkipLocked}
	return t.lockLeagues(t.DB.Clauses(lock).Where("id = ANY (?)", database.ToArray(leagueIDs)))
}

// lockLeagues reads the members in a statement of its own. The locking statement
// sees the snapshot from before its wait, in which a removed member is still active.
func (t *Transaction) lockLeagues(lockingQuery *gorm.DB) ([]*LeagueWrite, error) {
	var rows []model.League
	if err := lockingQuery.Order("id").Find(&rows).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	leagues, err := access.LoadLeagues(t.DB, rows)
	if err != nil {
		return nil, err
	}
	now := model.ReadClock(t.clock)
	writes := lo.Map(leagues, func(league access.League, _ int) *LeagueWrite {
		return &LeagueWrite{Transaction: t, League: league, Now: now, messages: Messages{}}
	})
	t.writes = append(t.writes, writes...)
	return writes, nil
}

// IncrementVisibilityVersion tells the user's devices to refetch and to erase
// what they may no longer show. The user must be locked.
func (t *Transaction) IncrementVisibilityVersion(userID uuid.UUID) error {
	var version int64
	err := t.DB.Raw(`UPDATE users SET visibility_version = visibility_version + 1
		WHERE id = ? RETURNING visibility_version`, userID).Scan(&version).Error
	if t.commit.VisibilityVersions == nil {
		t.commit.VisibilityVersions = map[uuid.UUID]int64{}
	}
	t.commit.VisibilityVersions[userID] = version
	return err
}

// RevokeAuthSessions deletes the matching authentication sessions, whose sockets
// close after the commit.
func (t *Transaction) RevokeAuthSessions(condition string, values ...any) error {
	var revoked []model.AuthSession
	err := t.DB.Clauses(clause.Returning{}).Where(condition, values...).Delete(&revoked).Error
	for _, session := range revoked {
		t.commit.RevokedAuthSessionIDs = append(t.commit.RevokedAuthSessionIDs, session.ID)
	}
	return err
}

// storeEvents writes the appended events of all leagues in one statement.
func (t *Transaction) storeEvents() error {
	var events []model.LeagueEvent
	for _, write := range t.writes {
		if len(write.events) == 0 {
			continue
		}
		changed, err := write.buildCommit()
		if err != nil {
			return err
		}
		t.commit.Leagues = append(t.commit.Leagues, changed)
		events = append(events, write.events...)
	}
	if len(events) == 0 {
		return nil
	}
	return t.DB.Exec(`WITH appended AS (
			INSERT INTO league_events (league_id, sequence, type, actor_id, ref_id, created_at)
			SELECT * FROM unnest(?::uuid[], ?::bigint[], ?::text[], ?::uuid[], ?::uuid[], ?::timestamptz[])
			RETURNING league_id, sequence
		) UPDATE leagues SET last_sequence = latest.sequence
		FROM (SELECT league_id, max(sequence) AS sequence FROM appended GROUP BY league_id) AS latest WHERE id = league_id`,
		database.ToColumn(events, func(e model.LeagueEvent) uuid.UUID { return e.LeagueID }),
		database.ToColumn(events, func(e model.LeagueEvent) int64 { return e.Sequence }),
		database.ToColumn(events, func(e model.LeagueEvent) string { return string(e.Type) }),
		database.ToColumn(events, func(e model.LeagueEvent) *uuid.UUID { return e.ActorID }),
		database.ToColumn(events, func(e model.LeagueEvent) uuid.UUID { return e.RefID }),
		database.ToColumn(events, func(e model.LeagueEvent) time.Time { return e.CreatedAt }),
	).Error
}
