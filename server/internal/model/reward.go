package model

import (
	"time"

	"github.com/google/uuid"
)

// Reward is a prize on offer. Claimed counts its pending and fulfilled redemptions.
// A PerPlayerLimit of zero means no limit.
type Reward struct {
	ID             uuid.UUID
	CampaignID     uuid.UUID
	Title          string
	ImageKey       string
	Cost           int
	Stock          int
	Claimed        int
	PerPlayerLimit int
	ExpiresAt      time.Time
	CreatedAt      time.Time
}

// RedemptionStatus is the state of a redemption.
type RedemptionStatus string

// The states of a redemption. An expired one has been refunded.
const (
	RedemptionPending   RedemptionStatus = "pending"
	RedemptionFulfilled RedemptionStatus = "fulfilled"
	RedemptionExpired   RedemptionStatus = "expired"
)

// Redemption is one claimed unit of a reward, with the reward's terms at the time of the claim.
type Redemption struct {
	ID             uuid.UUID
	RewardID       uuid.UUID
	MembershipID   uuid.UUID
	Code           string
	IdempotencyKey string
	Status         RedemptionStatus
	Title          string
	Cost           int
	ExpiresAt      time.Time
	CreatedAt      time.Time
	FulfilledAt    *time.Time
	FulfilledBy    *uuid.UUID
}

// StatusAt returns the status at the given time. A pending redemption reads as expired from its
// expiry on, also while its refund is still due.
func (r Redemption) StatusAt(now time.Time) RedemptionStatus {
	if r.Status == RedemptionPending && !now.Before(r.ExpiresAt) {
		return RedemptionExpired
	}
	return r.Status
}
