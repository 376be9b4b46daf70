package completion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

var (
	starsQuestion  = apitest.Object{"type": "stars", "prompt": "How was it?"}
	heartsQuestion = apitest.Object{"type": "hearts", "prompt": "Do you love it?"}
	sliderQuestion = apitest.Object{"type": "slider", "prompt": "How cold?", "sliderMin": -5, "sliderMax": 20}
)

func buildChoice(question api.Question, optionIndex int) api.Answer {
	return api.Answer{QuestionID: question.ID, OptionID: &(*question.Options)[optionIndex].ID}
}

func buildRating(question api.Question, value int) api.Answer {
	return api.Answer{QuestionID: question.ID, Value: &value}
}

func (f fixture) submit(quiz api.Drop, answers ...api.Answer) *apitest.Response {
	return f.player.Complete(quiz, apitest.Object{"answers": append([]api.Answer{}, answers...)})
}

func getCoinsAwarded(response *apitest.Response) int {
	return apitest.Decode[api.CompletionResult](response, http.StatusCreated).CoinsAwarded
}

func TestRatingsStayOutOfTheScoredFraction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	quiz := f.campaign.AddQuiz(f.campaign.BuildImageChoice(), f.campaign.BuildImageChoice(), starsQuestion)
	questions := quiz.Questions

	response := f.submit(quiz, buildRating(questions[2], 4), buildChoice(questions[0], 0), buildChoice(questions[1], 1))

	assert.Equal(t, 5, getCoinsAwarded(response))
}

func TestQuizCoinsAreRoundedDown(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	choice := f.campaign.BuildImageChoice()
	quiz := f.campaign.AddQuiz(choice, choice, choice)
	questions := quiz.Questions

	response := f.submit(quiz, buildChoice(questions[0], 0), buildChoice(questions[1], 0), buildChoice(questions[2], 1))

	assert.Equal(t, 6, getCoinsAwarded(response))
}

func TestQuizWithoutScoredQuestionsPaysInFull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	poll := f.campaign.BuildImageChoice()
	delete(poll, "correctOptionIndex")
	quiz := f.campaign.AddQuiz(poll, heartsQuestion, sliderQuestion)
	questions := quiz.Questions

	response := f.submit(quiz, buildChoice(questions[0], 1), buildRating(questions[1], 5), buildRating(questions[2], -5))

	assert.Equal(t, 10, getCoinsAwarded(response))
}

func TestScoreOfZeroCompletesTheQuiz(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	quiz := f.campaign.AddQuiz(f.campaign.BuildImageChoice())
	require.Zero(t, getCoinsAwarded(f.submit(quiz, buildChoice(quiz.Questions[0], 1))))

	response := f.submit(quiz, buildChoice(quiz.Questions[0], 0))

	assert.Zero(t, apitest.DecodeDuplicate[api.CompletionResult](response, api.ErrorCodeAlreadyCompleted).CoinBalance)
}

func TestEveryQuestionNeedsOneValidAnswer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	quiz := f.campaign.AddQuiz(f.campaign.BuildImageChoice(), starsQuestion, sliderQuestion)
	choice, stars, slider := quiz.Questions[0], quiz.Questions[1], quiz.Questions[2]
	validChoice, validStars, validSlider := buildChoice(choice, 0), buildRating(stars, 1), buildRating(slider, 20)

	for name, answers := range map[string][]api.Answer{
		"none":               nil,
		"rating missing":     {validChoice, validSlider},
		"repeated question":  {validChoice, validChoice, validSlider},
		"both options":       {validChoice, buildChoice(choice, 1), validStars, validSlider},
		"unknown option":     {{QuestionID: choice.ID, OptionID: new("other")}, validStars, validSlider},
		"value for a choice": {buildRating(choice, 1), validStars, validSlider},
		"no value":           {validChoice, {QuestionID: stars.ID}, validSlider},
		"zero stars":         {validChoice, buildRating(stars, 0), validSlider},
		"six stars":          {validChoice, buildRating(stars, 6), validSlider},
		"past the slider":    {validChoice, validStars, buildRating(slider, 21)},
	} {
		problem := apitest.Decode[api.Problem](f.submit(quiz, answers...), http.StatusUnprocessableEntity)
		assert.Equal(t, api.ErrorCodeAnswersInvalid, problem.Code, name)
	}
}

func TestAnswersAreStoredWithoutFieldsThatDoNotApply(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	quiz := f.campaign.AddQuiz(starsQuestion)
	questionID := quiz.Questions[0].ID

	f.submit(quiz, api.Answer{QuestionID: questionID, Value: new(3), OptionID: new("stray")}).RequireStatus(http.StatusCreated)

	var actual model.Completion
	require.NoError(t, f.server.DB.Take(&actual).Error)
	assert.Equal(t, []model.Answer{{QuestionID: questionID, Value: new(3)}}, actual.Answers)
}
