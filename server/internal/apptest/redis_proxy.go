package apptest

import (
	"context"
	"io"
	"net"
	"net/url"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// RedisProxy stands between one test's server and Redis, to simulate an outage.
type RedisProxy struct {
	// Disconnect drops the open connections and refuses new ones.
	Disconnect context.CancelFunc

	ctx      context.Context
	listener net.Listener
}

// NewRedisProxy returns a proxy that takes effect through its Option.
func NewRedisProxy(t testing.TB) *RedisProxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, disconnect := context.WithCancel(context.Background())
	t.Cleanup(disconnect)
	context.AfterFunc(ctx, func() { _ = listener.Close() })
	return &RedisProxy{Disconnect: disconnect, ctx: ctx, listener: listener}
}

// Option routes a server's Redis connections through the proxy.
func (p *RedisProxy) Option(setup *Setup) {
	redisURL := setup.Environment["REDIS_URL"]
	go p.acceptConnections(lo.Must(redis.ParseURL(redisURL)).Addr)
	proxyURL := lo.Must(url.Parse(redisURL))
	proxyURL.Host = p.listener.Addr().String()
	setup.Environment["REDIS_URL"] = proxyURL.String()
}

func (p *RedisProxy) acceptConnections(redisAddress string) {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		context.AfterFunc(p.ctx, func() { _ = client.Close() })
		upstream, err := new(net.Dialer).DialContext(p.ctx, "tcp", redisAddress)
		if err != nil {
			return
		}
		go copyAndClose(client, upstream)
		go copyAndClose(upstream, client)
	}
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
