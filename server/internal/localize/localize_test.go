package localize_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/model"
)

func TestFormatDateRangeOmitsCommonParts(t *testing.T) {
	t.Parallel()
	formatter := localize.NewFormatter(model.LocaleEnglish, "UTC")
	start := time.Date(2027, time.June, 12, 9, 0, 0, 0, time.UTC)
	cases := map[string]time.Time{
		"12 June 2027":                   start.Add(15 * time.Hour),
		"12–14 June 2027":                start.AddDate(0, 0, 2),
		"12 June – 12 July 2027":         start.AddDate(0, 1, 0),
		"12 June 2027 – 12 January 2028": start.AddDate(0, 7, 0),
	}
	for expected, end := range cases {
		assert.Equal(t, expected, formatter.FormatDateRange(start, end))
	}
}

func TestFormatDateUsesTheTimeZoneAndLanguage(t *testing.T) {
	t.Parallel()
	formatter := localize.NewFormatter(model.LocalePortuguese, "America/Sao_Paulo")

	assert.Equal(t, "31 de março de 2027", formatter.FormatDate(time.Date(2027, time.April, 1, 1, 0, 0, 0, time.UTC)))
}

func TestFormatIntegerGroupsDigitsByLanguage(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "21,340", localize.NewFormatter(model.LocaleEnglish, "UTC").FormatInteger(21340))
	assert.Equal(t, "21.340", localize.NewFormatter(model.LocalePortuguese, "UTC").FormatInteger(21340))
}
