package workout_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func listNames(results api.WeekResults) []string {
	return lo.Map(results.Standings, func(standing api.Standing, _ int) string { return *standing.Member.DisplayName })
}

func TestWeekBeforeTheCheckpointKeepsItsResults(t *testing.T) {
	league := createLeague(t, 3)
	markAway(league.Member, league, "2027-W01").RequireSuccess()
	completeWeeks(league, 2, 1, 1, 1)

	results := getWeek(league.Member, league, "2027-W01")

	assert.Equal(t, api.Progress{Count: 2, Goal: 3, Away: true}, results.Progress)
	assert.Len(t, results.Days[0].Sessions, 2)
}

func TestStandingsRankByTheWeeksCount(t *testing.T) {
	league := createLeague(t, 3)
	completeWeeks(league, 1)
	league.Owner.CompleteWorkouts(league, 1)

	assert.Equal(t, []string{"Jonas", "Maya"}, listNames(getWeek(league.Owner, league, "2027-W01")))
	assert.Equal(t, []string{"Maya", "Jonas"}, listNames(getWeek(league.Owner, league, "2027-W02")))
}

func TestStandingsListAMemberFromTheWeekOfJoining(t *testing.T) {
	league := createLeague(t, 3)
	league.Server.Clock.Advance(oneWeek + 3*oneDay)
	league.AddMember("Priya")
	league.Server.Clock.Advance(oneWeek)

	assert.NotContains(t, listNames(getWeek(league.Owner, league, "2027-W01")), "Priya")
	assert.Contains(t, listNames(getWeek(league.Owner, league, "2027-W02")), "Priya")
}

func TestReturningMemberReappearsInPastStandings(t *testing.T) {
	league := createLeague(t, 3)
	completeWeeks(league, 2)
	league.Member.Leave(league)
	require.Equal(t, []string{"Maya"}, listNames(getWeek(league.Owner, league, "2027-W01")))

	league.Member.Join(league)

	assert.Equal(t, 2, findStanding(getWeek(league.Owner, league, "2027-W01").Standings, league.Member).Progress.Count)
}

func TestWeeksLinkFromTheLeaguesFirstToTheCurrentOne(t *testing.T) {
	league := createLeague(t, 3)
	league.Server.SetTime(firstWeekEnd)

	first, current := getWeek(league.Owner, league, "2027-W01").Week, getWeek(league.Owner, league, "2027-W02").Week

	assert.Equal(t, []*string{nil, &current.Key}, []*string{first.PreviousKey, first.NextKey})
	assert.Equal(t, []*string{&first.Key, nil}, []*string{current.PreviousKey, current.NextKey})
}

func TestWeekOutsideTheLeaguesLifetimeIsNotFound(t *testing.T) {
	league := createLeague(t, 3)

	for _, weekKey := range []string{"2026-W53", "2027-W02", "2027-W99", "0000-W01", "9999-W52"} {
		league.Owner.Get(league.FormatPath("/weeks/" + weekKey)).RequireNotFound()
	}
}

func TestRecapSumsUpThePreviousWeek(t *testing.T) {
	league := createLeague(t, 2)
	approved := createApprovedSelfie(league)
	rejectSelfie(league.Owner, league.CreateSelfie(), "").RequireSuccess()
	league.Member.CompleteWorkouts(league, 1)
	league.Owner.CompleteWorkouts(league, 1)
	league.Server.SetTime(firstWeekEnd)
	createApprovedSelfie(league)

	recap := league.Owner.GetDashboard(league).Recap

	assert.Equal(t, "2027-W01", recap.Week.Key)
	assert.Equal(t, 3, recap.TotalCount)
	assert.Equal(t, []api.Person{approved.Session.Member}, recap.GoalMetMembers)
	assert.Equal(t, []uuid.UUID{approved.ID}, listSelfieIDs(recap.Selfies))
}

func TestRecapEndsAfterTwoDays(t *testing.T) {
	runAroundInstant(t, true, false, false, func(_ *testing.T, league apptest.League, offset time.Duration) bool {
		league.Server.SetTime(firstWeekEnd.Add(2*oneDay + offset))
		return league.Owner.GetDashboard(league).Recap != nil
	})
}

func TestLeaguesFirstWeekHasNoRecap(t *testing.T) {
	league := createLeague(t, 3)

	assert.Nil(t, league.Owner.GetDashboard(league).Recap)
}
