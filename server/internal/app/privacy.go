package app

import (
	"context"

	"sweatproof/server/internal/console"
	"sweatproof/server/internal/httpapi"
	"sweatproof/server/internal/mail"
	"sweatproof/server/internal/moderation"
	"sweatproof/server/internal/pages"
)

func (a *App) wirePrivacy(ctx context.Context) error {
	settings := a.Config.Moderation
	if a.MailSender == nil && settings.SMTP.Host != "" {
		a.MailSender = mail.SMTPSender{Relay: settings.SMTP}
	}
	reports := &moderation.Service{
		DB:              a.DB,
		Clock:           a.Clock,
		Log:             a.log,
		MailSender:      a.MailSender,
		ModeratorEmails: settings.ListModerators(),
		PublicURL:       a.Config.PublicURL,
	}
	a.handlers.PrivacyHandlers = httpapi.PrivacyHandlers{Accounts: a.accounts, Leagues: a.leagues, Moderation: reports, Reader: a.reader}

	a.Jobs.AddScan("Apple revocations", a.accounts.RevokeAppleGrants)
	if a.MailSender != nil {
		a.Jobs.AddScan("report mail", reports.SendDueMail)
	}

	pages.RegisterRoutes(a.Engine, a.Config)
	if settings.ConsoleIssuer == "" {
		a.Logger.WarnContext(ctx, "CONSOLE_ISSUER is not set; reports are stored, but no moderator can review them")
		return nil
	}
	console.New(a.Config, reports, a.images).RegisterRoutes(a.Engine)
	return nil
}
