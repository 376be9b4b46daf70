// Package reward manages rewards and takes redemptions from claim to fulfilment or refund.
package reward

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/database/batch"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/idempotency"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/patch"
	"perambo.app/server/internal/ratelimit"
	"perambo.app/server/internal/realtime"
)

// MaxCountPerCampaign bounds the reward list.
const MaxCountPerCampaign = 100

var errRewardNotFound = apperror.NotFound("not_found", "reward not found")

// Input holds the fields that an organizer sets. A nil field keeps its value.
type Input struct {
	Title          *string
	ImageURL       *string
	Cost           *int
	Stock          *int
	PerPlayerLimit *int
	ExpiresAt      *time.Time
	// IdempotencyKey turns a repeated Create into an Update of the first record.
	IdempotencyKey *string
}

// Offer is a reward on display. A symbolic one belongs to the demo and cannot be claimed.
type Offer struct {
	model.Reward
	IsSymbolic bool
}

// Service manages rewards and redemptions.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	events  *realtime.Publisher
	media   *media.Service
	limiter *ratelimit.Limiter
	ledger  *ledger.Writer

	claimStates *batch.Runner[claimKey, claimState]
}

// NewService returns a Service.
func NewService(
	db *gorm.DB, clock clock.Clock, events *realtime.Publisher, media *media.Service, limiter *ratelimit.Limiter, writer *ledger.Writer,
) *Service {
	return &Service{
		db: db, clock: clock, events: events, media: media, limiter: limiter, ledger: writer,
		claimStates: batch.NewRunner(db, claimStateQuery),
	}
}

// List returns the rewards of a campaign that caller may see, cheapest first.
func (s *Service) List(ctx context.Context, caller model.User, campaignID uuid.UUID) ([]Offer, error) {
	db := s.db.WithContext(ctx)
	parent, err := campaign.FindVisible(db, &caller, campaignID)
	if err != nil {
		return nil, err
	}
	var rewards []model.Reward
	if err := db.Order("cost, id").Find(&rewards, "campaign_id = ?", campaignID).Error; err != nil {
		return nil, fmt.Errorf("list rewards: %w", err)
	}
	offers := make([]Offer, len(rewards))
	for index, reward := range rewards {
		if parent.IsDemo {
			reward.Title = demo.Translate(reward.Title, caller.Locale)
		}
		offers[index] = Offer{Reward: reward, IsSymbolic: parent.IsDemo}
	}
	return offers, nil
}

// Create adds a reward to a campaign that caller manages.
func (s *Service) Create(ctx context.Context, caller model.User, campaignID uuid.UUID, input Input) (Offer, error) {
	var created Offer
	err := s.changeRewards(ctx, caller, campaignID, func(tx *gorm.DB, parent model.Campaign) (err error) {
		var rewardCount int64
		if err := tx.Model(&model.Reward{}).Where("campaign_id = ?", campaignID).Count(&rewardCount).Error; err != nil {
			return fmt.Errorf("count rewards: %w", err)
		}
		if rewardCount >= MaxCountPerCampaign {
			return apperror.Invalid("reward_limit_reached", "a campaign holds at most %d rewards", MaxCountPerCampaign)
		}
		defaults := model.Reward{ID: ledger.NewID(), CampaignID: campaignID, CreatedAt: s.clock.Now()}
		if err := idempotency.ReserveKey(tx, caller.ID, "rewards/"+campaignID.String(), input.IdempotencyKey, defaults.ID); err != nil {
			return err
		}
		if created, err = s.buildEdited(tx, caller, parent, defaults, input); err != nil {
			return err
		}
		return tx.Create(&created.Reward).Error
	})
	if repeat, isRepeat := errors.AsType[idempotency.RepeatError](err); isRepeat {
		return s.Update(ctx, caller, repeat.ID, input)
	}
	return created, err
}

// Update changes a reward. Its redemptions keep their title, cost and expiry.
func (s *Service) Update(ctx context.Context, caller model.User, id uuid.UUID, input Input) (Offer, error) {
	unlocked, err := findReward(s.db.WithContext(ctx), id)
	if err != nil {
		return Offer{}, err
	}
	var updated Offer
	err = s.changeRewards(ctx, caller, unlocked.CampaignID, func(tx *gorm.DB, parent model.Campaign) error {
		current, err := findReward(tx.Clauses(ledger.RowLock), id)
		if err != nil {
			return err
		}
		if updated, err = s.buildEdited(tx, caller, parent, current, input); err != nil {
			return err
		}
		return tx.Select("*").Omit("claimed").Updates(&updated.Reward).Error
	})
	return updated, err
}

// Delete removes a reward that was never claimed.
func (s *Service) Delete(ctx context.Context, caller model.User, id uuid.UUID) error {
	current, err := findReward(s.db.WithContext(ctx), id)
	if err != nil {
		return err
	}
	return s.changeRewards(ctx, caller, current.CampaignID, func(tx *gorm.DB, _ model.Campaign) error {
		err := tx.Delete(&current).Error
		if errors.Is(err, gorm.ErrForeignKeyViolated) {
			return apperror.Invalid("reward_has_redemptions", "reward %s has redemptions", id)
		}
		return err
	})
}

// changeRewards runs change under the lock of the campaign, and announces it.
func (s *Service) changeRewards(
	ctx context.Context, caller model.User, campaignID uuid.UUID, change func(tx *gorm.DB, parent model.Campaign) error,
) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		parent, err := campaign.LockManaged(tx, caller, campaignID)
		if err != nil {
			return err
		}
		return change(tx, parent)
	})
	if err != nil {
		return fmt.Errorf("change rewards: %w", err)
	}
	s.events.PublishToCampaign(campaignID, realtime.EventRewards)
	return nil
}

// buildEdited returns current with input applied and validated.
func (s *Service) buildEdited(tx *gorm.DB, caller model.User, parent model.Campaign, current model.Reward, input Input) (Offer, error) {
	edited := Offer{Reward: current, IsSymbolic: parent.IsDemo}
	patch.SetText(&edited.Title, input.Title)
	patch.Set(&edited.Cost, input.Cost)
	patch.Set(&edited.Stock, input.Stock)
	patch.Set(&edited.PerPlayerLimit, input.PerPlayerLimit)
	patch.SetTime(&edited.ExpiresAt, input.ExpiresAt)

	var fieldErrors apperror.FieldErrors
	isExpiryChanged := !edited.ExpiresAt.Equal(current.ExpiresAt)
	fieldErrors.AddIf(isExpiryChanged && !edited.ExpiresAt.After(s.clock.Now()), "expiresAt", "in_the_past")
	fieldErrors.AddIf(edited.Title == "", "title", "required")
	fieldErrors.AddIf(edited.Stock < edited.Claimed, "stock", "below_claimed")
	fieldErrors.AddIf(edited.IsSymbolic && edited.Stock > 0, "stock", "locked")
	if len(fieldErrors) > 0 {
		return Offer{}, apperror.Validation(fieldErrors...)
	}
	var err error
	if input.ImageURL != nil {
		edited.ImageKey, err = s.media.ResolveURL(tx, caller.ID, model.PurposeImage, "imageUrl", *input.ImageURL)
	}
	return edited, err
}

func findReward(db *gorm.DB, id uuid.UUID) (model.Reward, error) {
	return database.Take[model.Reward](db.Where("id = ?", id), errRewardNotFound)
}
