package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// getFaceEmoji returns a distinct emoji for each index below 80.
func getFaceEmoji(index int) string {
	return string(rune(0x1F600 + index))
}

func TestReactionEventListsWhoReactedInOrder(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")
	league.Member.AddReaction(message, "🔥").RequireSuccess()
	league.Server.Clock.Advance(time.Second)
	socket := league.Member.OpenSocket()

	league.Owner.AddReaction(message, "🔥").RequireSuccess()

	assert.Equal(t, api.Reactions{"🔥": {league.Member.ID, league.Owner.ID}}, socket.WaitForFrame("reaction.changed").Reactions)
}

func TestAnyOneEmojiIsAReaction(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")
	expected := api.Reactions{}

	for _, emoji := range []string{"👍", "👍🏽", "👨‍👩‍👧", "🏋🏽‍♀️", "🧑🏻‍🤝‍🧑🏿", "🇩🇪", "#️⃣", "1️⃣", "⌚", "🫩"} {
		league.Member.AddReaction(message, emoji).RequireSuccess()
		expected[emoji] = append(expected[emoji], league.Member.ID)
	}

	assert.Equal(t, expected, league.Owner.ListMessages(league)[0].Reactions)
}

func TestAnythingButOneEmojiIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")

	for _, value := range []string{"a", "1", "👍👍", "🇩", "👍 ", "\uFE0F", "\x00", "\xff"} {
		league.Member.AddReaction(message, value).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidEmoji)
	}
}

func TestSpellingsWithAndWithoutFE0FAreOneReaction(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")

	for _, emoji := range []string{"\u2764", "\u2764\uFE0F", "👍", "👍\uFE0F"} {
		league.Member.AddReaction(message, emoji).RequireSuccess()
	}

	expected := api.Reactions{"\u2764\uFE0F": {league.Member.ID}, "👍": {league.Member.ID}}
	assert.Equal(t, expected, league.Owner.ListMessages(league)[0].Reactions)
}

func TestCoupleWithOneSkinToneGetsItForBothPeople(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")

	league.Member.AddReaction(message, "👩🏽\u200D❤\uFE0F\u200D👨").RequireSuccess()

	assert.Equal(t, api.Reactions{"👩🏽\u200D❤\uFE0F\u200D👨🏽": {league.Member.ID}}, league.Owner.ListMessages(league)[0].Reactions)
}

func TestRemovalTakesOnlyTheUsersOwnReaction(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")
	league.Owner.AddReaction(message, "🔥").RequireSuccess()
	league.Member.AddReaction(message, "🔥").RequireSuccess()
	league.Member.AddReaction(message, "👍").RequireSuccess()

	league.Member.RemoveReaction(message, "🔥").RequireSuccess()

	assert.Equal(t, api.Reactions{"🔥": {league.Owner.ID}, "👍": {league.Member.ID}}, league.Owner.ListMessages(league)[0].Reactions)
}

func TestRepeatedReactionChangeAppendsNoEvent(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")

	league.Member.AddReaction(message, "🔥").RequireSuccess()
	league.Member.AddReaction(message, "🔥").RequireSuccess()
	league.Member.RemoveReaction(message, "👍").RequireSuccess()

	assert.Len(t, league.Owner.ListEvents(league, message.Sequence), 1)
}

func TestConcurrentReactionsStopAt30DistinctEmoji(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")

	responses := apptest.SendConcurrently(35, func(index int) apptest.Response { return league.Member.AddReaction(message, getFaceEmoji(index)) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 30, http.StatusConflict: 5}, apptest.CountStatuses(responses))
}

func TestMessageAtTheReactionLimitAcceptsOnlyItsExistingEmoji(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "PR!")
	for index := range 30 {
		league.Member.AddReaction(message, getFaceEmoji(index)).RequireSuccess()
	}

	league.Owner.AddReaction(message, getFaceEmoji(0)).RequireSuccess()
	league.Owner.AddReaction(message, getFaceEmoji(30)).RequireError(http.StatusConflict, api.ErrorCodeReactionLimitReached)
}

func TestDeletedMessageTakesNoReaction(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "oops")
	league.Owner.DeleteMessage(message).RequireSuccess()

	league.Member.AddReaction(message, "👍").RequireNotFound()
}
