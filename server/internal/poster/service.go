// Package poster renders the A4 poster of a campaign.
package poster

import (
	"context"
	"image"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/link"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/reward"
)

const (
	maxPrizeCount = 4
	// pixelsPerMillimeter is about 300 dpi.
	pixelsPerMillimeter = 12
)

// Service renders posters.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	media     *media.Service
	publicURL string
}

// NewService returns a Service whose QR codes link to publicURL.
func NewService(db *gorm.DB, timeSource clock.Clock, mediaService *media.Service, publicURL string) *Service {
	return &Service{db: db, clock: timeSource, media: mediaService, publicURL: publicURL}
}

// Render returns the poster of a campaign that caller manages, with its most valuable rewards.
func (s *Service) Render(ctx context.Context, caller model.User, campaignID uuid.UUID, locale model.Locale) ([]byte, error) {
	db := s.db.WithContext(ctx)
	managed, err := campaign.FindManaged(db, caller, campaignID)
	if err != nil {
		return nil, err
	}
	rewards, err := reward.ListAvailable(db, campaignID, s.clock.Now())
	if err != nil {
		return nil, err
	}

	prizes := make([]prize, min(len(rewards), maxPrizeCount))
	pictureSize := image.Pt(prizeWidth*pixelsPerMillimeter, prizeHeight*pixelsPerMillimeter)
	for index := range prizes {
		prizes[index].Reward = rewards[index]
		if prizes[index].jpeg, err = s.media.RenderThumbnail(ctx, rewards[index].ImageKey, pictureSize); err != nil {
			return nil, err
		}
	}
	return renderPoster(managed, link.BuildCampaignURL(s.publicURL, managed.Slug), prizes, len(rewards), locale, s.clock.Now())
}
