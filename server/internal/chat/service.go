// Package chat performs the writes of messages, reactions and read positions.
package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/model"
)

// Service performs the writes of chat.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Log    *event.Log
	Images *media.Store

	sendQueues [sendQueueCount]sendQueue
}

// DeleteMessage erases the content of the user's own message.
func (s *Service) DeleteMessage(ctx context.Context, messageID, userID uuid.UUID) error {
	return s.writeMessage(ctx, messageID, userID, func(write *event.LeagueWrite) error {
		var message model.Message
		if err := write.DB.Take(&message, "id = ?", messageID).Error; err != nil {
			return err
		}
		if message.SenderID != userID {
			return apperror.New(api.ErrorCodeForbidden, "only its sender may delete a message")
		}
		if message.Deleted {
			return nil
		}
		write.Append(model.EventMessageDeleted, userID, messageID)
		if err := write.DB.Delete(&model.Reaction{}, "message_id = ?", messageID).Error; err != nil {
			return err
		}
		if err := write.DB.Delete(&model.Image{}, "id = ?", message.ImageID).Error; err != nil {
			return err
		}
		return write.DB.Select("Deleted", "Text", "Mentions", "ReplyToID").
			Updates(&model.Message{ID: messageID, Deleted: true, Mentions: []api.Mention{}}).Error
	})
}

// writeMessage locks the league of a message for one of its members.
func (s *Service) writeMessage(ctx context.Context, messageID, userID uuid.UUID, change func(write *event.LeagueWrite) error) error {
	var unlocked model.Message
	if err := s.DB.WithContext(ctx).Select("league_id").Take(&unlocked, "id = ?", messageID).Error; err != nil {
		return err
	}
	return s.Log.WriteLeague(ctx, unlocked.LeagueID, userID, change)
}
