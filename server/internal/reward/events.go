package reward

import (
	"github.com/google/uuid"

	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/realtime"
)

// PublishRefunds announces refunds whose transaction has committed.
func (s *Service) PublishRefunds(refunds []ledger.Refund) {
	for _, refund := range refunds {
		s.publishRedemptionChange(refund.UserID, refund.CampaignID, refund.RedemptionID, realtime.ReasonRefunded)
		s.publishCoinsAndStock(refund.UserID, refund.CampaignID)
	}
}

// publishRedemptionChange tells the holder, who is nil after account deletion.
func (s *Service) publishRedemptionChange(holderID *uuid.UUID, campaignID, redemptionID uuid.UUID, reason realtime.Reason) {
	if holderID != nil {
		s.events.PublishToUser(*holderID, realtime.Event{
			Type: realtime.EventRedemption, CampaignID: campaignID, RedemptionID: redemptionID, Reason: reason,
		})
	}
}

func (s *Service) publishCoinsAndStock(holderID *uuid.UUID, campaignID uuid.UUID) {
	if holderID != nil {
		s.events.PublishToUser(*holderID, realtime.Event{Type: realtime.EventBalance, CampaignID: campaignID})
	}
	s.events.PublishToCampaign(campaignID, realtime.EventRewards)
}
