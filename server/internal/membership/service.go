// Package membership joins players to campaigns, lists their progress, and blocks or erases them.
package membership

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pagination"
	"perambo.app/server/internal/realtime"
	"perambo.app/server/internal/referral"
	"perambo.app/server/internal/reward"
)

// Details is a membership with its campaign and progress.
type Details struct {
	model.Membership
	Campaign model.Campaign `gorm:"-"`
	// CompletedDropCount covers active drops only.
	CompletedDropCount int
	ReferralCount      int
}

// Both counts start from the rows of one user, so their cost is independent of the campaign's size.
const detailColumns = `memberships.*,
	(SELECT count(*) FROM completions WHERE completions.user_id = memberships.user_id AND (
		SELECT campaign_id = memberships.campaign_id AND deactivated_at IS NULL FROM drops WHERE drops.id = drop_id
	)) AS completed_drop_count,
	(SELECT count(*) FROM coin_entries WHERE membership_id = memberships.id AND reason = 'referral') AS referral_count`

var newestFirst = pagination.Order[Details]{
	TimeColumn: "joined_at",
	IDColumn:   "id",
	GetKey:     func(item Details) (time.Time, uuid.UUID) { return item.JoinedAt, item.ID },
}

// Service manages memberships.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	events    *realtime.Publisher
	demo      *demo.Service
	referrals *referral.Service
	rewards   *reward.Service
}

// NewService returns a Service.
func NewService(
	db *gorm.DB, clock clock.Clock, events *realtime.Publisher,
	demo *demo.Service, referrals *referral.Service, rewards *reward.Service,
) *Service {
	return &Service{db: db, clock: clock, events: events, demo: demo, referrals: referrals, rewards: rewards}
}

// List returns the memberships of caller, newest first.
func (s *Service) List(ctx context.Context, caller model.User, cursor *string) (pagination.Page[Details], error) {
	db := s.db.WithContext(ctx)
	page, err := pagination.FindPage(queryDetails(db).Where("user_id = ?", caller.ID), newestFirst, cursor)
	if err != nil || len(page.Items) == 0 {
		return page, err
	}

	campaignIDs := make([]uuid.UUID, len(page.Items))
	for index, item := range page.Items {
		campaignIDs[index] = item.CampaignID
	}
	var campaigns []model.Campaign
	if err := db.Find(&campaigns, "id IN ?", campaignIDs).Error; err != nil {
		return page, fmt.Errorf("list joined campaigns: %w", err)
	}
	campaignsByID := make(map[uuid.UUID]model.Campaign, len(campaigns))
	for _, joined := range campaigns {
		campaignsByID[joined.ID] = demo.TranslateCampaign(joined, caller.Locale)
	}
	for index, item := range page.Items {
		page.Items[index].Campaign = campaignsByID[item.CampaignID]
	}
	return page, nil
}

func queryDetails(db *gorm.DB) *gorm.DB {
	return db.Table("memberships").Select(detailColumns)
}
