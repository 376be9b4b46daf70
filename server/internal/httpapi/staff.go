package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/link"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/staff"
)

func (h *handlers) ListStaffCampaigns(c fiber.Ctx, params api.ListStaffCampaignsParams) error {
	page, err := h.Staff.ListCampaigns(c.Context(), getUser(c), params.Cursor)
	if err != nil {
		return err
	}
	return c.JSON(h.toCampaignList(page))
}

func (h *handlers) GetTeam(c fiber.Ctx, id api.ID) error {
	team, err := h.Staff.GetTeam(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.JSON(api.Team{Members: mapItems(team.Members, toStaffMember), Invitations: mapItems(team.Invitations, toStaffInvitation)})
}

func (h *handlers) RevokeStaffMember(c fiber.Ctx, id, userID api.ID) error {
	if err := h.Staff.RevokeMember(c.Context(), getUser(c), id, userID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) CreateStaffInvitation(c fiber.Ctx, id api.ID) error {
	issued, err := h.Staff.CreateInvitation(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(api.StaffInvitationLink{
		ID:        issued.ID,
		Token:     issued.Token,
		URL:       link.BuildStaffInvitationURL(h.PublicURL, issued.Token),
		ExpiresAt: issued.ExpiresAt,
	})
}

func (h *handlers) GetStaffInvitation(c fiber.Ctx, token api.Token) error {
	target, err := h.Staff.FindInvitationCampaign(c.Context(), getUser(c), token)
	if err != nil {
		return err
	}
	return c.JSON(api.StaffInvitationTarget{CampaignName: target.Name, OrganizerName: target.OrganizerName})
}

func (h *handlers) AcceptStaffInvitation(c fiber.Ctx, token api.Token) error {
	staffed, err := h.Staff.AcceptInvitation(c.Context(), getUser(c), token)
	if err != nil {
		return err
	}
	return c.JSON(h.toCampaign(staffed))
}

func (h *handlers) RevokeStaffInvitation(c fiber.Ctx, id api.ID) error {
	if err := h.Staff.RevokeInvitation(c.Context(), getUser(c), id); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func toStaffMember(source staff.Member) api.StaffMember {
	return api.StaffMember{
		UserID:          source.UserID,
		DisplayName:     source.DisplayName,
		Email:           source.Email,
		FulfilmentCount: source.FulfilmentCount,
		CreatedAt:       source.CreatedAt,
	}
}

func toStaffInvitation(source model.StaffInvitation) api.StaffInvitation {
	return api.StaffInvitation{ID: source.ID, ExpiresAt: source.ExpiresAt, CreatedAt: source.CreatedAt}
}
