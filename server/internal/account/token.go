package account

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/database"
	"sweatproof/server/internal/event"
	"sweatproof/server/internal/model"
)

const (
	tokenLifetime = 90 * 24 * time.Hour
	tokenAudience = "sweatproof-api"
)

// AccessToken is a signed JWT with the authentication session that it names.
type AccessToken struct {
	JWT     string
	Session model.AuthSession
}

// Authenticate returns the authentication session of a valid, unrevoked token.
func (s *Service) Authenticate(ctx context.Context, signedToken string) (model.AuthSession, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(signedToken, &claims, func(*jwt.Token) (any, error) { return s.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(tokenAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil || uuid.Validate(claims.ID) != nil {
		return model.AuthSession{}, apperror.ErrUnauthenticated
	}
	session, err := database.FindOptional[model.AuthSession](s.DB.WithContext(ctx).Where("id = ?", claims.ID))
	if err != nil {
		return model.AuthSession{}, err
	}
	if session == nil {
		return model.AuthSession{}, apperror.ErrUnauthenticated
	}
	return *session, nil
}

// RenewToken extends an authentication session and returns a token for its new expiry.
func (s *Service) RenewToken(ctx context.Context, session model.AuthSession) (AccessToken, error) {
	session.ExpiresAt = model.ReadClock(s.Clock).Add(tokenLifetime)
	if err := s.DB.WithContext(ctx).Select("ExpiresAt").Updates(&session).Error; err != nil {
		return AccessToken{}, err
	}
	return s.issueToken(session)
}

// SignOut revokes one authentication session.
func (s *Service) SignOut(ctx context.Context, authSessionID uuid.UUID) error {
	return s.revokeAuthSessions(ctx, "id = ?", authSessionID)
}

// RevokeExpiredAuthSessions removes the sessions whose tokens have all expired.
func (s *Service) RevokeExpiredAuthSessions(ctx context.Context) error {
	return s.revokeAuthSessions(ctx, "expires_at <= ?", s.Clock.Now())
}

func (s *Service) revokeAuthSessions(ctx context.Context, condition string, value any) error {
	return s.Log.Write(ctx, func(tx *event.Transaction) error { return tx.RevokeAuthSessions(condition, value) })
}

func (s *Service) issueToken(session model.AuthSession) (AccessToken, error) {
	signed, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.UserID.String(),
		Audience:  jwt.ClaimStrings{tokenAudience},
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.TokenSecret)
	return AccessToken{JWT: signed, Session: session}, err
}
