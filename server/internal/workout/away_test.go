package workout_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

func listAwayMarks(client *apptest.Client, league apptest.League) map[string]bool {
	return lo.SliceToMap(client.GetDashboard(league).AwayWeeks, func(mark api.AwayWeek) (string, bool) { return mark.Week.Key, mark.Away })
}

func TestDashboardListsTheMarksOfTheCurrentAndNextFourWeeks(t *testing.T) {
	league := createLeague(t, 3)

	markAway(league.Member, league, "2027-W05").RequireSuccess()

	expected := map[string]bool{"2027-W01": false, "2027-W02": false, "2027-W03": false, "2027-W04": false, "2027-W05": true}
	assert.Equal(t, expected, listAwayMarks(league.Member, league))
}

func TestLeagueSeesAnAwayMember(t *testing.T) {
	league := createLeague(t, 3)

	markAway(league.Member, league, "2027-W01").RequireSuccess()

	standings := league.Owner.GetDashboard(league).Standings
	assert.True(t, findStanding(standings, league.Member).Progress.Away)
	assert.False(t, findStanding(standings, league.Owner).Progress.Away)
}

func TestHomeShowsAnAwayWeekInItsOwnLeagueOnly(t *testing.T) {
	league := createLeague(t, 3)
	otherLeague := league.Member.CreateLeague(apptest.NewLeagueInput())

	markAway(league.Member, league, "2027-W01").RequireSuccess()

	summaries := apptest.Decode[api.Home](league.Member.Get("/leagues")).Leagues
	marks := lo.SliceToMap(summaries, func(summary api.LeagueSummary) (string, bool) {
		return summary.League.ID.String(), summary.Progress.Away
	})
	assert.Equal(t, map[string]bool{league.ID.String(): true, otherLeague.ID.String(): false}, marks)
}

func TestUnmarkRemovesOneMembersMarkOfOneWeek(t *testing.T) {
	league := createLeague(t, 3)
	markAway(league.Member, league, "2027-W01").RequireSuccess()
	markAway(league.Member, league, "2027-W02").RequireSuccess()
	markAway(league.Owner, league, "2027-W01").RequireSuccess()

	league.Member.Delete(league.FormatPath("/away-weeks/2027-W01")).RequireSuccess()

	assert.Subset(t, listAwayMarks(league.Member, league), map[string]bool{"2027-W01": false, "2027-W02": true})
	assert.True(t, listAwayMarks(league.Owner, league)["2027-W01"])
}

func TestOnlyAChangedMarkAppendsAnEvent(t *testing.T) {
	league := createLeague(t, 3)

	for _, method := range []string{http.MethodPut, http.MethodPut, http.MethodDelete, http.MethodDelete} {
		league.Member.Send(method, league.FormatPath("/away-weeks/2027-W01"), nil).RequireSuccess()
	}

	assert.Len(t, listEvents(t, league, model.EventMemberUpdated), 2)
}

func TestPastDistantAndNonexistentWeeksCannotBeMarked(t *testing.T) {
	league := createLeague(t, 3)
	league.Server.SetTime(firstWeekEnd)

	for _, weekKey := range []string{"2027-W01", "2027-W07", "2027-W99"} {
		markAway(league.Member, league, weekKey).RequireError(http.StatusConflict, api.ErrorCodeWeekNotMarkable)
	}
}

func TestPastWeekCannotBeUnmarked(t *testing.T) {
	league := createLeague(t, 3)
	markAway(league.Member, league, "2027-W01").RequireSuccess()
	league.Server.SetTime(firstWeekEnd)

	league.Member.Delete(league.FormatPath("/away-weeks/2027-W01")).RequireError(http.StatusConflict, api.ErrorCodeWeekNotMarkable)
}
