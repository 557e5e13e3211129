package chat

import (
	"cmp"
	"regexp"
	"strings"
	"sync"

	"github.com/forPelevin/gomoji"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

// unicodeEmojiName matches the entries of Unicode's list, such as "E0.6 watch".
// gomoji also holds vendors' sequences, some of which are malformed.
var unicodeEmojiName = regexp.MustCompile(`^E\d+\.\d `)

var skinTone = regexp.MustCompile(`[\x{1F3FB}-\x{1F3FF}]`)

// getQualifiedEmojis maps each emoji without its presentation selectors to its
// fully qualified form, which is the longest of its spellings.
var getQualifiedEmojis = sync.OnceValue(func() map[string]string {
	qualified := map[string]string{}
	for _, emoji := range gomoji.AllEmojis() {
		key := removePresentationSelectors(emoji.Character)
		if unicodeEmojiName.MatchString(emoji.UnicodeName) && len(emoji.Character) > len(qualified[key]) {
			qualified[key] = emoji.Character
		}
	}
	return qualified
})

// normalizeEmoji gives the spellings of an emoji with and without U+FE0F one form.
func normalizeEmoji(value string) (string, error) {
	emojis, key := getQualifiedEmojis(), removePresentationSelectors(value)
	// The app's picker gives a skin tone to only the first person of a couple.
	emoji := cmp.Or(emojis[key], emojis[key+skinTone.FindString(key)])
	if emoji == "" {
		return "", apperror.New(api.ErrorCodeInvalidEmoji, "emoji must be exactly one emoji, got %q", value)
	}
	return emoji, nil
}

func removePresentationSelectors(value string) string {
	return strings.ReplaceAll(value, "\uFE0F", "")
}
