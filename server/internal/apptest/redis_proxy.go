package apptest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// RedisProxy stands between one test's servers and Redis, to simulate an outage.
type RedisProxy struct {
	listener net.Listener

	mutex sync.Mutex
	// handleConnection is called for each accepted connection.
	handleConnection func(client net.Conn)
	connections      []net.Conn
	redisAddress     string
}

// NewRedisProxy returns a proxy that takes effect through its Option.
func NewRedisProxy(t testing.TB) *RedisProxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &RedisProxy{listener: listener}
	t.Cleanup(func() {
		proxy.Disconnect()
		require.NoError(t, listener.Close())
	})
	return proxy
}

// Option routes a server's Redis connections through the proxy.
func (p *RedisProxy) Option(setup *Setup) {
	redisURL := setup.Environment["REDIS_URL"]
	p.redisAddress = lo.Must(redis.ParseURL(redisURL)).Addr
	p.Resume()
	go p.acceptConnections()
	proxyURL := lo.Must(url.Parse(redisURL))
	proxyURL.Host = p.listener.Addr().String()
	setup.Environment["REDIS_URL"] = proxyURL.String()
}

// Disconnect drops the open connections and every new one.
func (p *RedisProxy) Disconnect() {
	p.resetConnections(func(client net.Conn) { _ = client.Close() })
}

// Stall drops the open connections and leaves new ones unanswered.
func (p *RedisProxy) Stall() {
	p.resetConnections(func(net.Conn) {})
}

// Resume drops the open connections and forwards new ones.
func (p *RedisProxy) Resume() {
	p.resetConnections(func(client net.Conn) {
		if upstream, err := new(net.Dialer).Dial("tcp", p.redisAddress); err == nil {
			go copyAndClose(client, upstream)
			go copyAndClose(upstream, client)
		}
	})
}

func (p *RedisProxy) resetConnections(handleConnection func(client net.Conn)) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, client := range p.connections {
		_ = client.Close()
	}
	p.connections, p.handleConnection = nil, handleConnection
}

func (p *RedisProxy) acceptConnections() {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		p.connections = append(p.connections, client)
		p.handleConnection(client)
		p.mutex.Unlock()
	}
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
