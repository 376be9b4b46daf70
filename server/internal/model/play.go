package model

import (
	"time"

	"github.com/google/uuid"
)

// Membership is the participation of a user in a campaign. UserID is nil after account deletion.
// Only the ledger package changes CoinBalance.
type Membership struct {
	ID            uuid.UUID
	UserID        *uuid.UUID
	CampaignID    uuid.UUID
	ReferredBy    *uuid.UUID
	ReferralToken *string
	CoinBalance   int
	JoinedAt      time.Time
	BlockedAt     *time.Time
}

// CompletionSource tells whether a completion was sent at once or replayed from the phone's queue.
type CompletionSource string

// The sources of a completion.
const (
	SourceOnline CompletionSource = "online"
	SourceQueued CompletionSource = "queued"
)

// Answer holds OptionID for an image choice, and Value for a rating or slider.
type Answer struct {
	QuestionID uuid.UUID `json:"questionId"`
	OptionID   *string   `json:"optionId,omitempty"`
	Value      *int      `json:"value,omitempty"`
}

// Completion records that a user finished a drop. Account deletion clears the nullable fields.
type Completion struct {
	ID           uuid.UUID
	UserID       *uuid.UUID
	DropID       uuid.UUID
	CompletedAt  time.Time
	Lat          *float64
	Lng          *float64
	AccuracyM    *float64
	Answers      []Answer `gorm:"serializer:json"`
	CoinsAwarded int
	Source       CompletionSource
}

// CoinReason is the cause of a coin entry.
type CoinReason string

// The causes of a coin entry.
const (
	ReasonDrop     CoinReason = "drop"
	ReasonReferral CoinReason = "referral"
	ReasonRedeem   CoinReason = "redeem"
	ReasonRefund   CoinReason = "refund"
)

// CoinEntry is one line of the ledger. RefID names the completion, referral or redemption.
type CoinEntry struct {
	ID           uuid.UUID
	MembershipID uuid.UUID
	Delta        int
	Reason       CoinReason
	RefID        uuid.UUID
	CreatedAt    time.Time
}

// ReferralCoins is the payout for each invitee who joins.
const ReferralCoins = 50

// ReferralStatus tells a shared moment from an accepted invitation.
type ReferralStatus string

// The states of a referral.
const (
	ReferralSent   ReferralStatus = "sent"
	ReferralJoined ReferralStatus = "joined"
)

// Referral records a shared moment, or one invitee who joined.
type Referral struct {
	ID             uuid.UUID
	CampaignID     uuid.UUID
	InviterID      *uuid.UUID
	InviteeID      *uuid.UUID
	Token          string
	MomentPhotoKey *string
	Status         ReferralStatus
	CreatedAt      time.Time
	JoinedAt       *time.Time
}
