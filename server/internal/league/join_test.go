package league_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func postJoin(client *apptest.Client, code string) apptest.Response {
	return client.Post("/leagues/join", api.InviteInput{Code: code})
}

func postPreview(client *apptest.Client, code string) apptest.Response {
	return client.Post("/leagues/join-preview", api.InviteInput{Code: code})
}

// requireRefusal checks that the preview fails as the join does.
func requireRefusal(client *apptest.Client, code string, expectedStatus int, expectedCode api.ErrorCode) {
	postPreview(client, code).RequireError(expectedStatus, expectedCode)
	postJoin(client, code).RequireError(expectedStatus, expectedCode)
}

func failLookups(client *apptest.Client, count int) {
	for range count {
		postPreview(client, "000000").RequireError(http.StatusNotFound, api.ErrorCodeInviteInvalid)
	}
}

func TestPreviewDescribesTheLeagueWithoutJoining(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	client := league.Server.CreateUser("Noor")

	preview := apptest.Decode[api.InvitePreview](postPreview(client, *league.InviteURL))

	assert.Equal(t, api.InvitePreview{Code: *league.InviteCode, Name: "Dawn Patrol", WeeklyGoal: 3, MemberCount: 2}, preview)
	client.Get(league.FormatPath("")).RequireNotFound()
}

func TestCurrentMemberIsTakenToTheLeague(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Server.SetTime(*league.InviteExpiresAt)
	sequence := league.Owner.GetDashboard(league).Sequence

	assert.Equal(t, &league.ID, apptest.Decode[api.InvitePreview](postPreview(league.Member, *league.InviteCode)).LeagueID)
	assert.Equal(t, league.ID, apptest.Decode[api.League](postJoin(league.Member, *league.InviteCode)).ID)
	assert.Empty(t, league.Owner.ListEvents(league, sequence))
}

func TestCodeExpiresAfter7Days(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Server.SetTime(league.InviteExpiresAt.Add(-time.Microsecond))
	postJoin(league.Server.CreateUser("Noor"), *league.InviteCode).RequireSuccess()
	league.Server.SetTime(*league.InviteExpiresAt)
	requireRefusal(league.Server.CreateUser("Priya"), *league.InviteCode, http.StatusConflict, api.ErrorCodeInviteExpired)
}

func TestRegenerationRevokesThePreviousCode(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	client := league.Server.CreateUser("Noor")

	updated := apptest.Decode[api.League](league.Owner.Post(league.FormatPath("/invite"), nil))

	requireRefusal(client, *league.InviteCode, http.StatusNotFound, api.ErrorCodeInviteInvalid)
	postJoin(client, *updated.InviteCode).RequireSuccess()
}

func TestJoinThatWaitsBehindARegenerationIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	client := league.Server.CreateUser("Noor")

	responses := league.Server.SendInLockOrder(league.ID,
		func() apptest.Response { return league.Owner.Post(league.FormatPath("/invite"), nil) },
		func() apptest.Response { return postJoin(client, *league.InviteCode) })

	responses[1].RequireError(http.StatusNotFound, api.ErrorCodeInviteInvalid)
}

func TestJoinThatWaitsBehindTheLastMembersLeavingIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateUser("Maya").CreateLeague(apptest.NewLeagueInput())
	client := league.Server.CreateUser("Noor")

	responses := league.Server.SendInLockOrder(league.ID,
		func() apptest.Response { return league.Owner.Post(league.FormatPath("/leave"), nil) },
		func() apptest.Response { return postJoin(client, *league.InviteCode) })

	responses[1].RequireError(http.StatusNotFound, api.ErrorCodeInviteInvalid)
}

func TestConcurrentJoinsNeverExceedTheMemberLimit(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	clients := lo.Times(25, func(int) *apptest.Client { return league.Server.CreateUser("Noor") })

	responses := apptest.SendConcurrently(len(clients), func(index int) apptest.Response { return postJoin(clients[index], *league.InviteCode) })

	assert.Equal(t, map[int]int{http.StatusOK: 18, http.StatusConflict: 7}, apptest.CountStatuses(responses))
	assert.Equal(t, 20, league.Owner.GetDashboard(league).League.MemberCount)
}

func TestFullLeagueAdmitsAgainAfterAMemberLeaves(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	lo.Times(18, func(int) *apptest.Client { return league.AddMember("Noor") })
	client := league.Server.CreateUser("Priya")
	requireRefusal(client, *league.InviteCode, http.StatusConflict, api.ErrorCodeLeagueFull)

	league.Member.Leave(league)

	postJoin(client, *league.InviteCode).RequireSuccess()
}

func TestTenFailedLookupsBlockAUserForTenMinutes(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	client := league.Server.CreateUser("Noor")
	failLookups(client, 10)

	league.Server.Clock.Advance(10*time.Minute - time.Second)
	response := postJoin(client, *league.InviteCode)
	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
	league.Server.Clock.Advance(time.Second)
	postJoin(client, *league.InviteCode).RequireSuccess()
}

func TestConcurrentGuessesStayWithinTheUsersLimit(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Noor")

	responses := apptest.SendConcurrently(20, func(int) apptest.Response { return postPreview(client, "000000") })

	assert.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 10}, apptest.CountStatuses(responses))
}

func TestConcurrentGuessesStayWithinTheAddressLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	clients := lo.Times(20, func(index int) *apptest.Client { return server.SignIn(strconv.Itoa(index)) })
	for index := range 99 {
		failLookups(clients[index%len(clients)], 1)
	}

	responses := apptest.SendConcurrently(len(clients), func(index int) apptest.Response { return postPreview(clients[index], "000000") })

	assert.Equal(t, map[int]int{http.StatusNotFound: 1, http.StatusTooManyRequests: 19}, apptest.CountStatuses(responses))
}

func TestAddressOfAFailedLookupIsErasedAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	failLookups(server.CreateUser("Noor"), 1)

	server.Clock.Advance(10 * time.Minute)
	server.RunDueWork()

	assert.NotContains(t, server.DumpTables(), "127.0.0.1")
}
