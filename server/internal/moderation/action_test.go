package moderation_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
	"sweatproof/server/internal/moderation"
)

func listStatuses(server *apptest.Server, targetID uuid.UUID) []model.ReportStatus {
	return lo.Map(server.ListReports(targetID), func(report model.Report, _ int) model.ReportStatus { return report.Status })
}

func TestHideRemovesTheItemForEveryoneLive(t *testing.T) {
	expectedEvents := map[api.ReportTargetType]string{"selfie": "selfie.moderated", "comment": "comment.moderated", "message": "message.deleted"}
	runForEachItem(t, func(t *testing.T, league apptest.League, bystander *apptest.Client, target item) {
		league.Owner.Report(league, target.targetType, target.id)
		socket := bystander.OpenSocket()

		league.Server.SignInModerator().Decide(target.id, moderation.ActionHide)

		assert.Contains(t, apptest.ListTypes(socket.DrainFrames()), expectedEvents[target.targetType])
		assert.False(t, target.isVisible(bystander))
		assert.False(t, target.isVisible(league.Member))
	})
}

func TestRestoreShowsTheItemToAllButItsReporterLive(t *testing.T) {
	expectedEvents := map[api.ReportTargetType]string{"selfie": "selfie.moderated", "comment": "comment.moderated", "message": "message.restored"}
	runForEachItem(t, func(t *testing.T, league apptest.League, bystander *apptest.Client, target item) {
		league.Owner.Report(league, target.targetType, target.id)
		moderator := league.Server.SignInModerator()
		moderator.Decide(target.id, moderation.ActionHide)
		socket := bystander.OpenSocket()

		moderator.Decide(target.id, moderation.ActionRestore)

		assert.Contains(t, apptest.ListTypes(socket.DrainFrames()), expectedEvents[target.targetType])
		assert.True(t, target.isVisible(bystander))
		assert.False(t, target.isVisible(league.Owner))
	})
}

func TestHideClosesEveryReportOfTheItemAndDismissOnlyOne(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	moderator, message := league.Server.SignInModerator(), league.Member.SendMessage(league, "rude")
	league.Owner.Report(league, "message", message.ID)
	league.AddMember("Noor").Report(league, "message", message.ID)
	moderator.Decide(message.ID, moderation.ActionDismiss)
	league.AddMember("Priya").Report(league, "message", message.ID)

	moderator.Decide(message.ID, moderation.ActionHide)

	assert.Equal(t, []model.ReportStatus{"actioned", "dismissed", "actioned"}, listStatuses(league.Server, message.ID))
}

func TestSignInExplainsASuspensionUntilItIsLifted(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	server := league.Server
	client := server.SignIn("noor")
	client.Patch("/me", api.UserUpdate{DisplayName: new("Noor")}).RequireSuccess()
	client.Join(league)

	league.Suspend(client)
	server.NewAnonymousClient().Post("/auth/provider", server.Issuer.NewSignInInput("noor")).
		RequireError(http.StatusForbidden, api.ErrorCodeAccountSuspended)
	server.SignInModerator().Decide(client.ID, moderation.ActionReinstate)

	server.SignIn("noor").Get(league.FormatPath("")).RequireSuccess()
}

func TestSuspendingTheRequesterPassesTheReviewOn(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	selfie := league.Member.SubmitSelfie(league.AddMember("Noor").RequestSelfie(league.Member.StartSession(league)))
	socket := league.Owner.OpenSocket()

	league.Suspend(&apptest.Client{ID: *selfie.Session.Request.RequesterID})

	socket.WaitForFrame("member.updated")
	assert.Len(t, league.Owner.GetDashboard(league).PendingReviews, 1)
}

func TestActionThatDoesNotApplyChangesNothing(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	moderator, message := league.Server.SignInModerator(), league.Member.SendMessage(league, "rude")
	league.Owner.Report(league, "message", message.ID)
	league.Owner.Report(league, "member", league.Member.ID)
	moderator.Decide(message.ID, moderation.ActionHide)
	league.Member.DeleteMessage(message).RequireSuccess()
	state := league.Server.DumpState()

	for targetID, actions := range map[uuid.UUID][]string{
		message.ID:       {"hide", "restore", "dismiss", "reinstate"},
		league.Member.ID: {"hide", "restore", "delete", "unknown", ""},
	} {
		for _, action := range actions {
			response := moderator.Send(http.MethodPost, league.Server.FindReportPath(targetID), url.Values{"action": {action}})

			assert.Contains(t, response.Header.Get("Location"), "?result=stale", action)
		}
	}
	assert.Equal(t, state, league.Server.DumpState())
}
