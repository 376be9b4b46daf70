package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/completion"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

func (h *handlers) CompleteDrop(c fiber.Ctx, id api.ID) error {
	body, err := decodeBody[api.CompletionRequest](c)
	if err != nil {
		return err
	}
	result, err := h.Completions.Complete(c.Context(), getUser(c), id, completion.Request{
		Position:    geo.Point{Lat: body.Lat, Lng: body.Lng},
		AccuracyM:   body.AccuracyM,
		IsMocked:    getOrZero(body.Mocked),
		Source:      model.CompletionSource(body.Source),
		CompletedAt: body.CompletedAt,
		Answers:     mapItems(getOrZero(body.Answers), toAnswer),
	})
	if err != nil {
		return convertDuplicate(err, toCompletionResult)
	}
	return c.Status(fiber.StatusCreated).JSON(toCompletionResult(result))
}

func toAnswer(source api.Answer) model.Answer {
	return model.Answer{QuestionID: source.QuestionID, OptionID: source.OptionID, Value: source.Value}
}

func toCompletionResult(source completion.Result) api.CompletionResult {
	return api.CompletionResult{
		CoinsAwarded: source.CoinsAwarded,
		CoinBalance:  source.CoinBalance,
		Source:       api.CompletionSource(source.Source),
	}
}
