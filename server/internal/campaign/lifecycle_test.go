package campaign_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
)

func post(target *apitest.Campaign, suffix string) *apitest.Response {
	return target.Organizer.Post(target.GetOrganizerPath(suffix), nil)
}

func TestPublishNeedsAnActiveDrop(t *testing.T) {
	t.Parallel()
	draft := apitest.NewServer(t).NewDraft()
	draft.AddDrop(apitest.Object{"active": false})

	post(draft, "/publish").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignHasNoDrops)
}

func TestPublishNeedsAnEndInTheFuture(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()
	draft.AddDrop()

	server.Clock.Advance(apitest.CampaignDuration)

	post(draft, "/publish").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignEnded)
}

func TestPublishCanBeRetried(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()

	assert.Equal(t, live.Campaign, apitest.Decode[api.Campaign](post(live, "/publish"), http.StatusOK))
}

func TestStatusFollowsTheClock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()

	server.Clock.Advance(apitest.CampaignDuration - time.Second)
	assert.Equal(t, api.CampaignStatusLive, reload(live).Status)
	server.Clock.Advance(time.Second)
	assert.Equal(t, api.CampaignStatusEnded, reload(live).Status)
}

func TestFirstEndStartsTheSevenDaysOfPrizes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	endedAt := server.Clock.Now()
	live.End()
	server.Clock.Advance(time.Hour)

	actual := apitest.Decode[api.Campaign](post(live, "/end"), http.StatusOK)

	assert.Equal(t, api.CampaignStatusEnded, actual.Status)
	assert.Equal(t, &endedAt, actual.EndedAt)
	assert.Equal(t, endedAt.AddDate(0, 0, 7), actual.PrizesCloseAt)
}

func TestEndIsIrreversible(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	live.End()

	post(live, "/publish").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignNotDraft)
}

func TestDraftCannotBeEnded(t *testing.T) {
	t.Parallel()

	post(apitest.NewServer(t).NewDraft(), "/end").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignNotLive)
}

func TestEndIsAnnouncedToPlayers(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()
	socket := live.NewPlayer().OpenQuietSocket()

	live.End()

	assert.Equal(t, &live.ID, socket.WaitForEvent(api.LiveEventTypeCampaign).CampaignID)
}

func TestDraftIsDeletedWithItsContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()
	draft.AddQuiz(draft.BuildImageChoice())
	draft.AddReward()
	draft.NewStaffMember()

	draft.Organizer.Delete(draft.GetOrganizerPath("")).RequireStatus(http.StatusNoContent)

	for _, table := range []string{"campaigns", "drops", "quiz_questions", "rewards", "staff_members"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func TestPublishedCampaignCannotBeDeleted(t *testing.T) {
	t.Parallel()
	live := apitest.NewServer(t).NewLiveCampaign()

	live.Organizer.Delete(live.GetOrganizerPath("")).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeCampaignNotDraft)
}
