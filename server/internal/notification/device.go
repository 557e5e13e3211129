package notification

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
)

const (
	// maxUnreadCount is where the count of one league stops, as in a read state.
	maxUnreadCount = 100
	// maxCountedMessages bounds a badge's cost. The count is too low only if more
	// than half of these messages are from blocked users or reported.
	maxCountedMessages = 2 * maxUnreadCount
)

type device struct {
	AuthSessionID uuid.UUID `gorm:"primaryKey"`
	UserID        uuid.UUID
	Token         string
	RegisteredAt  time.Time
}

// RegisterDevice gives token to session. It replaces the session's previous
// token and takes token away from any other session.
func (s *Service) RegisterDevice(ctx context.Context, session model.AuthSession, token string) error {
	token = strings.ToLower(token)
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		// The lock serializes registrations of one session, whose row may not exist yet.
		if err := db.Exec("SELECT FROM auth_sessions WHERE id = ? FOR NO KEY UPDATE", session.ID).Error; err != nil {
			return err
		}
		if err := db.Delete(&device{}, "auth_session_id = ? AND token <> ?", session.ID, token).Error; err != nil {
			return err
		}
		return db.Exec(`INSERT INTO devices (auth_session_id, user_id, token, registered_at) VALUES (?, ?, ?, ?)
			ON CONFLICT (token) DO UPDATE SET auth_session_id = excluded.auth_session_id,
				user_id = excluded.user_id, registered_at = excluded.registered_at`,
			session.ID, session.UserID, token, model.ReadClock(s.clock)).Error
	})
	if database.ViolatesConstraint(err, "devices_auth_session_id_fkey") {
		return apperror.ErrUnauthenticated
	}
	return err
}

func listDevices(db *gorm.DB, userIDs []uuid.UUID) ([]device, error) {
	var devices []device
	err := db.Find(&devices, "user_id = ANY (?)", database.ToArray(userIDs)).Error
	return devices, err
}

// countBadges returns each user's unread messages in the leagues that the user
// has not muted. Its filter is access.IsMessageVisible for many viewers at once.
func countBadges(db *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	type badge struct {
		UserID      uuid.UUID
		UnreadCount int
	}
	var badges []badge
	ids := database.ToArray(userIDs)
	// A league's messages are read once, not once per member.
	err := db.Raw(`WITH readers AS (
			SELECT league_id, user_id, last_read_sequence FROM memberships
			WHERE status = 'active' AND chat_alert_mode <> 'muted' AND user_id = ANY (?)
		), newest AS MATERIALIZED (
			SELECT page.* FROM (SELECT league_id, min(last_read_sequence) AS position FROM readers GROUP BY league_id) AS slowest,
			LATERAL (
				SELECT id, league_id, sequence, sender_id FROM messages
				WHERE league_id = slowest.league_id AND sequence > slowest.position AND NOT deleted AND NOT hidden
				ORDER BY sequence DESC LIMIT ?) AS page
		), counts AS (
			SELECT user_id, least(count(*), ?) AS unread_count FROM readers JOIN newest USING (league_id)
			WHERE sequence > last_read_sequence AND sender_id <> user_id
				AND (user_id, sender_id) NOT IN (SELECT blocker_id, blocked_id FROM blocks WHERE blocker_id = ANY (?))
				AND (user_id, newest.id) NOT IN (SELECT reporter_id, target_id FROM reports WHERE reporter_id = ANY (?))
			GROUP BY user_id, league_id
		) SELECT user_id, sum(unread_count)::int AS unread_count FROM counts GROUP BY user_id`,
		ids, maxCountedMessages, maxUnreadCount, ids, ids).Scan(&badges).Error
	return lo.SliceToMap(badges, func(row badge) (uuid.UUID, int) { return row.UserID, row.UnreadCount }), err
}
