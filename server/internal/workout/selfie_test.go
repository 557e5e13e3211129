package workout_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/requestbody"
)

func rejectSelfie(client *apptest.Client, selfie api.Selfie, reason string) apptest.Response {
	return client.Post("/selfies/"+selfie.ID.String()+"/review", api.ReviewInput{Decision: api.ReviewInputDecisionReject, Reason: &reason})
}

func TestOnlyTheSessionsMemberCanSubmit(t *testing.T) {
	league := createLeague(t, 3)

	league.Owner.UploadSelfie(createRequest(league), apptest.EncodeJPEG(32, 24), apptest.StartTime).
		RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestSubmitRefusesAnInvalidField(t *testing.T) {
	league := createLeague(t, 3)
	path := "/requests/" + createRequest(league).ID.String() + "/selfie"

	for _, fields := range []map[string]string{
		{"camera": "library", "capturedAt": "2027-01-04T09:00:00Z"},
		{"camera": "front", "capturedAt": "now"},
		{},
	} {
		league.Member.Post(path, requestbody.Form{Image: apptest.EncodeJPEG(32, 24), Fields: fields}).
			RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestRetriedSubmitReturnsItsSelfieAfterTheGracePeriod(t *testing.T) {
	league := createLeague(t, 3)
	request := createRequest(league)
	selfie := league.Member.SubmitSelfie(request)
	league.Server.Clock.Advance(time.Hour)

	assert.Equal(t, selfie, apptest.Decode[api.Selfie](uploadSelfie(league, request, selfie.CapturedAt)))
}

func TestConcurrentSubmitsStoreOneSelfie(t *testing.T) {
	league := createLeague(t, 3)
	request := createRequest(league)

	responses := apptest.SendConcurrently(4, func(int) apptest.Response { return uploadSelfie(league, request, request.CreatedAt) })

	events := listEvents(t, league, model.EventSelfieSubmitted)
	require.Len(t, events, 1)
	for _, response := range responses {
		assert.Equal(t, events[0].RefID, apptest.Decode[api.Selfie](response).ID)
	}
}

func TestLateUploadIsAcceptedWhileAnotherSessionIsOpen(t *testing.T) {
	league := createLeague(t, 3)
	request := createRequest(league)
	league.Server.SetTime(request.DeadlineAt)
	league.Member.StartSession(league)

	uploadSelfie(league, request, request.DeadlineAt).RequireSuccess()

	assert.Equal(t, 2, league.Member.GetDashboard(league).Progress.PendingCount)
}

func TestUploadIsRefusedAfterLeavingAndRejoining(t *testing.T) {
	t.Parallel()
	for name, delay := range map[string]time.Duration{"before the deadline": 0, "in the grace period": 16 * time.Minute} {
		t.Run(name, func(t *testing.T) {
			league := createLeague(t, 3)
			request := createRequest(league)
			league.Server.Clock.Advance(delay)
			league.Member.Leave(league)
			league.Member.Join(league)

			uploadSelfie(league, request, request.CreatedAt).RequireError(http.StatusConflict, api.ErrorCodeUploadTooLate)
		})
	}
}

func TestHomeListsASubmittedSelfieForItsRequester(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()

	home := apptest.Decode[api.Home](league.Owner.Get("/leagues"))

	assert.Equal(t, []uuid.UUID{selfie.ID}, listSelfieIDs(home.PendingReviews))
}

func TestDashboardListsAPendingReviewOfThePreviousWeek(t *testing.T) {
	league := createLeague(t, 3)
	league.Server.SetTime(firstWeekEnd.Add(-time.Hour))
	selfie := league.CreateSelfie()
	league.Server.SetTime(firstWeekEnd)

	assert.Equal(t, []uuid.UUID{selfie.ID}, listSelfieIDs(league.Owner.GetDashboard(league).PendingReviews))
}

func TestRejectionShowsTheReviewerAndTheReason(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()

	rejectSelfie(league.Owner, selfie, "  That is a sofa ").RequireSuccess()

	rejected := getSelfie(league.Member, selfie)
	assert.Equal(t, api.SessionStateRejected, rejected.Session.State)
	assert.Equal(t, new("Maya"), rejected.Reviewer.DisplayName)
	assert.Equal(t, new("That is a sofa"), rejected.RejectionReason)
}

func TestRejectionReasonIsLimitedTo200CodePoints(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()

	rejectSelfie(league.Owner, selfie, strings.Repeat("💪", 201)).RequireError(http.StatusBadRequest, api.ErrorCodeTextTooLong)
	rejectSelfie(league.Owner, selfie, strings.Repeat("💪", 200)).RequireSuccess()
}

func TestLaterRequesterCannotReview(t *testing.T) {
	league := createLeague(t, 3)
	laterRequester := league.AddMember("Priya")
	session := league.Member.StartSession(league)
	league.Owner.RequestSelfie(session)
	selfie := league.Member.SubmitSelfie(laterRequester.RequestSelfie(session))

	laterRequester.ReviewSelfie(selfie, api.ReviewInputDecisionApprove).RequireError(http.StatusForbidden, api.ErrorCodeReviewNotAllowed)
}

func TestAnotherMemberReviewsWhenTheRequesterIsIneligible(t *testing.T) {
	t.Parallel()
	for name, disqualifyRequester := range map[string]func(*testing.T, apptest.League){
		"left":               func(_ *testing.T, league apptest.League) { league.Owner.Leave(league) },
		"blocked the author": func(_ *testing.T, league apptest.League) { league.Owner.Block(league.Member) },
		"blocked by author":  func(_ *testing.T, league apptest.League) { league.Member.Block(league.Owner) },
		"suspended": func(t *testing.T, league apptest.League) {
			require.NoError(t, league.Server.DB.Model(&model.User{ID: league.Owner.ID}).Update("suspended", true).Error)
		},
	} {
		t.Run(name, func(t *testing.T) {
			league := createLeague(t, 3)
			other := league.AddMember("Priya")
			selfie := league.CreateSelfie()

			disqualifyRequester(t, league)

			other.ReviewSelfie(selfie, api.ReviewInputDecisionApprove).RequireSuccess()
		})
	}
}

func TestAuthorCannotReviewAfterTheRequesterLeft(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()
	league.Owner.Leave(league)

	league.Member.ReviewSelfie(selfie, api.ReviewInputDecisionApprove).RequireError(http.StatusForbidden, api.ErrorCodeReviewNotAllowed)
}

func TestRequesterWhomTheAuthorBlockedCannotReview(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()
	league.Member.Block(league.Owner)

	rejectSelfie(league.Owner, selfie, "").RequireError(http.StatusForbidden, api.ErrorCodeReviewNotAllowed)
}

func TestRetriedReviewChangesNothing(t *testing.T) {
	league := createLeague(t, 3)
	selfie := createApprovedSelfie(league)

	retried := apptest.Decode[api.Selfie](league.Owner.ReviewSelfie(selfie, api.ReviewInputDecisionApprove))

	assert.Equal(t, selfie, retried)
	assert.Len(t, listEvents(t, league, model.EventSelfieApproved), 1)
}

func TestReviewCannotBeReversed(t *testing.T) {
	league := createLeague(t, 3)

	rejectSelfie(league.Owner, createApprovedSelfie(league), "").RequireError(http.StatusConflict, api.ErrorCodeAlreadyReviewed)
}
