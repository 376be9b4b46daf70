package spreadsheet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/internal/spreadsheet"
)

var escapedTexts = map[string]string{
	"=1+1":        "'=1+1",
	" @SUM(A1)":   "' @SUM(A1)",
	"-2 floor":    "'-2 floor",
	"Gate;=1+1":   "Gate;'=1+1",
	"'=quoted":    "''=quoted",
	"Rio-Niterói": "Rio-Niterói",
	"'Tis":        "'Tis",
}

func TestEscapeTextMarksOnlyFormulas(t *testing.T) {
	t.Parallel()
	for text, expected := range escapedTexts {
		assert.Equal(t, expected, spreadsheet.EscapeText(text))
	}
}

func FuzzUnescapeTextInvertsEscapeText(f *testing.F) {
	for text := range escapedTexts {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, expected string) {
		assert.Equal(t, expected, spreadsheet.UnescapeText(spreadsheet.EscapeText(expected)))
	})
}
