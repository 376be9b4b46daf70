package model

import (
	"time"

	"github.com/google/uuid"
)

// PrizePeriod is how long rewards can be claimed after a campaign ends.
const PrizePeriod = 7 * 24 * time.Hour

// OrganizerType is the kind of organization behind a campaign.
type OrganizerType string

// The kinds of organization.
const (
	OrganizerBrand      OrganizerType = "brand"
	OrganizerFederation OrganizerType = "federation"
	OrganizerVenue      OrganizerType = "venue"
)

// CampaignStatus is derived from the clock and never stored.
type CampaignStatus string

// The states of a campaign. A published campaign is live also before it starts.
const (
	CampaignDraft CampaignStatus = "draft"
	CampaignLive  CampaignStatus = "live"
	CampaignEnded CampaignStatus = "ended"
)

// Campaign is a hunt within a circular area. TotalCoins sums the active drops, except moments.
type Campaign struct {
	ID                 uuid.UUID
	OwnerID            uuid.UUID
	Slug               string
	Name               string
	Description        string
	OrganizerName      string
	OrganizerType      OrganizerType
	CoverImageKey      *string
	PickupInstructions string
	RulesText          string
	TimeZone           string
	StartsAt           time.Time
	EndsAt             time.Time
	CenterLat          float64
	CenterLng          float64
	RadiusKm           float64
	AreaName           string
	IsDemo             bool
	ActiveDropCount    int
	TotalCoins         int
	DropsVersion       int
	PublishedAt        *time.Time
	EndedAt            *time.Time
	CreatedAt          time.Time
}

// EndTime returns when play stops: at EndedAt if the organizer ended the campaign, else at EndsAt.
func (c Campaign) EndTime() time.Time {
	if c.EndedAt != nil {
		return *c.EndedAt
	}
	return c.EndsAt
}

// PrizesCloseAt returns when claiming stops.
func (c Campaign) PrizesCloseAt() time.Time {
	return c.EndTime().Add(PrizePeriod)
}

// StatusAt returns the status at the given time.
func (c Campaign) StatusAt(now time.Time) CampaignStatus {
	switch {
	case c.PublishedAt == nil:
		return CampaignDraft
	case now.Before(c.EndTime()):
		return CampaignLive
	default:
		return CampaignEnded
	}
}

// IsManagedBy reports whether user may use the organizer routes on the campaign.
// An owner whose organizer role was revoked may not.
func (c Campaign) IsManagedBy(user User) bool {
	return user.Role == RoleAdmin || (user.Role == RoleOrganizer && user.ID == c.OwnerID)
}

// IsVisibleTo reports whether viewer, who is nil if anonymous, may know of the campaign.
func (c Campaign) IsVisibleTo(viewer *User) bool {
	return c.PublishedAt != nil || (viewer != nil && c.IsManagedBy(*viewer))
}
