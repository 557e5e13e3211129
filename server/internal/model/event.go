package model

import (
	"time"

	"github.com/google/uuid"
)

// EventType names a change. Its prefix says what the event's RefID identifies;
// for "member" and "goal" that is a user, and for "reaction" a message.
type EventType string

// The values of EventType.
const (
	EventLeagueUpdated       EventType = "league.updated"
	EventMemberJoined        EventType = "member.joined"
	EventMemberLeft          EventType = "member.left"
	EventMemberRemoved       EventType = "member.removed"
	EventMemberUpdated       EventType = "member.updated"
	EventGoalMet             EventType = "goal.met"
	EventSessionStarted      EventType = "session.started"
	EventSessionUnchallenged EventType = "session.unchallenged"
	EventSessionMissed       EventType = "session.missed"
	EventRequestCreated      EventType = "request.created"
	EventRequestJoined       EventType = "request.joined"
	EventRequestReminder     EventType = "request.reminder"
	EventSelfieSubmitted     EventType = "selfie.submitted"
	EventSelfieApproved      EventType = "selfie.approved"
	EventSelfieRejected      EventType = "selfie.rejected"
	EventSelfieModerated     EventType = "selfie.moderated"
	EventCommentCreated      EventType = "comment.created"
	EventCommentDeleted      EventType = "comment.deleted"
	EventCommentModerated    EventType = "comment.moderated"
	EventMessageNew          EventType = "message.new"
	EventMessageDeleted      EventType = "message.deleted"
	EventMessageRestored     EventType = "message.restored"
	EventReactionChanged     EventType = "reaction.changed"
)

// LeagueEvent is an entry of a league's log. It holds ids and never content, so
// deleting content leaves nothing behind in the log.
type LeagueEvent struct {
	LeagueID uuid.UUID `gorm:"primaryKey"`
	Sequence int64     `gorm:"primaryKey;autoIncrement:false"`
	Type     EventType
	// ActorID is nil when a deadline or a moderator caused the event.
	ActorID   *uuid.UUID
	RefID     uuid.UUID
	CreatedAt time.Time
}
