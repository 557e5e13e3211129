// Package text validates text that users type.
package text

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
)

// IsSpace reports whether JavaScript's String.prototype.trim removes character,
// so that the app and the server count the same length.
func IsSpace(character rune) bool {
	return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
}

// CleanOptional trims value and checks it against maxLength, in code points.
func CleanOptional(field, value string, maxLength int) (string, error) {
	if strings.ContainsRune(value, 0) {
		return "", apperror.New(api.ErrorCodeInvalidRequest, "%s contains a NUL character", field)
	}
	trimmed := strings.TrimFunc(value, IsSpace)
	if length := utf8.RuneCountInString(trimmed); length > maxLength {
		return "", apperror.New(api.ErrorCodeTextTooLong, "%s has %d code points; the limit is %d", field, length, maxLength)
	}
	return trimmed, nil
}

// CleanRequired is CleanOptional for a value that must not be blank.
func CleanRequired(field, value string, maxLength int) (string, error) {
	trimmed, err := CleanOptional(field, value, maxLength)
	if err == nil && !strings.ContainsFunc(trimmed, isVisible) {
		return "", apperror.New(api.ErrorCodeTextBlank, "%s must not be blank", field)
	}
	return trimmed, err
}

// CleanName is CleanRequired for text that is shown inside other text. It joins
// lines and drops the controls that would reverse the surrounding sentence.
func CleanName(field, value string, maxLength int) (string, error) {
	withoutControls := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, value)
	return CleanRequired(field, strings.Join(strings.FieldsFunc(withoutControls, IsSpace), " "), maxLength)
}

func isVisible(character rune) bool {
	const blankBraillePattern = '\u2800'
	return !IsSpace(character) && character != blankBraillePattern &&
		!unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
}
