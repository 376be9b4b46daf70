package place

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/geo"
)

type positionCase struct {
	Query    string
	Expected *[2]float64
}

func loadPositionCases(t testing.TB) []positionCase {
	t.Helper()
	content, err := os.ReadFile("testdata/location-inputs.json")
	require.NoError(t, err)
	var file struct{ Cases []positionCase }
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Cases)
	return file.Cases
}

func TestParsePositionReadsPastedText(t *testing.T) {
	t.Parallel()
	for _, testCase := range loadPositionCases(t) {
		actual, isPosition := parsePosition(testCase.Query)

		require.Equal(t, testCase.Expected != nil, isPosition, testCase.Query)
		if isPosition {
			assert.InDelta(t, testCase.Expected[0], actual.Lat, 0.00001, testCase.Query)
			assert.InDelta(t, testCase.Expected[1], actual.Lng, 0.00001, testCase.Query)
		}
	}
}

func TestParsePositionPrefersThePinOfALink(t *testing.T) {
	t.Parallel()
	links := []string{
		"https://www.google.com/maps/search/?api=1&query=38.5%2C-9.25",
		"https://www.google.com/maps/search/38.5,+-9.25/@40,-8,12z",
		"https://www.google.com/maps/@38.5,-9.25,16z",
		"https://maps.apple.com/place?coordinate=38.5,-9.25&name=Doca",
		"https://www.openstreetmap.org/?mlat=38.5&mlon=-9.25#map=12/40/-8",
		"geo:0,0?q=38.5,-9.25(Doca)",
	}
	for _, link := range links {
		actual, isPosition := parsePosition(link)

		assert.True(t, isPosition, link)
		assert.Equal(t, geo.Point{Lat: 38.5, Lng: -9.25}, actual, link)
	}
}

func TestParsePositionIgnoresThePlaceholderOfAGeoURI(t *testing.T) {
	t.Parallel()
	_, isPosition := parsePosition("geo:0,0?q=Rossio")

	assert.False(t, isPosition)
}

func FuzzParsePosition(f *testing.F) {
	for _, testCase := range loadPositionCases(f) {
		f.Add(testCase.Query)
	}
	f.Fuzz(func(t *testing.T, text string) {
		point, isPosition := parsePosition(text)

		assert.True(t, !isPosition || point.IsValid(), "%v", point)
	})
}
