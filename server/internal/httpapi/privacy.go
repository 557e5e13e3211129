package httpapi

// PrivacyHandlers serves the privacy operations.
type PrivacyHandlers struct{}
