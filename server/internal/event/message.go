package event

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/internal/database"
	"sweatproof/server/internal/model"
)

// Messages indexes messages by id. It is not filtered for any viewer.
type Messages map[uuid.UUID]model.MessageDetails

// QueryMessages selects messages with their ReporterIDs, into model.MessageDetails.
func QueryMessages(db *gorm.DB) *gorm.DB {
	return db.Table("messages").
		Select("messages.*, (SELECT jsonb_agg(reporter_id) FROM reports WHERE target_id = messages.id) AS reporter_ids")
}

// ListMessageIDs returns the messages whose content is needed to render events.
func ListMessageIDs(events []model.LeagueEvent) []uuid.UUID {
	return lo.FilterMap(events, func(event model.LeagueEvent, _ int) (uuid.UUID, bool) {
		return event.RefID, event.Type == model.EventMessageNew || event.Type == model.EventMessageRestored ||
			event.Type == model.EventReactionChanged
	})
}

// LoadMessages loads messages with their details in at most three queries,
// without checking anyone's access.
func LoadMessages(db *gorm.DB, messageIDs []uuid.UUID) (Messages, error) {
	if len(messageIDs) == 0 {
		return nil, nil
	}
	ids := database.ToArray(messageIDs)
	var rows []model.MessageDetails
	err := QueryMessages(db).Where(`id IN (SELECT unnest(ARRAY[id, reply_to_id]) FROM messages WHERE id = ANY (?))`, ids).
		Find(&rows).Error
	if err != nil {
		return nil, err
	}
	var reactions []model.Reaction
	if err := db.Where("message_id = ANY (?)", ids).Order("created_at, user_id").Find(&reactions).Error; err != nil {
		return nil, err
	}
	imagesByID, err := loadImages(db, rows)
	if err != nil {
		return nil, err
	}

	rowsByID := lo.KeyBy(rows, func(row model.MessageDetails) uuid.UUID { return row.ID })
	reactionsByMessage := lo.GroupBy(reactions, func(reaction model.Reaction) uuid.UUID { return reaction.MessageID })
	messages := Messages(lo.PickByKeys(rowsByID, messageIDs))
	for id, message := range messages {
		message.Reactions = reactionsByMessage[id]
		message.Image = imagesByID[lo.FromPtr(message.ImageID)]
		if message.ReplyToID != nil {
			message.ReplyTo = new(rowsByID[*message.ReplyToID])
		}
		messages[id] = message
	}
	return messages, nil
}

func loadImages(db *gorm.DB, messages []model.MessageDetails) (map[uuid.UUID]*model.Image, error) {
	imageIDs := lo.FilterMap(messages, func(message model.MessageDetails, _ int) (uuid.UUID, bool) {
		return lo.FromPtr(message.ImageID), message.ImageID != nil
	})
	if len(imageIDs) == 0 {
		return nil, nil
	}
	var images []*model.Image
	err := db.Where("id = ANY (?)", database.ToArray(imageIDs)).Find(&images).Error
	return lo.KeyBy(images, func(image *model.Image) uuid.UUID { return image.ID }), err
}
