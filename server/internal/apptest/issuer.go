package apptest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
)

// The test provider's configuration.
const (
	ProviderID = "test"
	ClientID   = "test-client"
	Nonce      = "test-nonce"
)

const keyID = "test-key"

// Issuer is an OpenID Connect issuer on a loopback port.
type Issuer struct {
	URL string
	// Routes lets a test add endpoints beside discovery and the key set.
	Routes *http.ServeMux

	key *ecdsa.PrivateKey
}

// NewIssuer starts an issuer that stops after the test.
func NewIssuer(t testing.TB) *Issuer {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	discovery := &oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: keyID, Algorithm: oidc.ES256}},
		Algorithms: []string{oidc.ES256},
	}
	routes := http.NewServeMux()
	routes.Handle("/", discovery)
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	discovery.SetIssuer(server.URL)
	return &Issuer{URL: server.URL, Routes: routes, key: key}
}

// SignIDToken returns a valid ID token for subject, with overrides applied to its claims.
func (i *Issuer) SignIDToken(subject string, overrides map[string]any) string {
	claims := map[string]any{
		"iss": i.URL, "aud": ClientID, "sub": subject, "nonce": Nonce, "exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	return oidctest.SignIDToken(i.key, keyID, oidc.ES256, string(lo.Must(json.Marshal(claims))))
}

// NewSignInInput returns the body of a valid sign-in of subject.
func (i *Issuer) NewSignInInput(subject string) api.SignInInput {
	return api.SignInInput{ProviderID: ProviderID, IDToken: i.SignIDToken(subject, nil), Nonce: Nonce}
}
