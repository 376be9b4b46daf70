package reward

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/database/batch"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/shortcode"
)

// ClaimResult is the redemption of a claim and the current balance.
type ClaimResult struct {
	Ticket      Ticket
	CoinBalance int
}

// Claim spends the coins of caller on one unit of a reward. A repeated idempotencyKey is
// already_claimed with the original ClaimResult, whatever has changed since, so that a lost response
// never reads as a failure.
func (s *Service) Claim(ctx context.Context, caller model.User, rewardID uuid.UUID, idempotencyKey string) (ClaimResult, error) {
	return ledger.RetryOnConflict(func() (ClaimResult, error) { return s.attemptClaim(ctx, caller, rewardID, idempotencyKey) })
}

func (s *Service) attemptClaim(ctx context.Context, caller model.User, rewardID uuid.UUID, idempotencyKey string) (ClaimResult, error) {
	state, err := s.findClaimState(ctx, claimKey{UserID: caller.ID, RewardID: rewardID, IdempotencyKey: idempotencyKey})
	if err != nil {
		return ClaimResult{}, err
	}
	if state.EarlierRedemptionID != nil {
		return ClaimResult{}, describeRepeatedClaim(s.db.WithContext(ctx), state)
	}
	now := s.clock.Now()
	if err := checkClaim(state, now); err != nil {
		return ClaimResult{}, err
	}

	redemption := model.Redemption{
		ID:             ledger.NewID(),
		RewardID:       rewardID,
		MembershipID:   *state.MembershipID,
		Code:           shortcode.Generate(),
		IdempotencyKey: idempotencyKey,
		Status:         model.RedemptionPending,
		Title:          state.Reward.Title,
		Cost:           state.Reward.Cost,
		ExpiresAt:      state.Reward.ExpiresAt,
		CreatedAt:      now,
	}
	balance, err := s.recordClaim(ctx, redemption, state.Reward.PerPlayerLimit)
	if err != nil {
		return ClaimResult{}, err
	}
	s.publishRedemptionChange(&caller.ID, state.Reward.CampaignID, redemption.ID, "")
	s.publishCoinsAndStock(&caller.ID, state.Reward.CampaignID)
	return ClaimResult{CoinBalance: balance, Ticket: Ticket{
		Redemption:         redemption,
		CampaignID:         state.Reward.CampaignID,
		CampaignName:       state.Campaign.Name,
		TimeZone:           state.Campaign.TimeZone,
		PickupInstructions: state.Campaign.PickupInstructions,
		ImageKey:           state.Reward.ImageKey,
	}}, nil
}

func checkClaim(state claimState, now time.Time) error {
	reward := state.Reward
	switch {
	case state.MembershipID == nil:
		return campaign.ErrNotMember
	case state.IsBlocked:
		return campaign.ErrPlayerBlocked
	case state.Campaign.IsDemo:
		return apperror.Invalid("reward_symbolic", "rewards of the demo cannot be claimed")
	case !now.Before(state.Campaign.PrizesCloseAt()):
		return apperror.Invalid("prizes_closed", "prizes closed at %s", state.Campaign.PrizesCloseAt().Format(time.RFC3339))
	case !now.Before(reward.ExpiresAt):
		return apperror.Invalid("reward_expired", "the reward expired at %s", reward.ExpiresAt.Format(time.RFC3339))
	case reward.Claimed >= reward.Stock:
		return apperror.Invalid("out_of_stock", "all %d units are claimed", reward.Stock)
	case reward.PerPlayerLimit > 0 && state.HeldCount >= reward.PerPlayerLimit:
		return apperror.Invalid("player_limit_reached", "the caller holds %d units, and perPlayerLimit is %d", state.HeldCount, reward.PerPlayerLimit)
	case state.CoinBalance < reward.Cost:
		return apperror.Invalid("insufficient_coins", "coinBalance %d is below cost %d", state.CoinBalance, reward.Cost)
	}
	return nil
}

