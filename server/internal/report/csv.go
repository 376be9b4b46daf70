package report

import (
	"strconv"

	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/spreadsheet"
)

// EncodeCSV returns the sponsor report as one table with a number on each row.
func EncodeCSV(overview Overview, locale model.Locale) ([]byte, error) {
	text := stringsByLocale[locale]
	rows := [][]string{text.CSVHeader}
	addRow := func(section, item, detail, value string) {
		rows = append(rows, []string{section, spreadsheet.EscapeText(item), spreadsheet.EscapeText(detail), value})
	}
	addFigures := func(section, item string, figures ...figure) {
		for _, entry := range figures {
			addRow(section, item, entry.label, strconv.Itoa(entry.value))
		}
	}

	addFigures(text.Summary, overview.Campaign.Name, text.listSummary(overview)...)
	addFigures(text.Coins, overview.Campaign.Name, text.listCoins(overview.Coins)...)
	location := localize.LoadLocation(overview.Campaign.TimeZone)
	for _, hour := range overview.CompletionsByHour {
		addFigures(text.ByHour, hour.Hour.In(location).Format("2006-01-02 15:04"), figure{location.String(), hour.Count})
	}
	for _, drop := range overview.CompletionsByDrop {
		addFigures(text.ByDrop, drop.Title, figure{text.Kinds[drop.Kind], drop.Count})
	}
	for _, reward := range overview.Rewards {
		addFigures(text.Rewards, reward.Title,
			figure{text.Stock, reward.Stock}, figure{text.Claims, reward.ClaimCount}, figure{text.Fulfilments, reward.FulfilmentCount})
	}
	for _, question := range overview.Questions {
		item := question.DropTitle + ": " + question.Prompt
		addFigures(text.Answers, item, text.listAnswers(question)...)
		if question.AverageValue != nil {
			addRow(text.Answers, item, text.Average, strconv.FormatFloat(*question.AverageValue, 'f', 2, 64))
		}
	}
	return spreadsheet.EncodeCSV(rows)
}
