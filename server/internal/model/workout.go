package model

import (
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
)

// Session is one workout.
type Session struct {
	ID       uuid.UUID
	LeagueID uuid.UUID
	UserID   uuid.UUID
	ClientID uuid.UUID
	Kind     *api.WorkoutKind
	State    api.SessionState
	WeekKey  string
	IsExtra  bool
	// Reminded is set once the reminder of the selfie deadline has been raised.
	Reminded bool
	// Abandoned is set when the member left, which rules out a late upload.
	Abandoned           bool
	StartedAt           time.Time
	RequestWindowEndsAt time.Time
	// DueAt is the time of the next automatic transition. It is set exactly
	// while the session is pending: open, requested or submitted.
	DueAt *time.Time

	Request *SelfieRequest `gorm:"->"`
	Selfie  *Selfie        `gorm:"->"`
}

// IsActive reports whether the session keeps its member from starting another.
func (s Session) IsActive() bool {
	return s.State == api.SessionStateOpen || s.State == api.SessionStateRequested
}

// IsCounted reports whether the session counts toward the weekly goal.
func (s Session) IsCounted() bool {
	return s.State == api.SessionStateApproved || s.State == api.SessionStateUnchallenged
}

// WasAnswered reports whether the member submitted a selfie in time.
func (s Session) WasAnswered() bool {
	return s.State == api.SessionStateSubmitted || s.State == api.SessionStateApproved || s.State == api.SessionStateRejected
}

// SelfieRequest is the one request of a session.
type SelfieRequest struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	// RequesterIDs is in order of arrival and never empty.
	RequesterIDs IDList
	CreatedAt    time.Time
	DeadlineAt   time.Time
}

// Selfie answers a request.
type Selfie struct {
	ID              uuid.UUID
	SessionID       uuid.UUID
	UserID          uuid.UUID
	ImageID         uuid.UUID
	Camera          api.Camera
	ReviewedBy      *uuid.UUID
	RejectionReason *string
	// Hidden is set by a moderator.
	Hidden     bool
	CapturedAt time.Time
	UploadedAt time.Time

	Image *Image `gorm:"->"`
}

// TableName overrides GORM's pluralization.
func (Selfie) TableName() string { return "selfies" }

// Comment is a remark on a selfie. A deleted comment keeps its row, without
// text, so that a repeated send does not create it again.
type Comment struct {
	ID        uuid.UUID
	SelfieID  uuid.UUID
	LeagueID  uuid.UUID
	UserID    uuid.UUID
	ClientID  uuid.UUID
	Text      string
	Deleted   bool
	Hidden    bool
	CreatedAt time.Time
}
