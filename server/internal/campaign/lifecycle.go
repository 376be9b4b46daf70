package campaign

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

var errNotDraft = apperror.Invalid("campaign_not_draft", "the campaign is already published")

// Publish makes a draft live. It needs an active drop and an end in the future. A repeat succeeds
// while the campaign is live, so that a lost response can be retried.
func (s *Service) Publish(ctx context.Context, caller model.User, id uuid.UUID) (model.Campaign, error) {
	return s.changeManaged(ctx, caller, id, func(_ *gorm.DB, current model.Campaign) (model.Campaign, error) {
		now := s.clock.Now()
		switch status := current.StatusAt(now); {
		case status == model.CampaignLive:
			return current, nil
		case status == model.CampaignEnded:
			return current, errNotDraft
		case current.ActiveDropCount == 0:
			return current, apperror.Invalid("campaign_has_no_drops", "publishing requires an active drop")
		case !current.EndsAt.After(now):
			return current, ErrEnded.WithField("endsAt", "in_the_past")
		}
		current.PublishedAt = &now
		return current, nil
	})
}

// End stops play for good and starts the prize period. A repeat succeeds and keeps the first time.
func (s *Service) End(ctx context.Context, caller model.User, id uuid.UUID) (model.Campaign, error) {
	return s.changeManaged(ctx, caller, id, func(_ *gorm.DB, current model.Campaign) (model.Campaign, error) {
		now := s.clock.Now()
		switch status := current.StatusAt(now); {
		case current.IsDemo:
			return current, ErrDemoProtected
		case status == model.CampaignDraft:
			return current, ErrNotLive
		case status == model.CampaignLive:
			current.EndedAt = &now
		}
		return current, nil
	})
}

// Delete removes a draft with its drops, rewards and staff.
func (s *Service) Delete(ctx context.Context, caller model.User, id uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := LockManaged(tx, caller, id)
		if err != nil {
			return err
		}
		if current.PublishedAt != nil {
			return errNotDraft
		}
		if err := tx.Delete(&current).Error; err != nil {
			return fmt.Errorf("delete campaign: %w", err)
		}
		return nil
	})
	if err != nil {
		return err
	}
	s.events.PublishToCampaign(id, realtime.EventCampaign)
	return nil
}
