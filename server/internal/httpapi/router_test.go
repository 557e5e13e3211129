package httpapi_test

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apptest"
	"sweatproof/server/internal/httpapi"
)

func TestClientAddressComesOnlyFromATrustedProxy(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct{ trustedProxies, header, value, expectedAddress string }{
		"no proxy":              {"", "X-Forwarded-For", "192.0.2.1", "127.0.0.1"},
		"another proxy":         {"127.0.0.2", "X-Forwarded-For", "192.0.2.1", "127.0.0.1"},
		"trusted proxy":         {"127.0.0.0/8", "X-Forwarded-For", "192.0.2.1", "192.0.2.1"},
		"client's own addition": {"127.0.0.0/8", "X-Forwarded-For", "192.0.2.9, 192.0.2.1", "192.0.2.1"},
		"another header":        {"127.0.0.0/8", "X-Real-Ip", "192.0.2.1", "127.0.0.1"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t, func(setup *apptest.Setup) { setup.Environment["TRUSTED_PROXIES"] = test.trustedProxies })
			client := server.SignIn("maya")
			client.Header = http.Header{test.header: {test.value}}

			client.Post("/leagues/join", api.InviteInput{Code: "000000"}).RequireError(http.StatusNotFound, api.ErrorCodeInviteInvalid)

			var addresses []string
			require.NoError(t, server.DB.Table("invite_failures").Pluck("address", &addresses).Error)
			assert.Equal(t, []string{test.expectedAddress}, addresses)
		})
	}
}

func TestInvalidTrustedProxyNamesItsVariable(t *testing.T) {
	_, err := httpapi.NewEngine(slog.New(slog.DiscardHandler), clockwork.NewFakeClock(), prometheus.NewRegistry(), []string{"proxy.test"})

	assert.ErrorContains(t, err, "TRUSTED_PROXIES")
}
