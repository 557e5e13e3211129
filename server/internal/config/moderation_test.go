package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIncompleteModerationSettingsNameTheVariable(t *testing.T) {
	for variable, settings := range map[string]Moderation{
		"CONSOLE_ISSUER":        {ModeratorEmails: []string{"kim@sweatproof.test"}},
		"CONSOLE_CLIENT_SECRET": {ConsoleIssuer: "https://issuer.test"},
		"MODERATOR_EMAILS must": {ModeratorEmails: []string{"Kim <kim@sweatproof.test>"}},
		"SMTP_FROM":             {SMTP: SMTP{Host: "smtp.test"}},
		"SMTP_PORT":             {SMTP: SMTP{Host: "smtp.test", Port: 65536}},
		"SMTP_SECURITY":         {SMTP: SMTP{Host: "smtp.test", Security: "ssl"}},
	} {
		assert.ErrorContains(t, settings.validate(), variable)
	}
}

func TestAppleProviderRequiresItsKey(t *testing.T) {
	provider := Provider{ID: "apple", Kind: "apple", Issuer: "https://issuer.test", IOSClientID: "app.sweatproof"}
	assert.ErrorContains(t, validateProviders([]Provider{provider}), "PROVIDER_0_APPLE_TEAM_ID")

	provider.AppleTeamID, provider.AppleKeyID, provider.ApplePrivateKey = "TEAM", "KEY", "/path/to/key.p8"
	assert.ErrorContains(t, validateProviders([]Provider{provider}), "PROVIDER_0_APPLE_PRIVATE_KEY")
}
