package ledger

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/database/batch"
	"perambo.app/server/internal/model"
)

// entryInput is the input of changeBalance.
type entryInput struct {
	EntryID      uuid.UUID        `json:"entry_id"`
	MembershipID uuid.UUID        `json:"membership_id"`
	Delta        int              `json:"delta"`
	Reason       model.CoinReason `json:"reason"`
	RefID        uuid.UUID        `json:"ref_id"`
	CreatedAt    time.Time        `json:"created_at"`
}

const entryColumns = "entry_id uuid, membership_id uuid, delta integer, reason text, ref_id uuid, created_at timestamptz"

// changeBalance opens every statement of this file. The later steps select from "accepted", so the
// membership is locked first. It leaves out the input of a blocked or deleted player, an input whose
// membership another transaction has locked, and all but one input of the same membership.
const changeBalance = `, accepted AS (
		UPDATE memberships SET coin_balance = coin_balance + delta
		FROM input, LATERAL (SELECT id FROM memberships WHERE id = membership_id FOR NO KEY UPDATE SKIP LOCKED) AS locked
		WHERE memberships.id = locked.id AND user_id IS NOT NULL AND blocked_at IS NULL
		RETURNING input.*, user_id, coin_balance
	), entry AS (
		INSERT INTO coin_entries (id, membership_id, delta, reason, ref_id, created_at)
		SELECT entry_id, membership_id, delta, reason, ref_id, created_at FROM accepted WHERE delta <> 0
	)`

const selectBalances = " SELECT ordinality, coin_balance FROM accepted"

type balanceOutput struct {
	CoinBalance int
}

type completionInput struct {
	entryInput
	DropID      uuid.UUID              `json:"drop_id"`
	CompletedAt time.Time              `json:"completed_at"`
	Lat         *float64               `json:"lat"`
	Lng         *float64               `json:"lng"`
	AccuracyM   *float64               `json:"accuracy_m"`
	Answers     []model.Answer         `json:"answers,omitempty"`
	Source      model.CompletionSource `json:"source"`
}

var recordCompletions = batch.NewQuery[completionInput, balanceOutput](
	entryColumns+", drop_id uuid, completed_at timestamptz, lat float8, lng float8, accuracy_m float8, answers jsonb, source text",
	changeBalance+`, completion AS (
		INSERT INTO completions (id, user_id, drop_id, completed_at, lat, lng, accuracy_m, answers, coins_awarded, source)
		SELECT ref_id, user_id, drop_id, completed_at, lat, lng, accuracy_m, answers, delta, source FROM accepted
	)`+selectBalances)

type claimInput struct {
	entryInput
	RewardID       uuid.UUID `json:"reward_id"`
	Code           string    `json:"code"`
	IdempotencyKey string    `json:"idempotency_key"`
	Title          string    `json:"title"`
	ExpiresAt      time.Time `json:"expires_at"`
}

// The rewards are locked last and in lock order, once for all of their claims.
var recordClaims = batch.NewQuery[claimInput, balanceOutput](
	entryColumns+", reward_id uuid, code text, idempotency_key text, title text, expires_at timestamptz",
	changeBalance+`, redemption AS (
		INSERT INTO redemptions (id, reward_id, membership_id, code, idempotency_key, status, title, cost, expires_at, created_at)
		SELECT ref_id, reward_id, membership_id, code, idempotency_key, 'pending', title, -delta, expires_at, created_at FROM accepted
		RETURNING reward_id
	), reward AS (
		UPDATE rewards SET claimed = claimed + unit_count
		FROM (
			SELECT id, unit_count
			FROM rewards JOIN (SELECT reward_id AS id, count(*) AS unit_count FROM redemption GROUP BY 1) AS units USING (id)
			ORDER BY id FOR NO KEY UPDATE OF rewards
		) AS locked
		WHERE rewards.id = locked.id
	)`+selectBalances)

type referralInput struct {
	entryInput
	CampaignID uuid.UUID `json:"campaign_id"`
	InviteeID  uuid.UUID `json:"invitee_id"`
	Token      *string   `json:"token"`
}

var recordReferrals = batch.NewQuery[referralInput, balanceOutput](
	entryColumns+", campaign_id uuid, invitee_id uuid, token text",
	changeBalance+`, referral AS (
		INSERT INTO referrals (id, campaign_id, inviter_id, invitee_id, token, status, created_at, joined_at)
		SELECT ref_id, campaign_id, user_id, invitee_id, token, 'joined', created_at, created_at FROM accepted
	)`+selectBalances)

// RecordLockedClaim is Writer.RecordClaim within the transaction tx, which must have locked the membership.
func RecordLockedClaim(tx *gorm.DB, redemption model.Redemption) (int, error) {
	return writeLocked(tx, recordClaims, newClaimInput(redemption))
}

// RecordReferral stores that inviteeID joined through the token of inviter, and pays inviter. The
// transaction tx must have locked inviter.
func RecordReferral(tx *gorm.DB, inviter model.Membership, inviteeID uuid.UUID) error {
	_, err := writeLocked(tx, recordReferrals, referralInput{
		entryInput: newEntryInput(inviter.ID, model.ReferralCoins, model.ReasonReferral, NewID(), tx.NowFunc()),
		CampaignID: inviter.CampaignID,
		InviteeID:  inviteeID,
		Token:      inviter.ReferralToken,
	})
	return err
}

func newCompletionInput(membershipID uuid.UUID, completion model.Completion, now time.Time) completionInput {
	return completionInput{
		entryInput:  newEntryInput(membershipID, completion.CoinsAwarded, model.ReasonDrop, completion.ID, now),
		DropID:      completion.DropID,
		CompletedAt: completion.CompletedAt.UTC(), // PostgreSQL refuses offsets of 16 hours or more.
		Lat:         completion.Lat,
		Lng:         completion.Lng,
		AccuracyM:   completion.AccuracyM,
		Answers:     completion.Answers,
		Source:      completion.Source,
	}
}

func newClaimInput(redemption model.Redemption) claimInput {
	return claimInput{
		entryInput:     newEntryInput(redemption.MembershipID, -redemption.Cost, model.ReasonRedeem, redemption.ID, redemption.CreatedAt),
		RewardID:       redemption.RewardID,
		Code:           redemption.Code,
		IdempotencyKey: redemption.IdempotencyKey,
		Title:          redemption.Title,
		ExpiresAt:      redemption.ExpiresAt,
	}
}

func newEntryInput(membershipID uuid.UUID, delta int, reason model.CoinReason, refID uuid.UUID, createdAt time.Time) entryInput {
	return entryInput{EntryID: NewID(), MembershipID: membershipID, Delta: delta, Reason: reason, RefID: refID, CreatedAt: createdAt}
}
