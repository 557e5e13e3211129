// Package pushlog is a push sender that keeps its messages in memory.
package pushlog

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"

	"sweatproof/server/internal/push"
)

// Log is a push.Sender, and an http.Handler that lists what was sent.
type Log struct {
	mutex    sync.Mutex
	messages []push.Message
}

// Send implements push.Sender.
func (l *Log) Send(_ context.Context, message push.Message) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.messages = append(l.messages, message)
	return nil
}

// ListMessages returns the messages, oldest first.
func (l *Log) ListMessages() []push.Message {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return append([]push.Message{}, l.messages...)
}

// ServeHTTP writes the messages as a JSON array, oldest first.
func (l *Log) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(l.ListMessages())
}
