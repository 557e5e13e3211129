package httpapi

import (
	"context"

	"sweatproof/server/api"
	"sweatproof/server/internal/league"
	"sweatproof/server/internal/view"
)

// LeagueHandlers serves leagues, invites and members.
type LeagueHandlers struct {
	Leagues *league.Service
	Reader  *view.Reader
}

func (h LeagueHandlers) GetHome(ctx context.Context, _ api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	home, err := h.Reader.GetHome(ctx, getUserID(ctx))
	return api.GetHome200JSONResponse(home), err
}

func (h LeagueHandlers) GetDashboard(ctx context.Context, request api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	dashboard, err := h.Reader.GetDashboard(ctx, request.LeagueID, getUserID(ctx))
	return api.GetDashboard200JSONResponse(dashboard), err
}

func (h LeagueHandlers) CreateLeague(ctx context.Context, request api.CreateLeagueRequestObject) (api.CreateLeagueResponseObject, error) {
	leagueID, err := h.Leagues.Create(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	created, err := h.Reader.GetLeague(ctx, leagueID, getUserID(ctx))
	return api.CreateLeague201JSONResponse(created), err
}

func (h LeagueHandlers) UpdateLeague(ctx context.Context, request api.UpdateLeagueRequestObject) (api.UpdateLeagueResponseObject, error) {
	if err := h.Leagues.Update(ctx, request.LeagueID, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	updated, err := h.Reader.GetLeague(ctx, request.LeagueID, getUserID(ctx))
	return api.UpdateLeague200JSONResponse(updated), err
}

func (h LeagueHandlers) RegenerateInvite(ctx context.Context, request api.RegenerateInviteRequestObject) (api.RegenerateInviteResponseObject, error) {
	if err := h.Leagues.RegenerateInvite(ctx, request.LeagueID, getUserID(ctx)); err != nil {
		return nil, err
	}
	updated, err := h.Reader.GetLeague(ctx, request.LeagueID, getUserID(ctx))
	return api.RegenerateInvite200JSONResponse(updated), err
}

func (h LeagueHandlers) PreviewInvite(ctx context.Context, request api.PreviewInviteRequestObject) (api.PreviewInviteResponseObject, error) {
	preview, err := h.Leagues.PreviewInvite(ctx, newInviteLookup(ctx, *request.Body))
	return api.PreviewInvite200JSONResponse(preview), err
}

func (h LeagueHandlers) JoinLeague(ctx context.Context, request api.JoinLeagueRequestObject) (api.JoinLeagueResponseObject, error) {
	leagueID, err := h.Leagues.Join(ctx, newInviteLookup(ctx, *request.Body))
	if err != nil {
		return nil, err
	}
	joined, err := h.Reader.GetLeague(ctx, leagueID, getUserID(ctx))
	return api.JoinLeague200JSONResponse(joined), err
}

func (h LeagueHandlers) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := h.Reader.ListMembers(ctx, request.LeagueID, getUserID(ctx))
	return api.ListMembers200JSONResponse(members), err
}

func (h LeagueHandlers) UpdateMembership(ctx context.Context, request api.UpdateMembershipRequestObject) (api.UpdateMembershipResponseObject, error) {
	if err := h.Leagues.SetChatAlertMode(ctx, request.LeagueID, getUserID(ctx), request.Body.ChatAlertMode); err != nil {
		return nil, err
	}
	updated, err := h.Reader.GetLeague(ctx, request.LeagueID, getUserID(ctx))
	return api.UpdateMembership200JSONResponse(updated), err
}

func newInviteLookup(ctx context.Context, input api.InviteInput) league.InviteLookup {
	return league.InviteLookup{UserID: getUserID(ctx), Address: getCaller(ctx).address, Input: input.Code}
}
