package console

import (
	"cmp"
	"embed"
	"fmt"
	"html/template"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"sweatproof/server/internal/model"
	"sweatproof/server/internal/moderation"
	"sweatproof/server/internal/pages"
)

//go:embed templates
var files embed.FS

var (
	queuePage    = parsePage("queue")
	reportPage   = parsePage("report")
	accountsPage = parsePage("accounts")
	auditPage    = parsePage("audit")
)

// actionWording is how the pages present an action. Tone is a class of console.css.
type actionWording struct {
	Button, Effect, Confirmation, Tone string
}

var actionWordings = map[moderation.Action]actionWording{
	moderation.ActionHide:      {"Hide", "Remove it for everyone in the league. You can restore it later.", "Hidden from the league.", "warning"},
	moderation.ActionRestore:   {"Restore", "Show it again to everyone but those who reported it.", "Restored to the league.", "success"},
	moderation.ActionSuspend:   {"Suspend", "Sign this member out and keep them out until reinstated.", "Account suspended.", "error"},
	moderation.ActionReinstate: {"Reinstate", "Let this member sign in again.", "Account reinstated.", "success"},
	moderation.ActionDismiss:   {"Dismiss", "Close the report with no action. It can’t be reopened.", "Report dismissed.", "neutral"},
	moderation.ActionDelete:    {Confirmation: "Account deleted.", Tone: "error"},
}

func parsePage(name string) *template.Template {
	functions := template.FuncMap{
		"getWording": func(action moderation.Action) actionWording { return actionWordings[action] },
		"capitalize": func(value any) string { return lo.Capitalize(fmt.Sprint(value)) },
		"formatTime": func(instant time.Time) string { return instant.UTC().Format("Jan 2, 2006, 15:04 UTC") },
		"formatName": func(user model.User) string {
			return lo.Ternary(user.Deleted, "Deleted user", cmp.Or(user.DisplayName, "Unnamed user"))
		},
	}
	return pages.ParsePage(files, functions, "templates/parts.html", "templates/"+name+".html")
}

// render adds to data what the navigation, the banner and the paging links show.
func (s *Console) render(c *gin.Context, status int, page *template.Template, data gin.H) error {
	openCount, err := s.reports.CountOpenReports(c.Request.Context())
	if err != nil {
		return err
	}
	data["OpenCount"] = openCount
	data["ModeratorEmail"] = getModeratorEmail(c)
	data["Confirmation"] = actionWordings[moderation.Action(c.Query("result"))].Confirmation
	data["IsStale"] = c.Query("result") == "stale"
	data["Path"] = c.Request.URL.Path
	data["IsLaterPage"] = getCursor(c) != nil
	pages.Render(c, status, page, data)
	return nil
}
