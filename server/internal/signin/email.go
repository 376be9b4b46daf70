package signin

import (
	"cmp"
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/identity"
	"perambo.app/server/internal/link"
	"perambo.app/server/internal/mail"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/ratelimit"
	"perambo.app/server/internal/shortcode"
)

const (
	challengeLifetime = 15 * time.Minute
	maxWrongCodeCount = 5
)

var (
	mailLimit = ratelimit.Limit{Name: "sign-in mails to one address", MaxCount: 5, Window: challengeLifetime}
	codeLimit = ratelimit.Limit{Name: "sign-in codes for one address", MaxCount: 15, Window: challengeLifetime}

	errExpired     = apperror.Invalid("sign_in_expired", "the sign-in challenge is used, expired or invalidated")
	errInvalidCode = apperror.Invalid("invalid_sign_in_code", "the code matches no sign-in challenge of the address")
)

// signInChallenge is one sent mail. Resending keeps the earlier ones valid, as mail can arrive out of order.
type signInChallenge struct {
	TokenHash      []byte
	CodeHash       []byte
	Email          string
	Locale         model.Locale
	WrongCodeCount int
	ExpiresAt      time.Time
}

// SendChallenge mails a link and a code. It does not look for an account, so it cannot reveal one.
// It returns mail_unavailable if the SMTP server fails.
func (s *Service) SendChallenge(ctx context.Context, clientIP, email string, locale model.Locale) error {
	email, err := s.admitAddress(ctx, clientIP, email, mailLimit)
	if err != nil {
		return err
	}
	token, code := rand.Text(), shortcode.Generate()
	challenge := signInChallenge{
		TokenHash: s.hashKey.Hash(token),
		CodeHash:  s.hashKey.Hash(code),
		Email:     email,
		Locale:    cmp.Or(locale, model.LocaleEnglish),
		ExpiresAt: s.Clock.Now().Add(challengeLifetime),
	}
	if err := gorm.G[signInChallenge](s.DB).Create(ctx, &challenge); err != nil {
		return fmt.Errorf("create sign-in challenge: %w", err)
	}
	message, err := mail.RenderSignIn(mail.SignIn{
		To: email, Locale: challenge.Locale, Link: link.BuildSignInURL(s.PublicURL, token), Code: code, Lifetime: challengeLifetime,
	})
	if err != nil {
		return err
	}
	if err := s.Mail.Send(ctx, message); err != nil {
		// Retrying during an outage must not use up the address's limit.
		refundError := s.Limiter.Refund(ctx, mailLimit, email)
		return apperror.Unavailable(errors.Join(err, refundError), "mail_unavailable", "the SMTP server did not accept the message")
	}
	return nil
}

// VerifyLink signs in with the token of a mailed link. It returns sign_in_expired for any bad token.
func (s *Service) VerifyLink(ctx context.Context, token string) (Result, error) {
	challenge, err := database.Take[signInChallenge](s.selectUsableChallenges(ctx).Where("token_hash = ?", s.hashKey.Hash(token)), errExpired)
	if err != nil {
		return Result{}, err
	}
	return s.consumeChallenge(ctx, challenge)
}

// VerifyCode signs in with a typed code. It returns invalid_sign_in_code for a wrong code, and
// sign_in_expired if the address has no usable challenge.
func (s *Service) VerifyCode(ctx context.Context, clientIP, email, typedCode string) (Result, error) {
	email, err := s.admitAddress(ctx, clientIP, email, codeLimit)
	if err != nil {
		return Result{}, err
	}
	// Counting and comparing in one statement keeps simultaneous guesses within maxWrongCodeCount.
	code, _ := shortcode.Normalize(typedCode)
	codeHash := s.hashKey.Hash(code)
	var challenges []signInChallenge
	err = s.selectUsableChallenges(ctx).Model(&challenges).Clauses(clause.Returning{}).Where("email = ?", email).
		Update("wrong_code_count", gorm.Expr("wrong_code_count + (code_hash <> ?)::int", codeHash)).Error
	if err != nil {
		return Result{}, fmt.Errorf("check sign-in code: %w", err)
	}
	if len(challenges) == 0 {
		return Result{}, errExpired
	}
	for _, challenge := range challenges {
		if hmac.Equal(challenge.CodeHash, codeHash) {
			return s.consumeChallenge(ctx, challenge)
		}
	}
	return Result{}, errInvalidCode
}

// EraseChallenges deletes every challenge of an address within tx, for account deletion.
func EraseChallenges(tx *gorm.DB, email string) error {
	return tx.Delete(&signInChallenge{}, "email = ?", email).Error
}

// admitAddress normalizes email and counts the request against the limits of the IP and of the address.
func (s *Service) admitAddress(ctx context.Context, clientIP, email string, addressLimit ratelimit.Limit) (string, error) {
	email, err := account.NormalizeEmail(email)
	if err != nil {
		return "", err
	}
	if err := s.Limiter.Consume(ctx, clientIPLimit, clientIP); err != nil {
		return "", err
	}
	return email, s.Limiter.Consume(ctx, addressLimit, email)
}

func (s *Service) selectUsableChallenges(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Where("expires_at > ? AND wrong_code_count < ?", s.Clock.Now(), maxWrongCodeCount)
}

// consumeChallenge deletes all challenges of the address and starts a session, unless a
// simultaneous request deleted this challenge first.
func (s *Service) consumeChallenge(ctx context.Context, challenge signInChallenge) (Result, error) {
	var result Result
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// The user is locked before the challenges, in the same order as account deletion.
		profile := identity.Profile{Subject: challenge.Email, Email: challenge.Email, IsEmailVerified: true}
		if result, err = s.startSession(tx, model.ProviderEmail, profile, challenge.Locale); err != nil {
			return err
		}
		var deleted []signInChallenge
		if err := tx.Clauses(clause.Returning{}).Delete(&deleted, "email = ?", challenge.Email).Error; err != nil {
			return fmt.Errorf("delete sign-in challenges: %w", err)
		}
		if !slices.ContainsFunc(deleted, func(other signInChallenge) bool { return hmac.Equal(other.TokenHash, challenge.TokenHash) }) {
			return errExpired
		}
		return nil
	})
	return result, err
}
