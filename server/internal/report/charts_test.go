package report

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/model"
)

// buildTimelineOf has one completion at each offset from 12 June, 22:00 in Lisbon.
func buildTimelineOf(offsets ...time.Duration) []figure {
	page := layout{formatter: localize.NewFormatter(model.LocaleEnglish, "Europe/Lisbon")}
	for _, offset := range offsets {
		hour := time.Date(2027, time.June, 12, 21, 0, 0, 0, time.UTC).Add(offset)
		page.overview.CompletionsByHour = append(page.overview.CompletionsByHour, HourCount{Hour: hour, Count: 1})
	}
	_, columns := page.buildTimeline()
	return columns
}

func TestTimelineShowsHoursWithoutCompletions(t *testing.T) {
	t.Parallel()
	expected := []figure{{"12 Jun, 22:00", 1}, {"12 Jun, 23:00", 0}, {"13 Jun, 00:00", 1}}

	assert.Equal(t, expected, buildTimelineOf(0, 2*time.Hour))
}

func TestTimelineOfALongCampaignSumsLocalDays(t *testing.T) {
	t.Parallel()
	expected := []figure{{"12 Jun", 2}, {"13 Jun", 1}, {"14 Jun", 0}, {"15 Jun", 0}, {"16 Jun", 0}, {"17 Jun", 1}}

	assert.Equal(t, expected, buildTimelineOf(0, time.Hour, 2*time.Hour, 100*time.Hour))
}
