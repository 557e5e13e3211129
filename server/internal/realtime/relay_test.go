package realtime_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/apptest"
)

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
	proxy := apptest.NewRedisProxy(t)
	server := apptest.NewServer(t, proxy.Option)
	league := server.CreateLeague()
	proxy.Stall()
	defer proxy.Resume()
	socket := league.Member.OpenSocket()

	for range 50 {
		league.Owner.SendMessage(league, "still here")
	}

	assert.Equal(t, 50, lo.Count(apptest.ListTypes(socket.DrainFrames()), "message.new"))
}

func TestHeartbeatRevealsAMessageLostWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	proxy := apptest.NewRedisProxy(t)
	server := apptest.NewServer(t, proxy.Option)
	league := server.CreateLeague()
	socket := league.Member.UseInstance(server.NewInstance()).OpenSocket()
	proxy.Stall()
	defer proxy.Resume()

	message := league.Owner.SendMessage(league, "lost")
	server.Clock.Advance(heartbeatInterval)

	assert.Equal(t, message.Sequence, socket.WaitForFrame("heartbeat").Sequences[league.ID])
}

func TestHeartbeatClosesASocketWhoseRevocationWasLost(t *testing.T) {
	t.Parallel()
	proxy := apptest.NewRedisProxy(t)
	server := apptest.NewServer(t, proxy.Option)
	client := server.CreateUser("Maya")
	socket := client.UseInstance(server.NewInstance()).OpenSocket()
	proxy.Stall()
	defer proxy.Resume()

	signOut(client).RequireSuccess()
	server.Clock.Advance(heartbeatInterval)

	assert.Equal(t, closeRevoked, socket.WaitForClose())
}

func TestHeartbeatAndDeliveryResumeWhenRedisReturns(t *testing.T) {
	t.Parallel()
	proxy := apptest.NewRedisProxy(t)
	server := apptest.NewServer(t, proxy.Option)
	league := server.CreateLeague()
	socket := league.Member.UseInstance(server.NewInstance()).OpenSocket()
	proxy.Stall()

	proxy.Resume()
	socket.WaitForFrame("heartbeat")
	message := league.Owner.SendMessage(league, "back")

	assert.Equal(t, message, socket.WaitForFrame("message.new").Message)
}
