package workout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

func TestFirstRequestStartsA15MinuteDeadline(t *testing.T) {
	league := createLeague(t, 3)
	session := league.Member.StartSession(league)
	league.Server.Clock.Advance(20 * time.Minute)

	league.Owner.RequestSelfie(session)

	active := league.Member.GetDashboard(league).ActiveSession
	assert.Equal(t, api.SessionStateRequested, active.State)
	assert.WithinDuration(t, session.StartedAt.Add(35*time.Minute), active.Request.DeadlineAt, 0)
}

func TestLaterRequestAttachesWithoutMovingTheDeadline(t *testing.T) {
	league := createLeague(t, 3)
	session := league.Member.StartSession(league)
	first := league.Owner.RequestSelfie(session)
	league.Server.Clock.Advance(5 * time.Minute)

	attached := apptest.Decode[api.Session](postRequest(league.AddMember("Priya"), session))

	assert.Equal(t, first, *attached.Request)
	assert.True(t, attached.HasRequested)
}

func TestLaterRequestIsRefusedAfterTheRequestWindow(t *testing.T) {
	league := createLeague(t, 3)
	session := league.Member.StartSession(league)
	league.Server.Clock.Advance(25 * time.Minute)
	league.Owner.RequestSelfie(session)
	league.Server.SetTime(session.RequestWindowEndsAt)

	postRequest(league.AddMember("Priya"), session).RequireError(http.StatusConflict, api.ErrorCodeRequestWindowClosed)
}

func TestLaterRequestIsRefusedAfterTheSelfie(t *testing.T) {
	league := createLeague(t, 3)

	postRequest(league.AddMember("Priya"), league.CreateSelfie().Session).RequireError(http.StatusConflict, api.ErrorCodeRequestWindowClosed)
}

func TestMemberCannotRequestTheirOwnSelfie(t *testing.T) {
	league := createLeague(t, 3)

	postRequest(league.Member, league.Member.StartSession(league)).RequireError(http.StatusForbidden, api.ErrorCodeRequestNotAllowed)
}

func TestNeitherHalfOfABlockedPairCanRequest(t *testing.T) {
	league := createLeague(t, 3)
	league.Member.Block(league.Owner)

	postRequest(league.Owner, league.Member.StartSession(league)).RequireError(http.StatusForbidden, api.ErrorCodeRequestNotAllowed)
	postRequest(league.Member, league.Owner.StartSession(league)).RequireError(http.StatusForbidden, api.ErrorCodeRequestNotAllowed)
}

func TestBlockingTheRequesterKeepsTheDeadlineWithoutTheName(t *testing.T) {
	league := createLeague(t, 3)
	expected := createRequest(league)
	expected.Requester, expected.RequesterID = nil, nil

	league.Member.Block(league.Owner)

	assert.Equal(t, expected, *league.Member.GetDashboard(league).ActiveSession.Request)
}

func TestRetriedRequestReturnsTheFirstResultAfterTheWindow(t *testing.T) {
	league := createLeague(t, 3)
	session := league.Member.StartSession(league)
	first := league.Owner.RequestSelfie(session)
	league.Server.SetTime(session.RequestWindowEndsAt)

	assert.Equal(t, first, league.Owner.RequestSelfie(session))
}

func TestConcurrentRequestsCreateOneRequest(t *testing.T) {
	league := createLeague(t, 3)
	requesters := []*apptest.Client{league.Owner, league.AddMember("Priya"), league.AddMember("Tom")}
	session := league.Member.StartSession(league)

	responses := apptest.SendConcurrently(6, func(index int) apptest.Response { return postRequest(requesters[index%3], session) })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, apptest.CountStatuses(responses))
	assert.Len(t, listEvents(t, league, model.EventRequestCreated), 1)
	assert.Len(t, listEvents(t, league, model.EventRequestJoined), 2)
}
