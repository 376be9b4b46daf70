package drop

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"perambo.app/server/internal/apperror"
	"perambo.app/server/internal/ledger"
	"perambo.app/server/internal/model"
)

// QuestionInput is one question as an organizer writes it. An image choice without
// CorrectOptionIndex is an unscored poll. Fields that Type does not use are discarded.
type QuestionInput struct {
	Type               model.QuestionType
	Prompt             string
	Options            []OptionInput
	CorrectOptionIndex *int
	SliderMin          *int
	SliderMax          *int
}

// OptionInput is one picture of an image choice.
type OptionInput struct {
	ImageURL string
	Label    string
}

// buildQuestions converts inputs into the questions of current. If the structure is unchanged they
// keep their identifiers, to which stored answers and open quizzes refer.
func (s *Service) buildQuestions(tx *gorm.DB, caller model.User, current Details, inputs []QuestionInput) ([]model.QuizQuestion, error) {
	if fieldErrors := validateQuestions(inputs); len(fieldErrors) > 0 {
		return nil, apperror.Validation(fieldErrors...)
	}
	questions := make([]model.QuizQuestion, len(inputs))
	for index, input := range inputs {
		question := model.QuizQuestion{
			ID: ledger.NewID(), DropID: current.ID, Position: index, Type: input.Type, Prompt: strings.TrimSpace(input.Prompt),
		}
		if input.Type == model.QuestionSlider {
			question.SliderMin, question.SliderMax = input.SliderMin, input.SliderMax
		}
		if input.Type == model.QuestionImageChoice {
			var err error
			if question.Options, err = s.buildOptions(tx, caller, index, input.Options); err != nil {
				return nil, err
			}
		}
		questions[index] = question
	}
	if haveSameStructure(current.Questions, questions) {
		copyIdentifiers(questions, current.Questions)
	}
	for index, input := range inputs {
		if input.Type == model.QuestionImageChoice && input.CorrectOptionIndex != nil {
			questions[index].CorrectOptionID = &questions[index].Options[*input.CorrectOptionIndex].ID
		}
	}
	return questions, nil
}

func (s *Service) buildOptions(tx *gorm.DB, caller model.User, questionIndex int, inputs []OptionInput) ([]model.QuestionOption, error) {
	options := make([]model.QuestionOption, len(inputs))
	for index, input := range inputs {
		field := fmt.Sprintf("questions.%d.options.%d.imageUrl", questionIndex, index)
		imageKey, err := s.media.ResolveURL(tx, caller.ID, model.PurposeImage, field, input.ImageURL)
		if err != nil {
			return nil, err
		}
		options[index] = model.QuestionOption{ID: uuid.NewString(), ImageKey: imageKey, Label: strings.TrimSpace(input.Label)}
	}
	return options, nil
}

func validateQuestions(inputs []QuestionInput) apperror.FieldErrors {
	var fieldErrors apperror.FieldErrors
	for index, input := range inputs {
		prefix := fmt.Sprintf("questions.%d.", index)
		fieldErrors.AddIf(strings.TrimSpace(input.Prompt) == "", prefix+"prompt", "required")
		if input.Type == model.QuestionImageChoice {
			fieldErrors.AddIf(len(input.Options) == 0, prefix+"options", "required")
			isIndexUnknown := input.CorrectOptionIndex != nil && *input.CorrectOptionIndex >= len(input.Options)
			fieldErrors.AddIf(isIndexUnknown, prefix+"correctOptionIndex", "invalid")
		}
		if input.Type == model.QuestionSlider {
			fieldErrors.AddIf(input.SliderMin == nil, prefix+"sliderMin", "required")
			fieldErrors.AddIf(input.SliderMax == nil, prefix+"sliderMax", "required")
			isRangeEmpty := input.SliderMin != nil && input.SliderMax != nil && *input.SliderMin >= *input.SliderMax
			fieldErrors.AddIf(isRangeEmpty, prefix+"sliderMax", "invalid_range")
		}
	}
	return fieldErrors
}

// haveSameStructure reports whether every answer that is valid for one quiz is valid for the other.
func haveSameStructure(first, second []model.QuizQuestion) bool {
	return slices.EqualFunc(first, second, func(a, b model.QuizQuestion) bool {
		aMin, aMax := a.GetValueRange()
		bMin, bMax := b.GetValueRange()
		return a.Type == b.Type && len(a.Options) == len(b.Options) && aMin == bMin && aMax == bMax
	})
}

func copyIdentifiers(target, source []model.QuizQuestion) {
	for index, question := range source {
		target[index].ID = question.ID
		for optionIndex, option := range question.Options {
			target[index].Options[optionIndex].ID = option.ID
		}
	}
}

func replaceQuestions(tx *gorm.DB, dropID uuid.UUID, questions []model.QuizQuestion) error {
	if err := tx.Delete(&model.QuizQuestion{}, "drop_id = ?", dropID).Error; err != nil {
		return fmt.Errorf("delete questions: %w", err)
	}
	if len(questions) == 0 {
		return nil
	}
	if err := tx.Create(&questions).Error; err != nil {
		return fmt.Errorf("insert questions: %w", err)
	}
	return nil
}
