package workout_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

const (
	oneDay  = 24 * time.Hour
	oneWeek = 7 * oneDay

	pollTimeout  = 20 * time.Second
	pollInterval = 20 * time.Millisecond
)

// firstWeekEnd is the end of 2027-W01, in which every test starts.
var firstWeekEnd = time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)

// createLeague marks the test as parallel and starts its server.
func createLeague(t *testing.T, goal int) apptest.League {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	setGoal(league, goal)
	return league
}

func setGoal(league apptest.League, goal int) {
	league.Owner.Patch(league.FormatPath(""), api.LeagueUpdate{WeeklyGoal: &goal}).RequireSuccess()
}

func allowExtras(league apptest.League) {
	league.Owner.Patch(league.FormatPath(""), api.LeagueUpdate{AllowExtra: new(true)}).RequireSuccess()
}

// completeWeeks gives the member each count of workouts in turn, a week apart,
// and ends in the week after the last.
func completeWeeks(league apptest.League, counts ...int) {
	for _, count := range counts {
		league.Member.CompleteWorkouts(league, count)
		league.Server.Clock.Advance(oneWeek)
	}
}

func postSession(client *apptest.Client, league apptest.League) apptest.Response {
	return client.Post(league.FormatPath("/sessions"), api.SessionInput{ClientID: uuid.New()})
}

func postRequest(client *apptest.Client, session api.Session) apptest.Response {
	return client.Post(fmt.Sprintf("/sessions/%s/requests", session.ID), nil)
}

// createRequest has the owner ask for the selfie of a new session of the member.
func createRequest(league apptest.League) api.SelfieRequest {
	return league.Owner.RequestSelfie(league.Member.StartSession(league))
}

func uploadSelfie(league apptest.League, request api.SelfieRequest, capturedAt time.Time) apptest.Response {
	return league.Member.UploadSelfie(request, apptest.EncodeJPEG(32, 24), capturedAt)
}

func createApprovedSelfie(league apptest.League) api.Selfie {
	return apptest.Decode[api.Selfie](league.Owner.ReviewSelfie(league.CreateSelfie(), api.ReviewInputDecisionApprove))
}

func getSession(client *apptest.Client, request api.SelfieRequest) api.Session {
	return apptest.Decode[api.Session](client.Get("/requests/" + request.ID.String()))
}

func getSelfie(client *apptest.Client, selfie api.Selfie) api.Selfie {
	return apptest.Decode[api.Selfie](client.Get("/selfies/" + selfie.ID.String()))
}

func getWeek(client *apptest.Client, league apptest.League, weekKey string) api.WeekResults {
	return apptest.Decode[api.WeekResults](client.Get(league.FormatPath("/weeks/" + weekKey)))
}

func getActivity(client *apptest.Client, league apptest.League, query string) api.ActivityPage {
	return apptest.Decode[api.ActivityPage](client.Get(league.FormatPath("/activity?" + query)))
}

func formatUserPath(user *apptest.Client, suffix string) string {
	return "/users/" + user.ID.String() + suffix
}

func getStatistics(client *apptest.Client) api.Statistics {
	return apptest.Decode[api.Statistics](client.Get(formatUserPath(client, "/statistics")))
}

func markAway(client *apptest.Client, league apptest.League, weekKey string) apptest.Response {
	return client.Put(league.FormatPath("/away-weeks/"+weekKey), nil)
}

func findStanding(standings []api.Standing, member *apptest.Client) api.Standing {
	return lo.Must(lo.Find(standings, func(standing api.Standing) bool { return standing.Member.ID == member.ID }))
}

func listSelfieIDs(selfies []api.Selfie) []uuid.UUID {
	return lo.Map(selfies, func(selfie api.Selfie, _ int) uuid.UUID { return selfie.ID })
}

// listEvents reads the log directly, which applies no due transition.
func listEvents(t *testing.T, league apptest.League, eventType model.EventType) []model.LeagueEvent {
	var events []model.LeagueEvent
	require.NoError(t, league.Server.DB.Where("league_id = ? AND type = ?", league.ID, eventType).Order("sequence").Find(&events).Error)
	return events
}