// recordClaim writes the claim. Constraints guard the balance and the stock, but no constraint can
// guard perPlayerLimit, so that case counts again under the lock of the membership.
func (s *Service) recordClaim(ctx context.Context, redemption model.Redemption, perPlayerLimit int) (balance int, err error) {
	if perPlayerLimit == 0 {
		return s.ledger.RecordClaim(ctx, redemption)
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := ledger.LockMemberships(tx, "id = ?", redemption.MembershipID); err != nil {
			return err
		}
		var heldCount int64
		err := tx.Model(&model.Redemption{}).
			Where("membership_id = ? AND reward_id = ? AND status <> 'expired'", redemption.MembershipID, redemption.RewardID).
			Count(&heldCount).Error
		if err != nil {
			return fmt.Errorf("count redemptions: %w", err)
		}
		if int(heldCount) >= perPlayerLimit {
			return ledger.ErrConflict
		}
		balance, err = ledger.RecordLockedClaim(tx, redemption)
		return err
	})
	return balance, err
}

func describeRepeatedClaim(db *gorm.DB, state claimState) error {
	var original Ticket
	if err := queryTickets(db).Take(&original, "redemptions.id = ?", state.EarlierRedemptionID).Error; err != nil {
		return fmt.Errorf("find original redemption: %w", err)
	}
	if original.RewardID != state.Reward.ID {
		return apperror.Invalid("idempotency_key_reused", "the Idempotency-Key belongs to a claim of reward %s", original.RewardID)
	}
	return apperror.Duplicate("already_claimed", "the Idempotency-Key belongs to redemption %s", original.ID).
		WithResult(ClaimResult{Ticket: original, CoinBalance: state.CoinBalance})
}

// claimState is all that decides a claim. Campaign holds only the columns of claimStateQuery.
type claimState struct {
	Reward   model.Reward   `gorm:"embedded"`
	Campaign model.Campaign `gorm:"embedded;embeddedPrefix:c_"`
	// MembershipID is nil if the caller has not joined.
	MembershipID *uuid.UUID
	IsBlocked    bool
	CoinBalance  int
	// HeldCount counts the caller's pending and fulfilled redemptions of the reward.
	HeldCount int
	// EarlierRedemptionID is nil unless the caller has used the idempotency key.
	EarlierRedemptionID *uuid.UUID
}

type claimKey struct {
	UserID         uuid.UUID `json:"user_id"`
	RewardID       uuid.UUID `json:"reward_id"`
	IdempotencyKey string    `json:"idempotency_key"`
}

var claimStateQuery = batch.NewQuery[claimKey, claimState]("user_id uuid, reward_id uuid, idempotency_key text", `
	SELECT ordinality, r.*, c.name AS c_name, c.time_zone AS c_time_zone, c.pickup_instructions AS c_pickup_instructions,
		c.is_demo AS c_is_demo, c.ends_at AS c_ends_at, c.ended_at AS c_ended_at,
		m.id AS membership_id, m.blocked_at IS NOT NULL AS is_blocked, m.coin_balance,
		(SELECT count(*) FILTER (WHERE reward_id = r.id AND status <> 'expired')
			FROM redemptions WHERE membership_id = m.id) AS held_count,
		(SELECT id FROM redemptions WHERE membership_id = m.id AND idempotency_key = input.idempotency_key) AS earlier_redemption_id
	FROM input
	JOIN rewards r ON r.id = input.reward_id
	JOIN campaigns c ON c.id = r.campaign_id AND c.published_at IS NOT NULL
	LEFT JOIN memberships m ON m.user_id = input.user_id AND m.campaign_id = r.campaign_id`)

func (s *Service) findClaimState(ctx context.Context, key claimKey) (claimState, error) {
	found, err := s.claimStates.Run(ctx, key)
	if err != nil {
		return claimState{}, fmt.Errorf("read claim state: %w", err)
	}
	if found == nil {
		return claimState{}, errRewardNotFound
	}
	return *found, nil
}
