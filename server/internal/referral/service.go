// Package referral issues invitation tokens and pays inviters.
package referral

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"perambo.app/server/internal/account"
	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/clock"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/media"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/secret"
	"perambo.app/server/internal/shortcode"
)

// Invitation is the reusable token of a membership. IsNew is true if the call created it.
type Invitation struct {
	Token        string
	CampaignSlug string
	IsNew        bool
}

// Service manages referrals.
type Service struct {
	db         *gorm.DB
	clock      clock.Clock
	media      *media.Service
	mailboxKey secret.Key
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, media *media.Service, secretKey string) *Service {
	return &Service{db: db, clock: clock, media: media, mailboxKey: secret.DeriveKey(secretKey, "referral-mailbox")}
}

// Invite returns the invitation of caller to a live campaign. A momentPhotoURL other than "" is
// recorded as shared, once.
func (s *Service) Invite(ctx context.Context, caller model.User, campaignID uuid.UUID, momentPhotoURL string) (Invitation, error) {
	db := s.db.WithContext(ctx)
	parent, membership, err := campaign.FindJoined(db, caller, campaignID)
	switch {
	case err != nil:
		return Invitation{}, err
	case membership.BlockedAt != nil:
		return Invitation{}, campaign.ErrPlayerBlocked
	case parent.StatusAt(s.clock.Now()) == model.CampaignEnded:
		return Invitation{}, campaign.ErrEnded
	}
	return ledger.RetryOnConflict(func() (Invitation, error) {
		invitation := Invitation{CampaignSlug: parent.Slug}
		err := db.Transaction(func(tx *gorm.DB) (err error) {
			if invitation.Token, invitation.IsNew, err = ensureToken(tx, membership.ID); err != nil || momentPhotoURL == "" {
				return err
			}
			return s.recordMoment(tx, caller, campaignID, invitation.Token, momentPhotoURL)
		})
		return invitation, err
	})
}

// FindCampaignSlug returns the slug of the campaign that a typed or linked token invites to.
func (s *Service) FindCampaignSlug(ctx context.Context, typedToken string) (string, error) {
	var slug string
	if token, isWellFormed := shortcode.Normalize(typedToken); isWellFormed {
		err := s.db.WithContext(ctx).
			Raw("SELECT slug FROM campaigns WHERE id = (SELECT campaign_id FROM memberships WHERE referral_token = ?)", token).
			Scan(&slug).Error
		if err != nil {
			return "", fmt.Errorf("find campaign of token: %w", err)
		}
	}
	if slug == "" {
		return "", apperror.NotFound("not_found", "no invitation has this token")
	}
	return slug, nil
}

// ensureToken locks the membership and gives it a token if it has none.
func ensureToken(tx *gorm.DB, membershipID uuid.UUID) (token string, isNew bool, err error) {
	memberships, err := ledger.LockMemberships(tx, "id = ? AND user_id IS NOT NULL", membershipID)
	switch {
	case err != nil:
		return "", false, err
	case len(memberships) == 0:
		return "", false, account.ErrDeleted
	case memberships[0].ReferralToken != nil:
		return *memberships[0].ReferralToken, false, nil
	}
	token = shortcode.Generate()
	err = tx.Model(&memberships[0]).Update("referral_token", token).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return "", false, ledger.ErrConflict
	}
	if err != nil {
		return "", false, fmt.Errorf("save referral token: %w", err)
	}
	return token, true, nil
}

func (s *Service) recordMoment(tx *gorm.DB, caller model.User, campaignID uuid.UUID, token, photoURL string) error {
	photoKey, err := s.media.ResolveURL(tx, caller.ID, model.PurposeMoment, "momentPhotoUrl", photoURL)
	if err != nil {
		return err
	}
	sent := model.Referral{
		ID:             ledger.NewID(),
		CampaignID:     campaignID,
		InviterID:      &caller.ID,
		Token:          token,
		MomentPhotoKey: &photoKey,
		Status:         model.ReferralSent,
		CreatedAt:      s.clock.Now(),
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&sent).Error; err != nil {
		return fmt.Errorf("record shared moment: %w", err)
	}
	return nil
}
