package httpapi_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// startLoggedServer returns a server and a function that reads its log, at every level.
func startLoggedServer(t *testing.T) (server *apptest.Server, readLog func() string) {
	file := lo.Must(os.Create(filepath.Join(t.TempDir(), "log")))
	t.Cleanup(func() { assert.NoError(t, file.Close()) })
	server = apptest.NewServer(t, func(setup *apptest.Setup) {
		setup.Dependencies.Logger = slog.New(slog.NewJSONHandler(file, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	return server, func() string { return string(lo.Must(os.ReadFile(file.Name()))) }
}

func TestLogHoldsNoTokenAndNoUserContent(t *testing.T) {
	t.Parallel()
	const content = "Confidential"
	server, readLog := startLoggedServer(t)
	signInInput := server.Issuer.NewSignInInput(content)
	server.NewAnonymousClient().Post("/auth/provider", signInInput).RequireSuccess()
	league := server.CreateLeague()
	member := league.AddMember(content)
	socket := member.OpenSocket()

	member.SendMessage(league, content)
	member.CreateComment(league.CreateSelfie(), content)
	member.Get("/invite/" + *league.InviteCode).RequireSuccess()
	member.Get("/" + content + "?token=" + member.Token).RequireNotFound()
	member.Patch("/me", map[string]string{"workoutNotif": content}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	// PostgreSQL repeats a refused row in the detail of its error.
	require.NoError(t, server.DB.Exec("ALTER TABLE messages ADD CONSTRAINT refuse_all CHECK (false) NOT VALID").Error)
	member.PostMessage(league, apptest.NewMessageInput(content)).RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)
	socket.WriteMessage(league, apptest.NewMessageInput(content))
	socket.WaitForFrame("message.refused")

	output := readLog()
	assert.Contains(t, output, "refuse_all")
	for _, secret := range []string{content, member.Token, signInInput.IDToken, `/` + *league.InviteCode, league.Name} {
		assert.NotContains(t, output, secret)
	}
}

func TestPanicIsLoggedWithoutTheRequestsHeaders(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggedServer(t)
	server.Engine.GET("/panic", func(*gin.Context) { panic("broken handler") })
	client := server.SignIn("maya")

	client.Get("/panic").RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)

	assert.Contains(t, readLog(), "broken handler")
	assert.NotContains(t, readLog(), client.Token)
}

func TestAbandonedRequestIsNotLoggedAsAServerError(t *testing.T) {
	t.Parallel()
	server, readLog := startLoggedServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	request := httptest.NewRequestWithContext(ctx, http.MethodGet, "/me", nil)
	request.Header.Set("Authorization", "Bearer "+server.SignIn("maya").Token)

	server.ServeHTTP(httptest.NewRecorder(), request)

	assert.Contains(t, readLog(), `"level":"INFO","msg":"request","method":"GET","route":"/me","status":499`)
}
