package dropfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/dropimport/dropfile"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
)

const cleanCSV = "title,lat,lng,kind,coins,radius\nPraça,38.7139,-9.1394,showcase,25,60\n"

func encodeText(t testing.TB, target encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := target.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestParseReadsASpreadsheetAsPeopleSaveIt(t *testing.T) {
	t.Parallel()
	files := map[string]string{
		"clean":            cleanCSV,
		"decimal commas":   "title;lat;lng;kind;coins;radius\nPraça;38,7139;-9,1394;showcase;25,00;60 m\n",
		"quoted commas":    "title,lat,lng,kind,coins,radius\nPraça,\"38,7139\",\"-9,1394\",showcase,25,60\n",
		"exponents":        "title;lat;lng;kind;coins;radius\nPraça;3,87139E+01;-9.1394e+00;showcase;25;60\n",
		"tabs":             strings.ReplaceAll(cleanCSV, ",", "\t"),
		"CRLF":             strings.ReplaceAll(cleanCSV, "\n", "\r\n"),
		"CR":               strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"byte order mark":  "\ufeff" + cleanCSV,
		"Windows-1252":     encodeText(t, charmap.Windows1252, cleanCSV),
		"UTF-16":           encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), cleanCSV),
		"title and blanks": "Drops; final, v2\n\n,,,\n" + cleanCSV + ",,,,,\n \n",
		"Portuguese":       "MOEDAS;Raio (m);Longitude;Latitude;Tipo;Título;id\n25;60;−9,1394;38,7139;Vitrine;Praça;7\n",
		"one position":     "Nome;Coordenadas;Tipo;Moedas;Raio\n Praça ;38.7139, -9.1394;showcase;25;60\n",
	}
	expected := dropfile.Row{Title: "Praça", Point: &geo.Point{Lat: 38.7139, Lng: -9.1394}, Kind: model.DropShowcase, Coins: 25, RadiusM: 60}
	for name, content := range files {
		actual := parseSingleRow(t, content)

		expected.Number = actual.Number
		assert.Equal(t, expected, actual, name)
	}
}

func TestParseDecodesAFileWhoseFirstAccentComesLate(t *testing.T) {
	t.Parallel()
	text := "title,lat,lng\n" + strings.Repeat("Gate,38.7,-9.1\n", 1000) + "São João,38.7,-9.1\n"
	for _, content := range []string{text, encodeText(t, charmap.Windows1252, text)} {
		assert.Equal(t, "São João", parse(t, content)[1000].Title)
	}
}

func TestParseNumbersRowsByLine(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 5, parseSingleRow(t, "My drops\n\ntitle,lat,lng\n\nGate,38.7,-9.1").Number)
}

func TestParseNamesTheCauseOfAnUnreadableRow(t *testing.T) {
	t.Parallel()
	cases := map[string]apperror.FieldError{
		"Gate,38,7139,-9,1394":     {Field: "lat", Code: "ambiguous_number"},
		"Gate,,":                   {Field: "lat", Code: "no_point"},
		"Gate,38.7,":               {Field: "lng", Code: "required"},
		"Gate,NaN,-9.1":            {Field: "lat", Code: "invalid"},
		"Gate,9.1 W,38.7":          {Field: "lat", Code: "coordinates_swapped"},
		"Gate,38.7,-9.1,treasure":  {Field: "kind", Code: "invalid"},
		"Gate,38.7,-9.1,,1.000":    {Field: "coins", Code: "ambiguous_number"},
		"Gate,38.7,-9.1,,,12.5":    {Field: "radiusM", Code: "invalid"},
		"Gate,38.7,-9.1,,,,excess": {Field: "title", Code: "invalid"},
	}
	for line, expected := range cases {
		row := parseSingleRow(t, "title,lat,lng,kind,coins,radius\n"+line)

		assert.Equal(t, []apperror.FieldError{expected}, row.Errors, line)
	}
}

func TestParseNamesMissingColumns(t *testing.T) {
	t.Parallel()
	_, err := dropfile.Parse([]byte("Nome;Latitude\nGate;38,7"))

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, "import_columns_missing", actual.Code)
	assert.Equal(t, []string{"longitude"}, actual.Values)
}

func TestEncodeCSVImportsAgainUnchanged(t *testing.T) {
	t.Parallel()
	for _, title := range []string{"=HYPERLINK(\"x\")", "'=quoted", "Bar; café, \"Zé\"", "two\nlines", "能登", "title"} {
		drop := model.Drop{Title: title, Lat: -22.912112345678901, Lng: 43, Kind: model.DropQuiz, Coins: 1000, RadiusM: 15}
		content, err := dropfile.EncodeCSV([]model.Drop{drop})
		require.NoError(t, err)

		expected := dropfile.Row{Number: 2, Title: title, Point: &geo.Point{Lat: drop.Lat, Lng: drop.Lng}, Kind: drop.Kind, Coins: 1000, RadiusM: 15}
		assert.Equal(t, expected, parseSingleRow(t, string(content)))
	}
}

func TestEncodeCSVWritesNoFormula(t *testing.T) {
	t.Parallel()
	content, err := dropfile.EncodeCSV([]model.Drop{{Title: "=1+1"}})

	require.NoError(t, err)
	assert.Contains(t, string(content), "\r\n'=1+1,")
}
