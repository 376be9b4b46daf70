package report

import (
	"cmp"
	"database/sql"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/model"
)

func (o *Overview) loadPlayers(tx *gorm.DB) error {
	const query = `
		SELECT
			(SELECT count(*) FROM memberships WHERE campaign_id = @id) AS player_count,
			(SELECT count(*) FROM referrals WHERE campaign_id = @id AND status = 'joined') AS invited_player_count,
			(SELECT count(DISTINCT membership_id) FROM player_flags
			 WHERE dismissed_at IS NULL AND (SELECT campaign_id FROM memberships WHERE id = membership_id AND user_id IS NOT NULL) = @id) AS flagged_player_count`
	return tx.Raw(query, sql.Named("id", o.Campaign.ID)).Scan(&o.PlayerTotals).Error
}

// loadCoins completes the totals from the records that cause coin entries, to which ledger.Verify
// holds the entries. Summing the entries themselves would join the two largest tables. It follows
// loadPlayers and loadCompletions.
func (o *Overview) loadCoins(tx *gorm.DB) error {
	const query = `
		SELECT coalesce(sum(redemptions.cost), 0), coalesce(sum(redemptions.cost) FILTER (WHERE status = 'expired'), 0)
		FROM redemptions JOIN rewards ON rewards.id = reward_id WHERE campaign_id = ?`
	coins := &o.Coins
	err := tx.Raw(query, o.Campaign.ID).Row().Scan(&coins.Spent, &coins.Refunded)
	coins.EarnedFromReferrals = o.InvitedPlayerCount * model.ReferralCoins
	coins.Balance = coins.EarnedFromDrops + coins.EarnedFromReferrals - coins.Spent + coins.Refunded
	return err
}

// loadCompletions reads the completions once, for the totals of both hours and drops.
func (o *Overview) loadCompletions(tx *gorm.DB) error {
	const query = `
		SELECT drop_id, hour, sum(count) AS count, sum(coins) AS coins
		FROM (
			SELECT drop_id, date_bin('1 hour', completed_at, @origin) AS hour, count(*), sum(coins_awarded) AS coins
			FROM completions JOIN drops ON drops.id = drop_id
			WHERE campaign_id = @id
			GROUP BY 1, 2
		) AS counts
		GROUP BY GROUPING SETS (drop_id, hour)`
	// Local midnight aligns the hours also in zones such as India's, which is 5:30 from UTC.
	origin := localize.TruncateToDay(o.Campaign.StartsAt.In(localize.LoadLocation(o.Campaign.TimeZone)))
	var totals []struct {
		DropID uuid.UUID
		Hour   *time.Time
		Count  int
		Coins  int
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
		o.Coins.EarnedFromDrops += total.Coins
	}
	slices.SortFunc(o.CompletionsByHour, func(first, second HourCount) int { return first.Hour.Compare(second.Hour) })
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
		SELECT rewards.id AS reward_id, rewards.title, stock, claimed AS claim_count, count(redemptions.id) AS fulfilment_count
		FROM rewards LEFT JOIN redemptions ON reward_id = rewards.id AND status = 'fulfilled'
		WHERE campaign_id = ? GROUP BY rewards.id ORDER BY claimed DESC, rewards.title, rewards.id`
	if err := tx.Raw(query, o.Campaign.ID).Scan(&o.Rewards).Error; err != nil {
		return err
	}
	for _, reward := range o.Rewards {
		o.ClaimCount += reward.ClaimCount
		o.FulfilmentCount += reward.FulfilmentCount
	}
	return nil
}
