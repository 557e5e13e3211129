package workout_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func formatMemberPath(league apptest.League, suffix string) string {
	return formatUserPath(league.Member, suffix+"?leagueId="+league.ID.String())
}

// createSecondLeague returns another league of the same two users.
func createSecondLeague(first apptest.League) apptest.League {
	league := first.Owner.CreateLeague(apptest.NewLeagueInput())
	league.Member = first.Member
	league.Member.Join(league)
	return league
}

func listUserSelfies(client *apptest.Client, path string) api.SelfiePage {
	return apptest.Decode[api.SelfiePage](client.Get(path))
}

func TestOwnStatisticsCoverAllLeagues(t *testing.T) {
	league := createLeague(t, 1)
	completeWeeks(league, 1, 1, 1, 0)
	league.Member.CompleteWorkouts(league, 1)
	completeWeeks(createSecondLeague(league), 3)

	statistics := getStatistics(league.Member)

	assert.Equal(t, 7, statistics.CountedWorkouts)
	assert.Equal(t, 1, statistics.CurrentStreak)
	assert.Equal(t, 3, statistics.BestStreak)
}

func TestMembersStatisticsCoverOneLeague(t *testing.T) {
	league := createLeague(t, 3)
	league.Member.CompleteWorkouts(league, 1)
	league.Member.CompleteWorkouts(createSecondLeague(league), 2)

	statistics := apptest.Decode[api.Statistics](league.Owner.Get(formatMemberPath(league, "/statistics")))

	assert.Equal(t, new("Jonas"), statistics.Person.DisplayName)
	assert.Equal(t, 1, statistics.CountedWorkouts)
	assert.Len(t, statistics.Leagues, 1)
}

func TestUserWithoutALeagueHasEmptyStatistics(t *testing.T) {
	t.Parallel()
	user := apptest.NewServer(t).CreateUser("Maya")

	assert.Empty(t, getStatistics(user).Leagues)
	assert.Empty(t, listUserSelfies(user, formatUserPath(user, "/selfies")).Selfies)
}

func TestSelfieRatioCountsAnsweredAndMissedRequests(t *testing.T) {
	league := createLeague(t, 3)
	createApprovedSelfie(league)
	rejectSelfie(league.Owner, league.CreateSelfie(), "").RequireSuccess()
	league.Server.SetTime(createRequest(league).DeadlineAt)
	completeWeeks(league, 1, 1)
	league.CreateSelfie()
	createRequest(league)

	statistics := getStatistics(league.Member)

	assert.Equal(t, 4, statistics.SelfiesRequested)
	assert.Equal(t, 3, statistics.SelfiesOnTime)
}

func TestChartShowsTheLast12WeeksAgainstTheirGoals(t *testing.T) {
	league := createLeague(t, 3)
	completeWeeks(league, 3, 2, 0, 0, 0, 0, 0, 0, 0, 0)
	setGoal(league, 1)
	completeWeeks(league, 1, 1)

	weeks := getStatistics(league.Member).Leagues[0].Weeks

	assert.Equal(t, []int{2, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 0}, lo.Map(weeks, func(count api.WeekCount, _ int) int { return count.Count }))
	assert.Equal(t, []int{3, 3, 3, 3, 3, 3, 3, 3, 3, 1, 1, 1}, lo.Map(weeks, func(count api.WeekCount, _ int) int { return count.Goal }))
}

func TestStatisticsStartAtTheFirstJoin(t *testing.T) {
	league := createLeague(t, 3)
	league.Server.Clock.Advance(oneWeek)
	league.Member = league.AddMember("Priya")
	league.Server.Clock.Advance(oneWeek)
	league.Member.Leave(league)
	league.Member.Join(league)

	statistics := apptest.Decode[api.Statistics](league.Owner.Get(formatMemberPath(league, "/statistics")))

	assert.WithinDuration(t, apptest.StartTime.Add(oneWeek), statistics.Since, 0)
	assert.Equal(t, "2027-W02", statistics.Leagues[0].Weeks[0].Week.Key)
}

func TestAnotherUsersProfileRequiresALeague(t *testing.T) {
	league := createLeague(t, 3)

	for _, suffix := range []string{"/statistics", "/selfies"} {
		league.Owner.Get(formatUserPath(league.Member, suffix)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestFormerMembersProfileIsNotFound(t *testing.T) {
	league := createLeague(t, 3)

	league.Member.Leave(league)

	for _, suffix := range []string{"/statistics", "/selfies"} {
		league.Owner.Get(formatMemberPath(league, suffix)).RequireNotFound()
	}
}

func TestOwnSelfiesArePagedNewestFirstAcrossLeagues(t *testing.T) {
	league := createLeague(t, 3)
	oldest, middle, newest := league.CreateSelfie(), createSecondLeague(league).CreateSelfie(), league.CreateSelfie()
	path := formatUserPath(league.Member, "/selfies?limit=2")

	firstPage := listUserSelfies(league.Member, path)
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listUserSelfies(league.Member, path+"&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.Selfie{newest, middle}, firstPage.Selfies)
	assert.Equal(t, api.SelfiePage{Selfies: []api.Selfie{oldest}}, lastPage)
}

func TestMembersSelfiesCoverOneLeague(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()
	createSecondLeague(league).CreateSelfie()

	assert.Equal(t, []uuid.UUID{selfie.ID}, listSelfieIDs(listUserSelfies(league.Owner, formatMemberPath(league, "/selfies")).Selfies))
}

func TestOwnProfileOmitsALeagueThatTheUserLeft(t *testing.T) {
	league := createLeague(t, 3)
	createApprovedSelfie(league)

	league.Member.Leave(league)

	assert.Zero(t, getStatistics(league.Member).CountedWorkouts)
	assert.Empty(t, listUserSelfies(league.Member, formatUserPath(league.Member, "/selfies")).Selfies)
}
