package event

import (
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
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
	var row model.League
	if err := t.DB.Clauses(rowLock).Take(&row, "id = ?", leagueID).Error; err != nil {
		return nil, err
	}
	return t.openLeague(row)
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
	var rows []model.League
	if err := t.DB.Clauses(rowLock).Where("id IN (?)", leagueIDs).Order("id").Find(&rows).Error; err != nil {
		return nil, err
	}
	writes := make([]*LeagueWrite, len(rows))
	for index, row := range rows {
		write, err := t.openLeague(row)
		if err != nil {
			return nil, err
		}
		writes[index] = write
	}
	return writes, nil
}

// openLeague reads the members in a statement of its own. The locking statement
// sees the snapshot from before its wait, in which a removed member is still active.
func (t *Transaction) openLeague(row model.League) (*LeagueWrite, error) {
	league, err := access.LoadMembers(t.DB, row)
	if err != nil {
		return nil, err
	}
	write := &LeagueWrite{Transaction: t, League: league, Now: model.ReadClock(t.clock)}
	t.writes = append(t.writes, write)
	return write, nil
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

func (t *Transaction) storeEvents() error {
	for _, write := range t.writes {
		if len(write.events) == 0 {
			continue
		}
		stored, err := write.store()
		if err != nil {
			return err
		}
		t.commit.Leagues = append(t.commit.Leagues, stored)
	}
	return nil
}
