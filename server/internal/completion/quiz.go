package completion

import (
	"slices"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/model"
)

// scoreQuiz returns coins × correct / scored questions, rounded down, or all coins if no question
// is scored. It also returns the answers in question order, each with only the field that applies.
func scoreQuiz(coins int, questions []model.QuizQuestion, answers []model.Answer) (int, []model.Answer, error) {
	if len(questions) == 0 || len(answers) != len(questions) {
		return 0, nil, apperror.Invalid("answers_invalid", "the quiz has %d questions, the request %d answers", len(questions), len(answers))
	}
	accepted := make([]model.Answer, len(questions))
	scoredCount, correctCount := 0, 0
	for index, question := range questions {
		answer, isValid := findValidAnswer(question, answers)
		if !isValid {
			return 0, nil, apperror.Invalid("answers_invalid", "question %s has no valid answer", question.ID)
		}
		accepted[index] = answer
		if question.CorrectOptionID != nil {
			scoredCount++
			if *answer.OptionID == *question.CorrectOptionID {
				correctCount++
			}
		}
	}
	if scoredCount == 0 {
		return coins, accepted, nil
	}
	return coins * correctCount / scoredCount, accepted, nil
}

func findValidAnswer(question model.QuizQuestion, answers []model.Answer) (model.Answer, bool) {
	index := slices.IndexFunc(answers, func(answer model.Answer) bool { return answer.QuestionID == question.ID })
	if index < 0 {
		return model.Answer{}, false
	}
	optionID, value := answers[index].OptionID, answers[index].Value
	if question.Type == model.QuestionImageChoice {
		isOffered := optionID != nil && slices.ContainsFunc(question.Options, func(option model.QuestionOption) bool {
			return option.ID == *optionID
		})
		return model.Answer{QuestionID: question.ID, OptionID: optionID}, isOffered
	}
	minValue, maxValue := question.GetValueRange()
	return model.Answer{QuestionID: question.ID, Value: value}, value != nil && *value >= minValue && *value <= maxValue
}
