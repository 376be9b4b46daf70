package dropfile

import "slices"

// feature is a waypoint, placemark or GeoJSON feature.
type feature struct {
	values map[field]string
	// positions holds a longitude, a latitude and an optional altitude for each of its points.
	positions [][]string
}

// appendFeature adds a row for each point of item, or one row with an error if it has none.
func appendFeature(rows []Row, item feature) ([]Row, error) {
	const minPartCount, maxPartCount = 2, 3
	if len(item.positions) == 0 {
		item.positions = [][]string{nil}
	}
	if len(rows)+len(item.positions) > maxRowCount {
		return nil, errTooManyRows
	}
	number := 1
	if len(rows) > 0 {
		number = rows[len(rows)-1].Number + 1
	}
	template := newRow(number, item.values)
	for _, parts := range item.positions {
		row := template
		row.Errors = slices.Clone(template.Errors)
		switch {
		case len(parts) < minPartCount:
			row.AddError(string(fieldLat), "no_point")
		case len(parts) > maxPartCount:
			row.AddError(string(fieldLat), "ambiguous_number")
		default:
			row.readPoint(parts[1], parts[0])
		}
		rows = append(rows, row)
	}
	return rows, nil
}
