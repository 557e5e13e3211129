package chat

import (
	"context"

	"github.com/google/uuid"

	"sweatproof/server/internal/model"
)

// MarkRead moves a current member's read position forward to sequence, but not
// past the league's latest event. It changes nothing for anyone else. The position
// concerns no other member, so it takes no league lock and appends no event.
func (s *Service) MarkRead(ctx context.Context, leagueID, userID uuid.UUID, sequence int64) error {
	return s.DB.WithContext(ctx).Exec(`UPDATE memberships
		SET last_read_sequence = target.sequence, last_read_message_at = (
			SELECT created_at FROM messages WHERE league_id = target.id AND sequence <= target.sequence
			ORDER BY sequence DESC LIMIT 1)
		FROM (SELECT id, least(last_sequence, ?) AS sequence FROM leagues WHERE id = ?) AS target
		WHERE league_id = target.id AND user_id = ? AND status = ? AND last_read_sequence < target.sequence`,
		sequence, leagueID, userID, model.MembershipActive).Error
}
