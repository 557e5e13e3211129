package notification_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// runEveryEvent raises each type of notification for the owner or the member.
func (f *fixture) runEveryEvent() {
	input := api.SessionInput{ClientID: uuid.New(), Kind: new(api.WorkoutKindRun)}
	session := apptest.Decode[api.Session](f.Member.Post(f.FormatPath("/sessions"), input))
	f.waitUntilIdle()
	request := f.Owner.RequestSelfie(session)
	f.advanceClock(10 * time.Minute)
	f.waitUntilIdle()
	selfie := f.Member.SubmitSelfie(request)
	f.waitUntilIdle()
	f.Owner.ReviewSelfie(selfie, api.ReviewInputDecisionApprove).RequireSuccess()
	f.Owner.CreateComment(selfie, "Strong finish")
	f.Owner.SendMention(f.League, f.Member.ID, "see you at six")
	f.waitUntilIdle()
	second := f.Member.StartSession(f.League)
	f.waitUntilIdle()
	request = f.Owner.RequestSelfie(second)
	f.waitUntilIdle()
	selfie = f.Member.SubmitSelfie(request)
	f.waitUntilIdle()
	f.Owner.ReviewSelfie(selfie, api.ReviewInputDecisionReject).RequireSuccess()
}

func TestEachEventHasItsChannelAndText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.runEveryEvent()

	describe := func(item api.Notification, _ int) string {
		return fmt.Sprintf("%s | %s | %s", item.Channel, item.Title, item.Body)
	}
	assert.Equal(t, []string{
		"workouts | Jonas started a run | You have 30 minutes to ask for a selfie in Dawn Patrol.",
		"workouts | Jonas sent a selfie | Take a look at their run in Dawn Patrol.",
		"workouts | Jonas started a workout | You have 30 minutes to ask for a selfie in Dawn Patrol.",
		"workouts | Jonas sent a selfie | Take a look at their workout in Dawn Patrol.",
	}, lo.Map(f.listPushed(f.Owner), describe))
	assert.ElementsMatch(t, []string{
		"selfie_checks | Maya wants proof | Send a selfie within 15 minutes so your run counts in Dawn Patrol.",
		"selfie_checks | 5 minutes left for your selfie | Send it now so your run counts in Dawn Patrol.",
		"workouts | Maya approved your selfie | Your run counts in Dawn Patrol.",
		"workouts | Maya commented on your selfie | Strong finish",
		"chat | Maya · Dawn Patrol | @Jonas see you at six",
		"selfie_checks | Maya wants proof | Send a selfie within 15 minutes so your workout counts in Dawn Patrol.",
		"workouts | Maya rejected your selfie | Your workout won’t count in Dawn Patrol.",
	}, lo.Map(f.listPushed(f.Member), describe))
}

func TestWorkoutSwitchSilencesEverythingButChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, client := range []*apptest.Client{f.Owner, f.Member} {
		client.Patch("/me", api.UserUpdate{WorkoutNotif: new(false)}).RequireSuccess()
	}

	f.runEveryEvent()

	assert.Empty(t, f.listPushed(f.Owner))
	assert.Equal(t, []api.NotificationType{"message.new"}, listTypes(f.listPushed(f.Member)))
}

func TestLinksNameTheirSubject(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	selfie := league.CreateSelfie()
	league.Owner.CreateComment(selfie, "Nice")
	request := league.Owner.RequestSelfie(league.Member.StartSession(league))
	league.Owner.StartSession(league)
	message := league.Owner.SendMessage(league, "Hello")

	urls := lo.Map(league.Member.ListNotifications(), func(item api.Notification, _ int) string { return item.URL })

	assert.Equal(t, []string{
		fmt.Sprintf("sweatproof://selfies/%s", selfie.ID),
		fmt.Sprintf("sweatproof://requests/%s", request.ID),
		fmt.Sprintf("sweatproof://leagues/%s", league.ID),
		fmt.Sprintf("sweatproof://leagues/%s/messages/%s", league.ID, message.ID),
	}, urls)
}

