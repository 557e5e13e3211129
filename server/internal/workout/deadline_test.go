package workout_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

// runAroundInstant checks the results one microsecond before an instant, at it,
// and one microsecond after it.
func runAroundInstant[Result any](t *testing.T, before, at, after Result, getResult func(t *testing.T, league apptest.League, offset time.Duration) Result) {
	t.Parallel()
	for offset, expected := range map[time.Duration]Result{-time.Microsecond: before, 0: at, time.Microsecond: after} {
		t.Run(offset.String(), func(t *testing.T) {
			assert.Equal(t, expected, getResult(t, createLeague(t, 3), offset))
		})
	}
}

func TestSessionIsUnchallengedFrom30Minutes(t *testing.T) {
	runAroundInstant(t, api.SessionStateOpen, api.SessionStateUnchallenged, api.SessionStateUnchallenged,
		func(_ *testing.T, league apptest.League, offset time.Duration) api.SessionState {
			league.Member.StartSession(league)
			league.Server.Clock.Advance(30*time.Minute + offset)
			return league.Member.GetDashboard(league).Days[0].Sessions[0].State
		})
}

func TestRequestIsRefusedFrom30Minutes(t *testing.T) {
	runAroundInstant(t, http.StatusOK, http.StatusConflict, http.StatusConflict,
		func(_ *testing.T, league apptest.League, offset time.Duration) int {
			session := league.Member.StartSession(league)
			league.Server.Clock.Advance(30*time.Minute + offset)
			return postRequest(league.Owner, session).Status
		})
}

func TestReminderIsRaised5MinutesBeforeTheDeadline(t *testing.T) {
	runAroundInstant(t, 0, 1, 1, func(t *testing.T, league apptest.League, offset time.Duration) int {
		league.Server.SetTime(createRequest(league).DeadlineAt.Add(-5*time.Minute + offset))
		league.Server.RunDueWork()
		return len(listEvents(t, league, model.EventRequestReminder))
	})
}

func TestSessionIsMissedFromTheDeadline(t *testing.T) {
	runAroundInstant(t, api.SessionStateRequested, api.SessionStateMissed, api.SessionStateMissed,
		func(_ *testing.T, league apptest.League, offset time.Duration) api.SessionState {
			request := createRequest(league)
			league.Server.Clock.Advance(15*time.Minute + offset)
			return getSession(league.Owner, request).State
		})
}

func TestUploadRevivesAMissedSessionUntil2MinutesAfterTheDeadline(t *testing.T) {
	runAroundInstant(t, api.SessionStateSubmitted, api.SessionStateSubmitted, api.SessionStateMissed,
		func(_ *testing.T, league apptest.League, offset time.Duration) api.SessionState {
			request := createRequest(league)
			league.Server.SetTime(request.DeadlineAt.Add(2*time.Minute + offset))
			uploadSelfie(league, request, request.DeadlineAt)
			return getSession(league.Owner, request).State
		})
}

