package faulttest

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// messagesPerPhase is how many messages each member sends between two faults.
const messagesPerPhase = 8

// load is a league whose four members send messages without pause, two over
// REST and two over sockets. Like the app, each repeats a send until it is acknowledged.
type load struct {
	league   apptest.League
	replicas []*replica
	senders  []*sender
	t        *testing.T

	isStopped atomic.Bool
	group     sync.WaitGroup
}

type sender struct {
	client       *apptest.Client
	league       apptest.League
	socket       *websocket.Conn
	failureCount atomic.Int64
	sentCount    atomic.Int64
	acknowledged []api.Message
}

// reply is the answer to a send: a message, or the code of a refusal.
type reply struct {
	Message *api.Message
	Code    api.ErrorCode
}

// startLoad returns after the first phase.
func startLoad(d *deployment) *load {
	league := d.api.CreateLeague()
	clients := []*apptest.Client{league.Owner, league.Member, league.AddMember("Noor"), league.AddMember("Theo")}
	l := &load{league: league, replicas: startReplicas(d.t, league, clients...), t: d.t}
	d.t.Cleanup(l.group.Wait)
	for index, client := range clients {
		s := &sender{client: client, league: league}
		l.senders = append(l.senders, s)
		l.group.Go(func() { l.sendMessages(s, lo.Ternary(index < 2, s.sendRequest, s.sendFrame)) })
	}
	l.waitForProgress()
	return l
}

func (l *load) sendMessages(s *sender, send func(context.Context, api.MessageInput) (reply, error)) {
	ctx := l.t.Context()
	for !l.isStopped.Load() && ctx.Err() == nil {
		input := apptest.NewMessageInput(fmt.Sprint("message ", s.sentCount.Load()))
		for retryTicker := time.Tick(5 * pollInterval); ctx.Err() == nil; <-retryTicker {
			answer, err := send(ctx, input)
			if err == nil && answer.Message != nil {
				s.acknowledged = append(s.acknowledged, *answer.Message)
				s.sentCount.Add(1)
				break
			}
			if err == nil {
				assert.Contains(l.t, []api.ErrorCode{api.ErrorCodeUnavailable, api.ErrorCodeRateLimited}, answer.Code)
			}
			if answer.Code != api.ErrorCodeRateLimited {
				s.failureCount.Add(1)
			}
		}
	}
}

func (s *sender) sendRequest(_ context.Context, input api.MessageInput) (answer reply, err error) {
	response, err := s.client.TrySend(http.MethodPost, s.league.FormatPath("/messages"), input)
	if err == nil {
		err = json.Unmarshal(response.Body, &answer)
	}
	return answer, err
}

func (s *sender) sendFrame(ctx context.Context, input api.MessageInput) (_ reply, err error) {
	if s.socket == nil {
		if s.socket, err = dialSocket(ctx, s.client); err != nil {
			return reply{}, err
		}
	}
	err = s.socket.WriteJSON(api.SendFrame{Type: api.SendFrameTypeMessageSend, LeagueID: s.league.ID, Message: input})
	for err == nil {
		var frame apptest.Frame
		if err = s.socket.ReadJSON(&frame); frame.Type == "message.acknowledged" || frame.Type == "message.refused" {
			return reply{Message: frame.Receipt.Message, Code: frame.Error.Code}, err
		}
	}
	_ = s.socket.Close()
	s.socket = nil
	return reply{}, err
}

// waitForProgress returns once every member has had further messages acknowledged.
func (l *load) waitForProgress() {
	l.t.Helper()
	targets := lo.Map(l.senders, func(s *sender, _ int) int64 { return s.sentCount.Load() + messagesPerPhase })
	for index, s := range l.senders {
		waitUntil(l.t, "every member's messages are acknowledged", func() bool { return s.sentCount.Load() >= targets[index] })
	}
}

// countFailedSenders counts the members who met anything but the rate limit.
func (l *load) countFailedSenders() int {
	return lo.CountBy(l.senders, func(s *sender) bool { return s.failureCount.Load() > 0 })
}

// stopAndVerify runs a last phase. It then checks that the league holds exactly
// the acknowledged messages, and that every client shows a fresh snapshot.
func (l *load) stopAndVerify() {
	l.t.Helper()
	l.waitForProgress()
	l.isStopped.Store(true)
	l.group.Wait()
	storedBySender := lo.GroupBy(loadSnapshot(l.league.Owner, l.league).Messages, func(message api.Message) uuid.UUID { return message.SenderID })
	for _, s := range l.senders {
		assert.Equal(l.t, s.acknowledged, storedBySender[s.client.ID])
	}
	assertReplicasEqualFreshSnapshots(l.t, l.replicas)
}
