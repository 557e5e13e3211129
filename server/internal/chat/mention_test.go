package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

func newMentionInput(text string, mentions ...api.Mention) api.MessageInput {
	return api.MessageInput{ClientID: uuid.New(), Text: text, Mentions: &mentions}
}

func TestMentionOffsetCountsCodePoints(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	mention := api.Mention{UserID: league.AddMember("李 明").ID, Offset: 3}

	message := league.Owner.CreateMessage(league, newMentionInput("💪🏽 @ 加油", mention))

	assert.Equal(t, []api.Mention{mention}, message.Mentions)
	assert.Equal(t, []uuid.UUID{mention.UserID}, message.MentionIds)
}

func TestMentionOffsetFollowsTheTrimmedText(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	message := league.Owner.CreateMessage(league, newMentionInput("\u3000\n hi @ ", api.Mention{UserID: league.Member.ID, Offset: 6}))

	assert.Equal(t, "hi @", message.Text)
	assert.Equal(t, []api.Mention{{UserID: league.Member.ID, Offset: 3}}, message.Mentions)
}

func TestMentionsTellApartMembersWithOneName(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	first, second := api.Mention{UserID: league.Member.ID}, api.Mention{UserID: league.AddMember("Jonas").ID, Offset: 2}

	message := league.Owner.CreateMessage(league, newMentionInput("@ @", second, first))

	assert.Equal(t, []api.Mention{first, second}, message.Mentions)
}

func TestMemberMentionedTwiceIsListedOnce(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	userID := league.Member.ID

	message := league.Owner.CreateMessage(league, newMentionInput("@ @", api.Mention{UserID: userID}, api.Mention{UserID: userID, Offset: 2}))

	assert.Equal(t, []uuid.UUID{userID}, message.MentionIds)
}

func TestMentionOfANonMemberIsDropped(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	otherLeague := league.Server.CreateLeague()
	league.Member.Leave(league)

	message := league.Owner.CreateMessage(league,
		newMentionInput("@ @", api.Mention{UserID: otherLeague.Owner.ID}, api.Mention{UserID: league.Member.ID, Offset: 2}))

	assert.Empty(t, message.Mentions)
	assert.Empty(t, message.MentionIds)
}

func TestMentionMustMarkAnAtSignOfItsOwn(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	userID := league.Member.ID

	for _, mentions := range [][]api.Mention{
		{{UserID: userID, Offset: 0}},
		{{UserID: userID, Offset: 4}},
		{{UserID: userID, Offset: -1}},
		{{UserID: userID, Offset: 3}, {UserID: league.Owner.ID, Offset: 3}},
	} {
		league.Owner.PostMessage(league, newMentionInput("hi @", mentions...)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}
