package report

import (
	"slices"
	"time"

	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/pdf"
)

const (
	cardHeight     = 21.0
	barHeight      = 5.5
	notedBarHeight = 9.5
	// maxHourlySpan is the longest activity that the timeline shows by hour rather than by day.
	maxHourlySpan     = 96 * time.Hour
	maxAxisLabelCount = 8
	// With more columns than this, only the peak shows its value.
	maxLabeledColumnCount = 14
)

// bar is a row of a horizontal bar chart. The bar is full at fullValue.
type bar struct {
	figure
	note      string
	fullValue int
	isCorrect bool
}

func (l *layout) drawCards(figures []figure, background pdf.Color, valueSize float64) {
	const gap, padding = 2.5, 2.8
	width := (contentWidth+gap)/float64(len(figures)) - gap
	for index, card := range figures {
		x := margin + float64(index)*(width+gap)
		l.FillBox(pdf.Box{X: x, Y: l.y, Width: width, Height: cardHeight}, 3.5, background)
		l.DrawText(card.label, x+padding, l.y+3.5, width-padding, pdf.TextStyle{Size: 7.5, Color: pdf.Ink})
		l.DrawText(l.formatter.FormatInteger(card.value), x+padding, l.y+9, width-2*padding,
			pdf.TextStyle{Size: valueSize, MinSize: 8, IsBold: true, Color: pdf.Ink})
	}
	l.y += cardHeight
}

func (l *layout) drawBars(bars []bar) {
	const labelGap, valueWidth, trackHeight = 3.0, 19.0, 3.0
	if len(bars) == 0 {
		l.drawParagraph(l.text.NoData, captionStyle, 0)
	}
	for _, row := range bars {
		height, labelWidth, color := barHeight, 47.0, pdf.Accent
		if row.note != "" {
			height, labelWidth = notedBarHeight, 72
		}
		if row.isCorrect {
			color = pdf.SuccessAccent
		}
		l.reserve(height)
		l.DrawText(row.label, margin, l.y, labelWidth, pdf.TextStyle{Size: 9.5, Color: pdf.Ink})
		l.DrawText(row.note, margin, l.y+4.1, labelWidth, pdf.TextStyle{Size: 7.5, Color: pdf.SecondaryInk})
		track := pdf.Box{
			X: margin + labelWidth + labelGap, Y: l.y + (height-barHeight)/2 + 0.6,
			Width: contentWidth - labelWidth - labelGap - valueWidth, Height: trackHeight,
		}
		l.FillBox(track, trackHeight, pdf.Border)
		if row.value > 0 {
			track.Width *= float64(row.value) / float64(row.fullValue)
			l.FillBox(track, trackHeight, color)
		}
		l.DrawText(l.formatter.FormatInteger(row.value), margin, track.Y-0.6, contentWidth,
			pdf.TextStyle{Size: 9.5, IsBold: true, Color: pdf.Ink, Alignment: pdf.AlignRight})
		l.y += height
	}
}

func (l *layout) drawTimeline() {
	const plotHeight, labelHeight, labelWidth, maxColumnWidth = 40.0, 5.0, 22.0, 22.0
	heading, columns := l.buildTimeline()
	l.drawHeading(heading, plotHeight+3*labelHeight)
	if len(columns) == 0 {
		l.drawParagraph(l.text.NoData, captionStyle, 0)
		return
	}
	peak := slices.MaxFunc(columns, func(first, second figure) int { return first.value - second.value })
	peakIndex := slices.Index(columns, peak)
	columnWidth := min(contentWidth/float64(len(columns)), maxColumnWidth)
	labelInterval := (len(columns)-1)/maxAxisLabelCount + 1
	if columnWidth*float64(labelInterval) < labelWidth {
		labelInterval++
	}
	baseline := l.y + labelHeight + plotHeight
	for index, column := range columns {
		centerX := margin + (float64(index)+0.5)*columnWidth
		height, color := plotHeight*float64(column.value)/float64(peak.value), pdf.LightAccent
		if index == peakIndex {
			color = pdf.Accent
		}
		if index == peakIndex || len(columns) <= maxLabeledColumnCount {
			l.DrawText(l.formatter.FormatInteger(column.value), centerX-labelWidth/2, baseline-height-4.2, labelWidth,
				pdf.TextStyle{Size: 8, IsBold: index == peakIndex, Color: pdf.Ink, Alignment: pdf.AlignCenter})
		}
		l.FillBox(pdf.Box{X: centerX - columnWidth*0.4, Y: baseline - height, Width: columnWidth * 0.8, Height: height}, 0.8, color)
		if index%labelInterval == 0 {
			l.DrawText(column.label, centerX-labelWidth/2, baseline+1.5, labelWidth,
				pdf.TextStyle{Size: 7.5, Color: pdf.SecondaryInk, Alignment: pdf.AlignCenter})
		}
	}
	l.FillBox(pdf.Box{X: margin, Y: baseline, Width: contentWidth, Height: 0.25}, 0, pdf.Border)
	l.y = baseline + labelHeight
}

// buildTimeline returns a column for every hour or day from the first completion to the last.
func (l *layout) buildTimeline() (heading string, columns []figure) {
	hours := l.overview.CompletionsByHour
	if len(hours) == 0 {
		return l.text.ByHour, nil
	}
	start := hours[0].Hour.In(l.formatter.Location)
	heading = l.text.ByHour
	getNext := func(instant time.Time) time.Time { return instant.Add(time.Hour) }
	formatLabel := func(instant time.Time) string {
		return l.formatter.FormatShortDate(instant) + ", " + l.formatter.FormatTime(instant)
	}
	if hours[len(hours)-1].Hour.Sub(start) > maxHourlySpan {
		heading, formatLabel = l.text.ByDay, l.formatter.FormatShortDate
		getNext = func(instant time.Time) time.Time { return instant.AddDate(0, 0, 1) }
		start = localize.TruncateToDay(start)
	}
	for ; len(hours) > 0; start = getNext(start) {
		column := figure{label: formatLabel(start)}
		for ; len(hours) > 0 && hours[0].Hour.Before(getNext(start)); hours = hours[1:] {
			column.value += hours[0].Count
		}
		columns = append(columns, column)
	}
	return heading, columns
}
