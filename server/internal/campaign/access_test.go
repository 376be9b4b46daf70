package campaign_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/model"
)

func listManaged(client *apitest.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range apitest.Decode[api.CampaignList](client.Get("/organizer/campaigns"+query), http.StatusOK).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestPublishedCampaignIsPublicByItsSlugInAnyCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign(apitest.Object{"slug": "derby"})

	actual := apitest.Decode[api.Campaign](server.NewClient().Get("/campaigns/Derby"), http.StatusOK)

	assert.Equal(t, live.Campaign, actual)
	assert.Equal(t, apitest.PublicURL+"/c/derby", actual.URL)
}

func TestDraftIsVisibleOnlyToItsOrganizerAndAdmins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewDraft()
	path := "/campaigns/" + draft.Slug

	draft.Organizer.Get(path).RequireStatus(http.StatusOK)
	server.NewUser(model.RoleAdmin).Get(path).RequireStatus(http.StatusOK)
	for _, outsider := range []*apitest.Client{server.NewClient(), server.NewUser(model.RolePlayer), server.NewUser(model.RoleOrganizer)} {
		expected := apitest.Decode[api.Problem](outsider.Get("/campaigns/unknown"), http.StatusNotFound)
		assert.Equal(t, expected, apitest.Decode[api.Problem](outsider.Get(path), http.StatusNotFound))
	}
}

func TestAnotherOrganizerIsRefusedOnALiveCampaignAndFindsNoDraft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	outsider := server.NewUser(model.RoleOrganizer)

	outsider.Get(server.NewLiveCampaign().GetOrganizerPath("")).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	outsider.Get(server.NewDraft().GetOrganizerPath("")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRevokedOrganizerLosesTheOrganizerRoutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	code := live.NewPlayerWithCoins(100).ClaimRedemption(live.AddReward()).Code

	require.NoError(t, server.DB.Model(&live.Organizer.User).Update("role", model.RolePlayer).Error)

	live.Organizer.Get("/organizer/campaigns").RequireStatus(http.StatusForbidden)
	live.Organizer.Post("/organizer/campaigns", server.BuildCampaignBody()).RequireStatus(http.StatusForbidden)
	live.PostDrop().RequireStatus(http.StatusForbidden)
	live.Organizer.Fulfil(code).RequireStatus(http.StatusNotFound)
}

func TestOrganizerListsOnlyTheirOwnCampaigns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	own := server.NewDraft()
	server.NewLiveCampaign()

	assert.Equal(t, []uuid.UUID{own.ID}, listManaged(own.Organizer, ""))
}

func TestAdminListsEveryCampaignByStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewUser(model.RoleAdmin)
	draft, live, ended := server.NewDraft(), server.NewLiveCampaign(), server.NewLiveCampaign()
	elapsed := server.NewLiveCampaign(apitest.Object{"endsAt": server.Clock.Now().Add(time.Hour)})
	ended.End()
	server.Clock.Advance(time.Hour)

	assert.Equal(t, []uuid.UUID{draft.ID}, listManaged(admin, "?status=draft"))
	assert.Equal(t, []uuid.UUID{live.ID}, listManaged(admin, "?status=live"))
	assert.Equal(t, []uuid.UUID{elapsed.ID, ended.ID}, listManaged(admin, "?status=ended"))
}
