package pdf

import (
	"fmt"

	goqr "github.com/piglig/go-qr"
)

// DrawLogo draws the map pin and its star in a square of the given size, followed by the name.
// The star takes the color of the background.
func (d *Document) DrawLogo(x, y, size float64, pinColor, backgroundColor Color) {
	const gridSize = 48
	unit := size / gridSize
	curveTo := func(x1, y1, x2, y2, x3, y3 float64) {
		d.file.CurveBezierCubicTo(x+x1*unit, y+y1*unit, x+x2*unit, y+y2*unit, x+x3*unit, y+y3*unit)
	}
	d.file.SetFillColor(pinColor.split())
	d.file.MoveTo(x+24*unit, y+2*unit)
	curveTo(13.5, 2, 5.5, 10, 5.5, 20)
	curveTo(5.5, 31, 17, 41, 22, 45.2)
	curveTo(23.2, 46.2, 24.8, 46.2, 26, 45.2)
	curveTo(31, 41, 42.5, 31, 42.5, 20)
	curveTo(42.5, 10, 34.5, 2, 24, 2)
	d.file.DrawPath("F")
	d.FillStar(x+24*unit, y+20.5*unit, 12*unit, backgroundColor)
	d.DrawText("Perambo", x+size*1.1, y+size*0.05, size*5, TextStyle{Size: size * 2, IsBold: true, Color: Ink})
}

// FillStar fills the brand's four-point star around (x, y).
func (d *Document) FillStar(x, y, radius float64, color Color) {
	inset := radius * 0.17
	d.file.SetFillColor(color.split())
	d.file.MoveTo(x, y-radius)
	d.file.CurveTo(x+inset, y-inset, x+radius, y)
	d.file.CurveTo(x+inset, y+inset, x, y+radius)
	d.file.CurveTo(x-inset, y+inset, x-radius, y)
	d.file.CurveTo(x-inset, y-inset, x, y-radius)
	d.file.DrawPath("F")
}

// DrawCoin draws a coin around (x, y).
func (d *Document) DrawCoin(x, y, radius float64) {
	d.FillCircle(x, y, radius, LightAccent)
	d.FillCircle(x, y, radius*0.75, Accent)
	d.FillStar(x, y, radius*0.58, White)
}

// DrawQRCode draws content as a vector QR code in a square of the given size. The caller leaves a
// white margin around it.
func (d *Document) DrawQRCode(content string, x, y, size float64) {
	code, err := goqr.EncodeText(content, goqr.Quartile)
	if err != nil {
		d.file.SetError(fmt.Errorf("encode QR code: %w", err))
		return
	}
	// One path for all modules avoids hairlines between neighbors.
	moduleSize := size / float64(code.Size())
	d.file.SetFillColor(0, 0, 0)
	for row := range code.Size() {
		for column := range code.Size() {
			if code.Module(column, row) {
				left, top := x+float64(column)*moduleSize, y+float64(row)*moduleSize
				d.file.MoveTo(left, top)
				d.file.LineTo(left+moduleSize, top)
				d.file.LineTo(left+moduleSize, top+moduleSize)
				d.file.LineTo(left, top+moduleSize)
				d.file.ClosePath()
			}
		}
	}
	d.file.DrawPath("F")
}
