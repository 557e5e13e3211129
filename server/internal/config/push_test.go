package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPushSettingsMustBeCompleteOrAbsent(t *testing.T) {
	t.Parallel()
	const url = "https://apns.test"
	assert.NoError(t, Push{URL: url}.validate())
	assert.NoError(t, Push{Key: "key", KeyID: "id", TeamID: "team", URL: url}.validate())
	for _, incomplete := range []Push{{Key: "key", KeyID: "id"}, {Key: "key", TeamID: "team"}, {KeyID: "id", TeamID: "team"}} {
		assert.ErrorContains(t, incomplete.validate(), "must be set together")
	}
}

func TestPushURLMustUseTLS(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, Push{URL: "http://apns.test"}.validate(), "APNS_URL")
}
