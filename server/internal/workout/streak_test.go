package workout_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func getStreak(league apptest.League) int {
	return league.Member.GetDashboard(league).Streak
}

func TestUnmetCurrentWeekKeepsTheStreak(t *testing.T) {
	league := createLeague(t, 1)

	completeWeeks(league, 1, 1, 1, 1)

	assert.Equal(t, 4, getStreak(league))
}

func TestMetCurrentWeekExtendsTheStreak(t *testing.T) {
	league := createLeague(t, 1)
	completeWeeks(league, 1)

	league.Member.CompleteWorkouts(league, 1)

	assert.Equal(t, 2, getStreak(league))
}

func TestUnmetWeekBreaksTheStreakWhenItEnds(t *testing.T) {
	runAroundInstant(t, 1, 0, 0, func(_ *testing.T, league apptest.League, offset time.Duration) int {
		completeWeeks(league, 3)
		league.Member.CompleteWorkouts(league, 2)
		league.Server.SetTime(firstWeekEnd.Add(oneWeek + offset))
		return getStreak(league)
	})
}

func TestStandingsShowOtherMembersStreaks(t *testing.T) {
	league := createLeague(t, 1)

	completeWeeks(league, 1, 1)

	assert.Equal(t, 2, findStanding(league.Owner.GetDashboard(league).Standings, league.Member).Streak)
}

func TestWeeksInWhichNobodyOpenedTheAppBreakTheStreak(t *testing.T) {
	league := createLeague(t, 1)

	completeWeeks(league, 1, 1, 1, 0, 0, 0, 0, 1)

	statistics := getStatistics(league.Member)
	assert.Equal(t, 1, statistics.CurrentStreak)
	assert.Equal(t, 3, statistics.BestStreak)
}

func TestRaisedGoalKeepsTheStreakOfEarlierWeeks(t *testing.T) {
	league := createLeague(t, 1)
	completeWeeks(league, 1, 1)

	setGoal(league, 2)
	completeWeeks(league, 2, 2)

	assert.Equal(t, 4, getStreak(league))
}

func TestLoweredGoalDoesNotRepairAFinishedWeek(t *testing.T) {
	league := createLeague(t, 2)
	completeWeeks(league, 2, 1)

	setGoal(league, 1)

	assert.Equal(t, 0, getStreak(league))
}

// submitInLastHourOfSecondWeek leaves the member with a met first week, and a
// second week that has just ended with one selfie under review.
func submitInLastHourOfSecondWeek(league apptest.League) api.Selfie {
	completeWeeks(league, 1)
	league.Server.SetTime(firstWeekEnd.Add(oneWeek - time.Hour))
	selfie := league.CreateSelfie()
	league.Server.Clock.Advance(time.Hour)
	return selfie
}

func TestFinishedWeekWithAPendingSessionKeepsTheStreak(t *testing.T) {
	league := createLeague(t, 1)

	submitInLastHourOfSecondWeek(league)

	assert.Equal(t, 1, getStreak(league))
}

func TestAutoApprovalInTheNextWeekCompletesTheStreak(t *testing.T) {
	league := createLeague(t, 1)
	selfie := submitInLastHourOfSecondWeek(league)
	league.Member.CompleteWorkouts(league, 1)

	league.Server.SetTime(*selfie.AutoApprovesAt)

	assert.Equal(t, 3, getStreak(league))
}

func TestRejectionInTheNextWeekBreaksTheStreak(t *testing.T) {
	league := createLeague(t, 1)

	rejectSelfie(league.Owner, submitInLastHourOfSecondWeek(league), "").RequireSuccess()

	assert.Equal(t, 0, getStreak(league))
}

func TestLateUploadInTheNextWeekRestoresTheStreak(t *testing.T) {
	league := createLeague(t, 1)
	completeWeeks(league, 1)
	league.Server.SetTime(firstWeekEnd.Add(oneWeek - 15*time.Minute))
	request := createRequest(league)
	league.Server.SetTime(request.DeadlineAt.Add(time.Minute))
	league.Owner.StartSession(league)

	uploadSelfie(league, request, request.DeadlineAt).RequireSuccess()
	league.Server.Clock.Advance(oneDay)

	assert.Equal(t, 2, getStreak(league))
}

func TestWeekOfJoiningCountsWhenItIsMet(t *testing.T) {
	league := createLeague(t, 1)
	league.Server.Clock.Advance(3*oneWeek + 4*oneDay)
	league.Member = league.AddMember("Priya")

	completeWeeks(league, 1, 1)

	assert.Equal(t, 2, getStreak(league))
}

func TestRejoiningInTheNextWeekKeepsTheStreak(t *testing.T) {
	league := createLeague(t, 1)
	completeWeeks(league, 1)
	league.Member.CompleteWorkouts(league, 1)
	league.Member.Leave(league)
	league.Server.Clock.Advance(oneWeek + 4*oneDay)

	league.Member.Join(league)
	completeWeeks(league, 0, 1, 1)

	assert.Equal(t, 4, getStreak(league))
}

func TestFullWeekOutsideTheLeagueEndsTheStreakAndKeepsTheHistory(t *testing.T) {
	league := createLeague(t, 1)
	completeWeeks(league, 1, 1)
	league.Member.Leave(league)
	league.Server.Clock.Advance(3 * oneWeek)
	league.Owner.CompleteWorkouts(league, 1)

	league.Member.Join(league)

	statistics := getStatistics(league.Member)
	assert.Equal(t, 0, statistics.CurrentStreak)
	assert.Equal(t, 2, statistics.BestStreak)
	assert.Equal(t, 2, statistics.CountedWorkouts)
}

func TestAwayWeekNeitherBreaksNorExtendsTheStreak(t *testing.T) {
	league := createLeague(t, 1)
	markAway(league.Member, league, "2027-W02").RequireSuccess()

	completeWeeks(league, 1, 0, 1, 1)

	assert.Equal(t, 3, getStreak(league))
}

func TestMetAwayWeekExtendsTheStreak(t *testing.T) {
	league := createLeague(t, 1)
	markAway(league.Member, league, "2027-W02").RequireSuccess()

	completeWeeks(league, 1, 1)

	assert.Equal(t, 2, getStreak(league))
}

func TestStreakAcrossNewYear(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		year           int
		counts         []int
		expectedKey    string
		expectedStreak int
	}{
		"52-week year":                    {2027, []int{1, 1, 1, 1}, "2028-W03", 4},
		"53-week year":                    {2032, []int{1, 1, 1, 1}, "2033-W03", 4},
		"53-week year with week 53 unmet": {2032, []int{1, 0, 1, 1}, "2033-W03", 2},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t)
			// December 21 lies in the second to last ISO week of both years.
			server.SetTime(time.Date(testCase.year, time.December, 21, 9, 0, 0, 0, time.UTC))
			league := server.CreateLeague()
			setGoal(league, 1)

			completeWeeks(league, testCase.counts...)

			dashboard := league.Member.GetDashboard(league)
			assert.Equal(t, testCase.expectedKey, dashboard.Week.Key)
			assert.Equal(t, testCase.expectedStreak, dashboard.Streak)
		})
	}
}
