package workout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

func TestStartOpensASessionThatOthersMayRequest(t *testing.T) {
	league := createLeague(t, 3)

	session := league.Member.StartSession(league)

	openSessions := league.Owner.GetDashboard(league).OpenSessions
	require.Len(t, openSessions, 1)
	assert.Equal(t, session.ID, openSessions[0].ID)
	assert.Equal(t, api.SessionStateOpen, openSessions[0].State)
	assert.True(t, openSessions[0].CanRequest)
	assert.WithinDuration(t, apptest.StartTime.Add(30*time.Minute), session.RequestWindowEndsAt, 0)
}

func TestWorkoutKindAppearsInActivity(t *testing.T) {
	league := createLeague(t, 3)
	input := api.SessionInput{ClientID: uuid.New(), Kind: new(api.WorkoutKindSwim)}

	league.Member.Post(league.FormatPath("/sessions"), input).RequireSuccess()

	assert.Equal(t, input.Kind, getActivity(league.Owner, league, "").Items[0].Session.Kind)
}

func TestStartRefusesAnUnknownWorkoutKind(t *testing.T) {
	league := createLeague(t, 3)
	input := api.SessionInput{ClientID: uuid.New(), Kind: new(api.WorkoutKind("nap"))}

	league.Member.Post(league.FormatPath("/sessions"), input).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestOpenSessionBlocksAStartInAnotherLeague(t *testing.T) {
	league := createLeague(t, 3)
	otherLeague := league.Member.CreateLeague(apptest.NewLeagueInput())
	session := league.Member.StartSession(league)

	postSession(league.Member, otherLeague).RequireError(http.StatusConflict, api.ErrorCodeSessionActive)

	dashboard := league.Member.GetDashboard(otherLeague)
	assert.Equal(t, new(api.StartBlockedReasonSessionActive), dashboard.StartBlockedReason)
	assert.Equal(t, session.ID, dashboard.ActiveSession.ID)
}

func TestRequestedSessionBlocksAStart(t *testing.T) {
	league := createLeague(t, 3)
	createRequest(league)

	postSession(league.Member, league).RequireError(http.StatusConflict, api.ErrorCodeSessionActive)
}

func TestInactiveSessionDoesNotBlockAStart(t *testing.T) {
	t.Parallel()
	for state, createSession := range map[string]func(apptest.League){
		"submitted": func(league apptest.League) { league.CreateSelfie() },
		"missed":    func(league apptest.League) { league.Server.SetTime(createRequest(league).DeadlineAt) },
		"rejected": func(league apptest.League) {
			league.Owner.ReviewSelfie(league.CreateSelfie(), api.ReviewInputDecisionReject).RequireSuccess()
		},
	} {
		t.Run(state, func(t *testing.T) {
			league := createLeague(t, 3)
			createSession(league)

			postSession(league.Member, league).RequireSuccess()
		})
	}
}

func TestOverdueSessionInAnotherLeagueDoesNotBlockAStart(t *testing.T) {
	league := createLeague(t, 3)
	otherLeague := league.Member.CreateLeague(apptest.NewLeagueInput())
	league.Server.SetTime(league.Member.StartSession(otherLeague).RequestWindowEndsAt)

	postSession(league.Member, league).RequireSuccess()
}

func TestOverdueSessionInAnotherLeagueDoesNotDisableTheStartButton(t *testing.T) {
	league := createLeague(t, 3)
	otherLeague := league.Member.CreateLeague(apptest.NewLeagueInput())
	league.Server.SetTime(league.Member.StartSession(otherLeague).RequestWindowEndsAt)

	assert.True(t, league.Member.GetDashboard(league).CanStart)
}

func TestConcurrentStartsInTwoLeaguesCreateOneSession(t *testing.T) {
	league := createLeague(t, 3)
	leagues := []apptest.League{league, league.Member.CreateLeague(apptest.NewLeagueInput())}

	responses := apptest.SendConcurrently(12, func(index int) apptest.Response { return postSession(league.Member, leagues[index%2]) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 11}, apptest.CountStatuses(responses))
}

func TestConcurrentRetriesOfAStartReturnOneSession(t *testing.T) {
	league := createLeague(t, 3)
	input := api.SessionInput{ClientID: uuid.New()}

	responses := apptest.SendConcurrently(6, func(int) apptest.Response { return league.Member.Post(league.FormatPath("/sessions"), input) })

	events := listEvents(t, league, model.EventSessionStarted)
	require.Len(t, events, 1)
	for _, response := range responses {
		assert.Equal(t, events[0].RefID, apptest.Decode[api.Session](response).ID)
	}
}

func TestRetriedStartReturnsItsSessionAfterTheGoalIsMet(t *testing.T) {
	league := createLeague(t, 1)
	input := api.SessionInput{ClientID: uuid.New()}
	session := apptest.Decode[api.Session](league.Member.Post(league.FormatPath("/sessions"), input))
	league.Server.SetTime(session.RequestWindowEndsAt)

	retried := apptest.Decode[api.Session](league.Member.Post(league.FormatPath("/sessions"), input))

	assert.Equal(t, session.ID, retried.ID)
}

func TestLeavingTurnsAnOpenSessionIntoAMissedOne(t *testing.T) {
	league := createLeague(t, 3)
	session := league.Member.StartSession(league)

	league.Member.Leave(league)
	league.Member.Join(league)
	league.Server.SetTime(session.RequestWindowEndsAt)

	assert.Equal(t, api.SessionStateMissed, league.Member.GetDashboard(league).Days[0].Sessions[0].State)
}

func TestRemovalTurnsARequestedSessionIntoAMissedOne(t *testing.T) {
	league := createLeague(t, 3)
	request := createRequest(league)

	league.RemoveMember(league.Member)

	assert.Equal(t, api.SessionStateMissed, getSession(league.Owner, request).State)
}

func TestLeavingKeepsAWorkoutWhoseWindowHasEnded(t *testing.T) {
	league := createLeague(t, 3)
	league.Member.CompleteWorkouts(league, 1)

	league.Member.Leave(league)
	league.Member.Join(league)

	assert.Equal(t, 1, league.Member.GetDashboard(league).Progress.Count)
}
