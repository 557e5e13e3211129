package moderation

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/account"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

// Action is a moderator's decision.
type Action string

// The values of Action. ActionDelete, the deletion of an account at its
// holder's request, is the only one that concerns no report.
const (
	ActionHide      Action = "hide"
	ActionRestore   Action = "restore"
	ActionSuspend   Action = "suspend"
	ActionReinstate Action = "reinstate"
	ActionDismiss   Action = "dismiss"
	ActionDelete    Action = "delete"
)

// ErrActionUnavailable is usually the result of a page that is out of date.
var ErrActionUnavailable = errors.New("the action does not apply to the report's present state")

// AuditEntry records an action. It holds ids and no name or content of a member.
type AuditEntry struct {
	ID             uuid.UUID
	ModeratorEmail string
	Action         Action
	UserID         uuid.UUID
	ReportID       *uuid.UUID
	CreatedAt      time.Time

	User   *model.User   `gorm:"->"`
	Report *model.Report `gorm:"->"`
}

// ListActions returns what a moderator may do about the report now.
func (c Case) ListActions() []Action {
	isItem := c.Target != nil && c.TargetType != api.ReportTargetTypeMember
	isDismissed := c.Status == model.ReportDismissed
	return lo.Compact([]Action{
		lo.Ternary(isItem && !c.Target.Hidden && !isDismissed, ActionHide, ""),
		lo.Ternary(isItem && c.Target.Hidden && !isDismissed, ActionRestore, ""),
		lo.Ternary(!c.Author.Suspended && !c.Author.Deleted && !isDismissed, ActionSuspend, ""),
		lo.Ternary(c.Author.Suspended, ActionReinstate, ""),
		lo.Ternary(c.Status == model.ReportOpen, ActionDismiss, ""),
	})
}

// ApplyAction carries out a decision on a report and records it in the audit log.
func (s *Service) ApplyAction(ctx context.Context, moderatorEmail string, reportID uuid.UUID, action Action) error {
	var report model.Report
	if err := s.DB.WithContext(ctx).Take(&report, "id = ?", reportID).Error; err != nil {
		return err
	}
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		// This lock serializes all decisions about one author.
		if _, err := tx.LockUser(report.AuthorID); err != nil {
			return err
		}
		// The author has joined the report's league, so it is among these.
		writes, err := tx.LockLeagues(access.SelectJoinedLeagueIDs(tx.DB, report.AuthorID))
		if err != nil {
			return err
		}
		current, err := findCase(tx.DB, reportID)
		if err != nil {
			return err
		}
		if !slices.Contains(current.ListActions(), action) {
			return ErrActionUnavailable
		}
		switch action {
		case ActionHide, ActionRestore:
			write, _ := lo.Find(writes, func(write *event.LeagueWrite) bool { return write.League.ID == *current.LeagueID })
			err = setHidden(write, report, action == ActionHide)
		case ActionSuspend, ActionReinstate:
			err = setSuspended(tx, writes, report, action == ActionSuspend)
		default:
			err = closeReports(tx.DB.Where("id = ?", reportID), model.ReportDismissed)
		}
		if err != nil {
			return err
		}
		return s.recordAction(tx, AuditEntry{ModeratorEmail: moderatorEmail, Action: action, UserID: report.AuthorID, ReportID: &reportID})
	})
}

// DeleteAccount erases the account of someone who asked for that outside the app.
func (s *Service) DeleteAccount(ctx context.Context, moderatorEmail string, userID uuid.UUID) error {
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		user, err := tx.LockUser(userID)
		if err != nil {
			return err
		}
		if user.Deleted {
			return apperror.ErrNotFound
		}
		if err := account.Erase(tx, userID); err != nil {
			return err
		}
		return s.recordAction(tx, AuditEntry{ModeratorEmail: moderatorEmail, Action: ActionDelete, UserID: userID})
	})
}

func (s *Service) recordAction(tx *event.Transaction, entry AuditEntry) error {
	entry.ID, entry.CreatedAt = model.NewID(), model.ReadClock(s.Clock)
	return tx.DB.Create(&entry).Error
}

// setHidden also closes every open report of the item.
func setHidden(write *event.LeagueWrite, report model.Report, isHidden bool) error {
	kind := targetKinds[report.TargetType]
	if err := write.DB.Table(kind.table).Where("id = ?", report.TargetID).Update("hidden", isHidden).Error; err != nil {
		return err
	}
	write.AppendAt(write.Now, lo.Ternary(isHidden, kind.hideEvent, kind.restoreEvent), nil, report.TargetID)
	return closeReports(write.DB.Where("target_id = ?", report.TargetID), model.ReportActioned)
}

func setSuspended(tx *event.Transaction, writes []*event.LeagueWrite, report model.Report, isSuspended bool) error {
	if err := tx.DB.Model(&model.User{ID: report.AuthorID}).Update("suspended", isSuspended).Error; err != nil {
		return err
	}
	for _, write := range writes {
		if !write.League.GetMember(report.AuthorID).IsActive() {
			continue
		}
		// Who may review a selfie depends on whether its requester is suspended.
		write.AppendAt(write.Now, model.EventMemberUpdated, nil, report.AuthorID)
		if err := write.ReloadMembers(); err != nil {
			return err
		}
	}
	if !isSuspended {
		return nil
	}
	if err := tx.RevokeAuthSessions("user_id = ?", report.AuthorID); err != nil {
		return err
	}
	return closeReports(tx.DB.Where("id = ?", report.ID), model.ReportActioned)
}

func closeReports(filter *gorm.DB, status model.ReportStatus) error {
	return filter.Model(&model.Report{}).Where("status = 'open'").Updates(map[string]any{"status": status, "text_copy": ""}).Error
}
