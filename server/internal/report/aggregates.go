package report

import (
	"cmp"
	"database/sql"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/localize"
)

func (o *Overview) loadPlayers(tx *gorm.DB) error {
	const query = `
		SELECT
			(SELECT count(*) FROM memberships WHERE campaign_id = @id) AS player_count,
			(SELECT count(*) FROM referrals WHERE campaign_id = @id AND status = 'joined') AS invited_player_count,
			(SELECT count(DISTINCT membership_id) FROM player_flags JOIN memberships ON memberships.id = membership_id
			 WHERE campaign_id = @id AND dismissed_at IS NULL AND user_id IS NOT NULL) AS flagged_player_count`
	return tx.Raw(query, sql.Named("id", o.Campaign.ID)).Scan(&o.PlayerTotals).Error
}

func (o *Overview) loadCoins(tx *gorm.DB) error {
	const query = `
		SELECT
			coalesce(sum(delta) FILTER (WHERE reason = 'drop'), 0) AS earned_from_drops,
			coalesce(sum(delta) FILTER (WHERE reason = 'referral'), 0) AS earned_from_referrals,
			coalesce(-sum(delta) FILTER (WHERE reason = 'redeem'), 0) AS spent,
			coalesce(sum(delta) FILTER (WHERE reason = 'refund'), 0) AS refunded,
			coalesce(sum(delta), 0) AS balance
		FROM coin_entries JOIN memberships ON memberships.id = membership_id
		WHERE campaign_id = ?`
	return tx.Raw(query, o.Campaign.ID).Scan(&o.Coins).Error
}

// loadCompletions reads the completions once, for the totals of both hours and drops.
func (o *Overview) loadCompletions(tx *gorm.DB) error {
	const query = `
		SELECT drop_id, hour, sum(count) AS count
		FROM (
			SELECT drop_id, date_bin('1 hour', completed_at, @origin) AS hour, count(*)
			FROM completions JOIN drops ON drops.id = drop_id
			WHERE campaign_id = @id
			GROUP BY 1, 2
		) AS counts
		GROUP BY GROUPING SETS (drop_id, hour)
		ORDER BY hour`
	// Local midnight aligns the hours also in zones such as India's, which is 5:30 from UTC.
	origin := localize.TruncateToDay(o.Campaign.StartsAt.In(localize.LoadLocation(o.Campaign.TimeZone)))
	var totals []struct {
		DropID uuid.UUID
		Hour   *time.Time
		Count  int
	}
	if err := tx.Raw(query, sql.Named("id", o.Campaign.ID), sql.Named("origin", origin)).Scan(&totals).Error; err != nil {
		return err
	}
	countsByDrop := map[uuid.UUID]int{}
	for _, total := range totals {
		if total.Hour == nil {
			countsByDrop[total.DropID] = total.Count
			continue
		}
		o.CompletionsByHour = append(o.CompletionsByHour, HourCount{Hour: *total.Hour, Count: total.Count})
		o.CompletionCount += total.Count
	}
	return o.loadDrops(tx, countsByDrop)
}

// loadDrops lists the most found drops first. It omits the demo's, which exist once per player,
// and a deleted drop unless it has paid a queued completion.
func (o *Overview) loadDrops(tx *gorm.DB, countsByDrop map[uuid.UUID]int) error {
	const query = `
		SELECT id AS drop_id, title, kind FROM drops
		WHERE campaign_id = ? AND assigned_user_id IS NULL
			AND (deleted_at IS NULL OR EXISTS (SELECT FROM completions WHERE drop_id = drops.id))
		ORDER BY title, id`
	if err := tx.Raw(query, o.Campaign.ID).Scan(&o.CompletionsByDrop).Error; err != nil {
		return err
	}
	for index, drop := range o.CompletionsByDrop {
		o.CompletionsByDrop[index].Count = countsByDrop[drop.DropID]
	}
	slices.SortStableFunc(o.CompletionsByDrop, func(first, second DropCount) int { return cmp.Compare(second.Count, first.Count) })
	return nil
}

func (o *Overview) loadRewards(tx *gorm.DB) error {
	const query = `
		SELECT id AS reward_id, title, stock, claimed AS claim_count,
			(SELECT count(*) FROM redemptions WHERE reward_id = rewards.id AND status = 'fulfilled') AS fulfilment_count
		FROM rewards WHERE campaign_id = ? ORDER BY claimed DESC, title, id`
	if err := tx.Raw(query, o.Campaign.ID).Scan(&o.Rewards).Error; err != nil {
		return err
	}
	for _, reward := range o.Rewards {
		o.ClaimCount += reward.ClaimCount
		o.FulfilmentCount += reward.FulfilmentCount
	}
	return nil
}
