package textfold_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/internal/textfold"
)

func TestFoldIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		" São  João d'El-Rei ": "sao joao del rei",
		"ŁÓDŹ":                 "lodz",
		"Raio (m)":             "raio m",
		"Лиссабон":             "лиссабон",
		"%_\x00":               "",
	}
	for text, expected := range cases {
		assert.Equal(t, expected, textfold.Fold(text))
	}
}
