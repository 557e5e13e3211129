package console_test

import (
	"html"
	"net/http"
	"net/url"
	"regexp"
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

func findMatches(pattern, page string) []string {
	return lo.Map(regexp.MustCompile(pattern).FindAllStringSubmatch(page, -1), func(match []string, _ int) string { return match[1] })
}

func TestTypedTextStaysTextOnEveryPage(t *testing.T) {
	t.Parallel()
	const typed = "<script>\"'=1+1\n{{.}}</script>"
	joinLines := strings.NewReplacer("\n", " ") // Names are stored on one line.
	server := newServer(t)
	input := apptest.NewLeagueInput()
	input.Name = typed
	league := server.CreateUser(typed).CreateLeague(input)
	message := league.AddMember(typed).SendMessage(league, typed)
	league.Owner.Post("/reports", api.ReportInput{LeagueID: league.ID, TargetType: "message", TargetID: message.ID, Reason: "other", Note: new(typed)}).RequireSuccess()
	moderator := server.SignInModerator()
	moderator.Decide(message.ID, moderation.ActionSuspend)
	league.Owner.Report(league, "member", message.SenderID)

	for _, path := range []string{"/console", "/console/closed", "/console/accounts", "/console/audit", server.FindReportPath(message.ID)} {
		page := moderator.GetHTML(path)

		assert.NotContains(t, page, "<script", path)
		assert.Contains(t, joinLines.Replace(html.UnescapeString(page)), joinLines.Replace(typed), path)
	}
}

func TestPolicyAllowsNoScriptAndNoFraming(t *testing.T) {
	t.Parallel()
	policy := newServer(t).SignInModerator().Get("/console").Header.Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'none'")
	assert.Contains(t, policy, "frame-ancestors 'none'")
	assert.NotRegexp(t, "script-src|unsafe", policy)
}

func TestQueueIsPagedOldestFirst(t *testing.T) {
	t.Parallel()
	league := newServer(t).CreateLeague()
	league.InsertMessages(league.Member.ID, moderation.PageSize+1)
	messages := league.Owner.ListMessages(league)
	for _, message := range messages {
		league.Owner.Report(league, "message", message.ID)
	}
	moderator := league.Server.SignInModerator()

	firstPage := moderator.GetHTML("/console")
	secondPage := moderator.GetHTML("/console" + findMatches(`href="(.*)" rel="next"`, firstPage)[0])

	assert.Equal(t, apptest.ListTexts(messages[:moderation.PageSize]), findMatches(`>(m\d+)<`, firstPage))
	assert.Equal(t, apptest.ListTexts(messages[moderation.PageSize:]), findMatches(`>(m\d+)<`, secondPage))
	assert.NotContains(t, secondPage, `rel="next"`)
}

func TestReportShowsNoNeighboringContent(t *testing.T) {
	t.Parallel()
	league := newServer(t).CreateLeague()
	reply := league.Member.SendReply(league, league.Owner.SendMessage(league, "a private remark"), "a rude reply")
	league.Owner.Report(league, "message", reply.ID)

	page := league.Server.SignInModerator().GetHTML(league.Server.FindReportPath(reply.ID))

	assert.Contains(t, page, "a rude reply")
	assert.NotContains(t, page, "a private remark")
}

func TestDismissalEndsAccessToTheContent(t *testing.T) {
	t.Parallel()
	league := newServer(t).CreateLeague()
	message := league.Member.CreateMessage(league, api.MessageInput{Text: "my caption", ImageID: new(league.Member.UploadChatImage(league).ID)})
	league.Owner.Report(league, "message", message.ID)
	moderator, path := league.Server.SignInModerator(), league.Server.FindReportPath(message.ID)
	require.Equal(t, league.Member.Get(message.Image.URL).Body, moderator.Get(path+"/image").Body)

	moderator.Decide(message.ID, moderation.ActionDismiss)

	assert.Equal(t, http.StatusNotFound, moderator.Get(path+"/image").Status)
	assert.NotContains(t, moderator.GetHTML(path)+moderator.GetHTML("/console/closed"), message.Text)
}

func TestReportOfADeletedAccountShowsNoName(t *testing.T) {
	t.Parallel()
	league := newServer(t).CreateLeague()
	league.Owner.Report(league, "member", league.Member.ID)

	league.Member.DeleteAccount()

	page := league.Server.SignInModerator().GetHTML(league.Server.FindReportPath(league.Member.ID))
	assert.Contains(t, page, "Deleted user")
	assert.NotContains(t, page, "Jonas")
}

func TestAccountsListsOnlyCurrentSuspensions(t *testing.T) {
	t.Parallel()
	league := newServer(t).CreateLeague()
	league.Suspend(league.Member)
	league.Suspend(league.AddMember("Noor"))
	moderator := league.Server.SignInModerator()

	moderator.Decide(league.Member.ID, moderation.ActionReinstate)

	assert.Equal(t, []string{"Noor"}, findMatches(`<bdi>(.*)</bdi>`, moderator.GetHTML("/console/accounts")))
}

func TestDeletionOnRequestErasesTheAccountAndIsAudited(t *testing.T) {
	t.Parallel()
	league := newServer(t).CreateLeague()
	league.Suspend(league.Member)
	moderator := league.Server.SignInModerator()

	moderator.Send(http.MethodPost, "/console/accounts", url.Values{"userId": {" " + league.Member.ID.String()}, "confirmation": {"delete"}})

	assert.NotContains(t, league.Server.DumpTables(), "Jonas")
	assert.Regexp(t, `(?s)Deleted account.*`+league.Member.ID.String()+`.*`+apptest.ModeratorEmail, moderator.GetHTML("/console/audit"))
}

func TestInvalidDeletionFormKeepsItsInputAndNamesTheCause(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	moderator, client := server.SignInModerator(), server.CreateUser("Maya")

	for expectedText, form := range map[string]url.Values{
		"Type DELETE to confirm": {"userId": {client.ID.String()}, "confirmation": {"yes"}},
		"has 36 letters":         {"userId": {"Maya"}, "confirmation": {"DELETE"}},
		"No account has this ID": {"userId": {uuid.NewString()}, "confirmation": {"DELETE"}},
	} {
		page := string(moderator.Send(http.MethodPost, "/console/accounts", form).Body)

		assert.Contains(t, page, expectedText)
		assert.Contains(t, page, `value="`+form.Get("userId")+`"`)
	}
	client.Get("/me").RequireSuccess()
}

func TestMalformedAddressIsNotFound(t *testing.T) {
	t.Parallel()
	moderator := newServer(t).SignInModerator()

	for _, path := range []string{"/console/reports/1", "/console/reports/" + uuid.NewString(), "/console?cursor=x"} {
		assert.Equal(t, http.StatusNotFound, moderator.Get(path).Status, path)
	}
}
