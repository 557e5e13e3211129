package httpapi

// NotificationHandlers serves the notification operations.
type NotificationHandlers struct{}
