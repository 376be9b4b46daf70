// Package ratelimit counts actions in fixed windows. The counters are in PostgreSQL, so all
// instances share them, and their keys are hashed, so they hold no address.
package ratelimit

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/secret"
)

// Limit allows each subject MaxCount actions per Window, which starts at the first action.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limiter enforces limits. Call it outside transactions: it takes a pooled connection of its own.
type Limiter struct {
	db    *gorm.DB
	clock clock.Clock
	key   secret.Key
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, clock clock.Clock, secretKey string) *Limiter {
	return &Limiter{db: db, clock: clock, key: secret.DeriveKey(secretKey, "rate-limit")}
}

type counter struct {
	UseCount  int
	ExpiresAt time.Time
}

// Consume counts one action of subject, and returns rate_limited if it is past the limit.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string) error {
	now := l.clock.Now()
	var current counter
	// @key is not first in VALUES, because GORM expands a slice that follows a parenthesis into a list.
	err := l.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS old (use_count, expires_at, key_hash) VALUES (1, @expiry, @key)
		ON CONFLICT (key_hash) DO UPDATE SET
			use_count  = CASE WHEN old.expires_at > @now THEN old.use_count + 1 ELSE 1 END,
			expires_at = CASE WHEN old.expires_at > @now THEN old.expires_at ELSE @expiry END
		RETURNING use_count, expires_at`,
		sql.Named("key", l.hashKey(limit, subject)), sql.Named("now", now), sql.Named("expiry", now.Add(limit.Window)),
	).Scan(&current).Error
	if err != nil {
		return fmt.Errorf("count %s: %w", limit.Name, err)
	}
	if current.UseCount > limit.MaxCount {
		return apperror.RateLimited(current.ExpiresAt.Sub(now), "more than %d %s in %s", limit.MaxCount, limit.Name, limit.Window)
	}
	return nil
}

// Refund takes back one successful Consume. To limit only failures, consume before the attempt and
// refund on success: counting afterwards would let simultaneous attempts pass the limit.
func (l *Limiter) Refund(ctx context.Context, limit Limit, subject string) error {
	err := l.db.WithContext(ctx).
		Exec("UPDATE rate_limits SET use_count = use_count - 1 WHERE key_hash = ? AND use_count > 0", l.hashKey(limit, subject)).
		Error
	if err != nil {
		return fmt.Errorf("refund %s: %w", limit.Name, err)
	}
	return nil
}

// PurgeExpired deletes the counters whose window has passed.
func (l *Limiter) PurgeExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.clock.Now()).Error
}

func (l *Limiter) hashKey(limit Limit, subject string) []byte {
	return l.key.Hash(limit.Name + ":" + subject)
}
