// Package workout runs sessions from their start to their result.
//
// This file is the state machine. Its functions change only the session that
// they are given and depend only on their arguments.
package workout

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/model"
)

const (
	requestWindow     = 30 * time.Minute
	selfieWindow      = 15 * time.Minute
	reminderLeadTime  = 5 * time.Minute
	uploadGracePeriod = 2 * time.Minute
	autoApprovalDelay = 24 * time.Hour
	// captureTolerance absorbs the error of the app's estimate of server time.
	captureTolerance = 5 * time.Second
)

// transition is an automatic change of a session, stamped with its due time.
type transition struct {
	eventType model.EventType
	refID     uuid.UUID
	dueAt     time.Time
}

// advance applies the next automatic transition if it is due at instant.
func advance(session *model.Session, instant time.Time) (transition, bool) {
	if session.DueAt == nil || instant.Before(*session.DueAt) {
		return transition{}, false
	}
	dueAt := *session.DueAt
	switch {
	case session.State == api.SessionStateOpen:
		finish(session, api.SessionStateUnchallenged)
		return transition{model.EventSessionUnchallenged, session.ID, dueAt}, true
	case session.State == api.SessionStateSubmitted:
		finish(session, api.SessionStateApproved)
		return transition{model.EventSelfieApproved, session.Selfie.ID, dueAt}, true
	case !session.Reminded:
		session.Reminded = true
		session.DueAt = new(session.Request.DeadlineAt)
		return transition{model.EventRequestReminder, session.Request.ID, dueAt}, true
	default:
		finish(session, api.SessionStateMissed)
		return transition{model.EventSessionMissed, session.ID, dueAt}, true
	}
}

func finish(session *model.Session, state api.SessionState) {
	session.State = state
	session.DueAt = nil
}

// HasRequested reports whether userID has asked for the session's selfie.
func HasRequested(session model.Session, userID uuid.UUID) bool {
	return session.Request != nil && slices.Contains(session.Request.RequesterIDs, userID)
}

// CheckRequest returns why requesterID may not ask for a selfie at instant, or nil.
func CheckRequest(league access.League, session model.Session, requesterID uuid.UUID, instant time.Time) error {
	if requesterID == session.UserID || league.IsBlockedPair(requesterID, session.UserID) {
		return apperror.New(api.ErrorCodeRequestNotAllowed, "this user may not request the selfie of this session")
	}
	if !session.IsActive() || !instant.Before(session.RequestWindowEndsAt) {
		return apperror.New(api.ErrorCodeRequestWindowClosed,
			"a request needs an open or requested session that started less than %s ago", requestWindow)
	}
	return nil
}

// addRequester opens the session's request, or attaches to it without moving its deadline.
func addRequester(session *model.Session, requesterID uuid.UUID, instant time.Time) {
	if session.Request == nil {
		session.Request = &model.SelfieRequest{
			ID:         model.NewID(),
			SessionID:  session.ID,
			CreatedAt:  instant,
			DeadlineAt: instant.Add(selfieWindow),
		}
		session.State = api.SessionStateRequested
		session.DueAt = new(session.Request.DeadlineAt.Add(-reminderLeadTime))
	}
	session.Request.RequesterIDs = append(session.Request.RequesterIDs, requesterID)
}

// checkSubmission applies to a session that has a request and no selfie, which
// is therefore requested or missed.
func checkSubmission(session model.Session, capturedAt, receivedAt time.Time) error {
	request := session.Request
	if session.Abandoned || receivedAt.After(request.DeadlineAt.Add(uploadGracePeriod)) {
		return apperror.New(api.ErrorCodeUploadTooLate, "the upload must arrive within %s of deadlineAt", uploadGracePeriod)
	}
	earliest := request.CreatedAt.Add(-captureTolerance)
	latest := slices.MinFunc([]time.Time{request.DeadlineAt, receivedAt}, time.Time.Compare).Add(captureTolerance)
	if capturedAt.Before(earliest) || capturedAt.After(latest) {
		return apperror.New(api.ErrorCodeCaptureTimeInvalid, "capturedAt must lie between %s and %s",
			earliest.UTC().Format(time.RFC3339), latest.UTC().Format(time.RFC3339))
	}
	return nil
}

func attachSelfie(session *model.Session, selfie *model.Selfie) {
	session.Selfie = selfie
	session.State = api.SessionStateSubmitted
	session.DueAt = new(selfie.UploadedAt.Add(autoApprovalDelay))
}

// IsReviewer reports whether userID may decide on the session's selfie. That is
// the first requester or, if they are not eligible, any eligible member.
// reporterIDs are the users who reported the selfie and so cannot see it.
func IsReviewer(league access.League, session model.Session, reporterIDs []uuid.UUID, userID uuid.UUID) bool {
	isEligible := func(candidateID uuid.UUID) bool {
		return candidateID != session.UserID &&
			league.GetMember(candidateID).CanAct() &&
			!league.IsBlockedPair(candidateID, session.UserID) &&
			!slices.Contains(reporterIDs, candidateID)
	}
	firstRequesterID := session.Request.RequesterIDs[0]
	return isEligible(userID) && (userID == firstRequesterID || !isEligible(firstRequesterID))
}

// FindStartBlocker returns why a member may not start a workout, or nil.
func FindStartBlocker(league model.League, progress api.Progress, hasActiveSession bool) *api.StartBlockedReason {
	switch {
	case hasActiveSession:
		return new(api.StartBlockedReasonSessionActive)
	case progress.GoalMet && !league.AllowExtra:
		return new(api.StartBlockedReasonGoalMet)
	default:
		return nil
	}
}
