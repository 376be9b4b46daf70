// Command extract writes the place data that the server bundles, from two files of
// https://download.geonames.org/export/dump/. Run it in internal/place:
//
//	go run ./extract cities500.txt admin1CodesASCII.txt
package main

import (
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"log"
	"math"
	"os"
	"slices"
	"strings"
	"unicode"

	"perambo.app/server/internal/place/geonames"
	"perambo.app/server/internal/textfold"
)

const (
	minPopulation               = 5000
	minAlternateNamesPopulation = 50_000
	coordinateScale             = 1e4 // Four decimals are 11 m.
)

// completeCountries keep every place, because the app is in Portuguese.
var completeCountries = []string{"AO", "BR", "CV", "GW", "MO", "MZ", "PT", "ST", "TL"}

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: extract CITIES_FILE ADMIN1_FILE")
	}
	if err := errors.Join(extractPlaces(os.Args[1]), extractRegions(os.Args[2])); err != nil {
		log.Fatal(err)
	}
}

func extractPlaces(path string) error {
	dump, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var output bytes.Buffer
	for record, err := range geonames.Read(bytes.NewReader(dump)) {
		if err != nil {
			return err
		}
		isCapital := record.FeatureCode == "PPLC" || record.FeatureCode == "PPLA"
		if record.Population < minPopulation && !isCapital && !slices.Contains(completeCountries, record.CountryCode) {
			continue
		}
		if record.Population < minAlternateNamesPopulation && !isCapital {
			record.AlternateNames = nil
		}
		record.AlternateNames = selectAlternateNames(record)
		record.Lat = math.Round(record.Lat*coordinateScale) / coordinateScale
		record.Lng = math.Round(record.Lng*coordinateScale) / coordinateScale
		output.WriteString(record.FormatLine())
	}
	return writeCompressed("data/places.tsv.gz", output.Bytes())
}

// selectAlternateNames keeps the distinct names in Latin script. Those that start in lower case are
// machine transliterations, which nobody types.
func selectAlternateNames(record geonames.Record) []string {
	var selected []string
	for _, name := range record.AlternateNames {
		folded := textfold.Fold(name)
		isLatin := !strings.ContainsFunc(folded, func(character rune) bool { return character > unicode.MaxASCII })
		if isLatin && !unicode.IsLower([]rune(name)[0]) && folded != textfold.Fold(record.Name) {
			selected = append(selected, folded)
		}
	}
	slices.Sort(selected)
	return slices.Compact(selected)
}

// extractRegions keeps the first two columns: a code such as PT.14, and its name.
func extractRegions(path string) error {
	regions, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var output bytes.Buffer
	for line := range strings.Lines(string(regions)) {
		if columns := strings.Split(strings.TrimSpace(line), "\t"); len(columns) >= 2 {
			fmt.Fprintf(&output, "%s\t%s\n", columns[0], columns[1])
		}
	}
	return writeCompressed("data/regions.tsv.gz", output.Bytes())
}

func writeCompressed(path string, content []byte) error {
	var compressed bytes.Buffer
	writer, err := gzip.NewWriterLevel(&compressed, gzip.BestCompression)
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	return errors.Join(writer.Close(), os.WriteFile(path, compressed.Bytes(), 0o644))
}
