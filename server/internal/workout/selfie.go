package workout

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/text"
)

const maxRejectionReasonLength = 200

// errAlreadySubmitted rolls back an upload that another attempt has overtaken.
var errAlreadySubmitted = errors.New("the request already has a selfie")

// RequestSelfie opens the session's request or attaches requesterID to it.
func (s *Service) RequestSelfie(ctx context.Context, sessionID, requesterID uuid.UUID) error {
	findSession := func(db *gorm.DB) *gorm.DB { return QuerySessions(db).Where("sessions.id = ?", sessionID) }
	return s.writeSession(ctx, requesterID, findSession, func(write *event.LeagueWrite, session *model.Session) error {
		if HasRequested(*session, requesterID) {
			return nil
		}
		if err := CheckRequest(write.League, *session, requesterID, write.Now); err != nil {
			return err
		}
		isFirstRequest := session.Request == nil
		addRequester(session, requesterID, write.Now)
		if !isFirstRequest {
			write.Append(model.EventRequestJoined, requesterID, session.Request.ID)
			return write.DB.Select("RequesterIDs").Updates(session.Request).Error
		}
		write.Append(model.EventRequestCreated, requesterID, session.Request.ID)
		if err := write.DB.Create(session.Request).Error; err != nil {
			return err
		}
		return storeState(write, session)
	})
}

// Submission is a selfie upload whose body has been received.
type Submission struct {
	RequestID  uuid.UUID
	UserID     uuid.UUID
	Camera     api.Camera
	CapturedAt time.Time
	Data       []byte
}

// SubmitSelfie answers a request and returns the selfie's id. The upload counts
// as arrived when this method is called, however long its processing takes.
func (s *Service) SubmitSelfie(ctx context.Context, submission Submission) (uuid.UUID, error) {
	receivedAt := model.ReadClock(s.Clock)
	findSession := func(db *gorm.DB) *gorm.DB { return QuerySessions(db).Where(`"Request".id = ?`, submission.RequestID) }
	var selfieID uuid.UUID
	checkSession := func(session model.Session) error {
		if session.UserID != submission.UserID {
			return apperror.New(api.ErrorCodeForbidden, "only the session's member may answer its request")
		}
		if session.Selfie != nil {
			selfieID = session.Selfie.ID
			return errAlreadySubmitted
		}
		return checkSubmission(session, submission.CapturedAt, receivedAt)
	}

	// The first check spares the image processing; the one under the lock decides.
	var unlocked model.Session
	err := findSession(s.DB.WithContext(ctx)).
		Where("sessions.league_id IN (?)", access.SelectLeagueIDs(s.DB, submission.UserID)).Take(&unlocked).Error
	if err == nil {
		err = checkSession(unlocked)
	}
	if err == nil {
		upload := media.Upload{Data: submission.Data, Purpose: model.ImageSelfie, OwnerID: submission.UserID, LeagueID: &unlocked.LeagueID}
		err = s.Images.Save(ctx, upload, func(image model.Image) error {
			return s.writeSession(ctx, submission.UserID, findSession, func(write *event.LeagueWrite, session *model.Session) error {
				if err := checkSession(*session); err != nil {
					return err
				}
				selfieID = model.NewID()
				return createSelfie(write, session, image, &model.Selfie{
					ID:         selfieID,
					SessionID:  session.ID,
					UserID:     session.UserID,
					ImageID:    image.ID,
					Camera:     submission.Camera,
					CapturedAt: submission.CapturedAt,
					UploadedAt: receivedAt,
				})
			})
		})
	}
	if errors.Is(err, errAlreadySubmitted) {
		return selfieID, nil
	}
	return selfieID, err
}

func createSelfie(write *event.LeagueWrite, session *model.Session, image model.Image, selfie *model.Selfie) error {
	if err := media.Register(write.DB, image); err != nil {
		return err
	}
	if err := write.DB.Create(selfie).Error; err != nil {
		return err
	}
	attachSelfie(session, selfie)
	write.Append(model.EventSelfieSubmitted, session.UserID, selfie.ID)
	return storeState(write, session)
}

// ReviewSelfie approves or rejects a selfie.
func (s *Service) ReviewSelfie(ctx context.Context, selfieID, reviewerID uuid.UUID, input api.ReviewInput) error {
	reason, err := text.CleanOptional("reason", lo.FromPtr(input.Reason), maxRejectionReasonLength)
	if err != nil {
		return err
	}
	state, eventType := api.SessionStateRejected, model.EventSelfieRejected
	if input.Decision == api.ReviewInputDecisionApprove {
		state, eventType, reason = api.SessionStateApproved, model.EventSelfieApproved, ""
	}

	findSession := findByVisibleSelfie(selfieID, reviewerID)
	return s.writeSession(ctx, reviewerID, findSession, func(write *event.LeagueWrite, session *model.Session) error {
		selfie := session.Selfie
		reporterIDs, err := LoadReporterIDs(write.DB, selfie.ID)
		switch {
		case err != nil:
			return err
		case session.State == state && lo.FromPtr(selfie.ReviewedBy) == reviewerID:
			return nil
		case !IsReviewer(write.League, *session, reporterIDs[selfie.ID], reviewerID):
			return apperror.New(api.ErrorCodeReviewNotAllowed, "this user may not review this selfie")
		case session.State != api.SessionStateSubmitted:
			return apperror.New(api.ErrorCodeAlreadyReviewed, "the selfie is already %s", session.State)
		}

		finish(session, state)
		selfie.ReviewedBy, selfie.RejectionReason = &reviewerID, lo.EmptyableToPtr(reason)
		write.Append(eventType, reviewerID, selfie.ID)
		if err := write.DB.Select("ReviewedBy", "RejectionReason").Updates(selfie).Error; err != nil {
			return err
		}
		if err := storeState(write, session); err != nil {
			return err
		}
		return announceMetGoals(write, session.WeekKey, write.Now)
	})
}
