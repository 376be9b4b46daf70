package pdf

import (
	_ "embed"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const (
	fontFamily          = "Inter"
	millimetersPerPoint = 25.4 / 72
	lineSpacing         = 1.22
	ellipsis            = "…"
	missingGlyph        = '□'
	// maxSupportedRune ends the Basic Multilingual Plane, past which the library cannot encode text.
	maxSupportedRune = 0xFFFF
)

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFont []byte
	//go:embed fonts/Inter-Bold.ttf
	boldFont []byte

	parseRegularFont = sync.OnceValues(func() (*sfnt.Font, error) { return sfnt.Parse(regularFont) })
)

// Alignment is the horizontal position of text in its box.
type Alignment string

// The alignments besides the default, which is left.
const (
	AlignCenter Alignment = "C"
	AlignRight  Alignment = "R"
)

// TextStyle describes a block of text.
type TextStyle struct {
	Size      float64
	IsBold    bool
	Color     Color
	Alignment Alignment
	// MaxLineCount is 1 if unset.
	MaxLineCount int
	// MinSize lets the text shrink to fit. Text that still does not fit ends in an ellipsis.
	MinSize float64
}

// DrawText draws text from the top of a box of the given width, and returns the height used.
func (d *Document) DrawText(text string, x, y, width float64, style TextStyle) float64 {
	lines, lineHeight := d.layOutText(text, width, style)
	d.file.SetTextColor(style.Color.split())
	for index, line := range lines {
		d.file.SetXY(x, y+float64(index)*lineHeight)
		d.file.CellFormat(width, lineHeight, line, "", 0, string(style.Alignment), false, 0, "")
	}
	return float64(len(lines)) * lineHeight
}

// MeasureText returns the height that DrawText would use.
func (d *Document) MeasureText(text string, width float64, style TextStyle) float64 {
	lines, lineHeight := d.layOutText(text, width, style)
	return float64(len(lines)) * lineHeight
}

// layOutText selects the largest font at which text fits, and breaks text into lines.
func (d *Document) layOutText(text string, width float64, style TextStyle) (lines []string, lineHeight float64) {
	text = toPrintable(text)
	maxLineCount := max(style.MaxLineCount, 1)
	weight := ""
	if style.IsBold {
		weight = "B"
	}
	for size := style.Size; ; size-- {
		d.file.SetFont(fontFamily, weight, size)
		lines, lineHeight = d.file.SplitText(text, width), size*millimetersPerPoint*lineSpacing
		hasWholeWords := strings.Join(lines, " ") == text
		if (len(lines) <= maxLineCount && hasWholeWords) || style.MinSize == 0 || size <= style.MinSize {
			break
		}
	}
	if len(lines) > maxLineCount {
		lines = append(lines[:maxLineCount-1], d.truncate(lines[maxLineCount-1], width))
	}
	return lines, lineHeight
}

func (d *Document) truncate(line string, width float64) string {
	characters := []rune(line)
	for len(characters) > 0 && d.file.GetStringWidth(string(characters)+ellipsis) > width {
		characters = characters[:len(characters)-1]
	}
	return string(characters) + ellipsis
}

// toPrintable puts text on one line, removes emoji, and replaces letters that the font lacks with a box.
func toPrintable(text string) string {
	printable := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			return ' '
		case unicode.IsPrint(character) && hasGlyph(character):
			return character
		case unicode.In(character, unicode.Letter, unicode.Digit):
			return missingGlyph
		default:
			return -1
		}
	}, norm.NFC.String(text))
	return strings.Join(strings.Fields(printable), " ")
}

func hasGlyph(character rune) bool {
	font, err := parseRegularFont()
	if err != nil || character > maxSupportedRune {
		return false
	}
	index, err := font.GlyphIndex(nil, character)
	return err == nil && index != 0
}
