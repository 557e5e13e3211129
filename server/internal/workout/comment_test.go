package workout_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/model"
)

func formatCommentsPath(selfie api.Selfie) string {
	return "/selfies/" + selfie.ID.String() + "/comments"
}

func listComments(client *apptest.Client, selfie api.Selfie, query string) api.CommentPage {
	return apptest.Decode[api.CommentPage](client.Get(formatCommentsPath(selfie) + "?" + query))
}

func TestCommentsArePagedOldestFirst(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()
	comments := lo.Times(3, func(int) api.Comment { return league.Owner.CreateComment(selfie, "Strong") })

	firstPage := listComments(league.Member, selfie, "limit=2")
	lastPage := listComments(league.Member, selfie, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, comments[:2], firstPage.Comments)
	assert.Equal(t, api.CommentPage{Comments: comments[2:]}, lastPage)
}

func TestCommentIsTrimmedAndOtherwiseUnchanged(t *testing.T) {
	league := createLeague(t, 3)
	expected := "<b>100%</b> of 'it'?\n" + strings.Repeat("💪", 479)

	assert.Equal(t, expected, league.Owner.CreateComment(league.CreateSelfie(), " "+expected+"\n").Text)
}

func TestInvalidCommentTextIsRefused(t *testing.T) {
	league := createLeague(t, 3)
	path := formatCommentsPath(league.CreateSelfie())

	for text, expectedCode := range map[string]api.ErrorCode{
		" \n":                    api.ErrorCodeTextBlank,
		"a\x00b":                 api.ErrorCodeInvalidRequest,
		strings.Repeat("💪", 501): api.ErrorCodeTextTooLong,
	} {
		league.Owner.Post(path, api.CommentInput{ClientID: uuid.New(), Text: text}).RequireError(http.StatusBadRequest, expectedCode)
	}
}

func TestRetriedCommentIsStoredOnce(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()
	input := api.CommentInput{ClientID: uuid.New(), Text: "Strong"}

	responses := apptest.SendConcurrently(3, func(int) apptest.Response { return league.Owner.Post(formatCommentsPath(selfie), input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3}, apptest.CountStatuses(responses))
	assert.Equal(t, 1, getSelfie(league.Member, selfie).CommentCount)
}

func TestRetryDoesNotRestoreADeletedComment(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()
	input := api.CommentInput{ClientID: uuid.New(), Text: "Strong"}
	comment := apptest.Decode[api.Comment](league.Owner.Post(formatCommentsPath(selfie), input))
	league.Owner.Delete("/comments/" + comment.ID.String()).RequireSuccess()

	league.Owner.Post(formatCommentsPath(selfie), input).RequireNotFound()

	assert.Empty(t, listComments(league.Member, selfie, "").Comments)
}

func TestDeletingACommentErasesItsText(t *testing.T) {
	league := createLeague(t, 3)
	comment := league.Owner.CreateComment(league.CreateSelfie(), "Strong")

	league.Owner.Delete("/comments/" + comment.ID.String()).RequireSuccess()

	var stored model.Comment
	require.NoError(t, league.Server.DB.Take(&stored, "id = ?", comment.ID).Error)
	assert.Empty(t, stored.Text)
}

func TestOnlyItsAuthorCanDeleteAComment(t *testing.T) {
	league := createLeague(t, 3)
	comment := league.Member.CreateComment(league.CreateSelfie(), "Be kind")

	league.Owner.Delete("/comments/"+comment.ID.String()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestBlockedUsersCommentsLeaveTheListAndTheCount(t *testing.T) {
	league := createLeague(t, 3)
	selfie := league.CreateSelfie()
	league.Owner.CreateComment(selfie, "Strong")

	league.Member.Block(league.Owner)

	assert.Empty(t, listComments(league.Member, selfie, "").Comments)
	assert.Zero(t, getSelfie(league.Member, selfie).CommentCount)
}
