// Package config reads and checks the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretLength = 32

// Config is documented variable by variable in docs/operations.md.
type Config struct {
	ListenAddress       string   `env:"LISTEN_ADDRESS"           envDefault:":8080"`
	MetricsAddress      string   `env:"METRICS_ADDRESS"`
	PublicURL           string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies      []string `env:"TRUSTED_PROXIES"`
	DatabaseURL         string   `env:"DATABASE_URL,notEmpty"`
	DatabaseConnections int      `env:"DATABASE_CONNECTIONS"     envDefault:"20"`
	RedisURL            string   `env:"REDIS_URL,notEmpty"`
	RedisNamespace      string   `env:"REDIS_NAMESPACE"          envDefault:"sweatproof"`
	StorageURL          string   `env:"STORAGE_URL,notEmpty"`
	TokenSecret         string   `env:"TOKEN_SECRET,notEmpty"`
	TermsURL            string   `env:"TERMS_URL,notEmpty"`
	PrivacyURL          string   `env:"PRIVACY_URL,notEmpty"`
	ContactURL          string   `env:"CONTACT_URL,notEmpty"`

	Providers  []Provider `envPrefix:"PROVIDER_"`
	Push       Push
	Moderation Moderation
}

// Load builds a Config from environment. Its error names each variable that is
// missing or, when none is, each one that is invalid.
func Load(environment map[string]string) (Config, error) {
	// The env package's own message would name the struct field.
	for _, variable := range []string{"DATABASE_CONNECTIONS", "SMTP_PORT"} {
		value := environment[variable]
		if _, err := strconv.Atoi(value); value != "" && err != nil {
			return Config{}, fmt.Errorf("%s must be an integer, got %q", variable, value)
		}
	}
	loaded, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	loaded.PublicURL = strings.TrimRight(loaded.PublicURL, "/")
	loaded.TrustedProxies = strings.Fields(strings.Join(loaded.TrustedProxies, " "))
	return loaded, loaded.validate()
}

func (c Config) validate() error {
	problems := []error{
		validateURL("PUBLIC_URL", c.PublicURL),
		validateURL("TERMS_URL", c.TermsURL),
		validateURL("PRIVACY_URL", c.PrivacyURL),
		validateURL("CONTACT_URL", c.ContactURL),
		validateSecretURL("REDIS_URL", c.RedisURL),
		validateSecretURL("STORAGE_URL", c.StorageURL),
		validateProviders(c.Providers),
		c.Push.validate(),
		c.Moderation.validate(),
	}
	if len(c.TokenSecret) < minTokenSecretLength {
		problems = append(problems,
			fmt.Errorf("TOKEN_SECRET has %d bytes; the minimum is %d", len(c.TokenSecret), minTokenSecretLength))
	}
	if c.DatabaseConnections < 2 {
		problems = append(problems, fmt.Errorf("DATABASE_CONNECTIONS is %d; the minimum is 2", c.DatabaseConnections))
	}
	return errors.Join(problems...)
}

func validateURL(variable, value string) error {
	if parsed, err := url.Parse(value); err != nil || !parsed.IsAbs() {
		return fmt.Errorf("%s must be an absolute URL, got %q", variable, value)
	}
	return nil
}

// validateSecretURL is validateURL for a value that may hold a password.
func validateSecretURL(variable, value string) error {
	if validateURL(variable, value) != nil {
		return fmt.Errorf("%s must be an absolute URL with its special characters percent-encoded", variable)
	}
	return nil
}
