package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
)

// createValidValues returns the owner of a league in which every operation
// succeeds with the returned parameters and fields.
func createValidValues(server *apptest.Server) (*apptest.Client, map[string]value) {
	league := server.CreateLeague()
	// A missed request still takes an upload, and unlike a running one it allows a start.
	request := league.Member.RequestSelfie(league.Owner.StartSession(league))
	server.SetTime(request.DeadlineAt)
	selfie := league.CreateSelfie()
	session := league.Member.StartSession(league)
	texts := map[string]string{
		"leagueId":      league.ID.String(),
		"userId":        league.Member.ID.String(),
		"sessionId":     session.ID.String(),
		"requestId":     request.ID.String(),
		"selfieId":      selfie.ID.String(),
		"imageId":       selfie.ImageID.String(),
		"commentId":     league.Owner.CreateComment(selfie, "Strong").ID.String(),
		"messageId":     league.Owner.SendMessage(league, "Hi").ID.String(),
		"clientId":      uuid.NewString(),
		"targetId":      selfie.ID.String(),
		"targetType":    "selfie",
		"reason":        "spam",
		"weekKey":       session.WeekKey,
		"code":          *league.InviteCode,
		"providerId":    apptest.ProviderID,
		"idToken":       server.Issuer.SignIDToken("noor", nil),
		"nonce":         apptest.Nonce,
		"image":         string(apptest.EncodeJPEG(8, 8)),
		"capturedAt":    request.DeadlineAt.Format(time.RFC3339),
		"since":         apptest.StartTime.Format(time.RFC3339),
		"camera":        "front",
		"chatAlertMode": "muted",
		"decision":      "reject",
		"emoji":         "🔥",
		"name":          "Night Owls",
		"platform":      "ios",
		"text":          "@ hi",
		"timezone":      "UTC",
		"token":         "abc123",
	}
	literals := map[string]string{"after": "0", "sequence": "1", "weeklyGoal": "3", "weekStartDay": "1", "allowExtra": "true"}
	return league.Owner, lo.Assign(
		lo.MapValues(texts, func(text, _ string) value { return newString(text) }),
		lo.MapValues(literals, func(text, _ string) value { return newLiteral(text) }),
	)
}

func sendRequest(client *apptest.Client, method string, r request) apptest.Response {
	client.Server.Clock.Advance(100 * time.Millisecond) // Stays within the write limit.
	return client.Send(method, r.path, apptest.RawBody{ContentType: r.contentType, Content: bytes.NewReader(r.body)})
}

func TestMalformedInputIsRefusedByEveryOperation(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	var client *apptest.Client
	var validValues map[string]value
	// The realtime tests cover the socket's upgrade and frames.
	for path, item := range lo.OmitByKeys(lo.Must(api.LoadContract()).Paths.Map(), []string{"/socket"}) {
		for method, definition := range item.Operations() {
			if client == nil {
				client, validValues = createValidValues(server)
			}
			o := operation{Operation: definition, path: path, validValues: validValues}
			extreme, malformed := lo.FilterReject(o.listBadRequests(), func(r request, _ int) bool { return r.isExtreme })

			for _, r := range malformed {
				response := sendRequest(client, method, r)
				assert.True(t, response.Status/100 == 4 && response.Status != http.StatusTooManyRequests,
					"%s with %s: status %d: %.200s", o.OperationID, r.description, response.Status, response.Body)
			}
			// These come last because they may succeed. One success shows that the other values were valid.
			hasSucceeded := false
			for _, r := range append(extreme, o.buildRequest(nil)) {
				response := sendRequest(client, method, r)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s", o.OperationID, r.description)
				hasSucceeded = hasSucceeded || response.Status/100 == 2
			}
			assert.True(t, hasSucceeded, "%s refuses the values of createValidValues", o.OperationID)
			if method != http.MethodGet {
				client = nil
			}
		}
	}
}
