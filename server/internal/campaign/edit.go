package campaign

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/idempotency"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/patch"
	"perambo.app/server/internal/realtime"
)

// Input holds the fields that an organizer sets. A nil field keeps its value, and an empty
// CoverImageURL removes the cover.
type Input struct {
	Name               *string
	Description        *string
	OrganizerName      *string
	OrganizerType      *model.OrganizerType
	Slug               *string
	StartsAt           *time.Time
	EndsAt             *time.Time
	CenterLat          *float64
	CenterLng          *float64
	RadiusKm           *float64
	TimeZone           *string
	CoverImageURL      *string
	PickupInstructions *string
	RulesText          *string
	// IdempotencyKey turns a repeated Create into an Update of the first record.
	IdempotencyKey *string
}

// Create saves a draft that caller owns.
func (s *Service) Create(ctx context.Context, caller model.User, input Input) (model.Campaign, error) {
	if err := requireOrganizer(caller); err != nil {
		return model.Campaign{}, err
	}
	defaults := model.Campaign{ID: ledger.NewID(), OwnerID: caller.ID, TimeZone: "UTC", CreatedAt: s.clock.Now()}
	areaName, err := s.places.FindNearestName(ctx, GetCenter(input.applyTo(defaults)))
	if err != nil {
		return model.Campaign{}, err
	}
	var created model.Campaign
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := account.LockAgainstDeletion(tx, caller.ID); err != nil {
			return err
		}
		if err := idempotency.ReserveKey(tx, caller.ID, "campaigns", input.IdempotencyKey, defaults.ID); err != nil {
			return err
		}
		if created, err = s.buildEdited(tx, caller, defaults, input); err != nil {
			return err
		}
		created.AreaName = areaName
		return wrapSaveError(tx.Create(&created).Error)
	})
	if repeat, isRepeat := errors.AsType[idempotency.RepeatError](err); isRepeat {
		return s.Update(ctx, caller, repeat.ID, input)
	}
	if err != nil {
		return model.Campaign{}, err
	}
	s.subscribeOwner(created)
	return created, nil
}

// Update changes a campaign that caller manages.
func (s *Service) Update(ctx context.Context, caller model.User, id uuid.UUID, input Input) (model.Campaign, error) {
	// The place lookup takes a connection of its own, so it precedes the transaction.
	unlocked, err := s.GetManaged(ctx, caller, id)
	if err != nil {
		return model.Campaign{}, err
	}
	areaName, err := s.places.FindNearestName(ctx, GetCenter(input.applyTo(unlocked)))
	if err != nil {
		return model.Campaign{}, err
	}
	return s.changeManaged(ctx, caller, id, func(tx *gorm.DB, current model.Campaign) (model.Campaign, error) {
		updated, err := s.buildEdited(tx, caller, current, input)
		if err != nil {
			return updated, err
		}
		if err := moveRewardExpiry(tx, current, updated); err != nil {
			return updated, err
		}
		if GetCenter(updated) == GetCenter(current) && updated.RadiusKm == current.RadiusKm {
			return updated, nil
		}
		updated.AreaName = areaName
		return updated, checkDropsInside(tx, updated)
	})
}

// moveRewardExpiry keeps the rewards that expire when the prizes close, which is the editor's
// default, valid until they close under the updated dates.
func moveRewardExpiry(tx *gorm.DB, current, updated model.Campaign) error {
	if updated.PrizesCloseAt().Equal(current.PrizesCloseAt()) {
		return nil
	}
	err := tx.Model(&model.Reward{}).Where("campaign_id = ? AND expires_at = ?", current.ID, current.PrizesCloseAt()).
		Update("expires_at", updated.PrizesCloseAt()).Error
	if err != nil {
		return fmt.Errorf("move reward expiry: %w", err)
	}
	return nil
}

// changeManaged locks a campaign, saves what change makes of it and announces that.
func (s *Service) changeManaged(
	ctx context.Context, caller model.User, id uuid.UUID,
	change func(tx *gorm.DB, current model.Campaign) (model.Campaign, error),
) (model.Campaign, error) {
	var updated model.Campaign
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := LockManaged(tx, caller, id)
		if err != nil {
			return err
		}
		if updated, err = change(tx, current); err != nil {
			return err
		}
		return wrapSaveError(tx.Select("*").Updates(&updated).Error)
	})
	if err != nil {
		return model.Campaign{}, err
	}
	s.events.PublishToCampaign(id, realtime.EventCampaign)
	return updated, nil
}

// buildEdited returns current with input applied and validated.
func (s *Service) buildEdited(tx *gorm.DB, caller model.User, current model.Campaign, input Input) (model.Campaign, error) {
	edited := input.applyTo(current)
	if fieldErrors := validateEdit(current, edited, s.clock.Now()); len(fieldErrors) > 0 {
		return edited, apperror.Validation(fieldErrors...)
	}
	if input.CoverImageURL == nil {
		return edited, nil
	}
	var err error
	edited.CoverImageKey, err = s.media.ResolveOptionalURL(tx, caller.ID, model.PurposeImage, "coverImageUrl", *input.CoverImageURL)
	return edited, err
}

func (input Input) applyTo(target model.Campaign) model.Campaign {
	patch.SetText(&target.Name, input.Name)
	patch.SetText(&target.Description, input.Description)
	patch.SetText(&target.OrganizerName, input.OrganizerName)
	patch.SetText(&target.PickupInstructions, input.PickupInstructions)
	patch.SetText(&target.RulesText, input.RulesText)
	patch.SetTime(&target.StartsAt, input.StartsAt)
	patch.SetTime(&target.EndsAt, input.EndsAt)
	patch.Set(&target.OrganizerType, input.OrganizerType)
	patch.Set(&target.Slug, input.Slug)
	patch.Set(&target.CenterLat, input.CenterLat)
	patch.Set(&target.CenterLng, input.CenterLng)
	patch.Set(&target.RadiusKm, input.RadiusKm)
	patch.Set(&target.TimeZone, input.TimeZone)
	return target
}

// GetCenter returns the center of the campaign's area.
func GetCenter(campaign model.Campaign) geo.Point {
	return geo.Point{Lat: campaign.CenterLat, Lng: campaign.CenterLng}
}

// IsInsideArea reports whether point is within the campaign's radius.
func IsInsideArea(campaign model.Campaign, point geo.Point) bool {
	return geo.ComputeDistanceM(GetCenter(campaign), point) <= campaign.RadiusKm*1000
}

func wrapSaveError(err error) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.Duplicate(apperror.CodeValidationFailed, "another campaign has this slug").WithField("slug", "slug_taken")
	}
	if err != nil {
		return fmt.Errorf("save campaign: %w", err)
	}
	return nil
}
