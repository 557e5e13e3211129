package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/model"
)

// IsSelfieVisible is an SQL condition on the selfies table, which the query
// names tableAlias. Like the conditions below, it assumes that the viewer's
// membership has been checked.
func IsSelfieVisible(tableAlias string, viewerID uuid.UUID) clause.Expr {
	return buildVisibility(tableAlias, "user_id", viewerID)
}

// IsCommentVisible is an SQL condition on the comments table.
func IsCommentVisible(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("NOT comments.deleted AND ?", buildVisibility("comments", "user_id", viewerID))
}

// IsMessageVisible is an SQL condition on the messages table.
func IsMessageVisible(viewerID uuid.UUID) clause.Expr {
	return gorm.Expr("NOT messages.deleted AND ?", buildVisibility("messages", "sender_id", viewerID))
}

// buildVisibility excludes a row that a moderator hid, whose author the viewer
// blocked, or that the viewer reported.
func buildVisibility(table, authorColumn string, viewerID uuid.UUID) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`NOT %[1]q.hidden
		AND %[1]q.%[2]s NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)
		AND %[1]q.id NOT IN (SELECT target_id FROM reports WHERE reporter_id = ?)`, table, authorColumn),
		viewerID, viewerID)
}

// RequireImageAccess fails with not_found unless viewerID may download imageID.
func RequireImageAccess(db *gorm.DB, imageID, viewerID uuid.UUID) error {
	var image model.Image
	if err := db.Take(&image, "id = ?", imageID).Error; err != nil {
		return err
	}
	var isAllowed bool
	if err := db.Raw("SELECT ?", buildImageRule(db, image, viewerID)).Scan(&isAllowed).Error; err != nil {
		return err
	}
	if !isAllowed {
		return apperror.ErrNotFound
	}
	return nil
}

func buildImageRule(db *gorm.DB, image model.Image, viewerID uuid.UUID) clause.Expr {
	viewerLeagueIDs := SelectLeagueIDs(db, viewerID)
	isOwner := image.OwnerID == viewerID
	switch image.Purpose {
	case model.ImageAvatar:
		return gorm.Expr("? OR EXISTS (? INTERSECT ?)", isOwner, viewerLeagueIDs, SelectLeagueIDs(db, image.OwnerID))
	case model.ImageSelfie:
		return gorm.Expr("? IN (?) AND EXISTS (SELECT FROM selfies WHERE image_id = ? AND ?)",
			image.LeagueID, viewerLeagueIDs, image.ID, IsSelfieVisible("selfies", viewerID))
	default:
		// Until a chat image is attached to a message, only its uploader sees it.
		return gorm.Expr("? IN (?) AND coalesce((SELECT ? FROM messages WHERE image_id = ?), ?)",
			image.LeagueID, viewerLeagueIDs, IsMessageVisible(viewerID), image.ID, isOwner)
	}
}
