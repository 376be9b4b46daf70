package dropfile_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/dropimport/dropfile"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

const (
	gpxFile = `<gpx xmlns="http://www.topografix.com/GPX/1/1"><wpt lat="38.7139" lon="-9.1394"><name>Praça</name><type>Geocache</type></wpt>
		<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>`
	kmlFile = `<kml><Document><name>Map</name><Placemark><name>Praça</name><Point><coordinates>
		-9.1394,38.7139,0
		</coordinates></Point></Placemark></Document></kml>`
	geoJSONFile = `{"type": "FeatureCollection", "features": [{"type": "Feature",
		"properties": {"id": 7, "Name": "Praça", "type": "square"}, "geometry": {"type": "Point", "coordinates": [-9.1394, 38.7139, 12]}}]}`
)

func parse(t *testing.T, content string) []dropfile.Row {
	t.Helper()
	rows, err := dropfile.Parse([]byte(content))
	require.NoError(t, err)
	return rows
}

func parseSingleRow(t *testing.T, content string) dropfile.Row {
	t.Helper()
	rows := parse(t, content)
	require.Len(t, rows, 1, content)
	return rows[0]
}

func zipFile(t testing.TB, name, content string) string {
	t.Helper()
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	entry, err := writer.Create(name)
	require.NoError(t, err)
	_, err = entry.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return archive.String()
}

func TestParseReadsAPointOfEachFormatAsADefaultCollectible(t *testing.T) {
	t.Parallel()
	files := map[string]string{
		"GPX":            gpxFile,
		"GPX in Latin-1": encodeText(t, charmap.ISO8859_1, `<?xml version="1.0" encoding="ISO-8859-1"?>`+gpxFile),
		"GPX in UTF-16":  encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), `<?xml version="1.0" encoding="UTF-16"?>`+gpxFile),
		"KML":            kmlFile,
		"KMZ":            zipFile(t, "doc.kml", kmlFile),
		"GeoJSON":        "\ufeff" + geoJSONFile,
	}
	expected := dropfile.Row{Number: 1, Title: "Praça", Point: &geo.Point{Lat: 38.7139, Lng: -9.1394}, Kind: model.DropCollectible, Coins: 10, RadiusM: 40}
	for name, content := range files {
		assert.Equal(t, expected, parseSingleRow(t, content), name)
	}
}

func TestParseReadsDropValuesFromFeatureProperties(t *testing.T) {
	t.Parallel()
	files := []string{
		`<kml><Placemark><ExtendedData><Data name="Tipo"><value>Quiz</value></Data><Data name="Moedas"><value>25.0</value></Data></ExtendedData></Placemark></kml>`,
		`{"type": "Feature", "properties": {"kind": "quiz", "coins": 25}}`,
	}
	for _, content := range files {
		row := parseSingleRow(t, content)

		assert.Equal(t, model.DropQuiz, row.Kind)
		assert.Equal(t, 25, row.Coins)
	}
}

func TestParseGivesAFeatureWithoutAPointAnError(t *testing.T) {
	t.Parallel()
	files := []string{
		`<kml><Placemark><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark></kml>`,
		`<kml><Placemark><Point><coordinates/></Point></Placemark></kml>`,
		`<gpx><wpt><name>Gate</name></wpt></gpx>`,
		`{"type": "Feature", "geometry": null}`,
		`{"type": "Feature", "geometry": {"type": "Point", "coordinates": [null, null]}}`,
	}
	for _, content := range files {
		row := parseSingleRow(t, content)

		assert.Nil(t, row.Point, content)
		assert.Equal(t, []apperror.FieldError{{Field: "lat", Code: "no_point"}}, row.Errors, content)
	}
}

func TestParseReadsEachPointOfAMultiPoint(t *testing.T) {
	t.Parallel()
	rows := parse(t, `{"type": "Feature", "geometry": {"type": "MultiPoint", "coordinates": [[1, 2], [3, 4]]}}`)

	require.Len(t, rows, 2)
	assert.Equal(t, &geo.Point{Lat: 4, Lng: 3}, rows[1].Point)
}

func TestParseAcceptsExactlyTheRowLimit(t *testing.T) {
	t.Parallel()
	assert.Len(t, parse(t, "title,lat,lng\n"+strings.Repeat("Gate,1.5,2.5\n", 5000)), 5000)
}

func TestParseRejectsAFileWithTheCause(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ content, expectedCode string }{
		"oversized":          {cleanCSV + strings.Repeat("\n", dropfile.MaxByteCount), "too_large"},
		"oversized unpacked": {zipFile(t, "doc.kml", kmlFile+strings.Repeat(" ", dropfile.MaxByteCount)), "too_large"},
		"5,001 lines":        {"title,lat,lng\n" + strings.Repeat("Gate,1,2\n", 5001), "import_too_many_rows"},
		"5,001 waypoints":    {"<gpx>" + strings.Repeat("<wpt/>", 5001) + "</gpx>", "import_too_many_rows"},
		"workbook":           {zipFile(t, "xl/workbook.xml", "<workbook/>"), "import_format_unsupported"},
		"image":              {"\x89PNG\r\n\x1a\n\x00\x00", "import_format_unsupported"},
		"web page":           {"<html></html>", "import_format_unsupported"},
		"truncated XML":      {kmlFile[:len(kmlFile)-3], "import_malformed"},
		"nested XML":         {"<kml>" + strings.Repeat("<a>", 100_000), "import_malformed"},
		"nested JSON":        {`{"features":` + strings.Repeat("[", 100_000), "import_malformed"},
		"unclosed quote":     {"title,lat,lng\n\"Gate,1,2\nDock,3,4\n", "import_malformed"},
		"repeated column":    {"title,lat,lng,Lat\nGate,1,2,3\n", "import_malformed"},
		"empty":              {"", "import_columns_missing"},
	}
	for name, testCase := range cases {
		_, err := dropfile.Parse([]byte(testCase.content))

		assert.Equal(t, testCase.expectedCode, apperror.GetCode(err), name)
	}
}

func FuzzParse(f *testing.F) {
	for _, content := range []string{cleanCSV, gpxFile, kmlFile, geoJSONFile, zipFile(f, "doc.kml", kmlFile)} {
		f.Add([]byte(content))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		rows, err := dropfile.Parse(content)

		assert.True(t, err == nil || apperror.GetCode(err) != "", "unexpected error %v", err)
		for _, row := range rows {
			assert.True(t, row.Point != nil || len(row.Errors) > 0, "row %d has neither a point nor an error", row.Number)
		}
	})
}
