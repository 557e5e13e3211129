package league_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func formatMemberPath(league apptest.League, client *apptest.Client) string {
	return league.FormatPath("/members/" + client.ID.String())
}

func getInviteCode(league apptest.League) string {
	return *league.Owner.GetDashboard(league).League.InviteCode
}

func TestFormerMemberHasNoNameOrAvatar(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Member.SetAvatar()
	selfie := league.CreateSelfie()

	league.Member.Leave(league)

	expected := api.Person{ID: league.Member.ID, Status: api.PersonStatusFormer}
	assert.Equal(t, expected, apptest.Decode[api.MemberList](league.Owner.Get(league.FormatPath("/members"))).Members[1].Person)
	assert.Equal(t, expected, apptest.Decode[api.Selfie](league.Owner.Get("/selfies/"+selfie.ID.String())).Session.Member)
}

func TestLeavingTellsTheLeaverAndTheLeague(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	ownerSocket, memberSocket := league.Owner.OpenSocket(), league.Member.OpenSocket()

	league.Member.Leave(league)

	assert.Equal(t, []string{"member.left"}, apptest.ListTypes(ownerSocket.DrainFrames()))
	assert.Equal(t, []string{"visibility.changed"}, apptest.ListTypes(memberSocket.DrainFrames()))
}

func TestMemberWhoLeftRejoinsWithTheirHistory(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Member.CompleteWorkouts(league, 2)
	league.Member.Leave(league)

	postJoin(league.Member, *league.InviteCode).RequireSuccess()

	assert.Equal(t, 2, league.Member.GetDashboard(league).Progress.Count)
}

func TestLongestStandingMemberSucceedsTheOwner(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Server.Clock.Advance(time.Hour)
	successor := league.AddMember("Noor")
	league.Server.Clock.Advance(time.Hour)
	league.Member.Leave(league)
	league.Member.Join(league)

	league.Owner.Leave(league)

	assert.Equal(t, api.RoleOwner, successor.GetDashboard(league).League.Role)
}

func TestSuspendedMemberIsPassedOverAsOwner(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t, apptest.EnableConsole).CreateLeague()
	successor := league.AddMember("Noor")
	league.Suspend(league.Member)

	league.Owner.Leave(league)

	assert.Equal(t, api.RoleOwner, successor.GetDashboard(league).League.Role)
}

func TestLeagueWithoutMembersIsDeletedWithItsContentAndFiles(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.CreateComment(league.CreateSelfie(), "well done")
	league.Owner.AddReaction(league.Member.SendImage(league), "🔥").RequireSuccess()
	league.Owner.StartSession(league)

	league.Member.Leave(league)
	league.Owner.Leave(league)
	league.Server.RunDueWork()

	assert.NotRegexp(t, league.ID.String()+"|well done|🔥", league.Server.DumpTables())
	assert.Empty(t, league.Server.ListImageFiles())
}

func TestRemovalRegeneratesTheCode(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.RemoveMember(league.Member)

	requireRefusal(league.Server.CreateUser("Noor"), *league.InviteCode, http.StatusNotFound, api.ErrorCodeInviteInvalid)
}

func TestRepeatedRemovalKeepsTheNewCode(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.RemoveMember(league.Member)
	expected := getInviteCode(league)

	league.RemoveMember(league.Member)

	assert.Equal(t, expected, getInviteCode(league))
}

func TestLeavingFirstDoesNotEscapeARemoval(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Member.Leave(league)

	league.RemoveMember(league.Member)

	requireRefusal(league.Member, getInviteCode(league), http.StatusForbidden, api.ErrorCodeMemberRemoved)
}

func TestOwnerCannotBeRemoved(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.Delete(formatMemberPath(league, league.Owner)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestStrangerCannotBeRemoved(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	league.Owner.Delete(formatMemberPath(league, league.Server.CreateUser("Noor"))).RequireNotFound()
}

func TestTransferMovesTheRoleAndTheInvite(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	updated := apptest.Decode[api.League](league.Owner.Put(league.FormatPath("/owner"), api.OwnerInput{UserID: league.Member.ID}))

	assert.Equal(t, api.RoleMember, updated.Role)
	assert.Nil(t, updated.InviteCode)
	assert.Equal(t, league.InviteCode, league.Member.GetDashboard(league).League.InviteCode)
}

func TestRetriedTransferReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	input := api.OwnerInput{UserID: league.Member.ID}
	first := apptest.Decode[api.League](league.Owner.Put(league.FormatPath("/owner"), input))

	second := apptest.Decode[api.League](league.Owner.Put(league.FormatPath("/owner"), input))

	assert.Equal(t, first, second)
}

func TestTransferToAMemberWhoIsLeavingIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	responses := league.Server.SendInLockOrder(league.ID,
		func() apptest.Response { return league.Member.Post(league.FormatPath("/leave"), nil) },
		func() apptest.Response {
			return league.Owner.Put(league.FormatPath("/owner"), api.OwnerInput{UserID: league.Member.ID})
		})

	responses[1].RequireNotFound()
}

func TestSendThatWaitsBehindARemovalIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	responses := league.Server.SendInLockOrder(league.ID,
		func() apptest.Response { return league.Owner.Delete(formatMemberPath(league, league.Member)) },
		func() apptest.Response { return league.Member.PostMessage(league, apptest.NewMessageInput("late")) })

	responses[1].RequireNotFound()
	assert.Empty(t, league.Owner.ListMessages(league))
}

func TestRemovedMemberReceivesNoLaterEventWhileSendsRace(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	sender := league.AddMember("Noor")
	socket := league.Member.OpenSocket()
	send := func() apptest.Response { return sender.PostMessage(league, apptest.NewMessageInput("racing")) }

	apptest.SendConcurrently(40, func(index int) apptest.Response {
		if index == 20 {
			league.Owner.Delete(formatMemberPath(league, league.Member))
		}
		return send()
	})

	events := league.Owner.ListEvents(league, socket.Heartbeat.Sequences[league.ID])
	removalIndex := slices.Index(apptest.ListTypes(events), "member.removed")
	require.Len(t, events, 41)
	require.GreaterOrEqual(t, removalIndex, 0)
	received := lo.Filter(socket.DrainFrames(), func(frame apptest.Frame, _ int) bool { return frame.LeagueID == league.ID })
	assert.ElementsMatch(t, events[:removalIndex], received)
}
