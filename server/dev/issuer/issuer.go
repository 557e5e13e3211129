// Package issuer is a local OpenID Connect issuer whose accounts need no password.
package issuer

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"net/http"
	"sync"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/samber/lo"
)

// The registered clients.
const (
	// AppClientID is a public client, which must use PKCE.
	AppClientID = "sweatproof-app"
	// ConsoleClientID is a confidential client.
	ConsoleClientID     = "sweatproof-console"
	ConsoleClientSecret = "sweatproof-console-secret"
)

const (
	appRedirectURL = "app.sweatproof:/oauth"
	tokenLifetime  = time.Hour
	keyBitCount    = 2048
)

// Issuer is an http.Handler. It follows real time, as a hosted issuer would.
type Issuer struct {
	http.Handler
	url   string
	key   *rsa.PrivateKey
	keyID string
	// grants maps each unused authorization code to its grant.
	grants sync.Map
}

// New returns an Issuer that is reachable at issuerURL.
func New(issuerURL string) *Issuer {
	i := &Issuer{url: issuerURL, key: lo.Must(rsa.GenerateKey(rand.Reader, keyBitCount)), keyID: rand.Text()}
	routes := http.NewServeMux()
	routes.HandleFunc("GET /.well-known/openid-configuration", i.serveDiscovery)
	routes.Handle("GET /keys", &oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: i.key.Public(), KeyID: i.keyID, Algorithm: oidc.RS256}},
	})
	routes.HandleFunc("GET /authorize", i.serveAccountPicker)
	routes.HandleFunc("POST /authorize", i.issueCode)
	routes.HandleFunc("POST /token", i.exchangeCode)
	i.Handler = routes
	return i
}

// SignIDToken returns an ID token for the account with the given name.
func (i *Issuer) SignIDToken(name, clientID, nonce string) string {
	account := Account{Name: name}
	now := time.Now()
	claims := map[string]any{
		"iss":            i.url,
		"aud":            clientID,
		"sub":            account.GetSubject(),
		"name":           name,
		"email":          account.GetEmail(),
		"email_verified": true,
		"nonce":          nonce,
		"iat":            now.Unix(),
		"exp":            now.Add(tokenLifetime).Unix(),
	}
	return oidctest.SignIDToken(i.key, i.keyID, oidc.RS256, string(lo.Must(json.Marshal(claims))))
}

func (i *Issuer) serveDiscovery(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, http.StatusOK, map[string]any{
		"issuer":                                i.url,
		"authorization_endpoint":                i.url + "/authorize",
		"token_endpoint":                        i.url + "/token",
		"jwks_uri":                              i.url + "/keys",
		"response_types_supported":              []string{"code"},
		"subject_types_supported":               []string{"public"},
		"id_token_signing_alg_values_supported": []string{oidc.RS256},
		"code_challenge_methods_supported":      []string{"S256"},
	})
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	// The browser preview calls discovery and the token endpoint from its own origin.
	writer.Header().Set("Access-Control-Allow-Origin", "*")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}
