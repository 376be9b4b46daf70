package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/model"
)

func (h *handlers) ListOrganizerDrops(c fiber.Ctx, id api.ID) error {
	drops, err := h.Drops.ListForOrganizer(c.Context(), getUser(c), id)
	if err != nil {
		return err
	}
	return c.JSON(api.DropList{Items: mapItems(drops, h.toOrganizerDrop)})
}

func (h *handlers) CreateDrop(c fiber.Ctx, id api.ID, params api.CreateDropParams) error {
	input, err := decodeDropInput(c)
	if err != nil {
		return err
	}
	input.IdempotencyKey = params.IdempotencyKey
	created, err := h.Drops.Create(c.Context(), getUser(c), id, input)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(h.toOrganizerDrop(created))
}

func (h *handlers) UpdateDrop(c fiber.Ctx, id api.ID) error {
	input, err := decodeDropInput(c)
	if err != nil {
		return err
	}
	updated, err := h.Drops.Update(c.Context(), getUser(c), id, input)
	if err != nil {
		return err
	}
	return c.JSON(h.toOrganizerDrop(updated))
}

func (h *handlers) DeleteDrop(c fiber.Ctx, id api.ID) error {
	if err := h.Drops.Delete(c.Context(), getUser(c), id); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// decodeDropInput also reads a DropCreation, which differs only in its required fields.
func decodeDropInput(c fiber.Ctx) (drop.Input, error) {
	body, err := decodeBody[api.DropUpdate](c)
	input := drop.Input{
		Kind:       (*model.DropKind)(body.Kind),
		Title:      body.Title,
		Lat:        body.Lat,
		Lng:        body.Lng,
		RadiusM:    body.RadiusM,
		Coins:      body.Coins,
		AssetURL:   body.AssetURL,
		OverlayURL: body.OverlayURL,
		IsActive:   body.Active,
	}
	if body.Questions != nil {
		input.Questions = new(mapItems(*body.Questions, toQuestionInput))
	}
	return input, err
}

func toQuestionInput(source api.QuestionInput) drop.QuestionInput {
	return drop.QuestionInput{
		Type:   model.QuestionType(source.Type),
		Prompt: source.Prompt,
		Options: mapItems(getOrZero(source.Options), func(option api.QuestionOptionInput) drop.OptionInput {
			return drop.OptionInput{ImageURL: option.ImageURL, Label: getOrZero(option.Label)}
		}),
		CorrectOptionIndex: source.CorrectOptionIndex,
		SliderMin:          source.SliderMin,
		SliderMax:          source.SliderMax,
	}
}

func (h *handlers) toOrganizerDrop(source drop.Details) api.Drop {
	converted := h.toDrop(source)
	converted.CompletionCount = &source.CompletionCount
	return converted
}

func (h *handlers) toDrop(source drop.Details) api.Drop {
	converted := api.Drop{
		ID:         source.ID,
		CampaignID: source.CampaignID,
		Kind:       api.DropKind(source.Kind),
		Title:      source.Title,
		Lat:        source.Lat,
		Lng:        source.Lng,
		RadiusM:    source.RadiusM,
		Coins:      source.Coins,
		AssetURL:   h.Media.BuildOptionalURL(source.AssetKey),
		AssetBytes: source.AssetByteCount,
		OverlayURL: h.Media.BuildOptionalURL(source.OverlayKey),
		Active:     source.DeactivatedAt == nil,
		Questions:  mapItems(source.Questions, h.toQuestion),
	}
	if box := source.BoundingBox; box != nil {
		converted.BoundingBoxSize, converted.BoundingBoxCenter = new(box.Size[:]), new(box.Center[:])
	}
	return converted
}

func (h *handlers) toQuestion(source model.QuizQuestion) api.Question {
	converted := api.Question{
		ID:              source.ID,
		Order:           source.Position,
		Type:            api.QuestionType(source.Type),
		Prompt:          source.Prompt,
		CorrectOptionID: source.CorrectOptionID,
	}
	switch source.Type {
	case model.QuestionImageChoice:
		converted.Options = new(mapItems(source.Options, func(option model.QuestionOption) api.QuestionOption {
			return api.QuestionOption{ID: option.ID, ImageURL: h.Media.BuildURL(option.ImageKey), Label: omitZero(option.Label)}
		}))
	case model.QuestionHearts, model.QuestionStars:
		converted.ScaleMax = new(model.RatingScaleMax)
	case model.QuestionSlider:
		converted.SliderMin, converted.SliderMax = source.SliderMin, source.SliderMax
	}
	return converted
}
