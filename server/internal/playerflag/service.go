// Package playerflag finds players whose play looks dishonest, for the organizer to review.
// A flag blocks nothing by itself.
package playerflag

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/membership"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pagination"
)

var newestFirst = pagination.Order[Details]{
	TimeColumn: "player_flags.created_at",
	IDColumn:   "player_flags.id",
	GetKey:     func(item Details) (time.Time, uuid.UUID) { return item.CreatedAt, item.ID },
}

// Details is a flag with what the organizer needs to judge it.
type Details struct {
	model.PlayerFlag
	PlayerName             string
	CoinBalance            int
	PendingRedemptionCount int
	IsBlocked              bool
}

// Service raises, lists and dismisses flags.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	memberships *membership.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock, memberships *membership.Service) *Service {
	return &Service{db: db, clock: timeSource, memberships: memberships}
}

// List returns the open flags of a campaign that caller manages.
func (s *Service) List(ctx context.Context, caller model.User, campaignID uuid.UUID, cursor *string) (pagination.Page[Details], error) {
	db := s.db.WithContext(ctx)
	if _, err := campaign.FindManaged(db, caller, campaignID); err != nil {
		return pagination.Page[Details]{}, err
	}
	query := db.Table("player_flags").
		Select(`player_flags.*, display_name AS player_name, coin_balance, blocked_at IS NOT NULL AS is_blocked,
			(SELECT count(*) FROM redemptions WHERE membership_id = memberships.id AND status = 'pending') AS pending_redemption_count`).
		Joins("JOIN memberships ON memberships.id = membership_id JOIN users ON users.id = user_id").
		Where("campaign_id = ? AND dismissed_at IS NULL", campaignID)
	return pagination.FindPage(query, newestFirst, cursor)
}

// Dismiss closes a flag of a campaign that caller manages. Only later evidence reopens it.
func (s *Service) Dismiss(ctx context.Context, caller model.User, flagID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := findManagedMembership(db, caller, flagID); err != nil {
		return err
	}
	err := db.Model(&model.PlayerFlag{}).Where("id = ? AND dismissed_at IS NULL", flagID).Update("dismissed_at", s.clock.Now()).Error
	if err != nil {
		return fmt.Errorf("dismiss flag: %w", err)
	}
	return nil
}

// BlockPlayer blocks the flagged player in a campaign that caller manages. The flag stays listed.
func (s *Service) BlockPlayer(ctx context.Context, caller model.User, flagID uuid.UUID) error {
	flagged, err := findManagedMembership(s.db.WithContext(ctx), caller, flagID)
	if err != nil {
		return err
	}
	return s.memberships.Block(ctx, caller, flagged.ID)
}

func findManagedMembership(db *gorm.DB, caller model.User, flagID uuid.UUID) (model.Membership, error) {
	query := db.Where("id = (SELECT membership_id FROM player_flags WHERE id = ?)", flagID)
	flagged, err := database.Take[model.Membership](query, apperror.NotFound("not_found", "flag %s does not exist", flagID))
	if err != nil {
		return flagged, err
	}
	_, err = campaign.FindManaged(db, caller, flagged.CampaignID)
	return flagged, err
}
