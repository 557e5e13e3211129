package app

import (
	"context"

	"sweatproof/server/internal/chat"
	"sweatproof/server/internal/httpapi"
	"sweatproof/server/internal/realtime"
)

func (a *App) wireRealtime(ctx context.Context) error {
	relay := realtime.NewRelay(ctx, a.redis, a.Config.RedisNamespace, a.Logger)
	a.hub = realtime.NewHub(a.reader, relay, a.Clock, a.Logger)
	a.log.AddListener(a.hub.DeliverCommit)
	a.workers = append(a.workers, a.hub.Run)

	chats := &chat.Service{DB: a.DB, Clock: a.Clock, Log: a.log, Images: a.images}
	a.Jobs.AddScan("unattached images", chats.DeleteExpiredImages)

	a.handlers.ChatHandlers = httpapi.ChatHandlers{Chat: chats, Reader: a.reader, Hub: a.hub}
	a.handlers.RealtimeHandlers = httpapi.RealtimeHandlers{Hub: a.hub, Chat: chats, Reader: a.reader, Limiter: a.limiter, Logger: a.Logger}
	return nil
}
