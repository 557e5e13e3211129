package apptest

import (
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/url"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/model"
	"sweatproof/server/internal/moderation"
)

// ModeratorEmail is the address that EnableConsole puts on the allow-list.
const ModeratorEmail = "kim@sweatproof.test"

const consoleClientID = "test-console"

// EnableConsole is an Option. Its token endpoint returns the authorization code
// as the ID token, which lets a test choose the claims.
func EnableConsole(setup *Setup) {
	maps.Copy(setup.Environment, map[string]string{
		"CONSOLE_ISSUER":        setup.Issuer.URL,
		"CONSOLE_CLIENT_ID":     consoleClientID,
		"CONSOLE_CLIENT_SECRET": "test-secret",
		"MODERATOR_EMAILS":      ModeratorEmail,
	})
	setup.Issuer.Routes.HandleFunc("POST /token", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		lo.Must0(json.NewEncoder(writer).Encode(map[string]string{"access_token": "unused", "id_token": request.PostFormValue("code")}))
	})
}

// Browser requests web pages. It keeps cookies and follows no redirect.
type Browser struct {
	Cookies map[string]*http.Cookie
	// Header is sent with every request.
	Header http.Header
	Server *Server
}

// NewBrowser returns a browser without cookies.
func (s *Server) NewBrowser() *Browser {
	return &Browser{Cookies: map[string]*http.Cookie{}, Header: http.Header{"Sec-Fetch-Site": {"same-origin"}}, Server: s}
}

// SignInModerator returns a browser with a console session.
func (s *Server) SignInModerator() *Browser {
	s.t.Helper()
	browser := s.NewBrowser()
	response := browser.Get(browser.Authorize("/console/sign-in", nil))
	require.Equal(s.t, http.StatusSeeOther, response.Status, "%s", response.Body)
	return browser
}

// Authorize starts a sign-in at signInPath and returns the callback path to
// which the issuer would redirect. overrides apply to the moderator's claims.
func (b *Browser) Authorize(signInPath string, overrides map[string]any) string {
	b.Server.t.Helper()
	query := lo.Must(url.Parse(b.Get(signInPath).Header.Get("Location"))).Query()
	claims := map[string]any{"aud": consoleClientID, "nonce": query.Get("nonce"), "email": ModeratorEmail, "email_verified": true}
	idToken := b.Server.Issuer.SignIDToken("moderator", lo.Assign(claims, overrides))
	return "/console/callback?" + url.Values{"state": query["state"], "code": {idToken}}.Encode()
}

// Get requests a page.
func (b *Browser) Get(path string) Response { return b.Send(http.MethodGet, path, nil) }

// GetHTML returns the body of a page that must load.
func (b *Browser) GetHTML(path string) string {
	b.Server.t.Helper()
	response := b.Get(path)
	response.RequireSuccess()
	return string(response.Body)
}

// Send submits form, which may be nil.
func (b *Browser) Send(method, path string, form url.Values) Response {
	t := b.Server.t
	t.Helper()
	request := lo.Must(http.NewRequestWithContext(t.Context(), method, b.Server.URL+path, strings.NewReader(form.Encode())))
	request.Header = b.Header.Clone()
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	for _, cookie := range b.Cookies {
		request.AddCookie(cookie)
	}
	response, err := httpClient.Transport.RoundTrip(request)
	require.NoError(t, err)
	defer response.Body.Close()
	for _, cookie := range response.Cookies() {
		b.Cookies[cookie.Name] = cookie
	}
	return Response{Status: response.StatusCode, Header: response.Header, Body: lo.Must(io.ReadAll(response.Body)), t: t}
}

// Decide applies action to the latest report of targetID.
func (b *Browser) Decide(targetID uuid.UUID, action moderation.Action) {
	b.Server.t.Helper()
	path := b.Server.FindReportPath(targetID)
	response := b.Send(http.MethodPost, path, url.Values{"action": {string(action)}})
	require.Equal(b.Server.t, path+"?result="+string(action), response.Header.Get("Location"), "%s", response.Body)
}

// ListReports returns the reports of targetID, oldest first.
func (s *Server) ListReports(targetID uuid.UUID) []model.Report {
	s.t.Helper()
	var reports []model.Report
	require.NoError(s.t, s.DB.Order("id").Find(&reports, "target_id = ?", targetID).Error)
	return reports
}

// FindReportPath returns the console path of the latest report of targetID.
func (s *Server) FindReportPath(targetID uuid.UUID) string {
	s.t.Helper()
	return "/console/reports/" + lo.LastOrEmpty(s.ListReports(targetID)).ID.String()
}

// Suspend has the owner report member and a moderator suspend them. It needs EnableConsole.
func (l League) Suspend(member *Client) {
	l.Server.t.Helper()
	l.Owner.Report(l, "member", member.ID)
	l.Server.SignInModerator().Decide(member.ID, moderation.ActionSuspend)
}
