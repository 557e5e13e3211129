package realtime

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/view"
)

// delivery is what every instance does to its own sockets: it closes those of
// RevokedAuthSessionIDs and sends Frame to those of UserIDs.
type delivery struct {
	RevokedAuthSessionIDs []uuid.UUID     `json:"revokedAuthSessionIds,omitempty"`
	UserIDs               []uuid.UUID     `json:"userIds,omitempty"`
	Frame                 json.RawMessage `json:"frame,omitempty"`
}

// SendToUsers sends frame, a variant of api.ServerFrame, to the users' sockets on
// every instance. It does not wait on the network.
func (h *Hub) SendToUsers(userIDs []uuid.UUID, frame any) {
	h.deliver([]delivery{{UserIDs: userIDs, Frame: encodeFrame(frame)}})
}

// DeliverCommit is the event.Listener that tells sockets of a commit.
func (h *Hub) DeliverCommit(_ context.Context, commit event.Commit) {
	var deliveries []delivery
	if len(commit.RevokedAuthSessionIDs) > 0 {
		deliveries = append(deliveries, delivery{RevokedAuthSessionIDs: commit.RevokedAuthSessionIDs})
	}
	for userID, version := range commit.VisibilityVersions {
		frame := api.VisibilityFrame{Type: api.VisibilityFrameTypeVisibilityChanged, VisibilityVersion: version}
		deliveries = append(deliveries, delivery{UserIDs: []uuid.UUID{userID}, Frame: encodeFrame(frame)})
	}
	for _, changed := range commit.Leagues {
		for _, viewers := range view.GroupRecipients(changed) {
			userIDs := lo.Map(viewers, func(viewer access.Member, _ int) uuid.UUID { return viewer.UserID })
			for _, entry := range changed.Events {
				frame := view.RenderEvent(viewers[0], entry, changed.Messages)
				deliveries = append(deliveries, delivery{UserIDs: userIDs, Frame: encodeFrame(frame)})
			}
		}
	}
	h.deliver(deliveries)
}

func (h *Hub) deliver(deliveries []delivery) {
	if len(deliveries) > 0 {
		h.deliverLocally(deliveries)
		h.relay.enqueue(deliveries)
	}
}

func (h *Hub) deliverLocally(deliveries []delivery) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, next := range deliveries {
		if len(next.RevokedAuthSessionIDs) > 0 {
			h.closeRevokedSockets(lo.Keyify(next.RevokedAuthSessionIDs))
		}
		for _, userID := range next.UserIDs {
			for _, s := range h.socketsByUser[userID] {
				s.enqueue(next.Frame)
			}
		}
	}
}

// closeRevokedSockets needs h.mutex to be held.
func (h *Hub) closeRevokedSockets(authSessionIDs map[uuid.UUID]struct{}) {
	for _, sockets := range h.socketsByUser {
		for _, s := range sockets {
			if lo.HasKey(authSessionIDs, s.session.ID) {
				s.close(errRevoked)
			}
		}
	}
}

// encodeFrame cannot fail for the generated API types.
func encodeFrame(frame any) []byte {
	return lo.Must(json.Marshal(frame))
}
