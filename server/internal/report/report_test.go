package report_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
)

func getOverview(campaign *apitest.Campaign) api.Overview {
	return apitest.Decode[api.Overview](campaign.Organizer.Get(campaign.GetOrganizerPath("/overview")), http.StatusOK)
}

func downloadReport(campaign *apitest.Campaign, query string) string {
	return string(campaign.Organizer.Get(campaign.GetOrganizerPath("/report?" + query)).RequireStatus(http.StatusOK).Body)
}

// playCampaign has a player earn 320 coins at drops and 50 by inviting, and claim three prizes of
// 100 coins: one is handed over, one stays pending and one is refunded.
func playCampaign(t *testing.T, server *apitest.Server) (*apitest.Campaign, *apitest.Player) {
	t.Helper()
	campaign := server.NewLiveCampaign()
	player := campaign.NewPlayerWithCoins(300)
	player.Complete(campaign.Drop).RequireStatus(http.StatusCreated)
	campaign.NewPlayer(apitest.Object{"referralToken": player.GetReferralToken()})
	reward := campaign.AddReward()
	campaign.Organizer.Fulfil(player.ClaimRedemption(reward).Code).RequireStatus(http.StatusOK)
	player.ClaimRedemption(reward)
	player.ClaimRedemption(campaign.AddReward(apitest.Object{"expiresAt": server.Clock.Now().Add(time.Minute)}))
	server.Clock.Advance(time.Hour)
	require.NoError(t, server.RunJob("refund-expired-redemptions"))
	return campaign, player
}

// answerQuestion has a new player give each answer to a quiz of one question, and returns its summary.
func answerQuestion(campaign *apitest.Campaign, quiz api.Drop, answers ...apitest.Object) api.QuestionSummary {
	for _, answer := range answers {
		answer["questionId"] = quiz.Questions[0].ID
		campaign.NewPlayer().Complete(quiz, apitest.Object{"answers": []apitest.Object{answer}}).RequireStatus(http.StatusCreated)
	}
	return getOverview(campaign).Questions[0]
}

func TestOverviewTotalsEqualTheLedgerOfItsOwnCampaign(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	playCampaign(t, server)
	campaign, _ := playCampaign(t, server)

	actual := getOverview(campaign)

	assert.Equal(t, api.CoinTotals{EarnedFromDrops: 320, EarnedFromReferrals: 50, Spent: 300, Refunded: 100, Balance: 170}, actual.Coins)
	assert.Equal(t, []int{2, 1, 2, 2, 1},
		[]int{actual.PlayerCount, actual.InvitedPlayerCount, actual.CompletionCount, actual.ClaimCount, actual.FulfilmentCount})
}

func TestOverviewListsADeletedDropOnlyIfItPaidAQueuedCompletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign()
	player, completedAt := campaign.NewPlayer(), server.Clock.Now()
	server.Clock.Advance(time.Minute)
	campaign.DeleteDrop(campaign.AddDrop())
	campaign.DeleteDrop(campaign.Drop)

	player.Complete(campaign.Drop, apitest.Object{"source": "queued", "completedAt": completedAt}).RequireStatus(http.StatusCreated)

	expected := []api.DropCount{{DropID: campaign.Drop.ID, Title: campaign.Drop.Title, Kind: campaign.Drop.Kind, Count: 1}}
	assert.Equal(t, expected, getOverview(campaign).CompletionsByDrop)
}

func TestOverviewKeepsThePlayOfADeletedAccount(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()
	player := campaign.NewPlayerWithCoins(30)
	expected := getOverview(campaign)

	player.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, getOverview(campaign))
}

func TestOverviewCountsByHourOfTheCampaignsTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	campaign := server.NewLiveCampaign(apitest.Object{"timeZone": "Asia/Kolkata"})
	localHour := server.Clock.Now().Truncate(time.Hour).Add(90 * time.Minute)
	for _, offset := range []time.Duration{0, 59 * time.Minute, 3 * time.Hour} {
		server.Clock.Advance(localHour.Add(offset).Sub(server.Clock.Now()))
		campaign.NewPlayer().Complete(campaign.Drop).RequireStatus(http.StatusCreated)
	}

	expected := []api.HourCount{{Hour: localHour, Count: 2}, {Hour: localHour.Add(3 * time.Hour), Count: 1}}
	assert.Equal(t, expected, getOverview(campaign).CompletionsByHour)
}

