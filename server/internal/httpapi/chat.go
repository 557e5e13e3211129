package httpapi

import (
	"context"

	"github.com/google/uuid"

	"sweatproof/server/api"
	"sweatproof/server/internal/chat"
	"sweatproof/server/internal/realtime"
	"sweatproof/server/internal/view"
)

// ChatHandlers serves the chat operations.
type ChatHandlers struct {
	Chat   *chat.Service
	Reader *view.Reader
	Hub    *realtime.Hub
}

func (h ChatHandlers) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.Reader.ListMessages(ctx, request.LeagueID, getUserID(ctx), request.Params)
	return api.ListMessages200JSONResponse(page), err
}

func (h ChatHandlers) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	sent, err := h.Chat.SendMessage(ctx, request.LeagueID, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SendMessage201JSONResponse(view.RenderReceipt(sent)), nil
}

func (h ChatHandlers) UploadChatImage(ctx context.Context, request api.UploadChatImageRequestObject) (api.UploadChatImageResponseObject, error) {
	received, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := h.Chat.UploadImage(ctx, request.LeagueID, getUserID(ctx), received.image)
	return api.UploadChatImage201JSONResponse(view.RenderImage(image)), err
}

func (h ChatHandlers) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	return api.DeleteMessage204Response{}, h.Chat.DeleteMessage(ctx, request.MessageID, getUserID(ctx))
}

func (h ChatHandlers) AddReaction(ctx context.Context, request api.AddReactionRequestObject) (api.AddReactionResponseObject, error) {
	return api.AddReaction204Response{}, h.Chat.AddReaction(ctx, request.MessageID, getUserID(ctx), request.Emoji)
}

func (h ChatHandlers) RemoveReaction(ctx context.Context, request api.RemoveReactionRequestObject) (api.RemoveReactionResponseObject, error) {
	return api.RemoveReaction204Response{}, h.Chat.RemoveReaction(ctx, request.MessageID, getUserID(ctx), request.Emoji)
}

func (h ChatHandlers) MarkRead(ctx context.Context, request api.MarkReadRequestObject) (api.MarkReadResponseObject, error) {
	userID := getUserID(ctx)
	if err := h.Chat.MarkRead(ctx, request.LeagueID, userID, request.Body.Sequence); err != nil {
		return nil, err
	}
	state, err := h.Reader.GetReadState(ctx, request.LeagueID, userID)
	if err != nil {
		return nil, err
	}
	h.Hub.SendToUsers([]uuid.UUID{userID}, api.ReadFrame{Type: api.ReadFrameTypeReadUpdated, ReadState: state})
	return api.MarkRead200JSONResponse(state), nil
}

func (h ChatHandlers) ListReadStates(ctx context.Context, _ api.ListReadStatesRequestObject) (api.ListReadStatesResponseObject, error) {
	states, err := h.Reader.ListReadStates(ctx, getUserID(ctx))
	return api.ListReadStates200JSONResponse{ReadStates: states}, err
}