func TestTimeSpentProcessingAnUploadDoesNotMakeItLate(t *testing.T) {
	league := createLeague(t, 3)
	request := createRequest(league)
	db := league.Server.DB
	lockHolder := db.Begin()
	defer lockHolder.Rollback()
	require.NoError(t, lockHolder.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", league.Member.ID).Error)
	responses := make(chan apptest.Response, 1)
	go func() { responses <- uploadSelfie(league, request, request.CreatedAt) }()
	require.Eventually(t, func() bool {
		return db.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
	}, pollTimeout, pollInterval)

	league.Server.Clock.Advance(time.Hour)
	require.NoError(t, lockHolder.Commit().Error)

	assert.Equal(t, api.SessionStateSubmitted, apptest.Decode[api.Selfie](<-responses).Session.State)
}

func TestCaptureMayPrecedeTheRequestBy5Seconds(t *testing.T) {
	runAroundInstant(t, http.StatusBadRequest, http.StatusCreated, http.StatusCreated,
		func(_ *testing.T, league apptest.League, offset time.Duration) int {
			request := createRequest(league)
			return uploadSelfie(league, request, request.CreatedAt.Add(-5*time.Second+offset)).Status
		})
}

func TestCaptureMayFollowTheDeadlineBy5Seconds(t *testing.T) {
	runAroundInstant(t, http.StatusCreated, http.StatusCreated, http.StatusBadRequest,
		func(_ *testing.T, league apptest.League, offset time.Duration) int {
			request := createRequest(league)
			league.Server.SetTime(request.DeadlineAt.Add(time.Minute))
			return uploadSelfie(league, request, request.DeadlineAt.Add(5*time.Second+offset)).Status
		})
}

func TestCaptureMayLie5SecondsInTheFuture(t *testing.T) {
	runAroundInstant(t, http.StatusCreated, http.StatusCreated, http.StatusBadRequest,
		func(_ *testing.T, league apptest.League, offset time.Duration) int {
			return uploadSelfie(league, createRequest(league), league.Server.Clock.Now().Add(5*time.Second+offset)).Status
		})
}

func TestSelfieIsApproved24HoursAfterItsUpload(t *testing.T) {
	runAroundInstant(t, api.SessionStateSubmitted, api.SessionStateApproved, api.SessionStateApproved,
		func(_ *testing.T, league apptest.League, offset time.Duration) api.SessionState {
			request := createRequest(league)
			league.Server.Clock.Advance(time.Minute)
			uploadSelfie(league, request, request.CreatedAt).RequireSuccess()
			league.Server.Clock.Advance(oneDay + offset)
			return getSession(league.Owner, request).State
		})
}

func TestReviewIsRefusedFromTheAutoApproval(t *testing.T) {
	runAroundInstant(t, http.StatusOK, http.StatusConflict, http.StatusConflict,
		func(_ *testing.T, league apptest.League, offset time.Duration) int {
			selfie := league.CreateSelfie()
			league.Server.Clock.Advance(oneDay + offset)
			return league.Owner.ReviewSelfie(selfie, api.ReviewInputDecisionReject).Status
		})
}

func TestSessionBelongsToTheWeekOfItsStart(t *testing.T) {
	runAroundInstant(t, "2027-W01", "2027-W02", "2027-W02", func(_ *testing.T, league apptest.League, offset time.Duration) string {
		league.Server.SetTime(firstWeekEnd.Add(offset))
		return league.Member.StartSession(league).WeekKey
	})
}

func TestLateTransitionIsStampedWithItsDueTime(t *testing.T) {
	league := createLeague(t, 3)
	request := createRequest(league)
	league.Server.Clock.Advance(oneDay)

	league.Server.RunDueWork()

	events := listEvents(t, league, model.EventSessionMissed)
	require.Len(t, events, 1)
	assert.WithinDuration(t, request.DeadlineAt, events[0].CreatedAt, 0)
}

// raceDeadline sends a write just before dueAt while another goroutine moves the
// clock to dueAt and applies the transition. That goroutine first sends
// readCount reads, so that either side can win. It returns 1 for an accepted write.
func raceDeadline(t *testing.T, league apptest.League, dueAt time.Time, readCount int, sendWrite func() apptest.Response) int {
	league.Server.SetTime(dueAt.Add(-time.Microsecond))
	var group sync.WaitGroup
	group.Go(func() {
		for range readCount {
			league.Member.Get("/me")
		}
		league.Server.SetTime(dueAt)
		league.Member.Get(league.FormatPath(""))
	})
	response := sendWrite()
	group.Wait()
	if response.Status == http.StatusOK {
		return 1
	}
	require.Equal(t, http.StatusConflict, response.Status)
	return 0
}

const raceCount = 12

func TestRequestAgainstExpiryHasOneWinner(t *testing.T) {
	league := createLeague(t, 3)
	allowExtras(league)
	acceptedCount := 0

	for index := range raceCount {
		session := league.Member.StartSession(league)
		acceptedCount += raceDeadline(t, league, session.RequestWindowEndsAt, index%4, func() apptest.Response {
			return postRequest(league.Owner, session)
		})
		league.Server.Clock.Advance(time.Hour)
	}

	assert.Equal(t, raceCount-acceptedCount, league.Member.GetDashboard(league).Progress.Count)
	assert.Len(t, listEvents(t, league, model.EventSessionUnchallenged), raceCount-acceptedCount)
	assert.Len(t, listEvents(t, league, model.EventRequestCreated), acceptedCount)
}

func TestRejectionAgainstAutoApprovalHasOneWinner(t *testing.T) {
	league := createLeague(t, 3)
	allowExtras(league)
	acceptedCount := 0

	for index := range raceCount {
		selfie := league.CreateSelfie()
		acceptedCount += raceDeadline(t, league, *selfie.AutoApprovesAt, index%4, func() apptest.Response {
			return league.Owner.ReviewSelfie(selfie, api.ReviewInputDecisionReject)
		})
	}

	assert.Equal(t, raceCount-acceptedCount, getStatistics(league.Member).CountedWorkouts)
	assert.Len(t, listEvents(t, league, model.EventSelfieApproved), raceCount-acceptedCount)
	assert.Len(t, listEvents(t, league, model.EventSelfieRejected), acceptedCount)
}
