package pdf

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/language"
)

func newTestDocument() *Document {
	document := NewDocument("Test", language.English, time.Time{})
	document.AddPage()
	return document
}

func TestToPrintableKeepsWhatTheFontCanDraw(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "São João Łódź Москва □□", toPrintable("Sa\u0303o João 🏆\n Łódź\x00 Москва 能登"))
}

func TestLayOutTextShrinksBeforeItTruncates(t *testing.T) {
	t.Parallel()
	lines, _ := newTestDocument().layOutText("Baixa Match Day", 50, TextStyle{Size: 40, MinSize: 10})

	assert.Equal(t, []string{"Baixa Match Day"}, lines)
}

func TestLayOutTextTruncatesAtTheLineLimit(t *testing.T) {
	t.Parallel()
	lines, _ := newTestDocument().layOutText(strings.Repeat("word ", 100), 50, TextStyle{Size: 12, MaxLineCount: 2})

	assert.Len(t, lines, 2)
	assert.True(t, strings.HasSuffix(lines[1], ellipsis))
}
