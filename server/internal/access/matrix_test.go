package access_test

import (
	"cmp"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

type route struct{ method, path string }

// listRoutes indexes the contract's operations by id.
var listRoutes = sync.OnceValue(func() map[string]route {
	routes := map[string]route{}
	for path, item := range lo.Must(api.LoadContract()).Paths.Map() {
		for method, operation := range item.Operations() {
			routes[operation.OperationID] = route{method, path}
		}
	}
	return routes
})

func (f *fixture) call(r row) apptest.Response {
	if r.operationID == "openSocket" {
		connection, response := f.caller.DialSocket()
		if connection != nil {
			_ = connection.Close()
		}
		return response
	}
	var body any
	if r.buildBody != nil {
		body = r.buildBody(f)
	}
	route := listRoutes()[r.operationID]
	return f.caller.Send(route.method, f.fillPlaceholders(cmp.Or(r.path, route.path)+r.query), body)
}

func (f *fixture) assertNothingOfTheLeague(t *testing.T, response apptest.Response, r row) {
	t.Helper()
	for _, value := range []string{secret, f.league.ID.String(), f.friend.ID.String(), f.inviteCode} {
		assert.NotContains(t, string(response.Body), value, r.operationID)
	}
}

func runForEachRole(t *testing.T, selectedRoles []role, test func(t *testing.T, server *apptest.Server, callerRole role)) {
	t.Parallel()
	for _, callerRole := range selectedRoles {
		t.Run(string(callerRole), func(t *testing.T) {
			t.Parallel()
			test(t, apptest.NewServer(t, apptest.EnableConsole), callerRole)
		})
	}
}

func TestEveryOperationHasARow(t *testing.T) {
	assert.ElementsMatch(t, lo.Keys(listRoutes()), lo.UniqMap(rows, func(r row, _ int) string { return r.operationID }))
}

func TestRefusedCallRevealsAndChangesNothing(t *testing.T) {
	runForEachRole(t, lo.Without(roles, owner), func(t *testing.T, server *apptest.Server, callerRole role) {
		f := newFixture(server, callerRole).endAccess(callerRole)
		state, files := server.DumpState(), server.ListImageFiles()
		for _, r := range rows {
			if expectedStatus, isRefused := r.rule[callerRole]; isRefused {
				response := f.call(r)

				assert.Equal(t, expectedStatus, response.Status, "%s: %s", r.operationID, response.Body)
				f.assertNothingOfTheLeague(t, response, r)
				require.Equal(t, state, server.DumpState(), r.operationID)
			}
		}
		assert.Equal(t, files, server.ListImageFiles())
	})
}

func TestPermittedCallSucceeds(t *testing.T) {
	runForEachRole(t, roles, func(t *testing.T, server *apptest.Server, callerRole role) {
		var f *fixture
		for _, r := range rows {
			if _, isRefused := r.rule[callerRole]; isRefused {
				continue
			}
			if f == nil {
				f = newFixture(server, callerRole).endAccess(callerRole)
			}

			response := f.call(r)

			assert.Contains(t, []int{101, 200, 201, 204}, response.Status, "%s: %s", r.operationID, response.Body)
			if r.invalidatesFixture {
				f = nil
			}
		}
	})
}

func TestOutsidersOwnReadsHoldNothingOfTheLeague(t *testing.T) {
	runForEachRole(t, []role{stranger, otherLeagueMember, left, removed}, func(t *testing.T, server *apptest.Server, callerRole role) {
		f := newFixture(server, callerRole).endAccess(callerRole)
		for _, r := range rows {
			if listRoutes()[r.operationID].method == http.MethodGet {
				f.assertNothingOfTheLeague(t, f.call(r), r)
			}
		}
	})
}

func TestForbiddenResourceIsIndistinguishableFromAMissingOne(t *testing.T) {
	t.Parallel()
	f := newFixture(apptest.NewServer(t), stranger).endAccess(stranger)
	missing := f.caller.Get("/leagues/" + uuid.NewString())
	for _, r := range rows {
		if r.rule[stranger] == http.StatusNotFound {
			assert.Equal(t, string(missing.Body), string(f.call(r).Body), r.operationID)
		}
	}
}

func TestSendFrameIsTheOnlyClientFrame(t *testing.T) {
	variants := lo.Must(api.LoadContract()).Components.Schemas["Frame"].Value.OneOf

	require.Len(t, variants, 2, "a new client frame needs its own tests in this file")
	assert.Equal(t, "#/components/schemas/SendFrame", variants[1].Ref)
}

func TestSendFrameOfAMemberIsAccepted(t *testing.T) {
	runForEachRole(t, []role{member, owner}, func(t *testing.T, server *apptest.Server, callerRole role) {
		f := newFixture(server, callerRole)
		socket := f.caller.OpenSocket()

		socket.WriteMessage(f.league, apptest.NewMessageInput("Hi"))

		assert.Equal(t, "Hi", socket.WaitForFrame("message.new").Message.Text)
	})
}

func TestSendFrameOfAnOutsiderIsRefused(t *testing.T) {
	runForEachRole(t, []role{stranger, otherLeagueMember, left, removed}, func(t *testing.T, server *apptest.Server, callerRole role) {
		f := newFixture(server, callerRole)
		socket := f.caller.OpenSocket()
		f.endAccess(callerRole)
		state := server.DumpState()

		socket.WriteMessage(f.league, apptest.NewMessageInput("Hi"))

		assert.Equal(t, api.ErrorCodeNotFound, socket.WaitForFrame("message.refused").Error.Code)
		assert.Equal(t, state, server.DumpState())
	})
}

func TestOutsidersSocketCarriesNothingOfTheLeague(t *testing.T) {
	runForEachRole(t, []role{stranger, otherLeagueMember, left, removed}, func(t *testing.T, server *apptest.Server, callerRole role) {
		f := newFixture(server, callerRole)
		server.RunDueWork()
		socket := f.caller.OpenSocket()
		f.endAccess(callerRole)
		socket.DrainFrames()

		message := f.friend.SendMention(f.league, f.author.ID, secret)
		f.league.Owner.AddReaction(f.ownMessage, "🔥").RequireSuccess()
		f.league.Owner.MarkRead(f.league, message.Sequence)
		f.friend.DeleteMessage(message).RequireSuccess()
		f.league.Owner.RequestSelfie(f.friendSession)
		server.RunDueWork()

		assert.Empty(t, socket.DrainFrames())
		assert.NotContains(t, f.caller.OpenSocket().Heartbeat.Sequences, f.league.ID)
	})
}

func TestSocketOfARevokedAccountIsClosed(t *testing.T) {
	runForEachRole(t, []role{suspended, deleted}, func(t *testing.T, server *apptest.Server, callerRole role) {
		f := newFixture(server, callerRole)
		socket := f.caller.OpenSocket()

		f.endAccess(callerRole)

		assert.Equal(t, 4401, socket.WaitForClose())
	})
}
