// Package place searches GeoNames places and reads pasted coordinates and map links.
package place

import (
	"context"
	"fmt"
	"math"

	"gorm.io/gorm"

	"perambo.app/server/internal/geo"
)

// maxLocalityDistanceM is how far a locality can be and still name an area.
const maxLocalityDistanceM = 40_000

// Place is a search result. A pasted position has the other fields of its nearest locality, if any.
type Place struct {
	Name        string
	Region      string
	CountryCode string
	TimeZone    string
	Population  int64
	geo.Point   `gorm:"embedded"`
}

// Service loads and searches places.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service. It finds no names until LoadBundled or ImportFile has run.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// FindNearestName returns the name of the locality that point belongs to, or "" if none is near.
func (s *Service) FindNearestName(ctx context.Context, point geo.Point) (string, error) {
	locality, err := s.findLocality(ctx, point)
	return locality.Name, err
}

// findLocality weighs distance against size, since a city reaches farther from its center than a
// village does. It returns the zero Place if no locality is within maxLocalityDistanceM.
func (s *Service) findLocality(ctx context.Context, point geo.Point) (Place, error) {
	const query = `
		SELECT name, region, country_code, time_zone, lat, lng, population
		FROM places, LATERAL (
			SELECT sqrt((lat - @lat) ^ 2 + (least(abs(lng - @lng), 360 - abs(lng - @lng)) * @lngScale) ^ 2) AS degrees
		) AS distance
		WHERE is_locality AND lat BETWEEN @minLat AND @maxLat AND degrees <= @maxDegrees
		ORDER BY degrees / sqrt(population + 500), id
		LIMIT 1`
	// PostgreSQL fails with an underflow when it squares a difference as small as 1e-200.
	point = geo.Point{Lat: math.Round(point.Lat*1e6) / 1e6, Lng: math.Round(point.Lng*1e6) / 1e6}
	maxDegrees := maxLocalityDistanceM / geo.EarthRadiusM * 180 / math.Pi
	var locality Place
	err := s.db.WithContext(ctx).Raw(query, map[string]any{
		"lat": point.Lat, "lng": point.Lng, "lngScale": math.Cos(point.Lat * math.Pi / 180),
		"minLat": point.Lat - maxDegrees, "maxLat": point.Lat + maxDegrees, "maxDegrees": maxDegrees,
	}).Scan(&locality).Error
	if err != nil {
		return Place{}, fmt.Errorf("find nearest locality: %w", err)
	}
	return locality, nil
}
