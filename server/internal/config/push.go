package config

import (
	"errors"
	"fmt"
	"strings"
)

// Push holds the APNs settings. Without a key, iOS receives no pushes.
type Push struct {
	// Key is the content of the .p8 file that APNS_KEY_FILE names.
	Key    string `env:"APNS_KEY_FILE,file"`
	KeyID  string `env:"APNS_KEY_ID"`
	TeamID string `env:"APNS_TEAM_ID"`
	Topic  string `env:"APNS_TOPIC"         envDefault:"app.sweatproof"`
	URL    string `env:"APNS_URL"           envDefault:"https://api.push.apple.com"`
}

// IsEnabled reports whether the operator supplied a key.
func (p Push) IsEnabled() bool {
	return p.Key != ""
}

func (p Push) validate() error {
	if p.IsEnabled() != (p.KeyID != "") || p.IsEnabled() != (p.TeamID != "") {
		return errors.New("APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID must be set together")
	}
	if !strings.HasPrefix(p.URL, "https://") {
		return fmt.Errorf("APNS_URL must start with https://, got %q", p.URL)
	}
	return nil
}
