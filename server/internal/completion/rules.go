package completion

import (
	"context"
	"time"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/campaign"
	"perambo.app/server/internal/drop"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

const (
	maxAccuracyM = 50
	maxQueueAge  = 24 * time.Hour
	maxClockLead = 5 * time.Minute
)

// checkCompletion is checkRules, except that a refused queued completion is checked again against
// the drop as it was at its time, which then replaces state.Drop.
func (s *Service) checkCompletion(ctx context.Context, state *state, request Request) (time.Time, error) {
	now := s.clock.Now()
	completedAt, err := checkRules(*state, request, now)
	if err == nil || request.Source != model.SourceQueued || request.CompletedAt == nil {
		return completedAt, err
	}
	if state.Drop, err = drop.FindRevision(s.db.WithContext(ctx), state.Drop, *request.CompletedAt); err != nil {
		return time.Time{}, err
	}
	return checkRules(*state, request, now)
}

// checkRules returns the time of the completion, or the first rule that it breaks.
func checkRules(state state, request Request, now time.Time) (time.Time, error) {
	if state.MembershipID == nil {
		return time.Time{}, campaign.ErrNotMember
	}
	if state.IsBlocked {
		return time.Time{}, campaign.ErrPlayerBlocked
	}
	completedAt := now
	if request.Source == model.SourceQueued {
		if err := checkReplay(state, request.CompletedAt, now); err != nil {
			return time.Time{}, err
		}
		// A time ahead of the server's is clock error: the completion happened before it arrived.
		if request.CompletedAt.Before(now) {
			completedAt = *request.CompletedAt
		}
	}
	if err := checkPlayable(state, completedAt); err != nil {
		return time.Time{}, err
	}
	return completedAt, checkPosition(state, request)
}

func checkReplay(state state, completedAt *time.Time, now time.Time) error {
	switch {
	case !state.Drop.Kind.IsQueueable():
		return apperror.Invalid("queue_not_allowed", "a drop of kind %s cannot be queued", state.Drop.Kind)
	case completedAt == nil:
		return apperror.Validation(apperror.FieldError{Field: "completedAt", Code: "required"})
	case now.Sub(*completedAt) > maxQueueAge:
		return apperror.Invalid("completion_time_invalid", "completedAt is more than %s ago", maxQueueAge)
	case completedAt.Sub(now) > maxClockLead:
		return apperror.Invalid("completion_time_invalid", "completedAt is more than %s ahead", maxClockLead)
	// A phone knows the server's time to the second only.
	case completedAt.Before(state.JoinedAt.Truncate(time.Second)):
		return apperror.Invalid("completion_time_invalid", "completedAt is before joinedAt")
	}
	return nil
}

// checkPlayable judges by the time of the completion, so a queued one may arrive after a pause or
// the end. Resuming a drop clears DeactivatedAt, which keeps the completions before the pause valid.
func checkPlayable(state state, completedAt time.Time) error {
	switch {
	case !completedAt.Before(state.Campaign.EndTime()):
		return campaign.ErrEnded
	case completedAt.Before(state.Campaign.StartsAt):
		return apperror.Invalid("campaign_not_started", "the campaign starts at %s", state.Campaign.StartsAt.Format(time.RFC3339))
	case state.Drop.DeactivatedAt != nil && !completedAt.Before(*state.Drop.DeactivatedAt):
		return apperror.Invalid("drop_inactive", "the drop is inactive since %s", state.Drop.DeactivatedAt.Format(time.RFC3339))
	}
	return nil
}

func checkPosition(state state, request Request) error {
	distanceM := geo.ComputeDistanceM(request.Position, geo.Point{Lat: state.Drop.Lat, Lng: state.Drop.Lng})
	switch {
	case request.IsMocked && !state.Campaign.IsDemo:
		return apperror.Invalid("location_mocked", "a mocked position counts only in the demo")
	case request.AccuracyM > maxAccuracyM:
		return apperror.Invalid("location_inaccurate", "accuracyM %g exceeds %d", request.AccuracyM, maxAccuracyM)
	case distanceM > float64(state.Drop.RadiusM):
		return apperror.Invalid("out_of_range", "the position is outside radiusM %d of the drop", state.Drop.RadiusM)
	}
	return nil
}
