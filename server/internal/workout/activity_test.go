package workout_test

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
)

func listTypes(page api.ActivityPage) []api.ActivityType {
	return lo.Map(page.Items, func(item api.ActivityItem, _ int) api.ActivityType { return item.Type })
}

func TestActivityListsTheWeekNewestFirst(t *testing.T) {
	league := createLeague(t, 3)
	createApprovedSelfie(league)
	league.Member.CompleteWorkouts(league, 2)

	assert.Equal(t, []api.ActivityType{
		"goal.met", "session.started", "session.started", "selfie.approved", "request.created",
		"session.started", "member.joined", "member.joined",
	}, listTypes(getActivity(league.Owner, league, "")))
}

func TestActivityPagesCoverEveryItemOnceWhileNewOnesArrive(t *testing.T) {
	league := createLeague(t, 7)
	createApprovedSelfie(league)
	league.Member.CompleteWorkouts(league, 2)
	expected := getActivity(league.Owner, league, "").Items

	page := getActivity(league.Owner, league, "limit=2")
	items := page.Items
	for page.NextCursor != nil {
		league.Member.CompleteWorkouts(league, 1)
		page = getActivity(league.Owner, league, "limit=2&cursor="+*page.NextCursor)
		items = append(items, page.Items...)
	}

	assert.Equal(t, expected, items)
}

func TestActivityFilterKeepsOnlyApprovedSelfies(t *testing.T) {
	league := createLeague(t, 3)
	approved := createApprovedSelfie(league)
	rejectSelfie(league.Owner, league.CreateSelfie(), "").RequireSuccess()
	league.CreateSelfie()

	items := getActivity(league.Owner, league, "selfiesOnly=true").Items

	require.Len(t, items, 1)
	assert.Equal(t, approved, *items[0].Selfie)
	assert.Equal(t, league.Member.ID, items[0].Actor.ID)
}

func TestActivityDefaultsToTheCurrentWeek(t *testing.T) {
	league := createLeague(t, 3)
	league.Server.SetTime(firstWeekEnd)
	league.Member.StartSession(league)

	assert.Equal(t, []api.ActivityType{"session.started"}, listTypes(getActivity(league.Owner, league, "")))
	assert.Equal(t, []api.ActivityType{"member.joined", "member.joined"}, listTypes(getActivity(league.Owner, league, "weekKey=2027-W01")))
}

func TestActivityOmitsABlockedUsersRequest(t *testing.T) {
	league := createLeague(t, 3)
	createRequest(league)

	league.Member.Block(league.Owner)

	assert.Equal(t, []api.ActivityType{"session.started"}, listTypes(getActivity(league.Member, league, "limit=1")))
}

func TestPageSizeIsLimitedTo100(t *testing.T) {
	league := createLeague(t, 3)

	league.Owner.Get(league.FormatPath("/activity?limit=101")).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	league := createLeague(t, 3)

	league.Owner.Get(league.FormatPath("/activity?cursor=page2")).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestEveryDecodableCursorGivesAPage(t *testing.T) {
	league := createLeague(t, 3)
	uuidKeys := []string{`"00000000-0000-0000-0000-000000000000"`, `"urn:uuid:ffffffff-ffff-ffff-ffff-ffffffffffff"`, "null"}
	keysByPath := map[string][]string{
		league.FormatPath("/activity"):            {"-9223372036854775808", "9223372036854775807", "null"},
		formatCommentsPath(league.CreateSelfie()): uuidKeys,
		formatUserPath(league.Member, "/selfies"): uuidKeys,
	}

	for path, keys := range keysByPath {
		contents := []string{"null", "{}"}
		for _, key := range keys {
			for _, instant := range []string{"0000-01-01T00:00:00+24:00", "9999-12-31T23:59:59.999999999-24:00"} {
				contents = append(contents, fmt.Sprintf(`{"t":%q,"k":%s}`, instant, key))
			}
		}
		for _, content := range contents {
			response := league.Member.Get(path + "?cursor=" + base64.RawURLEncoding.EncodeToString([]byte(content)))

			assert.Equal(t, http.StatusOK, response.Status, "%s with %s", path, content)
		}
	}
}
