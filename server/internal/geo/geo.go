// Package geo computes distances and destinations on a spherical Earth.
package geo

import "math"

// EarthRadiusM is the mean Earth radius. The app uses the same value, so both sides agree on
// whether a drop is in range.
const EarthRadiusM = 6_371_008.8

// Point is a WGS 84 position in decimal degrees.
type Point struct {
	Lat float64
	Lng float64
}

// IsValid reports whether Lat is within ±90 and Lng within ±180. NaN is invalid.
func (p Point) IsValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lng) <= 180
}

// ComputeDistanceM returns the haversine distance between two points, in meters.
func ComputeDistanceM(from, to Point) float64 {
	sinHalfLat := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	sinHalfLng := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*sinHalfLng*sinHalfLng
	// Rounding can push haversine above 1 for antipodal points.
	return 2 * EarthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// ComputeDestination returns the point at distanceM from origin along the great circle whose
// initial bearing is bearingDegrees, clockwise from north.
func ComputeDestination(origin Point, bearingDegrees, distanceM float64) Point {
	sinLat, cosLat := math.Sincos(toRadians(origin.Lat))
	sinBearing, cosBearing := math.Sincos(toRadians(bearingDegrees))
	sinAngle, cosAngle := math.Sincos(distanceM / EarthRadiusM)

	// The destination as a unit vector, in a frame whose x axis points at the origin's meridian.
	x := cosLat*cosAngle - sinLat*sinAngle*cosBearing
	y := sinAngle * sinBearing
	z := sinLat*cosAngle + cosLat*sinAngle*cosBearing
	return Point{
		Lat: toDegrees(math.Atan2(z, math.Hypot(x, y))),
		Lng: math.Remainder(origin.Lng+toDegrees(math.Atan2(y, x)), 360),
	}
}

func toRadians(degrees float64) float64 { return degrees * math.Pi / 180 }

func toDegrees(radians float64) float64 { return radians * 180 / math.Pi }
