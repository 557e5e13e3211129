package httpapi

import (
	"context"

	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/view"
)

// HistoryHandlers serves Activity, past weeks, away weeks and statistics.
type HistoryHandlers struct {
	Reader *view.Reader
}

func (h HistoryHandlers) ListActivity(ctx context.Context, request api.ListActivityRequestObject) (api.ListActivityResponseObject, error) {
	params := request.Params
	filter := view.ActivityFilter{WeekKey: params.WeekKey, SelfiesOnly: lo.FromPtr(params.SelfiesOnly)}
	activity, err := h.Reader.ListActivity(ctx, request.LeagueID, getUserID(ctx), filter, view.Page{Cursor: params.Cursor, Limit: *params.Limit})
	return api.ListActivity200JSONResponse(activity), err
}