func TestMentionsModeAlertsOnlyForMentionsAndReplies(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Member.SetChatAlertMode(f.League, api.ChatAlertModeMentions)
	question := f.Member.SendMessage(f.League, "Who is in?")

	f.Owner.SendMessage(f.League, "plain")
	f.Owner.SendMention(f.League, f.Member.ID, "hello")
	f.Owner.SendReply(f.League, question, "Me")

	assert.ElementsMatch(t, []string{"@Jonas hello", "Me"}, listBodies(f.listPushed(f.Member)))
}

func TestMentionOffsetsCountCodePoints(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.CreateMessage(league, api.MessageInput{Text: "💪 @ at @6", Mentions: &[]api.Mention{{UserID: league.Member.ID, Offset: 2}}})

	assert.Equal(t, []string{"💪 @Jonas at @6"}, listBodies(league.Member.ListNotifications()))
}

func TestAPhotoWithoutTextIsDescribed(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.SendImage(league)

	assert.Equal(t, []string{"📷 Photo"}, listBodies(league.Member.ListNotifications()))
}

func TestALongBodyIsCutBetweenEmoji(t *testing.T) {
	t.Parallel()
	const family = "👨‍👩‍👧"
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.SendMessage(league, strings.Repeat(family, 400))

	assert.Equal(t, []string{strings.Repeat(family, 22) + "…"}, listBodies(league.Member.ListNotifications()))
}

func TestAutoApprovalNamesNoReviewer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateSelfie()

	f.advanceClock(24 * time.Hour)

	assert.Equal(t, "Your selfie was approved", lo.LastOrEmpty(f.listPushed(f.Member)).Title)
}

func TestARequestPushExpiresAtItsDeadline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	request := f.requestSelfie()

	pushes := f.listPushes(f.Member)
	require.Len(t, pushes, 1)
	assert.WithinDuration(t, request.DeadlineAt, pushes[0].ExpiresAt, 0)
}

func TestBadgeSumsTheUnreadCountsOfUnmutedLeagues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	busy, muted := f.Owner.CreateLeague(apptest.NewLeagueInput()), f.Owner.CreateLeague(apptest.NewLeagueInput())
	f.Member.Join(busy)
	f.Member.Join(muted)
	f.Member.SetChatAlertMode(muted, api.ChatAlertModeMuted)
	busy.InsertMessages(f.Owner.ID, 120)
	f.Owner.SendMessage(muted, "muted")
	blocked := f.AddMember("Sam")
	f.Member.Block(blocked)
	blocked.SendMessage(f.League, "blocked")
	f.Member.Report(f.League, api.ReportTargetTypeMessage, f.Owner.SendMessage(f.League, "reported").ID)
	f.Owner.DeleteMessage(f.Owner.SendMessage(f.League, "deleted")).RequireSuccess()
	f.waitUntilIdle()

	f.Owner.SendMessage(f.League, "counted")

	badgeCount := lo.LastOrEmpty(f.listPushes(f.Member)).BadgeCount
	assert.Equal(t, 101, badgeCount)
	assert.Equal(t, f.Member.GetUnreadCount(f.League)+f.Member.GetUnreadCount(busy), badgeCount)
}

func TestTypedTextStaysTextInANotification(t *testing.T) {
	t.Parallel()
	const typedName = `<script>"'=1+1 %s`
	const typedText = "<script>\"'=1+1\n{{.}} %s</script>"
	f := newFixture(t)
	f.Owner.Patch("/me", api.UserUpdate{DisplayName: new(typedName)}).RequireSuccess()

	f.Owner.SendMessage(f.League, typedText)

	pushed := f.listPushed(f.Member)
	require.Len(t, pushed, 1)
	assert.Equal(t, typedName+" · Dawn Patrol", pushed[0].Title)
	assert.Equal(t, typedText, pushed[0].Body)
}
