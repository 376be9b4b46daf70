// Package pdf draws A4 documents in Perambo's look. Lengths are millimeters from the top left
// corner, and font sizes are points.
package pdf

import (
	"bytes"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/text/language"
)

// The size of a page.
const (
	PageWidth  = 210.0
	PageHeight = 297.0
)

// Color is an sRGB color as 0xRRGGBB.
type Color uint32

// The colors of the app's light theme.
const (
	White         Color = 0xFFFFFF
	Ink           Color = 0x1A1A1A
	SecondaryInk  Color = 0x4F4F54
	Surface       Color = 0xF5F5F5
	Border        Color = 0xE5E5E5
	Accent        Color = 0xFF9500
	LightAccent   Color = 0xFFB340
	AccentInk     Color = 0x8A4000
	SuccessAccent Color = 0x30D158
)

func (c Color) split() (red, green, blue int) {
	return int(c >> 16), int(c >> 8 & 0xFF), int(c & 0xFF)
}

// Box is a rectangle.
type Box struct {
	X, Y, Width, Height float64
}

// Document is a PDF file being drawn. Drawing errors are reported by Encode.
type Document struct {
	file *fpdf.Fpdf
}

// NewDocument returns a document without pages.
func NewDocument(title string, tag language.Tag, createdAt time.Time) *Document {
	file := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	// The library appends to slices of the font while subsetting, so documents cannot share one copy.
	file.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(regularFont))
	file.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(boldFont))
	file.SetAutoPageBreak(false, 0)
	file.SetCellMargin(0)
	file.SetTitle(toPrintable(title), true)
	file.SetCreator("Perambo", true)
	file.SetLang(tag.String())
	file.SetCreationDate(createdAt)
	file.SetModificationDate(createdAt)
	return &Document{file: file}
}

// AddPage starts a page and returns its number, from 1.
func (d *Document) AddPage() int {
	d.file.AddPage()
	return d.file.PageNo()
}

// FillBox fills box, with corners of the given radius.
func (d *Document) FillBox(box Box, radius float64, color Color) {
	d.file.SetFillColor(color.split())
	d.file.RoundedRect(box.X, box.Y, box.Width, box.Height, min(radius, box.Width/2, box.Height/2), "1234", "F")
}

// FillGradient fills box from the color top down to the color bottom.
func (d *Document) FillGradient(box Box, top, bottom Color) {
	topRed, topGreen, topBlue := top.split()
	bottomRed, bottomGreen, bottomBlue := bottom.split()
	d.file.LinearGradient(box.X, box.Y, box.Width, box.Height,
		topRed, topGreen, topBlue, bottomRed, bottomGreen, bottomBlue, 0, 1, 0, 0)
}

// FillCircle fills a circle around (x, y).
func (d *Document) FillCircle(x, y, radius float64, color Color) {
	d.file.SetFillColor(color.split())
	d.file.Circle(x, y, radius, "F")
}

// DrawJPEG stretches an image over box, with corners of the given radius. name identifies the image.
func (d *Document) DrawJPEG(name string, content []byte, box Box, radius float64) {
	options := fpdf.ImageOptions{ImageType: "JPEG"}
	d.file.RegisterImageOptionsReader(name, options, bytes.NewReader(content))
	d.file.ClipRoundedRect(box.X, box.Y, box.Width, box.Height, radius, false)
	d.file.ImageOptions(name, box.X, box.Y, box.Width, box.Height, false, options, 0, "")
	d.file.ClipEnd()
}

// Encode returns the finished file.
func (d *Document) Encode() ([]byte, error) {
	var content bytes.Buffer
	if err := d.file.Output(&content); err != nil {
		return nil, fmt.Errorf("encode PDF: %w", err)
	}
	return content.Bytes(), nil
}
