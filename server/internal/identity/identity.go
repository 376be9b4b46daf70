// Package identity verifies Google and Apple sign-ins with OpenID Connect.
package identity

import (
	"context"
	"fmt"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/config"
)

// Profile is what a provider asserts about the person who signed in.
type Profile struct {
	Subject         string
	Email           string
	IsEmailVerified bool
	DisplayName     string
}

// GoogleCredential is the result of the app's authorization code flow with PKCE.
type GoogleCredential struct {
	Code         string
	CodeVerifier string
	ClientID     string
	RedirectURI  string
	Nonce        string
}

// AppleCredential is the result of Sign in with Apple. Nonce is the value before hashing.
type AppleCredential struct {
	IdentityToken     string
	AuthorizationCode string
	Nonce             string
}

// AppleGrant is the authorization that must be revoked when the account is deleted.
type AppleGrant struct {
	ClientID     string
	RefreshToken string
}

// GoogleProvider verifies Google sign-ins.
type GoogleProvider interface {
	// Verify returns identity_rejected for a bad credential, and unavailable if Google does not answer.
	Verify(ctx context.Context, credential GoogleCredential) (Profile, error)
}

// AppleProvider verifies and revokes Apple sign-ins.
type AppleProvider interface {
	// Verify returns identity_rejected for a bad credential, and unavailable if Apple does not answer.
	Verify(ctx context.Context, credential AppleCredential) (Profile, AppleGrant, error)
	Revoke(ctx context.Context, grant AppleGrant) error
}

// Providers holds the configured providers. A nil provider is off.
type Providers struct {
	Google GoogleProvider
	Apple  AppleProvider
}

// NewProviders returns the real providers that settings configure. It makes no network request.
func NewProviders(settings config.Config, clock clock.Clock) (Providers, error) {
	var providers Providers
	if len(settings.Google.ClientIDs) > 0 {
		providers.Google = NewGoogle(settings.Google, googleEndpoints, clock)
	}
	if len(settings.Apple.ClientIDs) > 0 {
		apple, err := NewApple(settings.Apple, appleEndpoints, clock)
		if err != nil {
			return Providers{}, fmt.Errorf("APPLE_PRIVATE_KEY is invalid: %w", err)
		}
		providers.Apple = apple
	}
	return providers, nil
}
