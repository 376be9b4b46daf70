// Package geonames reads and writes the tab-separated format of the GeoNames dumps.
package geonames

import (
	"bufio"
	"cmp"
	"fmt"
	"io"
	"iter"
	"strconv"
	"strings"
	"unicode/utf8"

	"perambo.app/server/internal/geo"
)

const (
	columnID             = 0
	columnName           = 1
	columnAlternateNames = 3
	columnLat            = 4
	columnLng            = 5
	columnFeatureClass   = 6
	columnFeatureCode    = 7
	columnCountryCode    = 8
	columnRegionCode     = 10
	columnPopulation     = 14
	columnTimeZone       = 17
	columnCount          = 19
)

// Record is the columns of one line that Perambo uses.
type Record struct {
	ID             int
	Name           string
	AlternateNames []string
	geo.Point
	FeatureClass string
	FeatureCode  string
	CountryCode  string
	RegionCode   string
	Population   int64
	TimeZone     string
}

// Read yields the records of dump, and stops after the first error, which names its line.
func Read(dump io.Reader) iter.Seq2[Record, error] {
	return func(yield func(Record, error) bool) {
		scanner := bufio.NewScanner(dump)
		for lineNumber := 1; scanner.Scan(); lineNumber++ {
			if strings.TrimSpace(scanner.Text()) == "" {
				continue
			}
			record, err := parseLine(scanner.Text())
			if err != nil {
				err = fmt.Errorf("line %d is not a GeoNames record: %w", lineNumber, err)
			}
			if !yield(record, err) || err != nil {
				return
			}
		}
		if err := scanner.Err(); err != nil {
			yield(Record{}, fmt.Errorf("read GeoNames dump: %w", err))
		}
	}
}

// FormatLine returns the record as a line of a dump, with the unused columns empty.
func (r Record) FormatLine() string {
	columns := [columnCount]string{
		columnID:             strconv.Itoa(r.ID),
		columnName:           r.Name,
		columnAlternateNames: strings.Join(r.AlternateNames, ","),
		columnLat:            strconv.FormatFloat(r.Lat, 'f', -1, 64),
		columnLng:            strconv.FormatFloat(r.Lng, 'f', -1, 64),
		columnFeatureClass:   r.FeatureClass,
		columnFeatureCode:    r.FeatureCode,
		columnCountryCode:    r.CountryCode,
		columnRegionCode:     r.RegionCode,
		columnPopulation:     strconv.FormatInt(r.Population, 10),
		columnTimeZone:       r.TimeZone,
	}
	return strings.Join(columns[:], "\t") + "\n"
}

func parseLine(line string) (Record, error) {
	columns := strings.Split(line, "\t")
	if len(columns) != columnCount || !utf8.ValidString(line) {
		return Record{}, fmt.Errorf("expected %d tab-separated columns of UTF-8, found %d", columnCount, len(columns))
	}
	id, idErr := strconv.Atoi(columns[columnID])
	lat, latErr := strconv.ParseFloat(columns[columnLat], 64)
	lng, lngErr := strconv.ParseFloat(columns[columnLng], 64)
	population, populationErr := strconv.ParseInt(cmp.Or(columns[columnPopulation], "0"), 10, 64)
	if err := cmp.Or(idErr, latErr, lngErr, populationErr); err != nil {
		return Record{}, err
	}
	point := geo.Point{Lat: lat, Lng: lng}
	if !point.IsValid() {
		return Record{}, fmt.Errorf("position %v is out of range", point)
	}
	return Record{
		ID:             id,
		Name:           columns[columnName],
		AlternateNames: strings.FieldsFunc(columns[columnAlternateNames], func(character rune) bool { return character == ',' }),
		Point:          point,
		FeatureClass:   columns[columnFeatureClass],
		FeatureCode:    columns[columnFeatureCode],
		CountryCode:    columns[columnCountryCode],
		RegionCode:     columns[columnRegionCode],
		Population:     max(population, 0),
		TimeZone:       columns[columnTimeZone],
	}, nil
}
