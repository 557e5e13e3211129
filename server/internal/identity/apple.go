package identity

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"sweatproof/server/internal/config"
	"sweatproof/server/internal/model"
)

const clientSecretLifetime = 5 * time.Minute

// ExchangeAppleCode trades a single-use authorization code for a revocable grant.
func ExchangeAppleCode(ctx context.Context, provider config.Provider, clientID, code string) (*model.AppleGrant, error) {
	clientSecret, err := signClientSecret(provider, clientID)
	if err != nil {
		return nil, err
	}
	client := oauth2.Config{
		ClientID:     clientID,
		ClientSecret: clientSecret,
		Endpoint:     oauth2.Endpoint{TokenURL: provider.Issuer + "/auth/token", AuthStyle: oauth2.AuthStyleInParams},
	}
	token, err := client.Exchange(WithHTTPClient(ctx), code)
	if err != nil {
		return nil, ClassifyExchangeError(err)
	}
	return &model.AppleGrant{ProviderID: provider.ID, ClientID: clientID, RefreshToken: token.RefreshToken}, nil
}

// RevokeAppleGrant ends a grant. Apple also answers 200 for one that has already ended.
func RevokeAppleGrant(ctx context.Context, provider config.Provider, grant model.AppleGrant) error {
	clientSecret, err := signClientSecret(provider, grant.ClientID)
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {grant.ClientID},
		"client_secret":   {clientSecret},
		"token":           {grant.RefreshToken},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, provider.Issuer+"/auth/revoke", strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("POST %s returned status %d", request.URL, response.StatusCode)
	}
	return nil
}

// signClientSecret uses real time, which is what Apple compares it with.
func signClientSecret(provider config.Provider, clientID string) (string, error) {
	key, err := jwt.ParseECPrivateKeyFromPEM([]byte(provider.ApplePrivateKey))
	if err != nil {
		return "", fmt.Errorf("parse the Apple key of provider %q: %w", provider.ID, err)
	}
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": provider.AppleTeamID,
		"sub": clientID,
		"aud": provider.Issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = provider.AppleKeyID
	return token.SignedString(key)
}
