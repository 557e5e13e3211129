package league_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func TestCreatorOwnsTheLeagueAndGetsItsInvite(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateUser("Maya").CreateLeague(apptest.NewLeagueInput())

	assert.Equal(t, api.RoleOwner, league.Role)
	assert.Equal(t, "https://sweatproof.test/invite/"+*league.InviteCode, *league.InviteURL)
	assert.WithinDuration(t, apptest.StartTime.AddDate(0, 0, 7), *league.InviteExpiresAt, 0)
}

func TestOnlyTheOwnerSeesTheCode(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	for _, path := range []string{"/leagues", league.FormatPath(""), league.FormatPath("/events?after=0")} {
		assert.NotContains(t, string(league.Member.Get(path).Body), *league.InviteCode)
	}
}

func TestLeagueInputIsAcceptedUpToItsLimits(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")

	for _, input := range []api.LeagueInput{
		{Name: "A", WeeklyGoal: 1, WeekStartDay: 0, Timezone: "UTC"},
		{Name: strings.Repeat("🏋", 40), WeeklyGoal: 7, WeekStartDay: 6, Timezone: "America/Santiago", AllowExtra: true},
	} {
		created := client.CreateLeague(input)

		assert.Equal(t, input, api.LeagueInput{
			Name: created.Name, WeeklyGoal: created.WeeklyGoal, WeekStartDay: created.WeekStartDay, Timezone: created.Timezone, AllowExtra: created.AllowExtra,
		})
	}
}

func TestLeagueInputPastItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")

	for _, invalid := range []lo.Entry[string, any]{
		{Key: "name", Value: " "}, {Key: "name", Value: strings.Repeat("a", 41)}, {Key: "name", Value: "a\x00"},
		{Key: "weeklyGoal", Value: 0}, {Key: "weeklyGoal", Value: 8},
		{Key: "weekStartDay", Value: -1}, {Key: "weekStartDay", Value: 7},
		{Key: "timezone", Value: "Mars/Olympus"}, {Key: "timezone", Value: "Local"},
	} {
		input := map[string]any{"name": "A", "weeklyGoal": 3, "allowExtra": false, "weekStartDay": 1, "timezone": "UTC"}
		input[invalid.Key] = invalid.Value

		response := client.Post("/leagues", input)

		assert.Equal(t, http.StatusBadRequest, response.Status, invalid)
		assert.Contains(t, string(response.Body), invalid.Key)
	}
}

func TestLeagueNeedsACompleteProfile(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	client := league.Server.SignIn("unnamed")

	client.Post("/leagues", apptest.NewLeagueInput()).RequireError(http.StatusConflict, api.ErrorCodeProfileIncomplete)
	postJoin(client, *league.InviteCode).RequireError(http.StatusConflict, api.ErrorCodeProfileIncomplete)
}

func TestUserIsInAtMost50Leagues(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	client := league.Server.CreateUser("Noor")

	responses := apptest.SendConcurrently(51, func(int) apptest.Response { return client.Post("/leagues", apptest.NewLeagueInput()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 50, http.StatusConflict: 1}, apptest.CountStatuses(responses))
	postJoin(client, *league.InviteCode).RequireError(http.StatusConflict, api.ErrorCodeLeagueLimitReached)
}

func TestUpdateChangesOnlyThePresentSettings(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	expected := league.Owner.GetDashboard(league).League
	expected.Name = "Night Shift"

	updated := apptest.Decode[api.League](league.Owner.Patch(league.FormatPath(""), api.LeagueUpdate{Name: new(" Night Shift ")}))

	assert.Equal(t, expected, updated)
}

func TestTimeZoneAndWeekStartCannotChange(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	for _, update := range []map[string]any{{"timezone": "Asia/Tokyo"}, {"weekStartDay": 0}} {
		league.Owner.Patch(league.FormatPath(""), update).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestChatAlertModeBelongsToOneMember(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Member.Patch(league.FormatPath("/membership"), api.MembershipUpdate{ChatAlertMode: "muted"}).RequireSuccess()

	assert.Equal(t, api.ChatAlertModeMuted, league.Member.GetDashboard(league).League.ChatAlertMode)
	assert.Equal(t, api.ChatAlertModeAll, league.Owner.GetDashboard(league).League.ChatAlertMode)
}
