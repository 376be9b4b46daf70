package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/playerflag"
)

func (h *handlers) ListPlayerFlags(c fiber.Ctx, id api.ID, params api.ListPlayerFlagsParams) error {
	page, err := h.PlayerFlags.List(c.Context(), getUser(c), id, params.Cursor)
	if err != nil {
		return err
	}
	return c.JSON(api.PlayerFlagList{Items: mapItems(page.Items, toPlayerFlag), NextCursor: page.NextCursor})
}

func (h *handlers) DismissPlayerFlag(c fiber.Ctx, id api.ID) error {
	if err := h.PlayerFlags.Dismiss(c.Context(), getUser(c), id); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handlers) BlockFlaggedPlayer(c fiber.Ctx, id api.ID) error {
	if err := h.PlayerFlags.BlockPlayer(c.Context(), getUser(c), id); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func toPlayerFlag(flag playerflag.Details) api.PlayerFlag {
	return api.PlayerFlag{
		ID:                     flag.ID,
		Kind:                   api.PlayerFlagKind(flag.Kind),
		PlayerName:             flag.PlayerName,
		CoinBalance:            flag.CoinBalance,
		PendingRedemptionCount: flag.PendingRedemptionCount,
		IsBlocked:              flag.IsBlocked,
		CreatedAt:              flag.CreatedAt,
		DistanceM:              flag.DistanceM,
		DurationS:              flag.DurationS,
		IdleInviteeCount:       flag.IdleInviteeCount,
	}
}
