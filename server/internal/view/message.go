package view

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/chat"
	"sweatproof/server/internal/model"
)

// RenderReceipt answers a send.
func RenderReceipt(sent chat.SentMessage) api.MessageReceipt {
	receipt := api.MessageReceipt{ClientID: sent.Message.ClientID}
	if sender := sent.League.GetMember(sent.Message.SenderID); isMessageVisible(sender, sent.Message) {
		receipt.Message = new(renderMessage(sender, sent.Message))
	}
	return receipt
}

// isMessageVisible is access.IsMessageVisible for a loaded message, so that live
// delivery needs no query per recipient.
func isMessageVisible(viewer access.Member, message model.MessageDetails) bool {
	return !message.Deleted && !message.Hidden &&
		!slices.Contains(viewer.BlockedIDs, message.SenderID) && !slices.Contains(message.ReporterIDs, viewer.UserID)
}

func renderMessage(viewer access.Member, message model.MessageDetails) api.Message {
	rendered := api.Message{
		ID:         message.ID,
		LeagueID:   message.LeagueID,
		Sequence:   message.Sequence,
		ClientID:   message.ClientID,
		SenderID:   message.SenderID,
		Text:       message.Text,
		ReplyToID:  message.ReplyToID,
		MentionIds: lo.UniqMap(message.Mentions, func(mention api.Mention, _ int) uuid.UUID { return mention.UserID }),
		Mentions:   renderMentions(message),
		Reactions:  renderReactions(viewer, message),
		CreatedAt:  message.CreatedAt.UTC(),
	}
	if message.Image != nil {
		rendered.ImageID, rendered.Image = &message.Image.ID, new(RenderImage(*message.Image))
	}
	if message.ReplyTo != nil {
		rendered.ReplyTo = new(renderQuote(viewer, *message.ReplyTo))
	}
	return rendered
}

func renderQuote(viewer access.Member, quoted model.MessageDetails) api.Quote {
	switch {
	case quoted.Deleted || quoted.Hidden:
		// Both reach clients as "message.deleted", so both read the same in a quote.
		return api.Quote{ID: quoted.ID, State: api.QuoteStateDeleted}
	case !isMessageVisible(viewer, quoted):
		return api.Quote{ID: quoted.ID, State: api.QuoteStateHidden}
	default:
		return api.Quote{
			ID:       quoted.ID,
			State:    api.QuoteStateVisible,
			SenderID: &quoted.SenderID,
			Text:     &quoted.Text,
			Mentions: new(renderMentions(quoted)),
			HasImage: new(quoted.ImageID != nil),
		}
	}
}

func renderMentions(message model.MessageDetails) []api.Mention {
	return lo.CoalesceSliceOrEmpty(message.Mentions)
}

func renderReactions(viewer access.Member, message model.MessageDetails) api.Reactions {
	rendered := api.Reactions{}
	for _, reaction := range message.Reactions {
		if !slices.Contains(viewer.BlockedIDs, reaction.UserID) {
			rendered[reaction.Emoji] = append(rendered[reaction.Emoji], reaction.UserID)
		}
	}
	return rendered
}
