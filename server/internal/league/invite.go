package league

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

const (
	failureWindow         = 10 * time.Minute
	maxFailuresPerUser    = 10
	maxFailuresPerAddress = 100
)

var errInviteInvalid = apperror.New(api.ErrorCodeInviteInvalid, "code matches no league's invite")

// InviteLookup is one attempt to use an invite.
type InviteLookup struct {
	UserID uuid.UUID
	// Address is the client's IP address.
	Address string
	// Input is the text that the user typed or pasted.
	Input string
}

type inviteFailure struct {
	UserID    uuid.UUID
	Address   string
	CreatedAt time.Time
}

// RegenerateInvite replaces the league's code, which revokes the previous one.
func (s *Service) RegenerateInvite(ctx context.Context, leagueID, actorID uuid.UUID) error {
	return s.writeAsOwner(ctx, leagueID, actorID, replaceInvite)
}

// DeleteExpiredInviteFailures removes the failures that no longer count toward a limit.
func (s *Service) DeleteExpiredInviteFailures(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&inviteFailure{}, "created_at <= ?", s.Clock.Now().Add(-failureWindow)).Error
}

func replaceInvite(write *event.LeagueWrite) error {
	if err := assignInvite(write.DB, &write.League.League, write.Now); err != nil {
		return err
	}
	return write.UpdateLeague("InviteCode", "InviteExpiresAt")
}

// findInvitedLeague resolves a code and limits guessing. It is a transaction of
// its own because the record of a failure has to be committed.
func (s *Service) findInvitedLeague(ctx context.Context, lookup InviteLookup) (model.League, error) {
	var league *model.League
	err := s.Log.Write(ctx, func(tx *event.Transaction) (err error) {
		// These locks keep the concurrent guesses of one user, or one address, within the limit.
		if _, err := tx.LockActor(lookup.UserID); err != nil {
			return err
		}
		if err := tx.DB.Exec("SELECT pg_advisory_xact_lock(hashtext('invite_failures'), hashtext(?))", lookup.Address).Error; err != nil {
			return err
		}
		now := model.ReadClock(s.Clock)
		if err := checkFailureLimit(tx.DB.Where("user_id = ?", lookup.UserID), "user", maxFailuresPerUser, now); err != nil {
			return err
		}
		if err := checkFailureLimit(tx.DB.Where("address = ?", lookup.Address), "address", maxFailuresPerAddress, now); err != nil {
			return err
		}
		if code, isValid := ParseInviteCode(lookup.Input); isValid {
			if league, err = database.FindOptional[model.League](tx.DB.Where("invite_code = ?", code)); err != nil || league != nil {
				return err
			}
		}
		return tx.DB.Create(&inviteFailure{UserID: lookup.UserID, Address: lookup.Address, CreatedAt: now}).Error
	})
	if err != nil {
		return model.League{}, err
	}
	if league == nil {
		return model.League{}, errInviteInvalid
	}
	return *league, nil
}

func checkFailureLimit(filter *gorm.DB, subject string, limit int, now time.Time) error {
	oldestCounted, err := database.FindOptional[inviteFailure](
		filter.Where("created_at > ?", now.Add(-failureWindow)).Order("created_at DESC").Offset(limit - 1))
	if err != nil || oldestCounted == nil {
		return err
	}
	failure := apperror.New(api.ErrorCodeRateLimited,
		"failed invite look-ups are limited to %d per %s in %s", limit, subject, failureWindow)
	failure.RetryAfter = oldestCounted.CreatedAt.Add(failureWindow).Sub(now)
	return failure
}
