// Package realtime delivers frames over WebSockets, on this instance and,
// through Redis, on the others.
//
// Delivery is best effort. The heartbeat tells a client what it has missed, and
// the event log lets it catch up.
package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/view"
)

const (
	maxSocketsPerUser  = 10
	heartbeatInterval  = 25 * time.Second
	heartbeatBatchSize = 500
)

// FrameHandler answers one frame from a client. The frames of a socket are
// handled one at a time, in order.
type FrameHandler func(ctx context.Context, userID uuid.UUID, frame []byte) (reply any)

// Hub holds the sockets that are open on this instance.
type Hub struct {
	reader         *view.Reader
	relay          *Relay
	logger         *slog.Logger
	heartbeatTimer clockwork.Timer

	mutex         sync.RWMutex
	socketsByUser map[uuid.UUID][]*socket
	isStopped     bool
	openSockets   sync.WaitGroup
}

// NewHub returns a Hub without sockets.
func NewHub(reader *view.Reader, relay *Relay, clock clockwork.Clock, logger *slog.Logger) *Hub {
	return &Hub{
		reader:         reader,
		relay:          relay,
		logger:         logger,
		heartbeatTimer: clock.NewTimer(heartbeatInterval),
		socketsByUser:  map[uuid.UUID][]*socket{},
	}
}

// OpenSocket upgrades request and serves the socket in the background. After an
// error nothing has been written to writer.
func (h *Hub) OpenSocket(writer http.ResponseWriter, request *http.Request, session model.AuthSession, handleFrame FrameHandler) error {
	// The socket is registered before its session and sequences are read, so a
	// revocation or an event is either seen by that read or delivered afterwards.
	opened := newSocket(session)
	if err := h.addSocket(opened); err != nil {
		return err
	}
	connection, heartbeat, err := h.upgradeRequest(coalescingHijacker{writer, opened.hasNextFrame}, request, session)
	if err != nil {
		h.removeSocket(opened)
		return err
	}
	// Returning from the HTTP handler frees the request's buffers and stack.
	go func() {
		defer h.removeSocket(opened)
		opened.serve(connection, encodeFrame(heartbeat), handleFrame)
	}()
	return nil
}

// Run sends heartbeats and exchanges deliveries with the other instances until
// ctx is canceled. It then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	var group sync.WaitGroup
	// Deliveries were lost while the subscription was down, so a heartbeat is due at once.
	group.Go(func() { h.relay.run(ctx, h.deliverLocally, func() { h.heartbeatTimer.Reset(0) }) })
	for {
		select {
		case <-h.heartbeatTimer.Chan():
			h.heartbeatTimer.Reset(heartbeatInterval)
			h.sendHeartbeats(ctx)
		case <-ctx.Done():
			h.closeSockets()
			group.Wait()
			h.heartbeatTimer.Stop()
			return nil
		}
	}
}

// CountSockets returns the number of sockets that are open on this instance.
func (h *Hub) CountSockets() int {
	return len(h.listSockets())
}

func (h *Hub) upgradeRequest(writer http.ResponseWriter, request *http.Request, session model.AuthSession) (*websocket.Conn, api.HeartbeatFrame, error) {
	heartbeats, err := h.reader.ListHeartbeats(request.Context(), []uuid.UUID{session.ID})
	if err != nil {
		return nil, api.HeartbeatFrame{}, err
	}
	heartbeat, isValid := heartbeats[session.ID]
	if !isValid {
		return nil, heartbeat, apperror.ErrUnauthenticated
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil, heartbeat, apperror.New(api.ErrorCodeInvalidRequest, "%v", err)
	}
	return connection, heartbeat, nil
}

// sendHeartbeats also closes the sockets whose revocation did not reach this instance.
func (h *Hub) sendHeartbeats(ctx context.Context) {
	for batch := range slices.Chunk(h.listSockets(), heartbeatBatchSize) {
		heartbeats, err := h.reader.ListHeartbeats(ctx, lo.Map(batch, func(s *socket, _ int) uuid.UUID { return s.session.ID }))
		if err != nil {
			logFailure(ctx, h.logger, "read heartbeats", err)
			return
		}
		for _, s := range batch {
			if heartbeat, isValid := heartbeats[s.session.ID]; isValid {
				s.enqueue(encodeFrame(heartbeat))
			} else {
				s.close(errRevoked)
			}
		}
	}
}

func (h *Hub) closeSockets() {
	h.mutex.Lock()
	h.isStopped = true
	h.mutex.Unlock()
	for _, s := range h.listSockets() {
		s.close(errShutdown)
	}
	h.openSockets.Wait()
}

func (h *Hub) addSocket(added *socket) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := added.session.UserID
	if h.isStopped {
		return apperror.New(api.ErrorCodeUnavailable, "the server is shutting down")
	}
	if len(h.socketsByUser[userID]) >= maxSocketsPerUser {
		failure := apperror.New(api.ErrorCodeSocketLimitReached, "a user may have at most %d sockets", maxSocketsPerUser)
		failure.RetryAfter = pingInterval
		return failure
	}
	h.socketsByUser[userID] = append(h.socketsByUser[userID], added)
	h.openSockets.Add(1)
	return nil
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.session.UserID
	h.socketsByUser[userID] = lo.Without(h.socketsByUser[userID], removed)
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
	h.openSockets.Done()
}

func (h *Hub) listSockets() []*socket {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return lo.Flatten(lo.Values(h.socketsByUser))
}

func logFailure(ctx context.Context, logger *slog.Logger, operation string, err error) {
	if err != nil && ctx.Err() == nil {
		logger.ErrorContext(ctx, "realtime operation failed", "operation", operation, "error", err)
	}
}
