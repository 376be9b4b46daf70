package geo

import (
	"cmp"
	"math"
	"regexp"
	"strconv"
	"strings"
)

// Axis is the coordinate that a hemisphere letter belongs to.
type Axis int

// The axes. AxisUnknown is that of a number without a hemisphere letter.
const (
	AxisUnknown Axis = iota
	AxisLat
	AxisLng
)

const (
	maxTextLength = 100
	number        = `(\d+(?:[.,]\d+)?)`
	// O (oeste) and L (leste) are west and east in Portuguese.
	hemisphere = `([NSEWOL]?)`
)

var (
	symbolReplacer = strings.NewReplacer(
		"º", "°", "˚", "°", "′′", `"`, "’’", `"`, "''", `"`, "′", "'", "’", "'", "´", "'", "″", `"`, "”", `"`,
		"−", "-", "–", "-", "\u00a0", " ", "\u202f", " ",
	)
	coordinatePattern = regexp.MustCompile(`^` + hemisphere + `\s*([-+]?)\s*` + number +
		`(?:\s*°(?:\s*` + number + `(?:\s*'(?:\s*` + number + `\s*"?)?)?)?)?\s*` + hemisphere + `$`)
)

// ParseCoordinate reads one coordinate as decimal degrees, degrees and minutes, or degrees, minutes
// and seconds, with a decimal point or comma and a sign or hemisphere letter. It checks no range.
func ParseCoordinate(text string) (degrees float64, axis Axis, isValid bool) {
	if len(text) > maxTextLength {
		return 0, AxisUnknown, false
	}
	match := coordinatePattern.FindStringSubmatch(normalizeSymbols(text))
	if match == nil {
		return 0, AxisUnknown, false
	}
	letters, sign := match[1]+match[6], match[2]
	degrees, isValid = addSexagesimalParts(match[3:6])
	if !isValid || len(letters+sign) > 1 {
		return 0, AxisUnknown, false
	}
	if strings.ContainsAny(letters+sign, "-SWO") {
		degrees = -degrees
	}
	switch {
	case letters == "":
		return degrees, AxisUnknown, true
	case strings.ContainsAny(letters, "NS"):
		return degrees, AxisLat, true
	default:
		return degrees, AxisLng, true
	}
}

// ParsePoint reads a latitude and a longitude, in that order unless hemisphere letters say otherwise.
// It fails if the text can be divided into two coordinates in ways that give different points.
func ParsePoint(text string) (Point, bool) {
	if len(text) > maxTextLength {
		return Point{}, false
	}
	text = strings.Trim(normalizeSymbols(text), "()[]")
	// A space or semicolon divides more surely than a comma, which may be a decimal separator.
	for _, separators := range []string{" \t\n;/", ","} {
		points := map[Point]bool{}
		var point Point
		for index, character := range text {
			if !strings.ContainsRune(separators, character) {
				continue
			}
			if candidate, isValid := parsePair(strings.TrimRight(text[:index], " ,"), text[index+1:]); isValid {
				point, points[candidate] = candidate, true
			}
		}
		if len(points) > 0 {
			return point, len(points) == 1
		}
	}
	return Point{}, false
}

func parsePair(firstText, secondText string) (Point, bool) {
	first, firstAxis, isFirstValid := ParseCoordinate(firstText)
	second, secondAxis, isSecondValid := ParseCoordinate(secondText)
	// Either both coordinates have a hemisphere letter, of different axes, or neither has.
	hasConsistentAxes := (firstAxis == AxisUnknown) == (secondAxis == AxisUnknown) &&
		(firstAxis == AxisUnknown || firstAxis != secondAxis)
	point := Point{Lat: first, Lng: second}
	if firstAxis == AxisLng {
		point = Point{Lat: second, Lng: first}
	}
	return point, isFirstValid && isSecondValid && hasConsistentAxes && point.IsValid()
}

// addSexagesimalParts sums degrees, minutes and seconds. Only the last part given may have a fraction.
func addSexagesimalParts(parts []string) (float64, bool) {
	var degrees float64
	hasFraction := false
	for index, part := range parts {
		value, err := strconv.ParseFloat(strings.Replace(cmp.Or(part, "0"), ",", ".", 1), 64)
		if err != nil || (index > 0 && value >= 60) || (hasFraction && part != "") {
			return 0, false
		}
		hasFraction = strings.ContainsAny(part, ".,")
		degrees += value / math.Pow(60, float64(index))
	}
	return degrees, true
}

func normalizeSymbols(text string) string {
	return strings.ToUpper(strings.TrimSpace(symbolReplacer.Replace(text)))
}
