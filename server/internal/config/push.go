package config

// Push holds the push settings.
type Push struct{}

func (Push) validate() error { return nil }
