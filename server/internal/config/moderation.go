package config

import (
	"errors"
	"fmt"
	"net/mail"
	"slices"
	"strings"
)

// Moderation is documented variable by variable in docs/moderation.md.
type Moderation struct {
	// ModeratorEmails is the console's allow-list and the recipients of its mail.
	ModeratorEmails []string `env:"MODERATOR_EMAILS"`
	// ConsoleIssuer enables the console.
	ConsoleIssuer       string `env:"CONSOLE_ISSUER"`
	ConsoleClientID     string `env:"CONSOLE_CLIENT_ID"`
	ConsoleClientSecret string `env:"CONSOLE_CLIENT_SECRET"`
	SMTP                SMTP
}

// The values of SMTP.Security.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "tls"
	SMTPPlaintext   = "none"
)

// SMTP is the relay for outgoing mail. Host enables it.
type SMTP struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT"     envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
}

// ListModerators returns the allow-list in lower case, without spaces or empty entries.
func (m Moderation) ListModerators() []string {
	return strings.Fields(strings.ToLower(strings.Join(m.ModeratorEmails, " ")))
}

func (m Moderation) validate() error {
	problems := []error{m.SMTP.validate()}
	moderators := m.ListModerators()
	for _, email := range moderators {
		if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
			problems = append(problems, fmt.Errorf("MODERATOR_EMAILS must hold bare email addresses, got %q", email))
		}
	}
	if m.ConsoleIssuer != "" || len(moderators) > 0 {
		problems = append(problems, validateURL("CONSOLE_ISSUER", m.ConsoleIssuer))
		if m.ConsoleClientID == "" || m.ConsoleClientSecret == "" || len(moderators) == 0 {
			problems = append(problems, errors.New("the console requires CONSOLE_CLIENT_ID, CONSOLE_CLIENT_SECRET and MODERATOR_EMAILS"))
		}
	}
	return errors.Join(problems...)
}

func (s SMTP) validate() error {
	if s.Host == "" {
		return nil
	}
	var problems []error
	if _, err := mail.ParseAddress(s.From); err != nil {
		problems = append(problems, fmt.Errorf("SMTP_FROM must be an email address, got %q", s.From))
	}
	if !slices.Contains([]string{SMTPStartTLS, SMTPImplicitTLS, SMTPPlaintext}, s.Security) {
		problems = append(problems, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", s.Security))
	}
	if s.Port < 1 || s.Port > 65535 {
		problems = append(problems, fmt.Errorf("SMTP_PORT must be between 1 and 65535, got %d", s.Port))
	}
	return errors.Join(problems...)
}
