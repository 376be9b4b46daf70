package membership

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/demo"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

// JoinRequest holds the optional parts of a join. The demo requires Position.
type JoinRequest struct {
	ReferralToken string
	Position      *geo.Point
}

// Join makes caller a member of a live campaign and pays the inviter, if any. An invalid token
// never blocks the join. A repeat is already_joined with the Details, also after the end.
func (s *Service) Join(ctx context.Context, caller model.User, campaignID uuid.UUID, request JoinRequest) (Details, error) {
	db := s.db.WithContext(ctx)
	return ledger.RetryOnConflict(func() (Details, error) { return s.attemptJoin(db, caller, campaignID, request) })
}

func (s *Service) attemptJoin(db *gorm.DB, caller model.User, campaignID uuid.UUID, request JoinRequest) (Details, error) {
	parent, existing, err := campaign.FindJoined(db, caller, campaignID)
	parent = demo.TranslateCampaign(parent, caller.Locale)
	if err == nil {
		return Details{}, describeRepeatedJoin(db, parent, existing)
	}
	if !errors.Is(err, campaign.ErrNotMember) {
		return Details{}, err
	}
	now := s.clock.Now()
	switch status := parent.StatusAt(now); {
	case status == model.CampaignDraft:
		return Details{}, campaign.ErrNotLive
	case status == model.CampaignEnded:
		return Details{}, campaign.ErrEnded
	case parent.IsDemo && request.Position == nil:
		return Details{}, apperror.Invalid("position_required", "joining the demo requires lat and lng")
	}

	created := model.Membership{ID: ledger.NewID(), UserID: &caller.ID, CampaignID: campaignID, JoinedAt: now}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := s.insertMembership(tx, caller, &created, request.ReferralToken); err != nil || !parent.IsDemo {
			return err
		}
		return s.demo.CreateDrops(tx, campaignID, caller.ID, *request.Position)
	})
	if err != nil {
		return Details{}, err
	}

	event := realtime.Event{Type: realtime.EventBalance, CampaignID: campaignID}
	s.events.PublishToUser(caller.ID, event)
	if created.ReferredBy != nil {
		event.Reason = realtime.ReasonFriendJoined
		s.events.PublishToUser(*created.ReferredBy, event)
	}
	return Details{Membership: created, Campaign: parent}, nil
}

// insertMembership saves created, and sets its ReferredBy if an inviter is paid.
func (s *Service) insertMembership(tx *gorm.DB, caller model.User, created *model.Membership, referralToken string) error {
	if err := account.LockAgainstDeletion(tx, caller.ID); err != nil {
		return err
	}
	inviter, err := s.referrals.RegisterJoin(tx, created.CampaignID, caller, referralToken)
	if err != nil {
		return err
	}
	if inviter != nil {
		created.ReferredBy = inviter.UserID
	}
	err = tx.Create(created).Error
	switch {
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return ledger.ErrConflict
	case err != nil:
		return fmt.Errorf("insert membership: %w", err)
	case inviter == nil:
		return nil
	}
	return ledger.RecordReferral(tx, *inviter, caller.ID)
}

func describeRepeatedJoin(db *gorm.DB, parent model.Campaign, existing model.Membership) error {
	var details Details
	if err := queryDetails(db).Take(&details, "id = ?", existing.ID).Error; err != nil {
		return fmt.Errorf("find membership: %w", err)
	}
	details.Campaign = parent
	return apperror.Duplicate("already_joined", "the caller has already joined campaign %s", parent.ID).WithResult(details)
}

// MoveDemo places the unfinished demo drops of caller around position.
func (s *Service) MoveDemo(ctx context.Context, caller model.User, campaignID uuid.UUID, position geo.Point) error {
	db := s.db.WithContext(ctx)
	parent, membership, err := campaign.FindJoined(db, caller, campaignID)
	if err != nil {
		return err
	}
	if !parent.IsDemo {
		return apperror.Invalid("not_a_demo", "campaign %s is not the demo", campaignID)
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if _, err := ledger.LockMemberships(tx, "id = ?", membership.ID); err != nil {
			return err
		}
		return demo.MoveDrops(tx, caller.ID, position)
	})
	if err != nil {
		return err
	}
	s.events.PublishToUser(caller.ID, realtime.Event{Type: realtime.EventDrops, CampaignID: campaignID})
	return nil
}
