package view

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
)

// GetLeague returns one of the viewer's leagues.
func (r *Reader) GetLeague(ctx context.Context, leagueID, viewerID uuid.UUID) (api.League, error) {
	return readSnapshot(ctx, r, viewerID, func(s *snapshot) (api.League, error) {
		league, err := s.findLeague(leagueID)
		if err != nil {
			return api.League{}, err
		}
		return s.renderLeague(league), nil
	})
}

// ListMembers returns a league's current and former members.
func (r *Reader) ListMembers(ctx context.Context, leagueID, viewerID uuid.UUID) (api.MemberList, error) {
	return readSnapshot(ctx, r, viewerID, func(s *snapshot) (api.MemberList, error) {
		league, err := s.findLeague(leagueID)
		if err != nil {
			return api.MemberList{}, err
		}
		return api.MemberList{Members: lo.Map(league.Members, func(member access.Member, _ int) api.Member {
			return api.Member{
				Person:   RenderPerson(league, member.UserID),
				Role:     getRole(league, member.UserID),
				JoinedAt: member.JoinedAt,
			}
		})}, nil
	})
}

func (s *snapshot) renderLeague(league access.League) api.League {
	rendered := api.League{
		ID:            league.ID,
		Name:          league.Name,
		OwnerID:       league.OwnerID,
		WeeklyGoal:    league.WeeklyGoal,
		AllowExtra:    league.AllowExtra,
		WeekStartDay:  league.WeekStartDay,
		Timezone:      league.Timezone,
		MemberLimit:   league.MemberLimit,
		MemberCount:   len(league.ListActiveMembers()),
		CreatedAt:     league.CreatedAt,
		Role:          getRole(league, s.viewerID),
		ChatAlertMode: league.GetMember(s.viewerID).ChatAlertMode,
	}
	if rendered.Role == api.RoleOwner {
		rendered.InviteCode = &league.InviteCode
		rendered.InviteExpiresAt = &league.InviteExpiresAt
		rendered.InviteURL = new(s.publicURL + "/invite/" + league.InviteCode)
	}
	return rendered
}

func getRole(league access.League, userID uuid.UUID) api.Role {
	if league.OwnerID == userID {
		return api.RoleOwner
	}
	return api.RoleMember
}
