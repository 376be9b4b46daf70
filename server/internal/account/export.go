package account

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/ratelimit"
)

var exportLimit = ratelimit.Limit{Name: "data exports", MaxCount: 10, Window: time.Hour}

// exportQueries select each kind of record about @user. They leave out secrets and other people's identities.
var exportQueries = map[string]string{
	"account": `
		SELECT id, email, display_name AS "displayName", locale, theme, role,
			notify_friend_joined AS "notifyFriendJoined", notify_prize_updates AS "notifyPrizeUpdates",
			notify_reminders AS "notifyReminders", created_at AS "createdAt"
		FROM users WHERE id = @user`,
	"identities": `
		SELECT provider, subject, created_at AS "createdAt" FROM identities WHERE user_id = @user`,
	"sessions": `
		SELECT created_at AS "createdAt", expires_at AS "expiresAt" FROM sessions WHERE user_id = @user`,
	"organizerApplications": `
		SELECT organization_name AS "organizationName", organizer_type AS "organizerType", status,
			created_at AS "createdAt", decided_at AS "decidedAt"
		FROM organizer_applications WHERE user_id = @user`,
	"memberships": `
		SELECT c.name AS campaign, m.joined_at AS "joinedAt", m.coin_balance AS "coinBalance",
			m.referral_token AS "referralToken", m.referred_by IS NOT NULL AS "wasInvited", m.blocked_at AS "blockedAt"
		FROM memberships m JOIN campaigns c ON c.id = m.campaign_id
		WHERE m.user_id = @user ORDER BY m.joined_at`,
	"completions": `
		SELECT c.name AS campaign, d.title AS "drop", x.completed_at AS "completedAt", x.lat, x.lng,
			x.accuracy_m AS "accuracyM", x.answers, x.coins_awarded AS "coinsAwarded", x.source
		FROM completions x JOIN drops d ON d.id = x.drop_id JOIN campaigns c ON c.id = d.campaign_id
		WHERE x.user_id = @user ORDER BY x.completed_at`,
	"demoDrops": `
		SELECT title, lat, lng FROM drops WHERE assigned_user_id = @user`,
	"coinEntries": `
		SELECT c.name AS campaign, e.delta, e.reason, e.created_at AS "createdAt"
		FROM coin_entries e JOIN memberships m ON m.id = e.membership_id JOIN campaigns c ON c.id = m.campaign_id
		WHERE m.user_id = @user ORDER BY e.created_at`,
	"redemptions": `
		SELECT c.name AS campaign, r.title, r.code, r.status, r.cost, r.created_at AS "createdAt",
			r.expires_at AS "expiresAt", r.fulfilled_at AS "fulfilledAt"
		FROM redemptions r JOIN memberships m ON m.id = r.membership_id JOIN campaigns c ON c.id = m.campaign_id
		WHERE m.user_id = @user ORDER BY r.created_at`,
	"referrals": `
		SELECT c.name AS campaign, r.status, r.created_at AS "createdAt", r.joined_at AS "joinedAt"
		FROM referrals r JOIN campaigns c ON c.id = r.campaign_id
		WHERE r.inviter_id = @user ORDER BY r.created_at`,
	"flags": `
		SELECT c.name AS campaign, f.kind, f.created_at AS "createdAt", f.dismissed_at AS "dismissedAt"
		FROM player_flags f JOIN memberships m ON m.id = f.membership_id JOIN campaigns c ON c.id = m.campaign_id
		WHERE m.user_id = @user`,
	"uploads": `
		SELECT @mediaURL || key AS url, purpose, byte_count AS "byteCount", created_at AS "createdAt"
		FROM media WHERE owner_id = @user ORDER BY created_at`,
	"staffCampaigns": `
		SELECT c.name AS campaign, s.created_at AS "createdAt"
		FROM staff_members s JOIN campaigns c ON c.id = s.campaign_id WHERE s.user_id = @user`,
	"ownedCampaigns": `
		SELECT name, slug, created_at AS "createdAt" FROM campaigns WHERE owner_id = @user ORDER BY created_at`,
}

// Export returns everything stored about a user, as one JSON array per kind of record.
func (s *Service) Export(ctx context.Context, userID uuid.UUID) (map[string]json.RawMessage, error) {
	if err := s.limiter.Consume(ctx, exportLimit, userID.String()); err != nil {
		return nil, err
	}
	arguments := map[string]any{"user": userID, "mediaURL": s.publicURL + "/media/"}
	sections := map[string]json.RawMessage{}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for name, query := range exportQueries {
			var records string
			err := tx.Raw("SELECT coalesce(json_agg(record), '[]') FROM ("+query+") record", arguments).Scan(&records).Error
			if err != nil {
				return fmt.Errorf("export %s: %w", name, err)
			}
			sections[name] = json.RawMessage(records)
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return sections, err
}
