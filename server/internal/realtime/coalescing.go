package realtime

import (
	"bufio"
	"net"
	"net/http"
)

const maxCoalescedBytes = 16 << 10

// coalescingConn sends the frames that are queued together in one system call.
// It never waits for a frame that is not queued yet.
type coalescingConn struct {
	net.Conn
	// hasNextFrame reports whether another call of Write is certain to follow.
	hasNextFrame func() bool
	// pending needs no lock, because websocket.Conn serializes its writes.
	pending []byte
}

func (c *coalescingConn) Write(data []byte) (int, error) {
	canDefer := c.hasNextFrame() && len(c.pending)+len(data) < maxCoalescedBytes
	if !canDefer && c.pending == nil {
		return c.Conn.Write(data)
	}
	c.pending = append(c.pending, data...)
	if canDefer {
		return len(data), nil
	}
	_, err := c.Conn.Write(c.pending)
	c.pending = nil
	if err != nil {
		return 0, err
	}
	return len(data), nil
}

// coalescingHijacker gives a coalescingConn to websocket.Upgrader.
type coalescingHijacker struct {
	http.ResponseWriter
	hasNextFrame func() bool
}

func (h coalescingHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffers, err := http.NewResponseController(h.ResponseWriter).Hijack()
	return &coalescingConn{Conn: connection, hasNextFrame: h.hasNextFrame}, buffers, err
}
