package workout

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/internal/access"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/model"
)

// Service performs the writes of sessions, selfies and comments.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Log    *event.Log
	Images *media.Store
}

// QuerySessions selects sessions with their request and selfie.
func QuerySessions(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Session{}).Joins("Request").Joins("Selfie")
}

// QueryVisibleSessions is QuerySessions with the selfie's image, and without
// the selfies that viewerID may not see.
func QueryVisibleSessions(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.Model(&model.Session{}).Joins("Request").
		Joins("Selfie", db.Where(access.IsSelfieVisible("Selfie", viewerID))).
		Joins("Selfie.Image")
}

// LoadReporterIDs returns, by selfie id, the users who reported each selfie.
func LoadReporterIDs(db *gorm.DB, selfieIDs ...uuid.UUID) (map[uuid.UUID][]uuid.UUID, error) {
	if len(selfieIDs) == 0 {
		return nil, nil
	}
	var reports []model.Report
	err := db.Select("target_id", "reporter_id").Find(&reports, "target_id IN ?", selfieIDs).Error
	return lo.GroupByMap(reports, func(report model.Report) (uuid.UUID, uuid.UUID) { return report.TargetID, report.ReporterID }), err
}

// writeSession locks the league of the session that findSession selects, applies
// the league's due transitions, and passes the up-to-date session to change.
func (s *Service) writeSession(
	ctx context.Context,
	actorID uuid.UUID,
	findSession func(db *gorm.DB) *gorm.DB,
	change func(write *event.LeagueWrite, session *model.Session) error,
) error {
	var unlocked model.Session
	if err := findSession(s.DB.WithContext(ctx)).Take(&unlocked).Error; err != nil {
		return err
	}
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		if _, err := tx.LockActor(actorID); err != nil {
			return err
		}
		write, err := tx.LockLeagueAsMember(unlocked.LeagueID, actorID)
		if err != nil {
			return err
		}
		if err := ApplyDueTransitions(write); err != nil {
			return err
		}
		var session model.Session
		if err := findSession(write.DB).Take(&session).Error; err != nil {
			return err
		}
		return change(write, &session)
	})
}

func findByVisibleSelfie(selfieID, viewerID uuid.UUID) func(db *gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return QueryVisibleSessions(db, viewerID).Where(`"Selfie".id = ?`, selfieID)
	}
}

func storeState(write *event.LeagueWrite, session *model.Session) error {
	if session.DueAt != nil {
		write.AddDeadline(*session.DueAt)
	}
	return write.DB.Select("State", "DueAt", "Reminded", "Abandoned").Updates(session).Error
}
