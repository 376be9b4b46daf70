package drop

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/patch"
)

// Input holds the fields that an organizer sets. A nil field keeps its value, and an empty URL
// restores the app's default. Content that the kind does not use is discarded.
type Input struct {
	Kind       *model.DropKind
	Title      *string
	Lat        *float64
	Lng        *float64
	RadiusM    *int
	Coins      *int
	AssetURL   *string
	OverlayURL *string
	IsActive   *bool
	Questions  *[]QuestionInput
	// IdempotencyKey turns a repeated Create into an Update of the first record.
	IdempotencyKey *string
}

// saveEdit applies input to current, validates the result and inserts or updates it.
func (s *Service) saveEdit(tx *gorm.DB, caller model.User, parent model.Campaign, current Details, input Input) (Details, error) {
	edited := current
	edited.Drop = input.applyTo(current.Drop)
	if err := s.resolveMedia(tx, caller, &edited.Drop, input); err != nil {
		return Details{}, err
	}
	edited.Drop = applyKindRules(edited.Drop)

	switch {
	case edited.Kind != model.DropQuiz:
		edited.Questions = nil
	case input.Questions != nil:
		var err error
		if edited.Questions, err = s.buildQuestions(tx, caller, current, *input.Questions); err != nil {
			return Details{}, err
		}
	}
	edited.DeactivatedAt = decideDeactivation(current, edited, input.IsActive, s.clock.Now())

	if fieldErrors := validateEdit(parent, current, edited); len(fieldErrors) > 0 {
		return Details{}, apperror.Validation(fieldErrors...)
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&edited.Drop).Error; err != nil {
		return Details{}, fmt.Errorf("save drop: %w", err)
	}
	if err := recordRevision(tx, parent, current.Drop, edited.Drop, s.clock.Now()); err != nil {
		return Details{}, err
	}
	if err := replaceQuestions(tx, edited.ID, edited.Questions); err != nil {
		return Details{}, err
	}
	return findOrganizerDetails(tx, edited.ID)
}

func (input Input) applyTo(target model.Drop) model.Drop {
	patch.Set(&target.Kind, input.Kind)
	patch.SetText(&target.Title, input.Title)
	patch.Set(&target.Lat, input.Lat)
	patch.Set(&target.Lng, input.Lng)
	patch.Set(&target.RadiusM, input.RadiusM)
	patch.Set(&target.Coins, input.Coins)
	return target
}

func (s *Service) resolveMedia(tx *gorm.DB, caller model.User, target *model.Drop, input Input) (err error) {
	if input.AssetURL != nil {
		if target.AssetKey, err = s.media.ResolveOptionalURL(tx, caller.ID, model.PurposeModel, "assetUrl", *input.AssetURL); err != nil {
			return err
		}
	}
	if input.OverlayURL != nil {
		target.OverlayKey, err = s.media.ResolveOptionalURL(tx, caller.ID, model.PurposeImage, "overlayUrl", *input.OverlayURL)
	}
	return err
}

func applyKindRules(target model.Drop) model.Drop {
	if target.Kind != model.DropCollectible && target.Kind != model.DropShowcase {
		target.AssetKey = nil
	}
	if target.Kind == model.DropMoment {
		target.Coins = model.ReferralCoins
	} else {
		target.OverlayKey = nil
	}
	return target
}

// decideDeactivation returns the new DeactivatedAt. Pausing a paused drop keeps the first time,
// which bounds its queued completions. An imported quiz becomes active when it gets its questions.
func decideDeactivation(current, edited Details, isActive *bool, now time.Time) *time.Time {
	switch {
	case isActive == nil && current.isEmptyQuiz() && !edited.isEmptyQuiz():
		return nil
	case isActive == nil:
		return current.DeactivatedAt
	case *isActive:
		return nil
	case current.DeactivatedAt != nil:
		return current.DeactivatedAt
	default:
		return &now
	}
}
