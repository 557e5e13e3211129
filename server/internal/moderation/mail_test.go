package moderation_test

import (
	"bytes"
	"io"
	"maps"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/config"
	"sweatproof/server/internal/mail"
)

const mailTimeout = 20 * time.Second

// smtpServer is a relay on a loopback port, without TLS.
type smtpServer struct {
	port      int
	isDown    atomic.Bool
	refusals  chan struct{}
	delivered chan *netmail.Message
}

type smtpSession struct {
	smtp.Session
	server *smtpServer
}

func (s smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.server.isDown.Load() {
		s.server.refusals <- struct{}{}
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	return nil
}

func (s smtpSession) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(bytes.NewReader(lo.Must(io.ReadAll(reader))))
	s.server.delivered <- message
	return err
}

func (smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }

func newSMTPServer(t *testing.T) *smtpServer {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	relay := &smtpServer{port: listener.Addr().(*net.TCPAddr).Port, refusals: make(chan struct{}, 10), delivered: make(chan *netmail.Message, 10)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{server: relay}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return relay
}

func (s *smtpServer) configure(setup *apptest.Setup) {
	apptest.EnableConsole(setup)
	maps.Copy(setup.Environment, map[string]string{
		"SMTP_HOST": "127.0.0.1", "SMTP_PORT": strconv.Itoa(s.port), "SMTP_SECURITY": "none", "SMTP_FROM": "Sweatproof <reports@sweatproof.test>",
	})
}

func TestMailHoldsALinkAndNothingThatMembersTyped(t *testing.T) {
	t.Parallel()
	relay := newSMTPServer(t)
	league := apptest.NewServer(t, relay.configure).CreateLeague()
	const typed = "=1+1\r\nBcc: x@y.test <script>"
	input := newReportInput(league, "message", league.AddMember(typed).SendMessage(league, typed).ID)
	input.Note = new(typed)

	league.Owner.Post("/reports", input).RequireSuccess()
	league.Server.WaitForEmptyOutbox()

	require.Len(t, relay.delivered, 1)
	message := <-relay.delivered
	assert.Equal(t, "<"+apptest.ModeratorEmail+">", message.Header.Get("To"))
	assert.Equal(t, "New Sweatproof report", message.Header.Get("Subject"))
	assert.Empty(t, message.Header.Get("Bcc"))
	assert.Equal(t,
		"A member has filed a report. Review it in the console:\r\n\r\nhttps://sweatproof.test"+league.Server.FindReportPath(input.TargetID)+"\r\n",
		string(lo.Must(io.ReadAll(quotedprintable.NewReader(message.Body)))))
}

func TestEachModeratorGetsTheirOwnMail(t *testing.T) {
	t.Parallel()
	relay := newSMTPServer(t)
	league := apptest.NewServer(t, relay.configure, func(setup *apptest.Setup) {
		setup.Environment["MODERATOR_EMAILS"] = "Kim@sweatproof.test, lee@sweatproof.test,"
	}).CreateLeague()

	league.Owner.Report(league, "member", league.Member.ID)
	league.Server.WaitForEmptyOutbox()

	require.Len(t, relay.delivered, 2)
	recipients := lo.Times(2, func(int) string { return (<-relay.delivered).Header.Get("To") })
	assert.ElementsMatch(t, []string{"<kim@sweatproof.test>", "<lee@sweatproof.test>"}, recipients)
}

func TestMailIsRetriedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	relay, proxy := newSMTPServer(t), apptest.NewRedisProxy(t)
	league := apptest.NewServer(t, relay.configure, proxy.Option).CreateLeague()
	proxy.Disconnect()
	relay.isDown.Store(true)
	league.Owner.Report(league, "member", league.Member.ID)
	require.Eventually(t, func() bool { return len(relay.refusals) == 1 }, mailTimeout, 5*time.Millisecond)

	relay.isDown.Store(false)
	league.Server.Clock.Advance(time.Minute)
	league.Server.WaitForEmptyOutbox()

	assert.Len(t, relay.delivered, 1)
}

func TestMailIsNotSentInPlaintextWhenSTARTTLSIsConfigured(t *testing.T) {
	t.Parallel()
	relay := newSMTPServer(t)
	sender := mail.SMTPSender{Relay: config.SMTP{Host: "127.0.0.1", Port: relay.port, Security: config.SMTPStartTLS, From: "reports@sweatproof.test"}}

	err := sender.Send(t.Context(), mail.Message{To: apptest.ModeratorEmail})

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, relay.delivered)
}
