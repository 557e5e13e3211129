package httpapi

import (
	"context"

	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/account"
	"sweatproof/server/internal/config"
	"sweatproof/server/internal/view"
)

// AccountHandlers serves sign-in and the profile.
type AccountHandlers struct {
	Config   config.Config
	Accounts *account.Service
	Reader   *view.Reader
}

func (h AccountHandlers) GetSignInOptions(_ context.Context, request api.GetSignInOptionsRequestObject) (api.GetSignInOptionsResponseObject, error) {
	providers := lo.FilterMap(h.Config.Providers, func(provider config.Provider, _ int) (api.Provider, bool) {
		clientID := provider.GetClientID(request.Params.Platform)
		return api.Provider{
			ID:          provider.ID,
			Name:        provider.Name,
			Kind:        provider.Kind,
			Issuer:      provider.Issuer,
			ClientID:    clientID,
			RedirectURL: provider.RedirectURL,
			Scopes:      provider.Scopes,
		}, clientID != ""
	})
	return api.GetSignInOptions200JSONResponse{
		Providers:  providers,
		TermsURL:   h.Config.TermsURL,
		PrivacyURL: h.Config.PrivacyURL,
		ContactURL: h.Config.ContactURL,
	}, nil
}

func (h AccountHandlers) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	token, err := h.Accounts.SignIn(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	credentials, err := h.renderCredentials(ctx, token)
	return api.SignIn200JSONResponse(credentials), err
}

func (h AccountHandlers) RenewToken(ctx context.Context, _ api.RenewTokenRequestObject) (api.RenewTokenResponseObject, error) {
	token, err := h.Accounts.RenewToken(ctx, getCaller(ctx).session)
	if err != nil {
		return nil, err
	}
	credentials, err := h.renderCredentials(ctx, token)
	return api.RenewToken200JSONResponse(credentials), err
}

func (h AccountHandlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.SignOut(ctx, getCaller(ctx).session.ID)
}

func (h AccountHandlers) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.Reader.GetUser(ctx, getUserID(ctx))
	return api.GetMe200JSONResponse(user), err
}

func (h AccountHandlers) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	if err := h.Accounts.UpdateProfile(ctx, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	user, err := h.Reader.GetUser(ctx, getUserID(ctx))
	return api.UpdateMe200JSONResponse(user), err
}

func (h AccountHandlers) SetAvatar(ctx context.Context, request api.SetAvatarRequestObject) (api.SetAvatarResponseObject, error) {
	received, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.Accounts.SetAvatar(ctx, getUserID(ctx), received.image); err != nil {
		return nil, err
	}
	user, err := h.Reader.GetUser(ctx, getUserID(ctx))
	return api.SetAvatar200JSONResponse(user), err
}

func (h AccountHandlers) DeleteAvatar(ctx context.Context, _ api.DeleteAvatarRequestObject) (api.DeleteAvatarResponseObject, error) {
	if err := h.Accounts.DeleteAvatar(ctx, getUserID(ctx)); err != nil {
		return nil, err
	}
	user, err := h.Reader.GetUser(ctx, getUserID(ctx))
	return api.DeleteAvatar200JSONResponse(user), err
}

func (h AccountHandlers) renderCredentials(ctx context.Context, token account.AccessToken) (api.Credentials, error) {
	user, err := h.Reader.GetUser(ctx, token.Session.UserID)
	return api.Credentials{AccessToken: token.JWT, ExpiresAt: token.Session.ExpiresAt, User: user}, err
}
