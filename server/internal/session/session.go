// Package session issues and checks session tokens. A token is a JWT that holds only the ID of a
// session row, so expiry, revocation and the user's role all come from the database.
package session

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database/batch"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
	"perambo.app/server/internal/secret"
)

const (
	lifetime = 30 * 24 * time.Hour
	// renewalInterval keeps writes out of almost every authenticated request.
	renewalInterval = 24 * time.Hour
)

// Caller is the authenticated user of a request.
type Caller struct {
	SessionID uuid.UUID
	User      model.User
}

type sessionKey struct {
	SessionID uuid.UUID `json:"session_id"`
}

type sessionRow struct {
	model.User
	ExpiresAt time.Time
}

var sessionQuery = batch.NewQuery[sessionKey, sessionRow]("session_id uuid", `
	SELECT ordinality, users.*, sessions.expires_at
	FROM input JOIN sessions ON sessions.id = session_id JOIN users ON users.id = sessions.user_id`)

// Service manages sessions.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	publisher  *realtime.Publisher
	signingKey []byte
	parser     *jwt.Parser
	rows       *batch.Runner[sessionKey, sessionRow]
}

// NewService returns a Service that signs tokens with a key derived from secretKey.
func NewService(db *gorm.DB, clock clock.Clock, publisher *realtime.Publisher, secretKey string) *Service {
	return &Service{
		db:         db,
		clock:      clock,
		publisher:  publisher,
		signingKey: secret.DeriveKey(secretKey, "session"),
		parser:     jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()})),
		rows:       batch.NewRunner(db, sessionQuery),
	}
}

// Create starts a session for userID within tx, and returns its token.
func (s *Service) Create(tx *gorm.DB, userID uuid.UUID) (string, error) {
	now := s.clock.Now()
	session := model.Session{ID: uuid.New(), UserID: userID, CreatedAt: now, ExpiresAt: now.Add(lifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return s.SignToken(session.ID)
}

// SignToken returns the token of a session row.
func (s *Service) SignToken(sessionID uuid.UUID) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: sessionID.String()}).SignedString(s.signingKey)
}

// Authenticate returns the caller that token names and renews the session. It returns
// unauthenticated if the token is invalid, or the session has expired or been revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Caller{}, apperror.Unauthenticated("unauthenticated", "the session token is invalid")
	}

	row, err := s.rows.Run(ctx, sessionKey{SessionID: sessionID})
	if err != nil {
		return Caller{}, fmt.Errorf("find session: %w", err)
	}
	now := s.clock.Now()
	if row == nil || !row.ExpiresAt.After(now) {
		return Caller{}, apperror.Unauthenticated("unauthenticated", "the session has expired or been revoked")
	}

	if renewedExpiry := now.Add(lifetime); renewedExpiry.Sub(row.ExpiresAt) >= renewalInterval {
		if _, err := gorm.G[model.Session](s.db).Where("id = ?", sessionID).Update(ctx, "expires_at", renewedExpiry); err != nil {
			return Caller{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return Caller{SessionID: sessionID, User: row.User}, nil
}

// Revoke ends the caller's session and closes its sockets.
func (s *Service) Revoke(ctx context.Context, caller Caller) error {
	if _, err := gorm.G[model.Session](s.db).Where("id = ?", caller.SessionID).Delete(ctx); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.publisher.DisconnectSession(caller.User.ID, caller.SessionID)
	return nil
}

// PurgeExpired deletes the sessions that have expired.
func (s *Service) PurgeExpired(ctx context.Context) error {
	_, err := gorm.G[model.Session](s.db).Where("expires_at <= ?", s.clock.Now()).Delete(ctx)
	return err
}

func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.signingKey, nil }); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
