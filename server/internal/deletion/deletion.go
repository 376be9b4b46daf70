// Package deletion erases an account across all features.
package deletion

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"perambo.app/server/internal/membership"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
	"perambo.app/server/internal/signin"
)

// Service deletes accounts.
type Service struct {
	db          *gorm.DB
	publisher   *realtime.Publisher
	memberships *membership.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, publisher *realtime.Publisher, memberships *membership.Service) *Service {
	return &Service{db: db, publisher: publisher, memberships: memberships}
}

// DeleteUser erases the user's personal data in one transaction and revokes their sessions.
//
// Deleting the user row cascades to identities, sessions, the organizer application and staff
// roles. It leaves photos and Apple grants without an owner; jobs then remove them from the bucket
// and revoke them, and retry until that succeeds, so neither dependency can block a deletion.
func (s *Service) DeleteUser(ctx context.Context, user model.User) error {
	var publishEvents func()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if publishEvents, err = s.memberships.EraseUser(tx, user.ID); err != nil {
			return err
		}
		if err := tx.Delete(&user).Error; err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		return signin.EraseChallenges(tx, *user.Email)
	})
	if err != nil {
		return err
	}
	publishEvents()
	s.publisher.DisconnectUser(user.ID)
	return nil
}
