package realtime_test

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/apptest"
)

// redisProxy stands between a test's servers and Redis, to simulate an outage.
type redisProxy struct {
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startServerWithRedisProxy(t *testing.T) (*apptest.Server, *redisProxy) {
	proxy := &redisProxy{}
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	server := apptest.NewServer(t, func(setup *apptest.Setup) {
		redisURL := lo.Must(url.Parse(setup.Environment["REDIS_URL"]))
		go proxy.serve(listener, redisURL.Host)
		redisURL.Host = listener.Addr().String()
		setup.Environment["REDIS_URL"] = redisURL.String()
	})
	return server, proxy
}

func (p *redisProxy) serve(listener net.Listener, redisAddress string) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		p.connections = append(p.connections, client)
		if !p.isDown {
			upstream := lo.Must(new(net.Dialer).Dial("tcp", redisAddress))
			go forwardBytes(client, upstream)
			go forwardBytes(upstream, client)
		}
		p.mutex.Unlock()
	}
}

func forwardBytes(source, destination net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}

// setDown drops every connection. While down, new connections get no answer.
func (p *redisProxy) setDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.isDown, p.connections = isDown, nil
}

func TestMessageReachesEachInstanceOnce(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	remoteMember := league.Member.UseInstance(league.Server.NewInstance())
	localSocket, remoteSocket := league.Member.OpenSocket(), remoteMember.OpenSocket()

	first := league.Owner.SendMessage(league, "from the first instance")
	require.Equal(t, first, remoteSocket.WaitForFrame("message.new").Message)
	second := remoteMember.SendMessage(league, "from the second instance")

	assert.Equal(t, first, localSocket.WaitForFrame("message.new").Message)
	assert.Equal(t, second, localSocket.WaitForFrame("message.new").Message)
	assert.Equal(t, second, remoteSocket.WaitForFrame("message.new").Message)
}

func TestBlockAppliesOnAnotherInstance(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Owner.UseInstance(league.Server.NewInstance()).OpenSocket()

	league.Owner.Block(league.Member)
	league.Member.SendMessage(league, "rude")

	assert.Equal(t, "visibility.changed", socket.ReadFrame().Type)
	assert.Equal(t, "event.hidden", socket.ReadFrame().Type)
}

func TestReadPositionReachesAnotherInstance(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Member.UseInstance(league.Server.NewInstance()).OpenSocket()

	state := league.Member.MarkRead(league, league.Owner.SendMessage(league, "hi").Sequence)

	assert.Equal(t, state, socket.WaitForFrame("read.updated").ReadState)
}

func TestSignOutClosesTheSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.CreateUser("Maya")
	socket := client.UseInstance(server.NewInstance()).OpenSocket()

	signOut(client).RequireSuccess()

	assert.Equal(t, closeRevoked, socket.WaitForClose())
}

func TestOneInstanceKeepsDeliveringWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	league := server.CreateLeague()
	proxy.setDown(true)
	defer proxy.setDown(false)
	socket := league.Member.OpenSocket()

	for range 50 {
		league.Owner.SendMessage(league, "still here")
	}

	assert.Equal(t, 50, lo.Count(apptest.ListTypes(socket.DrainFrames()), "message.new"))
}

func TestHeartbeatRevealsAMessageLostWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	league := server.CreateLeague()
	remoteServer := server.NewInstance()
	socket := league.Member.UseInstance(remoteServer).OpenSocket()
	proxy.setDown(true)
	defer proxy.setDown(false)

	message := league.Owner.SendMessage(league, "lost")
	server.Clock.Advance(heartbeatInterval)

	assert.Equal(t, message.Sequence, socket.WaitForFrame("heartbeat").Sequences[league.ID])
}

func TestHeartbeatClosesASocketWhoseRevocationWasLost(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	client := server.CreateUser("Maya")
	socket := client.UseInstance(server.NewInstance()).OpenSocket()
	proxy.setDown(true)
	defer proxy.setDown(false)

	signOut(client).RequireSuccess()
	server.Clock.Advance(heartbeatInterval)

	assert.Equal(t, closeRevoked, socket.WaitForClose())
}

func TestHeartbeatAndDeliveryResumeWhenRedisReturns(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	league := server.CreateLeague()
	socket := league.Member.UseInstance(server.NewInstance()).OpenSocket()
	proxy.setDown(true)

	proxy.setDown(false)
	socket.WaitForFrame("heartbeat")
	message := league.Owner.SendMessage(league, "back")

	assert.Equal(t, message, socket.WaitForFrame("message.new").Message)
}
