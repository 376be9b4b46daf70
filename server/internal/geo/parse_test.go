package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/internal/geo"
)

func TestParsePointReadsCommonNotations(t *testing.T) {
	t.Parallel()
	texts := []string{
		"38.5,-9.25", "38,5,-9,25", "38,5 -9,25", "(38.5, −9.25)", "38.5\t-9.25", "38.5°N, 9.25°W",
		"9.25 W 38.5 N", "38º 30' n 9º 15' o", `38°30'0''N 9°15'0''W`,
	}
	for _, text := range texts {
		actual, isValid := geo.ParsePoint(text)

		assert.True(t, isValid, text)
		assert.Equal(t, geo.Point{Lat: 38.5, Lng: -9.25}, actual, text)
	}
}

func TestParsePointRejectsAmbiguousAndInvalidText(t *testing.T) {
	t.Parallel()
	texts := []string{"", "38.5", "38,5,9", "38.5 N 9.25 S", "-38.5 S 9.25 W", "38°61'N 9°15'W", "38.5°30'N 9°15'W", "NaN, 1", "1e1, 2"}
	for _, text := range texts {
		_, isValid := geo.ParsePoint(text)

		assert.False(t, isValid, text)
	}
}
