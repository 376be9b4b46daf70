package dropfile

import (
	"maps"
	"slices"
	"strings"

	"perambo.app/server/internal/textfold"
)

// field is a value of a drop, named as in the API.
type field string

const (
	fieldTitle  field = "title"
	fieldLat    field = "lat"
	fieldLng    field = "lng"
	fieldKind   field = "kind"
	fieldCoins  field = "coins"
	fieldRadius field = "radiusM"
	// fieldPosition is a latitude and a longitude in one cell.
	fieldPosition field = "position"
)

// fieldAliases lists the folded English and Portuguese names of each field, best first.
var fieldAliases = map[field][]string{
	fieldTitle: {
		"title", "titulo", "name", "nome", "drop", "drop name", "nome do drop", "label", "place", "place name",
		"local", "lugar", "ponto", "designacao", "description", "descricao", "id",
	},
	fieldLat:      {"latitude", "lat", "y"},
	fieldLng:      {"longitude", "lng", "lon", "long", "x"},
	fieldPosition: {"coordinates", "coordenadas", "lat lng", "lat lon", "lat long", "latitude longitude", "gps"},
	fieldKind:     {"kind", "tipo", "type"},
	fieldCoins:    {"coins", "moedas", "coin value", "points", "pontos"},
	fieldRadius:   {"radiusm", "radius", "radius m", "raio", "raio m", "raio em metros"},
}

// findFields returns, for each field that one of names stands for, the index of its best name.
func findFields(names []string) map[field]int {
	folded := make([]string, len(names))
	for index, name := range names {
		folded[index] = foldName(name)
	}
	indexes := map[field]int{}
	for name, aliases := range fieldAliases {
		for _, alias := range aliases {
			if index := slices.Index(folded, alias); index >= 0 {
				indexes[name] = index
				break
			}
		}
	}
	return indexes
}

// foldName drops a unit in brackets, as in "Raio (m)".
func foldName(name string) string {
	if end := strings.IndexAny(name, "(["); end > 0 {
		name = name[:end]
	}
	return textfold.Fold(name)
}

// selectProperties returns the fields among the free-form properties of a KML or GeoJSON feature.
func selectProperties(properties map[string]string) map[field]string {
	names := slices.Sorted(maps.Keys(properties))
	values := map[field]string{}
	for name, index := range findFields(names) {
		value := properties[names[index]]
		// Map data often has a "type" of its own, such as "restaurant", which is not a mistyped kind.
		if _, isKind := kindsByName[textfold.Fold(value)]; name == fieldKind && !isKind && foldName(names[index]) != "kind" {
			continue
		}
		values[name] = value
	}
	return values
}
