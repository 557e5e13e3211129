package realtime_test

import (
	"bytes"
	"encoding/json"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

const (
	closeRevoked      = 4401
	heartbeatInterval = 25 * time.Second
)

func signOut(client *apptest.Client) apptest.Response {
	return client.Post("/auth/sign-out", nil)
}

func encodePaddedFrame(league apptest.League, byteCount int) []byte {
	frame := lo.Must(json.Marshal(api.SendFrame{
		Type: api.SendFrameTypeMessageSend, LeagueID: league.ID, Message: apptest.NewMessageInput("padded"),
	}))
	return append(frame, bytes.Repeat([]byte(" "), byteCount-len(frame))...)
}

func TestFirstFrameDescribesTheUsersCurrentLeagues(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	message := league.Owner.SendMessage(league, "hi")
	league.Member.Leave(league.Member.CreateLeague(apptest.NewLeagueInput()))

	assert.Equal(t, apptest.Frame{
		Type:              "heartbeat",
		ServerTime:        apptest.StartTime,
		VisibilityVersion: league.Member.GetMe().VisibilityVersion,
		Sequences:         map[uuid.UUID]int64{league.ID: message.Sequence},
	}, league.Member.OpenSocket().Heartbeat)
}

func TestHeartbeatRepeatsEvery25Seconds(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket := server.CreateUser("Maya").OpenSocket()

	for range 2 {
		server.Clock.Advance(heartbeatInterval)

		assert.Equal(t, server.Clock.Now(), socket.WaitForFrame("heartbeat").ServerTime)
	}
}

func TestSocketNeedsAToken(t *testing.T) {
	t.Parallel()

	_, response := apptest.NewServer(t).NewAnonymousClient().DialSocket()

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestRequestWithoutUpgradeIsRefusedAndTakesNoSocketSlot(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")

	for range 11 {
		client.Get("/socket").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestEleventhSocketIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")
	for range 10 {
		client.OpenSocket()
	}

	_, response := client.DialSocket()

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeSocketLimitReached)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestClosedSocketFreesItsSlot(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")
	sockets := lo.Times(10, func(int) *apptest.Socket { return client.OpenSocket() })

	sockets[0].Close()

	assert.Eventually(t, func() bool {
		connection, _ := client.DialSocket()
		return connection != nil && connection.Close() == nil
	}, 20*time.Second, 10*time.Millisecond)
}

func TestFrameAtTheSizeLimitIsAccepted(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Owner.OpenSocket()

	socket.WriteFrame(encodePaddedFrame(league, 64<<10))

	assert.Equal(t, "padded", socket.WaitForFrame("message.acknowledged").Receipt.Message.Text)
}

func TestFramePastTheSizeLimitClosesTheSocket(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Owner.OpenSocket()

	// The write fails if the server closes the connection before its last byte.
	_ = socket.Connection.WriteMessage(websocket.TextMessage, encodePaddedFrame(league, 64<<10+1))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.WaitForClose())
}

func TestBinaryFrameClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := apptest.NewServer(t).CreateUser("Maya").OpenSocket()

	require.NoError(t, socket.Connection.WriteMessage(websocket.BinaryMessage, []byte("{}")))

	assert.Equal(t, websocket.CloseUnsupportedData, socket.WaitForClose())
}

func TestMalformedFrameIsRefusedAndTheSocketStaysOpen(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Owner.OpenSocket()

	socket.WriteFrame([]byte("not JSON"))
	socket.WriteMessage(league, apptest.NewMessageInput("hi"))

	assert.Equal(t, api.ErrorCodeInvalidRequest, socket.WaitForFrame("message.refused").Error.Code)
	assert.Equal(t, "hi", socket.WaitForFrame("message.new").Message.Text)
}

func TestRefusalNamesTheClientIDAndTheCause(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Server.CreateUser("Eve").OpenSocket()
	input := apptest.NewMessageInput("hi")

	socket.WriteMessage(league, input)

	refusal := socket.WaitForFrame("message.refused")
	assert.Equal(t, &input.ClientID, refusal.ClientID)
	assert.Equal(t, api.ErrorCodeNotFound, refusal.Error.Code)
}

func TestFramesAreStoredInTheOrderSent(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Owner.OpenSocket()
	texts := strings.Fields("a b c d e f g h")

	for _, text := range texts {
		socket.WriteMessage(league, apptest.NewMessageInput(text))
	}
	socket.DrainFrames()

	assert.Equal(t, texts, apptest.ListTexts(league.Member.ListMessages(league)))
}

func TestFramesAndRequestsShareTheWriteLimit(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	league.Server.Clock.Advance(10 * time.Second)
	socket := league.Owner.OpenSocket()
	for range 99 {
		socket.WriteFrame([]byte("malformed"))
		require.Equal(t, api.ErrorCodeInvalidRequest, socket.WaitForFrame("message.refused").Error.Code)
	}
	league.Owner.SendMessage(league, "write 100")

	socket.WriteMessage(league, apptest.NewMessageInput("write 101"))

	assert.Equal(t, api.ErrorCodeRateLimited, socket.WaitForFrame("message.refused").Error.Code)
	league.Owner.PostMessage(league, apptest.NewMessageInput("write 102")).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSignOutClosesOnlyThatDevicesSocket(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone, tablet := server.SignIn("maya"), server.SignIn("maya")
	phoneSocket, tabletSocket := phone.OpenSocket(), tablet.OpenSocket()

	signOut(phone).RequireSuccess()

	assert.Equal(t, closeRevoked, phoneSocket.WaitForClose())
	assert.Empty(t, tabletSocket.DrainFrames())
}

func TestAccountDeletionClosesTheSocket(t *testing.T) {
	t.Parallel()
	league := apptest.NewServer(t).CreateLeague()
	socket := league.Member.OpenSocket()

	league.Member.DeleteAccount()

	assert.Equal(t, closeRevoked, socket.WaitForClose())
}

func TestSignOutRacingTheUpgradeLeavesNoSocketOpen(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	for range 30 {
		client := server.SignIn(uuid.NewString())
		signedOut := make(chan apptest.Response, 1)
		go func() { signedOut <- signOut(client) }()

		connection, response := client.DialSocket()

		(<-signedOut).RequireSuccess()
		if connection == nil {
			response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
		} else {
			require.Equal(t, closeRevoked, apptest.NewSocket(t, connection).WaitForClose())
		}
	}
}

func TestClientThatNeverReadsIsDisconnectedAndDelaysNobody(t *testing.T) {
	t.Parallel()
	const messageCount = 700
	league := apptest.NewServer(t).CreateLeague()
	// Each "<" takes six bytes in JSON, so the frames soon fill the kernel's buffers.
	original := league.Owner.SendMessage(league, strings.Repeat("<", 2000))
	stalled, sender := league.Member.OpenSocket(), league.Owner.OpenSocket()
	require.NoError(t, stalled.Connection.NetConn().(*net.TCPConn).SetReadBuffer(1<<20))

	for range messageCount {
		league.Server.Clock.Advance(100 * time.Millisecond)
		sender.WriteMessage(league, api.MessageInput{ClientID: uuid.New(), Text: original.Text, ReplyToID: &original.ID})
		sender.WaitForFrame("message.acknowledged")
	}

	assert.Contains(t, []int{websocket.CloseTryAgainLater, websocket.CloseAbnormalClosure}, stalled.WaitForClose())
}

func TestShutdownClosesSocketsAndLeavesNoGoroutine(t *testing.T) {
	defer goleak.VerifyNone(t, goleak.IgnoreCurrent())
	var connection *websocket.Conn
	t.Run("server lifetime", func(t *testing.T) {
		connection, _ = apptest.NewServer(t).CreateUser("Maya").DialSocket()
	})

	assert.Equal(t, websocket.CloseGoingAway, apptest.NewSocket(t, connection).WaitForClose())
}
