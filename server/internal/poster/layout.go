package poster

import (
	"strconv"
	"time"

	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pdf"
)

const (
	// margin keeps everything inside the printable area of an office printer.
	margin       = 10.0
	contentX     = 18.0
	contentWidth = pdf.PageWidth - 2*contentX
	heroBottom   = 106.0
	qrSize       = 74.0
	prizeGap     = 6.0
	prizeWidth   = (contentWidth - (maxPrizeCount-1)*prizeGap) / maxPrizeCount
	prizeHeight  = 29.0

	skyColor         pdf.Color = 0xFFC766
	horizonColor     pdf.Color = 0xFF8A1F
	sunColor         pdf.Color = 0xFFDDA3
	farBuildingColor pdf.Color = 0xE2621F
)

// The heights of two rows of buildings, from left to right.
var (
	farBuildingHeights  = []float64{15, 19, 13, 17, 21, 14, 18, 15, 22, 17, 25, 19, 16}
	nearBuildingHeights = []float64{8, 12, 7, 14, 9, 11, 6, 10, 15, 8, 12, 7, 13, 17, 9, 12, 8}
)

type prize struct {
	model.Reward
	jpeg []byte
}

// layout draws one poster.
type layout struct {
	*pdf.Document
	formatter localize.Formatter
	text      posterStrings
	campaign  model.Campaign
}

func renderPoster(campaign model.Campaign, link string, prizes []prize, prizeCount int, locale model.Locale, now time.Time) ([]byte, error) {
	formatter := localize.NewFormatter(locale, campaign.TimeZone)
	page := layout{pdf.NewDocument(campaign.Name, formatter.Tag, now), formatter, stringsByLocale[locale], campaign}
	page.AddPage()
	page.drawScenery()
	page.drawHeadline()

	// Without prizes, the invitation takes the middle of the free space.
	invitationY := heroBottom + 12
	if len(prizes) == 0 {
		invitationY += 28
	} else {
		page.drawPrizes(prizes, prizeCount, 214)
	}
	page.DrawQRCode(link, contentX+2, invitationY+4, qrSize)
	page.drawInstructions(invitationY)
	page.drawFooter(link)
	return page.Encode()
}

func (l layout) drawScenery() {
	hero := pdf.Box{X: margin, Y: margin, Width: pdf.PageWidth - 2*margin, Height: heroBottom - margin}
	l.FillGradient(hero, skyColor, horizonColor)
	l.FillCircle(172, 88, 15, sunColor)
	l.drawBuildings(hero, farBuildingHeights, farBuildingColor)
	l.drawBuildings(hero, nearBuildingHeights, pdf.Ink)
	for _, star := range [][3]float64{{194, 62, 2.4}, {150, 79, 1.8}, {108, 21, 2.2}, {116, 26, 1.3}} {
		l.FillStar(star[0], star[1], star[2], pdf.White)
	}
	for _, coin := range [][2]float64{{49, 88.5}, {105, 87}, {161, 86}} {
		l.DrawCoin(coin[0], coin[1], 3.6)
	}
}

func (l layout) drawBuildings(hero pdf.Box, heights []float64, color pdf.Color) {
	const overlap = 0.1 // Hides the seams between neighbors.
	width := (hero.Width - overlap) / float64(len(heights))
	for index, height := range heights {
		x, y := hero.X+float64(index)*width, heroBottom-height
		l.FillBox(pdf.Box{X: x, Y: y, Width: width + overlap, Height: height}, 0, color)
		if color == pdf.Ink && height > 9 {
			l.FillBox(pdf.Box{X: x + 2.5, Y: y + 2.5, Width: 1.8, Height: 2.4}, 0.3, pdf.LightAccent)
			l.FillBox(pdf.Box{X: x + 6.5, Y: y + 2.5 + float64(index%2)*3.5, Width: 1.8, Height: 2.4}, 0.3, pdf.LightAccent)
		}
	}
}

