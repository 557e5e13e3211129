package httpapi

import (
	"context"

	"sweatproof/server/api"
	"sweatproof/server/internal/account"
	"sweatproof/server/internal/league"
	"sweatproof/server/internal/moderation"
	"sweatproof/server/internal/view"
)

// PrivacyHandlers serves leaving, removal, blocks, reports and account deletion.
type PrivacyHandlers struct {
	Accounts   *account.Service
	Leagues    *league.Service
	Moderation *moderation.Service
	Reader     *view.Reader
}

func (h PrivacyHandlers) LeaveLeague(ctx context.Context, request api.LeaveLeagueRequestObject) (api.LeaveLeagueResponseObject, error) {
	return api.LeaveLeague204Response{}, h.Leagues.Leave(ctx, request.LeagueID, getUserID(ctx))
}

func (h PrivacyHandlers) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.Leagues.RemoveMember(ctx, request.LeagueID, getUserID(ctx), request.UserID)
}

func (h PrivacyHandlers) TransferOwnership(ctx context.Context, request api.TransferOwnershipRequestObject) (api.TransferOwnershipResponseObject, error) {
	if err := h.Leagues.TransferOwnership(ctx, request.LeagueID, getUserID(ctx), request.Body.UserID); err != nil {
		return nil, err
	}
	updated, err := h.Reader.GetLeague(ctx, request.LeagueID, getUserID(ctx))
	return api.TransferOwnership200JSONResponse(updated), err
}

func (h PrivacyHandlers) ListBlocks(ctx context.Context, _ api.ListBlocksRequestObject) (api.ListBlocksResponseObject, error) {
	blocks, err := h.Reader.ListBlocks(ctx, getUserID(ctx))
	return api.ListBlocks200JSONResponse(blocks), err
}

func (h PrivacyHandlers) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	if err := h.Accounts.Block(ctx, getUserID(ctx), request.UserID); err != nil {
		return nil, err
	}
	user, err := h.Reader.GetUser(ctx, getUserID(ctx))
	return api.BlockUser200JSONResponse(user), err
}

func (h PrivacyHandlers) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	if err := h.Accounts.Unblock(ctx, getUserID(ctx), request.UserID); err != nil {
		return nil, err
	}
	user, err := h.Reader.GetUser(ctx, getUserID(ctx))
	return api.UnblockUser200JSONResponse(user), err
}

func (h PrivacyHandlers) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.Moderation.CreateReport(ctx, getUserID(ctx), *request.Body)
}

func (h PrivacyHandlers) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, h.Accounts.Delete(ctx, getUserID(ctx))
}
