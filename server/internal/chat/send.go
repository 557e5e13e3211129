package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/text"
)

const maxMessageLength = 2000

var errClientIDUsed = apperror.New(api.ErrorCodeInvalidRequest, "clientId belongs to an earlier message")

// SentMessage is the result of a send, with the league that it was checked against.
type SentMessage struct {
	League  access.League
	Message model.MessageDetails
}

// SendMessage adds a message to a league. A member who repeats a client id gets
// the message that it first created, whatever the rest of input holds.
func (s *Service) SendMessage(ctx context.Context, leagueID, senderID uuid.UUID, input api.MessageInput) (SentMessage, error) {
	var sent SentMessage
	var createErr error
	err := s.Log.WriteLeague(ctx, leagueID, senderID, func(write *event.LeagueWrite) error {
		sent.League = write.League
		sent.Message, createErr = createMessage(write, senderID, input)
		return createErr
	})
	// Every repeat is refused, at the latest by the unique index. Looking up the
	// client id only after a refusal saves a query on each first send.
	if _, isRefused := errors.AsType[*apperror.Error](createErr); isRefused {
		sent.Message, err = findSentMessage(s.DB.WithContext(ctx), leagueID, senderID, input.ClientID)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return SentMessage{}, createErr
		}
	}
	return sent, err
}

func findSentMessage(db *gorm.DB, leagueID, senderID, clientID uuid.UUID) (model.MessageDetails, error) {
	var message model.Message
	err := db.Select("id").Take(&message, "league_id = ? AND sender_id = ? AND client_id = ?", leagueID, senderID, clientID).Error
	if err != nil {
		return model.MessageDetails{}, err
	}
	messages, err := event.LoadMessages(db, []uuid.UUID{message.ID})
	return messages[message.ID], err
}

func createMessage(write *event.LeagueWrite, senderID uuid.UUID, input api.MessageInput) (message model.MessageDetails, err error) {
	message.Message = model.Message{
		ID:        model.NewID(),
		LeagueID:  write.League.ID,
		Sequence:  write.League.LastSequence + 1,
		SenderID:  senderID,
		ClientID:  input.ClientID,
		ImageID:   input.ImageID,
		ReplyToID: input.ReplyToID,
		CreatedAt: write.Now,
	}
	cleanText := lo.Ternary(input.ImageID == nil, text.CleanRequired, text.CleanOptional)
	if message.Text, err = cleanText("text", input.Text, maxMessageLength); err != nil {
		return message, err
	}
	if message.Mentions, err = cleanMentions(write.League, input.Text, lo.FromPtr(input.Mentions)); err != nil {
		return message, err
	}
	if input.ReplyToID != nil {
		if message.ReplyTo, err = findQuotedMessage(write, *input.ReplyToID); err != nil {
			return message, err
		}
	}
	if input.ImageID != nil {
		if message.Image, err = claimImage(write, *input.ImageID, senderID); err != nil {
			return message, err
		}
	}
	err = write.DB.Create(&message.Message).Error
	if database.ViolatesConstraint(err, "messages_league_id_sender_id_client_id_key") {
		return message, errClientIDUsed
	}
	write.AppendMessage(message)
	return message, err
}

// findQuotedMessage accepts a deleted message, since a reply may have waited in
// the sender's outbox while the original was deleted.
func findQuotedMessage(write *event.LeagueWrite, messageID uuid.UUID) (*model.MessageDetails, error) {
	quoted, err := database.FindOptional[model.MessageDetails](
		event.QueryMessages(write.DB).Where("id = ? AND league_id = ?", messageID, write.League.ID))
	if err == nil && quoted == nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "replyToId is not a message of this league")
	}
	return quoted, err
}
