package moderation

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
)

// Target is the present state of what a report names. For a member, Text is
// the name and ImageID the avatar.
type Target struct {
	ID       uuid.UUID
	AuthorID uuid.UUID
	Text     string
	ImageID  *uuid.UUID
	Hidden   bool
}

type targetKind struct {
	// query selects every existing target with its league_id.
	query string
	// table has the column hidden. It is empty for a kind that cannot be hidden.
	table                   string
	hideEvent, restoreEvent model.EventType
}

var targetKinds = map[api.ReportTargetType]targetKind{
	api.ReportTargetTypeSelfie: {
		query: `SELECT selfies.id, league_id, selfies.user_id AS author_id, image_id, hidden
			FROM selfies JOIN sessions ON sessions.id = session_id`,
		table: "selfies", hideEvent: model.EventSelfieModerated, restoreEvent: model.EventSelfieModerated,
	},
	api.ReportTargetTypeComment: {
		query: "SELECT id, league_id, user_id AS author_id, text, hidden FROM comments WHERE NOT deleted",
		table: "comments", hideEvent: model.EventCommentModerated, restoreEvent: model.EventCommentModerated,
	},
	api.ReportTargetTypeMessage: {
		query: "SELECT id, league_id, sender_id AS author_id, text, image_id, hidden FROM messages WHERE NOT deleted",
		table: "messages", hideEvent: model.EventMessageDeleted, restoreEvent: model.EventMessageRestored,
	},
	api.ReportTargetTypeMember: {
		query: `SELECT id, league_id, id AS author_id, display_name AS text, avatar_image_id AS image_id
			FROM users JOIN memberships ON user_id = id WHERE NOT deleted`,
	},
}

// findTarget returns nil when the target does not exist in the report's league.
func findTarget(db *gorm.DB, report model.Report) (*Target, error) {
	return database.FindOptional[Target](db.Table("(?) AS target", gorm.Expr(targetKinds[report.TargetType].query)).
		Where("id = ? AND league_id = ?", report.TargetID, report.LeagueID))
}
