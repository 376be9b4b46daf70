package model

import (
	"time"

	"github.com/google/uuid"
)

// StaffMember may fulfil the redemptions of one campaign.
type StaffMember struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	CampaignID uuid.UUID `gorm:"primaryKey"`
	CreatedAt  time.Time
}

// StaffInvitation admits one person to the staff of a campaign.
type StaffInvitation struct {
	ID         uuid.UUID
	CampaignID uuid.UUID
	TokenHash  []byte
	AcceptedBy *uuid.UUID
	CreatedAt  time.Time
	ExpiresAt  time.Time
}

// PlayerFlagKind is the pattern that raised a flag.
type PlayerFlagKind string

// The patterns that raise a flag.
const (
	FlagImpossibleTravel PlayerFlagKind = "impossible_travel"
	FlagReferralBurst    PlayerFlagKind = "referral_burst"
)

// PlayerFlag marks a membership for review by the organizer. It blocks nothing by itself.
type PlayerFlag struct {
	ID               uuid.UUID
	MembershipID     uuid.UUID
	Kind             PlayerFlagKind
	DistanceM        *float64
	DurationS        *float64
	IdleInviteeCount *int
	CreatedAt        time.Time
	DismissedAt      *time.Time
}
