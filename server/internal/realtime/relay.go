package realtime

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"log/slog"
	"strings"
	"sync"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
)

const (
	maxUnpublishedCommits = 10_000
	maxCommitsPerPublish  = 100
)

// Relay carries deliveries between instances over one Redis channel. A message
// is the publisher's instance id, a space and a JSON array of deliveries.
type Relay struct {
	redis        *redis.Client
	channel      string
	subscription *redis.PubSub
	instanceID   string
	unpublished  chan []delivery
	logger       *slog.Logger
}

// NewRelay waits for Redis to confirm the subscription. If Redis is down, run
// subscribes when it returns.
func NewRelay(ctx context.Context, client *redis.Client, namespace string, logger *slog.Logger) *Relay {
	channel := namespace + ":deliveries"
	subscription := client.Subscribe(ctx, channel)
	_, err := subscription.Receive(ctx)
	logFailure(ctx, logger, "subscribe to "+channel, err)
	return &Relay{
		redis:        client,
		channel:      channel,
		subscription: subscription,
		instanceID:   rand.Text(),
		unpublished:  make(chan []delivery, maxUnpublishedCommits),
		logger:       logger,
	}
}

// enqueue drops the deliveries that do not fit the buffer, so a write never waits for Redis.
func (r *Relay) enqueue(deliveries []delivery) {
	select {
	case r.unpublished <- deliveries:
	default:
	}
}

// run publishes, and passes the other instances' deliveries to deliver, until ctx is canceled.
func (r *Relay) run(ctx context.Context, deliver func([]delivery), onResubscribe func()) {
	var group sync.WaitGroup
	group.Go(func() {
		r.publishDeliveries(ctx)
		_ = r.subscription.Close() // It fails only if the connection is already broken.
	})
	for received := range r.subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			onResubscribe()
		case *redis.Message:
			publisherID, encoded, _ := strings.Cut(received.Payload, " ")
			if publisherID == r.instanceID {
				continue
			}
			var deliveries []delivery
			logFailure(ctx, r.logger, "decode deliveries", json.Unmarshal([]byte(encoded), &deliveries))
			deliver(deliveries)
		}
	}
	group.Wait()
}

// publishDeliveries joins the commits that arrived during one publish into the next.
func (r *Relay) publishDeliveries(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-r.unpublished:
			batch := [][]delivery{first}
			for range min(len(r.unpublished), maxCommitsPerPublish-1) {
				batch = append(batch, <-r.unpublished)
			}
			payload := fmt.Appendf(nil, "%s %s", r.instanceID, encodeFrame(lo.Flatten(batch)))
			logFailure(ctx, r.logger, "publish deliveries", r.redis.Publish(ctx, r.channel, payload).Err())
		}
	}
}
