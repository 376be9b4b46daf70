// Package campaign manages campaigns, and decides who may see and change one.
package campaign

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pagination"
	"perambo.app/server/internal/place"
	"perambo.app/server/internal/realtime"
)

var slugPattern = regexp.MustCompile(`^[a-z0-9-]{3,40}$`)

// NewestFirst orders a paginated list of campaigns.
var NewestFirst = pagination.Order[model.Campaign]{
	TimeColumn: "campaigns.created_at",
	IDColumn:   "campaigns.id",
	GetKey:     func(item model.Campaign) (time.Time, uuid.UUID) { return item.CreatedAt, item.ID },
}

// Service reads and edits campaigns.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	events *realtime.Publisher
	media  *media.Service
	places *place.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events *realtime.Publisher, media *media.Service, places *place.Service) *Service {
	return &Service{db: db, clock: clock, events: events, media: media, places: places}
}

// GetBySlug returns the campaign if viewer, who is nil if anonymous, may see it. Case is ignored,
// because people type the slug from a poster.
func (s *Service) GetBySlug(ctx context.Context, viewer *model.User, slug string) (model.Campaign, error) {
	slug = strings.ToLower(slug)
	if !slugPattern.MatchString(slug) {
		return model.Campaign{}, ErrNotFound
	}
	found, err := takeVisible(s.db.WithContext(ctx).Where("slug = ?", slug), viewer)
	if err != nil || viewer == nil {
		return found, err
	}
	return demo.TranslateCampaign(found, viewer.Locale), nil
}

// GetManaged returns a campaign that caller manages.
func (s *Service) GetManaged(ctx context.Context, caller model.User, id uuid.UUID) (model.Campaign, error) {
	return FindManaged(s.db.WithContext(ctx), caller, id)
}

// ListManaged returns the campaigns of an organizer, or all campaigns for an admin. A nil status
// matches every status.
func (s *Service) ListManaged(
	ctx context.Context, caller model.User, status *model.CampaignStatus, cursor *string,
) (pagination.Page[model.Campaign], error) {
	if err := requireOrganizer(caller); err != nil {
		return pagination.Page[model.Campaign]{}, err
	}
	query := s.db.WithContext(ctx).Model(&model.Campaign{})
	if caller.Role != model.RoleAdmin {
		query = query.Where("owner_id = ?", caller.ID)
	}
	if status != nil {
		query = filterByStatus(query, *status, s.clock.Now())
	}
	return pagination.FindPage(query, NewestFirst, cursor)
}

// TransferToBuiltInAdmin passes every campaign of ownerID to the built-in admin.
func TransferToBuiltInAdmin(tx *gorm.DB, ownerID uuid.UUID) error {
	err := tx.Model(&model.Campaign{}).Where("owner_id = ?", ownerID).Update("owner_id", model.BuiltInAdminID).Error
	if err != nil {
		return fmt.Errorf("transfer campaigns: %w", err)
	}
	return nil
}

// filterByStatus is model.Campaign.StatusAt in SQL.
func filterByStatus(query *gorm.DB, status model.CampaignStatus, now time.Time) *gorm.DB {
	switch status {
	case model.CampaignDraft:
		return query.Where("published_at IS NULL")
	case model.CampaignLive:
		return query.Where("published_at IS NOT NULL AND coalesce(ended_at, ends_at) > ?", now)
	default:
		return query.Where("published_at IS NOT NULL AND coalesce(ended_at, ends_at) <= ?", now)
	}
}

// subscribeOwner makes the owner's open sockets receive the events of a new campaign.
func (s *Service) subscribeOwner(created model.Campaign) {
	s.events.PublishToUser(created.OwnerID, realtime.Event{Type: realtime.EventCampaign, CampaignID: created.ID})
}
