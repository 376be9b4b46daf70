package drop

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/model"
)

// cachedListCount bounds the drop lists that an instance keeps in memory. A whole stadium fetches
// the same list whenever a drop changes.
const cachedListCount = 32

// listKey names one state of the drops of a campaign. The version is read on every request, so no
// instance serves a stale list.
type listKey struct {
	campaignID   uuid.UUID
	dropsVersion int
}

// ListForPlayer returns the active drops of a campaign that caller has joined, without the correct
// answers. The questions may be shared between requests and must not be modified.
func (s *Service) ListForPlayer(ctx context.Context, caller model.User, campaignID uuid.UUID) ([]Details, error) {
	db := s.db.WithContext(ctx)
	parent, _, err := campaign.FindJoined(db, caller, campaignID)
	if err != nil {
		return nil, err
	}
	var drops []Details
	if parent.IsDemo {
		drops, err = findDemoDrops(db, caller)
	} else {
		drops, err = s.findSharedDrops(db, parent)
	}
	if err != nil {
		return nil, err
	}
	return drops, markCompleted(db, caller.ID, drops)
}

// findSharedDrops returns a copy of the list that all players of parent see.
func (s *Service) findSharedDrops(db *gorm.DB, parent model.Campaign) ([]Details, error) {
	key := listKey{campaignID: parent.ID, dropsVersion: parent.DropsVersion}
	drops, isCached := s.playerLists.Get(key)
	if !isCached {
		var err error
		if drops, err = findPlayerDetails(db, db.Where("campaign_id = ?", parent.ID)); err != nil {
			return nil, err
		}
		s.playerLists.Add(key, drops)
	}
	return slices.Clone(drops), nil
}

func findDemoDrops(db *gorm.DB, player model.User) ([]Details, error) {
	drops, err := findPlayerDetails(db, db.Where("assigned_user_id = ?", player.ID))
	for index := range drops {
		demo.TranslateDrop(&drops[index].Drop, drops[index].Questions, player.Locale)
	}
	return drops, err
}

func findPlayerDetails(db, filter *gorm.DB) ([]Details, error) {
	drops, err := findDetails(db, filter.Where("deactivated_at IS NULL"), detailColumns)
	for _, drop := range drops {
		for index := range drop.Questions {
			drop.Questions[index].CorrectOptionID = nil
		}
	}
	return drops, err
}

func markCompleted(db *gorm.DB, userID uuid.UUID, drops []Details) error {
	var dropIDs []uuid.UUID
	if err := db.Model(&model.Completion{}).Where("user_id = ?", userID).Pluck("drop_id", &dropIDs).Error; err != nil {
		return fmt.Errorf("list completed drops: %w", err)
	}
	isCompleted := make(map[uuid.UUID]bool, len(dropIDs))
	for _, dropID := range dropIDs {
		isCompleted[dropID] = true
	}
	for index := range drops {
		drops[index].IsCompleted = isCompleted[drops[index].ID]
	}
	return nil
}
