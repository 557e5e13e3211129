package issuer

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"
)

type codeFlow struct {
	t        *testing.T
	issuer   *Issuer
	provider *oidc.Provider
	client   oauth2.Config
	verifier string
}

func newCodeFlow(t *testing.T) *codeFlow {
	server := httptest.NewUnstartedServer(nil)
	issuer := New("http://" + server.Listener.Addr().String())
	server.Config.Handler = issuer
	server.Start()
	t.Cleanup(server.Close)
	provider, err := oidc.NewProvider(t.Context(), server.URL)
	require.NoError(t, err)
	client := oauth2.Config{ClientID: AppClientID, RedirectURL: appRedirectURL, Endpoint: provider.Endpoint()}
	return &codeFlow{t: t, issuer: issuer, provider: provider, client: client, verifier: oauth2.GenerateVerifier()}
}

func (f *codeFlow) pickAccount(options ...oauth2.AuthCodeOption) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(f.t.Context(), http.MethodPost,
		f.client.AuthCodeURL("state-1", options...), strings.NewReader("name=Maya+Okafor"))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response := httptest.NewRecorder()
	f.issuer.ServeHTTP(response, request)
	return response
}

func (f *codeFlow) obtainCode() string {
	response := f.pickAccount(oauth2.S256ChallengeOption(f.verifier), oidc.Nonce("nonce-1"))
	location := response.Header().Get("Location")
	require.True(f.t, strings.HasPrefix(location, f.client.RedirectURL+"?"), location)
	redirectURL, err := url.Parse(location)
	require.NoError(f.t, err)
	require.Equal(f.t, "state-1", redirectURL.Query().Get("state"))
	return redirectURL.Query().Get("code")
}

func (f *codeFlow) exchangeCode(code string) (*oauth2.Token, error) {
	return f.client.Exchange(f.t.Context(), code, oauth2.VerifierOption(f.verifier))
}

func TestCodeFlowYieldsVerifiableIDToken(t *testing.T) {
	flow := newCodeFlow(t)

	tokens, err := flow.exchangeCode(flow.obtainCode())

	require.NoError(t, err)
	idToken, err := flow.provider.Verifier(&oidc.Config{ClientID: AppClientID}).
		Verify(t.Context(), tokens.Extra("id_token").(string))
	require.NoError(t, err)
	require.Equal(t, "maya.okafor", idToken.Subject)
	require.Equal(t, "nonce-1", idToken.Nonce)
}

func TestCodeIsSingleUse(t *testing.T) {
	flow := newCodeFlow(t)
	code := flow.obtainCode()
	_, err := flow.exchangeCode(code)
	require.NoError(t, err)

	_, err = flow.exchangeCode(code)

	require.ErrorContains(t, err, "invalid_grant")
}

func TestWrongVerifierIsRefused(t *testing.T) {
	flow := newCodeFlow(t)
	code := flow.obtainCode()
	flow.verifier = oauth2.GenerateVerifier()

	_, err := flow.exchangeCode(code)

	require.ErrorContains(t, err, "invalid_grant")
}

func TestPublicClientMustUsePKCE(t *testing.T) {
	require.Contains(t, newCodeFlow(t).pickAccount().Body.String(), "code_challenge")
}

func TestConsoleClientNeedsItsSecret(t *testing.T) {
	flow := newCodeFlow(t)
	flow.client.ClientID, flow.client.RedirectURL = ConsoleClientID, "http://localhost/callback"
	code := flow.obtainCode()
	_, err := flow.exchangeCode(code)
	require.ErrorContains(t, err, "invalid_client")

	flow.client.ClientSecret = ConsoleClientSecret
	_, err = flow.exchangeCode(code)

	require.NoError(t, err)
}
