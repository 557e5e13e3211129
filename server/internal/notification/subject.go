// Package notification turns the leagues' event logs into notifications and
// delivers them by push, by socket and by poll.
//
// Nothing is stored but ids. Text and recipients are derived from the current
// state each time, so a late delivery respects what has changed since the event.
package notification

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/workout"
)

// workoutEventTypes is also the condition of the index league_events_workout_notifications.
var workoutEventTypes = []model.EventType{
	model.EventSessionStarted, model.EventRequestCreated, model.EventRequestReminder,
	model.EventSelfieSubmitted, model.EventSelfieApproved, model.EventSelfieRejected, model.EventCommentCreated,
}

func isWorkoutEvent(entry model.LeagueEvent) bool {
	return slices.Contains(workoutEventTypes, entry.Type)
}

func isChatEvent(entry model.LeagueEvent) bool {
	return entry.Type == model.EventMessageNew
}

// subject is an event with the current state of what it refers to.
type subject struct {
	event  model.LeagueEvent
	league access.League
	// message is set for a chat event, and session for a workout event.
	message model.MessageDetails
	session model.Session
	comment model.Comment
	// reporterIDs are the members who reported the content of a workout event.
	reporterIDs []uuid.UUID
	// optedOutIDs are the members who reported the content or, for a workout
	// event, turned workout notifications off.
	optedOutIDs []uuid.UUID
}

// addressed is a notification with the users who should see it now.
type addressed struct {
	notification api.Notification
	recipientIDs []uuid.UUID
}

// addressEvents returns, in the order of events, the notifications that have a
// recipient at now. Its query count does not depend on the number of events.
func addressEvents(db *gorm.DB, leagues []access.League, events []model.LeagueEvent, now time.Time) ([]addressed, error) {
	messages, err := event.LoadMessages(db, listRefIDs(events, isChatEvent))
	if err != nil {
		return nil, err
	}
	workouts, err := loadWorkoutState(db, leagues, listRefIDs(events, isWorkoutEvent))
	if err != nil {
		return nil, err
	}
	leaguesByID := lo.KeyBy(leagues, func(league access.League) uuid.UUID { return league.ID })

	var notifications []addressed
	for _, entry := range events {
		current := subject{event: entry, league: leaguesByID[entry.LeagueID]}
		var exists bool
		if isChatEvent(entry) {
			current.message, exists = messages[entry.RefID]
			exists = exists && !current.message.Deleted && !current.message.Hidden
			current.optedOutIDs = current.message.ReporterIDs
		} else if isWorkoutEvent(entry) {
			exists = workouts.completeSubject(&current)
		}
		if !exists {
			continue
		}
		if recipientIDs := listRecipients(current, now); len(recipientIDs) > 0 {
			notifications = append(notifications, addressed{renderNotification(current, now), recipientIDs})
		}
	}
	return notifications, nil
}

func listRefIDs(events []model.LeagueEvent, matches func(model.LeagueEvent) bool) []uuid.UUID {
	return lo.FilterMap(events, func(entry model.LeagueEvent, _ int) (uuid.UUID, bool) { return entry.RefID, matches(entry) })
}

type workoutState struct {
	// sessions is keyed by the id of the session, of its request and of its selfie.
	sessions        map[uuid.UUID]model.Session
	comments        map[uuid.UUID]model.Comment
	reports         []report
	disabledUserIDs []uuid.UUID
}

type report struct {
	ReporterID uuid.UUID
	TargetID   uuid.UUID
}

func loadWorkoutState(db *gorm.DB, leagues []access.League, refIDs []uuid.UUID) (workoutState, error) {
	state := workoutState{sessions: map[uuid.UUID]model.Session{}}
	if len(refIDs) == 0 {
		return state, nil
	}
	var comments []model.Comment
	if err := db.Find(&comments, "NOT deleted AND NOT hidden AND id = ANY (?)", database.ToArray(refIDs)).Error; err != nil {
		return state, err
	}
	state.comments = lo.KeyBy(comments, func(comment model.Comment) uuid.UUID { return comment.ID })
	for _, comment := range comments {
		refIDs = append(refIDs, comment.SelfieID)
	}
	ids := database.ToArray(refIDs)

	var sessions []model.Session
	err := workout.QuerySessions(db).Where(`sessions.id IN (
		SELECT id FROM sessions WHERE id = ANY (?)
		UNION SELECT session_id FROM selfie_requests WHERE id = ANY (?)
		UNION SELECT session_id FROM selfies WHERE NOT hidden AND id = ANY (?))`, ids, ids, ids).Find(&sessions).Error
	if err != nil {
		return state, err
	}
	for _, session := range sessions {
		state.sessions[session.ID] = session
		if session.Request != nil {
			state.sessions[session.Request.ID] = session
		}
		if session.Selfie != nil && !session.Selfie.Hidden {
			state.sessions[session.Selfie.ID] = session
		}
	}

	leagueIDs := database.ToArray(lo.Map(leagues, func(league access.League, _ int) uuid.UUID { return league.ID }))
	if err := db.Find(&state.reports, "league_id = ANY (?) AND target_id = ANY (?)", leagueIDs, ids).Error; err != nil {
		return state, err
	}
	err = db.Table("memberships").Joins("JOIN users ON users.id = user_id").
		Where("NOT workout_notif AND league_id = ANY (?)", leagueIDs).Pluck("user_id", &state.disabledUserIDs).Error
	return state, err
}

// completeSubject returns false if what the event refers to is deleted or hidden.
func (w workoutState) completeSubject(current *subject) (exists bool) {
	sessionKey := current.event.RefID
	if current.event.Type == model.EventCommentCreated {
		current.comment = w.comments[current.event.RefID]
		sessionKey = current.comment.SelfieID
	}
	current.session, exists = w.sessions[sessionKey]
	for _, report := range w.reports {
		if report.TargetID == current.event.RefID || report.TargetID == sessionKey {
			current.reporterIDs = append(current.reporterIDs, report.ReporterID)
		}
	}
	current.optedOutIDs = slices.Concat(w.disabledUserIDs, current.reporterIDs)
	return exists
}
