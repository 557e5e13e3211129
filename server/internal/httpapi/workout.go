package httpapi

import (
	"context"
	"time"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/view"
	"sweatproof/server/internal/workout"
)

// WorkoutHandlers serves sessions, selfie requests, selfies and comments.
type WorkoutHandlers struct {
	Workouts *workout.Service
	Reader   *view.Reader
}

func (h WorkoutHandlers) StartSession(ctx context.Context, request api.StartSessionRequestObject) (api.StartSessionResponseObject, error) {
	sessionID, err := h.Workouts.Start(ctx, request.LeagueID, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	session, err := h.Reader.GetSession(ctx, sessionID, getUserID(ctx))
	return api.StartSession201JSONResponse(session), err
}

func (h WorkoutHandlers) RequestSelfie(ctx context.Context, request api.RequestSelfieRequestObject) (api.RequestSelfieResponseObject, error) {
	if err := h.Workouts.RequestSelfie(ctx, request.SessionID, getUserID(ctx)); err != nil {
		return nil, err
	}
	session, err := h.Reader.GetSession(ctx, request.SessionID, getUserID(ctx))
	return api.RequestSelfie200JSONResponse(session), err
}

func (h WorkoutHandlers) GetRequest(ctx context.Context, request api.GetRequestRequestObject) (api.GetRequestResponseObject, error) {
	session, err := h.Reader.GetSessionOfRequest(ctx, request.RequestID, getUserID(ctx))
	return api.GetRequest200JSONResponse(session), err
}

func (h WorkoutHandlers) SubmitSelfie(ctx context.Context, request api.SubmitSelfieRequestObject) (api.SubmitSelfieResponseObject, error) {
	received, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	submission := workout.Submission{
		RequestID: request.RequestID,
		UserID:    getUserID(ctx),
		Camera:    api.Camera(received.fields.Get("camera")),
		Data:      received.image,
	}
	if !submission.Camera.Valid() {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "camera must be front or rear")
	}
	if submission.CapturedAt, err = time.Parse(time.RFC3339, received.fields.Get("capturedAt")); err != nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "capturedAt must be an RFC 3339 time")
	}
	selfieID, err := h.Workouts.SubmitSelfie(ctx, submission)
	if err != nil {
		return nil, err
	}
	selfie, err := h.Reader.GetSelfie(ctx, selfieID, getUserID(ctx))
	return api.SubmitSelfie201JSONResponse(selfie), err
}

func (h WorkoutHandlers) GetSelfie(ctx context.Context, request api.GetSelfieRequestObject) (api.GetSelfieResponseObject, error) {
	selfie, err := h.Reader.GetSelfie(ctx, request.SelfieID, getUserID(ctx))
	return api.GetSelfie200JSONResponse(selfie), err
}

func (h WorkoutHandlers) ReviewSelfie(ctx context.Context, request api.ReviewSelfieRequestObject) (api.ReviewSelfieResponseObject, error) {
	if err := h.Workouts.ReviewSelfie(ctx, request.SelfieID, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	selfie, err := h.Reader.GetSelfie(ctx, request.SelfieID, getUserID(ctx))
	return api.ReviewSelfie200JSONResponse(selfie), err
}

func (h WorkoutHandlers) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	page := view.Page{Cursor: request.Params.Cursor, Limit: *request.Params.Limit}
	comments, err := h.Reader.ListComments(ctx, request.SelfieID, getUserID(ctx), page)
	return api.ListComments200JSONResponse(comments), err
}

func (h WorkoutHandlers) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	commentID, err := h.Workouts.CreateComment(ctx, request.SelfieID, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	comment, err := h.Reader.GetComment(ctx, commentID, getUserID(ctx))
	return api.CreateComment201JSONResponse(comment), err
}

func (h WorkoutHandlers) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	return api.DeleteComment204Response{}, h.Workouts.DeleteComment(ctx, request.CommentID, getUserID(ctx))
}
