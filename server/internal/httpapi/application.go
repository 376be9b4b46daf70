package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/account"
	"perambo.app/server/internal/model"
)

func (h *handlers) ApplyAsOrganizer(c fiber.Ctx) error {
	body, err := decodeBody[api.OrganizerApplicationRequest](c)
	if err != nil {
		return err
	}
	profile, err := h.Accounts.ApplyAsOrganizer(c.Context(), getUser(c), body.OrganizationName, model.OrganizerType(body.OrganizerType))
	if err != nil {
		return err
	}
	return c.JSON(ToUser(profile))
}

func (h *handlers) ListOrganizerApplications(c fiber.Ctx, params api.ListOrganizerApplicationsParams) error {
	page, err := h.Accounts.ListApplications(c.Context(), getUser(c), (*model.ApplicationStatus)(params.Status), params.Cursor)
	if err != nil {
		return err
	}
	return c.JSON(api.OrganizerApplicationList{Items: mapItems(page.Items, toApplication), NextCursor: page.NextCursor})
}

func (h *handlers) ApproveOrganizerApplication(c fiber.Ctx, id api.ID) error {
	return h.decideApplication(c, id, model.ApplicationApproved)
}

func (h *handlers) RejectOrganizerApplication(c fiber.Ctx, id api.ID) error {
	return h.decideApplication(c, id, model.ApplicationRejected)
}

func (h *handlers) RevokeOrganizerApplication(c fiber.Ctx, id api.ID) error {
	return h.decideApplication(c, id, model.ApplicationRevoked)
}

func (h *handlers) decideApplication(c fiber.Ctx, id api.ID, decision model.ApplicationStatus) error {
	application, err := h.Accounts.DecideApplication(c.Context(), getUser(c), id, decision)
	if err != nil {
		return err
	}
	return c.JSON(toApplication(application))
}

func toApplication(application account.Application) api.OrganizerApplication {
	return api.OrganizerApplication{
		ID:               application.ID,
		ApplicantName:    application.ApplicantName,
		ApplicantEmail:   application.ApplicantEmail,
		OrganizationName: application.OrganizationName,
		OrganizerType:    api.OrganizerType(application.OrganizerType),
		Status:           api.ApplicationStatus(application.Status),
		CreatedAt:        application.CreatedAt,
		DecidedAt:        application.DecidedAt,
	}
}
