package realtime

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"sweatproof/server/internal/model"
)

const (
	maxFrameBytes   = 64 << 10
	maxQueuedFrames = 256
	pingInterval    = 25 * time.Second
	pongTimeout     = 60 * time.Second
	writeTimeout    = 10 * time.Second
	closeTimeout    = time.Second
	handlerTimeout  = 15 * time.Second
)

// The reasons for which the server closes a socket.
var (
	errRevoked    = &websocket.CloseError{Code: 4401, Text: "authentication session revoked"}
	errShutdown   = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server shutting down"}
	errSlowClient = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "send queue full"}
	errBinary     = &websocket.CloseError{Code: websocket.CloseUnsupportedData, Text: "binary frames are not supported"}
)

// upgrader keeps an idle socket small: a short read buffer and no write buffer.
var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   1024,
	WriteBufferPool:  &sync.Pool{},
	// The bearer token is a header, which a page of another origin cannot make a
	// browser send. The default check would refuse phones behind a proxy that rewrites Host.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of Upgrade answers with the API's own error body.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// socket is one connection, with one reading and one writing goroutine.
type socket struct {
	session model.AuthSession
	queue   chan []byte
	ctx     context.Context
	// close ends the socket without waiting. A *websocket.CloseError is sent to the client.
	close context.CancelCauseFunc
}

func newSocket(session model.AuthSession) *socket {
	ctx, cancel := context.WithCancelCause(context.Background())
	return &socket{session: session, queue: make(chan []byte, maxQueuedFrames), ctx: ctx, close: cancel}
}

// enqueue never blocks: it closes a socket whose client has fallen too far behind.
func (s *socket) enqueue(frame []byte) {
	if s.ctx.Err() != nil {
		return
	}
	select {
	case s.queue <- frame:
	default:
		s.close(errSlowClient)
	}
}

// hasNextFrame is false once the socket is closing, so that the close frame is sent at once.
func (s *socket) hasNextFrame() bool {
	return len(s.queue) > 0 && s.ctx.Err() == nil
}

// serve sends firstFrame ahead of the queue and returns when the connection is closed.
func (s *socket) serve(connection *websocket.Conn, firstFrame []byte, handleFrame FrameHandler) {
	// Closing the connection also interrupts a blocked read or write.
	context.AfterFunc(s.ctx, func() {
		if reason, ok := errors.AsType[*websocket.CloseError](context.Cause(s.ctx)); ok {
			payload := websocket.FormatCloseMessage(reason.Code, reason.Text)
			// The client may be gone, and the connection is closed either way.
			_ = connection.WriteControl(websocket.CloseMessage, payload, time.Now().Add(closeTimeout))
		}
		_ = connection.Close()
	})
	var group sync.WaitGroup
	group.Go(func() {
		s.writeFrames(connection, firstFrame)
		s.close(nil)
	})
	s.readFrames(connection, handleFrame)
	s.close(nil)
	group.Wait()
}

// readFrames returns when the connection fails or is closed.
func (s *socket) readFrames(connection *websocket.Conn, handleFrame FrameHandler) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxFrameBytes)
	connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		frameType, frame, err := connection.ReadMessage()
		switch {
		case err != nil:
			return
		case frameType != websocket.TextMessage:
			s.close(errBinary)
		case s.ctx.Err() == nil:
			// A client that disconnects must not cancel a write between its commit and its delivery.
			ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
			s.enqueue(encodeFrame(handleFrame(ctx, s.session.UserID, frame)))
			cancel()
		}
	}
}

// writeFrames returns when the connection fails or the socket is closed.
func (s *socket) writeFrames(connection *websocket.Conn, firstFrame []byte) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	frameType, frame := websocket.TextMessage, firstFrame
	for connection.SetWriteDeadline(time.Now().Add(writeTimeout)) == nil && connection.WriteMessage(frameType, frame) == nil {
		select {
		case frame = <-s.queue:
			frameType = websocket.TextMessage
		case <-pingTicker.C:
			frameType, frame = websocket.PingMessage, nil
		case <-s.ctx.Done():
			return
		}
	}
}
