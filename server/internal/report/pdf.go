package report

import (
	"strconv"

	"perambo.app/server/internal/localize"
	"perambo.app/server/internal/model"
	"perambo.app/server/internal/pdf"
)

const (
	margin        = 18.0
	contentWidth  = pdf.PageWidth - 2*margin
	contentBottom = pdf.PageHeight - 24
	// The CSV report has the remaining drops and questions.
	maxListedDropCount     = 25
	maxListedQuestionCount = 50
)

var (
	headingStyle = pdf.TextStyle{Size: 14, IsBold: true, Color: pdf.Ink}
	captionStyle = pdf.TextStyle{Size: 8.5, Color: pdf.SecondaryInk}
)

// layout draws the report from top to bottom. y is where the next block starts.
type layout struct {
	*pdf.Document
	formatter localize.Formatter
	text      reportStrings
	overview  Overview
	y         float64
}

// EncodePDF returns the sponsor report with charts.
func EncodePDF(overview Overview, locale model.Locale) ([]byte, error) {
	formatter, text := localize.NewFormatter(locale, overview.Campaign.TimeZone), stringsByLocale[locale]
	document := pdf.NewDocument(text.Title+": "+overview.Campaign.Name, formatter.Tag, overview.GeneratedAt)
	page := &layout{Document: document, formatter: formatter, text: text, overview: overview}
	page.startPage()
	page.drawTitle()
	page.drawCards(text.listSummary(overview), pdf.LightAccent, 20)
	page.drawTimeline()
	page.drawHeading(text.Coins, cardHeight)
	page.drawCards(text.listCoins(overview.Coins), pdf.Surface, 15)
	page.drawRewards()
	page.drawDrops()
	page.drawQuestions()
	return page.Encode()
}

func (l *layout) startPage() {
	pageNumber := l.AddPage()
	rightCaptionStyle := captionStyle
	rightCaptionStyle.Alignment = pdf.AlignRight
	l.DrawLogo(margin-1, 14, 7, pdf.Accent, pdf.White)
	l.DrawText(l.text.Title, margin, 15.5, contentWidth, pdf.TextStyle{Size: 10, IsBold: true, Color: pdf.AccentInk, Alignment: pdf.AlignRight})

	const footerY = pdf.PageHeight - 16
	generatedAt := l.overview.GeneratedAt
	footer := l.formatter.Sprintf(l.text.FooterFormat,
		l.formatter.FormatDate(generatedAt), l.formatter.FormatTime(generatedAt), l.formatter.Location)
	l.DrawText(footer, margin, footerY, contentWidth, captionStyle)
	l.DrawText(strconv.Itoa(pageNumber), margin, footerY, contentWidth, rightCaptionStyle)
	l.y = 28
}

// reserve starts a new page unless height fits on the current one.
func (l *layout) reserve(height float64) {
	if l.y+height > contentBottom {
		l.startPage()
	}
}

func (l *layout) drawParagraph(text string, style pdf.TextStyle, spaceAfter float64) {
	l.y += l.DrawText(text, margin, l.y, contentWidth, style) + spaceAfter
}

// drawHeading keeps the heading on the same page as the first followingHeight of its section.
func (l *layout) drawHeading(text string, followingHeight float64) {
	const spaceBefore, height = 8, 9
	l.y += spaceBefore
	l.reserve(height + followingHeight)
	l.drawParagraph(text, headingStyle, 3)
}

func (l *layout) drawTitle() {
	campaign := l.overview.Campaign
	l.drawParagraph(campaign.Name, pdf.TextStyle{Size: 28, MinSize: 18, IsBold: true, Color: pdf.Ink, MaxLineCount: 2}, 1)
	l.drawParagraph(campaign.OrganizerName+" · "+l.formatter.FormatDateRange(campaign.StartsAt, campaign.EndTime()),
		pdf.TextStyle{Size: 11, Color: pdf.SecondaryInk, MaxLineCount: 2}, 6)
}

func (l *layout) drawRewards() {
	bars := make([]bar, len(l.overview.Rewards))
	for index, reward := range l.overview.Rewards {
		note := l.formatter.Sprintf(l.text.RewardFormat, reward.Stock, reward.FulfilmentCount)
		bars[index] = bar{figure: figure{reward.Title, reward.ClaimCount}, note: note, fullValue: reward.Stock}
	}
	l.drawHeading(l.text.Claims, 2*notedBarHeight)
	l.drawBars(bars)
}

func (l *layout) drawDrops() {
	drops := l.overview.CompletionsByDrop
	bars := make([]bar, min(len(drops), maxListedDropCount))
	for index := range bars {
		drop := drops[index]
		bars[index] = bar{figure: figure{drop.Title, drop.Count}, note: l.text.Kinds[drop.Kind], fullValue: drops[0].Count}
	}
	l.drawHeading(l.text.ByDrop, 3*notedBarHeight)
	l.drawBars(bars)
	l.drawOmittedCount(len(drops) - len(bars))
}

func (l *layout) drawQuestions() {
	const captionsHeight = 17
	questions := l.overview.Questions
	for index, question := range questions[:min(len(questions), maxListedQuestionCount)] {
		height := captionsHeight + float64(len(question.Answers))*barHeight
		if index == 0 {
			l.drawHeading(l.text.Answers, height)
		}
		l.reserve(height)
		caption := l.formatter.Sprintf(l.text.ResponsesFormat, question.DropTitle, question.ResponseCount)
		if question.AverageValue != nil {
			caption += l.formatter.Sprintf(" · %s: %.1f", l.text.Average, *question.AverageValue)
		}
		l.drawParagraph(question.Prompt, pdf.TextStyle{Size: 10.5, IsBold: true, Color: pdf.Ink, MaxLineCount: 2}, 0.5)
		l.drawParagraph(caption, captionStyle, 2)

		var bars []bar
		for answerIndex, answer := range l.text.listAnswers(question) {
			bars = append(bars, bar{figure: answer, fullValue: question.ResponseCount, isCorrect: question.Answers[answerIndex].IsCorrect})
		}
		l.drawBars(bars)
		l.y += 5
	}
	l.drawOmittedCount(len(questions) - maxListedQuestionCount)
}

func (l *layout) drawOmittedCount(count int) {
	if count > 0 {
		l.drawParagraph(l.formatter.Sprintf(l.text.MoreFormat, count), captionStyle, 0)
	}
}
