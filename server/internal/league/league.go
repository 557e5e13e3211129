// Package league manages leagues, their invites and their members.
package league

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/text"
	"sweatproof/server/internal/week"
	"sweatproof/server/internal/workout"
)

const (
	maxNameLength      = 40
	defaultMemberLimit = 20
)

// Service performs the writes of leagues and memberships.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	Log   *event.Log
}

// Create makes a league that ownerID owns and returns its id.
func (s *Service) Create(ctx context.Context, ownerID uuid.UUID, input api.LeagueInput) (uuid.UUID, error) {
	name, err := text.CleanName("name", input.Name, maxNameLength)
	if err != nil {
		return uuid.Nil, err
	}
	if _, err := week.LoadLocation(input.Timezone); err != nil {
		return uuid.Nil, apperror.New(api.ErrorCodeInvalidRequest, "timezone %q is not an IANA time zone name", input.Timezone)
	}
	league := model.League{
		ID:           deriveLeagueID(ownerID, input.ClientID),
		Name:         name,
		OwnerID:      ownerID,
		WeeklyGoal:   input.WeeklyGoal,
		AllowExtra:   input.AllowExtra,
		WeekStartDay: input.WeekStartDay,
		Timezone:     input.Timezone,
		MemberLimit:  defaultMemberLimit,
	}
	return league.ID, s.Log.Write(ctx, func(tx *event.Transaction) error {
		owner, err := tx.LockActor(ownerID)
		if err != nil {
			return err
		}
		if existing, err := database.FindOptional[model.League](tx.DB.Where("id = ?", league.ID)); err != nil || existing != nil {
			return err
		}
		league.CreatedAt = model.ReadClock(s.Clock)
		if err := assignInvite(tx.DB, &league, league.CreatedAt); err != nil {
			return err
		}
		if err := tx.DB.Create(&league).Error; err != nil {
			return err
		}
		write, err := tx.LockLeague(league.ID)
		if err != nil {
			return err
		}
		write.Now = league.CreatedAt
		if err := addMember(write, owner); err != nil {
			return err
		}
		return workout.ApplyGoal(write)
	})
}

// deriveLeagueID gives a repeated request the id of the league that it first created.
func deriveLeagueID(ownerID uuid.UUID, clientID *uuid.UUID) uuid.UUID {
	if clientID == nil {
		return model.NewID()
	}
	return uuid.NewSHA1(ownerID, clientID[:])
}

// Update changes the settings that are present in update.
func (s *Service) Update(ctx context.Context, leagueID, actorID uuid.UUID, update api.LeagueUpdate) error {
	return s.writeAsOwner(ctx, leagueID, actorID, func(write *event.LeagueWrite) (err error) {
		league := &write.League
		if league.Name, err = text.CleanName("name", lo.FromPtrOr(update.Name, league.Name), maxNameLength); err != nil {
			return err
		}
		league.WeeklyGoal = lo.FromPtrOr(update.WeeklyGoal, league.WeeklyGoal)
		league.AllowExtra = lo.FromPtrOr(update.AllowExtra, league.AllowExtra)
		if err := write.UpdateLeague("Name", "WeeklyGoal", "AllowExtra"); err != nil {
			return err
		}
		return workout.ApplyGoal(write)
	})
}

// SetChatAlertMode changes the member's own chat notifications for one league.
func (s *Service) SetChatAlertMode(ctx context.Context, leagueID, userID uuid.UUID, mode api.ChatAlertMode) error {
	return s.Log.WriteLeague(ctx, leagueID, userID, func(write *event.LeagueWrite) error {
		return write.DB.Model(&model.Membership{LeagueID: leagueID, UserID: userID}).Update("chat_alert_mode", mode).Error
	})
}

// writeAsOwner runs an owner's change and announces it as "league.updated".
func (s *Service) writeAsOwner(ctx context.Context, leagueID, actorID uuid.UUID, change func(write *event.LeagueWrite) error) error {
	return s.Log.WriteLeague(ctx, leagueID, actorID, func(write *event.LeagueWrite) error {
		if err := write.League.RequireOwner(actorID); err != nil {
			return err
		}
		write.Append(model.EventLeagueUpdated, actorID, leagueID)
		return change(write)
	})
}
