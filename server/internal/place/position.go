package place

import (
	"net/url"
	"regexp"
	"strings"

	"perambo.app/server/internal/geo"
)

const decimalPair = `(-?\d+(?:\.\d+)?),[+ ]*(-?\d+(?:\.\d+)?)`

var (
	linkPattern      = regexp.MustCompile(`(?i)^(geo:|https?://|(www|maps)\.|google\.)`)
	shortLinkPattern = regexp.MustCompile(`(?i)(^|[/.\s])(goo\.gl|g\.co|share\.google|maps\.apple(\.com)?/p|osm\.org/go)/`)

	// linkPointPatterns capture a latitude and a longitude. A link often holds both a pin and the
	// center of the viewport, so the patterns of pins come first.
	linkPointPatterns = []*regexp.Regexp{
		regexp.MustCompile(`.*!3d(-?[\d.]+)!4d(-?[\d.]+)`),
		regexp.MustCompile(`[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)`),
		regexp.MustCompile(`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?` + decimalPair),
		regexp.MustCompile(`/(?:place|search)/` + decimalPair),
		regexp.MustCompile(`[?&](?:ll|center)=` + decimalPair),
		regexp.MustCompile(`/@` + decimalPair),
		regexp.MustCompile(`#map=[\d.]+/(-?[\d.]+)/(-?[\d.]+)`),
		regexp.MustCompile(`(?i)^geo:` + decimalPair),
	}
)

// parsePosition reads a pair of coordinates, a geo: URI or a link of a map service.
func parsePosition(text string) (geo.Point, bool) {
	text = strings.TrimSpace(text)
	if !linkPattern.MatchString(text) {
		return geo.ParsePoint(text)
	}
	link, err := url.PathUnescape(text)
	if err != nil {
		return geo.Point{}, false
	}
	for _, pattern := range linkPointPatterns {
		if match := pattern.FindStringSubmatch(link); match != nil {
			point, isValid := geo.ParsePoint(match[1] + "; " + match[2])
			// In "geo:0,0?q=name" the pair is a placeholder.
			return point, isValid && point != geo.Point{}
		}
	}
	return geo.Point{}, false
}
