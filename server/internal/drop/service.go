// Package drop manages the drops of a campaign and their quiz questions.
package drop

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/database/batch"
	"perambo.app/server/internal/idempotency"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

// MaxCountPerCampaign includes paused drops.
const MaxCountPerCampaign = 5000

// ErrNotFound is the same for a drop that does not exist and for one hidden from the caller.
var ErrNotFound = apperror.NotFound("not_found", "drop not found")

// Service reads and edits drops.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	events      *realtime.Publisher
	media       *media.Service
	playerViews *batch.Runner[playerViewKey, PlayerView]
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, events *realtime.Publisher, media *media.Service) *Service {
	return &Service{db: db, clock: clock, events: events, media: media, playerViews: batch.NewRunner(db, playerViewQuery)}
}

// Create adds a drop to a campaign that caller manages.
func (s *Service) Create(ctx context.Context, caller model.User, campaignID uuid.UUID, input Input) (Details, error) {
	var created Details
	err := s.changeDrops(ctx, caller, campaignID, func(tx *gorm.DB, parent model.Campaign) (err error) {
		if err := checkLimit(tx, campaignID, 1); err != nil {
			return err
		}
		defaults := model.Drop{ID: ledger.NewID(), CampaignID: campaignID, RadiusM: model.DefaultDropRadiusM, CreatedAt: s.clock.Now()}
		if err := idempotency.ReserveKey(tx, caller.ID, "drops/"+campaignID.String(), input.IdempotencyKey, defaults.ID); err != nil {
			return err
		}
		created, err = s.saveEdit(tx, caller, parent, Details{Drop: defaults}, input)
		return err
	})
	if repeat, isRepeat := errors.AsType[idempotency.RepeatError](err); isRepeat {
		return s.Update(ctx, caller, repeat.ID, input)
	}
	return created, err
}

// CreateBatch adds drops that passed Validate to a campaign that the transaction tx has locked.
// A quiz has no questions yet, so it is saved as paused. The caller publishes the event.
func (s *Service) CreateBatch(tx *gorm.DB, parent model.Campaign, drops []model.Drop) error {
	if err := s.checkEditable(parent); err != nil {
		return err
	}
	if err := checkLimit(tx, parent.ID, len(drops)); err != nil {
		return err
	}
	now := s.clock.Now()
	rows := make([]model.Drop, len(drops))
	for index, row := range drops {
		row.ID, row.CampaignID, row.CreatedAt = ledger.NewID(), parent.ID, now
		if row.Kind == model.DropQuiz {
			row.DeactivatedAt = &now
		}
		rows[index] = applyKindRules(row)
	}
	if err := tx.CreateInBatches(rows, campaign.InsertBatchSize).Error; err != nil {
		return fmt.Errorf("insert drops: %w", err)
	}
	return recordChange(tx, parent.ID)
}

// Update changes, pauses or resumes a drop.
func (s *Service) Update(ctx context.Context, caller model.User, id uuid.UUID, input Input) (Details, error) {
	var updated Details
	err := s.changeDrop(ctx, caller, id, func(tx *gorm.DB, parent model.Campaign, current Details) (err error) {
		updated, err = s.saveEdit(tx, caller, parent, current, input)
		return err
	})
	return updated, err
}

// Delete removes a drop, or pauses it if it has completions. In a published campaign the row stays,
// hidden from every list, so that a completion queued before the deletion is still paid.
func (s *Service) Delete(ctx context.Context, caller model.User, id uuid.UUID) error {
	return s.changeDrop(ctx, caller, id, func(tx *gorm.DB, parent model.Campaign, current Details) error {
		if current.CompletionCount > 0 {
			_, err := s.saveEdit(tx, caller, parent, current, Input{IsActive: new(false)})
			return err
		}
		if parent.PublishedAt != nil {
			return softDelete(tx, current.Drop, s.clock.Now())
		}
		if err := tx.Unscoped().Delete(&current.Drop).Error; err != nil {
			return fmt.Errorf("delete drop: %w", err)
		}
		return nil
	})
}

// softDelete also releases the uploads of target, which no queued completion needs.
func softDelete(tx *gorm.DB, target model.Drop, now time.Time) error {
	err := tx.Model(&target).Updates(map[string]any{
		"deleted_at": now, "deactivated_at": cmp.Or(target.DeactivatedAt, &now), "asset_key": nil, "overlay_key": nil,
	}).Error
	if err != nil {
		return fmt.Errorf("mark drop as deleted: %w", err)
	}
	return replaceQuestions(tx, target.ID, nil)
}

// changeDrop is changeDrops for one existing drop.
func (s *Service) changeDrop(
	ctx context.Context, caller model.User, id uuid.UUID,
	change func(tx *gorm.DB, parent model.Campaign, current Details) error,
) error {
	unlocked, err := findDrop(s.db.WithContext(ctx), id)
	if err != nil {
		return err
	}
	return s.changeDrops(ctx, caller, unlocked.CampaignID, func(tx *gorm.DB, parent model.Campaign) error {
		// FOR UPDATE waits for the foreign key checks of running completions, so they are counted.
		if _, err := findDrop(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id); err != nil {
			return err
		}
		current, err := findOrganizerDetails(tx, id)
		if err != nil {
			return err
		}
		return change(tx, parent, current)
	})
}

// changeDrops runs change under the lock of the campaign, then updates its totals and announces it.
func (s *Service) changeDrops(
	ctx context.Context, caller model.User, campaignID uuid.UUID, change func(tx *gorm.DB, parent model.Campaign) error,
) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		parent, err := campaign.LockManaged(tx, caller, campaignID)
		if err != nil {
			return err
		}
		if err := s.checkEditable(parent); err != nil {
			return err
		}
		if err := change(tx, parent); err != nil {
			return err
		}
		return recordChange(tx, campaignID)
	})
	if err != nil {
		return err
	}
	s.events.PublishToCampaign(campaignID, realtime.EventDrops)
	return nil
}

func (s *Service) checkEditable(parent model.Campaign) error {
	if parent.IsDemo {
		return campaign.ErrDemoProtected
	}
	if parent.StatusAt(s.clock.Now()) == model.CampaignEnded {
		return campaign.ErrEnded
	}
	return nil
}

func findDrop(db *gorm.DB, id uuid.UUID) (model.Drop, error) {
	return database.Take[model.Drop](db.Where("id = ?", id), ErrNotFound)
}

func checkLimit(tx *gorm.DB, campaignID uuid.UUID, addedCount int) error {
	var dropCount int64
	if err := tx.Model(&model.Drop{}).Where(model.SharedDropsOfCampaign, campaignID).Count(&dropCount).Error; err != nil {
		return fmt.Errorf("count drops: %w", err)
	}
	if int(dropCount)+addedCount > MaxCountPerCampaign {
		return apperror.Invalid("drop_limit_reached", "%d drops plus %d exceed the limit of %d", dropCount, addedCount, MaxCountPerCampaign)
	}
	return nil
}

// recordChange updates what the campaign row stores about its drops.
func recordChange(tx *gorm.DB, campaignID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE campaigns SET drops_version = drops_version + 1, (active_drop_count, total_coins) = (
			SELECT count(*), coalesce(sum(coins) FILTER (WHERE kind <> 'moment'), 0)
			FROM drops WHERE `+model.SharedDropsOfCampaign+` AND deactivated_at IS NULL
		) WHERE id = ?`, campaignID, campaignID).Error
	if err != nil {
		return fmt.Errorf("record drop change: %w", err)
	}
	return nil
}
