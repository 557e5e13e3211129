package league

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseInviteCodeAcceptsWhatPeopleTypeOrPaste(t *testing.T) {
	for _, input := range []string{
		"K7M2QX", "k7m2qx", " K7M 2QX\n", "K7M-2QX", "k7m–2qx", "ｋ７ｍ\u3000２ｑｘ", "K7Mー2QX", "\u200eK7M2QX\u200b",
		"https://sweatproof.test/invite/K7M2QX",
		"https://sweatproof.test/invite/k7m2qx/?source=chat",
		"sweatproof://invite/K7M2QX",
		"Join Dawn Patrol with code K7M2QX.",
		"Join Code Queens on Sweatproof! Code: K7M2QX",
		"Join invite/AAAAAA on Sweatproof:\nhttps://sweatproof.test/invite/K7M2QX",
		"https://sweatproof.test/invite/K7M2QX hurry, the code passes on Friday",
	} {
		code, isValid := ParseInviteCode(input)

		assert.True(t, isValid, input)
		assert.Equal(t, "K7M2QX", code, input)
	}
}

func TestParseInviteCodeRefusesOtherText(t *testing.T) {
	for _, input := range []string{"", "K7M2Q", "K7M2QXX", "K7M2Q0", "K7M2QI", "K7M2Q\x00", "https://sweatproof.test/invite/K7M2QXX", "see you Friday"} {
		_, isValid := ParseInviteCode(input)

		assert.False(t, isValid, input)
	}
}

func TestGeneratedCodesUseEveryUnambiguousCharacterAndNoOther(t *testing.T) {
	characters := lo.Uniq(strings.Split(strings.Join(lo.Times(1000, func(int) string { return generateInviteCode() }), ""), ""))

	assert.Len(t, characters, 31)
	assert.NotRegexp(t, "[^0-9A-Z]|[0O1IL]", strings.Join(characters, ""))
}

func FuzzParseInviteCode(f *testing.F) {
	for _, input := range []string{"K7M2QX", "ｋ７ｍ-２ｑｘ", "https://sweatproof.test/invite/k7m2qx", "code: K7M2QX", "\xff", ""} {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if code, isValid := ParseInviteCode(input); isValid {
			require.Regexp(t, `^[2-9A-HJKMNP-Z]{6}$`, code)
			reparsed, _ := ParseInviteCode(code)
			require.Equal(t, code, reparsed)
		}
		// A share message ends in the link, whatever the league is called.
		code, _ := ParseInviteCode(input + " https://sweatproof.test/invite/K7M2QX")
		require.Equal(t, "K7M2QX", code)
	})
}
