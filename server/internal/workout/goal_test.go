package workout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

func TestApprovedAndUnchallengedSessionsCount(t *testing.T) {
	league := createLeague(t, 3)
	createApprovedSelfie(league)
	league.Member.CompleteWorkouts(league, 1)

	assert.Equal(t, api.Progress{Count: 2, Goal: 3}, league.Member.GetDashboard(league).Progress)
}

func TestMissedAndRejectedSessionsDoNotCount(t *testing.T) {
	league := createLeague(t, 3)
	rejectSelfie(league.Owner, league.CreateSelfie(), "").RequireSuccess()
	league.Server.SetTime(createRequest(league).DeadlineAt)

	assert.Equal(t, api.Progress{Goal: 3}, league.Member.GetDashboard(league).Progress)
}

func TestSubmittedAndOpenSessionsArePending(t *testing.T) {
	league := createLeague(t, 3)
	league.CreateSelfie()
	league.Member.StartSession(league)

	assert.Equal(t, api.Progress{PendingCount: 2, Goal: 3}, league.Member.GetDashboard(league).Progress)
}

func TestMetGoalBlocksAStartWithoutExtras(t *testing.T) {
	league := createLeague(t, 1)
	league.Member.CompleteWorkouts(league, 1)

	postSession(league.Member, league).RequireError(http.StatusConflict, api.ErrorCodeGoalMet)

	assert.Equal(t, new(api.StartBlockedReasonGoalMet), league.Member.GetDashboard(league).StartBlockedReason)
}

func TestExtraAppearsAsPendingWhenItStarts(t *testing.T) {
	league := createLeague(t, 1)
	league.Member.CompleteWorkouts(league, 1)
	allowExtras(league)

	assert.True(t, league.Member.StartSession(league).IsExtra)

	expected := api.Progress{Count: 1, Goal: 1, GoalMet: true, PendingCount: 1, ExtraCount: 1, ExtraPending: true}
	assert.Equal(t, expected, league.Member.GetDashboard(league).Progress)
}

func TestMissedExtraDisappears(t *testing.T) {
	league := createLeague(t, 1)
	allowExtras(league)
	league.Member.CompleteWorkouts(league, 1)

	league.Server.SetTime(createRequest(league).DeadlineAt)

	assert.Equal(t, api.Progress{Count: 1, Goal: 1, GoalMet: true}, league.Member.GetDashboard(league).Progress)
}

func TestSessionStartedBelowTheGoalCountsAfterAnotherMeetsIt(t *testing.T) {
	league := createLeague(t, 1)
	selfie := league.CreateSelfie()
	session := league.Member.StartSession(league)

	league.Owner.ReviewSelfie(selfie, api.ReviewInputDecisionApprove).RequireSuccess()
	league.Server.SetTime(session.RequestWindowEndsAt)

	assert.Equal(t, api.Progress{Count: 2, Goal: 1, GoalMet: true, ExtraCount: 1}, league.Member.GetDashboard(league).Progress)
}

func TestRaisedGoalAppliesToTheCurrentWeek(t *testing.T) {
	league := createLeague(t, 1)
	league.Member.CompleteWorkouts(league, 1)

	setGoal(league, 2)

	dashboard := league.Member.GetDashboard(league)
	assert.Equal(t, api.Progress{Count: 1, Goal: 2}, dashboard.Progress)
	assert.True(t, dashboard.CanStart)
}

func TestFinishedWeeksKeepTheirGoal(t *testing.T) {
	league := createLeague(t, 2)
	league.Server.Clock.Advance(2 * oneWeek)

	setGoal(league, 5)

	goals := lo.Map([]string{"2027-W01", "2027-W02", "2027-W03"}, func(weekKey string, _ int) int {
		return getWeek(league.Member, league, weekKey).Progress.Goal
	})
	assert.Equal(t, []int{2, 2, 5}, goals)
}

func TestLoweredGoalAnnouncesTheMembersWhoMeetIt(t *testing.T) {
	league := createLeague(t, 3)
	league.Member.CompleteWorkouts(league, 1)

	setGoal(league, 1)

	assert.Len(t, listEvents(t, league, model.EventGoalMet), 1)
}

func TestMetGoalIsAnnouncedOncePerMemberAndWeek(t *testing.T) {
	league := createLeague(t, 1)
	allowExtras(league)
	league.Member.CompleteWorkouts(league, 2)
	setGoal(league, 3)
	league.Member.CompleteWorkouts(league, 1)

	league.Server.RunDueWork()

	assert.Len(t, listEvents(t, league, model.EventGoalMet), 1)
}

func TestAutoApprovalCountsInTheWeekOfTheStart(t *testing.T) {
	league := createLeague(t, 3)
	league.Server.SetTime(firstWeekEnd.Add(-time.Hour))

	league.Server.SetTime(*league.CreateSelfie().AutoApprovesAt)

	assert.Equal(t, 1, getWeek(league.Member, league, "2027-W01").Progress.Count)
	assert.Equal(t, 0, league.Member.GetDashboard(league).Progress.Count)
}

func TestWeekAndDaysFollowTheLeaguesZoneAndStartDay(t *testing.T) {
	t.Parallel()
	// The start time, Monday 09:00 UTC, is Sunday 23:00 in Honolulu.
	owner := apptest.NewServer(t).CreateUser("Maya")
	league := owner.CreateLeague(api.LeagueInput{Name: "Islanders", WeeklyGoal: 3, WeekStartDay: 6, Timezone: "Pacific/Honolulu"})
	owner.StartSession(league)

	dashboard := owner.GetDashboard(league)

	assert.WithinDuration(t, time.Date(2027, time.January, 2, 10, 0, 0, 0, time.UTC), dashboard.Week.StartsAt, 0)
	assert.Equal(t, 6, dashboard.DaysLeft)
	assert.True(t, dashboard.Days[1].IsToday)
	assert.Len(t, dashboard.Days[1].Sessions, 1)
}

func TestZoneAndStartDayCannotBeChanged(t *testing.T) {
	league := createLeague(t, 3)

	for field, value := range map[string]any{"timezone": "Asia/Tokyo", "weekStartDay": 0} {
		league.Owner.Patch(league.FormatPath(""), map[string]any{field: value}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}
