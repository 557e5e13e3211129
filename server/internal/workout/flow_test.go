package workout_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func TestApprovedSelfieCountsTowardTheGoal(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	selfie := league.CreateSelfie()

	league.Owner.ReviewSelfie(selfie, api.ReviewInputDecisionApprove).RequireSuccess()

	assert.Equal(t, api.Progress{Count: 1, Goal: 3}, league.Member.GetDashboard(league).Progress)
}

func TestHomeListsASubmittedSelfieForItsRequester(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	selfie := league.CreateSelfie()
	league.Member.CreateComment(selfie, "Be kind")

	home := apptest.Decode[api.Home](league.Owner.Get("/leagues"))

	require.Len(t, home.PendingReviews, 1)
	assert.Equal(t, selfie.ID, home.PendingReviews[0].ID)
	assert.Equal(t, 1, home.PendingReviews[0].CommentCount)
	league.Owner.Get(home.PendingReviews[0].Image.ThumbnailURL).RequireSuccess()
}

func TestActivityListsTheWeekNewestFirst(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Owner.ReviewSelfie(league.CreateSelfie(), api.ReviewInputDecisionApprove).RequireSuccess()
	league.Member.CompleteWorkouts(league, 2)

	page := apptest.Decode[api.ActivityPage](league.Owner.Get(league.FormatPath("/activity")))

	assert.Equal(t, []api.ActivityType{
		"goal.met", "session.started", "session.started", "selfie.approved", "request.created",
		"session.started", "member.joined", "member.joined",
	}, lo.Map(page.Items, func(item api.ActivityItem, _ int) api.ActivityType { return item.Type }))
}
