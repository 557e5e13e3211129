package chat

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"sweatproof/server/api"
	"sweatproof/server/internal/access"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/text"
)

// cleanMentions takes mentions whose offsets refer to untrimmedText. It returns
// those of current members in text order, with offsets into the trimmed text.
func cleanMentions(league access.League, untrimmedText string, mentions []api.Mention) ([]api.Mention, error) {
	characters := []rune(untrimmedText)
	trimmedCount := len(characters) - utf8.RuneCountInString(strings.TrimLeftFunc(untrimmedText, text.IsSpace))
	sorted := slices.SortedFunc(slices.Values(mentions), func(first, second api.Mention) int {
		return cmp.Compare(first.Offset, second.Offset)
	})
	cleaned := []api.Mention{}
	for index, mention := range sorted {
		switch {
		case mention.Offset < 0 || mention.Offset >= len(characters) || characters[mention.Offset] != '@':
			return nil, apperror.New(api.ErrorCodeInvalidRequest, `text has no "@" at mention offset %d`, mention.Offset)
		case index > 0 && mention.Offset == sorted[index-1].Offset:
			return nil, apperror.New(api.ErrorCodeInvalidRequest, "mention offset %d is repeated", mention.Offset)
		case league.GetMember(mention.UserID).IsActive():
			cleaned = append(cleaned, api.Mention{UserID: mention.UserID, Offset: mention.Offset - trimmedCount})
		}
	}
	return cleaned, nil
}
