// Package access holds the rules of who may see and do what in a league.
package access

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
)

// Member is a membership with the facts of its user that access rules need.
type Member struct {
	model.Membership
	DisplayName   string
	AvatarImageID *uuid.UUID
	Suspended     bool
	Deleted       bool
	BlockedIDs    model.IDList
}

// IsActive reports whether the user is a current member.
func (m Member) IsActive() bool {
	return m.Status == model.MembershipActive
}

// CanAct reports whether the user may read and write the league.
func (m Member) CanAct() bool {
	return m.IsActive() && !m.Suspended
}

// League is a league with its current and former members, longest-standing first.
type League struct {
	model.League
	Members []Member
}

// FindLeague loads a league for userID. It fails with not_found unless that
// user is a current member.
func FindLeague(db *gorm.DB, leagueID, userID uuid.UUID) (League, error) {
	var row model.League
	if err := db.Take(&row, "id = ?", leagueID).Error; err != nil {
		return League{}, err
	}
	league, err := LoadMembers(db, row)
	if err != nil {
		return League{}, err
	}
	return league, league.RequireMember(userID)
}

// ListLeagues loads the leagues that userID is a current member of, oldest first.
func ListLeagues(db *gorm.DB, userID uuid.UUID) ([]League, error) {
	var rows []model.League
	if err := db.Where("id IN (?)", SelectLeagueIDs(db, userID)).Order("created_at, id").Find(&rows).Error; err != nil {
		return nil, err
	}
	return LoadLeagues(db, rows)
}

// SelectLeagueIDs is a subquery for the leagues that userID is a current member of.
func SelectLeagueIDs(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return SelectJoinedLeagueIDs(db, userID).Where("status = ?", model.MembershipActive)
}

// SelectJoinedLeagueIDs is SelectLeagueIDs with the user's former leagues.
func SelectJoinedLeagueIDs(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&model.Membership{}).Select("league_id").Where("user_id = ?", userID)
}

// LoadMembers completes a league row without checking anyone's access.
func LoadMembers(db *gorm.DB, row model.League) (League, error) {
	leagues, err := LoadLeagues(db, []model.League{row})
	return leagues[0], err
}

// LoadLeagues is LoadMembers for any number of rows, in one query.
func LoadLeagues(db *gorm.DB, rows []model.League) ([]League, error) {
	var members []Member
	err := db.Table("memberships").
		Select(`memberships.*, display_name, avatar_image_id, suspended, deleted,
			(SELECT jsonb_agg(blocked_id) FROM blocks WHERE blocker_id = users.id) AS blocked_ids`).
		Joins("JOIN users ON users.id = user_id").
		Where("league_id = ANY (?)", database.ToColumn(rows, func(row model.League) uuid.UUID { return row.ID })).
		Order("joined_at, user_id").Find(&members).Error
	membersByLeague := lo.GroupBy(members, func(member Member) uuid.UUID { return member.LeagueID })
	return lo.Map(rows, func(row model.League, _ int) League {
		return League{League: row, Members: membersByLeague[row.ID]}
	}), err
}

// GetMember returns the zero Member, which is not active, for a stranger.
func (l League) GetMember(userID uuid.UUID) Member {
	member, _ := lo.Find(l.Members, func(member Member) bool { return member.UserID == userID })
	return member
}

// HasJoined reports whether userID is a current or a former member.
func (l League) HasJoined(userID uuid.UUID) bool {
	return l.GetMember(userID).Status != ""
}

// ListActiveMembers returns the current members, longest-standing first.
func (l League) ListActiveMembers() []Member {
	return lo.Filter(l.Members, func(member Member, _ int) bool { return member.IsActive() })
}

// RequireMember fails with not_found unless userID may read and write the league.
func (l League) RequireMember(userID uuid.UUID) error {
	if !l.GetMember(userID).CanAct() {
		return apperror.ErrNotFound
	}
	return nil
}

// RequireOwner fails with forbidden unless userID owns the league.
func (l League) RequireOwner(userID uuid.UUID) error {
	if l.OwnerID != userID {
		return apperror.New(api.ErrorCodeForbidden, "this operation is restricted to the league's owner")
	}
	return nil
}

// HasBlocked reports whether blockerID has blocked blockedID.
func (l League) HasBlocked(blockerID, blockedID uuid.UUID) bool {
	return slices.Contains(l.GetMember(blockerID).BlockedIDs, blockedID)
}

// IsBlockedPair reports whether either user has blocked the other.
func (l League) IsBlockedPair(firstID, secondID uuid.UUID) bool {
	return l.HasBlocked(firstID, secondID) || l.HasBlocked(secondID, firstID)
}
