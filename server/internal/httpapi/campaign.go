package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/link"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pagination"
)

func (h *handlers) GetCampaignBySlug(c fiber.Ctx, slug string) error {
	found, err := h.Campaigns.GetBySlug(c.Context(), getOptionalUser(c), slug)
	if err != nil {
		return err
	}
	return c.JSON(h.toCampaign(found))
}

func (h *handlers) ListOrganizerCampaigns(c fiber.Ctx, params api.ListOrganizerCampaignsParams) error {
	page, err := h.Campaigns.ListManaged(c.Context(), getUser(c), (*model.CampaignStatus)(params.Status), params.Cursor)
	if err != nil {
		return err
	}
	return c.JSON(h.toCampaignList(page))
}

func (h *handlers) GetOrganizerCampaign(c fiber.Ctx, id api.ID) error {
	found, err := h.Campaigns.GetManaged(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.JSON(h.toCampaign(found))
}

func (h *handlers) CreateCampaign(c fiber.Ctx, params api.CreateCampaignParams) error {
	input, err := decodeCampaignInput(c)
	if err != nil {
		return err
	}
	input.IdempotencyKey = params.IdempotencyKey
	created, err := h.Campaigns.Create(c.Context(), getUser(c), input)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(h.toCampaign(created))
}

func (h *handlers) UpdateCampaign(c fiber.Ctx, id api.ID) error {
	input, err := decodeCampaignInput(c)
	if err != nil {
		return err
	}
	updated, err := h.Campaigns.Update(c.Context(), getUser(c), id, input)
	if err != nil {
		return err
	}
	return c.JSON(h.toCampaign(updated))
}

func (h *handlers) DeleteCampaign(c fiber.Ctx, id api.ID) error {
	if err := h.Campaigns.Delete(c.Context(), getUser(c), id); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) PublishCampaign(c fiber.Ctx, id api.ID) error {
	published, err := h.Campaigns.Publish(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.JSON(h.toCampaign(published))
}

func (h *handlers) EndCampaign(c fiber.Ctx, id api.ID) error {
	ended, err := h.Campaigns.End(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.JSON(h.toCampaign(ended))
}

func (h *handlers) DuplicateCampaign(c fiber.Ctx, id api.ID) error {
	draft, err := h.Campaigns.Duplicate(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(h.toCampaign(draft))
}

// decodeCampaignInput also reads a CampaignCreation, which differs only in its required fields.
func decodeCampaignInput(c fiber.Ctx) (campaign.Input, error) {
	body, err := decodeBody[api.CampaignUpdate](c)
	return campaign.Input{
		Name:               body.Name,
		Description:        body.Description,
		OrganizerName:      body.OrganizerName,
		OrganizerType:      (*model.OrganizerType)(body.OrganizerType),
		Slug:               body.Slug,
		StartsAt:           body.StartsAt,
		EndsAt:             body.EndsAt,
		CenterLat:          body.CenterLat,
		CenterLng:          body.CenterLng,
		RadiusKm:           body.RadiusKm,
		TimeZone:           body.TimeZone,
		CoverImageURL:      body.CoverImageURL,
		PickupInstructions: body.PickupInstructions,
		RulesText:          body.RulesText,
	}, err
}

func (h *handlers) toCampaignList(page pagination.Page[model.Campaign]) api.CampaignList {
	return api.CampaignList{Items: mapItems(page.Items, h.toCampaign), NextCursor: page.NextCursor}
}

func (h *handlers) toCampaign(source model.Campaign) api.Campaign {
	return api.Campaign{
		ID:                 source.ID,
		OwnerID:            source.OwnerID,
		Slug:               source.Slug,
		URL:                link.BuildCampaignURL(h.PublicURL, source.Slug),
		Name:               source.Name,
		Description:        source.Description,
		OrganizerName:      source.OrganizerName,
		OrganizerType:      api.OrganizerType(source.OrganizerType),
		CoverImageURL:      h.Media.BuildOptionalURL(source.CoverImageKey),
		PickupInstructions: omitZero(source.PickupInstructions),
		RulesText:          omitZero(source.RulesText),
		TimeZone:           source.TimeZone,
		StartsAt:           source.StartsAt,
		EndsAt:             source.EndsAt,
		EndedAt:            source.EndedAt,
		PrizesCloseAt:      source.PrizesCloseAt(),
		CenterLat:          source.CenterLat,
		CenterLng:          source.CenterLng,
		RadiusKm:           source.RadiusKm,
		AreaName:           omitZero(source.AreaName),
		Status:             api.CampaignStatus(source.StatusAt(h.Clock.Now())),
		IsDemo:             source.IsDemo,
		DropCount:          source.ActiveDropCount,
		TotalCoins:         source.TotalCoins,
		CreatedAt:          source.CreatedAt,
	}
}
