package league

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

const maxLeaguesPerUser = 50

// PreviewInvite describes the league behind a code, or fails as Join would.
func (s *Service) PreviewInvite(ctx context.Context, lookup InviteLookup) (api.InvitePreview, error) {
	row, err := s.findInvitedLeague(ctx, lookup)
	if err != nil {
		return api.InvitePreview{}, err
	}
	league, err := access.LoadMembers(s.DB.WithContext(ctx), row)
	if err != nil {
		return api.InvitePreview{}, err
	}
	preview := api.InvitePreview{
		Code:        league.InviteCode,
		Name:        league.Name,
		WeeklyGoal:  league.WeeklyGoal,
		MemberCount: len(league.ListActiveMembers()),
	}
	if league.GetMember(lookup.UserID).IsActive() {
		preview.LeagueID = &league.ID
		return preview, nil
	}
	return preview, checkAdmission(league, lookup.UserID, s.Clock.Now())
}

// Join adds the user to the league behind a code and returns the league's id.
// For a current member it changes nothing.
func (s *Service) Join(ctx context.Context, lookup InviteLookup) (uuid.UUID, error) {
	invited, err := s.findInvitedLeague(ctx, lookup)
	if err != nil {
		return uuid.Nil, err
	}
	return invited.ID, s.Log.Write(ctx, func(tx *event.Transaction) error {
		user, err := tx.LockActor(lookup.UserID)
		if err != nil {
			return err
		}
		write, err := tx.LockLeague(invited.ID)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errInviteInvalid // The last member has left since the look-up.
		}
		if err != nil || write.League.GetMember(user.ID).IsActive() {
			return err
		}
		if write.League.InviteCode != invited.InviteCode {
			return errInviteInvalid
		}
		if err := checkAdmission(write.League, user.ID, write.Now); err != nil {
			return err
		}
		return addMember(write, user)
	})
}

func checkAdmission(league access.League, userID uuid.UUID, now time.Time) error {
	switch {
	case league.GetMember(userID).Status == model.MembershipRemoved:
		return apperror.New(api.ErrorCodeMemberRemoved, "a removed member may not rejoin")
	case !now.Before(league.InviteExpiresAt):
		return apperror.New(api.ErrorCodeInviteExpired, "the code has expired")
	case len(league.ListActiveMembers()) >= league.MemberLimit:
		return apperror.New(api.ErrorCodeLeagueFull, "the league has reached its limit of %d members", league.MemberLimit)
	default:
		return nil
	}
}

// addMember admits a locked user, for the first time or again.
func addMember(write *event.LeagueWrite, user model.User) error {
	if user.DisplayName == "" {
		return apperror.New(api.ErrorCodeProfileIncomplete, "displayName must be set before joining a league")
	}
	var leagueCount int64
	if err := access.SelectLeagueIDs(write.DB, user.ID).Count(&leagueCount).Error; err != nil {
		return err
	}
	if leagueCount >= maxLeaguesPerUser {
		return apperror.New(api.ErrorCodeLeagueLimitReached, "a user may be in at most %d leagues", maxLeaguesPerUser)
	}

	joinSequence := write.Append(model.EventMemberJoined, user.ID, user.ID)
	err := write.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.Membership{
		LeagueID:      write.League.ID,
		UserID:        user.ID,
		Status:        model.MembershipActive,
		JoinedAt:      write.Now,
		ChatAlertMode: api.ChatAlertModeAll,
		// Messages from before the join are not unread.
		LastReadSequence: joinSequence,
	}).Error
	if err != nil {
		return err
	}
	if err := write.IncrementVisibilityVersion(user.ID); err != nil {
		return err
	}
	return write.ReloadMembers()
}
