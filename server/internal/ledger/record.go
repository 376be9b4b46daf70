package ledger

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/model"
)

// changeBalance opens every statement of this file. The later steps select from it, so the
// membership is locked first and nothing is written for a blocked or deleted player.
const changeBalance = `
	WITH membership AS (
		UPDATE memberships SET coin_balance = coin_balance + @delta
		WHERE id = @membershipID AND user_id IS NOT NULL AND blocked_at IS NULL
		RETURNING id, user_id, coin_balance
	), entry AS (
		INSERT INTO coin_entries (id, membership_id, delta, reason, ref_id, created_at)
		SELECT @entryID, id, @delta, @reason, @refID, @createdAt FROM membership WHERE @delta <> 0
	)`

const recordCompletion = changeBalance + `, completion AS (
		INSERT INTO completions
			(id, user_id, drop_id, completed_at, lat, lng, accuracy_m, answers, coins_awarded, source)
		SELECT @refID, user_id, @dropID, @completedAt, @lat, @lng, @accuracyM, @answers, @delta, @source
		FROM membership
	)
	SELECT coin_balance FROM membership`

// The reward is updated last and the statement commits by itself, so the most contended row is
// never locked across a round trip.
const recordClaim = changeBalance + `, redemption AS (
		INSERT INTO redemptions
			(id, reward_id, membership_id, code, idempotency_key, status, title, cost, expires_at, created_at)
		SELECT @refID, @rewardID, id, @code, @idempotencyKey, 'pending', @title, @cost, @expiresAt, @createdAt
		FROM membership
		RETURNING reward_id
	), reward AS (
		UPDATE rewards SET claimed = claimed + 1 WHERE id = (SELECT reward_id FROM redemption)
	)
	SELECT coin_balance FROM membership`

const recordReferral = changeBalance + `, referral AS (
		INSERT INTO referrals (id, campaign_id, inviter_id, invitee_id, token, status, created_at, joined_at)
		SELECT @refID, @campaignID, user_id, @inviteeID, @token, 'joined', @createdAt, @createdAt
		FROM membership
	)
	SELECT coin_balance FROM membership`

// RecordCompletion stores the completion for the user of the membership, pays its coins and
// returns the new balance. It returns ErrConflict if that user has already completed the drop.
func RecordCompletion(db *gorm.DB, membershipID uuid.UUID, completion model.Completion) (int, error) {
	args := newEntryArgs(db, membershipID, completion.CoinsAwarded, model.ReasonDrop, completion.ID)
	args["dropID"] = completion.DropID
	args["completedAt"] = completion.CompletedAt
	args["lat"] = completion.Lat
	args["lng"] = completion.Lng
	args["accuracyM"] = completion.AccuracyM
	args["source"] = string(completion.Source)
	args["answers"] = nil
	if len(completion.Answers) > 0 {
		answers, err := json.Marshal(completion.Answers)
		if err != nil {
			return 0, fmt.Errorf("encode answers: %w", err)
		}
		args["answers"] = string(answers)
	}
	return writeBalance(db, recordCompletion, args)
}

// RecordClaim stores the redemption as pending, deducts its cost, takes one unit of stock and
// returns the new balance. It returns ErrConflict if the balance or the stock does not suffice, or
// if the code or the idempotency key is taken.
func RecordClaim(db *gorm.DB, redemption model.Redemption) (int, error) {
	args := newEntryArgs(db, redemption.MembershipID, -redemption.Cost, model.ReasonRedeem, redemption.ID)
	args["createdAt"] = redemption.CreatedAt
	args["rewardID"] = redemption.RewardID
	args["code"] = redemption.Code
	args["idempotencyKey"] = redemption.IdempotencyKey
	args["title"] = redemption.Title
	args["cost"] = redemption.Cost
	args["expiresAt"] = redemption.ExpiresAt
	return writeBalance(db, recordClaim, args)
}

// RecordReferral stores that inviteeID joined through the token of inviter, and pays inviter.
func RecordReferral(tx *gorm.DB, inviter model.Membership, inviteeID uuid.UUID) error {
	args := newEntryArgs(tx, inviter.ID, model.ReferralCoins, model.ReasonReferral, NewID())
	args["campaignID"] = inviter.CampaignID
	args["inviteeID"] = inviteeID
	args["token"] = inviter.ReferralToken
	_, err := writeBalance(tx, recordReferral, args)
	return err
}

// newEntryArgs returns the arguments of changeBalance. NowFunc of db is the injected clock.
func newEntryArgs(db *gorm.DB, membershipID uuid.UUID, delta int, reason model.CoinReason, refID uuid.UUID) map[string]any {
	return map[string]any{
		"entryID":      NewID(),
		"membershipID": membershipID,
		"delta":        delta,
		"reason":       string(reason),
		"refID":        refID,
		"createdAt":    db.NowFunc(),
	}
}
