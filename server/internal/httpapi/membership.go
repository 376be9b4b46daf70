package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/membership"
)

func (h *handlers) ListMemberships(c fiber.Ctx, params api.ListMembershipsParams) error {
	page, err := h.Memberships.List(c.Context(), getUser(c), params.Cursor)
	if err != nil {
		return err
	}
	return c.JSON(api.MembershipList{Items: mapItems(page.Items, h.toMembership), NextCursor: page.NextCursor})
}

func (h *handlers) JoinCampaign(c fiber.Ctx, id api.ID) error {
	body, err := decodeBody[api.JoinRequest](c)
	if err != nil {
		return err
	}
	request := membership.JoinRequest{ReferralToken: getOrZero(body.ReferralToken)}
	if body.Lat != nil && body.Lng != nil {
		request.Position = &geo.Point{Lat: *body.Lat, Lng: *body.Lng}
	}
	joined, err := h.Memberships.Join(c.Context(), getUser(c), id, request)
	if err != nil {
		return convertDuplicate(err, h.toMembership)
	}
	return c.Status(fiber.StatusCreated).JSON(h.toMembership(joined))
}

func (h *handlers) MoveDemo(c fiber.Ctx, id api.ID) error {
	body, err := decodeBody[api.Position](c)
	if err != nil {
		return err
	}
	if err := h.Memberships.MoveDemo(c.Context(), getUser(c), id, geo.Point(body)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) toMembership(source membership.Details) api.Membership {
	return api.Membership{
		ID:                 source.ID,
		UserID:             getOrZero(source.UserID),
		CampaignID:         source.CampaignID,
		Campaign:           h.toCampaign(source.Campaign),
		JoinedAt:           source.JoinedAt,
		CoinBalance:        source.CoinBalance,
		CompletedDropCount: source.CompletedDropCount,
		DropCount:          source.Campaign.ActiveDropCount,
		ReferralCount:      source.ReferralCount,
		IsBlocked:          source.BlockedAt != nil,
	}
}
