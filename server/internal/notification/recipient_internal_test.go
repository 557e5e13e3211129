package notification

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

var (
	eventTime                         = time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)
	actorID, recipientID, bystanderID = uuid.New(), uuid.New(), uuid.New()
)

// newSubject returns an event of actorID in a league of three members with default settings.
func newSubject(eventType model.EventType) subject {
	current := subject{event: model.LeagueEvent{Type: eventType, ActorID: &actorID, CreatedAt: eventTime}}
	for _, userID := range []uuid.UUID{recipientID, actorID, bystanderID} {
		current.league.Members = append(current.league.Members, access.Member{
			Membership: model.Membership{UserID: userID, Status: model.MembershipActive, ChatAlertMode: api.ChatAlertModeAll},
		})
	}
	return current
}

func newWorkoutSubject(eventType model.EventType, state api.SessionState, authorID uuid.UUID, requesterIDs ...uuid.UUID) subject {
	current := newSubject(eventType)
	current.session = model.Session{UserID: authorID, State: state, RequestWindowEndsAt: eventTime.Add(30 * time.Minute)}
	if len(requesterIDs) > 0 {
		current.session.Request = &model.SelfieRequest{RequesterIDs: requesterIDs, DeadlineAt: eventTime.Add(15 * time.Minute)}
	}
	return current
}

func newChatSubject(repliedToID *uuid.UUID, mentions ...api.Mention) subject {
	current := newSubject(model.EventMessageNew)
	current.message = model.MessageDetails{Message: model.Message{Sequence: 1, Mentions: mentions}}
	if repliedToID != nil {
		current.message.ReplyTo = &model.MessageDetails{Message: model.Message{SenderID: *repliedToID}}
	}
	return current
}

func removeActor(current subject) subject {
	current.event.ActorID = nil
	return current
}

var (
	workoutSubjects = map[string]subject{
		"start":         newWorkoutSubject(model.EventSessionStarted, api.SessionStateOpen, actorID),
		"request":       newWorkoutSubject(model.EventRequestCreated, api.SessionStateRequested, recipientID, actorID),
		"reminder":      removeActor(newWorkoutSubject(model.EventRequestReminder, api.SessionStateRequested, recipientID, actorID)),
		"submission":    newWorkoutSubject(model.EventSelfieSubmitted, api.SessionStateSubmitted, actorID, recipientID),
		"approval":      newWorkoutSubject(model.EventSelfieApproved, api.SessionStateApproved, recipientID, actorID),
		"auto-approval": removeActor(newWorkoutSubject(model.EventSelfieApproved, api.SessionStateApproved, recipientID, actorID)),
		"rejection":     newWorkoutSubject(model.EventSelfieRejected, api.SessionStateRejected, recipientID, actorID),
		"comment":       newWorkoutSubject(model.EventCommentCreated, api.SessionStateApproved, recipientID, actorID),
	}
	chatSubjects = map[string]subject{
		"message":          newChatSubject(nil),
		"mention":          newChatSubject(nil, api.Mention{UserID: recipientID}),
		"reply":            newChatSubject(&recipientID),
		"mention of other": newChatSubject(nil, api.Mention{UserID: bystanderID}),
		"reply to other":   newChatSubject(&bystanderID),
	}
	workoutNames = lo.Keys(workoutSubjects)
	chatNames    = lo.Keys(chatSubjects)
	allSubjects  = lo.Assign(workoutSubjects, chatSubjects)
	allNames     = lo.Keys(allSubjects)
)

func TestEachEventAgainstEachStateOfTheRecipient(t *testing.T) {
	t.Parallel()
	withoutActor := []string{"reminder", "auto-approval"}
	cases := map[string]struct {
		change        func(recipient, actor *access.Member)
		expectedNames []string
	}{
		"defaults":       {func(_, _ *access.Member) {}, allNames},
		"mentions only":  {func(r, _ *access.Member) { r.ChatAlertMode = api.ChatAlertModeMentions }, slices.Concat(workoutNames, []string{"mention", "reply"})},
		"muted":          {func(r, _ *access.Member) { r.ChatAlertMode = api.ChatAlertModeMuted }, workoutNames},
		"has read":       {func(r, _ *access.Member) { r.LastReadSequence = 1 }, workoutNames},
		"blocks actor":   {func(r, _ *access.Member) { r.BlockedIDs = model.IDList{actorID} }, withoutActor},
		"is blocked":     {func(_, a *access.Member) { a.BlockedIDs = model.IDList{recipientID} }, withoutActor},
		"blocks another": {func(r, _ *access.Member) { r.BlockedIDs = model.IDList{bystanderID} }, allNames},
		"left":           {func(r, _ *access.Member) { r.Status = model.MembershipLeft }, nil},
		"removed":        {func(r, _ *access.Member) { r.Status = model.MembershipRemoved }, nil},
		"suspended":      {func(r, _ *access.Member) { r.Suspended = true }, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			notifiedNames := lo.Filter(allNames, func(subjectName string, _ int) bool {
				current := allSubjects[subjectName]
				current.league.Members = slices.Clone(current.league.Members)
				testCase.change(&current.league.Members[0], &current.league.Members[1])
				return slices.Contains(listRecipients(current, eventTime), recipientID)
			})

			assert.ElementsMatch(t, testCase.expectedNames, notifiedNames)
		})
	}
}

func listNotifyingNames(userID uuid.UUID, now time.Time) []string {
	return lo.Filter(allNames, func(name string, _ int) bool {
		return slices.Contains(listRecipients(allSubjects[name], now), userID)
	})
}

func TestTheActorIsNeverNotified(t *testing.T) {
	t.Parallel()
	assert.Empty(t, listNotifyingNames(actorID, eventTime))
}

func TestABystanderIsNotifiedOnlyOfStartsAndChat(t *testing.T) {
	t.Parallel()
	assert.ElementsMatch(t, slices.Concat(chatNames, []string{"start"}), listNotifyingNames(bystanderID, eventTime))
}

func TestEachEventExpires(t *testing.T) {
	t.Parallel()
	for age, expectedNames := range map[time.Duration][]string{
		15*time.Minute - time.Second: allNames,
		15 * time.Minute:             lo.Without(allNames, "request", "reminder"),
		30 * time.Minute:             lo.Without(allNames, "request", "reminder", "start"),
		24 * time.Hour:               nil,
	} {
		assert.ElementsMatch(t, expectedNames, listNotifyingNames(recipientID, eventTime.Add(age)), "age %s", age)
	}
}

func TestASubmissionNotifiesEveryRequester(t *testing.T) {
	t.Parallel()
	current := newWorkoutSubject(model.EventSelfieSubmitted, api.SessionStateSubmitted, actorID, recipientID, bystanderID)

	assert.Equal(t, []uuid.UUID{recipientID, bystanderID}, listRecipients(current, eventTime))
}

func TestASubmissionNotifiesOtherReviewersOnceTheRequesterHasLeft(t *testing.T) {
	t.Parallel()
	current := newWorkoutSubject(model.EventSelfieSubmitted, api.SessionStateSubmitted, actorID, recipientID)
	current.league.Members[0].Status = model.MembershipLeft

	assert.Equal(t, []uuid.UUID{bystanderID}, listRecipients(current, eventTime))
}
