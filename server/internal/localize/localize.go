// Package localize formats numbers and dates for the pages and documents that the server renders.
package localize

import (
	"fmt"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"perambo.app/server/internal/model"
)

var portugueseMonths = [...]string{
	"janeiro", "fevereiro", "março", "abril", "maio", "junho",
	"julho", "agosto", "setembro", "outubro", "novembro", "dezembro",
}

// Formatter formats values in one language and time zone.
type Formatter struct {
	Tag      language.Tag
	Location *time.Location
}

// NewFormatter returns a Formatter for an IANA time zone. An unknown zone counts as UTC.
func NewFormatter(locale model.Locale, timeZone string) Formatter {
	return Formatter{Tag: GetTag(locale), Location: LoadLocation(timeZone)}
}

// GetTag returns the language tag of locale.
func GetTag(locale model.Locale) language.Tag {
	if locale == model.LocalePortuguese {
		return language.BrazilianPortuguese
	}
	return language.English
}

// LoadLocation returns an IANA time zone, or UTC if it is unknown.
func LoadLocation(timeZone string) *time.Location {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return time.UTC
	}
	return location
}

// TruncateToDay returns the midnight that starts the day of instant, in its own time zone.
func TruncateToDay(instant time.Time) time.Time {
	return time.Date(instant.Year(), instant.Month(), instant.Day(), 0, 0, 0, 0, instant.Location())
}

// Sprintf is fmt.Sprintf with the language's digit grouping and decimal separator.
func (f Formatter) Sprintf(format string, arguments ...any) string {
	return message.NewPrinter(f.Tag).Sprintf(format, arguments...)
}

// FormatInteger returns value with digit grouping.
func (f Formatter) FormatInteger(value int) string {
	return f.Sprintf("%d", value)
}

// FormatDate returns a date such as "12 June 2027" or "12 de junho de 2027".
func (f Formatter) FormatDate(instant time.Time) string {
	return fmt.Sprint(f.formatDayAndMonth(instant), f.getJoiner(), instant.In(f.Location).Year())
}

// FormatShortDate returns a date such as "12 Jun" or "12 jun".
func (f Formatter) FormatShortDate(instant time.Time) string {
	const abbreviationLength = 3
	return fmt.Sprintf("%d %.*s", instant.In(f.Location).Day(), abbreviationLength, f.getMonthName(instant))
}

// FormatTime returns the time of day on the 24-hour clock.
func (f Formatter) FormatTime(instant time.Time) string {
	return instant.In(f.Location).Format("15:04")
}

// FormatDateRange returns the days from start until the exclusive end, without repeating their
// common month or year.
func (f Formatter) FormatDateRange(start, end time.Time) string {
	first, last := start.In(f.Location), end.Add(-time.Nanosecond).In(f.Location)
	switch {
	case !last.After(first):
		return f.FormatDate(first)
	case first.Year() != last.Year():
		return f.FormatDate(first) + " – " + f.FormatDate(last)
	case first.Month() != last.Month():
		return f.formatDayAndMonth(first) + " – " + f.FormatDate(last)
	case first.Day() != last.Day():
		return fmt.Sprintf("%d–%s", first.Day(), f.FormatDate(last))
	default:
		return f.FormatDate(first)
	}
}

func (f Formatter) formatDayAndMonth(instant time.Time) string {
	return fmt.Sprint(instant.In(f.Location).Day(), f.getJoiner(), f.getMonthName(instant))
}

func (f Formatter) getMonthName(instant time.Time) string {
	month := instant.In(f.Location).Month()
	if f.Tag == language.BrazilianPortuguese {
		return portugueseMonths[month-1]
	}
	return month.String()
}

func (f Formatter) getJoiner() string {
	if f.Tag == language.BrazilianPortuguese {
		return " de "
	}
	return " "
}
