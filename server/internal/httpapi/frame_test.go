package httpapi

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

const validFrame = `{"type":"message.send","leagueId":"018f0000-0000-7000-8000-000000000001","message":{
	"clientId":"018f0000-0000-7000-8000-000000000002","text":"hi @",
	"mentions":[{"userId":"018f0000-0000-7000-8000-000000000003","offset":3}]}}`

var malformedFrames = map[string]string{
	"empty":                   "",
	"null":                    "null",
	"array":                   "[]",
	"trailing data":           validFrame + "{}",
	"unknown type":            strings.Replace(validFrame, "message.send", "message.new", 1),
	"unknown key":             strings.Replace(validFrame, `"text"`, `"senderId":"x","text"`, 1),
	"key in another case":     strings.Replace(validFrame, `"text"`, `"TEXT":"x","text"`, 1),
	"missing text":            strings.Replace(validFrame, `"text":"hi @",`, "", 1),
	"null text":               strings.Replace(validFrame, `"hi @"`, "null", 1),
	"invalid id":              strings.Replace(validFrame, "018f0000", "league", 1),
	"negative mention offset": strings.Replace(validFrame, `"offset":3`, `"offset":-3`, 1),
}

func TestParseFrameDecodesAValidFrame(t *testing.T) {
	frame, err := parseFrame([]byte(validFrame))

	require.NoError(t, err)
	encoded, err := json.Marshal(frame)
	require.NoError(t, err)
	assert.JSONEq(t, validFrame, string(encoded))
}

func TestParseFrameRefusesMalformedFrames(t *testing.T) {
	for name, data := range malformedFrames {
		_, err := parseFrame([]byte(data))

		assert.Equal(t, api.ErrorCodeInvalidRequest, apperror.Classify(err).Code, name)
	}
}

// FuzzParseFrame checks that a frame is either refused as invalid or survives a round trip.
func FuzzParseFrame(f *testing.F) {
	f.Add([]byte(validFrame))
	for _, data := range malformedFrames {
		f.Add([]byte(data))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		frame, err := parseFrame(data)
		if err != nil {
			require.Equal(t, api.ErrorCodeInvalidRequest, apperror.Classify(err).Code)
			return
		}
		encoded, err := json.Marshal(frame)
		require.NoError(t, err)
		reparsed, err := parseFrame(encoded)
		require.NoError(t, err)
		require.Equal(t, frame, reparsed)
	})
}
