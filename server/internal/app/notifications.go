package app

import (
	"context"

	"github.com/google/uuid"

	"sweatproof/server/internal/httpapi"
	"sweatproof/server/internal/notification"
	"sweatproof/server/internal/push"
)

const dispatchTaskType = "notification:dispatch"

func (a *App) wireNotifications(ctx context.Context) error {
	if a.PushSender == nil && a.Config.Push.IsEnabled() {
		sender, err := push.NewAPNSSender(a.Config.Push, push.NewTransport(), a.Clock)
		if err != nil {
			return err
		}
		a.PushSender = sender
	}
	notifications := notification.NewService(a.DB, a.Clock, a.Logger, a.hub.SendToUsers, a.PushSender)
	a.handlers.NotificationHandlers = httpapi.NotificationHandlers{Notifications: notifications}

	scheduler := &notification.Scheduler{
		Service:     notifications,
		EnqueueTask: func(leagueID uuid.UUID) { a.Jobs.Enqueue(dispatchTaskType, leagueID, 0) },
	}
	a.log.AddListener(scheduler.HandleCommit)
	a.workers = append(a.workers, scheduler.Run)
	a.Jobs.AddHandler(dispatchTaskType, notifications.DispatchLeague)
	a.Jobs.AddScan("pending notifications", scheduler.DispatchPendingLeagues)

	if a.PushSender == nil {
		a.Logger.WarnContext(ctx, "APNS_KEY_FILE is not set; iOS devices receive notifications only while the app is open")
		return nil
	}
	a.workers = append(a.workers, notifications.RunPushWorkers)
	a.Jobs.AddScan("push retries", notifications.RetryPushes)
	return nil
}
