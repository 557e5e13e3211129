package event

import (
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

// LeagueWrite is a transaction's exclusive hold on one league.
type LeagueWrite struct {
	*Transaction
	League access.League
	// Now is read once, after the lock was granted.
	Now time.Time

	events    []model.LeagueEvent
	messages  Messages
	deadlines []time.Time
}

// Append adds an event that actorID caused now, and returns its sequence.
func (w *LeagueWrite) Append(eventType model.EventType, actorID, refID uuid.UUID) int64 {
	return w.AppendAt(w.Now, eventType, &actorID, refID)
}

// AppendAt is Append with an explicit time and an optional actor.
func (w *LeagueWrite) AppendAt(createdAt time.Time, eventType model.EventType, actorID *uuid.UUID, refID uuid.UUID) int64 {
	w.League.LastSequence++
	w.events = append(w.events, model.LeagueEvent{
		LeagueID:  w.League.ID,
		Sequence:  w.League.LastSequence,
		Type:      eventType,
		ActorID:   actorID,
		RefID:     refID,
		CreatedAt: createdAt,
	})
	return w.League.LastSequence
}

// AppendMessage adds the "message.new" event of a message that this transaction
// created, which spares reading the message back for delivery.
func (w *LeagueWrite) AppendMessage(message model.MessageDetails) {
	w.Append(model.EventMessageNew, message.SenderID, message.ID)
	w.messages[message.ID] = message
}

// AddDeadline asks for the league's due transitions to be applied at dueAt.
func (w *LeagueWrite) AddDeadline(dueAt time.Time) {
	w.deadlines = append(w.deadlines, dueAt)
}

// UpdateLeague stores the named fields of w.League.
func (w *LeagueWrite) UpdateLeague(fieldNames ...string) error {
	return w.DB.Select(fieldNames).Updates(&w.League.League).Error
}

// ReloadMembers must follow a change of memberships, because the members at the
// end of the transaction receive its events.
func (w *LeagueWrite) ReloadMembers() (err error) {
	w.League, err = access.LoadMembers(w.DB, w.League.League)
	return err
}

// buildCommit loads what the delivery of the appended events needs, so that a
// listener does not have to query the database.
func (w *LeagueWrite) buildCommit() (LeagueCommit, error) {
	loaded, err := LoadMessages(w.DB, lo.Without(ListMessageIDs(w.events), lo.Keys(w.messages)...))
	maps.Copy(w.messages, loaded)
	return LeagueCommit{League: w.League, Events: w.events, Messages: w.messages, Deadlines: w.deadlines}, err
}
