package account_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/app"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/requestbody"
)

const (
	personalName    = "Zebulon Quill"
	personalSubject = "subject-of-zebulon"
	personalEmail   = "zebulon@sweatproof.test"
)

// createActiveUser returns a league whose Member has used every feature in it,
// in a league that they left, and in a league of their own.
func createActiveUser(t *testing.T) apptest.League {
	server := apptest.NewServer(t, apptest.EnableConsole)
	input := server.Issuer.NewSignInInput(personalSubject)
	input.IDToken = server.Issuer.SignIDToken(personalSubject, map[string]any{"email": personalEmail, "name": personalName})
	postSignIn(server, input).RequireSuccess()
	user, owner := server.SignIn(personalSubject), server.CreateUser("Maya")
	user.Patch("/me", api.UserUpdate{DisplayName: new(personalName)}).RequireSuccess()
	user.SetAvatar()
	user.RegisterDevice()
	user.SendImage(user.CreateLeague(apptest.NewLeagueInput()))
	user.Post("/leagues/join", api.InviteInput{Code: "typo"}).RequireError(http.StatusNotFound, api.ErrorCodeInviteInvalid)

	joined := lo.Times(2, func(int) apptest.League {
		league := owner.CreateLeague(apptest.NewLeagueInput())
		league.Member = user
		user.Join(league)
		user.CreateComment(league.CreateSelfie(), "done")
		user.SendImage(league)
		user.UploadChatImage(league)
		user.AddReaction(owner.SendMention(league, user.ID, "well done"), "🔥").RequireSuccess()
		owner.Report(league, "member", user.ID)
		return league
	})
	user.Leave(joined[0])
	user.Block(owner)
	return joined[1]
}

func TestDeletionLeavesNoPersonalDataInAnyTable(t *testing.T) {
	t.Parallel()
	league := createActiveUser(t)
	require.Contains(t, league.Server.DumpTables(), personalName)

	league.Member.DeleteAccount()

	dump := league.Server.DumpTables()
	for _, value := range []string{personalName, personalSubject, personalEmail, "127.0.0.1"} {
		assert.NotContains(t, dump, value)
	}
	for _, table := range []string{"images", "selfies", "reactions", "devices", "blocks"} {
		assert.NotContains(t, dump, "\n"+table+" ")
	}
}

func TestDeletionErasesOnlyTheUsersFiles(t *testing.T) {
	t.Parallel()
	league := createActiveUser(t)
	keptID := league.Owner.SendImage(league).ImageID.String()

	league.Member.DeleteAccount()
	league.Server.RunDueWork()

	assert.Equal(t, []string{keptID + ".jpg", keptID + ".thumbnail.jpg"}, league.Server.ListImageFiles())
}

func TestDeletionThatFailsAtItsLastStepChangesNothing(t *testing.T) {
	t.Parallel()
	league := createActiveUser(t)
	require.NoError(t, league.Server.DB.Exec(`CREATE TABLE obstacle (user_id uuid REFERENCES identities (user_id))`).Error)
	require.NoError(t, league.Server.DB.Exec(`INSERT INTO obstacle VALUES (?)`, league.Member.ID).Error)
	state, files := league.Server.DumpState(), league.Server.ListImageFiles()

	league.Member.Delete("/me").RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)
	league.Server.RunDueWork()

	assert.Equal(t, state, league.Server.DumpState())
	assert.Equal(t, files, league.Server.ListImageFiles())
}

func TestFilesAreErasedAfterTheDeletingInstanceStops(t *testing.T) {
	t.Parallel()
	league := createActiveUser(t)
	// Without Serve the instance runs no worker, like one that is killed at the commit.
	instance, err := app.New(t.Context(), league.Server.Config, league.Server.Dependencies)
	require.NoError(t, err)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodDelete, "/me", nil)
	request.Header.Set("Authorization", "Bearer "+league.Member.Token)

	instance.ServeHTTP(httptest.NewRecorder(), request)
	require.NoError(t, instance.Close())
	league.Server.RunDueWork()

	assert.Empty(t, league.Server.ListImageFiles())
}

func TestDeletedUsersImagesFailToLoadAtOnce(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	selfie := league.CreateSelfie()
	paths := []string{"/selfies/" + selfie.ID.String(), selfie.Image.URL, league.Member.SendImage(league).Image.ThumbnailURL, league.Member.SetAvatar()}

	league.Member.DeleteAccount()

	for _, path := range paths {
		league.Owner.Get(path).RequireNotFound()
	}
}

func TestMessagesAndCommentsStayUnderDeletedUser(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	selfie := league.CreateSelfie()
	league.Owner.CreateComment(selfie, "nice")
	league.Owner.SendMessage(league, "bye")
	league.Owner.SendImage(league)

	league.Owner.DeleteAccount()

	comments := apptest.Decode[api.CommentPage](league.Member.Get(fmt.Sprintf("/selfies/%s/comments", selfie.ID))).Comments
	require.Len(t, comments, 1)
	assert.Equal(t, api.Person{ID: league.Owner.ID, Status: "deleted"}, comments[0].Author)
	assert.Equal(t, []string{"bye", ""}, apptest.ListTexts(league.Member.ListMessages(league)))
}

