package drop_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
)

func newCampaignWithADeletedDrop(t *testing.T) *apitest.Campaign {
	t.Helper()
	live := apitest.NewServer(t).NewLiveCampaign()
	live.DeleteDrop(live.Drop)
	return live
}

func TestDeletedDropLeavesTheMap(t *testing.T) {
	t.Parallel()

	assert.Empty(t, newCampaignWithADeletedDrop(t).NewPlayer().ListDrops())
}

func TestDeletedDropCannotBeResumed(t *testing.T) {
	t.Parallel()
	live := newCampaignWithADeletedDrop(t)

	live.PatchDrop(live.Drop, apitest.Object{"active": true}).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletedDropIsNotExported(t *testing.T) {
	t.Parallel()
	live := newCampaignWithADeletedDrop(t)

	actual := live.Organizer.Get(live.GetOrganizerPath("/drops/export")).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(actual.Body), live.Drop.Title)
}

func TestDeletedDropIsNotCopied(t *testing.T) {
	t.Parallel()
	live := newCampaignWithADeletedDrop(t)
	live.DeleteDrop(live.AddQuiz(starsQuestion))

	live.Campaign = apitest.Decode[api.Campaign](live.Organizer.Post(live.GetOrganizerPath("/duplicate"), nil), http.StatusCreated)

	assert.Empty(t, live.ListDrops())
}

func TestDeletedDropDoesNotConstrainTheArea(t *testing.T) {
	t.Parallel()
	live := newCampaignWithADeletedDrop(t)

	live.Organizer.Patch(live.GetOrganizerPath(""), apitest.Object{"centerLat": 0}).RequireStatus(http.StatusOK)
}

func TestDeletedDropOfADraftKeepsNoRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()

	draft.DeleteDrop(draft.AddDrop())

	assert.Zero(t, server.CountRows("drops"))
}
