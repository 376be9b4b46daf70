package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/reward"
)

func (h *handlers) ListRedemptions(c fiber.Ctx, params api.ListRedemptionsParams) error {
	page, err := h.Rewards.ListTickets(c.Context(), getUser(c), params.Cursor)
	if err != nil {
		return err
	}
	return c.JSON(api.RedemptionList{Items: mapItems(page.Items, h.toRedemption), NextCursor: page.NextCursor})
}

func (h *handlers) ClaimReward(c fiber.Ctx, id api.ID, params api.ClaimRewardParams) error {
	result, err := h.Rewards.Claim(c.Context(), getUser(c), id, params.IdempotencyKey)
	if err != nil {
		return convertDuplicate(err, h.toClaimResult)
	}
	return c.Status(fiber.StatusCreated).JSON(h.toClaimResult(result))
}

func (h *handlers) FulfilRedemption(c fiber.Ctx, code api.RedemptionCode) error {
	ticket, err := h.Rewards.Fulfil(c.Context(), getUser(c), code)
	if err != nil {
		return convertDuplicate(err, h.toDeskRedemption)
	}
	return c.JSON(h.toDeskRedemption(ticket))
}

func (h *handlers) UndoFulfilment(c fiber.Ctx, code api.RedemptionCode) error {
	ticket, err := h.Rewards.Undo(c.Context(), getUser(c), code)
	if err != nil {
		return err
	}
	return c.JSON(h.toDeskRedemption(ticket))
}

func (h *handlers) toClaimResult(source reward.ClaimResult) api.ClaimResult {
	return api.ClaimResult{Redemption: h.toRedemption(source.Ticket), CoinBalance: source.CoinBalance}
}

func (h *handlers) toDeskRedemption(source reward.DeskTicket) api.Redemption {
	converted := h.toRedemption(source.Ticket)
	converted.Desk = &api.DeskDetails{
		PlayerName:      source.PlayerName,
		IsPlayerFlagged: source.IsPlayerFlagged,
		FulfilledByID:   source.FulfilledBy,
		FulfilledByName: source.FulfilledByName,
	}
	if source.FulfilledAt != nil {
		converted.Desk.UndoableUntil = new(source.FulfilledAt.Add(reward.UndoWindow))
	}
	return converted
}

func (h *handlers) toRedemption(source reward.Ticket) api.Redemption {
	return api.Redemption{
		ID:                 source.ID,
		RewardID:           source.RewardID,
		CampaignID:         source.CampaignID,
		CampaignName:       source.CampaignName,
		TimeZone:           source.TimeZone,
		PickupInstructions: omitZero(source.PickupInstructions),
		Code:               source.Code,
		Status:             api.RedemptionStatus(source.StatusAt(h.Clock.Now())),
		Title:              source.Title,
		ImageURL:           h.Media.BuildURL(source.ImageKey),
		Cost:               source.Cost,
		CreatedAt:          source.CreatedAt,
		ExpiresAt:          source.ExpiresAt,
		FulfilledAt:        source.FulfilledAt,
	}
}