func TestOverviewListsEveryDropByCompletions(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()
	found := campaign.AddDrop(apitest.Object{"title": "Trophy"})
	campaign.NewPlayer().Complete(found).RequireStatus(http.StatusCreated)

	expected := []api.DropCount{
		{DropID: found.ID, Title: "Trophy", Kind: found.Kind, Count: 1},
		{DropID: campaign.Drop.ID, Title: campaign.Drop.Title, Kind: found.Kind},
	}
	assert.Equal(t, expected, getOverview(campaign).CompletionsByDrop)
}

func TestOverviewCountsTheChoicesOfEachPicture(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()
	quiz := campaign.AddQuiz(campaign.BuildImageChoice())
	wrongOptionID := (*quiz.Questions[0].Options)[1].ID

	answers := answerQuestion(campaign, quiz, apitest.Object{"optionId": wrongOptionID}, apitest.Object{"optionId": wrongOptionID}).Answers

	require.Len(t, answers, 2)
	assert.Equal(t, []any{true, 0, false, 2}, []any{*answers[0].IsCorrect, answers[0].Count, *answers[1].IsCorrect, answers[1].Count})
}

func TestOverviewAveragesARating(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()
	quiz := campaign.AddQuiz(apitest.Object{"type": "stars", "prompt": "How was it?"})

	summary := answerQuestion(campaign, quiz, apitest.Object{"value": 5}, apitest.Object{"value": 2})

	assert.Equal(t, new(3.5), summary.AverageValue)
	assert.Len(t, summary.Answers, 5)
}

func TestOverviewGroupsAWideSliderIntoRanges(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign()
	quiz := campaign.AddQuiz(apitest.Object{"type": "slider", "prompt": "Possession?", "sliderMin": 0, "sliderMax": 100})

	answers := answerQuestion(campaign, quiz, apitest.Object{"value": 0}, apitest.Object{"value": 9}, apitest.Object{"value": 100}).Answers

	require.Len(t, answers, 11)
	assert.Equal(t, api.AnswerCount{MinValue: new(0), MaxValue: new(9), Count: 2}, answers[0])
	assert.Equal(t, api.AnswerCount{MinValue: new(100), MaxValue: new(100), Count: 1}, answers[10])
}

func TestCSVReportHoldsTheTotalsInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	campaign, _ := playCampaign(t, apitest.NewServer(t))

	assert.Contains(t, downloadReport(campaign, "format=csv"), "Coins,Derby Day,Earned at drops,320\r\n")
	assert.Contains(t, downloadReport(campaign, "format=csv&locale=pt"), "Resumo,Derby Day,Prêmios entregues,1\r\n")
}

func TestCSVReportHoldsNoPersonalData(t *testing.T) {
	t.Parallel()
	campaign, player := playCampaign(t, apitest.NewServer(t))

	content := downloadReport(campaign, "format=csv")

	for _, personal := range []string{*player.User.Email, player.User.DisplayName, player.User.ID.String(), player.ListRedemptions()[0].Code} {
		assert.NotContains(t, content, personal)
	}
}

func TestCSVReportTurnsNoTextIntoAFormula(t *testing.T) {
	t.Parallel()
	campaign := apitest.NewServer(t).NewLiveCampaign(apitest.Object{"name": "=NAME()"})
	campaign.AddDrop(apitest.Object{"title": "+DROP()", "kind": "quiz", "questions": []apitest.Object{{"type": "stars", "prompt": "How?"}}})
	campaign.AddReward(apitest.Object{"title": "@REWARD()"})

	content := downloadReport(campaign, "format=csv")

	assert.Contains(t, content, ",'=NAME()")
	assert.NotRegexp(t, `(?m)(^|,)"?[=+@]`, content)
}

func TestPDFReportRendersEmptyAndPlayedCampaigns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	played, _ := playCampaign(t, server)
	played.AddQuiz(played.BuildImageChoice(apitest.Object{"prompt": strings.Repeat("Qual é? 🏆 能登 ", 10)}))

	for _, campaign := range []*apitest.Campaign{server.NewDraft(), played} {
		assert.True(t, strings.HasPrefix(downloadReport(campaign, "format=pdf&locale=pt"), "%PDF-"))
	}
}
