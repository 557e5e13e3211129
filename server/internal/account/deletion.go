package account

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"

	"sweatproof/server/internal/access"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/identity"
	"sweatproof/server/internal/league"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/outbox"
	"sweatproof/server/internal/workout"
)

const appleRevocations outbox.Queue[model.AppleGrant] = "apple-revocation"

// erasureStatements run in order. Deleting an image also deletes its selfie and
// queues its files.
var erasureStatements = []string{
	"DELETE FROM images WHERE owner_id = @user",
	"DELETE FROM reactions WHERE user_id = @user",
	"DELETE FROM blocks WHERE blocker_id = @user",
	"DELETE FROM invite_failures WHERE user_id = @user",
	"UPDATE reports SET text_copy = '' WHERE target_type = 'member' AND author_id = @user",
	"UPDATE users SET deleted = true, suspended = false, display_name = '', last_seen_intro_version = '', workout_notif = false WHERE id = @user",
}

// Delete erases the caller's own account.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		if _, err := tx.LockActor(userID); err != nil {
			return err
		}
		return Erase(tx, userID)
	})
}

// Erase deletes the account of a locked user. What lies outside PostgreSQL is
// queued in the same transaction, so a crash cannot leave the deletion half done.
func Erase(tx *event.Transaction, userID uuid.UUID) error {
	writes, err := tx.LockLeagues(access.SelectJoinedLeagueIDs(tx.DB, userID))
	if err != nil {
		return err
	}
	for _, write := range writes {
		if err := eraseMember(write, userID); err != nil {
			return err
		}
	}
	for _, statement := range erasureStatements {
		if err := tx.DB.Exec(statement, sql.Named("user", userID)).Error; err != nil {
			return err
		}
	}
	if err := tx.RevokeAuthSessions("user_id = ?", userID); err != nil {
		return err
	}
	return deleteIdentity(tx, userID)
}

// RevokeAppleGrants revokes the grants of deleted accounts.
func (s *Service) RevokeAppleGrants(ctx context.Context) error {
	return appleRevocations.RunDueJobs(ctx, s.DB, s.Clock.Now, func(ctx context.Context, grant model.AppleGrant) error {
		provider, exists := s.Providers[grant.ProviderID]
		if !exists {
			return fmt.Errorf("provider %q is no longer configured", grant.ProviderID)
		}
		return identity.RevokeAppleGrant(ctx, provider.Provider, grant)
	})
}

func eraseMember(write *event.LeagueWrite, userID uuid.UUID) error {
	if write.League.GetMember(userID).IsActive() {
		if isLeagueDeleted, err := league.Withdraw(write, userID); err != nil || isLeagueDeleted {
			return err
		}
	}
	// A selfie whose automatic approval is already due keeps its result.
	if err := workout.ApplyDueTransitions(write); err != nil {
		return err
	}
	write.Append(model.EventMemberUpdated, userID, userID)
	return workout.AbandonReviews(write, userID)
}

func deleteIdentity(tx *event.Transaction, userID uuid.UUID) error {
	var subject model.Identity
	if err := tx.DB.Take(&subject, "user_id = ?", userID).Error; err != nil {
		return err
	}
	if subject.AppleGrant != nil {
		if err := appleRevocations.Add(tx.DB, *subject.AppleGrant); err != nil {
			return err
		}
	}
	return tx.DB.Delete(&subject).Error
}
