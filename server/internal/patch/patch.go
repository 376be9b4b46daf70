// Package patch applies the optional fields of a request to a record. A nil value changes nothing.
package patch

import (
	"strings"
	"time"
)

// Set assigns value to field.
func Set[T any](field, value *T) {
	if value != nil {
		*field = *value
	}
}

// SetText assigns value to field without its surrounding whitespace.
func SetText(field, value *string) {
	if value != nil {
		*field = strings.TrimSpace(*value)
	}
}

// SetTime assigns value to field at the millisecond precision of the app, so that a form which
// sends a time back unchanged is not an edit.
func SetTime(field, value *time.Time) {
	if value != nil {
		*field = value.UTC().Truncate(time.Millisecond)
	}
}
