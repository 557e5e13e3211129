package chat

import (
	"context"
	"errors"
	"time"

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

// SentMessage is the result of a send, with the league that it was checked against.
type SentMessage struct {
	League  access.League
	Message model.MessageDetails
}

// sendKey identifies a message across the repeats of its send.
type sendKey struct {
	LeagueID uuid.UUID
	SenderID uuid.UUID
	ClientID uuid.UUID
}

type send struct {
	sendKey
	input api.MessageInput
}

type sendResult struct {
	sent    SentMessage
	refusal *apperror.Error
}

// SendMessage adds a message to a league. A member who repeats a client id gets
// the message that it first created, whatever the rest of input holds.
func (s *Service) SendMessage(ctx context.Context, leagueID, senderID uuid.UUID, input api.MessageInput) (SentMessage, error) {
	current := send{sendKey{leagueID, senderID, input.ClientID}, input}
	result := s.sendInBatch(ctx, current)
	if result == nil {
		err := s.Log.WriteLeague(ctx, leagueID, senderID, func(write *event.LeagueWrite) error {
			results, err := applySends(write.DB, []*event.LeagueWrite{write}, []send{current})
			result = lo.FirstOrEmpty(results)
			return err
		})
		if err != nil {
			return SentMessage{}, err
		}
	}
	if result.refusal != nil {
		return SentMessage{}, result.refusal
	}
	return result.sent, nil
}

// applySends checks each send on its own and inserts the accepted ones. It returns
// a result per send, which is nil if the send's league is not among writes.
func applySends(db *gorm.DB, writes []*event.LeagueWrite, sends []send) ([]*sendResult, error) {
	messagesByKey, err := findSentMessages(db, sends)
	if err != nil {
		return nil, err
	}
	writesByLeague := lo.KeyBy(writes, func(write *event.LeagueWrite) uuid.UUID { return write.League.ID })
	results := make([]*sendResult, len(sends))
	created := make([]*model.Message, 0, len(sends))
	for index, current := range sends {
		write, isLocked := writesByLeague[current.LeagueID]
		if !isLocked {
			continue
		}
		message, isRepeat := messagesByKey[current.sendKey]
		err := write.League.RequireMember(current.SenderID)
		if err == nil && !isRepeat {
			if message, err = prepareMessage(write, current.SenderID, current.input); err == nil {
				write.AppendMessage(message)
				messagesByKey[current.sendKey], created = message, append(created, &message.Message)
			}
		}
		refusal, isRefused := errors.AsType[*apperror.Error](err)
		if err != nil && !isRefused {
			return nil, err
		}
		results[index] = &sendResult{SentMessage{write.League, message}, refusal}
	}
	return results, insertMessages(db, created)
}

// findSentMessages returns the messages that earlier attempts of sends created.
func findSentMessages(db *gorm.DB, sends []send) (map[sendKey]model.MessageDetails, error) {
	var messageIDs []uuid.UUID
	err := db.Raw(`SELECT id FROM unnest(?::uuid[], ?::uuid[], ?::uuid[]) AS sends (league_id, sender_id, client_id)
		JOIN messages USING (league_id, sender_id, client_id)`,
		database.ToColumn(sends, func(s send) uuid.UUID { return s.LeagueID }),
		database.ToColumn(sends, func(s send) uuid.UUID { return s.SenderID }),
		database.ToColumn(sends, func(s send) uuid.UUID { return s.ClientID }),
	).Scan(&messageIDs).Error
	if err != nil {
		return nil, err
	}
	messages, err := event.LoadMessages(db, messageIDs)
	return lo.MapKeys(messages, func(message model.MessageDetails, _ uuid.UUID) sendKey {
		return sendKey{message.LeagueID, message.SenderID, message.ClientID}
	}), err
}

func insertMessages(db *gorm.DB, messages []*model.Message) error {
	if len(messages) == 0 {
		return nil
	}
	return db.Exec(`INSERT INTO messages
			(deleted, hidden, id, league_id, sequence, sender_id, client_id, text, image_id, reply_to_id, mentions, created_at)
		SELECT false, false, * FROM unnest(?::uuid[], ?::uuid[], ?::bigint[], ?::uuid[], ?::uuid[],
			?::text[], ?::uuid[], ?::uuid[], ?::jsonb[], ?::timestamptz[])`,
		database.ToColumn(messages, func(m *model.Message) uuid.UUID { return m.ID }),
		database.ToColumn(messages, func(m *model.Message) uuid.UUID { return m.LeagueID }),
		database.ToColumn(messages, func(m *model.Message) int64 { return m.Sequence }),
		database.ToColumn(messages, func(m *model.Message) uuid.UUID { return m.SenderID }),
		database.ToColumn(messages, func(m *model.Message) uuid.UUID { return m.ClientID }),
		database.ToColumn(messages, func(m *model.Message) string { return m.Text }),
		database.ToColumn(messages, func(m *model.Message) *uuid.UUID { return m.ImageID }),
		database.ToColumn(messages, func(m *model.Message) *uuid.UUID { return m.ReplyToID }),
		database.ToColumn(messages, func(m *model.Message) []api.Mention { return m.Mentions }),
		database.ToColumn(messages, func(m *model.Message) time.Time { return m.CreatedAt }),
	).Error
}

// prepareMessage claims the image last, so a refused send has changed nothing.
func prepareMessage(write *event.LeagueWrite, senderID uuid.UUID, input api.MessageInput) (message model.MessageDetails, err error) {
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
		message.Image, err = claimImage(write, *input.ImageID, senderID)
	}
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
