// Package mail sends email.
package mail

import (
	"context"
	"errors"

	gomail "github.com/wneessen/go-mail"

	"sweatproof/server/internal/config"
)

// Message is a plain-text email to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers email.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers through a relay, on a new connection for each message.
type SMTPSender struct {
	Relay config.SMTP
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	encoded := gomail.NewMsg()
	if err := errors.Join(encoded.From(s.Relay.From), encoded.To(message.To)); err != nil {
		return err
	}
	encoded.Subject(message.Subject)
	encoded.SetBodyString(gomail.TypeTextPlain, message.Body)
	client, err := gomail.NewClient(s.Relay.Host, s.buildOptions()...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, encoded)
}

// buildOptions relies on go-mail's default, mandatory STARTTLS.
func (s SMTPSender) buildOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.Relay.Port)}
	switch s.Relay.Security {
	case config.SMTPImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPPlaintext:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.Relay.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.Relay.Username), gomail.WithPassword(s.Relay.Password))
	}
	return options
}
