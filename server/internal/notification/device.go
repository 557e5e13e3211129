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

// maxUnreadCount is where the count of one league stops, as in a read state.
const maxUnreadCount = 100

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
	err := db.Find(&devices, "user_id"+matchAny, joinIDs(userIDs)).Error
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
	err := db.Raw(`SELECT user_id, count(*) AS unread_count FROM memberships, LATERAL (
			SELECT FROM messages
			WHERE messages.league_id = memberships.league_id AND sequence > last_read_sequence
				AND sender_id <> user_id AND NOT deleted AND NOT hidden
				AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = user_id AND blocked_id = sender_id)
				AND NOT EXISTS (SELECT FROM reports WHERE reporter_id = user_id AND target_id = messages.id)
			ORDER BY sequence DESC LIMIT ?) AS unread
		WHERE status = 'active' AND chat_alert_mode <> 'muted' AND user_id`+matchAny+`
		GROUP BY user_id`, maxUnreadCount, joinIDs(userIDs)).Scan(&badges).Error
	return lo.SliceToMap(badges, func(row badge) (uuid.UUID, int) { return row.UserID, row.UnreadCount }), err
}
