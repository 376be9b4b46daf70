// Package dropimport previews, imports and exports the drops of a campaign as files.
package dropimport

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/dropimport/dropfile"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

// Result counts the rows of an import.
type Result struct {
	ImportedCount int
	SkippedCount  int
}

// dropImport records a finished import, so that a retry saves nothing.
type dropImport struct {
	CampaignID     uuid.UUID
	IdempotencyKey string
	Result
	CreatedAt time.Time
}

// Service imports and exports drops.
type Service struct {
	db     *gorm.DB
	events *realtime.Publisher
	drops  *drop.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, events *realtime.Publisher, drops *drop.Service) *Service {
	return &Service{db: db, events: events, drops: drops}
}

// Preview returns the rows of a file with their errors, for a campaign that caller manages.
func (s *Service) Preview(ctx context.Context, caller model.User, campaignID uuid.UUID, content []byte) ([]dropfile.Row, error) {
	parent, err := campaign.FindManaged(s.db.WithContext(ctx), caller, campaignID)
	if err != nil {
		return nil, err
	}
	return readRows(parent, content)
}

// Import saves the valid rows of a file in one transaction. A repeated idempotencyKey fails with
// already_imported and the original Result.
func (s *Service) Import(ctx context.Context, caller model.User, campaignID uuid.UUID, idempotencyKey string, content []byte) (Result, error) {
	record := dropImport{CampaignID: campaignID, IdempotencyKey: idempotencyKey}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		parent, err := campaign.LockManaged(tx, caller, campaignID)
		if err != nil {
			return err
		}
		if err := checkKeyUnused(tx, campaignID, idempotencyKey); err != nil {
			return err
		}
		rows, err := readRows(parent, content)
		if err != nil {
			return err
		}
		drops := selectValidDrops(rows)
		if len(drops) == 0 {
			return apperror.Invalid("import_has_no_valid_rows", "none of the file's %d rows is valid", len(rows))
		}
		if err := s.drops.CreateBatch(tx, parent, drops); err != nil {
			return err
		}
		record.Result = Result{ImportedCount: len(drops), SkippedCount: len(rows) - len(drops)}
		return tx.Create(&record).Error
	})
	if err != nil {
		return Result{}, err
	}
	s.events.PublishToCampaign(campaignID, realtime.EventDrops)
	return record.Result, nil
}

// Export returns the drops of a campaign that caller manages as a CSV file.
func (s *Service) Export(ctx context.Context, caller model.User, campaignID uuid.UUID) ([]byte, error) {
	db := s.db.WithContext(ctx)
	if _, err := campaign.FindManaged(db, caller, campaignID); err != nil {
		return nil, err
	}
	var drops []model.Drop
	if err := db.Order("created_at, id").Find(&drops, model.SharedDropsOfCampaign, campaignID).Error; err != nil {
		return nil, fmt.Errorf("list drops for export: %w", err)
	}
	return dropfile.EncodeCSV(drops)
}

func checkKeyUnused(tx *gorm.DB, campaignID uuid.UUID, idempotencyKey string) error {
	var original dropImport
	err := tx.Take(&original, "campaign_id = ? AND idempotency_key = ?", campaignID, idempotencyKey).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find earlier import: %w", err)
	}
	return apperror.Duplicate("already_imported", "an import with this Idempotency-Key has been saved").WithResult(original.Result)
}
