package pages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sweatproof/server/internal/apptest"
)

func TestInvitePageLinksToTheAppWithTheCleanCode(t *testing.T) {
	t.Parallel()
	assert.Contains(t, apptest.NewServer(t).NewBrowser().GetHTML("/invite/k7m2qx"), `href="sweatproof://invite/K7M2QX"`)
}

func TestInvitePageIsTheSameWhetherOrNotTheLeagueExists(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	path := "/invite/" + *league.InviteCode

	assert.Equal(t, apptest.NewServer(t).NewBrowser().GetHTML(path), league.Server.NewBrowser().GetHTML(path))
}

func TestMalformedInviteIsExplainedAndNotEchoed(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t).NewBrowser().Get("/invite/%3Cscript%3E")

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, string(response.Body), "looks incomplete")
	assert.NotContains(t, string(response.Body), "script")
}

func TestDeletionPageLinksToTheOperatorsContact(t *testing.T) {
	t.Parallel()
	assert.Contains(t, apptest.NewServer(t).NewBrowser().GetHTML("/account-deletion"), `href="mailto:help@sweatproof.test"`)
}
