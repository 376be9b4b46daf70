package reward

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"perambo.app/server/internal/ledger"
)

// refundBatchSize bounds how long one transaction holds up the players that it locks.
const refundBatchSize = 200

const hasOverdueRedemption = `id IN (
	SELECT membership_id FROM redemptions WHERE status = 'pending' AND expires_at <= ? LIMIT ?)`

// RefundExpired repays every pending redemption past its expiry and returns its unit to stock.
func (s *Service) RefundExpired(ctx context.Context) error {
	for {
		var refunds []ledger.Refund
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			now := s.clock.Now()
			memberships, err := ledger.LockMemberships(tx, hasOverdueRedemption, now, refundBatchSize)
			if err != nil || len(memberships) == 0 {
				return err
			}
			refunds, err = ledger.RefundOverdue(tx, memberships, now)
			return err
		})
		if err != nil {
			return fmt.Errorf("refund expired redemptions: %w", err)
		}
		if len(refunds) == 0 {
			return nil
		}
		s.PublishRefunds(refunds)
	}
}
