package httpapi

import (
	"context"

	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/view"
	"sweatproof/server/internal/workout"
)

// HistoryHandlers serves Activity, past weeks, away weeks and statistics.
type HistoryHandlers struct {
	Workouts *workout.Service
	Reader   *view.Reader
}

func (h HistoryHandlers) ListActivity(ctx context.Context, request api.ListActivityRequestObject) (api.ListActivityResponseObject, error) {
	params := request.Params
	filter := view.ActivityFilter{WeekKey: params.WeekKey, SelfiesOnly: lo.FromPtr(params.SelfiesOnly)}
	activity, err := h.Reader.ListActivity(ctx, request.LeagueID, getUserID(ctx), filter, view.Page{Cursor: params.Cursor, Limit: *params.Limit})
	return api.ListActivity200JSONResponse(activity), err
}

func (h HistoryHandlers) GetWeekResults(ctx context.Context, request api.GetWeekResultsRequestObject) (api.GetWeekResultsResponseObject, error) {
	results, err := h.Reader.GetWeekResults(ctx, request.LeagueID, getUserID(ctx), request.WeekKey)
	return api.GetWeekResults200JSONResponse(results), err
}

func (h HistoryHandlers) MarkAwayWeek(ctx context.Context, request api.MarkAwayWeekRequestObject) (api.MarkAwayWeekResponseObject, error) {
	return api.MarkAwayWeek204Response{}, h.Workouts.SetAway(ctx, request.LeagueID, getUserID(ctx), request.WeekKey, true)
}

func (h HistoryHandlers) UnmarkAwayWeek(ctx context.Context, request api.UnmarkAwayWeekRequestObject) (api.UnmarkAwayWeekResponseObject, error) {
	return api.UnmarkAwayWeek204Response{}, h.Workouts.SetAway(ctx, request.LeagueID, getUserID(ctx), request.WeekKey, false)
}

func (h HistoryHandlers) GetStatistics(ctx context.Context, request api.GetStatisticsRequestObject) (api.GetStatisticsResponseObject, error) {
	profile := view.Profile{UserID: request.UserID, LeagueID: request.Params.LeagueID}
	statistics, err := h.Reader.GetStatistics(ctx, profile, getUserID(ctx))
	return api.GetStatistics200JSONResponse(statistics), err
}

func (h HistoryHandlers) ListUserSelfies(ctx context.Context, request api.ListUserSelfiesRequestObject) (api.ListUserSelfiesResponseObject, error) {
	params := request.Params
	profile := view.Profile{UserID: request.UserID, LeagueID: params.LeagueID}
	selfies, err := h.Reader.ListUserSelfies(ctx, profile, getUserID(ctx), view.Page{Cursor: params.Cursor, Limit: *params.Limit})
	return api.ListUserSelfies200JSONResponse(selfies), err
}
