package place

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/textfold"
)

const (
	maxResultCount = 10
	minPrefixCount = 2
	// candidateCount bounds each half of the search, so its cost does not grow with the data.
	candidateCount = 100
)

// selectCandidates joins the first matches in alphabetical order, which include the exact ones,
// with the largest cities that match. An exact match outranks a place 20 times its size, and a
// primary name one of 7 times its size.
const selectCandidates = `
	WITH matches AS (
		(SELECT place_id, name, is_primary, population FROM place_names
		 WHERE name >= @prefix AND name < @upperBound
		 ORDER BY name, population DESC LIMIT @limit)
		UNION ALL
		(SELECT place_id, name, is_primary, population FROM place_names
		 WHERE name >= @prefix AND name < @upperBound AND population >= 100000
		 ORDER BY is_primary DESC, population DESC LIMIT @limit)
	), scores AS (
		SELECT place_id, max(ln(population + 10) + 3 * (name = @prefix)::int + 2 * is_primary::int) AS score
		FROM matches GROUP BY place_id
	)
	SELECT name, region, country_code, time_zone, lat, lng, population
	FROM scores JOIN places ON id = place_id
	ORDER BY score DESC, id`

// Search returns the position that query spells or links to, or else the best places whose name
// starts with it. Text after a comma narrows the result to a region or country.
// A shortened map link fails with short_link_unsupported, because links are never fetched.
func (s *Service) Search(ctx context.Context, query string) ([]Place, error) {
	if point, isPosition := parsePosition(query); isPosition {
		return s.describePosition(ctx, point)
	}
	if shortLinkPattern.MatchString(query) {
		return nil, apperror.Invalid("short_link_unsupported", "q is a short link, which holds no coordinates; paste the coordinates")
	}

	name, qualifier, _ := strings.Cut(query, ",")
	prefix := textfold.Fold(name)
	if utf8.RuneCountInString(prefix) < minPrefixCount {
		return nil, nil
	}
	var candidates []Place
	err := s.db.WithContext(ctx).Raw(selectCandidates, map[string]any{
		"prefix": prefix, "upperBound": prefix + string(utf8.MaxRune), "limit": candidateCount,
	}).Scan(&candidates).Error
	if err != nil {
		return nil, fmt.Errorf("search places: %w", err)
	}
	candidates = filterByQualifier(candidates, qualifier)
	return candidates[:min(len(candidates), maxResultCount)], nil
}

func (s *Service) describePosition(ctx context.Context, point geo.Point) ([]Place, error) {
	locality, err := s.findLocality(ctx, point)
	if err != nil {
		return nil, err
	}
	return []Place{{
		Name:        fmt.Sprintf("%.5f, %.5f", point.Lat, point.Lng),
		Region:      locality.Name,
		CountryCode: locality.CountryCode,
		TimeZone:    locality.TimeZone,
		Point:       point,
	}}, nil
}

// filterByQualifier keeps the places in the region or country that qualifier starts to name. If
// there is none, it keeps all, since the qualifier may be an abbreviation.
func filterByQualifier(places []Place, qualifier string) []Place {
	firstPart, _, _ := strings.Cut(qualifier, ",")
	prefix := textfold.Fold(firstPart)
	if prefix == "" {
		return places
	}
	matches := slices.DeleteFunc(slices.Clone(places), func(candidate Place) bool {
		return !slices.ContainsFunc(candidate.listAreaNames(), func(name string) bool {
			return strings.HasPrefix(textfold.Fold(name), prefix)
		})
	})
	if len(matches) == 0 {
		return places
	}
	return matches
}

func (p Place) listAreaNames() []string {
	names := []string{p.Region, p.CountryCode}
	if country, err := language.ParseRegion(p.CountryCode); err == nil {
		names = append(names, display.English.Regions().Name(country), display.Portuguese.Regions().Name(country))
	}
	return names
}
