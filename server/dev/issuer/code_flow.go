package issuer

import (
	"crypto/rand"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/oauth2"
)

//go:embed picker.html
var pickerHTML string

var pickerTemplate = template.Must(template.New("picker").Parse(pickerHTML))

// grant is an approved authorization request.
type grant struct {
	name  string
	query url.Values
}

func (i *Issuer) serveAccountPicker(writer http.ResponseWriter, request *http.Request) {
	if _, err := i.validateAuthorization(request.URL.Query()); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	_ = pickerTemplate.Execute(writer, testAccounts)
}

// issueCode receives the picker's form, which posts to the picker's own URL.
func (i *Issuer) issueCode(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	name := strings.TrimSpace(request.PostFormValue("name"))
	redirectURL, err := i.validateAuthorization(query)
	if name == "" {
		err = errors.Join(err, errors.New("name is blank"))
	}
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	code := rand.Text()
	i.grants.Store(code, grant{name: name, query: query})
	redirectURL.RawQuery = url.Values{"code": {code}, "state": query["state"]}.Encode()
	http.Redirect(writer, request, redirectURL.String(), http.StatusSeeOther)
}

// validateAuthorization returns the redirect URL of a valid authorization request.
func (i *Issuer) validateAuthorization(query url.Values) (*url.URL, error) {
	clientID := query.Get("client_id")
	redirectURL, err := url.Parse(query.Get("redirect_uri"))
	switch {
	case clientID != AppClientID && clientID != ConsoleClientID:
		return nil, fmt.Errorf("client_id %q is not registered", clientID)
	case err != nil || !i.allowsRedirect(redirectURL):
		return nil, fmt.Errorf("redirect_uri must be %s or a URL of this machine", appRedirectURL)
	case query.Get("response_type") != "code":
		return nil, errors.New("response_type must be code")
	case clientID == AppClientID && (query.Get("code_challenge") == "" || query.Get("code_challenge_method") != "S256"):
		return nil, errors.New("a public client must send code_challenge with code_challenge_method S256")
	}
	return redirectURL, nil
}

func (i *Issuer) allowsRedirect(redirectURL *url.URL) bool {
	localHosts := []string{"localhost", "127.0.0.1", lo.Must(url.Parse(i.url)).Hostname()}
	return redirectURL.String() == appRedirectURL || slices.Contains(localHosts, redirectURL.Hostname())
}

func (i *Issuer) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	clientID, clientSecret, hasBasicAuth := request.BasicAuth()
	if !hasBasicAuth {
		clientID, clientSecret = request.PostFormValue("client_id"), request.PostFormValue("client_secret")
	}
	if clientID == ConsoleClientID && clientSecret != ConsoleClientSecret {
		writeJSON(writer, http.StatusUnauthorized, map[string]string{"error": "invalid_client"})
		return
	}
	stored, _ := i.grants.LoadAndDelete(request.PostFormValue("code"))
	approved, exists := stored.(grant)
	if !exists || !approved.matchesExchange(clientID, request) {
		writeJSON(writer, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}
	writeJSON(writer, http.StatusOK, map[string]any{
		"id_token":     i.SignIDToken(approved.name, clientID, approved.query.Get("nonce")),
		"access_token": rand.Text(),
		"token_type":   "Bearer",
		"expires_in":   int(tokenLifetime.Seconds()),
	})
}

func (g grant) matchesExchange(clientID string, request *http.Request) bool {
	challenge := g.query.Get("code_challenge")
	return clientID == g.query.Get("client_id") &&
		request.PostFormValue("redirect_uri") == g.query.Get("redirect_uri") &&
		(challenge == "" || challenge == oauth2.S256ChallengeFromVerifier(request.PostFormValue("code_verifier")))
}
