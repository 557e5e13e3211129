// Package identity verifies OpenID Connect ID tokens and manages grants at Apple.
package identity

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

var httpClient = &http.Client{Timeout: 10 * time.Second}

// Issuer is one OpenID Connect issuer. It is discovered on first use, so its
// outage does not keep the server from starting.
type Issuer struct {
	url        string
	discovered atomic.Pointer[oidc.Provider]
}

// NewIssuer returns the Issuer at issuerURL.
func NewIssuer(issuerURL string) *Issuer {
	return &Issuer{url: issuerURL}
}

// WithHTTPClient returns a context whose OAuth requests have a timeout.
func WithHTTPClient(ctx context.Context) context.Context {
	return oidc.ClientContext(ctx, httpClient)
}

// Discover returns the issuer's endpoints and keys.
func (i *Issuer) Discover(ctx context.Context) (*oidc.Provider, error) {
	if provider := i.discovered.Load(); provider != nil {
		return provider, nil
	}
	provider, err := oidc.NewProvider(WithHTTPClient(ctx), i.url)
	if err != nil {
		return nil, i.wrapOutage(err)
	}
	i.discovered.Store(provider)
	return provider, nil
}

// Verify checks a token's signature, issuer and expiry, that its audience is one
// of clientIDs, and that its nonce claim equals nonce.
func (i *Issuer) Verify(ctx context.Context, rawToken string, clientIDs []string, nonce string) (*oidc.IDToken, error) {
	provider, err := i.Discover(ctx)
	if err != nil {
		return nil, err
	}
	// go-oidc compares a single client id and never checks the nonce.
	token, err := provider.Verifier(&oidc.Config{SkipClientIDCheck: true}).Verify(ctx, rawToken)
	isOwnClient := func(audience string) bool { return audience != "" && slices.Contains(clientIDs, audience) }
	switch {
	// go-oidc flattens the cause of a failed key download into its message.
	case err != nil && strings.Contains(err.Error(), "fetching keys"):
		return nil, i.wrapOutage(err)
	case err != nil:
		return nil, apperror.New(api.ErrorCodeSignInRefused, "idToken is invalid: %v", err)
	case !slices.ContainsFunc(token.Audience, isOwnClient):
		return nil, apperror.New(api.ErrorCodeSignInRefused, "idToken was issued to another client")
	case token.Nonce != nonce:
		return nil, apperror.New(api.ErrorCodeSignInRefused, "nonce does not match idToken")
	case token.Subject == "":
		return nil, apperror.New(api.ErrorCodeSignInRefused, "idToken has no subject")
	}
	return token, nil
}

// ClassifyExchangeError tells a refused authorization code from an outage or a
// misconfiguration, which the person who signs in cannot fix.
func ClassifyExchangeError(err error) error {
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok && refusal.ErrorCode == "invalid_grant" {
		return apperror.New(api.ErrorCodeSignInRefused, "the authorization code is invalid, expired or already used")
	}
	return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeUnavailable, "the authorization code could not be exchanged"), err)
}

func (i *Issuer) wrapOutage(cause error) error {
	return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeUnavailable, "issuer %s is unreachable", i.url), cause)
}
