package place

import (
	"slices"

	"gorm.io/gorm"

	"perambo.app/server/internal/place/geonames"
	"perambo.app/server/internal/textfold"
)

// nonLocalityCodes are populated places that are a section of another, or no longer exist.
var nonLocalityCodes = []string{"PPLX", "PPLH", "PPLQ", "PPLW", "PPLCH"}

// batch holds rows column by column, so that one statement inserts thousands of them.
type batch struct {
	places struct {
		ids                                     []int
		names, regions, countryCodes, timeZones []string
		lats, lngs                              []float64
		populations                             []int64
		isLocality                              []bool
	}
	names struct {
		placeIDs    []int
		names       []string
		isPrimary   []bool
		populations []int64
	}
}

func (b *batch) add(record geonames.Record, region string) {
	places := &b.places
	places.ids = append(places.ids, record.ID)
	places.names = append(places.names, record.Name)
	places.regions = append(places.regions, region)
	places.countryCodes = append(places.countryCodes, record.CountryCode)
	places.timeZones = append(places.timeZones, record.TimeZone)
	places.lats = append(places.lats, record.Lat)
	places.lngs = append(places.lngs, record.Lng)
	places.populations = append(places.populations, record.Population)
	places.isLocality = append(places.isLocality, record.FeatureClass == "P" && !slices.Contains(nonLocalityCodes, record.FeatureCode))

	names := &b.names
	firstIndex := len(names.names)
	for index, name := range append([]string{record.Name}, record.AlternateNames...) {
		folded := textfold.Fold(name)
		if folded == "" || slices.Contains(names.names[firstIndex:], folded) {
			continue
		}
		names.placeIDs = append(names.placeIDs, record.ID)
		names.names = append(names.names, folded)
		names.isPrimary = append(names.isPrimary, index == 0)
		names.populations = append(names.populations, record.Population)
	}
}

// flush replaces the batch's places in the database and empties it.
func (b *batch) flush(tx *gorm.DB) error {
	places, names := b.places, b.names
	*b = batch{}
	statements := []struct {
		query     string
		arguments []any
	}{
		{"DELETE FROM places WHERE id = ANY($1)", []any{places.ids}},
		{"DELETE FROM place_names WHERE place_id = ANY($1)", []any{places.ids}},
		{
			`INSERT INTO places (id, name, region, country_code, time_zone, lat, lng, population, is_locality)
			 SELECT * FROM unnest($1::int[], $2::text[], $3::text[], $4::text[], $5::text[],
				$6::float8[], $7::float8[], $8::bigint[], $9::bool[])`,
			[]any{
				places.ids, places.names, places.regions, places.countryCodes, places.timeZones,
				places.lats, places.lngs, places.populations, places.isLocality,
			},
		},
		{
			`INSERT INTO place_names (place_id, name, is_primary, population)
			 SELECT * FROM unnest($1::int[], $2::text[], $3::bool[], $4::bigint[])`,
			[]any{names.placeIDs, names.names, names.isPrimary, names.populations},
		},
	}
	for _, statement := range statements {
		// GORM's Exec would expand each slice into a list of parameters; the driver sends it as one array.
		if _, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, statement.query, statement.arguments...); err != nil {
			return err
		}
	}
	return nil
}
