package faulttest

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// snapshot is what a client shows of a league.
type snapshot struct {
	Sequence  int64
	Messages  []api.Message
	Dashboard api.Dashboard
}

// loadSnapshot needs a league in which nothing is being written.
func loadSnapshot(client *apptest.Client, league apptest.League) snapshot {
	loaded := snapshot{Dashboard: client.GetDashboard(league)}
	loaded.Sequence, loaded.Dashboard.Sequence = loaded.Dashboard.Sequence, 0
	for after, hasNewer := int64(0), true; hasNewer; {
		page := client.GetMessagePage(league, fmt.Sprint("limit=100&after=", after))
		loaded.Messages = append(loaded.Messages, page.Messages...)
		after, hasNewer = lo.LastOrEmpty(page.Messages).Sequence, page.HasNewer
	}
	return loaded
}

// replica is a client that follows a league by the rules of docs/realtime.md,
// and reconnects after any failure.
type replica struct {
	client *apptest.Client
	league apptest.League

	mutex       sync.Mutex
	state       snapshot
	isConnected bool
}

// startReplicas returns once every client's socket is open.
func startReplicas(t *testing.T, league apptest.League, clients ...*apptest.Client) []*replica {
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	return lo.Map(clients, func(client *apptest.Client, _ int) *replica {
		r := &replica{client: client, league: league, state: loadSnapshot(client, league)}
		group.Go(func() {
			for ticker := time.Tick(pollInterval); t.Context().Err() == nil; <-ticker {
				_ = r.followSocket(t.Context()) // Failures are what the tests cause.
			}
		})
		waitUntil(t, "the replica is connected", func() bool {
			r.mutex.Lock()
			defer r.mutex.Unlock()
			return r.isConnected
		})
		return r
	})
}

func assertReplicasEqualFreshSnapshots(t *testing.T, replicas []*replica) {
	t.Helper()
	for _, r := range replicas {
		expected := loadSnapshot(r.client, r.league)
		waitUntil(t, "the replica has caught up", func() bool { return r.getState().Sequence >= expected.Sequence })
		assert.Equal(t, expected, r.getState())
	}
}

func (r *replica) getState() snapshot {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.state
}

func (r *replica) setState(state snapshot) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.state, r.isConnected = state, true
}

func (r *replica) followSocket(ctx context.Context) error {
	ctx, closeSocket := context.WithCancel(ctx)
	defer closeSocket()
	connection, err := dialSocket(ctx, r.client)
	for err == nil {
		var frame apptest.Frame
		if err = connection.ReadJSON(&frame); err == nil {
			err = r.receiveFrame(frame)
		}
	}
	return err
}

func (r *replica) receiveFrame(frame apptest.Frame) (err error) {
	state := r.getState()
	if frame.Sequence == state.Sequence+1 {
		err = r.applyEvents(&state, frame)
	}
	for err == nil && state.Sequence < max(frame.Sequence, frame.Sequences[r.league.ID]) {
		var page struct{ Events []apptest.Frame }
		if err = r.fetchJSON(fmt.Sprint("/events?limit=100&after=", state.Sequence), &page); err == nil {
			err = r.applyEvents(&state, page.Events...)
		}
	}
	if err == nil {
		r.setState(state)
	}
	return err
}

// applyEvents appends where the app upserts, so that a doubled message shows.
func (r *replica) applyEvents(state *snapshot, events ...apptest.Frame) error {
	for _, entry := range events {
		state.Sequence++
		if entry.Type == "message.new" {
			state.Messages = append(slices.Clip(state.Messages), entry.Message)
			continue
		}
		state.Dashboard = api.Dashboard{}
		if err := r.fetchJSON("", &state.Dashboard); err != nil {
			return err
		}
		state.Dashboard.Sequence = 0
	}
	return nil
}

func (r *replica) fetchJSON(pathSuffix string, target any) error {
	response, err := r.client.TrySend(http.MethodGet, r.league.FormatPath(pathSuffix), nil)
	if err != nil {
		return err
	}
	if response.Status != http.StatusOK {
		return fmt.Errorf("status %d: %s", response.Status, response.Body)
	}
	return json.Unmarshal(response.Body, target)
}

// dialSocket returns a connection that closes when ctx is canceled.
func dialSocket(ctx context.Context, client *apptest.Client) (*websocket.Conn, error) {
	address := strings.Replace(client.Server.URL, "http", "ws", 1) + "/socket"
	connection, response, err := new(websocket.Dialer).DialContext(ctx, address, http.Header{"Authorization": {"Bearer " + client.Token}})
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	return connection, response.Body.Close()
}
