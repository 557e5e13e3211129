// Package moderation takes members' reports and applies moderators' decisions.
package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/mail"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/outbox"
	"sweatproof/server/internal/text"
)

const maxNoteLength = 500

const reportMail outbox.Queue[mail.Message] = "report-mail"

// Service performs the reads and writes of reports.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	Log   *event.Log
	// MailSender is nil when mail is not configured.
	MailSender      mail.Sender
	ModeratorEmails []string
	PublicURL       string
}

// CreateReport files a report, which hides a reported item from the reporter.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, input api.ReportInput) error {
	note, err := text.CleanOptional("note", lo.FromPtr(input.Note), maxNoteLength)
	if err != nil {
		return err
	}
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		if _, err := tx.LockActor(reporterID); err != nil {
			return err
		}
		write, err := tx.LockLeagueAsMember(input.LeagueID, reporterID)
		if err != nil {
			return err
		}
		report := model.Report{
			ID:         model.NewID(),
			ReporterID: reporterID,
			LeagueID:   &input.LeagueID,
			TargetType: input.TargetType,
			TargetID:   input.TargetID,
			Reason:     input.Reason,
			Note:       lo.EmptyableToPtr(note),
			Status:     model.ReportOpen,
			CreatedAt:  write.Now,
		}
		if earlier, err := findEarlierReport(tx.DB, report); err != nil || earlier != nil {
			return err
		}
		target, err := findTarget(tx.DB, report)
		switch {
		case err != nil:
			return err
		case target == nil || target.Hidden:
			return apperror.ErrNotFound
		case target.AuthorID == reporterID:
			return apperror.New(api.ErrorCodeInvalidRequest, "targetId must not be the caller or the caller's own content")
		}
		report.AuthorID, report.TextCopy = target.AuthorID, target.Text
		if err := tx.DB.Create(&report).Error; err != nil {
			return err
		}
		if err := s.queueMail(tx.DB, report.ID); err != nil {
			return err
		}
		return tx.IncrementVisibilityVersion(reporterID)
	})
}

// SendDueMail delivers the queued notices of new reports.
func (s *Service) SendDueMail(ctx context.Context) error {
	return reportMail.RunDueJobs(ctx, s.DB, s.Clock.Now, s.MailSender.Send)
}

// findEarlierReport finds a report that makes this one a repetition. A member
// can be reported again once the earlier report is closed; an item cannot.
func findEarlierReport(db *gorm.DB, report model.Report) (*model.Report, error) {
	return database.FindOptional[model.Report](db.
		Where("reporter_id = ? AND target_id = ? AND league_id = ?", report.ReporterID, report.TargetID, report.LeagueID).
		Where("status = 'open' OR target_type <> 'member'"))
}

// queueMail adds a job per moderator, so that one refused address delays no other.
func (s *Service) queueMail(db *gorm.DB, reportID uuid.UUID) error {
	if s.MailSender == nil {
		return nil
	}
	body := fmt.Sprintf("A member has filed a report. Review it in the console:\n\n%s/console/reports/%s\n", s.PublicURL, reportID)
	for _, email := range s.ModeratorEmails {
		if err := reportMail.Add(db, mail.Message{To: email, Subject: "New Sweatproof report", Body: body}); err != nil {
			return err
		}
	}
	return nil
}
