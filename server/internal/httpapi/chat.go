package httpapi

// ChatHandlers serves the chat operations.
type ChatHandlers struct{}
