package realtime_test

import (
	"cmp"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// replica is a client's copy of a chat, kept by the rules of docs/realtime.md.
type replica struct {
	client            *apptest.Client
	league            apptest.League
	socket            *apptest.Socket
	messages          map[uuid.UUID]api.Message
	sequence          int64
	visibilityVersion int64
}

func newReplica(client *apptest.Client, league apptest.League) *replica {
	r := &replica{client: client, league: league, visibilityVersion: client.GetMe().VisibilityVersion}
	r.loadSnapshot()
	return r
}

func (r *replica) loadSnapshot() {
	page := r.client.GetMessagePage(r.league, "limit=100")
	r.messages = lo.KeyBy(page.Messages, func(message api.Message) uuid.UUID { return message.ID })
	r.sequence = page.Sequence
}

func (r *replica) listMessages() []api.Message {
	messages := lo.Values(r.messages)
	slices.SortFunc(messages, func(first, second api.Message) int { return cmp.Compare(first.Sequence, second.Sequence) })
	return messages
}

func (r *replica) connect() {
	r.socket = r.client.OpenSocket()
	r.receiveFrames([]apptest.Frame{r.socket.Heartbeat})
}

func (r *replica) receiveFrames(frames []apptest.Frame) {
	for _, frame := range frames {
		switch {
		case frame.VisibilityVersion > r.visibilityVersion:
			r.visibilityVersion = frame.VisibilityVersion
			r.loadSnapshot()
		case frame.Sequence == r.sequence+1:
			r.applyEvent(frame)
		case max(frame.Sequence, frame.Sequences[r.league.ID]) > r.sequence:
			r.receiveFrames(r.client.ListEvents(r.league, r.sequence))
		}
	}
}

func (r *replica) applyEvent(frame apptest.Frame) {
	r.sequence = frame.Sequence
	switch frame.Type {
	case "message.new":
		r.messages[frame.Message.ID] = frame.Message
	case "reaction.changed":
		message := r.messages[frame.MessageID]
		message.Reactions = frame.Reactions
		r.messages[frame.MessageID] = message
	case "message.deleted":
		delete(r.messages, frame.MessageID)
		for _, message := range r.messages {
			if lo.FromPtr(message.ReplyToID) == frame.MessageID {
				*message.ReplyTo = api.Quote{ID: frame.MessageID, State: api.QuoteStateDeleted}
			}
		}
	}
}

func TestMessageSentDuringCatchUpArrivesOnceAndInOrder(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.SendMessage(league, "m1")
	offline := newReplica(league.Member, league)
	league.Owner.SendMessage(league, "m2")

	socket := league.Member.OpenSocket()
	missed := league.Member.ListEvents(league, offline.sequence)
	league.Owner.SendMessage(league, "m3")
	offline.receiveFrames(append(missed, socket.DrainFrames()...))

	assert.Equal(t, []string{"m1", "m2", "m3"}, apptest.ListTexts(offline.listMessages()))
}

func applyRandomChange(random *rand.Rand, league apptest.League, clients []*apptest.Client) {
	actor, other := lo.SampleBy(clients, random.IntN), lo.SampleBy(clients, random.IntN)
	messages := actor.ListMessages(league)
	target := lo.SampleBy(messages, random.IntN)
	emoji := lo.SampleBy([]string{"👍", "🔥"}, random.IntN)
	switch choice := random.IntN(20); {
	case choice < 4 || len(messages) == 0:
		actor.SendMention(league, other.ID, fmt.Sprint(random.Int()))
	case choice < 8:
		actor.SendReply(league, target, fmt.Sprint(random.Int()))
	case choice < 9:
		actor.SendImage(league)
	case choice < 13:
		actor.AddReaction(target, emoji).RequireSuccess()
	case choice < 15:
		actor.RemoveReaction(target, emoji).RequireSuccess()
	case target.SenderID == actor.ID:
		actor.DeleteMessage(target).RequireSuccess()
	case choice < 17:
		actor.Report(league, api.ReportTargetTypeMessage, target.ID)
	case choice < 18 && other != actor:
		actor.Block(other)
	default:
		actor.PostMessage(league, api.MessageInput{ClientID: target.ClientID, Text: "reused client id"}).RequireSuccess()
	}
}

func TestSnapshotPlusEventsEqualsAFreshSnapshot(t *testing.T) {
	t.Parallel()
	for seed := range uint64(4) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			random := rand.New(rand.NewPCG(seed, 0))
			league := apptest.NewServer(t).CreateLeague()
			clients := []*apptest.Client{league.Owner, league.Member, league.AddMember("Noor")}
			replicas := lo.Map(clients, func(client *apptest.Client, _ int) *replica { return newReplica(client, league) })
			for _, r := range replicas {
				r.connect()
			}

			for step := range 80 {
				league.Server.Clock.Advance(200 * time.Millisecond)
				applyRandomChange(random, league, clients)
				r := lo.SampleBy(replicas, random.IntN)
				if random.IntN(5) == 0 {
					r.socket.Close()
					r.connect()
				} else {
					frames := r.socket.DrainFrames()
					frames = append(frames, lo.SamplesBy(frames, 2, random.IntN)...)
					r.receiveFrames(lo.SamplesBy(frames, len(frames), random.IntN))
				}
				require.Equal(t, r.client.ListMessages(league), r.listMessages(), "step %d", step)
			}
		})
	}
}
