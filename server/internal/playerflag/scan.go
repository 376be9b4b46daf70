package playerflag

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/model"
)

const (
	// scanOverlap covers transactions that commit after a scan, and the clock skew between instances.
	scanOverlap = time.Minute
	batchSize   = 1000
)

// Scan examines the play since the previous scan and raises flags. Repeating it changes nothing.
func (s *Service) Scan(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	var scannedUntil time.Time
	if err := db.Raw("SELECT scanned_until FROM flag_scans").Scan(&scannedUntil).Error; err != nil {
		return fmt.Errorf("read time of previous flag scan: %w", err)
	}
	since := scannedUntil.Add(-scanOverlap)
	if err := errors.Join(scanTravel(db, since), scanReferrals(db, since, now)); err != nil {
		return fmt.Errorf("scan for player flags: %w", err)
	}
	return db.Exec("UPDATE flag_scans SET scanned_until = ?", now).Error
}

// raiseFlags saves flags whose CreatedAt is the time of their evidence. A player has one flag of
// each kind, which later evidence replaces and, if it follows the dismissal, reopens.
func raiseFlags(db *gorm.DB, flags []model.PlayerFlag) error {
	if len(flags) == 0 {
		return nil
	}
	for index := range flags {
		flags[index].ID = uuid.New()
	}
	return db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "membership_id"}, {Name: "kind"}},
		DoUpdates: clause.AssignmentColumns([]string{"distance_m", "duration_s", "idle_invitee_count", "created_at", "dismissed_at"}),
		Where: clause.Where{Exprs: []clause.Expression{
			gorm.Expr("player_flags.dismissed_at IS NULL OR player_flags.dismissed_at < excluded.created_at"),
		}},
	}).CreateInBatches(flags, batchSize).Error
}
