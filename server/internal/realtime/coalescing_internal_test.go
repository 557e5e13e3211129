package realtime

import (
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type recordingConn struct {
	net.Conn
	writes []string
}

func (c *recordingConn) Write(data []byte) (int, error) {
	c.writes = append(c.writes, string(data))
	return len(data), nil
}

// listWrites returns what reaches the network when frames are queued together.
func listWrites(t *testing.T, frames ...string) []string {
	network := &recordingConn{}
	connection := &coalescingConn{Conn: network, hasNextFrame: func() bool { return len(frames) > 0 }}
	for len(frames) > 0 {
		frame := frames[0]
		frames = frames[1:]
		_, err := connection.Write([]byte(frame))
		require.NoError(t, err)
	}
	return network.writes
}

func TestQueuedFramesShareOneWrite(t *testing.T) {
	assert.Equal(t, []string{"abc"}, listWrites(t, "a", "b", "c"))
}

func TestFullBufferIsWrittenBeforeTheNextFrame(t *testing.T) {
	large := strings.Repeat("b", maxCoalescedBytes)

	assert.Equal(t, []string{"a" + large, "c"}, listWrites(t, "a", large, "c"))
}
