package playerflag

import (
	"time"

	"gorm.io/gorm"

	"perambo.app/server/internal/model"
)

// A burst is minBurstSize invitees who join within burstWindow and complete no drop within
// idlePeriod of joining, or of the campaign's start if that is later.
const (
	minBurstSize = 5
	burstWindow  = time.Hour
	idlePeriod   = 2 * time.Hour
)

const selectBursts = `
	WITH inviters AS (
		SELECT DISTINCT campaign_id, inviter_id
		FROM campaigns JOIN referrals ON campaign_id = campaigns.id
		WHERE status = 'joined' AND NOT is_demo AND ends_at >= @since
		  AND greatest(joined_at, starts_at) BETWEEN @since AND @until
	), idle_invitees AS (
		SELECT campaign_id, inviter_id, joined_at, count(*) OVER (
			PARTITION BY campaign_id, inviter_id ORDER BY joined_at RANGE make_interval(secs => @windowS) PRECEDING
		) AS burst_size
		FROM inviters JOIN referrals USING (campaign_id, inviter_id)
		WHERE joined_at <= @until AND NOT EXISTS (
			SELECT FROM completions JOIN drops ON drops.id = drop_id
			WHERE user_id = invitee_id AND drops.campaign_id = inviters.campaign_id)
	)
	SELECT memberships.id AS membership_id, 'referral_burst' AS kind,
		max(burst_size) AS idle_invitee_count, max(idle_invitees.joined_at) AS created_at
	FROM idle_invitees JOIN memberships ON user_id = inviter_id AND memberships.campaign_id = idle_invitees.campaign_id
	WHERE burst_size >= @minBurstSize
	GROUP BY memberships.id`

// scanReferrals examines the inviters of those whose idlePeriod ended between since and now.
func scanReferrals(db *gorm.DB, since, now time.Time) error {
	var flags []model.PlayerFlag
	err := db.Raw(selectBursts, map[string]any{
		"since": since.Add(-idlePeriod), "until": now.Add(-idlePeriod), "windowS": burstWindow.Seconds(), "minBurstSize": minBurstSize,
	}).Scan(&flags).Error
	if err != nil {
		return err
	}
	return raiseFlags(db, flags)
}
