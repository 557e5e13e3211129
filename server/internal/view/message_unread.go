package view

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

const maxUnreadCount = 100

// GetReadState returns the viewer's read position and unread count in one league.
func (r *Reader) GetReadState(ctx context.Context, leagueID, viewerID uuid.UUID) (api.ReadState, error) {
	return findReadState(r.DB.WithContext(ctx), leagueID, viewerID)
}

// ListReadStates returns the read state of each of the viewer's leagues.
func (r *Reader) ListReadStates(ctx context.Context, viewerID uuid.UUID) ([]api.ReadState, error) {
	states := []api.ReadState{}
	err := queryReadStates(r.DB.WithContext(ctx), viewerID).Order("leagues.created_at, leagues.id").Find(&states).Error
	return states, err
}

// findReadState fails with not_found unless the viewer is a current member.
func findReadState(db *gorm.DB, leagueID, viewerID uuid.UUID) (api.ReadState, error) {
	var state api.ReadState
	err := queryReadStates(db, viewerID).Where("league_id = ?", leagueID).Take(&state).Error
	return state, err
}

// queryReadStates is one statement, so each count agrees with its sequence.
func queryReadStates(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return access.SelectLeagueIDs(db, viewerID).Joins("JOIN leagues ON leagues.id = league_id").
		Select(`league_id, last_read_sequence, last_read_message_at, last_sequence AS sequence,
			(SELECT count(*) FROM (?) AS unread) AS unread_count`, selectUnreadSequences(db, viewerID).Limit(maxUnreadCount))
}

// selectUnreadSequences is a subquery for a query on the viewer's memberships.
func selectUnreadSequences(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Model(&model.Message{}).Select("sequence").
		Where("messages.league_id = memberships.league_id AND sequence > last_read_sequence AND sender_id <> ?", viewerID).
		Where(access.IsMessageVisible(viewerID)).Order("sequence")
}
