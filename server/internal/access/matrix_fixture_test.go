package access_test

import (
	"net/url"
	"strings"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

type role string

const (
	anonymous         role = "anonymous"
	stranger          role = "stranger"
	otherLeagueMember role = "member of another league"
	left              role = "left"
	removed           role = "removed"
	suspended         role = "suspended"
	deleted           role = "deleted"
	member            role = "member"
	owner             role = "owner"
)

var roles = []role{anonymous, stranger, otherLeagueMember, left, removed, suspended, deleted, member, owner}

// secret is part of every name and text in the fixture's league.
const secret = "Confidential"

// fixture is a league in which the author may call every operation.
type fixture struct {
	league apptest.League
	// author is the caller in each role that is or was a member.
	author, friend, caller *apptest.Client

	inviteCode    string
	avatarID      string
	request       api.SelfieRequest
	comment       api.Comment
	ownMessage    api.Message
	friendSelfie  api.Selfie
	friendSession api.Session
	friendMessage api.Message
}

func newFixture(server *apptest.Server, callerRole role) *fixture {
	input := apptest.NewLeagueInput()
	input.Name = secret + " league"
	league := server.CreateUser("Maya").CreateLeague(input)
	f := &fixture{league: league, author: league.Owner, friend: league.AddMember(secret + " friend")}
	if callerRole != owner {
		f.author = league.AddMember("Jonas")
	}
	// A missed request still takes an upload, and unlike a running one it allows a start.
	f.request = f.friend.RequestSelfie(f.author.StartSession(league))
	server.SetTime(f.request.DeadlineAt)
	f.friendSelfie = f.friend.SubmitSelfie(f.author.RequestSelfie(f.friend.StartSession(league)))
	f.friendSession = f.friend.StartSession(league)
	f.comment = f.author.CreateComment(f.friendSelfie, secret)
	f.ownMessage = f.author.SendMessage(league, secret)
	f.friendMessage = f.friend.SendImage(league)
	f.avatarID = strings.TrimPrefix(f.friend.SetAvatar(), "/images/")

	switch f.caller = f.author; callerRole {
	case anonymous:
		f.caller = server.NewAnonymousClient()
	case stranger:
		f.caller = server.CreateUser("Noor")
	case otherLeagueMember:
		f.caller = server.CreateUser("Noor")
		f.caller.CreateLeague(apptest.NewLeagueInput())
	}
	return f
}

// endAccess gives the author one of the roles of a former member.
func (f *fixture) endAccess(callerRole role) *fixture {
	switch callerRole {
	case left:
		f.author.Leave(f.league)
	case removed:
		f.league.RemoveMember(f.author)
	case suspended:
		f.league.Suspend(f.author)
	case deleted:
		f.author.DeleteAccount()
	}
	f.inviteCode = *f.league.Owner.GetDashboard(f.league).League.InviteCode
	// This also settles the deadlines of earlier fixtures.
	f.league.Server.RunDueWork()
	return f
}

func (f *fixture) fillPlaceholders(pattern string) string {
	return strings.NewReplacer(
		"{leagueId}", f.league.ID.String(),
		"{userId}", f.friend.ID.String(),
		"{callerId}", f.caller.ID.String(),
		"{sessionId}", f.friendSession.ID.String(),
		"{requestId}", f.request.ID.String(),
		"{selfieId}", f.friendSelfie.ID.String(),
		"{commentId}", f.comment.ID.String(),
		"{messageId}", f.ownMessage.ID.String(),
		"{imageId}", f.friendSelfie.ImageID.String(),
		"{chatImageId}", f.friendMessage.ImageID.String(),
		"{avatarId}", f.avatarID,
		"{weekKey}", f.friendSession.WeekKey,
		"{emoji}", url.PathEscape("🔥"),
	).Replace(pattern)
}
