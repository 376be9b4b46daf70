package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/link"
)

func (h *handlers) CreateReferral(c fiber.Ctx) error {
	body, err := decodeBody[api.ReferralRequest](c)
	if err != nil {
		return err
	}
	invitation, err := h.Referrals.Invite(c.Context(), getUser(c), body.CampaignID, getOrZero(body.MomentPhotoURL))
	if err != nil {
		return err
	}
	if invitation.IsNew {
		c.Status(fiber.StatusCreated)
	}
	return c.JSON(api.Referral{Token: invitation.Token, URL: link.BuildInvitationURL(h.PublicURL, invitation.CampaignSlug, invitation.Token)})
}

func (h *handlers) GetReferral(c fiber.Ctx, token api.Token) error {
	slug, err := h.Referrals.FindCampaignSlug(c.Context(), token)
	if err != nil {
		return err
	}
	return c.JSON(api.ReferralTarget{CampaignSlug: slug})
}
