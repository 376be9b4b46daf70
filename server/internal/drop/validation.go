package drop

import (
	"math"
	"slices"
	"unicode/utf8"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

// The request schema states the same limits. Imported rows do not pass through it.
const (
	maxTitleLength = 80
	minRadiusM     = 10
	maxRadiusM     = 200
	minCoins       = 1
	maxCoins       = 1000
)

var kinds = []model.DropKind{model.DropCollectible, model.DropQuiz, model.DropShowcase, model.DropMoment}

// Validate checks the kind, title, position, radius and coins of a drop in parent.
func Validate(parent model.Campaign, candidate model.Drop) apperror.FieldErrors {
	var fieldErrors apperror.FieldErrors
	fieldErrors.AddIf(!slices.Contains(kinds, candidate.Kind), "kind", "invalid")
	fieldErrors.AddIf(candidate.Title == "", "title", "required")
	fieldErrors.AddIf(utf8.RuneCountInString(candidate.Title) > maxTitleLength, "title", "too_long")
	fieldErrors.AddIf(candidate.RadiusM < minRadiusM, "radiusM", "too_small")
	fieldErrors.AddIf(candidate.RadiusM > maxRadiusM, "radiusM", "too_large")
	fieldErrors.AddIf(candidate.Coins < minCoins, "coins", "too_small")
	fieldErrors.AddIf(candidate.Coins > maxCoins, "coins", "too_large")

	switch point := (geo.Point{Lat: candidate.Lat, Lng: candidate.Lng}); {
	case point.IsValid():
		fieldErrors.AddIf(!campaign.IsInsideArea(parent, point), "lat", "outside_area")
	case math.Abs(point.Lat) <= 90:
		fieldErrors.Add("lng", "invalid")
	default:
		fieldErrors.Add("lat", "invalid")
	}
	return fieldErrors
}

func validateEdit(parent model.Campaign, current, edited Details) apperror.FieldErrors {
	fieldErrors := Validate(parent, edited.Drop)
	// Only an imported quiz may lack questions, and only while it is paused.
	mayBeEmpty := current.isEmptyQuiz() && edited.DeactivatedAt != nil
	fieldErrors.AddIf(edited.isEmptyQuiz() && !mayBeEmpty, "questions", "required")

	if current.CompletionCount > 0 {
		fieldErrors.AddIf(edited.Kind != current.Kind, "kind", "locked")
		fieldErrors.AddIf(edited.Kind == current.Kind && !haveSameStructure(current.Questions, edited.Questions), "questions", "locked")
	}
	return fieldErrors
}
