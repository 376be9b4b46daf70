package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/identity"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/signin"
)

func (h *handlers) GetAuthProviders(c fiber.Ctx) error {
	return c.JSON(api.AuthProviders{Google: h.SignIn.Providers.Google != nil, Apple: h.SignIn.Providers.Apple != nil})
}

func (h *handlers) RequestEmailSignIn(c fiber.Ctx) error {
	body, err := decodeBody[api.EmailSignInRequest](c)
	if err != nil {
		return err
	}
	if err := h.SignIn.SendChallenge(c.Context(), c.IP(), body.Email, model.Locale(getOrZero(body.Locale))); err != nil {
		return err
	}
	return c.Status(fiber.StatusAccepted).Send(nil)
}

func (h *handlers) VerifyEmailSignIn(c fiber.Ctx) error {
	body, err := decodeBody[api.EmailVerificationRequest](c)
	if err != nil {
		return err
	}
	var result signin.Result
	switch {
	case body.Token != nil:
		result, err = h.SignIn.VerifyLink(c.Context(), *body.Token)
	case body.Code != nil:
		result, err = h.SignIn.VerifyCode(c.Context(), c.IP(), getOrZero(body.Email), *body.Code)
	default:
		err = apperror.Validation(apperror.FieldError{Field: "code", Code: "required"})
	}
	if err != nil {
		return err
	}
	return h.sendSession(c, result)
}

func (h *handlers) CreateAuthNonce(c fiber.Ctx) error {
	nonce, err := h.SignIn.CreateNonce(c.Context(), c.IP())
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(api.AuthNonce{Nonce: nonce})
}

func (h *handlers) SignInWithGoogle(c fiber.Ctx) error {
	body, err := decodeBody[api.GoogleSignInRequest](c)
	if err != nil {
		return err
	}
	credential := identity.GoogleCredential{
		Code: body.Code, CodeVerifier: body.CodeVerifier, ClientID: body.ClientID, RedirectURI: body.RedirectURI, Nonce: body.Nonce,
	}
	result, err := h.SignIn.SignInWithGoogle(c.Context(), credential, model.Locale(getOrZero(body.Locale)))
	if err != nil {
		return err
	}
	return h.sendSession(c, result)
}

func (h *handlers) SignInWithApple(c fiber.Ctx) error {
	body, err := decodeBody[api.AppleSignInRequest](c)
	if err != nil {
		return err
	}
	credential := identity.AppleCredential{IdentityToken: body.IdentityToken, AuthorizationCode: body.AuthorizationCode, Nonce: body.Nonce}
	result, err := h.SignIn.SignInWithApple(c.Context(), credential, getOrZero(body.DisplayName), model.Locale(getOrZero(body.Locale)))
	if err != nil {
		return err
	}
	return h.sendSession(c, result)
}

func (h *handlers) SignOut(c fiber.Ctx) error {
	if err := h.Sessions.Revoke(c.Context(), getCaller(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) sendSession(c fiber.Ctx, result signin.Result) error {
	profile, err := h.Accounts.GetProfile(c.Context(), result.User)
	if err != nil {
		return err
	}
	return c.JSON(api.Session{Token: result.Token, User: ToUser(profile)})
}
