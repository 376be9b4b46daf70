package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/reward"
)

func (h *handlers) ListRewards(c fiber.Ctx, id api.ID) error {
	offers, err := h.Rewards.List(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.JSON(api.RewardList{Items: mapItems(offers, h.toReward)})
}

func (h *handlers) CreateReward(c fiber.Ctx, id api.ID, params api.CreateRewardParams) error {
	input, err := decodeRewardInput(c)
	if err != nil {
		return err
	}
	input.IdempotencyKey = params.IdempotencyKey
	created, err := h.Rewards.Create(c.Context(), getUser(c), id, input)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(h.toReward(created))
}

func (h *handlers) UpdateReward(c fiber.Ctx, id api.ID) error {
	input, err := decodeRewardInput(c)
	if err != nil {
		return err
	}
	updated, err := h.Rewards.Update(c.Context(), getUser(c), id, input)
	if err != nil {
		return err
	}
	return c.JSON(h.toReward(updated))
}

func (h *handlers) DeleteReward(c fiber.Ctx, id api.ID) error {
	if err := h.Rewards.Delete(c.Context(), getUser(c), id); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// decodeRewardInput also reads a RewardCreation, which differs only in its required fields.
func decodeRewardInput(c fiber.Ctx) (reward.Input, error) {
	body, err := decodeBody[api.RewardUpdate](c)
	return reward.Input{
		Title:          body.Title,
		ImageURL:       body.ImageURL,
		Cost:           body.Cost,
		Stock:          body.Stock,
		PerPlayerLimit: body.PerPlayerLimit,
		ExpiresAt:      body.ExpiresAt,
	}, err
}

func (h *handlers) toReward(source reward.Offer) api.Reward {
	return api.Reward{
		ID:             source.ID,
		CampaignID:     source.CampaignID,
		Title:          source.Title,
		ImageURL:       h.Media.BuildURL(source.ImageKey),
		Cost:           source.Cost,
		Stock:          source.Stock,
		Claimed:        source.Claimed,
		ExpiresAt:      source.ExpiresAt,
		PerPlayerLimit: source.PerPlayerLimit,
		IsSymbolic:     source.IsSymbolic,
	}
}
