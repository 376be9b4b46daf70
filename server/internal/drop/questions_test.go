package drop_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

var starsQuestion = apitest.Object{"type": "stars", "prompt": "How was it?"}

func buildSlider(minValue, maxValue int) apitest.Object {
	return apitest.Object{"type": "slider", "prompt": "How many?", "sliderMin": minValue, "sliderMax": maxValue}
}

func buildQuestionsBody(questions ...apitest.Object) apitest.Object {
	return apitest.Object{"kind": "quiz", "questions": append([]apitest.Object{}, questions...)}
}

// newCompletedQuiz returns a quiz of an image choice and a slider from 0 to 10, with one completion.
func newCompletedQuiz(t *testing.T) (*apitest.Campaign, api.Drop) {
	t.Helper()
	live := apitest.NewServer(t).NewLiveCampaign()
	quiz := live.AddQuiz(live.BuildImageChoice(), buildSlider(0, 10))
	live.NewPlayer().Complete(quiz, apitest.Object{"answers": []api.Answer{
		{QuestionID: quiz.Questions[0].ID, OptionID: quiz.Questions[0].CorrectOptionID},
		{QuestionID: quiz.Questions[1].ID, Value: new(3)},
	}}).RequireStatus(http.StatusCreated)
	return live, quiz
}

func TestQuizKeepsTheOrderAndSettingsOfItsQuestions(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()

	actual := draft.AddQuiz(starsQuestion, buildSlider(0, 90), draft.BuildImageChoice(apitest.Object{"correctOptionIndex": 1})).Questions

	require.Len(t, actual, 3)
	assert.Equal(t, new(5), actual[0].ScaleMax)
	assert.Equal(t, []*int{new(0), new(90)}, []*int{actual[1].SliderMin, actual[1].SliderMax})
	assert.Equal(t, &(*actual[2].Options)[1].ID, actual[2].CorrectOptionID)
}

func TestQuizHasOneToTenQuestions(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	questions := slices.Repeat([]apitest.Object{starsQuestion}, 11)

	draft.PostDrop(buildQuestionsBody()).RequireFieldError("questions", api.FieldErrorCodeRequired)
	draft.PostDrop(buildQuestionsBody(questions...)).RequireFieldError("questions", api.FieldErrorCodeTooLong)
	draft.PostDrop(buildQuestionsBody(questions[:10]...)).RequireStatus(http.StatusCreated)
}

func TestInvalidQuestionNamesItsField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()
	buildChoice := func(optionCount int, imageURL string) apitest.Object {
		return draft.BuildImageChoice(apitest.Object{"options": slices.Repeat([]apitest.Object{{"imageUrl": imageURL}}, optionCount)})
	}

	for _, test := range []struct {
		question     apitest.Object
		field        string
		expectedCode api.FieldErrorCode
	}{
		{apitest.Object{"type": "image_choice", "prompt": "Which?"}, "options", api.FieldErrorCodeRequired},
		{buildChoice(1, server.StoreImage()), "options", api.FieldErrorCodeTooShort},
		{buildChoice(7, server.StoreImage()), "options", api.FieldErrorCodeTooLong},
		{buildChoice(2, "https://example.org/a.png"), "options.0.imageUrl", api.FieldErrorCodeUnknownMedia},
		{draft.BuildImageChoice(apitest.Object{"correctOptionIndex": 2}), "correctOptionIndex", api.FieldErrorCodeInvalid},
		{apitest.Object{"type": "slider", "prompt": "How many?"}, "sliderMin", api.FieldErrorCodeRequired},
		{buildSlider(5, 5), "sliderMax", api.FieldErrorCodeInvalidRange},
	} {
		draft.PostDrop(buildQuestionsBody(starsQuestion, test.question)).RequireFieldError("questions.1."+test.field, test.expectedCode)
	}
}

func TestQuestionsCanBeReorderedBeforeTheFirstCompletion(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	quiz := draft.AddQuiz(starsQuestion, buildSlider(0, 10))

	actual := apitest.Decode[api.Drop](draft.PatchDrop(quiz, buildQuestionsBody(buildSlider(0, 10), starsQuestion)), http.StatusOK)

	assert.Equal(t, api.QuestionTypeSlider, actual.Questions[0].Type)
}

func TestFirstCompletionFixesTheQuestionStructure(t *testing.T) {
	t.Parallel()
	live, quiz := newCompletedQuiz(t)
	choice := live.BuildImageChoice()

	for _, questions := range [][]apitest.Object{{choice}, {choice, starsQuestion}, {choice, buildSlider(0, 20)}, {buildSlider(0, 10), choice}} {
		live.PatchDrop(quiz, buildQuestionsBody(questions...)).RequireFieldError("questions", api.FieldErrorCodeLocked)
	}
}

func TestRewordingACompletedQuizKeepsItsIdentifiers(t *testing.T) {
	t.Parallel()
	live, quiz := newCompletedQuiz(t)
	expected := slices.Clone(quiz.Questions)
	expected[0].Prompt = "Reworded"

	response := live.PatchDrop(quiz, buildQuestionsBody(live.BuildImageChoice(apitest.Object{"prompt": "Reworded"}), buildSlider(0, 10)))

	assert.Equal(t, expected, apitest.Decode[api.Drop](response, http.StatusOK).Questions)
}

func TestImportedQuizIsInactiveUntilItHasQuestions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()
	require.NoError(t, importDrops(server, draft, model.DropQuiz, 1))
	quiz := draft.ListDrops()[0]

	assert.False(t, apitest.Decode[api.Drop](draft.PatchDrop(quiz, apitest.Object{"title": "Renamed"}), http.StatusOK).Active)
	draft.PatchDrop(quiz, apitest.Object{"active": true}).RequireFieldError("questions", api.FieldErrorCodeRequired)
	assert.True(t, apitest.Decode[api.Drop](draft.PatchDrop(quiz, buildQuestionsBody(starsQuestion)), http.StatusOK).Active)
}
