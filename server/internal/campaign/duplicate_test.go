package campaign_test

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

func duplicate(original *apitest.Campaign) *apitest.Campaign {
	copied := *original
	copied.Campaign = apitest.Decode[api.Campaign](post(original, "/duplicate"), http.StatusCreated)
	return &copied
}

func TestCopyIsADraftWithTheDropsAndQuestionsButNoCompletions(t *testing.T) {
	t.Parallel()
	original := apitest.NewServer(t).NewLiveCampaign()
	quiz := original.AddQuiz(original.BuildImageChoice())
	original.NewPlayer().Complete(original.Drop).RequireStatus(http.StatusCreated)
	original.End()

	copied := duplicate(original)

	assert.Equal(t, api.CampaignStatusDraft, copied.Status)
	assert.Equal(t, 2, copied.DropCount)
	drops := copied.ListDrops()
	require.Len(t, drops, 2)
	assert.Equal(t, new(0), drops[0].CompletionCount)
	assert.Equal(t, quiz.Questions[0].Options, drops[1].Questions[0].Options)
	assert.Equal(t, quiz.Questions[0].CorrectOptionID, drops[1].Questions[0].CorrectOptionID)
}

func TestCopiedRewardsHaveTheirWholeStock(t *testing.T) {
	t.Parallel()
	original := apitest.NewServer(t).NewLiveCampaign()
	original.NewPlayerWithCoins(100).ClaimRedemption(original.AddReward())

	actual := duplicate(original).ListRewards()

	require.Len(t, actual, 1)
	assert.Equal(t, 10, actual[0].Stock)
	assert.Zero(t, actual[0].Claimed)
}

func TestCopiesAreNumbered(t *testing.T) {
	t.Parallel()
	original := apitest.NewServer(t).NewDraft(apitest.Object{"slug": "derby-2030"})

	second := duplicate(original)

	assert.Equal(t, "derby-2030-2", second.Slug)
	assert.Equal(t, "derby-2030-3", duplicate(second).Slug)
}

func TestCopyOfTheLongestSlugIsValid(t *testing.T) {
	t.Parallel()
	original := apitest.NewServer(t).NewDraft(apitest.Object{"slug": strings.Repeat("a", 40)})

	assert.Equal(t, strings.Repeat("a", 35)+"-2", duplicate(original).Slug)
}

func TestCopyOfAStartedCampaignKeepsItsWeekdayAndLocalTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2030, time.October, 22, 12, 0, 0, 0, time.UTC))
	original := server.NewDraft(apitest.Object{"timeZone": "Europe/Lisbon", "startsAt": "2030-10-12T15:00:00+01:00"})
	original.AddReward(apitest.Object{"expiresAt": "2030-10-25T20:00:00+01:00"})

	copied := duplicate(original)

	assert.Equal(t, time.Date(2030, time.October, 26, 14, 0, 0, 0, time.UTC), copied.StartsAt)
	// Lisbon leaves summer time on 27 October.
	assert.Equal(t, time.Date(2030, time.November, 8, 20, 0, 0, 0, time.UTC), copied.ListRewards()[0].ExpiresAt)
}

func TestCopyOfAnUpcomingCampaignKeepsItsDates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.NewDraft(apitest.Object{"startsAt": server.Clock.Now().Add(time.Hour)})

	assert.Equal(t, original.StartsAt, duplicate(original).StartsAt)
}
