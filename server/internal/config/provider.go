package config

import (
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"

	"sweatproof/server/api"
)

// Provider is an OpenID Connect issuer that members sign in with.
type Provider struct {
	// ID is stored with each identity, so it must not change once in use.
	ID              string           `env:"ID,notEmpty"`
	Name            string           `env:"NAME,notEmpty"`
	Kind            api.ProviderKind `env:"KIND"              envDefault:"oidc"`
	Issuer          string           `env:"ISSUER,notEmpty"`
	IOSClientID     string           `env:"IOS_CLIENT_ID"`
	AndroidClientID string           `env:"ANDROID_CLIENT_ID"`
	RedirectURL     string           `env:"REDIRECT_URL"      envDefault:"app.sweatproof:/oauth"`
	Scopes          []string         `env:"SCOPES"            envDefault:"openid,profile"`

	// The Sign in with Apple key, which a provider of kind apple requires.
	AppleTeamID     string `env:"APPLE_TEAM_ID"`
	AppleKeyID      string `env:"APPLE_KEY_ID"`
	ApplePrivateKey string `env:"APPLE_PRIVATE_KEY"`
}

// GetClientID returns "" when the provider is not offered on platform.
func (p Provider) GetClientID(platform api.Platform) string {
	if platform == api.PlatformIos {
		return p.IOSClientID
	}
	return p.AndroidClientID
}

func validateProviders(providers []Provider) error {
	if len(providers) == 0 {
		return errors.New("PROVIDER_0_ID is not set; at least one sign-in provider is required")
	}
	var problems []error
	seenIDs := map[string]bool{}
	for index, provider := range providers {
		prefix := fmt.Sprintf("PROVIDER_%d_", index)
		problems = append(problems, validateURL(prefix+"ISSUER", provider.Issuer))
		if seenIDs[provider.ID] {
			problems = append(problems, fmt.Errorf("%sID repeats %q", prefix, provider.ID))
		}
		seenIDs[provider.ID] = true
		if !provider.Kind.Valid() {
			problems = append(problems, fmt.Errorf("%sKIND must be apple or oidc, got %q", prefix, provider.Kind))
		}
		if provider.IOSClientID == "" && provider.AndroidClientID == "" {
			problems = append(problems, fmt.Errorf("%[1]sIOS_CLIENT_ID or %[1]sANDROID_CLIENT_ID must be set", prefix))
		}
		if provider.Kind == api.ProviderKindApple {
			problems = append(problems, provider.validateAppleKey(prefix))
		}
	}
	return errors.Join(problems...)
}

func (p Provider) validateAppleKey(prefix string) error {
	if p.AppleTeamID == "" || p.AppleKeyID == "" {
		return fmt.Errorf("%[1]sAPPLE_TEAM_ID and %[1]sAPPLE_KEY_ID must be set when %[1]sKIND is apple", prefix)
	}
	if _, err := jwt.ParseECPrivateKeyFromPEM([]byte(p.ApplePrivateKey)); err != nil {
		return fmt.Errorf("%sAPPLE_PRIVATE_KEY must be the content of a .p8 file: %w", prefix, err)
	}
	return nil
}
