package apptest

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/requestbody"
)

const frameTimeout = 20 * time.Second

var getServerFrameSchema = sync.OnceValue(func() *openapi3.Schema {
	return lo.Must(api.LoadContract()).Components.Schemas["ServerFrame"].Value
})

// Frame holds the fields of every variant of api.ServerFrame.
type Frame struct {
	Type              string
	LeagueID          uuid.UUID
	Sequence          int64
	RefID             uuid.UUID
	Message           api.Message
	MessageID         uuid.UUID
	Reactions         api.Reactions
	ServerTime        time.Time
	Sequences         map[uuid.UUID]int64
	VisibilityVersion int64
	ReadState         api.ReadState
	Notification      api.Notification
	Receipt           api.MessageReceipt
	ClientID          *uuid.UUID
	Error             api.Error
}

// Socket is a client's WebSocket. It checks every frame against openapi.yaml.
type Socket struct {
	Connection *websocket.Conn
	// Heartbeat is the connection's first frame.
	Heartbeat Frame

	t testing.TB
}

// NewSocket wraps a connection from DialSocket and closes it after the test.
func NewSocket(t testing.TB, connection *websocket.Conn) *Socket {
	socket := &Socket{Connection: connection, t: t}
	t.Cleanup(socket.Close)
	return socket
}

// UseInstance returns a client with the same token that calls instance.
func (c *Client) UseInstance(instance *Server) *Client {
	return &Client{ID: c.ID, Token: c.Token, Server: instance}
}

// DialSocket attempts the upgrade. The connection is nil if the server refused it.
func (c *Client) DialSocket() (*websocket.Conn, Response) {
	t := c.Server.t
	t.Helper()
	address := strings.Replace(c.Server.URL, "http", "ws", 1) + "/socket"
	connection, response, err := new(websocket.Dialer).DialContext(t.Context(), address, http.Header{"Authorization": {"Bearer " + c.Token}})
	require.NotNil(t, response, "dial %s: %v", address, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return connection, Response{Status: response.StatusCode, Header: response.Header, Body: body, t: t}
}

// OpenSocket opens a socket and reads its first heartbeat.
func (c *Client) OpenSocket() *Socket {
	t := c.Server.t
	t.Helper()
	connection, response := c.DialSocket()
	require.NotNil(t, connection, "status %d: %s", response.Status, response.Body)
	socket := NewSocket(t, connection)
	socket.Heartbeat = socket.ReadFrame()
	require.Equal(t, "heartbeat", socket.Heartbeat.Type)
	return socket
}

// Close drops the connection without a close frame.
func (s *Socket) Close() {
	_ = s.Connection.Close() // It fails only if the connection is already closed.
}

// WriteFrame sends a []byte as it is and any other frame as JSON.
func (s *Socket) WriteFrame(frame any) {
	s.t.Helper()
	content, _ := requestbody.Encode(frame)
	require.NoError(s.t, s.Connection.WriteMessage(websocket.TextMessage, content))
}

// WriteMessage sends a "message.send" frame without waiting for the answer.
func (s *Socket) WriteMessage(league League, input api.MessageInput) {
	s.t.Helper()
	s.WriteFrame(api.SendFrame{Type: api.SendFrameTypeMessageSend, LeagueID: league.ID, Message: input})
}

// ReadFrame waits for the next frame.
func (s *Socket) ReadFrame() Frame {
	s.t.Helper()
	data, err := s.readData()
	require.NoError(s.t, err)
	var document any
	require.NoError(s.t, json.Unmarshal(data, &document))
	require.NoError(s.t, getServerFrameSchema().VisitJSON(document), "frame departs from openapi.yaml: %s", data)
	var frame Frame
	require.NoError(s.t, json.Unmarshal(data, &frame))
	return frame
}

// WaitForFrame discards frames until one has frameType.
func (s *Socket) WaitForFrame(frameType string) Frame {
	s.t.Helper()
	for {
		if frame := s.ReadFrame(); frame.Type == frameType {
			return frame
		}
	}
}

// DrainFrames returns all that this socket's instance has queued so far, except
// heartbeats and notifications, which background work sends at any time. The
// refusal of a malformed frame marks the end of the queue.
func (s *Socket) DrainFrames() []Frame {
	s.t.Helper()
	s.WriteFrame([]byte("{}"))
	var frames []Frame
	for {
		frame := s.ReadFrame()
		if frame.Type == "message.refused" && frame.ClientID == nil {
			return frames
		}
		if frame.Type != "heartbeat" && frame.Type != "notification" {
			frames = append(frames, frame)
		}
	}
}

// WaitForClose discards frames until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for {
		if _, err := s.readData(); err != nil {
			// A client that answers a buffered ping writes to a connection that is already closed.
			if errors.Is(err, syscall.ECONNRESET) || errors.Is(err, syscall.EPIPE) {
				return websocket.CloseAbnormalClosure
			}
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

// ListTypes returns the type of each frame.
func ListTypes(frames []Frame) []string {
	return lo.Map(frames, func(frame Frame, _ int) string { return frame.Type })
}

func (s *Socket) readData() ([]byte, error) {
	if err := s.Connection.SetReadDeadline(time.Now().Add(frameTimeout)); err != nil {
		return nil, err
	}
	_, data, err := s.Connection.ReadMessage()
	return data, err
}
