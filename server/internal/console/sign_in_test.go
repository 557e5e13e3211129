package console_test

import (
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/apptest"
)

func newServer(t *testing.T) *apptest.Server {
	return apptest.NewServer(t, apptest.EnableConsole)
}

func TestEveryPageAndFormNeedsAModerator(t *testing.T) {
	t.Parallel()
	league := newServer(t).CreateLeague()
	message := league.Member.SendImage(league)
	league.Owner.Report(league, "message", message.ID)
	browser, state := league.Server.NewBrowser(), league.Server.DumpState()
	browser.Header.Set("Authorization", "Bearer "+league.Owner.Token)
	form := url.Values{"action": {"hide"}, "userId": {league.Member.ID.String()}, "confirmation": {"DELETE"}}
	routes := lo.Filter(league.Server.Engine.Routes(), func(route gin.RouteInfo, _ int) bool {
		return strings.HasPrefix(route.Path, "/console") && route.Path != "/console/sign-in"
	})
	require.NotEmpty(t, routes)

	for _, route := range routes {
		path := strings.Replace(route.Path, "/console/reports/:reportId", league.Server.FindReportPath(message.ID), 1)
		response := browser.Send(route.Method, path, form)

		assert.Equal(t, http.StatusUnauthorized, response.Status, route.Path)
		assert.NotContains(t, string(response.Body), "Jonas", route.Path)
	}
	assert.Equal(t, state, league.Server.DumpState())
}

func TestOnlyAVerifiedListedAddressSignsIn(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for _, testCase := range []struct {
		claim          string
		value          any
		expectedStatus int
	}{
		{"email", "KIM@Sweatproof.test", http.StatusSeeOther},
		{"email", "maya@sweatproof.test", http.StatusForbidden},
		{"email", "\u212aim@sweatproof.test", http.StatusForbidden},
		{"email", nil, http.StatusForbidden},
		{"email_verified", false, http.StatusForbidden},
		{"email_verified", nil, http.StatusForbidden},
		{"aud", apptest.ClientID, http.StatusUnauthorized},
		{"nonce", "another-nonce", http.StatusUnauthorized},
	} {
		browser := server.NewBrowser()

		response := browser.Get(browser.Authorize("/console/sign-in", map[string]any{testCase.claim: testCase.value}))

		assert.Equal(t, testCase.expectedStatus, response.Status, testCase)
		assert.Equal(t, testCase.expectedStatus == http.StatusSeeOther, browser.Get("/console").Status == http.StatusOK, testCase)
	}
}

func TestCallbackOfAnotherBrowsersAttemptIsRefused(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	callbackPath := server.NewBrowser().Authorize("/console/sign-in", nil)
	browser := server.NewBrowser()
	browser.Get("/console/sign-in")

	assert.Equal(t, http.StatusUnauthorized, browser.Get(callbackPath).Status)
}

func TestSignInRedirectsOnlyWithinTheConsole(t *testing.T) {
	t.Parallel()
	browser := newServer(t).NewBrowser()

	response := browser.Get(browser.Authorize("/console/sign-in?reportId=//elsewhere.test", nil))

	assert.Equal(t, "/console", response.Header.Get("Location"))
}

func TestSessionCookieIsProtected(t *testing.T) {
	t.Parallel()
	cookie := newServer(t).SignInModerator().Cookies["__Host-console-session"]

	assert.True(t, cookie.HttpOnly)
	assert.True(t, cookie.Secure)
	assert.Equal(t, http.SameSiteLaxMode, cookie.SameSite)
}

func TestSessionEndsAfterEightHours(t *testing.T) {
	t.Parallel()
	moderator := newServer(t).SignInModerator()

	moderator.Server.Clock.Advance(8*time.Hour - time.Second)
	assert.Equal(t, http.StatusOK, moderator.Get("/console").Status)
	moderator.Server.Clock.Advance(time.Second)
	assert.Equal(t, http.StatusUnauthorized, moderator.Get("/console").Status)
}

func TestSignOutRevokesACopiedCookie(t *testing.T) {
	t.Parallel()
	moderator := newServer(t).SignInModerator()
	cookies := maps.Clone(moderator.Cookies)

	moderator.Send(http.MethodPost, "/console/sign-out", nil)

	moderator.Cookies = cookies
	assert.Equal(t, http.StatusUnauthorized, moderator.Get("/console").Status)
}

func TestRemovalFromTheAllowListEndsTheSession(t *testing.T) {
	t.Parallel()
	moderator := newServer(t).SignInModerator()

	moderator.Server.Config.Moderation.ModeratorEmails = []string{"lee@sweatproof.test"}
	moderator.Server = moderator.Server.NewInstance()

	assert.Equal(t, http.StatusUnauthorized, moderator.Get("/console").Status)
}

func TestFormFromAnotherOriginIsRefused(t *testing.T) {
	t.Parallel()
	league := newServer(t).CreateLeague()
	league.Owner.Report(league, "member", league.Member.ID)
	moderator := league.Server.SignInModerator()

	for _, header := range []http.Header{{"Sec-Fetch-Site": {"cross-site"}}, {"Sec-Fetch-Site": {"same-site"}}, {"Origin": {"https://elsewhere.test"}}} {
		moderator.Header = header
		response := moderator.Send(http.MethodPost, league.Server.FindReportPath(league.Member.ID), url.Values{"action": {"suspend"}})

		assert.Equal(t, http.StatusForbidden, response.Status, header)
	}
	league.Member.Get("/me").RequireSuccess()
}

func TestConsoleIsAbsentUnlessConfigured(t *testing.T) {
	t.Parallel()
	apptest.NewServer(t).NewBrowser().Get("/console").RequireNotFound()
}
