package main

import (
	"crypto/rand"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"sweatproof/server/api"
	"sweatproof/server/dev/issuer"
	"sweatproof/server/dev/seed"
)

func (s *devServer) registerRoutes(routes *gin.RouterGroup) {
	routes.GET("/clock", s.getClock)
	routes.POST("/clock", s.advanceClock)
	routes.GET("/sign-in-input", func(c *gin.Context) { c.JSON(http.StatusOK, s.createSignInInput(c.Query("name"))) })
	routes.GET("/mail", gin.WrapH(&s.sentMail))
	routes.GET("/pushes", gin.WrapH(&s.sentPushes))
	routes.GET("/photo", func(c *gin.Context) { c.Data(http.StatusOK, "image/jpeg", seed.DrawSamplePhoto()) })
}

func (s *devServer) getClock(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"now": s.clock.Now().UTC()})
}

// advanceClock answers once everything that became due has been applied.
func (s *devServer) advanceClock(c *gin.Context) {
	var input struct {
		// The maximum is a year.
		Seconds int `json:"seconds" binding:"min=0,max=31622400"`
	}
	if err := c.ShouldBindJSON(&input); err != nil {
		c.String(http.StatusBadRequest, err.Error())
		return
	}
	err := errors.Join(s.clock.Advance(time.Duration(input.Seconds)*time.Second), s.app.Jobs.RunScans(c))
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	s.getClock(c)
}

// createSignInInput returns what the app would send after the account picker.
func (s *devServer) createSignInInput(name string) api.SignInInput {
	nonce := rand.Text()
	return api.SignInInput{
		ProviderID: providerID,
		IDToken:    s.issuer.SignIDToken(name, issuer.AppClientID, nonce),
		Nonce:      nonce,
	}
}
