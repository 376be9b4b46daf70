package geo_test

import (
	"encoding/json"
	"math"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/geo"
)

func TestComputeDistanceMMatchesReferenceVectors(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("testdata/distance-vectors.json")
	require.NoError(t, err)
	var reference struct {
		Vectors []struct {
			Name                  string
			From, To              geo.Point
			DistanceM, ToleranceM float64
		}
	}
	require.NoError(t, json.Unmarshal(content, &reference))
	require.NotEmpty(t, reference.Vectors)

	for _, vector := range reference.Vectors {
		actual := geo.ComputeDistanceM(vector.From, vector.To)
		assert.InDelta(t, vector.DistanceM, actual, vector.ToleranceM, vector.Name)
	}
}

func TestComputeDestinationLiesAtTheRequestedDistance(t *testing.T) {
	t.Parallel()
	origins := []geo.Point{{Lat: 38.7075, Lng: -9.1364}, {Lat: -16.8, Lng: 179.9999}, {Lat: 90}}

	for _, origin := range origins {
		for bearing := 0.0; bearing < 360; bearing += 45 {
			destination := geo.ComputeDestination(origin, bearing, 150)
			assert.True(t, destination.IsValid(), "origin %v, bearing %v", origin, bearing)
			assert.InDelta(t, 150, geo.ComputeDistanceM(origin, destination), 0.001)
		}
	}
}

func TestComputeDestinationMeasuresBearingClockwiseFromNorth(t *testing.T) {
	t.Parallel()
	oneDegreeM := geo.EarthRadiusM * math.Pi / 180

	assert.InDelta(t, 1, geo.ComputeDestination(geo.Point{}, 0, oneDegreeM).Lat, 1e-9)
	assert.InDelta(t, 1, geo.ComputeDestination(geo.Point{}, 90, oneDegreeM).Lng, 1e-9)
}

func TestIsValidRejectsOutOfRangeCoordinates(t *testing.T) {
	t.Parallel()
	for _, point := range []geo.Point{{Lat: 90.1}, {Lng: -180.1}, {Lat: math.NaN()}} {
		assert.False(t, point.IsValid(), "%v", point)
	}
}
