package membership

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

// anonymizeStatements remove a user from play data. Coins and counts stay, so the ledger is whole.
var anonymizeStatements = []string{
	"UPDATE completions SET user_id = NULL, lat = NULL, lng = NULL, accuracy_m = NULL, answers = NULL WHERE user_id = ?",
	"DELETE FROM referrals WHERE inviter_id = ? AND status = 'sent'",
	"UPDATE memberships SET user_id = NULL, referral_token = NULL WHERE user_id = ?",
}

// Block stops a player from completing, claiming and earning referrals in a campaign that caller
// manages. Their pending redemptions are refunded and return to stock. A repeat changes nothing.
func (s *Service) Block(ctx context.Context, caller model.User, membershipID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	blocked, err := database.Take[model.Membership](db.Where("id = ?", membershipID), apperror.NotFound("not_found", "membership not found"))
	if err != nil {
		return err
	}
	if _, err := campaign.FindManaged(db, caller, blocked.CampaignID); err != nil {
		return err
	}

	var refunds []ledger.Refund
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		now := s.clock.Now()
		// This statement also takes the lock that the refund requires.
		if err := tx.Exec("UPDATE memberships SET blocked_at = coalesce(blocked_at, ?) WHERE id = ?", now, membershipID).Error; err != nil {
			return fmt.Errorf("block membership: %w", err)
		}
		refunds, err = ledger.RefundPending(tx, []model.Membership{blocked}, now)
		return err
	})
	if err != nil {
		return err
	}
	s.rewards.PublishRefunds(refunds)
	if blocked.UserID != nil {
		s.events.PublishToUser(*blocked.UserID, realtime.Event{Type: realtime.EventBalance, CampaignID: blocked.CampaignID})
	}
	return nil
}

// EraseUser is the part of account deletion that concerns campaigns and play. It passes the user's
// campaigns to the built-in admin, returns their pending prizes to stock and anonymizes the rest.
//
// To keep the lock order, call it first in the transaction tx and delete the user row last. Call
// publishEvents after the commit.
func (s *Service) EraseUser(tx *gorm.DB, userID uuid.UUID) (publishEvents func(), err error) {
	if err := account.LockForDeletion(tx, userID); err != nil {
		return nil, err
	}
	if err := campaign.TransferToBuiltInAdmin(tx, userID); err != nil {
		return nil, err
	}
	// Deleting the user row clears referred_by, so the memberships of invitees are locked too.
	memberships, err := ledger.LockMemberships(tx, "user_id = ? OR referred_by = ?", userID, userID)
	if err != nil {
		return nil, err
	}
	ownMemberships := slices.DeleteFunc(memberships, func(membership model.Membership) bool {
		return membership.UserID == nil || *membership.UserID != userID
	})

	now := s.clock.Now()
	if err := demo.AnonymizeDrops(tx, userID, now); err != nil {
		return nil, err
	}
	for _, statement := range anonymizeStatements {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return nil, fmt.Errorf("anonymize play data: %w", err)
		}
	}
	refunds, err := ledger.RefundPending(tx, ownMemberships, now)
	if err != nil {
		return nil, err
	}
	return func() { s.rewards.PublishRefunds(refunds) }, nil
}
