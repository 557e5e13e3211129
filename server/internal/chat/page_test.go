package chat_test

import (
	"fmt"
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// formatPage lists a page's texts, with "..." on each side that has more.
func formatPage(page api.MessagePage) string {
	parts := apptest.ListTexts(page.Messages)
	if page.HasOlder {
		parts = append([]string{"..."}, parts...)
	}
	if page.HasNewer {
		parts = append(parts, "...")
	}
	return strings.Join(parts, " ")
}

func TestQuerySelectsThePage(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.InsertMessages(league.Owner.ID, 9)
	messages := league.Member.ListMessages(league)
	league.Member.MarkRead(league, messages[4].Sequence)

	for query, expected := range map[string]string{
		"limit=3": "... m7 m8 m9",
		"limit=9": "m1 m2 m3 m4 m5 m6 m7 m8 m9",
		fmt.Sprint("limit=3&before=", messages[5].Sequence): "... m3 m4 m5 ...",
		fmt.Sprint("limit=3&before=", messages[2].Sequence): "m1 m2 ...",
		fmt.Sprint("limit=3&after=", messages[1].Sequence):  "... m3 m4 m5 ...",
		fmt.Sprint("limit=3&after=", messages[5].Sequence):  "... m7 m8 m9",
		fmt.Sprint("limit=3&after=", math.MaxInt64):         "...",
		fmt.Sprint("limit=3&around=", messages[4].ID):       "... m4 m5 m6 ...",
		fmt.Sprint("limit=1&around=", messages[4].ID):       "... m5 ...",
		fmt.Sprint("limit=4&around=", messages[0].ID):       "m1 m2 m3 m4 ...",
		fmt.Sprint("limit=4&around=", messages[8].ID):       "... m6 m7 m8 m9",
		"limit=3&aroundUnread=true":                         "... m5 m6 m7 ...",
	} {
		assert.Equal(t, expected, formatPage(league.Member.GetMessagePage(league, query)), query)
	}
}

func TestAroundUnreadIsTheLatestPageWhenAllIsRead(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.InsertMessages(league.Owner.ID, 5)

	assert.Equal(t, "... m3 m4 m5", formatPage(league.Owner.GetMessagePage(league, "limit=3&aroundUnread=true")))
}

func TestDeletedMessagesNeitherShortenAPageNorCountAsMore(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.InsertMessages(league.Owner.ID, 4)
	messages := league.Owner.ListMessages(league)

	league.Owner.DeleteMessage(messages[0]).RequireSuccess()
	league.Owner.DeleteMessage(messages[2]).RequireSuccess()

	assert.Equal(t, "m2 m4", formatPage(league.Member.GetMessagePage(league, "limit=2")))
}

func TestPageAroundADeletedOrForeignMessageIsMissing(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	foreign := league.Owner.SendMessage(league.Owner.CreateLeague(apptest.NewLeagueInput()), "elsewhere")
	deleted := league.Owner.SendMessage(league, "oops")
	league.Owner.DeleteMessage(deleted).RequireSuccess()

	league.Owner.Get(league.FormatPath(fmt.Sprint("/messages?around=", foreign.ID))).RequireNotFound()
	league.Owner.Get(league.FormatPath(fmt.Sprint("/messages?around=", deleted.ID))).RequireNotFound()
}

func TestPageHoldsUpTo100Messages(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.InsertMessages(league.Owner.ID, 101)

	assert.Len(t, league.Member.GetMessagePage(league, "limit=100").Messages, 100)
}

func TestInvalidPageQueryIsRefused(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()

	for _, query := range []string{"limit=101", "limit=0", "before=-1", "before=1&after=1", "after=1&aroundUnread=true", "around=x"} {
		league.Member.Get(league.FormatPath("/messages?"+query)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}
