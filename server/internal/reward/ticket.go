package reward

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pagination"
)

const ticketColumns = `redemptions.*, rewards.campaign_id, rewards.image_key,
	campaigns.name AS campaign_name, campaigns.time_zone, campaigns.pickup_instructions`

// Ticket is a redemption with what is shown beside its code.
type Ticket struct {
	model.Redemption
	CampaignID         uuid.UUID
	CampaignName       string
	TimeZone           string
	PickupInstructions string
	ImageKey           string
}

var ticketsNewestFirst = pagination.Order[Ticket]{
	TimeColumn: "redemptions.created_at",
	IDColumn:   "redemptions.id",
	GetKey:     func(item Ticket) (time.Time, uuid.UUID) { return item.CreatedAt, item.ID },
}

// ListTickets returns the redemptions of caller, newest first.
func (s *Service) ListTickets(ctx context.Context, caller model.User, cursor *string) (pagination.Page[Ticket], error) {
	query := queryTickets(s.db.WithContext(ctx)).Where("memberships.user_id = ?", caller.ID)
	return pagination.FindPage(query, ticketsNewestFirst, cursor)
}

func queryTickets(db *gorm.DB) *gorm.DB {
	return db.Table("redemptions").Select(ticketColumns).Joins(`
		JOIN memberships ON memberships.id = redemptions.membership_id
		JOIN rewards ON rewards.id = redemptions.reward_id
		JOIN campaigns ON campaigns.id = rewards.campaign_id`)
}
