package view

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

// eventTypesHiddenByBlock are hidden from a viewer who has blocked their actor.
var eventTypesHiddenByBlock = []model.EventType{
	model.EventRequestCreated, model.EventRequestJoined,
	model.EventCommentCreated, model.EventCommentDeleted, model.EventReactionChanged,
}

// ListEvents returns up to limit events that follow afterSequence, with their current content.
func (r *Reader) ListEvents(ctx context.Context, leagueID, viewerID uuid.UUID, afterSequence int64, limit int) (api.EventPage, error) {
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.EventPage, error) {
		league, err := s.findLeague(leagueID)
		if err != nil {
			return api.EventPage{}, err
		}
		var entries []model.LeagueEvent
		err = s.db.Where("league_id = ? AND sequence > ?", leagueID, afterSequence).Order("sequence").Limit(limit).Find(&entries).Error
		if err != nil {
			return api.EventPage{}, err
		}
		messages, err := event.LoadMessages(s.db, event.ListMessageIDs(entries))
		if err != nil {
			return api.EventPage{}, err
		}
		viewer := league.GetMember(viewerID)
		page := api.EventPage{Events: make([]api.LeagueEvent, len(entries)), Sequence: league.LastSequence}
		for index, entry := range entries {
			encoded, err := json.Marshal(RenderEvent(viewer, entry, messages))
			if err != nil {
				return api.EventPage{}, err
			}
			if err := page.Events[index].UnmarshalJSON(encoded); err != nil {
				return api.EventPage{}, err
			}
		}
		return page, nil
	})
}

// GroupRecipients partitions the recipients of a commit so that RenderEvent gives
// the same result for every member of a group.
func GroupRecipients(commit event.LeagueCommit) [][]access.Member {
	var reporterIDs []uuid.UUID
	for _, message := range commit.Messages {
		reporterIDs = slices.Concat(reporterIDs, message.ReporterIDs, lo.FromPtr(message.ReplyTo).ReporterIDs)
	}
	recipients := lo.Filter(commit.League.Members, func(member access.Member, _ int) bool { return member.CanAct() })
	return lo.PartitionBy(recipients, func(member access.Member) uuid.UUID {
		isFiltered := len(member.BlockedIDs) > 0 || slices.Contains(reporterIDs, member.UserID)
		return lo.Ternary(isFiltered, member.UserID, uuid.Nil)
	})
}

// RenderEvent returns the variant of api.LeagueEvent that viewer gets for entry.
// messages must cover event.ListMessageIDs.
func RenderEvent(viewer access.Member, entry model.LeagueEvent, messages event.Messages) any {
	leagueID, sequence := entry.LeagueID, entry.Sequence
	message, hasMessage := messages[entry.RefID]
	isActorBlocked := slices.Contains(viewer.BlockedIDs, lo.FromPtr(entry.ActorID))
	switch {
	case entry.Type == model.EventMessageDeleted:
		// Every member is told, because any cache may hold the message or a quote of it.
		return api.MessageDeletedEvent{Type: api.MessageDeletedEventTypeMessageDeleted, LeagueID: leagueID, Sequence: sequence, MessageID: entry.RefID}
	case hasMessage && !isMessageVisible(viewer, message), isActorBlocked && slices.Contains(eventTypesHiddenByBlock, entry.Type):
		return api.HiddenEvent{Type: api.HiddenEventTypeEventHidden, LeagueID: leagueID, Sequence: sequence}
	case entry.Type == model.EventReactionChanged:
		return api.ReactionEvent{
			Type:      api.ReactionEventTypeReactionChanged,
			LeagueID:  leagueID,
			Sequence:  sequence,
			MessageID: entry.RefID,
			Reactions: renderReactions(viewer, message),
		}
	case hasMessage:
		return api.MessageEvent{Type: api.MessageEventType(entry.Type), LeagueID: leagueID, Sequence: sequence, Message: renderMessage(viewer, message)}
	default:
		return api.ChangeEvent{Type: api.ChangeEventType(entry.Type), LeagueID: leagueID, Sequence: sequence, RefID: entry.RefID}
	}
}
