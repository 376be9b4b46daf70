package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"perambo.app/server/api"
	"perambo.app/server/internal/place"
)

func (h *handlers) SearchPlaces(c fiber.Ctx, params api.SearchPlacesParams) error {
	places, err := h.Places.Search(c.Context(), params.Q)
	if err != nil {
		return err
	}
	return c.JSON(api.PlaceList{Items: mapItems(places, toPlace)})
}

func toPlace(found place.Place) api.Place {
	return api.Place{
		Name:        found.Name,
		Region:      omitZero(found.Region),
		CountryCode: omitZero(found.CountryCode),
		TimeZone:    omitZero(found.TimeZone),
		Lat:         found.Lat,
		Lng:         found.Lng,
	}
}
