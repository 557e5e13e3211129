package config

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var minimalEnvironment = map[string]string{
	"PUBLIC_URL":               "https://sweatproof.test",
	"DATABASE_URL":             "postgres://database.test/sweatproof",
	"REDIS_URL":                "redis://redis.test",
	"STORAGE_URL":              "file:///images",
	"TOKEN_SECRET":             strings.Repeat("s", 32),
	"TERMS_URL":                "https://sweatproof.test/terms",
	"PRIVACY_URL":              "https://sweatproof.test/privacy",
	"CONTACT_URL":              "mailto:help@sweatproof.test",
	"PROVIDER_0_ID":            "example",
	"PROVIDER_0_NAME":          "Example",
	"PROVIDER_0_ISSUER":        "https://issuer.test",
	"PROVIDER_0_IOS_CLIENT_ID": "client",
}

func loadWith(variable, value string) (Config, error) {
	return Load(lo.Assign(minimalEnvironment, map[string]string{variable: value}))
}

func TestDefaultsTrustNoProxyAndServeNoMetrics(t *testing.T) {
	loaded, err := Load(minimalEnvironment)

	require.NoError(t, err)
	assert.Empty(t, loaded.TrustedProxies)
	assert.Empty(t, loaded.MetricsAddress)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for variable := range minimalEnvironment {
		_, err := Load(lo.OmitByKeys(minimalEnvironment, []string{variable}))

		assert.ErrorContains(t, err, variable)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for variable, values := range map[string][]string{
		"PUBLIC_URL":           {"sweatproof.test"},
		"TERMS_URL":            {"/terms"},
		"PRIVACY_URL":          {"/privacy"},
		"CONTACT_URL":          {"help@sweatproof.test"},
		"STORAGE_URL":          {"/images"},
		"TOKEN_SECRET":         {"", strings.Repeat("s", 31)},
		"DATABASE_CONNECTIONS": {"1", "many"},
		"SMTP_PORT":            {"smtp"},
		"APNS_KEY_FILE":        {"/nonexistent/key.p8"},
		"PROVIDER_0_KIND":      {"saml"},
		"PROVIDER_0_ISSUER":    {"issuer.test"},
	} {
		for _, value := range values {
			_, err := loadWith(variable, value)

			assert.ErrorContains(t, err, variable, "value %q", value)
		}
	}
}

func TestErrorDoesNotRepeatASecret(t *testing.T) {
	for variable, value := range map[string]string{"TOKEN_SECRET": "hunter2", "REDIS_URL": "redis://:hunter2%@redis.test"} {
		_, err := loadWith(variable, value)

		require.ErrorContains(t, err, variable)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestTrustedProxiesMayBeWrittenWithSpaces(t *testing.T) {
	loaded, err := loadWith("TRUSTED_PROXIES", "127.0.0.1, 127.0.1.0/24,")

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "127.0.1.0/24"}, loaded.TrustedProxies)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	loaded, err := loadWith("PUBLIC_URL", "https://sweatproof.test/")

	require.NoError(t, err)
	assert.Equal(t, "https://sweatproof.test", loaded.PublicURL)
}
