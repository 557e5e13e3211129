package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

const maxDistinctReactions = 30

// AddReaction adds the user's emoji to a message. A repeat changes nothing.
func (s *Service) AddReaction(ctx context.Context, messageID, userID uuid.UUID, emoji string) error {
	return s.writeReaction(ctx, messageID, userID, emoji, func(db *gorm.DB, reaction model.Reaction) (int64, error) {
		var existing []string
		if err := db.Model(&model.Reaction{}).Where("message_id = ?", messageID).Distinct().Pluck("emoji", &existing).Error; err != nil {
			return 0, err
		}
		if len(existing) >= maxDistinctReactions && !slices.Contains(existing, reaction.Emoji) {
			return 0, apperror.New(api.ErrorCodeReactionLimitReached, "a message may have at most %d distinct reactions", maxDistinctReactions)
		}
		result := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&reaction)
		return result.RowsAffected, result.Error
	})
}

// RemoveReaction removes the user's emoji from a message. A repeat changes nothing.
func (s *Service) RemoveReaction(ctx context.Context, messageID, userID uuid.UUID, emoji string) error {
	return s.writeReaction(ctx, messageID, userID, emoji, func(db *gorm.DB, reaction model.Reaction) (int64, error) {
		result := db.Delete(&reaction)
		return result.RowsAffected, result.Error
	})
}

// writeReaction calls change if the user may see the message, and appends an
// event if it affected a row.
func (s *Service) writeReaction(
	ctx context.Context,
	messageID, userID uuid.UUID,
	emoji string,
	change func(db *gorm.DB, reaction model.Reaction) (rowCount int64, err error),
) error {
	emoji, err := normalizeEmoji(emoji)
	if err != nil {
		return err
	}
	return s.writeMessage(ctx, messageID, userID, func(write *event.LeagueWrite) error {
		err := write.DB.Select("id").Where(access.IsMessageVisible(userID)).Take(&model.Message{}, "id = ?", messageID).Error
		if err != nil {
			return err
		}
		rowCount, err := change(write.DB, model.Reaction{MessageID: messageID, Emoji: emoji, UserID: userID, CreatedAt: write.Now})
		if rowCount > 0 {
			write.Append(model.EventReactionChanged, userID, messageID)
		}
		return err
	})
}
