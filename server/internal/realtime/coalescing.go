package realtime

import (
	"bufio"
	"bytes"
	"net"
	"net/http"
	"sync"
)

const maxCoalescedBytes = 16 << 10

var pendingBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// coalescingConn sends the frames that are queued together in one system call.
// It never waits for a frame that is not queued yet.
type coalescingConn struct {
	net.Conn
	// hasNextFrame reports whether another call of Write is certain to follow.
	hasNextFrame func() bool
	// pending is nil between bursts. It needs no lock, because websocket.Conn serializes its writes.
	pending *bytes.Buffer
}

func (c *coalescingConn) Write(data []byte) (int, error) {
	if c.pending == nil {
		c.pending = pendingBuffers.Get().(*bytes.Buffer)
	}
	c.pending.Write(data)
	if c.hasNextFrame() && c.pending.Len() < maxCoalescedBytes {
		return len(data), nil
	}
	_, err := c.pending.WriteTo(c.Conn)
	c.pending.Reset()
	pendingBuffers.Put(c.pending)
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
