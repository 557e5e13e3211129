package workout_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

// listHistoryPaths returns the views that can show a selfie of the first week.
func listHistoryPaths(league apptest.League) []string {
	return []string{
		league.FormatPath(""),
		league.FormatPath("/activity?weekKey=2027-W01"),
		league.FormatPath("/activity?weekKey=2027-W01&selfiesOnly=true"),
		formatMemberPath(league, "/selfies"),
	}
}

func TestHiddenSelfieStaysOutOfEveryHistoryView(t *testing.T) {
	t.Parallel()
	for name, hideSelfie := range map[string]func(*testing.T, apptest.League, api.Selfie){
		"author blocked": func(_ *testing.T, league apptest.League, _ api.Selfie) { league.Owner.Block(league.Member) },
		"reported": func(_ *testing.T, league apptest.League, selfie api.Selfie) {
			league.Owner.Report(league, api.ReportTargetTypeSelfie, selfie.ID)
		},
		"account deleted": func(_ *testing.T, league apptest.League, _ api.Selfie) { league.Member.DeleteAccount() },
		"moderated": func(t *testing.T, league apptest.League, selfie api.Selfie) {
			require.NoError(t, league.Server.DB.Model(&model.Selfie{ID: selfie.ID}).Update("hidden", true).Error)
		},
	} {
		t.Run(name, func(t *testing.T) {
			league := createLeague(t, 1)
			selfie := createApprovedSelfie(league)
			league.Server.SetTime(firstWeekEnd)
			for _, path := range listHistoryPaths(league) {
				require.Contains(t, string(league.Owner.Get(path).Body), selfie.ID.String(), path)
			}

			hideSelfie(t, league, selfie)

			for _, path := range listHistoryPaths(league) {
				response := league.Owner.Get(path)
				assert.Less(t, response.Status, 500, path)
				assert.NotContains(t, string(response.Body), selfie.ID.String(), path)
				assert.NotContains(t, string(response.Body), selfie.ImageID.String(), path)
			}
		})
	}
}

func TestReportedSelfieStaysVisibleToOtherMembers(t *testing.T) {
	league := createLeague(t, 1)
	selfie := createApprovedSelfie(league)
	league.Server.SetTime(firstWeekEnd)

	league.Owner.Report(league, api.ReportTargetTypeSelfie, selfie.ID)

	assert.Equal(t, []uuid.UUID{selfie.ID}, listSelfieIDs(league.Member.GetDashboard(league).Recap.Selfies))
}

func TestAnotherMemberReviewsASelfieThatTheRequesterReported(t *testing.T) {
	league := createLeague(t, 3)
	other := league.AddMember("Priya")
	selfie := league.CreateSelfie()

	league.Owner.Report(league, api.ReportTargetTypeSelfie, selfie.ID)

	assert.Equal(t, []uuid.UUID{selfie.ID}, listSelfieIDs(other.GetDashboard(league).PendingReviews))
	other.ReviewSelfie(selfie, api.ReviewInputDecisionApprove).RequireSuccess()
}

func TestRequesterStaysTheReviewerWhenAnotherMemberReports(t *testing.T) {
	league := createLeague(t, 3)
	reporter, other := league.AddMember("Priya"), league.AddMember("Theo")
	selfie := league.CreateSelfie()

	reporter.Report(league, api.ReportTargetTypeSelfie, selfie.ID)

	assert.Empty(t, other.GetDashboard(league).PendingReviews)
}

func TestHiddenSelfiesDoNotShortenAnActivityPage(t *testing.T) {
	league := createLeague(t, 3)
	visible := createApprovedSelfie(league)
	league.Owner.Report(league, api.ReportTargetTypeSelfie, createApprovedSelfie(league).ID)

	page := getActivity(league.Owner, league, "selfiesOnly=true&limit=1")

	require.Len(t, page.Items, 1)
	assert.Equal(t, visible.ID, page.Items[0].RefID)
}

func TestPastDayStripOmitsABlockedRequester(t *testing.T) {
	league := createLeague(t, 3)
	createApprovedSelfie(league)
	league.Server.SetTime(firstWeekEnd)

	league.Member.Block(league.Owner)

	assert.Nil(t, getWeek(league.Member, league, "2027-W01").Days[0].Sessions[0].Request.Requester)
}

func TestHistoryViewsDoNotNameAUserWhoIsGone(t *testing.T) {
	t.Parallel()
	for name, removeMember := range map[string]func(apptest.League){
		"left":    func(league apptest.League) { league.Member.Leave(league) },
		"deleted": func(league apptest.League) { league.Member.DeleteAccount() },
	} {
		t.Run(name, func(t *testing.T) {
			league := createLeague(t, 1)
			createApprovedSelfie(league)
			league.Server.SetTime(firstWeekEnd)

			removeMember(league)

			for _, path := range append(listHistoryPaths(league), league.FormatPath("/weeks/2027-W01"), formatMemberPath(league, "/statistics")) {
				response := league.Owner.Get(path)
				assert.Less(t, response.Status, 500, path)
				assert.NotContains(t, string(response.Body), "Jonas", path)
			}
		})
	}
}

func TestWorkoutsAndHistoryAreNotFoundForANonMember(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()
	comment := league.Owner.CreateComment(selfie, "Strong")
	stranger := league.Server.CreateUser("Eve")

	for _, response := range []apptest.Response{
		postSession(stranger, league),
		postRequest(stranger, selfie.Session),
		stranger.Get("/requests/" + selfie.Session.Request.ID.String()),
		stranger.UploadSelfie(*selfie.Session.Request, apptest.EncodeJPEG(32, 24), apptest.StartTime),
		stranger.Get("/selfies/" + selfie.ID.String()),
		stranger.ReviewSelfie(selfie, api.ReviewInputDecisionApprove),
		stranger.Get(formatCommentsPath(selfie)),
		stranger.Post(formatCommentsPath(selfie), api.CommentInput{ClientID: uuid.New(), Text: "Hello"}),
		stranger.Delete("/comments/" + comment.ID.String()),
		stranger.Get(league.FormatPath("/activity")),
		stranger.Get(league.FormatPath("/weeks/2027-W01")),
		markAway(stranger, league, "2027-W01"),
		stranger.Get(formatMemberPath(league, "/statistics")),
		stranger.Get(formatMemberPath(league, "/selfies")),
	} {
		response.RequireNotFound()
	}
}
