// Package staff manages the people who hand over the prizes of a campaign.
package staff

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pagination"
	"perambo.app/server/internal/realtime"
	"perambo.app/server/internal/secret"
)

// MaxCountPerCampaign bounds the members and open invitations together.
const MaxCountPerCampaign = 100

// Member is a staff member as the organizer sees them.
type Member struct {
	UserID          uuid.UUID
	DisplayName     string
	Email           string
	FulfilmentCount int
	CreatedAt       time.Time
}

// Team is the staff of a campaign and its open invitations, oldest first.
type Team struct {
	Members     []Member
	Invitations []model.StaffInvitation
}

// Service manages staff.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	events   *realtime.Publisher
	tokenKey secret.Key
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events *realtime.Publisher, secretKey string) *Service {
	return &Service{db: db, clock: clock, events: events, tokenKey: secret.DeriveKey(secretKey, "staff-invitation")}
}

// GetTeam returns the team of a campaign that caller manages.
func (s *Service) GetTeam(ctx context.Context, caller model.User, campaignID uuid.UUID) (Team, error) {
	db := s.db.WithContext(ctx)
	if _, err := campaign.FindManaged(db, caller, campaignID); err != nil {
		return Team{}, err
	}
	var team Team
	err := db.Raw(`
		SELECT s.user_id, s.created_at, users.display_name, users.email, (
			SELECT count(*) FROM redemptions JOIN rewards ON rewards.id = reward_id
			WHERE fulfilled_by = s.user_id AND rewards.campaign_id = s.campaign_id
		) AS fulfilment_count
		FROM staff_members s JOIN users ON users.id = s.user_id
		WHERE s.campaign_id = ? ORDER BY s.created_at, s.user_id`, campaignID).Scan(&team.Members).Error
	if err != nil {
		return Team{}, fmt.Errorf("list staff: %w", err)
	}
	if err := s.queryOpenInvitations(db, campaignID).Order("id").Find(&team.Invitations).Error; err != nil {
		return Team{}, fmt.Errorf("list staff invitations: %w", err)
	}
	return team, nil
}

// ListCampaigns returns the campaigns that caller staffs and whose prizes have not closed, or that
// still have a code to hand over.
func (s *Service) ListCampaigns(ctx context.Context, caller model.User, cursor *string) (pagination.Page[model.Campaign], error) {
	now := s.clock.Now()
	query := s.db.WithContext(ctx).Model(&model.Campaign{}).
		Where("id IN (SELECT campaign_id FROM staff_members WHERE user_id = ?)", caller.ID).
		Where(`coalesce(ended_at, ends_at) > ? OR EXISTS (
			SELECT FROM redemptions JOIN rewards ON rewards.id = reward_id
			WHERE rewards.campaign_id = campaigns.id AND status = 'pending' AND redemptions.expires_at > ?)`,
			now.Add(-model.PrizePeriod), now)
	return pagination.FindPage(query, campaign.NewestFirst, cursor)
}

// RevokeMember removes a person from the staff, and voids the invitations that they accepted.
// A repeat changes nothing.
func (s *Service) RevokeMember(ctx context.Context, caller model.User, campaignID, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := campaign.LockManaged(tx, caller, campaignID); err != nil {
			return err
		}
		if err := tx.Delete(&model.StaffMember{}, "campaign_id = ? AND user_id = ?", campaignID, userID).Error; err != nil {
			return err
		}
		return tx.Delete(&model.StaffInvitation{}, "campaign_id = ? AND accepted_by = ?", campaignID, userID).Error
	})
	if err != nil {
		return fmt.Errorf("revoke staff member: %w", err)
	}
	s.events.PublishToUser(userID, realtime.Event{Type: realtime.EventUser})
	return nil
}

func (s *Service) queryOpenInvitations(db *gorm.DB, campaignID uuid.UUID) *gorm.DB {
	return db.Model(&model.StaffInvitation{}).
		Where("campaign_id = ? AND accepted_by IS NULL AND expires_at > ?", campaignID, s.clock.Now())
}
