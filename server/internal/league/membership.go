package league

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/workout"
)

// Leave ends the user's own membership.
func (s *Service) Leave(ctx context.Context, leagueID, userID uuid.UUID) error {
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		if _, err := tx.LockActor(userID); err != nil {
			return err
		}
		write, err := tx.LockLeagueAsMember(leagueID, userID)
		if err != nil {
			return err
		}
		_, err = Withdraw(write, userID)
		return err
	})
}

// Withdraw takes a locked user out of a league in which they are a current
// member. Without another member it deletes the league, which then accepts no events.
func Withdraw(write *event.LeagueWrite, userID uuid.UUID) (isLeagueDeleted bool, err error) {
	remaining := lo.Reject(write.League.ListActiveMembers(), func(member access.Member, _ int) bool { return member.UserID == userID })
	if len(remaining) == 0 {
		if err := write.DB.Delete(&write.League.League).Error; err != nil {
			return false, err
		}
		return true, write.IncrementVisibilityVersion(userID)
	}
	if write.League.OwnerID == userID {
		// A suspended owner could not manage the league, so that is the last resort.
		write.League.OwnerID = lo.FindOrElse(remaining, remaining[0], access.Member.CanAct).UserID
		if err := write.UpdateLeague("OwnerID"); err != nil {
			return false, err
		}
	}
	if err := endMembership(write, userID, model.MembershipLeft); err != nil {
		return false, err
	}
	write.Append(model.EventMemberLeft, userID, userID)
	return false, nil
}

// RemoveMember bars a user from the league and replaces the code that they may
// know. It also applies to a member who has left, who could otherwise rejoin.
func (s *Service) RemoveMember(ctx context.Context, leagueID, actorID, userID uuid.UUID) error {
	return s.Log.Write(ctx, func(tx *event.Transaction) error {
		if _, err := tx.LockUser(userID); err != nil {
			return err
		}
		write, err := tx.LockLeagueAsMember(leagueID, actorID)
		if err != nil {
			return err
		}
		if err := write.League.RequireOwner(actorID); err != nil {
			return err
		}
		switch {
		case !write.League.HasJoined(userID):
			return apperror.ErrNotFound
		case userID == actorID:
			return apperror.New(api.ErrorCodeInvalidRequest, "userId is the owner, who can leave but cannot be removed")
		case write.League.GetMember(userID).Status == model.MembershipRemoved:
			return nil
		}
		if err := endMembership(write, userID, model.MembershipRemoved); err != nil {
			return err
		}
		write.Append(model.EventMemberRemoved, actorID, userID)
		return replaceInvite(write)
	})
}

// TransferOwnership makes another current member the owner. Naming the current
// owner changes nothing, so a retry succeeds although its actor is no longer the owner.
func (s *Service) TransferOwnership(ctx context.Context, leagueID, actorID, newOwnerID uuid.UUID) error {
	return s.Log.WriteLeague(ctx, leagueID, actorID, func(write *event.LeagueWrite) error {
		if write.League.OwnerID == newOwnerID {
			return nil
		}
		if err := write.League.RequireOwner(actorID); err != nil {
			return err
		}
		if err := write.League.RequireMember(newOwnerID); err != nil {
			return err
		}
		write.League.OwnerID = newOwnerID
		write.Append(model.EventLeagueUpdated, actorID, leagueID)
		return write.UpdateLeague("OwnerID")
	})
}

func endMembership(write *event.LeagueWrite, userID uuid.UUID, status model.MembershipStatus) error {
	if err := workout.AbandonSessions(write, userID); err != nil {
		return err
	}
	if err := write.DB.Model(&model.Membership{LeagueID: write.League.ID, UserID: userID}).Update("status", status).Error; err != nil {
		return err
	}
	if err := write.IncrementVisibilityVersion(userID); err != nil {
		return err
	}
	return write.ReloadMembers()
}
