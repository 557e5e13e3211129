package account_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// appleServer answers as Apple documents its token and revocation endpoints.
type appleServer struct {
	*apptest.Server
	isDown atomic.Bool
	// revocations receives the form of every revocation attempt.
	revocations chan url.Values
}

func newAppleServer(t *testing.T) *appleServer {
	key := lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
	apple := &appleServer{revocations: make(chan url.Values, 10)}
	apple.Server = apptest.NewServer(t, func(setup *apptest.Setup) {
		maps.Copy(setup.Environment, map[string]string{
			"PROVIDER_0_KIND":              "apple",
			"PROVIDER_0_APPLE_TEAM_ID":     "TEAM",
			"PROVIDER_0_APPLE_KEY_ID":      "KEY",
			"PROVIDER_0_APPLE_PRIVATE_KEY": string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: lo.Must(x509.MarshalPKCS8PrivateKey(key))})),
		})
	})
	apple.Issuer.Routes.HandleFunc("POST /auth/{endpoint}", func(writer http.ResponseWriter, request *http.Request) {
		secret, err := jwt.Parse(request.PostFormValue("client_secret"), func(*jwt.Token) (any, error) { return key.Public(), nil },
			jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer("TEAM"), jwt.WithAudience(apple.Issuer.URL),
			jwt.WithSubject(apptest.ClientID), jwt.WithExpirationRequired())
		if assert.NoError(t, err) {
			assert.Equal(t, "KEY", secret.Header["kid"])
		}
		assert.Equal(t, apptest.ClientID, request.PostFormValue("client_id"))
		writer.Header().Set("Content-Type", "application/json")
		isDown, code := apple.isDown.Load(), request.PostFormValue("code")
		if request.PathValue("endpoint") == "revoke" {
			apple.revocations <- request.PostForm
		}
		switch {
		case isDown:
			writer.WriteHeader(http.StatusServiceUnavailable)
		case code == "used":
			writer.WriteHeader(http.StatusBadRequest)
			fmt.Fprint(writer, `{"error": "invalid_grant"}`)
		case request.PathValue("endpoint") == "token":
			fmt.Fprintf(writer, `{"access_token": "unused", "token_type": "Bearer", "refresh_token": "refresh-%s"}`, code)
		}
	})
	return apple
}

func (a *appleServer) postSignIn(code string) apptest.Response {
	hashedNonce := fmt.Sprintf("%x", sha256.Sum256([]byte(apptest.Nonce)))
	input := a.Issuer.NewSignInInput("maya")
	input.IDToken, input.AuthorizationCode = a.Issuer.SignIDToken("maya", map[string]any{"nonce": hashedNonce}), lo.EmptyableToPtr(code)
	return postSignIn(a.Server, input)
}

func (a *appleServer) signIn(code string) *apptest.Client {
	return &apptest.Client{Token: apptest.Decode[api.Credentials](a.postSignIn(code)).AccessToken, Server: a.Server}
}

func TestAppleTokenWithAnUnhashedNonceIsRefused(t *testing.T) {
	t.Parallel()
	apple := newAppleServer(t)

	postSignIn(apple.Server, apple.Issuer.NewSignInInput("maya")).RequireError(http.StatusUnauthorized, api.ErrorCodeSignInRefused)
}

func TestUsedAppleCodeIsRefused(t *testing.T) {
	t.Parallel()
	newAppleServer(t).postSignIn("used").RequireError(http.StatusUnauthorized, api.ErrorCodeSignInRefused)
}

func TestAppleSignInIsUnavailableWhileTheCodeCannotBeExchanged(t *testing.T) {
	t.Parallel()
	apple := newAppleServer(t)
	apple.isDown.Store(true)

	apple.postSignIn("first").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestDeletionRevokesTheLatestAppleGrant(t *testing.T) {
	t.Parallel()
	apple := newAppleServer(t)
	apple.signIn("first")
	apple.signIn("second")

	apple.signIn("").DeleteAccount()
	apple.WaitForEmptyOutbox()

	require.Len(t, apple.revocations, 1)
	form := <-apple.revocations
	assert.Equal(t, "refresh-second", form.Get("token"))
	assert.Equal(t, "refresh_token", form.Get("token_type_hint"))
	assert.NotContains(t, apple.DumpTables(), "refresh-")
}

func TestAppleRevocationIsRetriedAfterAnOutage(t *testing.T) {
	t.Parallel()
	apple := newAppleServer(t)
	client := apple.signIn("first")
	apple.isDown.Store(true)
	client.DeleteAccount()
	require.Eventually(t, func() bool { return len(apple.revocations) == 1 }, 20*time.Second, 5*time.Millisecond)

	apple.isDown.Store(false)
	apple.Clock.Advance(time.Minute)
	apple.WaitForEmptyOutbox()

	assert.Len(t, apple.revocations, 2)
}
