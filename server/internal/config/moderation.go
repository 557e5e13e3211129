package config

// Moderation holds the moderation settings.
type Moderation struct{}

func (Moderation) validate() error { return nil }
