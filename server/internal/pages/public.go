package pages

import (
	"io/fs"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"sweatproof/server/internal/config"
	"sweatproof/server/internal/league"
)

var (
	invitePage   = ParsePage(files, nil, "templates/invite.html")
	deletionPage = ParsePage(files, nil, "templates/account_deletion.html")
)

// RegisterRoutes adds the pages that need no sign-in, and the static files.
func RegisterRoutes(engine *gin.Engine, cfg config.Config) {
	static := engine.Group("/static", func(c *gin.Context) { c.Header("Cache-Control", "public, max-age=3600") })
	for _, name := range lo.Must(fs.Glob(files, "static/*")) {
		static.StaticFileFS(strings.TrimPrefix(name, "static"), name, http.FS(files))
	}
	engine.GET("/invite/:code", showInvite)
	engine.GET("/account-deletion", func(c *gin.Context) {
		Render(c, http.StatusOK, deletionPage, gin.H{"ContactURL": cfg.ContactURL, "PrivacyURL": cfg.PrivacyURL})
	})
}

// showInvite never reads the database, so it cannot tell whether a code is in use.
func showInvite(c *gin.Context) {
	code, isValid := league.ParseInviteCode(c.Param("code"))
	if !isValid {
		RenderNotice(c, http.StatusNotFound, Notice{
			Icon:  "link",
			Title: "This link looks incomplete",
			Text:  "An invite ends in a 6-character code. Ask your friend to share it again.",
		})
		return
	}
	Render(c, http.StatusOK, invitePage, gin.H{"Code": code, "Characters": strings.Split(code, "")})
}
