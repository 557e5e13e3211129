package model

import (
	"time"

	"github.com/google/uuid"

	"sweatproof/server/api"
)

// ReportStatus tells whether and how a moderator has closed a report.
type ReportStatus string

// The values of ReportStatus.
const (
	ReportOpen      ReportStatus = "open"
	ReportActioned  ReportStatus = "actioned"
	ReportDismissed ReportStatus = "dismissed"
)

// Report is a member's complaint. In any status it hides its target from the reporter.
type Report struct {
	ID         uuid.UUID
	ReporterID uuid.UUID
	// LeagueID is nil once the league has been deleted.
	LeagueID   *uuid.UUID
	TargetType api.ReportTargetType
	TargetID   uuid.UUID
	// AuthorID is the target's author, or the reported member.
	AuthorID uuid.UUID
	// TextCopy is the target's text, or the member's name, until the report is closed.
	TextCopy  string
	Reason    api.ReportReason
	Note      *string
	Status    ReportStatus
	CreatedAt time.Time
}
