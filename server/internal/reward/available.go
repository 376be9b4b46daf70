package reward

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/model"
)

// ListAvailable returns the rewards of a campaign that are in stock and unexpired at now, the most
// expensive first, for advertising the campaign.
func ListAvailable(db *gorm.DB, campaignID uuid.UUID, now time.Time) ([]model.Reward, error) {
	var rewards []model.Reward
	err := db.Order("cost DESC, id").Find(&rewards, "campaign_id = ? AND expires_at > ? AND claimed < stock", campaignID, now).Error
	if err != nil {
		return nil, fmt.Errorf("list available rewards: %w", err)
	}
	return rewards, nil
}
