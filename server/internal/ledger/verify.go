package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/model"
)

const maxDiscrepancyCount = 1000

// One statement reads one snapshot, so the result is exact while the server keeps writing.
const findDiscrepancies = `
	WITH expected_entries AS (
		SELECT 'drop' AS reason, id AS ref_id, coins_awarded AS delta FROM completions
		UNION ALL SELECT 'referral', id, @referralCoins FROM referrals WHERE status = 'joined'
		UNION ALL SELECT 'redeem', id, -cost FROM redemptions
		UNION ALL SELECT 'refund', id, cost FROM redemptions WHERE status = 'expired'
	), actual_entries AS (
		SELECT reason, ref_id, sum(delta) AS delta FROM coin_entries GROUP BY reason, ref_id
	), comparisons AS (
		SELECT 'coin_balance of membership' AS subject, id, coalesce(total, 0) AS expected, coin_balance AS actual
		FROM memberships
		LEFT JOIN (SELECT membership_id AS id, sum(delta) AS total FROM coin_entries GROUP BY 1) AS entries USING (id)
		UNION ALL
		SELECT 'claimed of reward', id, coalesce(total, 0), claimed
		FROM rewards
		LEFT JOIN (SELECT reward_id AS id, count(*) AS total FROM redemptions WHERE status <> 'expired' GROUP BY 1) AS live USING (id)
		UNION ALL
		SELECT reason || ' entry with ref_id', ref_id, coalesce(expected_entries.delta, 0), coalesce(actual_entries.delta, 0)
		FROM expected_entries FULL JOIN actual_entries USING (reason, ref_id)
	)
	SELECT * FROM comparisons WHERE expected <> actual ORDER BY subject, id LIMIT @limit`

// Discrepancy is a stored number that differs from what the other tables imply.
type Discrepancy struct {
	Subject  string
	ID       uuid.UUID
	Expected int
	Actual   int
}

func (d Discrepancy) String() string {
	return fmt.Sprintf("%s %s: expected %d, actual %d", d.Subject, d.ID, d.Expected, d.Actual)
}

// Verify checks that every balance equals the sum of its entries, that the claimed count of every
// reward equals its pending and fulfilled redemptions, and that the entries match the completions,
// referrals and redemptions. It returns the first 1,000 discrepancies.
func Verify(ctx context.Context, db *gorm.DB) ([]Discrepancy, error) {
	var discrepancies []Discrepancy
	args := map[string]any{"referralCoins": model.ReferralCoins, "limit": maxDiscrepancyCount}
	if err := db.WithContext(ctx).Raw(findDiscrepancies, args).Scan(&discrepancies).Error; err != nil {
		return nil, fmt.Errorf("verify ledger: %w", err)
	}
	return discrepancies, nil
}
