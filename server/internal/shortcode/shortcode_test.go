package shortcode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/internal/shortcode"
)

func TestGenerateReturnsDistinctCrockfordCodes(t *testing.T) {
	t.Parallel()
	codes := map[string]bool{}
	for range 100 {
		code := shortcode.Generate()
		assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{8}$`, code)
		codes[code] = true
	}
	assert.Len(t, codes, 100)
}

func TestNormalizeAcceptsCodesAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"7K3M9QXA":       "7K3M9QXA",
		" 7k3m-9qxa\n":   "7K3M9QXA",
		"7K3M\u20139QXA": "7K3M9QXA",
		"7K3M\u00a09QXA": "7K3M9QXA",
		"oO iI lL 01":    "00111101",
	} {
		actual, ok := shortcode.Normalize(input)
		assert.True(t, ok, input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeRejectsInputThatIsNotACode(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "7K3M9QX", "7K3M9QXAB", "7K3U9QXA", "7K3é9QX", "7K3\x009QXA"} {
		_, ok := shortcode.Normalize(input)
		assert.False(t, ok, input)
	}
}
