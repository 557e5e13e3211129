package account_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func listBlocks(client *apptest.Client) []api.Person {
	return apptest.Decode[api.BlockList](client.Get("/me/blocks")).People
}

func TestBlockListNamesACurrentMember(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.Block(league.Member)

	assert.Equal(t, []api.Person{{ID: league.Member.ID, Status: "active", DisplayName: new("Jonas")}}, listBlocks(league.Owner))
	assert.Equal(t, []uuid.UUID{league.Member.ID}, league.Owner.GetMe().BlockedIds)
}

func TestBlockListNamesNoFormerMemberOrDeletedUser(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	deleted := league.AddMember("Noor")
	league.Member.Leave(league)
	deleted.DeleteAccount()

	league.Owner.Block(league.Member)
	league.Owner.Block(deleted)

	assert.Equal(t, []api.Person{{ID: league.Member.ID, Status: "former"}, {ID: deleted.ID, Status: "deleted"}}, listBlocks(league.Owner))
}

func TestBlockIsNotRevealedToTheBlockedUser(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket, dashboard, user := league.Member.OpenSocket(), league.Member.GetDashboard(league), league.Member.GetMe()

	league.Owner.Block(league.Member)

	assert.Empty(t, socket.DrainFrames())
	assert.Equal(t, dashboard, league.Member.GetDashboard(league))
	assert.Equal(t, user, league.Member.GetMe())
}

func TestRepeatedBlockChangesNothing(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.Block(league.Member)
	expected := league.Owner.GetMe()

	league.Owner.Block(league.Member)

	assert.Equal(t, expected, league.Owner.GetMe())
}

func TestBlockingOneselfIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.Put("/me/blocks/"+league.Owner.ID.String(), nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestBlockHidesTheBlockedUsersImages(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	selfie, message := league.CreateSelfie(), league.Member.SendImage(league)

	league.Owner.Block(league.Member)

	league.Owner.Get(selfie.Image.URL).RequireNotFound()
	league.Owner.Get(message.Image.URL).RequireNotFound()
}

func TestUnblockShowsEarlierMessagesAgain(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.Block(league.Member)
	league.Member.SendMessage(league, "sorry")
	previousVersion := league.Owner.GetMe().VisibilityVersion

	user := apptest.Decode[api.User](league.Owner.Delete("/me/blocks/" + league.Member.ID.String()))

	assert.Equal(t, previousVersion+1, user.VisibilityVersion)
	assert.Len(t, league.Owner.ListMessages(league), 1)
}

func TestRequestThatWaitsBehindABlockIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	session := league.Owner.StartSession(league)
	league.Server.RunDueWork()

	responses := league.Server.SendInLockOrder(league.ID,
		func() apptest.Response { return league.Owner.Put("/me/blocks/"+league.Member.ID.String(), nil) },
		func() apptest.Response {
			return league.Member.Post(fmt.Sprintf("/sessions/%s/requests", session.ID), nil)
		})

	responses[1].RequireError(http.StatusForbidden, api.ErrorCodeRequestNotAllowed)
}
