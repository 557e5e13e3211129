// Package console serves the moderators' web pages.
package console

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/config"
	"sweatproof/server/internal/identity"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/moderation"
	"sweatproof/server/internal/pages"
)

const maxFormBytes = 4 << 10

// Console holds the handlers under /console.
type Console struct {
	settings  config.Moderation
	publicURL string
	isHTTPS   bool
	issuer    *identity.Issuer
	reports   *moderation.Service
	images    *media.Store
}

// New returns a Console for a configuration that enables it.
func New(cfg config.Config, reports *moderation.Service, images *media.Store) *Console {
	return &Console{
		settings:  cfg.Moderation,
		publicURL: cfg.PublicURL,
		isHTTPS:   strings.HasPrefix(cfg.PublicURL, "https:"),
		issuer:    identity.NewIssuer(cfg.Moderation.ConsoleIssuer),
		reports:   reports,
		images:    images,
	}
}

// RegisterRoutes adds the console to engine.
func (s *Console) RegisterRoutes(engine *gin.Engine) {
	public := engine.Group("/console", guardRequest)
	public.GET("/sign-in", handleErrors(s.startSignIn))
	public.GET("/callback", handleErrors(s.finishSignIn))

	private := public.Group("", handleErrors(s.requireModerator))
	private.POST("/sign-out", handleErrors(s.signOut))
	private.GET("", handleErrors(s.showOpenReports))
	private.GET("/closed", handleErrors(s.showClosedReports))
	private.GET("/reports/:reportId", handleErrors(s.showReport))
	private.POST("/reports/:reportId", handleErrors(s.applyAction))
	private.GET("/reports/:reportId/image", handleErrors(s.sendImage))
	private.GET("/accounts", handleErrors(s.showAccounts))
	private.POST("/accounts", handleErrors(s.deleteAccount))
	private.GET("/audit", handleErrors(s.showAuditLog))
}

var csrfProtection = http.NewCrossOriginProtection()

// guardRequest refuses a form that another origin submits, and bounds its size.
func guardRequest(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
	if csrfProtection.Check(c.Request) != nil {
		renderFailure(c, http.StatusForbidden, "That request was blocked", "It came from another site, so nothing was changed.")
	}
}

func handleErrors(handle func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		err := handle(c)
		if err == nil {
			return
		}
		switch apperror.Classify(err).Code {
		case api.ErrorCodeNotFound, api.ErrorCodeInvalidRequest:
			renderFailure(c, http.StatusNotFound, "Nothing here", "This page doesn’t exist, or the link is incomplete.")
		case api.ErrorCodeSignInRefused:
			renderSignIn(c, http.StatusUnauthorized, "Sign-in didn’t finish", "It was canceled or took too long. Please try again.")
		case api.ErrorCodeUnavailable:
			_ = c.Error(err) // Recorded for the request log.
			renderSignIn(c, http.StatusServiceUnavailable, "Temporarily unavailable", "The sign-in provider or the database didn’t answer. Try again in a moment.")
		default:
			_ = c.Error(err)
			renderFailure(c, http.StatusInternalServerError, "Something went wrong", "Please try again in a moment.")
		}
	}
}

func renderFailure(c *gin.Context, status int, title, text string) {
	pages.RenderNotice(c, status, pages.Notice{Icon: "alert", Title: title, Text: text, LinkText: "Back to reports", LinkURL: "/console"})
}
