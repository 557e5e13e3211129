package console

import (
	"crypto/rand"
	"crypto/sha256"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"sweatproof/server/internal/database"
)

const (
	sessionCookie   = "console-session"
	sessionLifetime = 8 * time.Hour
)

type moderatorKey struct{}

// consoleSession is one sign-in. The database holds only a hash of its cookie.
type consoleSession struct {
	TokenHash []byte
	Email     string
	ExpiresAt time.Time
}

func (s *Console) openSession(c *gin.Context, email string) error {
	db, now, token := s.reports.DB.WithContext(c.Request.Context()), s.reports.Clock.Now(), rand.Text()
	if err := db.Delete(&consoleSession{}, "expires_at <= ?", now).Error; err != nil {
		return err
	}
	s.setCookie(c, sessionCookie, token, sessionLifetime)
	return db.Create(&consoleSession{TokenHash: hashToken(token), Email: email, ExpiresAt: now.Add(sessionLifetime)}).Error
}

// requireModerator checks the allow-list on every request, so that a removal
// from it also ends the open sessions.
func (s *Console) requireModerator(c *gin.Context) error {
	session, err := database.FindOptional[consoleSession](s.reports.DB.WithContext(c.Request.Context()).
		Where("token_hash = ? AND expires_at > ?", hashToken(s.readCookie(c, sessionCookie)), s.reports.Clock.Now()))
	if err != nil {
		return err
	}
	if session == nil || !s.isModerator(session.Email) {
		renderSignIn(c, http.StatusUnauthorized, "Moderator console", "Sign in to review what members have reported.")
		return nil
	}
	c.Set(moderatorKey{}, session.Email)
	return nil
}

func (s *Console) signOut(c *gin.Context) error {
	tokenHash := hashToken(s.readCookie(c, sessionCookie))
	if err := s.reports.DB.WithContext(c.Request.Context()).Delete(&consoleSession{}, "token_hash = ?", tokenHash).Error; err != nil {
		return err
	}
	s.deleteCookie(c, sessionCookie)
	c.Redirect(http.StatusSeeOther, "/console")
	return nil
}

func (s *Console) isModerator(email string) bool {
	return slices.Contains(s.reports.ModeratorEmails, email)
}

func getModeratorEmail(c *gin.Context) string {
	return c.GetString(moderatorKey{})
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// setCookie uses SameSite=Lax; Strict would withhold the cookie from the
// provider's redirect and from a link in an email.
func (s *Console) setCookie(c *gin.Context, name, value string, lifetime time.Duration) {
	c.SetSameSite(http.SameSiteLaxMode)
	c.SetCookie(s.formatCookieName(name), value, int(lifetime.Seconds()), "/", "", s.isHTTPS, true)
}

func (s *Console) deleteCookie(c *gin.Context, name string) {
	s.setCookie(c, name, "", -time.Second)
}

// readCookie returns "" for a missing cookie.
func (s *Console) readCookie(c *gin.Context, name string) string {
	value, _ := c.Cookie(s.formatCookieName(name))
	return value
}

// formatCookieName adds the prefix that keeps a sibling domain from setting the cookie.
func (s *Console) formatCookieName(name string) string {
	if s.isHTTPS {
		return "__Host-" + name
	}
	return name
}
