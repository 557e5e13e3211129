// Package mailbox is a mail sender that keeps its messages in memory.
package mailbox

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"

	"sweatproof/server/internal/mail"
)

// Mailbox is a mail.Sender, and an http.Handler that lists what was sent.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ServeHTTP writes the messages as a JSON array, oldest first.
func (m *Mailbox) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	m.mutex.Lock()
	messages := append([]mail.Message{}, m.messages...)
	m.mutex.Unlock()
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(messages)
}
