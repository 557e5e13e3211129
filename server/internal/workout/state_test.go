package workout

import (
	"flag"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
)

// TestMain sets the default seed, which -rapid.seed overrides.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "1"))
	lo.Must0(flag.Set("rapid.checks", "1000"))
	os.Exit(m.Run())
}

// sessionMachine drives a session and records the accepted actions, from whose
// times alone getExpectedState derives the state.
type sessionMachine struct {
	session     model.Session
	now         time.Time
	requestedAt time.Time
	uploadedAt  time.Time
	decision    api.SessionState
	transitions []transition
}

func TestSessionStateFollowsFromItsAcceptedActions(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		startedAt := time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)
		windowEndsAt := startedAt.Add(requestWindow)
		machine := &sessionMachine{now: startedAt, session: model.Session{
			UserID: uuid.New(), State: api.SessionStateOpen, StartedAt: startedAt, RequestWindowEndsAt: windowEndsAt, DueAt: &windowEndsAt,
		}}
		t.Repeat(map[string]func(*rapid.T){
			"advanceClock":  machine.advanceClock,
			"requestSelfie": machine.requestSelfie,
			"submitSelfie":  machine.submitSelfie,
			"reviewSelfie":  machine.reviewSelfie,
			"":              machine.checkInvariants,
		})
	})
}

func (m *sessionMachine) getExpectedState() api.SessionState {
	switch {
	case m.decision != "":
		return m.decision
	case !m.uploadedAt.IsZero():
		return lo.Ternary(m.now.Sub(m.uploadedAt) < 24*time.Hour, api.SessionStateSubmitted, api.SessionStateApproved)
	case !m.requestedAt.IsZero():
		return lo.Ternary(m.now.Sub(m.requestedAt) < 15*time.Minute, api.SessionStateRequested, api.SessionStateMissed)
	default:
		return lo.Ternary(m.now.Sub(m.session.StartedAt) < 30*time.Minute, api.SessionStateOpen, api.SessionStateUnchallenged)
	}
}

func (m *sessionMachine) advanceClock(t *rapid.T) {
	minuteCount := rapid.SampledFrom([]time.Duration{1, 2, 5, 10, 15, 17, 30, 24 * 60}).Draw(t, "minuteCount")
	offset := rapid.SampledFrom([]time.Duration{0, -time.Microsecond, time.Microsecond}).Draw(t, "offset")
	m.now = m.now.Add(minuteCount*time.Minute + offset)
	for next, isDue := advance(&m.session, m.now); isDue; next, isDue = advance(&m.session, m.now) {
		m.transitions = append(m.transitions, next)
	}
}

func (m *sessionMachine) requestSelfie(t *rapid.T) {
	state, requesterID := m.getExpectedState(), uuid.New()
	isAllowed := (state == api.SessionStateOpen || state == api.SessionStateRequested) && m.now.Sub(m.session.StartedAt) < 30*time.Minute

	require.Equal(t, isAllowed, CheckRequest(access.League{}, m.session, requesterID, m.now) == nil)
	if isAllowed {
		addRequester(&m.session, requesterID, m.now)
		m.requestedAt = lo.CoalesceOrEmpty(m.requestedAt, m.now)
	}
}

func (m *sessionMachine) submitSelfie(t *rapid.T) {
	if m.requestedAt.IsZero() || !m.uploadedAt.IsZero() {
		return
	}
	captureDelay := rapid.SampledFrom([]time.Duration{0, -5, -6, 5, 6, 60, 900, 905, 906}).Draw(t, "captureSeconds") * time.Second
	uploadDelay := m.now.Sub(m.requestedAt)
	isAllowed := uploadDelay <= 17*time.Minute &&
		captureDelay >= -5*time.Second && captureDelay <= min(uploadDelay, 15*time.Minute)+5*time.Second

	require.Equal(t, isAllowed, checkSubmission(m.session, m.requestedAt.Add(captureDelay), m.now) == nil)
	if isAllowed {
		attachSelfie(&m.session, &model.Selfie{UploadedAt: m.now})
		m.uploadedAt = m.now
	}
}

func (m *sessionMachine) reviewSelfie(t *rapid.T) {
	if m.getExpectedState() == api.SessionStateSubmitted {
		m.decision = rapid.SampledFrom([]api.SessionState{api.SessionStateApproved, api.SessionStateRejected}).Draw(t, "decision")
		finish(&m.session, m.decision)
	}
}

func (m *sessionMachine) checkInvariants(t *rapid.T) {
	require.Equal(t, m.getExpectedState(), m.session.State)
	require.Equal(t, m.session.IsActive() || m.session.State == api.SessionStateSubmitted, m.session.DueAt != nil)

	expectedDueTimes := map[model.EventType]time.Time{
		model.EventSessionUnchallenged: m.session.StartedAt.Add(30 * time.Minute),
		model.EventRequestReminder:     m.requestedAt.Add(10 * time.Minute),
		model.EventSessionMissed:       m.requestedAt.Add(15 * time.Minute),
		model.EventSelfieApproved:      m.uploadedAt.Add(24 * time.Hour),
	}
	for _, applied := range m.transitions {
		require.Equal(t, expectedDueTimes[applied.eventType], applied.dueAt, "due time of %s", applied.eventType)
		delete(expectedDueTimes, applied.eventType) // A second transition of this type fails.
	}
}
