package moderation_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/moderation"
)

func newLeague(t *testing.T) apptest.League {
	return apptest.NewServer(t, apptest.EnableConsole).CreateLeague()
}

func newReportInput(league apptest.League, targetType api.ReportTargetType, targetID uuid.UUID) api.ReportInput {
	return api.ReportInput{LeagueID: league.ID, TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonOther}
}

// item is content of the league's Member.
type item struct {
	targetType api.ReportTargetType
	id         uuid.UUID
	isVisible  func(viewer *apptest.Client) bool
}

// runForEachItem also passes a third member, who neither wrote nor reports the item.
func runForEachItem(t *testing.T, test func(t *testing.T, league apptest.League, bystander *apptest.Client, target item)) {
	t.Parallel()
	for targetType, create := range map[api.ReportTargetType]func(league apptest.League) (id uuid.UUID, paths []string){
		"selfie": func(league apptest.League) (uuid.UUID, []string) {
			selfie := league.CreateSelfie()
			return selfie.ID, []string{"/selfies/" + selfie.ID.String(), selfie.Image.URL, selfie.Image.ThumbnailURL}
		},
		"comment": func(league apptest.League) (uuid.UUID, []string) {
			comment := league.Member.CreateComment(league.CreateSelfie(), "rude")
			return comment.ID, []string{fmt.Sprintf("/selfies/%s/comments", comment.SelfieID)}
		},
		"message": func(league apptest.League) (uuid.UUID, []string) {
			message := league.Member.SendImage(league)
			return message.ID, []string{league.FormatPath("/messages"), message.Image.URL}
		},
	} {
		t.Run(string(targetType), func(t *testing.T) {
			t.Parallel()
			league := newLeague(t)
			id, paths := create(league)
			isVisible := func(viewer *apptest.Client) bool {
				results := lo.UniqMap(paths, func(path string, _ int) bool {
					response := viewer.Get(path)
					return response.Header.Get("Content-Type") == "image/jpeg" || strings.Contains(string(response.Body), id.String())
				})
				require.Len(t, results, 1, "the paths %v disagree", paths)
				return results[0]
			}
			test(t, league, league.AddMember("Noor"), item{targetType, id, isVisible})
		})
	}
}

func TestReportHidesTheItemFromTheReporterAlone(t *testing.T) {
	runForEachItem(t, func(t *testing.T, league apptest.League, bystander *apptest.Client, target item) {
		previousVersion := league.Owner.GetMe().VisibilityVersion

		league.Owner.Report(league, target.targetType, target.id)

		assert.False(t, target.isVisible(league.Owner))
		assert.True(t, target.isVisible(bystander))
		assert.Greater(t, league.Owner.GetMe().VisibilityVersion, previousVersion)
	})
}

func TestItemOfAnotherLeagueCannotBeReported(t *testing.T) {
	runForEachItem(t, func(_ *testing.T, league apptest.League, _ *apptest.Client, target item) {
		stranger := league.Server.CreateUser("Priya")
		ownLeague := stranger.CreateLeague(apptest.NewLeagueInput())

		stranger.Post("/reports", newReportInput(ownLeague, target.targetType, target.id)).RequireNotFound()
	})
}

func TestReportingAMemberHidesNothing(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	league.Member.SendMessage(league, "hi")

	league.Owner.Report(league, "member", league.Member.ID)

	assert.Len(t, league.Owner.ListMessages(league), 1)
}

func TestConcurrentRepeatsFileOneReport(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	input := newReportInput(league, "message", league.Member.SendMessage(league, "rude").ID)

	responses := apptest.SendConcurrently(5, func(int) apptest.Response { return league.Owner.Post("/reports", input) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5}, apptest.CountStatuses(responses))
	assert.Len(t, league.Server.ListReports(input.TargetID), 1)
}

func TestMemberCanBeReportedAgainAfterADismissal(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	league.Owner.Report(league, "member", league.Member.ID)
	league.Server.SignInModerator().Decide(league.Member.ID, moderation.ActionDismiss)

	league.Owner.Report(league, "member", league.Member.ID)

	assert.Len(t, league.Server.ListReports(league.Member.ID), 2)
}

func TestBlockedUsersMessageCanStillBeReported(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	message := league.Member.SendMessage(league, "rude")
	league.Owner.Block(league.Member)

	league.Owner.Report(league, "message", message.ID)

	assert.Len(t, league.Server.ListReports(message.ID), 1)
}

func TestOwnContentCannotBeReported(t *testing.T) {
	t.Parallel()
	league := newLeague(t)

	league.Owner.Post("/reports", newReportInput(league, "message", league.Owner.SendMessage(league, "hi").ID)).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestNoteIsLimitedTo500CodePoints(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	input := newReportInput(league, "member", league.Member.ID)

	input.Note = new(strings.Repeat("😠", 501))
	league.Owner.Post("/reports", input).RequireError(http.StatusBadRequest, api.ErrorCodeTextTooLong)
	input.Note = new(strings.Repeat("😠", 500))
	league.Owner.Post("/reports", input).RequireSuccess()
}

func TestCopyOfADeletedMessageLastsUntilTheReportIsClosed(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	moderator, message := league.Server.SignInModerator(), league.Member.SendMessage(league, "something rude")
	league.Owner.Report(league, "message", message.ID)
	league.Member.DeleteMessage(message).RequireSuccess()
	require.Contains(t, moderator.GetHTML(league.Server.FindReportPath(message.ID)), message.Text)

	moderator.Decide(message.ID, moderation.ActionDismiss)

	assert.NotContains(t, league.Server.DumpTables(), message.Text)
}

func TestReportOutlivesItsLeague(t *testing.T) {
	t.Parallel()
	league := newLeague(t)
	message := league.Member.SendMessage(league, "something rude")
	league.Owner.Report(league, "message", message.ID)
	league.Owner.Leave(league)
	league.Member.Leave(league)

	league.Server.SignInModerator().Decide(message.ID, moderation.ActionSuspend)

	league.Member.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}