func TestDeletionIsAnnouncedToAFormerLeague(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Member.Leave(league)
	socket := league.Owner.OpenSocket()

	league.Member.DeleteAccount()

	assert.Equal(t, league.Member.ID, socket.WaitForFrame("member.updated").RefID)
}

func TestDeletionEndsAPendingReviewInAFormerLeague(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	selfie := league.CreateSelfie()
	league.Member.Leave(league)

	league.Member.DeleteAccount()
	league.Server.SetTime(*selfie.AutoApprovesAt)

	session := apptest.Decode[api.Session](league.Owner.Get("/requests/" + selfie.Session.Request.ID.String()))
	assert.Equal(t, api.SessionStateMissed, session.State)
}

func TestOwnersDeletionPassesTheLeagueOn(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.DeleteAccount()

	assert.Equal(t, api.RoleOwner, league.Member.GetDashboard(league).League.Role)
}

func TestDeletionRevokesEveryDevice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn("maya"), server.SignIn("maya")

	phone.DeleteAccount()

	requireUnauthenticated(tablet)
}

func TestSignInThatWaitsBehindADeletionCreatesANewAccount(t *testing.T) {
	t.Parallel()
	league := createActiveUser(t)
	server := league.Server

	responses := server.SendInLockOrder(league.ID,
		func() apptest.Response { return league.Member.Delete("/me") },
		func() apptest.Response { return postSignIn(server, server.Issuer.NewSignInInput(personalSubject)) })

	user := apptest.Decode[api.Credentials](responses[1]).User
	assert.NotEqual(t, league.Member.ID, user.ID)
	assert.Empty(t, user.DisplayName)
}

func TestWriteThatWaitsBehindADeletionIsRefused(t *testing.T) {
	t.Parallel()
	form := requestbody.Form{Image: apptest.EncodeJPEG(8, 8)}
	for name, write := range map[string]func(client *apptest.Client, other apptest.League) apptest.Response{
		"create": func(c *apptest.Client, _ apptest.League) apptest.Response {
			return c.Post("/leagues", apptest.NewLeagueInput())
		},
		"join": func(c *apptest.Client, other apptest.League) apptest.Response {
			return c.Post("/leagues/join", api.InviteInput{Code: *other.InviteCode})
		},
		"rename": func(c *apptest.Client, _ apptest.League) apptest.Response {
			return c.Patch("/me", api.UserUpdate{DisplayName: new("Jo")})
		},
		"upload": func(c *apptest.Client, _ apptest.League) apptest.Response { return c.Put("/me/avatar", form) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			league := apptest.NewServer(t).CreateLeague()
			other := league.Owner.CreateLeague(apptest.NewLeagueInput())

			responses := league.Server.SendInLockOrder(league.ID,
				func() apptest.Response { return league.Member.Delete("/me") },
				func() apptest.Response { return write(league.Member, other) })
			league.Server.RunDueWork()

			responses[1].RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
			assert.Empty(t, league.Server.ListImageFiles())
		})
	}
}

func TestDeletionThatWaitsBehindASendDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	responses := league.Server.SendInLockOrder(league.ID,
		func() apptest.Response { return league.Member.PostMessage(league, apptest.NewMessageInput("bye")) },
		func() apptest.Response { return league.Member.Delete("/me") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusNoContent: 1}, apptest.CountStatuses(responses))
}

func TestDeletionLocksLeaguesInIDOrder(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner, user := server.CreateUser("Maya"), server.CreateUser("Jonas")
	lower, higher := owner.CreateLeague(apptest.NewLeagueInput()), owner.CreateLeague(apptest.NewLeagueInput())
	// Joining in this order also stores both tables' rows against the id order.
	user.Join(higher)
	user.Join(lower)
	holder := server.DB.Begin()
	defer holder.Rollback()
	require.NoError(t, holder.Exec("SELECT FROM leagues WHERE id = ? FOR NO KEY UPDATE", lower.ID).Error)
	response := lo.Async(func() apptest.Response { return user.Delete("/me") })
	server.WaitForBlockedQueries(1)

	assert.NoError(t, holder.Exec("SELECT FROM leagues WHERE id = ? FOR NO KEY UPDATE NOWAIT", higher.ID).Error)

	holder.Rollback()
	(<-response).RequireSuccess()
}

func TestConcurrentDeletionsOfAllMembersDeleteTheirLeagues(t *testing.T) {
	t.Parallel()
	first := apptest.NewServer(t).CreateLeague()
	second := first.Member.CreateLeague(apptest.NewLeagueInput())
	clients := []*apptest.Client{first.Member, first.Owner, first.AddMember("Noor"), first.AddMember("Priya")}
	for _, client := range clients {
		client.Join(second)
	}

	responses := apptest.SendConcurrently(len(clients), func(index int) apptest.Response { return clients[index].Delete("/me") })

	assert.Equal(t, map[int]int{http.StatusNoContent: len(clients)}, apptest.CountStatuses(responses))
	assert.NotContains(t, first.Server.DumpTables(), first.Name)
}
