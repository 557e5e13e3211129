package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/text"
)

func TestTextWithoutVisibleCharactersIsBlank(t *testing.T) {
	for _, value := range []string{"", " \n\t", "\u00a0\ufeff", "\u200b", "\u3164", "\u2800", "\u200d\ufe0f"} {
		_, err := text.CleanRequired("text", value, 10)

		require.Error(t, err, "%q", value)
		assert.Equal(t, api.ErrorCodeTextBlank, apperror.Classify(err).Code, "%q", value)
	}
}

func TestCleanNameKeepsOneLineInReadingOrder(t *testing.T) {
	for value, expected := range map[string]string{
		" Maya \n\t Okafor ": "Maya Okafor",
		"\u202eMaya":         "Maya",
		"李 明":                "李 明",
		"👩\u200d🚀":           "👩\u200d🚀",
	} {
		actual, err := text.CleanName("name", value, 30)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}
