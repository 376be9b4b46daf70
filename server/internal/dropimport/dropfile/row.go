package dropfile

import (
	"regexp"
	"strconv"
	"strings"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/geo"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/textfold"
)

const (
	defaultCoins = 10
	// maxTitleByteCount is far above any valid title. It bounds a preview whose rows share one title.
	maxTitleByteCount = 500
)

var (
	kindsByName = map[string]model.DropKind{
		"collectible": model.DropCollectible, "collectable": model.DropCollectible, "colecionavel": model.DropCollectible,
		"coleccionavel": model.DropCollectible, "coletavel": model.DropCollectible,
		"quiz": model.DropQuiz, "questionario": model.DropQuiz,
		"showcase": model.DropShowcase, "vitrine": model.DropShowcase, "vitrine 3d": model.DropShowcase, "exposicao": model.DropShowcase,
		"moment": model.DropMoment, "momento": model.DropMoment, //nolint:misspell // Portuguese.
	}
	// wholeNumberPattern admits a zero fraction and a unit, as in "40,0 m".
	wholeNumberPattern = regexp.MustCompile(`(?i)^([-+]?\d{1,9})(?:[.,]0+)?(?:m|met(?:er|re|ro)s?|coins?|moedas?)?$`)
	// Spreadsheets write a coordinate near the equator or Greenwich as in "-5E-05".
	exponentPattern = regexp.MustCompile(`^[-+]?\d([.,]\d+)?[eE][-+]\d{1,2}$`)
	// In "1.000" or "1,000" the mark is either a decimal or a thousands separator.
	ambiguousNumberPattern = regexp.MustCompile(`^[1-9][.,]000(\D|$)`)
)

// Row is one drop of a file. A value that is absent or unreadable has its default.
type Row struct {
	// Number is the line of a CSV file, or the position of the feature, from 1.
	Number int
	Title  string
	// Point is nil if the row has no readable position. It may be out of range.
	Point   *geo.Point
	Kind    model.DropKind
	Coins   int
	RadiusM int
	Errors  []apperror.FieldError
}

// AddError records that field, named as in the API, is rejected for the reason code.
func (r *Row) AddError(field, code string) {
	r.Errors = append(r.Errors, apperror.FieldError{Field: field, Code: code})
}

// newRow reads everything but the position from values.
func newRow(number int, values map[field]string) Row {
	row := Row{Number: number, Title: strings.TrimSpace(values[fieldTitle]), Kind: model.DropCollectible}
	if len(row.Title) > maxTitleByteCount {
		row.Title = strings.ToValidUTF8(row.Title[:maxTitleByteCount], "")
		row.AddError(string(fieldTitle), "too_long")
	}
	if strings.ContainsRune(row.Title, 0) {
		row.AddError(string(fieldTitle), "invalid")
	}
	if text := strings.TrimSpace(values[fieldKind]); text != "" {
		if kind, isKnown := kindsByName[textfold.Fold(text)]; isKnown {
			row.Kind = kind
		} else {
			row.AddError(string(fieldKind), "invalid")
		}
	}
	row.Coins = row.readWholeNumber(fieldCoins, values[fieldCoins], defaultCoins)
	row.RadiusM = row.readWholeNumber(fieldRadius, values[fieldRadius], model.DefaultDropRadiusM)
	return row
}

func (r *Row) readWholeNumber(name field, text string, defaultValue int) int {
	text = strings.Join(strings.Fields(text), "")
	match := wholeNumberPattern.FindStringSubmatch(text)
	switch {
	case text == "":
	case ambiguousNumberPattern.MatchString(text):
		r.AddError(string(name), "ambiguous_number")
	case match == nil:
		r.AddError(string(name), "invalid")
	default:
		// The pattern admits at most nine digits, which always convert.
		value, _ := strconv.Atoi(match[1])
		return value
	}
	return defaultValue
}

// readPoint sets Point from a latitude and a longitude, or records why it cannot.
func (r *Row) readPoint(latText, lngText string) {
	if strings.TrimSpace(latText+lngText) == "" {
		r.AddError(string(fieldLat), "no_point")
		return
	}
	lat, isLatValid := r.readCoordinate(fieldLat, latText, geo.AxisLat)
	lng, isLngValid := r.readCoordinate(fieldLng, lngText, geo.AxisLng)
	if isLatValid && isLngValid {
		r.Point = &geo.Point{Lat: lat, Lng: lng}
	}
}

func (r *Row) readCoordinate(name field, text string, expectedAxis geo.Axis) (float64, bool) {
	degrees, axis, isValid := geo.ParseCoordinate(text)
	if trimmed := strings.TrimSpace(text); exponentPattern.MatchString(trimmed) {
		value, err := strconv.ParseFloat(strings.Replace(trimmed, ",", ".", 1), 64)
		degrees, isValid = value, err == nil
	}
	switch {
	case strings.TrimSpace(text) == "":
		r.AddError(string(name), "required")
	case !isValid:
		r.AddError(string(name), "invalid")
	case axis != geo.AxisUnknown && axis != expectedAxis:
		r.AddError(string(name), "coordinates_swapped")
	default:
		return degrees, true
	}
	return 0, false
}
