package chat

import (
	"strings"
	"sync"

	"github.com/forPelevin/gomoji"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

// getQualifiedEmojis maps each emoji without its presentation selectors to its
// fully qualified form, which is the longest of its spellings.
var getQualifiedEmojis = sync.OnceValue(func() map[string]string {
	qualified := map[string]string{}
	for _, emoji := range gomoji.AllEmojis() {
		if key := removePresentationSelectors(emoji.Character); len(emoji.Character) > len(qualified[key]) {
			qualified[key] = emoji.Character
		}
	}
	return qualified
})

// normalizeEmoji gives the spellings of an emoji with and without U+FE0F one form.
func normalizeEmoji(value string) (string, error) {
	emoji, exists := getQualifiedEmojis()[removePresentationSelectors(value)]
	if !exists {
		return "", apperror.New(api.ErrorCodeInvalidEmoji, "emoji must be exactly one emoji, got %q", value)
	}
	return emoji, nil
}

func removePresentationSelectors(value string) string {
	return strings.ReplaceAll(value, "\uFE0F", "")
}