func (l layout) drawHeadline() {
	l.DrawLogo(contentX-1, 17, 10, pdf.Ink, skyColor)
	l.DrawText(l.text.Tagline, contentX, 19.5, contentWidth, pdf.TextStyle{Size: 12, IsBold: true, Color: pdf.Ink, Alignment: pdf.AlignRight})

	details := l.formatter.FormatDateRange(l.campaign.StartsAt, l.campaign.EndTime())
	if l.campaign.AreaName != "" {
		details += " · " + l.campaign.AreaName
	}
	const top, height, smallLineHeight = 30.0, 51.0, 6.5
	smallStyle := pdf.TextStyle{Size: 14, MinSize: 10, IsBold: true, Color: pdf.Ink}
	nameStyle := pdf.TextStyle{Size: 56, MinSize: 22, IsBold: true, Color: pdf.Ink, MaxLineCount: 3}
	for l.MeasureText(l.campaign.Name, contentWidth, nameStyle) > height-2*smallLineHeight {
		nameStyle.Size--
	}
	y := top + (height-2*smallLineHeight-l.MeasureText(l.campaign.Name, contentWidth, nameStyle))/2
	l.DrawText(l.campaign.OrganizerName, contentX, y, contentWidth, smallStyle)
	y += smallLineHeight + l.DrawText(l.campaign.Name, contentX, y+smallLineHeight, contentWidth, nameStyle)
	smallStyle.IsBold = false
	l.DrawText(details, contentX, y+1, contentWidth, smallStyle)
}

func (l layout) drawInstructions(top float64) {
	const x, width = 106.0, pdf.PageWidth - contentX - 106
	l.DrawText(l.text.ScanHeading, x, top+1.5, width, pdf.TextStyle{Size: 28, MinSize: 20, IsBold: true, Color: pdf.Ink})
	for index, step := range l.text.Steps {
		y := top + 17.5 + float64(index)*13
		l.FillCircle(x+4, y+5, 4, pdf.Accent)
		l.DrawText(strconv.Itoa(index+1), x, y+2.4, 8, pdf.TextStyle{Size: 12, IsBold: true, Color: pdf.Ink, Alignment: pdf.AlignCenter})
		l.DrawText(step, x+11.5, y, width-11.5, pdf.TextStyle{Size: 11.5, Color: pdf.Ink, MaxLineCount: 2})
	}

	const padding = 4.0
	box := pdf.Box{X: x, Y: top + 58, Width: width, Height: 20}
	codeStyle := pdf.TextStyle{Size: 20, MinSize: 5, IsBold: true, Color: pdf.LightAccent, Alignment: pdf.AlignCenter}
	l.FillBox(box, 4, pdf.Ink)
	l.DrawText(l.text.CodePrompt, x, box.Y+3, width, pdf.TextStyle{Size: 9.5, Color: pdf.White, Alignment: pdf.AlignCenter})
	l.DrawText(l.campaign.Slug, x+padding, box.Y+12.6-l.MeasureText(l.campaign.Slug, width-2*padding, codeStyle)/2, width-2*padding, codeStyle)
}

func (l layout) drawPrizes(prizes []prize, prizeCount int, top float64) {
	l.DrawText(l.text.Prizes, contentX, top-9.5, contentWidth, pdf.TextStyle{Size: 17, IsBold: true, Color: pdf.Ink})
	if hiddenCount := prizeCount - len(prizes); hiddenCount > 0 {
		l.DrawText(l.formatter.Sprintf(l.text.MoreFormat, hiddenCount), contentX, top-7.5, contentWidth,
			pdf.TextStyle{Size: 11, IsBold: true, Color: pdf.AccentInk, Alignment: pdf.AlignRight})
	}
	for index, item := range prizes {
		x := contentX + float64(index)*(prizeWidth+prizeGap)
		l.DrawJPEG(item.ImageKey, item.jpeg, pdf.Box{X: x, Y: top, Width: prizeWidth, Height: prizeHeight}, 3.5)
		y := top + prizeHeight + 2
		y += l.DrawText(item.Title, x, y, prizeWidth, pdf.TextStyle{Size: 11, MinSize: 9, IsBold: true, Color: pdf.Ink, MaxLineCount: 2})
		l.DrawCoin(x+2.2, y+3.2, 2.2)
		l.DrawText(l.formatter.FormatInteger(item.Cost), x+5.8, y+0.8, prizeWidth, pdf.TextStyle{Size: 11, Color: pdf.Ink})
	}
}

func (l layout) drawFooter(link string) {
	style := pdf.TextStyle{Size: 9, MinSize: 7, Color: pdf.SecondaryInk, MaxLineCount: 2}
	y := 267.0
	l.FillBox(pdf.Box{X: contentX, Y: y - 3, Width: contentWidth, Height: 0.3}, 0, pdf.Border)
	if l.campaign.PickupInstructions != "" {
		y += l.DrawText(l.campaign.PickupInstructions, contentX, y, contentWidth, style) + 0.5
	}
	y += l.DrawText(l.text.Safety, contentX, y, contentWidth, style) + 0.5
	l.DrawText(link, contentX, y, contentWidth, pdf.TextStyle{Size: 9, MinSize: 6, IsBold: true, Color: pdf.Ink})
}
