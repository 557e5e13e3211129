package notification

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/workout"
)

// maxAge ends the relevance of a notification that has no deadline of its own.
const maxAge = 24 * time.Hour

// listRecipients decides who is notified of a subject at now, on every route.
func listRecipients(current subject, now time.Time) []uuid.UUID {
	if isOutdated(current, now) {
		return nil
	}
	actorID := lo.FromPtr(current.event.ActorID)
	return lo.FilterMap(current.league.Members, func(member access.Member, _ int) (uuid.UUID, bool) {
		return member.UserID, member.CanAct() &&
			member.UserID != actorID &&
			isConcerned(current, member) &&
			!current.league.IsBlockedPair(member.UserID, actorID) &&
			!slices.Contains(current.optedOutIDs, member.UserID)
	})
}

// findDeadline returns the time after which the recipient can no longer act, or nil.
func findDeadline(current subject) *time.Time {
	switch current.event.Type {
	case model.EventSessionStarted:
		return &current.session.RequestWindowEndsAt
	case model.EventRequestCreated, model.EventRequestReminder:
		return &current.session.Request.DeadlineAt
	default:
		return nil
	}
}

func isOutdated(current subject, now time.Time) bool {
	if !now.Before(lo.FromPtrOr(findDeadline(current), current.event.CreatedAt.Add(maxAge))) {
		return true
	}
	switch session := current.session; current.event.Type {
	case model.EventSessionStarted:
		return !session.IsActive()
	case model.EventRequestCreated:
		// The reminder replaces it.
		return session.State != api.SessionStateRequested || session.Reminded
	case model.EventRequestReminder:
		return session.State != api.SessionStateRequested
	case model.EventSelfieSubmitted:
		return session.State != api.SessionStateSubmitted
	default:
		return false
	}
}

func isConcerned(current subject, member access.Member) bool {
	switch session := current.session; current.event.Type {
	case model.EventMessageNew:
		return isAlertedByMessage(current.message, member)
	case model.EventSessionStarted:
		return !workout.HasRequested(session, member.UserID)
	case model.EventSelfieSubmitted:
		return workout.HasRequested(session, member.UserID) ||
			workout.IsReviewer(current.league, session, current.reporterIDs, member.UserID)
	default:
		return member.UserID == session.UserID
	}
}

func isAlertedByMessage(message model.MessageDetails, member access.Member) bool {
	if message.Sequence <= member.LastReadSequence {
		return false
	}
	if member.ChatAlertMode != api.ChatAlertModeMentions {
		return member.ChatAlertMode == api.ChatAlertModeAll
	}
	return lo.FromPtr(message.ReplyTo).SenderID == member.UserID ||
		slices.ContainsFunc(message.Mentions, func(mention api.Mention) bool { return mention.UserID == member.UserID })
}
