// Package account manages sign-in, access tokens, profiles, blocks and account deletion.
package account

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/config"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/identity"
	"sweatproof/server/internal/media"
	"sweatproof/server/internal/model"
)

// Service performs the writes of accounts.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Log         *event.Log
	Images      *media.Store
	TokenSecret []byte
	Providers   map[string]Provider
}

// Provider is a configured sign-in provider with its issuer.
type Provider struct {
	config.Provider
	issuer *identity.Issuer
}

// NewProviders indexes the configured providers by id.
func NewProviders(configured []config.Provider) map[string]Provider {
	return lo.SliceToMap(configured, func(provider config.Provider) (string, Provider) {
		return provider.ID, Provider{Provider: provider, issuer: identity.NewIssuer(provider.Issuer)}
	})
}

// SignIn verifies a provider's ID token and opens an authentication session.
// The first sign-in of a subject creates its account.
func (s *Service) SignIn(ctx context.Context, input api.SignInInput) (AccessToken, error) {
	provider, exists := s.Providers[input.ProviderID]
	if !exists {
		return AccessToken{}, apperror.New(api.ErrorCodeSignInRefused, "providerId %q is not configured", input.ProviderID)
	}
	nonce := input.Nonce
	if provider.Kind == api.ProviderKindApple {
		nonce = fmt.Sprintf("%x", sha256.Sum256([]byte(nonce)))
	}
	idToken, err := provider.issuer.Verify(ctx, input.IDToken, []string{provider.IOSClientID, provider.AndroidClientID}, nonce)
	if err != nil {
		return AccessToken{}, err
	}
	var grant *model.AppleGrant
	if provider.Kind == api.ProviderKindApple && input.AuthorizationCode != nil {
		// Apple's tokens have a single audience.
		if grant, err = identity.ExchangeAppleCode(ctx, provider.Provider, idToken.Audience[0], *input.AuthorizationCode); err != nil {
			return AccessToken{}, err
		}
	}

	session := model.AuthSession{ID: model.NewID(), ExpiresAt: model.ReadClock(s.Clock).Add(tokenLifetime)}
	err = s.Log.Write(ctx, func(tx *event.Transaction) error {
		subject := model.Identity{ProviderID: provider.ID, Subject: idToken.Subject}
		user, err := s.lockOrCreateUser(tx, subject)
		if err != nil {
			return err
		}
		if user.Suspended {
			return apperror.New(api.ErrorCodeAccountSuspended, "a moderator has suspended this account")
		}
		if grant != nil {
			if err := tx.DB.Model(&subject).Updates(model.Identity{AppleGrant: grant}).Error; err != nil {
				return err
			}
		}
		session.UserID = user.ID
		return tx.DB.Create(&session).Error
	})
	if err != nil {
		return AccessToken{}, err
	}
	return s.issueToken(session)
}

func (s *Service) lockOrCreateUser(tx *event.Transaction, subject model.Identity) (model.User, error) {
	// A new subject has no row to lock, so an advisory lock serializes its sign-ins.
	if err := tx.DB.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", subject.Subject).Error; err != nil {
		return model.User{}, err
	}
	existing, err := database.FindOptional[model.Identity](tx.DB.Where(subject))
	if err != nil {
		return model.User{}, err
	}
	if existing != nil {
		// A deletion that commits during this wait has also removed the identity.
		if user, err := tx.LockUser(existing.UserID); err != nil || !user.Deleted {
			return user, err
		}
	}
	user := model.User{ID: model.NewID(), WorkoutNotif: true, CreatedAt: model.ReadClock(s.Clock)}
	if err := tx.DB.Create(&user).Error; err != nil {
		return model.User{}, err
	}
	subject.UserID = user.ID
	return user, tx.DB.Create(&subject).Error
}
