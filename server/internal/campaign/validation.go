package campaign

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

// validateEdit checks the rules that the request schema cannot state.
func validateEdit(current, edited model.Campaign, now time.Time) apperror.FieldErrors {
	var fieldErrors apperror.FieldErrors
	// The schema accepts a text of only non-ASCII spaces, which trimming empties.
	fieldErrors.AddIf(edited.Name == "", "name", "required")
	fieldErrors.AddIf(edited.OrganizerName == "", "organizerName", "required")
	fieldErrors.AddIf(!isTimeZone(edited.TimeZone), "timeZone", "invalid")

	status := current.StatusAt(now)
	isPublished := status != model.CampaignDraft
	fieldErrors.AddIf(isPublished && edited.Slug != current.Slug, "slug", "locked")

	// A later start would invalidate the completions that phones have queued.
	hasStarted := isPublished && (status == model.CampaignEnded || !now.Before(current.StartsAt))
	fieldErrors.AddIf(hasStarted && !edited.StartsAt.Equal(current.StartsAt), "startsAt", "locked")

	switch {
	case !edited.EndsAt.After(edited.StartsAt):
		fieldErrors.Add("endsAt", "ends_before_start")
	case edited.EndsAt.Equal(current.EndsAt):
		// An unchanged end may lie in the past.
	case status == model.CampaignEnded || current.IsDemo:
		fieldErrors.Add("endsAt", "locked")
	case !edited.EndsAt.After(now):
		fieldErrors.Add("endsAt", "in_the_past")
	}
	return fieldErrors
}

func isTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	// "Local" is Go's name for the zone of the host.
	return err == nil && name != "Local"
}

// checkDropsInside covers paused drops too, because they can be resumed.
func checkDropsInside(tx *gorm.DB, edited model.Campaign) error {
	var points []geo.Point
	err := tx.Model(&model.Drop{}).Where(model.SharedDropsOfCampaign, edited.ID).Find(&points).Error
	if err != nil {
		return fmt.Errorf("list drop positions: %w", err)
	}
	for _, point := range points {
		if !IsInsideArea(edited, point) {
			return apperror.Validation(apperror.FieldError{Field: "radiusKm", Code: "drops_outside_area"})
		}
	}
	return nil
}
