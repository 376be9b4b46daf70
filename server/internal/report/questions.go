package report

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/model"
)

// maxRangeCount gives each value of a 0–10 slider its own range.
const maxRangeCount = 11

// QuestionSummary is the distribution of the answers to one question.
type QuestionSummary struct {
	model.QuizQuestion
	DropTitle     string
	ResponseCount int `gorm:"-"`
	// AverageValue is nil for an image choice and for a question without answers.
	AverageValue *float64      `gorm:"-"`
	Answers      []AnswerCount `gorm:"-"`
}

// AnswerCount counts the choices of Option or, if that is nil, the values from MinValue to MaxValue.
type AnswerCount struct {
	Option             *model.QuestionOption
	IsCorrect          bool
	MinValue, MaxValue int
	Count              int
}

type answerTotal struct {
	QuestionID uuid.UUID
	OptionID   string
	Value      int
	Count      int
}

func (o *Overview) loadQuestions(tx *gorm.DB) error {
	const questionsQuery = `
		SELECT quiz_questions.*, title AS drop_title FROM quiz_questions JOIN drops ON drops.id = drop_id
		WHERE campaign_id = ? AND assigned_user_id IS NULL ORDER BY title, drop_id, position`
	// Many players give the same set of answers, so the sets are counted before they are unpacked.
	const totalsQuery = `
		SELECT answer ->> 'questionId' AS question_id, answer ->> 'optionId' AS option_id,
			(answer -> 'value')::int AS value, sum(count) AS count
		FROM (
			SELECT jsonb_array_elements(answers) AS answer, count(*)
			FROM completions JOIN drops ON drops.id = drop_id
			WHERE campaign_id = ? AND kind = 'quiz' AND assigned_user_id IS NULL AND answers IS NOT NULL
			GROUP BY answers
		) AS totals
		GROUP BY answer`
	if err := tx.Raw(questionsQuery, o.Campaign.ID).Scan(&o.Questions).Error; err != nil || len(o.Questions) == 0 {
		return err
	}
	var totals []answerTotal
	if err := tx.Raw(totalsQuery, o.Campaign.ID).Scan(&totals).Error; err != nil {
		return err
	}
	totalsByQuestion := map[uuid.UUID][]answerTotal{}
	for _, total := range totals {
		totalsByQuestion[total.QuestionID] = append(totalsByQuestion[total.QuestionID], total)
	}
	for index, question := range o.Questions {
		o.Questions[index].summarize(totalsByQuestion[question.ID])
	}
	return nil
}

func (q *QuestionSummary) summarize(totals []answerTotal) {
	q.Answers = listPossibleAnswers(q.QuizQuestion)
	valueSum := 0
	for _, total := range totals {
		for index, answer := range q.Answers {
			if answer.includes(total) {
				q.Answers[index].Count += total.Count
				q.ResponseCount += total.Count
				valueSum += total.Value * total.Count
			}
		}
	}
	if q.Type != model.QuestionImageChoice && q.ResponseCount > 0 {
		q.AverageValue = new(float64(valueSum) / float64(q.ResponseCount))
	}
}

func (a AnswerCount) includes(total answerTotal) bool {
	if a.Option != nil {
		return a.Option.ID == total.OptionID
	}
	return a.MinValue <= total.Value && total.Value <= a.MaxValue
}

func listPossibleAnswers(question model.QuizQuestion) []AnswerCount {
	switch question.Type {
	case model.QuestionImageChoice:
		answers := make([]AnswerCount, len(question.Options))
		for index, option := range question.Options {
			isCorrect := question.CorrectOptionID != nil && *question.CorrectOptionID == option.ID
			answers[index] = AnswerCount{Option: &option, IsCorrect: isCorrect}
		}
		return answers
	case model.QuestionSlider:
		return splitRange(*question.SliderMin, *question.SliderMax)
	default:
		return splitRange(1, model.RatingScaleMax)
	}
}

// splitRange divides the values from first to last into at most maxRangeCount ranges of equal width.
// The last range may be narrower.
func splitRange(first, last int) []AnswerCount {
	width := (last-first)/maxRangeCount + 1
	var ranges []AnswerCount
	for start := first; start <= last; start += width {
		ranges = append(ranges, AnswerCount{MinValue: start, MaxValue: min(start+width-1, last)})
	}
	return ranges
}
