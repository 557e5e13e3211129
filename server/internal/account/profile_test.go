package account_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func TestDisplayNameOf30CodePointsIsStoredTrimmed(t *testing.T) {
	t.Parallel()
	name := strings.Repeat("🏋", 30)

	assert.Equal(t, name, apptest.NewServer(t).CreateUser("\u3000"+name+" \n").GetMe().DisplayName)
}

func TestInvalidDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")

	for name, expectedCode := range map[string]api.ErrorCode{
		strings.Repeat("a", 31): api.ErrorCodeTextTooLong,
		" \u00a0":               api.ErrorCodeTextBlank,
		"Ma\x00ya":              api.ErrorCodeInvalidRequest,
	} {
		client.Patch("/me", api.UserUpdate{DisplayName: &name}).RequireError(http.StatusBadRequest, expectedCode)
	}
	assert.Equal(t, "Maya", client.GetMe().DisplayName)
}

func TestUpdateChangesOnlyThePresentFields(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")
	expected := client.GetMe()
	expected.WorkoutNotif, expected.LastSeenIntroVersion = false, "1.2.0"

	client.Patch("/me", api.UserUpdate{WorkoutNotif: new(false)}).RequireSuccess()
	client.Patch("/me", api.UserUpdate{LastSeenIntroVersion: new("1.2.0")}).RequireSuccess()

	assert.Equal(t, expected, client.GetMe())
}

func TestRenameIsAnnouncedToTheLeague(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Owner.OpenSocket()

	league.Member.Patch("/me", api.UserUpdate{DisplayName: new("Jo")}).RequireSuccess()

	assert.Equal(t, league.Member.ID, socket.WaitForFrame("member.updated").RefID)
}

func TestNewAvatarReplacesThePreviousFiles(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")
	previousURL := client.SetAvatar()

	client.Get(client.SetAvatar()).RequireSuccess()
	client.Server.RunDueWork()

	client.Get(previousURL).RequireNotFound()
	assert.Len(t, client.Server.ListImageFiles(), 2)
}

func TestDeletingTheAvatarErasesItsFiles(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")
	client.SetAvatar()

	user := apptest.Decode[api.User](client.Delete("/me/avatar"))
	client.Server.RunDueWork()

	assert.Nil(t, user.AvatarURL)
	assert.Empty(t, client.Server.ListImageFiles())
}

func TestFormerMembersAvatarIsNotServed(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	avatarURL := league.Member.SetAvatar()

	league.Member.Leave(league)

	league.Owner.Get(avatarURL).RequireNotFound()
}

func TestJSONBodyIsLimitedTo64KiB(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")

	client.Patch("/me", fmt.Appendf(nil, "%*s", 64<<10, "{}")).RequireSuccess()
	client.Patch("/me", fmt.Appendf(nil, "%*s", 64<<10+1, "{}")).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}
