package httpapi

import (
	"context"

	"sweatproof/server/api"
	"sweatproof/server/internal/notification"
)

// NotificationHandlers serves device registration and the background poll.
type NotificationHandlers struct {
	Notifications *notification.Service
}

func (h NotificationHandlers) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	return api.RegisterDevice204Response{}, h.Notifications.RegisterDevice(ctx, getCaller(ctx).session, request.Body.Token)
}

func (h NotificationHandlers) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	list, err := h.Notifications.List(ctx, getUserID(ctx), request.Params.Since)
	return api.ListNotifications200JSONResponse(list), err
}
