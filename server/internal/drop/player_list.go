package drop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/database/batch"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/model"
)

// PlayerView is what decides a member's drop list. Outside the demo, all members who read the same
// DropsVersion see the same drops. Campaign holds only the columns of playerViewQuery.
type PlayerView struct {
	Campaign model.Campaign `gorm:"embedded"`
	IsMember bool
	// CompletedDropIDs also has drops of other campaigns.
	CompletedDropIDs []uuid.UUID `gorm:"serializer:json"`
}

type playerViewKey struct {
	UserID     uuid.UUID `json:"user_id"`
	CampaignID uuid.UUID `json:"campaign_id"`
}

var playerViewQuery = batch.NewQuery[playerViewKey, PlayerView]("user_id uuid, campaign_id uuid", `
	SELECT ordinality, id, owner_id, published_at, is_demo, drops_version,
		(SELECT true FROM memberships WHERE user_id = input.user_id AND campaign_id = input.campaign_id) AS is_member,
		(SELECT json_agg(drop_id) FROM completions WHERE user_id = input.user_id) AS completed_drop_ids
	FROM input JOIN campaigns ON id = campaign_id`)

// FindPlayerView returns the view of a campaign that caller has joined.
func (s *Service) FindPlayerView(ctx context.Context, caller model.User, campaignID uuid.UUID) (PlayerView, error) {
	view, err := s.playerViews.Run(ctx, playerViewKey{UserID: caller.ID, CampaignID: campaignID})
	switch {
	case err != nil:
		return PlayerView{}, fmt.Errorf("read player view: %w", err)
	case view == nil || !view.Campaign.IsVisibleTo(&caller):
		return PlayerView{}, campaign.ErrNotFound
	case !view.IsMember:
		return PlayerView{}, campaign.ErrNotMember
	}
	return *view, nil
}

// ListForPlayer returns the active drops of the view of caller, without the correct answers.
func (s *Service) ListForPlayer(ctx context.Context, caller model.User, view PlayerView) ([]Details, error) {
	db := s.db.WithContext(ctx)
	if !view.Campaign.IsDemo {
		return findPlayerDetails(db, db.Where(model.SharedDropsOfCampaign, view.Campaign.ID))
	}
	drops, err := findPlayerDetails(db, db.Where("assigned_user_id = ?", caller.ID))
	for index := range drops {
		demo.TranslateDrop(&drops[index].Drop, drops[index].Questions, caller.Locale)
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
