package notification_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/push"
)

func (f *fixture) countDevices() (deviceCount int64) {
	assert.NoError(f.t, f.Server.DB.Table("devices").Count(&deviceCount).Error)
	return deviceCount
}

func TestEveryDeviceOfAUserReceivesThePush(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone, tablet := f.Server.SignIn("sam"), f.Server.SignIn("sam")
	phone.Patch("/me", api.UserUpdate{DisplayName: new("Sam")}).RequireSuccess()
	phone.Join(f.League)
	tokens := []string{phone.RegisterDevice(), tablet.RegisterDevice()}

	f.Owner.SendMessage(f.League, "Hello")

	assert.ElementsMatch(t, tokens, f.listPushedTokens(phone))
}

func TestANewTokenReplacesTheSessionsPreviousOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	token := f.Member.RegisterDevice()

	f.Owner.SendMessage(f.League, "Hello")

	assert.Equal(t, []string{token}, f.listPushedTokens(f.Member))
}

func TestATokenBelongsToTheLastAccountInAnyLetterCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Server.CreateUser("Sam").Put("/me/device", api.DeviceInput{Token: strings.ToUpper(f.memberToken)}).RequireSuccess()

	f.Owner.SendMessage(f.League, "Hello")

	assert.Empty(t, f.listPushes(f.Member))
}

func TestConcurrentRegistrationsLeaveOneDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := apptest.SendConcurrently(8, func(index int) apptest.Response {
		return f.Member.Put("/me/device", api.DeviceInput{Token: strings.Repeat("ab", index+1)})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 8}, apptest.CountStatuses(responses))
	assert.EqualValues(t, 2, f.countDevices())
}

func TestSignOutRemovesTheDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Member.Post("/auth/sign-out", nil).RequireSuccess()

	f.Owner.SendMessage(f.League, "Hello")

	assert.Empty(t, f.listPushes(f.Member))
}

func TestAccountDeletionRemovesTheDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Member.DeleteAccount()

	assert.EqualValues(t, 1, f.countDevices())
}

func TestAMalformedTokenIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).CreateUser("Maya")

	for _, token := range []string{"", "not/hex", strings.Repeat("a", 513)} {
		client.Put("/me/device", api.DeviceInput{Token: token}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestAnUnregisteredTokenIsDeletedUnlessRegisteredSince(t *testing.T) {
	t.Parallel()
	for offset, expectedCount := range map[time.Duration]int64{time.Second: 1, -time.Second: 2} {
		f := newFixture(t)
		f.failSends(&push.UnregisteredError{Since: apptest.StartTime.Add(offset)})

		f.Owner.SendMessage(f.League, "Hello")

		f.waitUntilIdle()
		assert.Equal(t, expectedCount, f.countDevices(), "offset %s", offset)
	}
}
