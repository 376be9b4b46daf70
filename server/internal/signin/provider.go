package signin

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/identity"
	"perambo.app/server/internal/model"
)

const nonceLifetime = 15 * time.Minute

type signInNonce struct {
	NonceHash []byte
	ExpiresAt time.Time
}

// CreateNonce returns the single-use value that ties a provider's ID token to one sign-in.
func (s *Service) CreateNonce(ctx context.Context, clientIP string) (string, error) {
	if err := s.Limiter.Consume(ctx, clientIPLimit, clientIP); err != nil {
		return "", err
	}
	nonce := rand.Text()
	row := signInNonce{NonceHash: s.hashKey.Hash(nonce), ExpiresAt: s.Clock.Now().Add(nonceLifetime)}
	if err := gorm.G[signInNonce](s.DB).Create(ctx, &row); err != nil {
		return "", fmt.Errorf("create nonce: %w", err)
	}
	return nonce, nil
}

// SignInWithGoogle returns provider_not_configured, identity_rejected or email_not_verified on failure.
func (s *Service) SignInWithGoogle(ctx context.Context, credential identity.GoogleCredential, locale model.Locale) (Result, error) {
	if s.Providers.Google == nil {
		return Result{}, newNotConfiguredError(model.ProviderGoogle)
	}
	if err := s.consumeNonce(ctx, credential.Nonce); err != nil {
		return Result{}, err
	}
	profile, err := s.Providers.Google.Verify(ctx, credential)
	if err != nil {
		return Result{}, err
	}
	var result Result
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = s.startSession(tx, model.ProviderGoogle, profile, locale)
		return err
	})
	return result, err
}

// SignInWithApple fails like SignInWithGoogle. Apple gives displayName only to the app, and only once.
func (s *Service) SignInWithApple(
	ctx context.Context, credential identity.AppleCredential, displayName string, locale model.Locale,
) (Result, error) {
	if s.Providers.Apple == nil {
		return Result{}, newNotConfiguredError(model.ProviderApple)
	}
	if err := s.consumeNonce(ctx, credential.Nonce); err != nil {
		return Result{}, err
	}
	profile, grant, err := s.Providers.Apple.Verify(ctx, credential)
	if err != nil {
		return Result{}, err
	}
	profile.DisplayName = displayName
	var result Result
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if result, err = s.startSession(tx, model.ProviderApple, profile, locale); err != nil {
			return err
		}
		return s.saveAppleGrant(tx, result.User.ID, grant)
	})
	return result, err
}

func (s *Service) consumeNonce(ctx context.Context, nonce string) error {
	deletedCount, err := gorm.G[signInNonce](s.DB).
		Where("nonce_hash = ? AND expires_at > ?", s.hashKey.Hash(nonce), s.Clock.Now()).Delete(ctx)
	if err != nil {
		return fmt.Errorf("consume nonce: %w", err)
	}
	if deletedCount == 0 {
		return apperror.Invalid("identity_rejected", "the nonce is unknown, used or expired")
	}
	return nil
}

func newNotConfiguredError(provider model.IdentityProvider) error {
	return apperror.Invalid("provider_not_configured", "%s sign-in is not configured", provider)
}
