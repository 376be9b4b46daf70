package referral

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/shortcode"
)

// RegisterJoin records that the mailbox of invitee joins a campaign, and returns the locked
// membership that the join pays. That is nil if the mailbox has joined before, or if typedToken is
// malformed, unknown, of another campaign or of a blocked player.
func (s *Service) RegisterJoin(tx *gorm.DB, campaignID uuid.UUID, invitee model.User, typedToken string) (*model.Membership, error) {
	var inviter *model.Membership
	if token, isWellFormed := shortcode.Normalize(typedToken); isWellFormed {
		memberships, err := ledger.LockMemberships(tx, "referral_token = ? AND campaign_id = ? AND blocked_at IS NULL", token, campaignID)
		if err != nil {
			return nil, err
		}
		if len(memberships) > 0 {
			inviter = &memberships[0]
		}
	}

	// Only the built-in admin has no address, and it cannot sign in.
	mailboxHash := s.mailboxKey.Hash(campaignID.String() + ":" + normalizeMailbox(*invitee.Email))
	result := tx.Exec(
		"INSERT INTO referral_hashes (campaign_id, mailbox_hash, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		campaignID, mailboxHash, s.clock.Now())
	if result.Error != nil {
		return nil, fmt.Errorf("record mailbox hash: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		inviter = nil
	}
	return inviter, nil
}

// PurgeHashes deletes the mailbox hashes of campaigns whose prizes have closed. The demo never
// closes, so each of its hashes is kept for the length of the prize period.
func (s *Service) PurgeHashes(ctx context.Context) error {
	err := s.db.WithContext(ctx).Exec(`
		DELETE FROM referral_hashes h USING campaigns c
		WHERE c.id = h.campaign_id AND CASE WHEN c.is_demo THEN h.created_at ELSE coalesce(c.ended_at, c.ends_at) END <= ?`,
		s.clock.Now().Add(-model.PrizePeriod)).Error
	if err != nil {
		return fmt.Errorf("purge mailbox hashes: %w", err)
	}
	return nil
}

// normalizeMailbox maps the aliases of a lower-case address to one form: it drops a +tag, and the
// dots that Gmail ignores.
func normalizeMailbox(email string) string {
	localPart, domain, _ := strings.Cut(email, "@")
	localPart, _, _ = strings.Cut(localPart, "+")
	if domain == "gmail.com" || domain == "googlemail.com" {
		return strings.ReplaceAll(localPart, ".", "") + "@gmail.com"
	}
	return localPart + "@" + domain
}
