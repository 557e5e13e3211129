package httpapi

// RealtimeHandlers serves the realtime operations.
type RealtimeHandlers struct{}
