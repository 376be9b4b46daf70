package drop

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
)

// dropRevision is what a drop was until ReplacedAt.
type dropRevision struct {
	ID         uuid.UUID
	DropID     uuid.UUID
	Kind       model.DropKind
	Lat        float64
	Lng        float64
	RadiusM    int
	Coins      int
	ReplacedAt time.Time
}

// FindRevision returns current with the kind, position, radius and coins that it had before the
// first edit after completedAt that could invalidate a queued completion.
func FindRevision(db *gorm.DB, current model.Drop, completedAt time.Time) (model.Drop, error) {
	var revisions []dropRevision
	err := db.Order("replaced_at, id").Limit(1).Find(&revisions, "drop_id = ? AND replaced_at > ?", current.ID, completedAt).Error
	if err != nil {
		return current, fmt.Errorf("find drop revision: %w", err)
	}
	if len(revisions) > 0 {
		revision := revisions[0]
		current.Kind, current.Coins = revision.Kind, revision.Coins
		current.Lat, current.Lng, current.RadiusM = revision.Lat, revision.Lng, revision.RadiusM
	}
	return current, nil
}

// recordRevision keeps previous if a completion of it may be queued that edited would refuse.
// A drop that is being created has no previous kind.
func recordRevision(tx *gorm.DB, parent model.Campaign, previous, edited model.Drop, now time.Time) error {
	isChanged := edited.Kind != previous.Kind || edited.Lat != previous.Lat || edited.Lng != previous.Lng || edited.RadiusM != previous.RadiusM
	if !isChanged || parent.PublishedAt == nil || previous.Kind == "" {
		return nil
	}
	revision := dropRevision{
		ID: ledger.NewID(), DropID: previous.ID, Kind: previous.Kind, Coins: previous.Coins,
		Lat: previous.Lat, Lng: previous.Lng, RadiusM: previous.RadiusM, ReplacedAt: now,
	}
	if err := tx.Create(&revision).Error; err != nil {
		return fmt.Errorf("record drop revision: %w", err)
	}
	return nil
}
