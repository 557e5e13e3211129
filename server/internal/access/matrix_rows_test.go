package access_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/requestbody"
)

// rule maps each refused role to its status.
type rule map[role]int

var (
	everyone    = rule{}
	signedIn    = rule{anonymous: 401, suspended: 401, deleted: 401}
	invited     = lo.Assign(signedIn, rule{removed: 403})
	membersOnly = lo.Assign(signedIn, rule{stranger: 404, otherLeagueMember: 404, left: 404, removed: 404})
	ownerOnly   = lo.Assign(membersOnly, rule{member: 403})
)

type row struct {
	operationID string
	rule        rule
	// path replaces the contract's path, and query follows either.
	path, query string
	buildBody   func(f *fixture) any
	// invalidatesFixture marks a call whose success would make later rows fail.
	invalidatesFixture bool
}

func useBody(body any) func(*fixture) any {
	return func(*fixture) any { return body }
}

func buildInviteInput(f *fixture) any { return api.InviteInput{Code: f.inviteCode} }

var photo = apptest.EncodeJPEG(8, 8)

var rows = []row{
	{operationID: "getSignInOptions", rule: everyone, query: "?platform=ios"},
	{operationID: "signIn", rule: everyone, buildBody: func(f *fixture) any { return f.league.Server.Issuer.NewSignInInput("newcomer") }},

	{operationID: "renewToken", rule: signedIn},
	{operationID: "signOut", rule: signedIn, invalidatesFixture: true},
	{operationID: "getMe", rule: signedIn},
	{operationID: "updateMe", rule: signedIn, buildBody: useBody(api.UserUpdate{DisplayName: new("Renamed")})},
	{operationID: "deleteMe", rule: signedIn, invalidatesFixture: true},
	{operationID: "setAvatar", rule: signedIn, buildBody: useBody(requestbody.Form{Image: photo})},
	{operationID: "deleteAvatar", rule: signedIn},
	{operationID: "listBlocks", rule: signedIn},
	{operationID: "unblockUser", rule: signedIn},
	{operationID: "getHome", rule: signedIn},
	{operationID: "createLeague", rule: signedIn, buildBody: useBody(apptest.NewLeagueInput())},
	{operationID: "getStatistics", rule: signedIn, path: "/users/{callerId}/statistics"},
	{operationID: "listUserSelfies", rule: signedIn, path: "/users/{callerId}/selfies"},
	{operationID: "listReadStates", rule: signedIn},
	{operationID: "registerDevice", rule: signedIn, buildBody: useBody(api.DeviceInput{Token: "abc123"})},
	{operationID: "listNotifications", rule: signedIn, query: "?since=2027-01-01T00:00:00Z"},
	{operationID: "openSocket", rule: signedIn},

	{operationID: "previewInvite", rule: invited, buildBody: buildInviteInput},
	{operationID: "joinLeague", rule: invited, buildBody: buildInviteInput},

	{operationID: "getDashboard", rule: membersOnly},
	{operationID: "listMembers", rule: membersOnly},
	{operationID: "getRequest", rule: membersOnly},
	{operationID: "getSelfie", rule: membersOnly},
	{operationID: "listComments", rule: membersOnly},
	{operationID: "listActivity", rule: membersOnly},
	{operationID: "getWeekResults", rule: membersOnly},
	{operationID: "getStatistics", rule: membersOnly, query: "?leagueId={leagueId}"},
	{operationID: "listUserSelfies", rule: membersOnly, query: "?leagueId={leagueId}"},
	{operationID: "listMessages", rule: membersOnly},
	{operationID: "listMessages", rule: membersOnly, query: "?around={messageId}"},
	{operationID: "listEvents", rule: membersOnly, query: "?after=0"},
	{operationID: "getImage", rule: membersOnly},
	{operationID: "getImage", rule: membersOnly, query: "?thumbnail=true"},
	{operationID: "getImage", rule: membersOnly, path: "/images/{chatImageId}"},
	{operationID: "getImage", rule: membersOnly, path: "/images/{avatarId}"},

	{operationID: "updateMembership", rule: membersOnly, buildBody: useBody(api.MembershipUpdate{ChatAlertMode: "muted"})},
	{operationID: "startSession", rule: membersOnly, buildBody: useBody(api.SessionInput{ClientID: uuid.New()})},
	{operationID: "requestSelfie", rule: membersOnly},
	{operationID: "submitSelfie", rule: membersOnly, buildBody: func(f *fixture) any {
		return requestbody.Form{Image: photo, Fields: map[string]string{"camera": "front", "capturedAt": f.request.DeadlineAt.Format(time.RFC3339)}}
	}},
	{operationID: "reviewSelfie", rule: membersOnly, buildBody: useBody(api.ReviewInput{Decision: "approve"})},
	{operationID: "createComment", rule: membersOnly, buildBody: useBody(api.CommentInput{ClientID: uuid.New(), Text: "Nice"})},
	{operationID: "deleteComment", rule: membersOnly},
	{operationID: "markAwayWeek", rule: membersOnly},
	{operationID: "unmarkAwayWeek", rule: membersOnly},
	{operationID: "sendMessage", rule: membersOnly, buildBody: useBody(apptest.NewMessageInput("Hi"))},
	{operationID: "uploadChatImage", rule: membersOnly, buildBody: useBody(requestbody.Form{Image: photo})},
	{operationID: "addReaction", rule: membersOnly},
	{operationID: "removeReaction", rule: membersOnly},
	{operationID: "deleteMessage", rule: membersOnly},
	{operationID: "markRead", rule: membersOnly, buildBody: useBody(api.ReadInput{Sequence: 1000})},
	{operationID: "blockUser", rule: membersOnly},
	{operationID: "createReport", rule: membersOnly, buildBody: func(f *fixture) any {
		return api.ReportInput{LeagueID: f.league.ID, TargetType: "message", TargetID: f.friendMessage.ID, Reason: "spam"}
	}},
	{operationID: "leaveLeague", rule: membersOnly, invalidatesFixture: true},

	{operationID: "updateLeague", rule: ownerOnly, buildBody: useBody(api.LeagueUpdate{WeeklyGoal: new(5)})},
	{operationID: "regenerateInvite", rule: ownerOnly},
	{operationID: "removeMember", rule: ownerOnly, invalidatesFixture: true},
	{operationID: "transferOwnership", rule: ownerOnly, buildBody: func(f *fixture) any { return api.OwnerInput{UserID: f.friend.ID} }},
}
