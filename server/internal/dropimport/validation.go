package dropimport

import (
	"slices"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/dropimport/dropfile"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

func readRows(parent model.Campaign, content []byte) ([]dropfile.Row, error) {
	rows, err := dropfile.Parse(content)
	for index := range rows {
		validateRow(parent, &rows[index])
	}
	return rows, err
}

// validateRow adds the errors of the drop rules to those of reading, one per field, and removes a
// point that no map can show.
func validateRow(parent model.Campaign, row *dropfile.Row) {
	if row.Kind == model.DropMoment {
		row.Coins = model.ReferralCoins
	}
	if row.Point != nil && isSwapped(parent, *row.Point) {
		row.AddError("lat", "coordinates_swapped")
	}
	for _, ruleError := range drop.Validate(parent, toDrop(*row)) {
		isPositionError := ruleError.Field == "lat" || ruleError.Field == "lng"
		hasError := slices.ContainsFunc(row.Errors, func(other apperror.FieldError) bool { return other.Field == ruleError.Field })
		if !hasError && (row.Point != nil || !isPositionError) {
			row.Errors = append(row.Errors, ruleError)
		}
	}
	if row.Point != nil && !row.Point.IsValid() {
		row.Point = nil
	}
}

// isSwapped reports a point that lies in the area, or on Earth, only with its coordinates exchanged.
func isSwapped(parent model.Campaign, point geo.Point) bool {
	swapped := geo.Point{Lat: point.Lng, Lng: point.Lat}
	if !swapped.IsValid() {
		return false
	}
	return !point.IsValid() || (!campaign.IsInsideArea(parent, point) && campaign.IsInsideArea(parent, swapped))
}

func selectValidDrops(rows []dropfile.Row) []model.Drop {
	var drops []model.Drop
	for _, row := range rows {
		if len(row.Errors) == 0 {
			drops = append(drops, toDrop(row))
		}
	}
	return drops
}

func toDrop(row dropfile.Row) model.Drop {
	result := model.Drop{Kind: row.Kind, Title: row.Title, RadiusM: row.RadiusM, Coins: row.Coins}
	if row.Point != nil {
		result.Lat, result.Lng = row.Point.Lat, row.Point.Lng
	}
	return result
}
