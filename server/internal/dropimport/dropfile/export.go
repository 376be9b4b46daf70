package dropfile

import (
	"strconv"
	"strings"

	"perambo.app/server/internal/model"
	"perambo.app/server/internal/spreadsheet"
)

// EncodeCSV returns a file from which Parse reads the same titles, positions, kinds, coins and radii.
func EncodeCSV(drops []model.Drop) ([]byte, error) {
	rows := [][]string{{"title", "latitude", "longitude", "kind", "coins", "radius"}}
	for _, drop := range drops {
		rows = append(rows, []string{
			spreadsheet.EscapeText(drop.Title), formatDegrees(drop.Lat), formatDegrees(drop.Lng),
			string(drop.Kind), strconv.Itoa(drop.Coins), strconv.Itoa(drop.RadiusM),
		})
	}
	return spreadsheet.EncodeCSV(rows)
}

// formatDegrees always writes a decimal point, so that whole degrees cannot look like split decimals.
func formatDegrees(degrees float64) string {
	text := strconv.FormatFloat(degrees, 'f', -1, 64)
	if !strings.Contains(text, ".") {
		text += ".0"
	}
	return text
}
