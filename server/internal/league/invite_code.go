package league

import (
	"crypto/rand"
	"math/big"
	"regexp"
	"strings"
	"time"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"sweatproof/server/internal/model"
)

const (
	// inviteAlphabet omits 0, O, 1, I and L, which are easily confused.
	inviteAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	inviteLength   = 6
	inviteLifetime = 7 * 24 * time.Hour
)

var (
	codePattern = regexp.MustCompile(`^[` + inviteAlphabet + `]{6}$`)
	// A link takes precedence, because an ordinary word may follow "code". The greedy
	// prefix selects the last match, which follows the league's name in a share message.
	embeddedCodePatterns = []*regexp.Regexp{
		regexp.MustCompile(`(?s).*INVITE/([` + inviteAlphabet + `]{6})\b`),
		regexp.MustCompile(`(?s).*CODE:?\s+([` + inviteAlphabet + `]{6})\b`),
	}
	separatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}\x{2212}\x{30FC}]`)
)

// ParseInviteCode extracts the code from what a user typed or pasted: the code
// in any case, width and grouping, an invite link, or a share message.
func ParseInviteCode(input string) (string, bool) {
	normalized := strings.ToUpper(norm.NFKC.String(input))
	for _, pattern := range embeddedCodePatterns {
		if match := pattern.FindStringSubmatch(normalized); match != nil {
			return match[1], true
		}
	}
	if code := separatorPattern.ReplaceAllString(normalized, ""); codePattern.MatchString(code) {
		return code, true
	}
	return "", false
}

// assignInvite gives league an unused code, without storing it.
func assignInvite(db *gorm.DB, league *model.League, now time.Time) error {
	for {
		code := generateInviteCode()
		var useCount int64
		if err := db.Model(&model.League{}).Where("invite_code = ?", code).Count(&useCount).Error; err != nil {
			return err
		}
		if useCount == 0 {
			league.InviteCode, league.InviteExpiresAt = code, now.Add(inviteLifetime)
			return nil
		}
	}
}

func generateInviteCode() string {
	code := make([]byte, inviteLength)
	for index := range code {
		code[index] = inviteAlphabet[lo.Must(rand.Int(rand.Reader, big.NewInt(int64(len(inviteAlphabet))))).Int64()]
	}
	return string(code)
}
