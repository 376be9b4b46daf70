package signin

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/identity"
	"perambo.app/server/internal/model"
)

const revocationBatchSize = 50

// appleGrant loses its UserID when the account is deleted, which queues it for revocation.
type appleGrant struct {
	ID                    uuid.UUID
	UserID                *uuid.UUID
	ClientID              string
	EncryptedRefreshToken []byte
}

// RevokeAppleGrants revokes the Apple tokens of deleted accounts. A token that fails stays for the next run.
func (s *Service) RevokeAppleGrants(ctx context.Context) error {
	// The random order keeps tokens that always fail from filling every batch.
	grants, err := gorm.G[appleGrant](s.DB).Where("user_id IS NULL").Order("random()").Limit(revocationBatchSize).Find(ctx)
	if err != nil {
		return fmt.Errorf("find Apple grants: %w", err)
	}
	var failures []error
	for _, grant := range grants {
		failures = append(failures, s.revokeAppleGrant(ctx, grant))
	}
	return errors.Join(failures...)
}

func (s *Service) revokeAppleGrant(ctx context.Context, grant appleGrant) error {
	if s.Providers.Apple == nil {
		return newNotConfiguredError(model.ProviderApple)
	}
	refreshToken, err := s.encryptionKey.Decrypt(grant.EncryptedRefreshToken)
	if err != nil {
		return fmt.Errorf("decrypt Apple grant %s, which needs the SECRET_KEY that stored it: %w", grant.ID, err)
	}
	if err := s.Providers.Apple.Revoke(ctx, identity.AppleGrant{ClientID: grant.ClientID, RefreshToken: refreshToken}); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Delete(&grant).Error
}

func (s *Service) saveAppleGrant(tx *gorm.DB, userID uuid.UUID, grant identity.AppleGrant) error {
	encrypted, err := s.encryptionKey.Encrypt(grant.RefreshToken)
	if err != nil {
		return fmt.Errorf("encrypt Apple grant: %w", err)
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "client_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"encrypted_refresh_token"}),
	}).Create(&appleGrant{ID: uuid.New(), UserID: &userID, ClientID: grant.ClientID, EncryptedRefreshToken: encrypted}).Error
}
