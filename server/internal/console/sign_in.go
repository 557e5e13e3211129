package console

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"golang.org/x/oauth2"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/identity"
	"sweatproof/server/internal/pages"
)

const (
	attemptCookie   = "console-sign-in"
	attemptLifetime = 10 * time.Minute
)

// renderSignIn keeps the report that the moderator came for, as from an email.
func renderSignIn(c *gin.Context, status int, title, text string) {
	signInURL := "/console/sign-in"
	if reportID := c.Param("reportId"); reportID != "" {
		signInURL += "?reportId=" + url.QueryEscape(reportID)
	}
	pages.RenderNotice(c, status, pages.Notice{Icon: "shield", Title: title, Text: text, LinkText: "Sign in", LinkURL: signInURL})
}

func (s *Console) startSignIn(c *gin.Context) error {
	client, err := s.buildOAuthClient(c.Request.Context())
	if err != nil {
		return err
	}
	state, nonce, verifier := rand.Text(), rand.Text(), oauth2.GenerateVerifier()
	attempt := url.Values{"state": {state}, "nonce": {nonce}, "verifier": {verifier}, "reportId": {c.Query("reportId")}}
	s.setCookie(c, attemptCookie, attempt.Encode(), attemptLifetime)
	c.Redirect(http.StatusSeeOther, client.AuthCodeURL(state, oidc.Nonce(nonce), oauth2.S256ChallengeOption(verifier)))
	return nil
}

func (s *Console) finishSignIn(c *gin.Context) error {
	attempt, err := url.ParseQuery(s.readCookie(c, attemptCookie))
	if state := c.Query("state"); err != nil || state == "" || state != attempt.Get("state") || c.Query("code") == "" {
		return apperror.New(api.ErrorCodeSignInRefused, "code is missing, or state does not match this browser's attempt")
	}
	s.deleteCookie(c, attemptCookie)
	idToken, err := s.exchangeCode(c.Request.Context(), c.Query("code"), attempt)
	if err != nil {
		return err
	}
	var claims struct {
		Email      string `json:"email"`
		IsVerified bool   `json:"email_verified"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return fmt.Errorf("decode email claims: %w", err)
	}
	email := lowerASCII(claims.Email)
	if !claims.IsVerified || !s.isModerator(email) {
		pages.RenderNotice(c, http.StatusForbidden, pages.Notice{
			Icon:     "lock",
			Title:    "Moderators only",
			Text:     "This account’s email address isn’t verified, or isn’t on the list of moderators.",
			LinkText: "Sign in again",
			LinkURL:  "/console/sign-in",
		})
		return nil
	}
	if err := s.openSession(c, email); err != nil {
		return err
	}
	destination := "/console"
	if reportID, err := uuid.Parse(attempt.Get("reportId")); err == nil {
		destination = formatReportPath(reportID)
	}
	c.Redirect(http.StatusSeeOther, destination)
	return nil
}

func (s *Console) exchangeCode(ctx context.Context, code string, attempt url.Values) (*oidc.IDToken, error) {
	client, err := s.buildOAuthClient(ctx)
	if err != nil {
		return nil, err
	}
	token, err := client.Exchange(identity.WithHTTPClient(ctx), code, oauth2.VerifierOption(attempt.Get("verifier")))
	if err != nil {
		return nil, identity.ClassifyExchangeError(err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	return s.issuer.Verify(ctx, rawIDToken, []string{client.ClientID}, attempt.Get("nonce"))
}

func (s *Console) buildOAuthClient(ctx context.Context) (*oauth2.Config, error) {
	provider, err := s.issuer.Discover(ctx)
	if err != nil {
		return nil, err
	}
	return &oauth2.Config{
		ClientID:     s.settings.ConsoleClientID,
		ClientSecret: s.settings.ConsoleClientSecret,
		Endpoint:     provider.Endpoint(),
		RedirectURL:  s.publicURL + "/console/callback",
		Scopes:       []string{oidc.ScopeOpenID, "email"},
	}, nil
}

// lowerASCII differs from strings.ToLower, which would turn the Kelvin sign of
// another person's address into the "k" of a moderator's.
func lowerASCII(value string) string {
	return strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII {
			return character
		}
		return unicode.ToLower(character)
	}, value)
}
