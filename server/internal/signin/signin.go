// Package signin turns proof of an email address, or of a Google or Apple identity, into a session.
package signin

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/identity"
	"perambo.app/server/internal/mail"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/ratelimit"
	"perambo.app/server/internal/secret"
	"perambo.app/server/internal/session"
)

// clientIPLimit leaves 50,000 fans behind one NAT address four requests each.
var clientIPLimit = ratelimit.Limit{Name: "sign-in requests from one IP address", MaxCount: 200_000, Window: time.Hour}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Limiter   *ratelimit.Limiter
	Sessions  *session.Service
	Mail      *mail.Sender
	Providers identity.Providers
	PublicURL string
}

// Service signs users in.
type Service struct {
	Dependencies
	hashKey       secret.Key
	encryptionKey secret.Key
}

// NewService returns a Service.
func NewService(dependencies Dependencies, secretKey string) *Service {
	return &Service{
		Dependencies:  dependencies,
		hashKey:       secret.DeriveKey(secretKey, "sign-in"),
		encryptionKey: secret.DeriveKey(secretKey, "apple-grant"),
	}
}

// Result is a new session.
type Result struct {
	Token string
	User  model.User
}

// PurgeExpired deletes the challenges and nonces that have expired.
func (s *Service) PurgeExpired(ctx context.Context) error {
	_, challengeError := gorm.G[signInChallenge](s.DB).Where("expires_at <= ?", s.Clock.Now()).Delete(ctx)
	_, nonceError := gorm.G[signInNonce](s.DB).Where("expires_at <= ?", s.Clock.Now()).Delete(ctx)
	return errors.Join(challengeError, nonceError)
}

func (s *Service) startSession(tx *gorm.DB, provider model.IdentityProvider, profile identity.Profile, locale model.Locale) (Result, error) {
	user, err := findOrLinkUser(tx, provider, profile, locale)
	if err != nil {
		return Result{}, err
	}
	token, err := s.Sessions.Create(tx, user.ID)
	return Result{Token: token, User: user}, err
}

// findOrLinkUser returns the user of a known identity. It links a new identity to the user with the
// same verified address, who is created if absent.
func findOrLinkUser(tx *gorm.DB, provider model.IdentityProvider, profile identity.Profile, locale model.Locale) (model.User, error) {
	var user model.User
	err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).
		Take(&user, "id = (SELECT user_id FROM identities WHERE provider = ? AND subject = ?)", provider, profile.Subject).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return user, err
	}

	if !profile.IsEmailVerified {
		return model.User{}, apperror.Invalid("email_not_verified", "%s has not verified the email address", provider)
	}
	user, err = account.FindOrCreateUser(tx, account.Registration{Email: profile.Email, DisplayName: profile.DisplayName, Locale: locale})
	if err != nil {
		return model.User{}, err
	}
	link := model.Identity{Provider: provider, Subject: profile.Subject, UserID: user.ID}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&link).Error; err != nil {
		return model.User{}, fmt.Errorf("link %s identity: %w", provider, err)
	}
	return user, nil
}
