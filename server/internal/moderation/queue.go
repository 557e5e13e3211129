package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sweatproof/server/internal/cursor"
	"sweatproof/server/internal/model"
)

// PageSize is the length of a page of reports, accounts or audit entries.
const PageSize = 20

// Case is a report with everything that a moderator may see of it.
type Case struct {
	model.Report
	Reporter   model.User
	Author     model.User
	LeagueName string
	// Target is nil when it has been deleted.
	Target *Target `gorm:"-"`
}

// TableName maps Case to the table of its report.
func (Case) TableName() string { return "reports" }

// GetText returns the reported text: the copy while the report is open, the
// present text after an action, and nothing after a dismissal.
func (c Case) GetText() string {
	if c.Status == model.ReportActioned && c.Target != nil {
		return c.Target.Text
	}
	return c.TextCopy
}

// GetImageID returns the reported image, or nil if there is none to show.
func (c Case) GetImageID() *uuid.UUID {
	if c.Status == model.ReportDismissed || c.Target == nil {
		return nil
	}
	return c.Target.ImageID
}

// FindCase returns one report.
func (s *Service) FindCase(ctx context.Context, reportID uuid.UUID) (Case, error) {
	return findCase(s.DB.WithContext(ctx), reportID)
}

// CountOpenReports returns the length of the queue.
func (s *Service) CountOpenReports(ctx context.Context) (reportCount int64, err error) {
	err = s.DB.WithContext(ctx).Model(&model.Report{}).Where("status = 'open'").Count(&reportCount).Error
	return reportCount, err
}

// ListCases returns a page of the open reports, oldest first, or of the closed
// ones, newest first.
func (s *Service) ListCases(ctx context.Context, isOpen bool, pageCursor *string) ([]Case, *string, error) {
	db := s.DB.WithContext(ctx)
	query := queryCases(db).Where("status <> 'open'")
	if isOpen {
		query = queryCases(db).Where("status = 'open'")
	}
	cases, nextCursor, err := listPage(query, isOpen, pageCursor, func(c Case) (time.Time, uuid.UUID) { return c.CreatedAt, c.ID })
	if err != nil {
		return nil, nil, err
	}
	for index := range cases {
		if cases[index].Target, err = findTarget(db, cases[index].Report); err != nil {
			return nil, nil, err
		}
	}
	return cases, nextCursor, nil
}

// ListSuspensions returns a page with the latest "suspend" entry of each suspended account.
func (s *Service) ListSuspensions(ctx context.Context, pageCursor *string) ([]AuditEntry, *string, error) {
	return listEntries(s.DB.WithContext(ctx).Where(`audit_entries.id IN (
		SELECT DISTINCT ON (user_id) audit_entries.id FROM audit_entries JOIN users ON users.id = user_id
		WHERE action = 'suspend' AND suspended ORDER BY user_id, audit_entries.id DESC)`), pageCursor)
}

// ListAuditEntries returns a page of the audit log, newest first. A reportID
// limits it to that report.
func (s *Service) ListAuditEntries(ctx context.Context, reportID *uuid.UUID, pageCursor *string) ([]AuditEntry, *string, error) {
	return listEntries(s.DB.WithContext(ctx).Where(AuditEntry{ReportID: reportID}), pageCursor)
}

func queryCases(db *gorm.DB) *gorm.DB {
	return db.Preload("Reporter").Preload("Author").
		Select("reports.*, (SELECT name FROM leagues WHERE id = league_id) AS league_name")
}

func findCase(db *gorm.DB, reportID uuid.UUID) (found Case, err error) {
	if err = queryCases(db).Take(&found, "id = ?", reportID).Error; err == nil {
		found.Target, err = findTarget(db, found.Report)
	}
	return found, err
}

func listEntries(filter *gorm.DB, pageCursor *string) ([]AuditEntry, *string, error) {
	return listPage(filter.Preload("User").Preload("Report"), false, pageCursor,
		func(entry AuditEntry) (time.Time, uuid.UUID) { return entry.CreatedAt, entry.ID })
}

func listPage[Row any](query *gorm.DB, isAscending bool, pageCursor *string, getKey func(Row) (time.Time, uuid.UUID)) ([]Row, *string, error) {
	position, err := cursor.Decode[uuid.UUID](pageCursor)
	if err != nil {
		return nil, nil, err
	}
	order, condition := "created_at DESC, id DESC", "(created_at, id) < (?, ?)"
	if isAscending {
		order, condition = "created_at, id", "(created_at, id) > (?, ?)"
	}
	if position != nil {
		query = query.Where(condition, position.Time, position.Key)
	}
	var rows []Row
	if err := query.Order(order).Limit(PageSize + 1).Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	return cursor.CutPage(rows, PageSize, func(row Row) cursor.Position[uuid.UUID] {
		createdAt, id := getKey(row)
		return cursor.Position[uuid.UUID]{Time: createdAt, Key: id}
	})
}
