package view

import (
	"context"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
)

// ListHeartbeats returns a heartbeat by authentication session id, in one query.
// A revoked or expired session has none.
func (r *Reader) ListHeartbeats(ctx context.Context, authSessionIDs []uuid.UUID) (map[uuid.UUID]api.HeartbeatFrame, error) {
	now := model.ReadClock(r.Clock)
	var rows []struct {
		ID                uuid.UUID
		VisibilityVersion int64
		Sequences         map[string]int64 `gorm:"serializer:json"`
	}
	err := r.DB.WithContext(ctx).Raw(`SELECT auth_sessions.id, visibility_version, (
			SELECT coalesce(jsonb_object_agg(league_id, last_sequence), '{}')
			FROM memberships JOIN leagues ON leagues.id = league_id WHERE user_id = users.id AND status = ?
		) AS sequences
		FROM auth_sessions JOIN users ON users.id = user_id WHERE auth_sessions.id = ANY (?) AND expires_at > ?`,
		model.MembershipActive, database.ToArray(authSessionIDs), now).Find(&rows).Error
	heartbeats := make(map[uuid.UUID]api.HeartbeatFrame, len(rows))
	for _, row := range rows {
		heartbeats[row.ID] = api.HeartbeatFrame{
			Type:              api.HeartbeatFrameTypeHeartbeat,
			ServerTime:        now,
			VisibilityVersion: row.VisibilityVersion,
			Sequences:         row.Sequences,
		}
	}
	return heartbeats, err
}
