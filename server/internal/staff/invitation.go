package staff

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/database"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/realtime"
)

const (
	invitationLifetime = 48 * time.Hour
	// expiredRetention is how long an old link reads as expired rather than as unknown.
	expiredRetention = 30 * 24 * time.Hour
)

var errInvitationNotFound = apperror.NotFound("not_found", "staff invitation not found")

// IssuedInvitation carries the token, which is stored only as a hash.
type IssuedInvitation struct {
	model.StaffInvitation
	Token string
}

// CreateInvitation issues an invitation for one person to a campaign that caller manages.
func (s *Service) CreateInvitation(ctx context.Context, caller model.User, campaignID uuid.UUID) (IssuedInvitation, error) {
	now := s.clock.Now()
	token := rand.Text()
	invitation := model.StaffInvitation{
		ID: ledger.NewID(), CampaignID: campaignID, TokenHash: s.tokenKey.Hash(token), CreatedAt: now, ExpiresAt: now.Add(invitationLifetime),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		parent, err := campaign.LockManaged(tx, caller, campaignID)
		if err != nil {
			return err
		}
		if parent.IsDemo {
			return campaign.ErrDemoProtected
		}
		if err := s.checkLimit(tx, campaignID); err != nil {
			return err
		}
		return tx.Create(&invitation).Error
	})
	if err != nil {
		return IssuedInvitation{}, fmt.Errorf("create staff invitation: %w", err)
	}
	return IssuedInvitation{StaffInvitation: invitation, Token: token}, nil
}

// FindInvitationCampaign returns the campaign of an invitation that caller can accept.
func (s *Service) FindInvitationCampaign(ctx context.Context, caller model.User, token string) (model.Campaign, error) {
	db := s.db.WithContext(ctx)
	invitation, err := s.findUsableInvitation(db, caller, token)
	if err != nil {
		return model.Campaign{}, err
	}
	return database.Take[model.Campaign](db.Where("id = ?", invitation.CampaignID), errInvitationNotFound)
}

// findUsableInvitation returns the invitation of token if it is open, or if caller accepted it.
func (s *Service) findUsableInvitation(db *gorm.DB, caller model.User, token string) (model.StaffInvitation, error) {
	invitation, err := database.Take[model.StaffInvitation](db.Where("token_hash = ?", s.tokenKey.Hash(token)), errInvitationNotFound)
	if err != nil {
		return model.StaffInvitation{}, err
	}
	isOpen := invitation.AcceptedBy == nil && s.clock.Now().Before(invitation.ExpiresAt)
	isAcceptedByCaller := invitation.AcceptedBy != nil && *invitation.AcceptedBy == caller.ID
	if !isOpen && !isAcceptedByCaller {
		return model.StaffInvitation{}, apperror.Invalid("staff_invitation_expired", "the invitation is used or past its expiry")
	}
	return invitation, nil
}

// AcceptInvitation adds caller to the staff and returns the campaign. A repeat by the same person
// succeeds until they are revoked.
func (s *Service) AcceptInvitation(ctx context.Context, caller model.User, token string) (model.Campaign, error) {
	var parent model.Campaign
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		tokenHash := s.tokenKey.Hash(token)
		// Every change of a team holds the lock of its campaign.
		lockQuery := tx.Clauses(ledger.RowLock).Where("id = (SELECT campaign_id FROM staff_invitations WHERE token_hash = ?)", tokenHash)
		if parent, err = database.Take[model.Campaign](lockQuery, errInvitationNotFound); err != nil {
			return err
		}
		invitation, err := s.findUsableInvitation(tx, caller, token)
		if err != nil {
			return err
		}
		return s.admitMember(tx, caller, parent, invitation)
	})
	if err != nil {
		return model.Campaign{}, fmt.Errorf("accept staff invitation: %w", err)
	}
	event := realtime.Event{Type: realtime.EventCampaign, CampaignID: parent.ID}
	s.events.PublishToUser(caller.ID, event)
	s.events.PublishToUser(parent.OwnerID, event)
	return parent, nil
}

func (s *Service) admitMember(tx *gorm.DB, caller model.User, parent model.Campaign, invitation model.StaffInvitation) error {
	// An organizer who tries their own link does not use it up.
	isOwner := caller.ID == parent.OwnerID && parent.IsManagedBy(caller)
	if isOwner || invitation.AcceptedBy != nil {
		return nil
	}
	member := model.StaffMember{UserID: caller.ID, CampaignID: parent.ID, CreatedAt: s.clock.Now()}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&member).Error; err != nil {
		return err
	}
	return tx.Model(&invitation).Update("accepted_by", caller.ID).Error
}

// RevokeInvitation voids an invitation. Whoever has accepted it stays on the staff.
func (s *Service) RevokeInvitation(ctx context.Context, caller model.User, id uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		invitation, err := database.Take[model.StaffInvitation](tx.Where("id = ?", id), errInvitationNotFound)
		if err != nil {
			return err
		}
		if _, err := campaign.LockManaged(tx, caller, invitation.CampaignID); err != nil {
			return err
		}
		return tx.Delete(&invitation).Error
	})
	if err != nil {
		return fmt.Errorf("revoke staff invitation: %w", err)
	}
	return nil
}

// PurgeInvitations deletes the invitations that expired over 30 days ago.
func (s *Service) PurgeInvitations(ctx context.Context) error {
	err := s.db.WithContext(ctx).Delete(&model.StaffInvitation{}, "expires_at <= ?", s.clock.Now().Add(-expiredRetention)).Error
	if err != nil {
		return fmt.Errorf("purge staff invitations: %w", err)
	}
	return nil
}

func (s *Service) checkLimit(tx *gorm.DB, campaignID uuid.UUID) error {
	var memberCount, invitationCount int64
	if err := tx.Model(&model.StaffMember{}).Where("campaign_id = ?", campaignID).Count(&memberCount).Error; err != nil {
		return err
	}
	if err := s.queryOpenInvitations(tx, campaignID).Count(&invitationCount).Error; err != nil {
		return err
	}
	if memberCount+invitationCount >= MaxCountPerCampaign {
		return apperror.Invalid("staff_limit_reached", "%d members and %d open invitations reach the limit of %d",
			memberCount, invitationCount, MaxCountPerCampaign)
	}
	return nil
}
