package apptest

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"image/color"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/requestbody"
)

// League is a league with clients for its first two members.
type League struct {
	api.League
	Owner  *Client
	Member *Client
	Server *Server
}

// SignIn signs in as subject, whose first sign-in creates an account without a name.
func (s *Server) SignIn(subject string) *Client {
	s.t.Helper()
	credentials := Decode[api.Credentials](s.NewAnonymousClient().Post("/auth/provider", s.Issuer.NewSignInInput(subject)))
	return &Client{ID: credentials.User.ID, Token: credentials.AccessToken, Server: s}
}

// CreateUser returns a new signed-in user with a complete profile.
func (s *Server) CreateUser(displayName string) *Client {
	s.t.Helper()
	client := s.SignIn(rand.Text())
	client.Patch("/me", api.UserUpdate{DisplayName: &displayName}).RequireSuccess()
	return client
}

// NewLeagueInput describes a UTC league with Monday weeks, a goal of 3 and no extras.
func NewLeagueInput() api.LeagueInput {
	return api.LeagueInput{Name: "Dawn Patrol", WeeklyGoal: 3, WeekStartDay: 1, Timezone: "UTC"}
}

// CreateLeague creates NewLeagueInput's league, owned by Maya, with Jonas as a member.
func (s *Server) CreateLeague() League {
	s.t.Helper()
	league := s.CreateUser("Maya").CreateLeague(NewLeagueInput())
	league.Member = league.AddMember("Jonas")
	return league
}

// CreateLeague creates a league whose only member is the client.
func (c *Client) CreateLeague(input api.LeagueInput) League {
	c.Server.t.Helper()
	return League{League: Decode[api.League](c.Post("/leagues", input)), Owner: c, Server: c.Server}
}

// FormatPath returns the league's path followed by suffix.
func (l League) FormatPath(suffix string) string {
	return fmt.Sprintf("/leagues/%s%s", l.ID, suffix)
}

// AddMember creates a user who joins the league.
func (l League) AddMember(displayName string) *Client {
	l.Server.t.Helper()
	client := l.Server.CreateUser(displayName)
	client.Join(l)
	return client
}

// Join joins league with a fresh invite code if the original one no longer works.
func (c *Client) Join(league League) {
	c.Server.t.Helper()
	current := league.Owner.GetDashboard(league).League
	if !c.Server.Clock.Now().Before(*current.InviteExpiresAt) {
		current = Decode[api.League](league.Owner.Post(league.FormatPath("/invite"), nil))
	}
	c.Post("/leagues/join", api.InviteInput{Code: *current.InviteCode}).RequireSuccess()
}

// GetDashboard returns the client's dashboard of league.
func (c *Client) GetDashboard(league League) api.Dashboard {
	c.Server.t.Helper()
	return Decode[api.Dashboard](c.Get(league.FormatPath("")))
}

// StartSession starts a workout in league.
func (c *Client) StartSession(league League) api.Session {
	c.Server.t.Helper()
	return Decode[api.Session](c.Post(league.FormatPath("/sessions"), api.SessionInput{ClientID: uuid.New()}))
}

// CompleteWorkouts starts count sessions in turn and lets each become unchallenged.
func (c *Client) CompleteWorkouts(league League, count int) {
	c.Server.t.Helper()
	for range count {
		c.Server.SetTime(c.StartSession(league).RequestWindowEndsAt)
	}
}

// RequestSelfie asks for the selfie of session.
func (c *Client) RequestSelfie(session api.Session) api.SelfieRequest {
	c.Server.t.Helper()
	return *Decode[api.Session](c.Post(fmt.Sprintf("/sessions/%s/requests", session.ID), nil)).Request
}

// UploadSelfie answers request with image, captured at capturedAt.
func (c *Client) UploadSelfie(request api.SelfieRequest, image []byte, capturedAt time.Time) Response {
	c.Server.t.Helper()
	return c.Post(fmt.Sprintf("/requests/%s/selfie", request.ID), requestbody.Form{
		Image:  image,
		Fields: map[string]string{"camera": "front", "capturedAt": capturedAt.Format(time.RFC3339Nano)},
	})
}

// SubmitSelfie answers request with a small photo captured now.
func (c *Client) SubmitSelfie(request api.SelfieRequest) api.Selfie {
	c.Server.t.Helper()
	return Decode[api.Selfie](c.UploadSelfie(request, EncodeJPEG(32, 24), c.Server.Clock.Now()))
}

// CreateSelfie has the member start a workout and answer the owner's request.
func (l League) CreateSelfie() api.Selfie {
	l.Server.t.Helper()
	return l.Member.SubmitSelfie(l.Owner.RequestSelfie(l.Member.StartSession(l)))
}

// ReviewSelfie sends a review of selfie.
func (c *Client) ReviewSelfie(selfie api.Selfie, decision api.ReviewInputDecision) Response {
	c.Server.t.Helper()
	return c.Post(fmt.Sprintf("/selfies/%s/review", selfie.ID), api.ReviewInput{Decision: decision})
}

// CreateComment comments on selfie.
func (c *Client) CreateComment(selfie api.Selfie, text string) api.Comment {
	c.Server.t.Helper()
	input := api.CommentInput{ClientID: uuid.New(), Text: text}
	return Decode[api.Comment](c.Post(fmt.Sprintf("/selfies/%s/comments", selfie.ID), input))
}

// EncodeJPEG returns a gray JPEG file of the given size.
func EncodeJPEG(width, height int) []byte {
	var buffer bytes.Buffer
	lo.Must0(imaging.Encode(&buffer, imaging.New(width, height, color.Gray{Y: 128}), imaging.JPEG))
	return buffer.Bytes()
}
