package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/chat"
	"sweatproof/server/internal/ratelimit"
	"sweatproof/server/internal/realtime"
	"sweatproof/server/internal/view"
)

// RealtimeHandlers serves the socket and catch-up.
type RealtimeHandlers struct {
	Hub     *realtime.Hub
	Chat    *chat.Service
	Reader  *view.Reader
	Limiter *ratelimit.WriteLimiter
	Logger  *slog.Logger
}

func (h RealtimeHandlers) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	page, err := h.Reader.ListEvents(ctx, request.LeagueID, getUserID(ctx), request.Params.After, *request.Params.Limit)
	return api.ListEvents200JSONResponse(page), err
}

// OpenSocket returns no response object, because the upgrade writes its own.
func (h RealtimeHandlers) OpenSocket(ctx context.Context, _ api.OpenSocketRequestObject) (api.OpenSocketResponseObject, error) {
	c := ctx.(*gin.Context)
	return nil, h.Hub.OpenSocket(c.Writer, c.Request, getCaller(ctx).session, h.handleFrame)
}

// handleFrame does for a frame what the middleware and SendMessage do for a request.
func (h RealtimeHandlers) handleFrame(ctx context.Context, userID uuid.UUID, data []byte) (reply any) {
	var clientID *uuid.UUID
	defer func() {
		if recovered := recover(); recovered != nil {
			reply = h.refuseFrame(ctx, clientID, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	frame, parseErr := parseFrame(data)
	if parseErr == nil {
		clientID = &frame.Message.ClientID
	}
	if err := cmp.Or(h.Limiter.CountWrite(userID), parseErr); err != nil {
		return h.refuseFrame(ctx, clientID, err)
	}
	sent, err := h.Chat.SendMessage(ctx, frame.LeagueID, userID, frame.Message)
	if err != nil {
		return h.refuseFrame(ctx, clientID, err)
	}
	return api.AcknowledgementFrame{Type: api.AcknowledgementFrameTypeMessageAcknowledged, Receipt: view.RenderReceipt(sent)}
}

func (h RealtimeHandlers) refuseFrame(ctx context.Context, clientID *uuid.UUID, err error) api.RefusalFrame {
	failure := apperror.Classify(err)
	if failure.Code == api.ErrorCodeInternal {
		h.Logger.ErrorContext(ctx, "frame failed", "error", err)
	}
	return api.RefusalFrame{
		Type:     api.RefusalFrameTypeMessageRefused,
		ClientID: clientID,
		Error:    api.Error{Code: failure.Code, Message: failure.Message},
	}
}
