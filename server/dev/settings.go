package main

import (
	"fmt"
	"maps"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"sweatproof/server/dev/issuer"
	"sweatproof/server/internal/config"
)

const providerID = "local"

// settings are documented in docs/development.md.
type settings struct {
	Host           string    `env:"DEV_HOST"        envDefault:"localhost"`
	Port           int       `env:"PORT"            envDefault:"8080"`
	IssuerPort     int       `env:"ISSUER_PORT"     envDefault:"9400"`
	DatabaseURL    url.URL   `env:"DATABASE_URL"    envDefault:"postgres://localhost:5432/sweatproof_dev"`
	RedisURL       string    `env:"REDIS_URL"       envDefault:"redis://localhost:6379"`
	RedisNamespace string    `env:"REDIS_NAMESPACE"`
	Seed           bool      `env:"DEV_SEED"        envDefault:"true"`
	Template       string    `env:"DEV_TEMPLATE"`
	StartTime      time.Time `env:"DEV_START_TIME"`
	TimeZone       string    `env:"DEV_TIME_ZONE"   envDefault:"UTC"`

	databaseName string
	// dataDirectory holds the images and the clock's offset. It belongs to the
	// database and not to a checkout, because checkouts share the database.
	dataDirectory string
}

func loadSettings() (settings, error) {
	s, err := env.ParseAs[settings]()
	if err != nil {
		return s, err
	}
	s.databaseName = strings.TrimPrefix(s.DatabaseURL.Path, "/")
	if s.databaseName == "" || !filepath.IsLocal(s.databaseName) {
		return s, fmt.Errorf("DATABASE_URL must end in a database name, got %q", s.DatabaseURL.Redacted())
	}
	if s.RedisNamespace == "" {
		s.RedisNamespace = s.databaseName
	}
	cacheDirectory, err := os.UserCacheDir()
	s.dataDirectory = filepath.Join(cacheDirectory, "sweatproof", s.databaseName)
	return s, err
}

// loadConfig fills in the production variables. The process environment overrides them.
func (s settings) loadConfig(serverURL, issuerURL string) (config.Config, error) {
	storageURL := url.URL{Scheme: "file", Path: filepath.ToSlash(s.dataDirectory), RawQuery: "no_tmp_dir=true"}
	environment := map[string]string{
		"PUBLIC_URL":                   serverURL,
		"DATABASE_URL":                 s.DatabaseURL.String(),
		"DATABASE_CONNECTIONS":         "6",
		"REDIS_URL":                    s.RedisURL,
		"REDIS_NAMESPACE":              s.RedisNamespace,
		"STORAGE_URL":                  storageURL.String(),
		"TOKEN_SECRET":                 "token-secret-of-the-development-server",
		"TERMS_URL":                    "https://example.com/terms",
		"PRIVACY_URL":                  "https://example.com/privacy",
		"CONTACT_URL":                  "mailto:help@example.com",
		"PROVIDER_0_ID":                providerID,
		"PROVIDER_0_NAME":              "Test Login",
		"PROVIDER_0_ISSUER":            issuerURL,
		"PROVIDER_0_IOS_CLIENT_ID":     issuer.AppClientID,
		"PROVIDER_0_ANDROID_CLIENT_ID": issuer.AppClientID,
		"CONSOLE_ISSUER":               issuerURL,
		"CONSOLE_CLIENT_ID":            issuer.ConsoleClientID,
		"CONSOLE_CLIENT_SECRET":        issuer.ConsoleClientSecret,
		"MODERATOR_EMAILS":             issuer.Moderator.GetEmail(),
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return config.Load(environment)
}
