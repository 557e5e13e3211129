package view

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/workout"
)

// GetSession returns a session by its id.
func (r *Reader) GetSession(ctx context.Context, sessionID, viewerID uuid.UUID) (api.Session, error) {
	return r.getSession(ctx, viewerID, "sessions.id = ?", sessionID)
}

// GetSessionOfRequest returns the session that a selfie request belongs to.
func (r *Reader) GetSessionOfRequest(ctx context.Context, requestID, viewerID uuid.UUID) (api.Session, error) {
	return r.getSession(ctx, viewerID, `"Request".id = ?`, requestID)
}

// GetSelfie returns a selfie with its session.
func (r *Reader) GetSelfie(ctx context.Context, selfieID, viewerID uuid.UUID) (api.Selfie, error) {
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.Selfie, error) {
		session, err := s.findSession(`"Selfie".id = ?`, selfieID)
		if err != nil {
			return api.Selfie{}, err
		}
		selfies, err := s.renderSelfies([]model.Session{session})
		return lo.FirstOrEmpty(selfies), err
	})
}

func (r *Reader) getSession(ctx context.Context, viewerID uuid.UUID, condition string, id uuid.UUID) (api.Session, error) {
	return readWorkouts(ctx, r, viewerID, func(s *snapshot) (api.Session, error) {
		session, err := s.findSession(condition, id)
		if err != nil {
			return api.Session{}, err
		}
		return s.renderSession(session), nil
	})
}

func (s *snapshot) querySessions() *gorm.DB {
	return workout.QueryVisibleSessions(s.db, s.viewerID)
}

// findSession loads one session and checks the viewer's access to its league.
func (s *snapshot) findSession(condition string, id uuid.UUID) (model.Session, error) {
	var session model.Session
	if err := s.querySessions().Where(condition, id).Take(&session).Error; err != nil {
		return model.Session{}, err
	}
	_, err := s.findLeague(session.LeagueID)
	return session, err
}

// renderSession needs the session's league to be loaded in the snapshot.
func (s *snapshot) renderSession(session model.Session) api.Session {
	league := s.leagues[session.LeagueID]
	hasRequested := workout.HasRequested(session, s.viewerID)
	rendered := api.Session{
		ID:                  session.ID,
		LeagueID:            league.ID,
		LeagueName:          league.Name,
		UserID:              session.UserID,
		Member:              RenderPerson(league, session.UserID),
		Kind:                session.Kind,
		StartedAt:           session.StartedAt,
		RequestWindowEndsAt: session.RequestWindowEndsAt,
		State:               session.State,
		WeekKey:             session.WeekKey,
		IsExtra:             session.IsExtra,
		HasRequested:        hasRequested,
		CanRequest:          !hasRequested && workout.CheckRequest(league, session, s.viewerID, s.now) == nil,
	}
	if session.Request != nil {
		rendered.Request = new(s.renderRequest(league, *session.Request))
	}
	if session.Selfie != nil {
		rendered.SelfieID = &session.Selfie.ID
	}
	return rendered
}

func (s *snapshot) renderSessions(sessions []model.Session) []api.Session {
	return lo.Map(sessions, func(session model.Session, _ int) api.Session { return s.renderSession(session) })
}

func (s *snapshot) renderRequest(league access.League, request model.SelfieRequest) api.SelfieRequest {
	rendered := api.SelfieRequest{
		ID:         request.ID,
		SessionID:  request.SessionID,
		CreatedAt:  request.CreatedAt,
		DeadlineAt: request.DeadlineAt,
	}
	if requesterID := request.RequesterIDs[0]; !league.HasBlocked(s.viewerID, requesterID) {
		rendered.RequesterID = &requesterID
		rendered.Requester = new(RenderPerson(league, requesterID))
	}
	return rendered
}

func hasSelfie(session model.Session, _ int) bool {
	return session.Selfie != nil
}

// renderSelfies takes sessions that each have a visible selfie. It runs up to two queries.
func (s *snapshot) renderSelfies(sessions []model.Session) ([]api.Selfie, error) {
	commentCounts, err := s.countComments(lo.Map(sessions, func(session model.Session, _ int) uuid.UUID {
		return session.Selfie.ID
	}))
	if err != nil {
		return nil, err
	}
	submittedIDs := lo.FilterMap(sessions, func(session model.Session, _ int) (uuid.UUID, bool) {
		return session.Selfie.ID, session.State == api.SessionStateSubmitted
	})
	reporterIDs, err := workout.LoadReporterIDs(s.db, submittedIDs...)
	return lo.Map(sessions, func(session model.Session, _ int) api.Selfie {
		return s.renderSelfie(session, commentCounts[session.Selfie.ID], reporterIDs[session.Selfie.ID])
	}), err
}

func (s *snapshot) renderSelfie(session model.Session, commentCount int, reporterIDs []uuid.UUID) api.Selfie {
	league, selfie := s.leagues[session.LeagueID], session.Selfie
	rendered := api.Selfie{
		ID:           selfie.ID,
		SessionID:    session.ID,
		UserID:       selfie.UserID,
		ImageID:      selfie.ImageID,
		Image:        RenderImage(*selfie.Image),
		Camera:       selfie.Camera,
		CapturedAt:   selfie.CapturedAt,
		UploadedAt:   selfie.UploadedAt,
		ReviewedBy:   selfie.ReviewedBy,
		CommentCount: commentCount,
		Session:      s.renderSession(session),
	}
	if session.State == api.SessionStateSubmitted {
		rendered.AutoApprovesAt = session.DueAt
		rendered.CanReview = workout.IsReviewer(league, session, reporterIDs, s.viewerID)
	}
	if selfie.ReviewedBy != nil && !league.HasBlocked(s.viewerID, *selfie.ReviewedBy) {
		rendered.Reviewer = new(RenderPerson(league, *selfie.ReviewedBy))
		rendered.RejectionReason = selfie.RejectionReason
	}
	return rendered
}
