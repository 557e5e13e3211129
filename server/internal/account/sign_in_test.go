package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

const tokenLifetime = 90 * 24 * time.Hour

func postSignIn(server *apptest.Server, input api.SignInInput) apptest.Response {
	return server.NewAnonymousClient().Post("/auth/provider", input)
}

func requireUnauthenticated(client *apptest.Client) {
	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestFirstSignInCreatesAnAccountWithoutAProfile(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("maya")

	expected := api.User{ID: client.ID, CreatedAt: apptest.StartTime, WorkoutNotif: true, BlockedIds: []uuid.UUID{}}
	user := client.GetMe()
	user.CreatedAt = user.CreatedAt.UTC()
	assert.Equal(t, expected, user)
}

func TestConcurrentFirstSignInsShareOneAccount(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	responses := apptest.SendConcurrently(12, func(int) apptest.Response { return postSignIn(server, server.Issuer.NewSignInInput("maya")) })

	assert.Len(t, lo.UniqBy(responses, func(response apptest.Response) uuid.UUID { return apptest.Decode[api.Credentials](response).User.ID }), 1)
}

func TestBothPlatformsSignInToOneAccount(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	input := server.Issuer.NewSignInInput("maya")
	input.IDToken = server.Issuer.SignIDToken("maya", map[string]any{"aud": apptest.ClientID + "-android"})

	assert.Equal(t, server.SignIn("maya").ID, apptest.Decode[api.Credentials](postSignIn(server, input)).User.ID)
}

func TestInvalidIDTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	signToken := func(claim string, value any) string {
		return server.Issuer.SignIDToken("maya", map[string]any{claim: value})
	}
	for name, idToken := range map[string]string{
		"another audience": signToken("aud", "another-app"),
		"empty audience":   signToken("aud", ""),
		"another nonce":    signToken("nonce", "another-nonce"),
		"no nonce":         signToken("nonce", nil),
		"expired":          signToken("exp", time.Now().Add(-time.Minute).Unix()),
		"another issuer":   signToken("iss", "https://issuer.test"),
		"no subject":       signToken("sub", ""),
		"another key":      apptest.NewIssuer(t).SignIDToken("maya", map[string]any{"iss": server.Issuer.URL}),
		"malformed":        "not-a-token",
	} {
		response := postSignIn(server, api.SignInInput{ProviderID: apptest.ProviderID, IDToken: idToken, Nonce: apptest.Nonce})

		assert.Equal(t, http.StatusUnauthorized, response.Status, name)
		assert.Contains(t, string(response.Body), api.ErrorCodeSignInRefused, name)
	}
	assert.NotContains(t, server.DumpTables(), "users")
}

func TestUnknownProviderIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	input := server.Issuer.NewSignInInput("maya")
	input.ProviderID = "unknown"

	postSignIn(server, input).RequireError(http.StatusUnauthorized, api.ErrorCodeSignInRefused)
}

func TestSignInIsUnavailableDuringAnIssuerOutage(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/.well-known/openid-configuration", "/keys"} {
		server := apptest.NewServer(t)
		server.Issuer.Routes.HandleFunc(path, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusBadGateway) })

		postSignIn(server, server.Issuer.NewSignInInput("maya")).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
}

func TestProviderIsOfferedOnlyOnPlatformsWithAClientID(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t, func(setup *apptest.Setup) { delete(setup.Environment, "PROVIDER_0_ANDROID_CLIENT_ID") }).NewAnonymousClient()

	assert.Len(t, apptest.Decode[api.SignInOptions](client.Get("/auth/providers?platform=ios")).Providers, 1)
	assert.Empty(t, apptest.Decode[api.SignInOptions](client.Get("/auth/providers?platform=android")).Providers)
}

func TestTokenExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("maya")

	client.Server.Clock.Advance(tokenLifetime - time.Second)
	client.Get("/me").RequireSuccess()
	client.Server.Clock.Advance(time.Second)
	requireUnauthenticated(client)
}

func TestRenewedTokenOutlivesTheOriginal(t *testing.T) {
	t.Parallel()
	original := apptest.NewServer(t).SignIn("maya")
	original.Server.Clock.Advance(tokenLifetime / 2)
	renewed := *original
	renewed.Token = apptest.Decode[api.Credentials](original.Post("/auth/renew", nil)).AccessToken

	original.Server.Clock.Advance(tokenLifetime / 2)
	original.Server.RunDueWork()

	renewed.Get("/me").RequireSuccess()
	requireUnauthenticated(original)
}

func TestSignOutRevokesOnlyThatDevice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn("maya"), server.SignIn("maya")

	phone.Post("/auth/sign-out", nil).RequireSuccess()

	requireUnauthenticated(phone)
	tablet.Get("/me").RequireSuccess()
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("maya")
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		client.Token = lo.Must(jwt.NewWithClaims(method, claims).SignedString(key))
		requireUnauthenticated(client)
	}
}
