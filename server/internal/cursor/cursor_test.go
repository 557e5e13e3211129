package cursor_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/cursor"
)

func getPosition(key int64) cursor.Position[int64] {
	return cursor.Position[int64]{Time: time.UnixMicro(key).UTC(), Key: key}
}

func TestCutPagePointsAtTheLastRowOfThePage(t *testing.T) {
	rows, nextCursor, err := cursor.CutPage([]int64{1, 2, 3}, 2, getPosition)
	require.NoError(t, err)
	position, err := cursor.Decode[int64](nextCursor)
	require.NoError(t, err)

	assert.Equal(t, []int64{1, 2}, rows)
	assert.Equal(t, getPosition(2), *position)
}

func TestCutPageReturnsNoCursorForAFullLastPage(t *testing.T) {
	_, nextCursor, err := cursor.CutPage([]int64{1, 2}, 2, getPosition)

	require.NoError(t, err)
	assert.Nil(t, nextCursor)
}

func TestDecodeRefusesTheCursorOfAListWithAnotherKeyType(t *testing.T) {
	_, nextCursor, err := cursor.CutPage([]int64{1, 2}, 1, getPosition)
	require.NoError(t, err)

	_, err = cursor.Decode[uuid.UUID](nextCursor)

	assert.Equal(t, api.ErrorCodeInvalidRequest, apperror.Classify(err).Code)
}

// FuzzDecode passes each input both as a cursor and as a cursor's content.
func FuzzDecode(f *testing.F) {
	for _, seed := range []string{
		"", "null", "%", `{"t":"2027-01-04T09:00:00Z","k":7}`,
		`{"t":"0000-01-01T00:00:00+23:59","k":"0190a6e0-0000-7000-8000-000000000000"}`,
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		for _, encoded := range []string{input, base64.RawURLEncoding.EncodeToString([]byte(input))} {
			assertDecodedOrRefused[int64](t, encoded)
			assertDecodedOrRefused[uuid.UUID](t, encoded)
		}
	})
}

func assertDecodedOrRefused[K cursor.Key](t *testing.T, encoded string) {
	position, err := cursor.Decode[K](&encoded)
	if err != nil {
		assert.Equal(t, api.ErrorCodeInvalidRequest, apperror.Classify(err).Code)
		return
	}
	// PostgreSQL stores the years from 4713 BC to 294276.
	assert.InDelta(t, 5000, position.Time.UTC().Year(), 5001)
}
