package notification_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func TestOutdatedNotificationsAreNotListed(t *testing.T) {
	t.Parallel()
	// Each case raises one notification for the member and returns what outdates it.
	sendMessage := func(outdate func(apptest.League, api.Message)) func(apptest.League) func() {
		return func(l apptest.League) func() {
			message := l.Owner.SendMessage(l, "Hello")
			return func() { outdate(l, message) }
		}
	}
	createComment := func(outdate func(apptest.League, api.Comment)) func(apptest.League) func() {
		return func(l apptest.League) func() {
			comment := l.Owner.CreateComment(l.CreateSelfie(), "Nice")
			return func() { outdate(l, comment) }
		}
	}
	submitSelfie := func(outdate func(apptest.League, api.Selfie)) func(apptest.League) func() {
		return func(l apptest.League) func() {
			selfie := l.Owner.SubmitSelfie(l.Member.RequestSelfie(l.Owner.StartSession(l)))
			return func() { outdate(l, selfie) }
		}
	}
	hideRows := func(l apptest.League, table string) {
		assert.NoError(t, l.Server.DB.Table(table).Where("true").Update("hidden", true).Error)
	}
	cases := map[string]func(apptest.League) func(){
		"message read":     sendMessage(func(l apptest.League, m api.Message) { l.Member.MarkRead(l, m.Sequence) }),
		"message deleted":  sendMessage(func(l apptest.League, m api.Message) { l.Owner.DeleteMessage(m).RequireSuccess() }),
		"message hidden":   sendMessage(func(l apptest.League, _ api.Message) { hideRows(l, "messages") }),
		"message reported": sendMessage(func(l apptest.League, m api.Message) { l.Member.Report(l, api.ReportTargetTypeMessage, m.ID) }),
		"sender blocked":   sendMessage(func(l apptest.League, _ api.Message) { l.Member.Block(l.Owner) }),
		"recipient left":   sendMessage(func(l apptest.League, _ api.Message) { l.Member.Leave(l) }),
		"comment deleted": createComment(func(l apptest.League, c api.Comment) {
			l.Owner.Delete(fmt.Sprintf("/comments/%s", c.ID)).RequireSuccess()
		}),
		"comment hidden":          createComment(func(l apptest.League, _ api.Comment) { hideRows(l, "comments") }),
		"commented selfie hidden": createComment(func(l apptest.League, _ api.Comment) { hideRows(l, "selfies") }),
		"comment reported":        createComment(func(l apptest.League, c api.Comment) { l.Member.Report(l, api.ReportTargetTypeComment, c.ID) }),
		"selfie reviewed": submitSelfie(func(l apptest.League, s api.Selfie) {
			l.Member.ReviewSelfie(s, api.ReviewInputDecisionApprove).RequireSuccess()
		}),
		"selfie hidden":   submitSelfie(func(l apptest.League, _ api.Selfie) { hideRows(l, "selfies") }),
		"selfie reported": submitSelfie(func(l apptest.League, s api.Selfie) { l.Member.Report(l, api.ReportTargetTypeSelfie, s.ID) }),
		"selfie erased":   submitSelfie(func(l apptest.League, _ api.Selfie) { l.Owner.DeleteAccount() }),
		"request answered": func(l apptest.League) func() {
			request := l.Owner.RequestSelfie(l.Member.StartSession(l))
			return func() { l.Member.SubmitSelfie(request) }
		},
		"selfie already requested": func(l apptest.League) func() {
			session := l.Owner.StartSession(l)
			return func() { l.Member.RequestSelfie(session) }
		},
	}
	for name, arrange := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			league := apptest.NewServer(t).CreateLeague()
			outdate := arrange(league)
			require.Len(t, league.Member.ListNotifications(), 1)

			outdate()

			assert.Empty(t, league.Member.ListNotifications())
		})
	}
}

func TestTheReminderReplacesTheRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requestSelfie()

	f.advanceClock(10 * time.Minute)
	f.waitUntilIdle()

	assert.Equal(t, []api.NotificationType{"request.reminder"}, listTypes(f.Member.ListNotifications()))
}

func TestMessagesFromBeforeJoiningAreNotListed(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.SendMessage(league, "earlier")

	assert.Empty(t, league.AddMember("Sam").ListNotifications())
}

func TestNextSinceSkipsWhatWasListed(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.SendMessage(league, "first")
	league.Server.Clock.Advance(15 * time.Minute)
	nextSince := league.Member.PollNotifications(apptest.StartTime).NextSince
	league.Owner.SendMessage(league, "second")

	assert.Equal(t, []string{"second"}, listBodies(league.Member.PollNotifications(nextSince).Notifications))
}

func TestABusyChatDoesNotHideARequest(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.RequestSelfie(league.Member.StartSession(league))
	league.InsertMessages(league.Owner.ID, 1200)

	notifications := league.Member.ListNotifications()

	require.Len(t, notifications, 100)
	assert.EqualValues(t, "request.created", notifications[0].Type)
	assert.Equal(t, "m1200", notifications[99].Body)
}

func TestPollRefusesAMalformedSince(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")

	client.Get("/me/notifications?since=yesterday").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
