package dropfile

import (
	"encoding/json"
	"strconv"
)

// geoJSONObject is a FeatureCollection or a Feature.
type geoJSONObject struct {
	Type       string
	Features   []json.RawMessage
	Properties map[string]any
	Geometry   struct {
		Type        string
		Coordinates any
	}
}

func parseGeoJSON(text string) ([]Row, error) {
	var root geoJSONObject
	if err := json.Unmarshal([]byte(text), &root); err != nil {
		return nil, newMalformedError("GeoJSON", err)
	}
	if root.Type == "Feature" {
		return appendFeature(nil, root.toFeature())
	}
	if root.Type != "FeatureCollection" {
		return nil, errFormatUnsupported
	}
	var rows []Row
	for _, encoded := range root.Features {
		var item geoJSONObject
		err := json.Unmarshal(encoded, &item)
		if err != nil {
			return nil, newMalformedError("GeoJSON", err)
		}
		if rows, err = appendFeature(rows, item.toFeature()); err != nil {
			return nil, err
		}
	}
	return rows, nil
}

func (o geoJSONObject) toFeature() feature {
	properties := map[string]string{}
	for name, value := range o.Properties {
		if text := formatScalar(value); text != "" {
			properties[name] = text
		}
	}
	var points []any
	switch o.Geometry.Type {
	case "Point":
		points = []any{o.Geometry.Coordinates}
	case "MultiPoint":
		points, _ = o.Geometry.Coordinates.([]any)
	}

	result := feature{values: selectProperties(properties)}
	for _, point := range points {
		// Elements after the longitude and latitude are an altitude or a measure.
		var position []string
		if numbers, _ := point.([]any); len(numbers) >= 2 {
			position = []string{formatScalar(numbers[0]), formatScalar(numbers[1])}
		}
		result.positions = append(result.positions, position)
	}
	return result
}

// formatScalar returns a JSON string or number as text, and "" for anything else.
func formatScalar(value any) string {
	switch scalar := value.(type) {
	case string:
		return scalar
	case float64:
		return strconv.FormatFloat(scalar, 'f', -1, 64)
	default:
		return ""
	}
}
